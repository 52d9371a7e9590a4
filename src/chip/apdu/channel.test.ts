import { bytesToHex, hexToBytes } from '@noble/curves/utils.js';

import { deriveSessionKeys, TRIPLE_DES } from '../crypto/cipherSuites';
import { createPlainChannel } from './channel';
import { encodeCommand } from './command';
import { createSecureChannel } from './secureChannel';
import { MacError, SecureMessaging } from './secureMessaging';

const COMMAND = { ins: 0x88, parameters: 0x0102 };

function createScriptedChannel(...responses) {
  return createPlainChannel(async () => hexToBytes(responses.shift()));
}

function createScriptedSecureChannel(response) {
  const keys = deriveSessionKeys(TRIPLE_DES, new Uint8Array(16));
  return createSecureChannel(
    createScriptedChannel(response),
    new SecureMessaging(TRIPLE_DES, keys),
  );
}

test.each([
  ['no data and no Le', {}, '00880102'],
  ['the largest short Le', { responseLength: 256 }, '0088010200'],
  ['data and Le', { data: Uint8Array.of(7), responseLength: 8 }, '00880102010708'],
  ['an extended Le', { data: Uint8Array.of(7), responseLength: 65_536 }, '00880102000001070000'],
])('encodes a command with %s', (_, fields, expected) => {
  expect(bytesToHex(encodeCommand({ ...COMMAND, ...fields }))).toBe(expected);
});

test('collects a response that continues through GET RESPONSE', async () => {
  const response = await createScriptedChannel('aa6102', 'bbcc9000')(COMMAND);

  expect(response).toMatchObject({ data: hexToBytes('aabbcc'), status: 0x9000 });
});

test('stops following a response that never ends', async () => {
  const channel = createPlainChannel(async () => hexToBytes('6100'));

  await expect(channel(COMMAND)).resolves.toMatchObject({ status: 0x6100 });
});

test('reports a response without a status word as a lost connection', async () => {
  await expect(createScriptedChannel('90')(COMMAND)).rejects.toMatchObject({
    code: 'connectionLost',
  });
});

test.each([
  ['an unprotected success', '9000'],
  ['unprotected data', '60145f019000'],
  ['a wrong MAC', '990290008e0800000000000000009000'],
])('a secure channel rejects %s', async (_, response) => {
  await expect(createScriptedSecureChannel(response)(COMMAND)).rejects.toThrow(MacError);
});

test('a secure channel marks a bare error status as unprotected', async () => {
  const response = await createScriptedSecureChannel('6a82')(COMMAND);

  expect(response).toMatchObject({ status: 0x6a82, isProtected: false });
});
