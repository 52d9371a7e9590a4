import { bytesToHex } from '@noble/curves/utils.js';

import { createFixtureChip, readFixtureChip } from '@dev/chip/chipFixture';

import { INS } from '../apdu/command';
import { MSE_MODE, SELECT_MODE } from '../apdu/commandBuilders';
import { FILE_ID } from '../files/fileIds';
import { selectPaceProtocol } from './paceProtocol';

const PACE = '0.4.0.127.0.7.2.2.4';
const INTEGRATED_MAPPING = { oid: `${PACE}.4.4`, parameterId: 18 };

/** Resolves to 'unlocked' or the error code. */
function tryUnlock(profile, overrides) {
  const chip = createFixtureChip(profile, { chipAuthenticationKey: undefined, ...overrides });
  return readFixtureChip(chip).then(
    () => 'unlocked',
    (error) => error.code,
  );
}

function refuseCommands(isRefused, status) {
  return (command, handleCommand) => (isRefused(command) ? { status } : handleCommand(command));
}

test.each([
  ['ECDH and 3DES on brainpoolP192r1', '2.1', 9],
  ['ECDH and AES-192 on P-224', '2.3', 10],
  ['ECDH and AES-256 on P-521', '2.4', 18],
  ['chip authentication mapping', '6.2', 12],
  ['1024-bit DH', '1.1', 0],
  ['2048-bit DH, which needs extended length', '1.2', 2],
])('unlocks a chip that offers only PACE with %s', async (_, arcs, parameterId) => {
  expect(await tryUnlock('paceOnly', { pace: { oid: `${PACE}.${arcs}`, parameterId } })).toBe(
    'unlocked',
  );
});

test('prefers ECDH generic mapping on standard parameters', () => {
  const paceInfos = [
    { oid: `${PACE}.1.2`, id: 0 },
    { oid: `${PACE}.6.2`, id: 13 },
    { oid: `${PACE}.2.4`, id: 32 },
    { oid: `${PACE}.2.2`, id: 13 },
  ];

  expect(selectPaceProtocol(paceInfos).oid).toBe('0.4.0.127.0.7.2.2.4.2.2');
});

test.each(['6982', '6985', '6A81', '6A86', '6A87', '6D00'])(
  'continues when SELECT MF returns %s',
  async (status) => {
    const interceptCommand = refuseCommands(
      ({ parameters }) => parameters === SELECT_MODE.masterFile,
      parseInt(status, 16),
    );

    expect(await tryUnlock('bacOnly', { interceptCommand })).toBe('unlocked');
  },
);

test('selects the master file by identifier when the empty form is refused', async () => {
  const interceptCommand = refuseCommands(
    ({ ins, data }) => ins === INS.select && data.length === 0,
    0x6a87,
  );

  expect(await tryUnlock('paceOnly', { interceptCommand })).toBe('unlocked');
});

test('reads EF.CardAccess although every SELECT MF reports an error', async () => {
  const interceptCommand = (command, handleCommand) => {
    const reply = handleCommand(command);
    return command.parameters === SELECT_MODE.masterFile ? { status: 0x6a86 } : reply;
  };

  expect(await tryUnlock('paceOnly', { interceptCommand })).toBe('unlocked');
});

test('names the parameter ID for a chip that requires it', async () => {
  const interceptCommand = refuseCommands(
    ({ parameters, data }) => parameters === MSE_MODE.pace && !bytesToHex(data).endsWith('84010d'),
    0x6a87,
  );

  expect(await tryUnlock('paceOnly', { interceptCommand })).toBe('unlocked');
});

test.each([
  [
    'PACE fails',
    { interceptCommand: refuseCommands(({ ins }) => ins === INS.generalAuthenticate, 0x6f00) },
  ],
  ['the mapping is unsupported', { pace: INTEGRATED_MAPPING }],
  [
    'EF.CardAccess is malformed',
    { editFiles: (files) => files.set(FILE_ID.cardAccess, Uint8Array.of(0x31, 0x02, 0x30, 0x05)) },
  ],
  [
    'EF.CardAccess is deactivated',
    { interceptCommand: refuseCommands(({ data }) => bytesToHex(data) === '011c', 0x6283) },
  ],
])('falls back to BAC when %s', async (_, overrides) => {
  expect(await tryUnlock('paceOnly', { supportsBac: true, ...overrides })).toBe('unlocked');
});

test('a chip with only integrated mapping is unreadable', async () => {
  expect(await tryUnlock('paceOnly', { pace: INTEGRATED_MAPPING })).toBe('unreadable');
});

test('a chip that repeats the mapping key of the terminal is unreadable', async () => {
  const interceptCommand = (command, handleCommand) =>
    command.data[2] === 0x81 ? { data: command.data.with(2, 0x82) } : handleCommand(command);

  expect(await tryUnlock('paceOnly', { interceptCommand })).toBe('unreadable');
});

test('a wrong chip token gives no session', async () => {
  const interceptCommand = (command, handleCommand) => {
    const reply = handleCommand(command);
    return command.data[2] === 0x85 ? { data: reply.data.fill(0, 4) } : reply;
  };

  expect(await tryUnlock('paceOnly', { interceptCommand })).toBe('connectionLost');
});

test.each(['bacOnly', 'paceOnly'])(
  'a %s chip denies access with a wrong password',
  async (profile) => {
    expect(await tryUnlock(profile, { password: 'OTHER' })).toBe('accessDenied');
  },
);

test('tries a wrong password once with each protocol', async () => {
  const rejectedInstructions = [];
  const interceptCommand = (command, handleCommand) => {
    const reply = handleCommand(command);
    if (reply.status === 0x6300) rejectedInstructions.push(command.ins);
    return reply;
  };

  await tryUnlock('wrongKey', { supportsBac: true, interceptCommand });

  expect(rejectedInstructions).toEqual([INS.generalAuthenticate, INS.externalAuthenticate]);
});

test('a tag without the passport application is no chip', async () => {
  expect(await tryUnlock('bacOnly', { interceptCommand: () => ({ status: 0x6a82 }) })).toBe(
    'noChip',
  );
});
