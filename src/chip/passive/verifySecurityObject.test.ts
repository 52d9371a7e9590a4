import { concatBytes } from '@noble/curves/utils.js';
import { fromByteArray as encodeBase64 } from 'base64-js';
import * as fc from 'fast-check';

import { buildCertificate } from '@dev/chip/buildCertificate';
import { buildSignedData } from '@dev/chip/buildSignedData';
import { buildSecurityObject } from '@dev/chip/chipFiles';
import { encodeOidSequence } from '@dev/chip/der';
import { createDocumentSigner } from '@dev/chip/devCsca';
import { getDevKey } from '@dev/chip/signingKey';

import { decodeTlv } from '../asn1/tlv';
import { parseSecurityObject } from './securityObject';
import { verifySecurityObject } from './verifySecurityObject';

const DATA_GROUPS = new Map([
  [1, Uint8Array.of(1)],
  [2, Uint8Array.of(2)],
]);
const SIGNATURE_WRONG = { status: 'invalid', cause: 'signatureWrong' };
const ISSUER_UNKNOWN = { status: 'unknown', cause: 'issuerUnknown' };
const UNVERIFIABLE = { status: 'unknown', cause: 'unverifiable' };

const cscaKey = getDevKey('csca');
const otherKey = getDevKey('other');
// A link certificate: it is not self-signed and has no CA flag.
const anchor = buildCertificate({ country: 'DE', subjectKey: cscaKey, issuerKey: otherKey });
const cscaSet = { DE: [encodeBase64(anchor)] };
const signer = createDocumentSigner('DE', cscaKey);
const sod = buildSecurityObject(DATA_GROUPS, signer);
const signedData = parseSecurityObject(sod);
const [contentInfo] = decodeTlv(sod).children;

function verifySignedBy(changedSigner, anchors = cscaSet) {
  return verifySecurityObject(buildSecurityObject(DATA_GROUPS, changedSigner), anchors);
}

test.each([
  ['with tag 77', sod],
  ['without tag 77', contentInfo.encoding],
  [
    'of indefinite length',
    concatBytes(Uint8Array.of(0x30, 0x80), contentInfo.value, new Uint8Array(2)),
  ],
])('accepts a SOD %s', (_, bytes) => {
  expect(verifySecurityObject(bytes, cscaSet).status).toBe('valid');
});

test.each([
  ['1.3.27.1.1.1', 'valid'],
  ['1.2.528.1.1006.1.20.1', 'valid'],
  ['1.2.840.113549.1.7.1', 'valid'],
  ['2.23.136.1.1.2', 'unknown'],
])('content type %s is %s', (contentType, expected) => {
  const bytes = buildSignedData(contentType, signedData.content, signer);

  expect(verifySecurityObject(bytes, cscaSet).status).toBe(expected);
});

test('finds the signer among several certificates', () => {
  expect(verifySignedBy({ ...signer, certificates: [anchor, ...signer.certificates] }).status).toBe(
    'valid',
  );
});

test('finds the CSCA of a signer with a lower-case country', () => {
  expect(verifySignedBy(createDocumentSigner('de', cscaKey)).status).toBe('valid');
});

test('finds the CSCA by its signature when the key identifier is wrong', () => {
  const issuerKey = { ...cscaKey, publicKeyInfo: otherKey.publicKeyInfo };

  expect(verifySignedBy(createDocumentSigner('DE', issuerKey)).status).toBe('valid');
});

test('a signer that names a bundled key but was not signed by it is invalid', () => {
  const issuerKey = { ...otherKey, publicKeyInfo: cscaKey.publicKeyInfo };

  expect(verifySignedBy(createDocumentSigner('DE', issuerKey))).toMatchObject(SIGNATURE_WRONG);
});

test('a wrong SOD signature is invalid even when the issuer is unknown', () => {
  const key = { ...signer.key, signMessage: otherKey.signMessage };

  expect(verifySignedBy({ ...signer, key }, {})).toMatchObject(SIGNATURE_WRONG);
});

test.each([
  ['from a country without a CSCA', createDocumentSigner('VN', cscaKey)],
  ['whose issuer matches only by name', createDocumentSigner('DE', otherKey)],
  ['that signed its own certificate', createDocumentSigner('DE', signer.key)],
])('a signer %s has an unknown issuer', (_, changedSigner) => {
  expect(verifySignedBy(changedSigner)).toMatchObject(ISSUER_UNKNOWN);
});

test('does not trust a CSCA that the SOD supplies', () => {
  const { key, certificates } = createDocumentSigner('DE', otherKey);
  const root = buildCertificate({ country: 'DE', subjectKey: otherKey, issuerKey: otherKey });

  expect(verifySignedBy({ key, certificates: [...certificates, root] })).toMatchObject(
    ISSUER_UNKNOWN,
  );
});

test.each([
  ['a signing time before the validity', { signingDate: '2019-12-31' }],
  ['a signing time after the validity', { signingDate: '2040-01-02' }],
  ['no signer certificate', { certificates: [] }],
  [
    'an unsupported algorithm',
    { key: { ...signer.key, algorithm: encodeOidSequence('1.3.101.112') } },
  ],
])('a SOD with %s is unverifiable', (_, changes) => {
  expect(verifySignedBy({ ...signer, ...changes })).toMatchObject(UNVERIFIABLE);
});

test.each([
  ['content', signedData.content],
  ['signed attributes', signedData.signedAttributes.encoding],
  ['signature', signedData.signature],
  ['signer certificate', signedData.signer.message],
  ['certificate signature', signedData.signer.signature],
])('no change to the %s gives valid', (_, part) => {
  const indexes = fc.noBias(fc.nat(part.length - 1));
  const property = fc.property(indexes, fc.integer({ min: 1, max: 255 }), (index, mask) => {
    const changed = sod.slice();
    changed[part.byteOffset + index] ^= mask;
    return verifySecurityObject(changed, cscaSet).status !== 'valid';
  });

  fc.assert(property, { seed: 1, numRuns: 30 });
});

test('arbitrary bytes are unknown', () => {
  const property = fc.property(
    fc.uint8Array(),
    (bytes) => verifySecurityObject(bytes, cscaSet).status === 'unknown',
  );

  fc.assert(property, { seed: 1 });
});
