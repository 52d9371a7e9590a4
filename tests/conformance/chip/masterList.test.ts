import { parseCertificate } from '@/chip/passive/certificate';
import { verifySigner } from '@/chip/passive/verifySigner';

import { groupByCountry } from '../../../scripts/csca/cscaAssets';
import { GERMAN_CSCA_KEY_FINGERPRINT, readMasterList } from '../../../scripts/csca/masterList';
import { readDataBytes } from '../dataDirectory';

const listBytes = readDataBytes('chip/master-list/DE_ML_2026-12-03-10-19-33.ml');
const { date, certificates } = readMasterList(listBytes, GERMAN_CSCA_KEY_FINGERPRINT);

test('reads the German master list', () => {
  expect({ date, count: certificates.length }).toEqual({ date: '2026-12-03', count: 621 });
});

test.each(['fr-2025-b8970a23', 'sg-2026-0541fe94', 'us-2025-5cd5e234', 'us-2026-b58f9a5b'])(
  'the list verifies the recent signer %s',
  (name) => {
    const signer = parseCertificate(readDataBytes(`chip/signer/${name}.der`));

    expect(verifySigner(signer, groupByCountry(certificates))).toEqual({ status: 'valid' });
  },
);
