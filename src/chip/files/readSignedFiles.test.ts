import { bytesToHex, hexToBytes } from '@noble/curves/utils.js';

import { checkFixtureChip, createSeededRandom } from '@dev/chip/chipFixture';

import { INS } from '../apdu/command';
import { SELECT_MODE } from '../apdu/commandBuilders';

const DG2 = 0x0102;

/** Resolves to the error code or the signature status. Only an exact read is valid. */
function tryRead(overrides) {
  return checkFixtureChip('bacOnly', overrides).then(
    ({ outcome }) => outcome.status,
    (error) => error.code,
  );
}

async function recordExchanges(profile, overrides = {}) {
  const exchanges = [];
  const interceptCommand = (command, handleCommand) => {
    const reply = handleCommand(command);
    exchanges.push({ ...command, status: reply.status });
    return reply;
  };
  await checkFixtureChip(profile, { interceptCommand, ...overrides });
  return exchanges;
}

test('selects EF.CardAccess, the SOD and then the listed groups, with the face last', async () => {
  const exchanges = await recordExchanges('paceOnly', { chipAuthenticationKey: undefined });

  const selections = exchanges.filter(
    ({ parameters }) => parameters === SELECT_MODE.elementaryFile,
  );
  expect(selections.map(({ data }) => bytesToHex(data))).toEqual([
    '011c',
    '011d',
    '0101',
    '010e',
    '0102',
  ]);
});

test('never reads beyond the end of a file', async () => {
  const exchanges = await recordExchanges('bacOnly', { portrait: new Uint8Array(33_500) });

  expect(exchanges.filter(({ status }) => status === 0x6282 || status === 0x6b00)).toEqual([]);
});

test('does not use the odd instruction below offset 32768', async () => {
  const exchanges = await recordExchanges('bacOnly', { portrait: new Uint8Array(32_600) });

  expect(exchanges.filter(({ ins }) => ins === INS.readBinaryOdd)).toEqual([]);
});

test.each([33_000, 66_000])('reads a portrait of %i bytes', async (byteCount) => {
  expect(await tryRead({ portrait: createSeededRandom(3)(byteCount) })).toBe('valid');
});

test.each([
  ['6700', 192, { status: 0x6700 }],
  ['6700', 64, { status: 0x6700 }],
  ['an unprotected 6700', 64, { status: 0x6700, isProtected: false }],
  ['6C20', 32, { status: 0x6c20 }],
  ['6CE7', 128, { status: 0x6ce7 }],
])('reduces the read length when the chip returns %s above %i bytes', async (_, limit, reply) => {
  const interceptCommand = (command, handleCommand) =>
    command.ins === INS.readBinary && command.responseLength > limit
      ? reply
      : handleCommand(command);

  expect(await tryRead({ interceptCommand })).toBe('valid');
});

test.each([
  ['fewer bytes than requested', ({ data }) => ({ data: data.subarray(0, 50) })],
  ['its data with an end-of-file warning', ({ data }) => ({ data, status: 0x6282 })],
])('reads a chip that returns %s', async (_, changeReply) => {
  const interceptCommand = (command, handleCommand) =>
    command.ins === INS.readBinary ? changeReply(handleCommand(command)) : handleCommand(command);

  expect(await tryRead({ interceptCommand })).toBe('valid');
});

test('resumes at the same offset after the chip ends secure messaging', async () => {
  const offsets = [];
  const interceptCommand = (command, handleCommand) => {
    if (command.ins !== INS.readBinary || command.cla === 0) return handleCommand(command);
    offsets.push(command.parameters);
    return offsets.length === 3 ? { status: 0x6988, isProtected: false } : handleCommand(command);
  };

  await checkFixtureChip('paceOnly', { interceptCommand });

  expect(offsets.slice(0, 5)).toEqual([0, 4, 227, 227, 419]);
});

test.each([
  ['SELECT', true, ({ parameters }) => parameters === SELECT_MODE.elementaryFile],
  ['SELECT', false, ({ parameters }) => parameters === SELECT_MODE.elementaryFile],
  ['READ BINARY', true, ({ ins }) => ins === INS.readBinary],
  ['READ BINARY', false, ({ ins }) => ins === INS.readBinary],
])(
  'a chip that denies every %s (protected: %s) is unreadable',
  async (_, isProtected, isDenied) => {
    const interceptCommand = (command, handleCommand) =>
      isDenied(command) ? { status: 0x6982, isProtected } : handleCommand(command);

    expect(await tryRead({ interceptCommand })).toBe('unreadable');
  },
);

test.each([
  ['is absent', (files) => files.delete(DG2)],
  ['is shorter than its header states', (files) => files.set(DG2, files.get(DG2).subarray(0, 300))],
  ['exceeds the size limit', (files) => files.set(DG2, hexToBytes('75847fffffff0000'))],
])('a chip whose DG2 %s is unreadable', async (_, editFiles) => {
  expect(await tryRead({ editFiles })).toBe('unreadable');
});
