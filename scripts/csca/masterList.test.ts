import { hexToBytes } from '@noble/curves/utils.js';

import { encodeOid } from '@/chip/asn1/values';
import { buildCertificate, encodeExtension } from '@dev/chip/buildCertificate';
import { buildSignedData } from '@dev/chip/buildSignedData';
import { encodeInteger, encodeSequence, encodeSet } from '@dev/chip/der';
import { getDevKey } from '@dev/chip/signingKey';

import { computeFingerprint } from './cscaAssets';
import { readMasterList } from './masterList';

const AUTHORITY = encodeExtension('2.5.29.19', hexToBytes('30030101ff'));
const LIST_SIGNER = encodeExtension('2.5.29.37', encodeSequence(encodeOid('2.23.136.1.1.3')));
const ROOT_FINGERPRINT = computeFingerprint(getDevKey('root').publicKeyInfo);

function issueCertificate(subject, issuer, extensions) {
  return buildCertificate({
    country: 'DE',
    subjectKey: getDevKey(subject),
    issuerKey: getDevKey(issuer),
    extensions,
  });
}

function buildList({ entries = [], signerIssuer = 'root', signerExtensions = [LIST_SIGNER] } = {}) {
  const root = issueCertificate('root', 'root', [AUTHORITY]);
  return buildSignedData(
    '2.23.136.1.1.2',
    encodeSequence(encodeInteger(0), encodeSet(root, ...entries)),
    {
      key: getDevKey('signer'),
      certificates: [issueCertificate('signer', signerIssuer, signerExtensions)],
      signingDate: '2026-12-03',
    },
  );
}

test('dates a list by its signing time', () => {
  expect(readMasterList(buildList(), ROOT_FINGERPRINT).date).toBe('2026-12-03');
});

test('follows link certificates to a later key', () => {
  const entries = [
    issueCertificate('third', 'second', [AUTHORITY]),
    issueCertificate('second', 'root', [AUTHORITY]),
  ];

  const list = readMasterList(buildList({ entries, signerIssuer: 'third' }), ROOT_FINGERPRINT);

  expect(list.certificates).toHaveLength(3);
});

test.each([
  ['an unlinked root', issueCertificate('other', 'other', [AUTHORITY])],
  ['a certificate that is no authority', issueCertificate('other', 'root', [])],
])('rejects a signer under %s', (_, entry) => {
  const list = buildList({ entries: [entry], signerIssuer: 'other' });

  expect(() => readMasterList(list, ROOT_FINGERPRINT)).toThrow('does not chain');
});

test('rejects a signer without the master list usage', () => {
  expect(() => readMasterList(buildList({ signerExtensions: [] }), ROOT_FINGERPRINT)).toThrow(
    'extended key usage',
  );
});

test('rejects a changed entry', () => {
  const list = buildList();
  list[Buffer.from(list).indexOf('DE')] ^= 1;

  expect(() => readMasterList(list, ROOT_FINGERPRINT)).toThrow('signature is not valid');
});

test('rejects another kind of file', () => {
  expect(() => readMasterList(Uint8Array.of(0x50, 0x4b), ROOT_FINGERPRINT)).toThrow(
    'not a master list',
  );
});
