import { bytesToHex, bytesToNumberBE } from '@noble/curves/utils.js';

import { checkFixtureChip } from '@dev/chip/chipFixture';
import {
  encodeBitString,
  encodeInteger,
  encodeOidSequence,
  encodeSequence,
  encodeSet,
} from '@dev/chip/der';
import { getDevKey } from '@dev/chip/signingKey';

import { MSE_MODE } from '../apdu/commandBuilders';
import { encodeTlv } from '../asn1/tlv';
import domainParameters from '../crypto/domainParameters.json';
import { getStandardGroup } from '../crypto/keyAgreement';
import { FILE_ID } from '../files/fileIds';

const CA = '0.4.0.127.0.7.2.2.3';
const DG14 = 0x010e;
const INCONCLUSIVE = { status: 'unknown', cause: 'cloneCheckInconclusive' };

const ecKey = { ...getDevKey('chip'), group: getStandardGroup(13), protocolOid: `${CA}.2.2` };
const clonedKey = { ...ecKey, privateKey: getDevKey('clone').privateKey };
const [p, g, q] = ['p', 'g', 'q'].map((name) =>
  encodeInteger(BigInt(domainParameters.modpGroups[0][name])),
);

function createDhKey(algorithmOid, parameters) {
  const group = getStandardGroup(0);
  const privateKey = 12_345n;
  const element = encodeInteger(bytesToNumberBE(group.multiply(group.generator, privateKey)));
  const publicKeyInfo = encodeSequence(
    encodeOidSequence(algorithmOid, parameters),
    encodeBitString(element),
  );
  return { group, privateKey, publicKeyInfo, protocolOid: `${CA}.1.1` };
}

function checkWithKey(chipAuthenticationKey, overrides = {}) {
  return checkFixtureChip('bacOnly', { chipAuthenticationKey, ...overrides });
}

test.each([
  ['ECDH and 3DES', { ...ecKey, protocolOid: `${CA}.2.1` }],
  ['ECDH and AES-256', { ...ecKey, protocolOid: `${CA}.2.4` }],
  ['no declared protocol', { ...ecKey, protocolOid: null }],
  ['a PKCS #3 DH key', createDhKey('1.2.840.113549.1.3.1', encodeSequence(p, g))],
  ['an X9.42 DH key', createDhKey('1.2.840.10046.2.1', encodeSequence(p, g, q))],
  ['standardized parameters', createDhKey('0.4.0.127.0.7.1.2', encodeInteger(0))],
])('proves an original with %s', async (_, key) => {
  expect((await checkWithKey(key)).cloneCheck).toBe('original');
});

test('two wrong MACs under a declared protocol reveal a clone', async () => {
  expect((await checkWithKey(clonedKey)).outcome).toEqual({ status: 'invalid', cause: 'cloned' });
});

test('one wrong MAC is retried', async () => {
  const key = { ...clonedKey, protocolOid: `${CA}.2.1` };
  const interceptCommand = (command, handleCommand) => {
    const reply = handleCommand(command);
    if (command.parameters === MSE_MODE.keyAgreement) key.privateKey = ecKey.privateKey;
    return reply;
  };

  expect((await checkWithKey(key, { interceptCommand })).cloneCheck).toBe('original');
});

test('a wrong MAC under an assumed protocol is inconclusive', async () => {
  expect((await checkWithKey({ ...clonedKey, protocolOid: null })).outcome).toEqual(INCONCLUSIVE);
});

test('a refusal is inconclusive', async () => {
  const interceptCommand = (command, handleCommand) =>
    command.parameters === MSE_MODE.chipAuthentication
      ? { status: 0x6f00 }
      : handleCommand(command);

  expect((await checkWithKey(ecKey, { interceptCommand })).outcome).toEqual(INCONCLUSIVE);
});

test('an unsupported cipher is inconclusive', async () => {
  expect((await checkWithKey({ ...ecKey, protocolOid: `${CA}.2.9` })).outcome).toEqual(
    INCONCLUSIVE,
  );
});

test('a protected "file not found" for DG14 reveals a clone', async () => {
  const { outcome } = await checkWithKey(ecKey, { editFiles: (files) => files.delete(DG14) });

  expect(outcome).toEqual({ status: 'invalid', cause: 'cloned' });
});

test('an unprotected "file not found" for DG14 is inconclusive', async () => {
  const interceptCommand = (command, handleCommand) =>
    bytesToHex(command.data) === '010e'
      ? { status: 0x6a82, isProtected: false }
      : handleCommand(command);

  expect((await checkWithKey(ecKey, { interceptCommand })).outcome).toEqual(INCONCLUSIVE);
});

test('a proof under a replaced DG14 does not count', async () => {
  const keyInfo = encodeOidSequence('0.4.0.127.0.7.2.2.1.2', getDevKey('clone').publicKeyInfo);
  const editFiles = (files) => files.set(DG14, encodeTlv(0x6e, encodeSet(keyInfo)));

  const report = await checkWithKey({ ...clonedKey, protocolOid: null }, { editFiles });

  expect(report).toMatchObject({ outcome: { cause: 'dataAltered' }, cloneCheck: 'inconclusive' });
});

test('names the key with a declared protocol when DG14 has several', async () => {
  const securityInfos = encodeSet(
    encodeOidSequence('0.4.0.127.0.7.2.2.1.2', getDevKey('other').publicKeyInfo, encodeInteger(13)),
    encodeOidSequence('0.4.0.127.0.7.2.2.1.2', ecKey.publicKeyInfo, encodeInteger(72)),
    encodeOidSequence(`${CA}.2.2`, encodeInteger(1), encodeInteger(72)),
  );
  const templates = [];

  await checkWithKey(ecKey, {
    editFiles: (files) => files.set(DG14, encodeTlv(0x6e, securityInfos)),
    interceptCommand: (command, handleCommand) => {
      if (command.parameters === MSE_MODE.chipAuthentication)
        templates.push(bytesToHex(command.data));
      return handleCommand(command);
    },
  });

  expect(templates).toEqual(['800a04007f00070202030202840148']);
});

test('an EF.CardAccess that disagrees with DG14 is inconclusive', async () => {
  const paceInfo = encodeOidSequence(
    '0.4.0.127.0.7.2.2.4.4.2',
    encodeInteger(2),
    encodeInteger(13),
  );
  const editFiles = (files) => files.set(FILE_ID.cardAccess, encodeSet(paceInfo));

  const { outcome } = await checkFixtureChip('paceOnly', { supportsBac: true, editFiles });

  expect(outcome).toEqual(INCONCLUSIVE);
});
