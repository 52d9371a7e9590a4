import { constants, createHash, generateKeyPairSync, privateEncrypt, sign } from 'node:crypto';

import { encodeInteger, encodeOctetString, encodeOidSequence, encodeSequence } from '@dev/chip/der';

import { decodeTlv, encodeTlv } from '../asn1/tlv';
import { SHA1 } from './hashes';
import { verifySignature } from './verifySignature';

const MESSAGE = Uint8Array.of(1, 2, 3);
const SHA256 = encodeOidSequence('2.16.840.1.101.3.4.2.1');
const SHA512 = encodeOidSequence('2.16.840.1.101.3.4.2.3');
const RSA_SHA256 = encodeOidSequence('1.2.840.113549.1.1.11');
const ECDSA_SHA256 = encodeOidSequence('1.2.840.10045.4.3.2');
const PSS_OID = '1.2.840.113549.1.1.10';

const rsaPair = generateKeyPairSync('rsa', { modulusLength: 1024, publicExponent: 3 });
const ecPair = generateEcPair('brainpoolP256r1');

function generateEcPair(namedCurve, paramEncoding = 'explicit') {
  return generateKeyPairSync('ec', { namedCurve, paramEncoding });
}

function encodePss(hash, saltLength) {
  const maskGenerator = encodeOidSequence('1.2.840.113549.1.1.8', hash);
  const fields = [hash, maskGenerator, encodeInteger(saltLength)];
  return encodeOidSequence(
    PSS_OID,
    encodeSequence(...fields.map((field, index) => encodeTlv(0xa0 + index, field))),
  );
}

function verifyWithPair({ publicKey }, algorithm, signature, fields = {}) {
  return verifySignature(
    {
      message: MESSAGE,
      algorithm: decodeTlv(algorithm),
      signature: Uint8Array.from(signature),
      ...fields,
    },
    decodeTlv(Uint8Array.from(publicKey.export({ type: 'spki', format: 'der' }))),
  );
}

describe.each([
  {
    name: 'PKCS #1, SHA-1',
    pair: rsaPair,
    hash: 'sha1',
    algorithm: encodeOidSequence('1.2.840.113549.1.1.5'),
  },
  { name: 'PKCS #1, SHA-256', pair: rsaPair, algorithm: RSA_SHA256 },
  {
    name: 'PSS, default parameters',
    pair: rsaPair,
    hash: 'sha1',
    saltLength: 20,
    algorithm: encodeOidSequence(PSS_OID, encodeSequence()),
  },
  { name: 'PSS, no salt', pair: rsaPair, saltLength: 0, algorithm: encodePss(SHA256, 0) },
  {
    name: 'PSS, SHA-512',
    pair: rsaPair,
    hash: 'sha512',
    saltLength: 20,
    algorithm: encodePss(SHA512, 20),
  },
  {
    name: 'PSS, 1025-bit modulus',
    pair: generateKeyPairSync('rsa', { modulusLength: 1025 }),
    saltLength: 32,
    algorithm: encodePss(SHA256, 32),
  },
  { name: 'ECDSA, explicit curve', pair: ecPair, algorithm: ECDSA_SHA256 },
  {
    name: 'ECDSA, named curve',
    pair: generateEcPair('secp521r1', 'named'),
    algorithm: ECDSA_SHA256,
  },
  { name: 'ECDSA, truncated digest', pair: generateEcPair('secp224r1'), algorithm: ECDSA_SHA256 },
  {
    name: 'ECDSA, plain encoding',
    pair: ecPair,
    dsaEncoding: 'ieee-p1363',
    algorithm: ECDSA_SHA256,
  },
])('$name', ({ pair, hash = 'sha256', algorithm, saltLength, dsaEncoding }) => {
  const padding = saltLength === undefined ? undefined : constants.RSA_PKCS1_PSS_PADDING;
  const signature = sign(hash, MESSAGE, { key: pair.privateKey, padding, saltLength, dsaEncoding });

  test('accepts a signature by OpenSSL', () => {
    expect(verifyWithPair(pair, algorithm, signature)).toBe('valid');
  });

  test('rejects it for another message', () => {
    expect(verifyWithPair(pair, algorithm, signature, { message: Uint8Array.of(4) })).toBe(
      'invalid',
    );
  });
});

test('plain rsaEncryption takes the default hash', () => {
  const algorithm = encodeOidSequence('1.2.840.113549.1.1.1');
  const signature = sign('sha1', MESSAGE, rsaPair.privateKey);

  expect(verifyWithPair(rsaPair, algorithm, signature, { defaultHash: SHA1 })).toBe('valid');
});

test.each([
  ['without NULL parameters', 'valid', []],
  ['followed by extra bytes', 'invalid', [1, 2]],
])('a DigestInfo %s is %s', (_, expected, suffix) => {
  const digest = encodeOctetString(createHash('sha256').update(MESSAGE).digest());
  const signature = privateEncrypt(
    rsaPair.privateKey,
    Uint8Array.of(...encodeSequence(SHA256, digest), ...suffix),
  );

  expect(verifyWithPair(rsaPair, RSA_SHA256, signature)).toBe(expected);
});

test('an ECDSA value above the curve order is unsupported', () => {
  const signature = encodeSequence(encodeInteger(2n ** 256n - 1n), encodeInteger(1));

  expect(verifyWithPair(ecPair, ECDSA_SHA256, signature)).toBe('unsupported');
});

test('a curve outside the standard is unsupported', () => {
  const pair = generateEcPair('brainpoolP256t1');

  expect(verifyWithPair(pair, ECDSA_SHA256, sign('sha256', MESSAGE, pair.privateKey))).toBe(
    'unsupported',
  );
});

test('MD5 is unsupported', () => {
  const algorithm = encodeOidSequence('1.2.840.113549.1.1.4');

  expect(verifyWithPair(rsaPair, algorithm, sign('md5', MESSAGE, rsaPair.privateKey))).toBe(
    'unsupported',
  );
});
