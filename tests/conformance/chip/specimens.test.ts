import { createPrivateKey } from 'node:crypto';

import { bytesToHex, bytesToNumberBE } from '@noble/curves/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';

import { decodeTlv } from '@/chip/asn1/tlv';
import { getStandardGroup } from '@/chip/crypto/keyAgreement';
import { parseCertificate } from '@/chip/passive/certificate';
import { authenticateFiles } from '@/chip/passive/authenticateFiles';
import { decodeJpeg2000 } from '@/chip/portrait/decodeJpeg2000';
import { decodePortrait } from '@/chip/portrait/decodePortrait';
import { extractFaceImage } from '@/chip/portrait/extractFaceImage';
import { createFixtureChip, readFixtureChip, verifyFixtureData } from '@dev/chip/chipFixture';

import { groupByCountry } from '../../../scripts/csca/cscaAssets';
import { readDataBytes, readDataJson } from '../dataDirectory';

const expectations = readDataJson('chip/specimens/expected.json');

function readSpecimenFile(relativePath) {
  return readDataBytes(`chip/specimens/${relativePath}`);
}

function readDataGroup2(name) {
  return readSpecimenFile(expectations[name].mrz ? `${name}/dg2.bin` : `${name}.bin`);
}

/** Reads the files of a specimen through the simulated chip. */
function readSpecimen(name, overrides = {}) {
  function editFiles(files) {
    files.clear();
    files.set(0x011d, readSpecimenFile(`${name}/ef-sod.bin`));
    for (const [group, result] of Object.entries(expectations[name].data_group_hashes)) {
      if (result === 'match')
        files.set(0x0100 + Number(group), readSpecimenFile(`${name}/dg${group}.bin`));
    }
  }
  return readFixtureChip(createFixtureChip('bacOnly', { editFiles, ...overrides }));
}

test.each(['bsi-2008', 'bsi-2013', 'etsi-2011', 'nl-2006'])(
  '%s is intact and from an unknown issuer',
  async (name) => {
    const report = verifyFixtureData(await readSpecimen(name), expectations[name].mrz);

    expect(report).toMatchObject({
      outcome: { status: 'unknown', cause: 'issuerUnknown' },
      matchesPrintedData: true,
    });
  },
);

test('etsi-2011 passes passive authentication under its test CSCA', async () => {
  const cscaSet = groupByCountry([parseCertificate(readSpecimenFile('etsi-2011/test-csca.der'))]);

  expect(authenticateFiles(await readSpecimen('etsi-2011'), 'DEU', cscaSet)).toEqual({
    status: 'valid',
  });
});

test('bsi-2013 passes Chip Authentication with its published private key', async () => {
  const pkcs8 = Buffer.from(readSpecimenFile('bsi-2013/dg14-specimen-private-key.pkcs8'));
  const key = createPrivateKey({ key: pkcs8, format: 'der', type: 'pkcs8' });
  const [, scalar] = decodeTlv(key.export({ format: 'der', type: 'sec1' })).children;
  const chipAuthenticationKey = {
    protocolOid: null,
    group: getStandardGroup(11),
    publicKeyInfo: new Uint8Array(),
    privateKey: bytesToNumberBE(scalar.value),
  };

  const { keyProof } = await readSpecimen('bsi-2013', { chipAuthenticationKey });

  expect(keyProof).toEqual({ type: 'chipAuthentication', isProven: true });
});

test('reads the DG2 that is over 32 KB', async () => {
  const dataGroup2 = readDataGroup2('../derived/dg2-jpeg-over-32k');
  const chip = createFixtureChip('bacOnly', {
    editFiles: (files) => files.set(0x0102, dataGroup2),
  });

  const { dataGroups } = await readFixtureChip(chip);

  expect(bytesToHex(dataGroups.get(2))).toBe(bytesToHex(dataGroup2));
});

const specimensWithFace = Object.entries(expectations).filter(([, { face }]) => face);

describe.each(specimensWithFace)('the face of %s', (name, { face }) => {
  test('is extracted exactly', () => {
    expect(bytesToHex(sha256(extractFaceImage(readDataGroup2(name))))).toBe(face.sha256);
  });

  test('becomes a data URI', () => {
    const uri = decodePortrait({ dataGroups: new Map([[2, readDataGroup2(name)]]) });

    expect(uri).toMatch(face.format === 'jpeg' ? /^data:image\/jpeg;/ : /^data:image\/png;/);
  });
});

test.each([
  ['bsi-2013', 207, 266],
  ['icao-39794-5/dg2-all-fields', 207, 266],
  ['nl-2006', 225, 299],
])('the face of %s decodes at half resolution', (name, width, height) => {
  expect(decodeJpeg2000(extractFaceImage(readDataGroup2(name)))).toMatchObject({ width, height });
});
