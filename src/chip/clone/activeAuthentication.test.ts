import { constants, createHash, generateKeyPairSync, privateEncrypt, sign } from 'node:crypto';

import { bytesToNumberBE, hexToBytes, numberToVarBytesBE } from '@noble/curves/utils.js';

import { checkFixtureChip } from '@dev/chip/chipFixture';
import { encodeInteger, encodeOidSequence, encodeSet } from '@dev/chip/der';
import { getDevKey } from '@dev/chip/signingKey';

import { INS } from '../apdu/command';
import { encodeTlv } from '../asn1/tlv';
import { encodeOid } from '../asn1/values';
import { verifyActiveAuthentication } from './activeAuthentication';

const DG15 = 0x010f;

const ecKey = getDevKey('chip');
const rsaPair = generateKeyPairSync('rsa', { modulusLength: 2048 });

function createRsaKey(hash, trailer) {
  return {
    publicKeyInfo: rsaPair.publicKey.export({ type: 'spki', format: 'der' }),
    signMessage: (challenge) => {
      const nonce = Buffer.alloc(255 - createHash(hash).digest().length - trailer.length / 2, 7);
      const digest = createHash(hash).update(nonce).update(challenge).digest();
      const representative = Buffer.concat([
        Uint8Array.of(0x6a),
        nonce,
        digest,
        hexToBytes(trailer),
      ]);
      return privateEncrypt(
        { key: rsaPair.privateKey, padding: constants.RSA_NO_PADDING },
        representative,
      );
    },
  };
}

async function getCloneCheck(activeAuthenticationKey, overrides = {}) {
  const report = await checkFixtureChip('bacOnly', { activeAuthenticationKey, ...overrides });
  return report.cloneCheck;
}

test.each([
  ['sha1', 'bc'],
  ['sha224', '38cc'],
  ['sha256', '34cc'],
  ['sha384', '36cc'],
  ['sha512', '35cc'],
])('an RSA signature with %s proves an original', async (hash, trailer) => {
  expect(await getCloneCheck(createRsaKey(hash, trailer))).toBe('original');
});

test('accepts the modulus minus the RSA signature', async () => {
  const key = createRsaKey('sha1', 'bc');
  const modulus = bytesToNumberBE(
    Buffer.from(rsaPair.publicKey.export({ format: 'jwk' }).n, 'base64url'),
  );
  const signMessage = (challenge) =>
    numberToVarBytesBE(modulus - bytesToNumberBE(key.signMessage(challenge)));

  expect(await getCloneCheck({ ...key, signMessage })).toBe('original');
});

test.each([256, 65_536])(
  'obtains a long RSA signature from a chip that accepts only Le %i',
  async (acceptedLength) => {
    const interceptCommand = (command, handleCommand) =>
      command.ins === INS.internalAuthenticate && command.responseLength !== acceptedLength
        ? { status: 0x6700, isProtected: false }
        : handleCommand(command);

    expect(await getCloneCheck(createRsaKey('sha1', 'bc'), { interceptCommand })).toBe('original');
  },
);

test.each(['ieee-p1363', 'der'])(
  'an ECDSA signature in %s encoding proves an original',
  async (dsaEncoding) => {
    const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'prime256v1' });
    const key = {
      publicKeyInfo: publicKey.export({ type: 'spki', format: 'der' }),
      signMessage: (challenge) => sign('sha224', challenge, { key: privateKey, dsaEncoding }),
    };

    expect(await getCloneCheck(key)).toBe('original');
  },
);

test.each([
  ['RSA', createRsaKey('sha1', 'bc')],
  ['ECDSA', ecKey],
])('a replayed %s signature reveals a clone', async (_, key) => {
  const signMessage = () => key.signMessage(new Uint8Array(8));

  expect(await getCloneCheck({ ...key, signMessage })).toBe('cloned');
});

test('a removed DG15 reveals a clone', async () => {
  expect(await getCloneCheck(ecKey, { editFiles: (files) => files.delete(DG15) })).toBe('cloned');
});

test('a proof under a replaced DG15 does not count', async () => {
  const { publicKeyInfo, signMessage } = getDevKey('clone');
  const editFiles = (files) => files.set(DG15, encodeTlv(0x6f, publicKeyInfo));

  expect(await getCloneCheck({ ...ecKey, signMessage }, { editFiles })).toBe('inconclusive');
});

test('a refusal is inconclusive', async () => {
  const interceptCommand = (command, handleCommand) =>
    command.ins === INS.internalAuthenticate ? { status: 0x6d00 } : handleCommand(command);

  expect(await getCloneCheck(ecKey, { interceptCommand })).toBe('inconclusive');
});

test('an RSA signature with an unsupported hash is inconclusive', async () => {
  expect(await getCloneCheck(createRsaKey('ripemd160', '31cc'))).toBe('inconclusive');
});

test.each([
  ['0.4.0.127.0.7.1.1.4.1.3', 'valid'],
  ['0.4.0.127.0.7.1.1.4.1.6', 'unsupported'],
])('with the algorithm %s in DG14, a SHA-256 signature is %s', (oid, expected) => {
  const info = encodeOidSequence('2.23.136.1.1.5', encodeInteger(1), encodeOid(oid));
  const dataGroups = new Map([
    [14, encodeTlv(0x6e, encodeSet(info))],
    [15, encodeTlv(0x6f, ecKey.publicKeyInfo)],
  ]);
  const challenge = new Uint8Array(8);

  expect(
    verifyActiveAuthentication(dataGroups, { challenge, signature: ecKey.signMessage(challenge) }),
  ).toBe(expected);
});
