import * as fc from 'fast-check';

import {
  checkFixtureChip,
  createFixtureChip,
  readFixtureChip,
  verifyFixtureData,
} from '@dev/chip/chipFixture';
import { getDevKey } from '@dev/chip/signingKey';

import { CLA } from './apdu/command';
import { ChipError } from './transport';

const activeAuthenticationKey = getDevKey('chip');
// DH is the fastest PACE under Jest, which matters when a test repeats it for every APDU.
const pace = { oid: '0.4.0.127.0.7.2.2.4.1.2', parameterId: 0 };

/** The fixture's randomness is seeded, so the recorded responses fit every later read. */
async function recordResponses(chip) {
  const responses = [];
  await readFixtureChip(async (command) => {
    responses.push(await chip(command));
    return responses.at(-1);
  });
  return responses;
}

/** Resolves to the signature status or the code of a `ChipError`. Other errors reject. */
async function tryCheck(transceive) {
  try {
    return verifyFixtureData(await readFixtureChip(transceive)).outcome.status;
  } catch (error) {
    if (error instanceof ChipError) return error.code;
    throw error;
  }
}

async function recordProgress() {
  const events = [];
  await readFixtureChip(createFixtureChip('paceOnly'), (progress) => events.push(progress));
  return events;
}

test('progress starts with unlocking and ends at 1', async () => {
  const events = await recordProgress();

  expect([events[0], events.at(-1)]).toEqual([
    { stage: 'unlocking' },
    { stage: 'reading', fraction: 1 },
  ]);
});

test('progress never decreases', async () => {
  const fractions = (await recordProgress()).slice(1).map(({ fraction }) => fraction);

  expect(fractions).toEqual(fractions.toSorted((left, right) => left - right));
});

test.each([
  ['removedMidRead', 'connectionLost'],
  ['wrongKey', 'accessDenied'],
])('the %s profile rejects with %s', async (profile, code) => {
  await expect(checkFixtureChip(profile)).rejects.toMatchObject({ code });
});

test('a transport error of another class is a lost connection', async () => {
  const transceive = () => Promise.reject(new Error('C01X00T47'));

  await expect(readFixtureChip(transceive)).rejects.toMatchObject({
    code: 'connectionLost',
    message: 'transceive failed',
  });
});

test.each([
  ['connectionLost', 'bacOnly', { activeAuthenticationKey }],
  ['cancelled', 'bacOnly', {}],
  ['connectionLost', 'cloned', { pace, supportsBac: true }],
])(
  '%s at any APDU of a %s chip ends the read with that error',
  async (code, profile, overrides) => {
    const responses = await recordResponses(createFixtureChip(profile, overrides));
    const error = new ChipError(code, 'transport failed');

    for (const failureIndex of responses.keys()) {
      const pending = responses.slice(0, failureIndex);
      const transceive = jest.fn(async () => pending.shift() ?? Promise.reject(error));

      await expect(readFixtureChip(transceive)).rejects.toBe(error);
      expect(transceive).toHaveBeenCalledTimes(failureIndex + 1);
    }
  },
);

test.each([
  ['bacOnly', { activeAuthenticationKey }],
  ['paceOnly', { pace }],
])(
  'one corrupted response of a %s chip never gives invalid or another error class',
  async (profile, overrides) => {
    const { length } = await recordResponses(createFixtureChip(profile, overrides));
    const statuses = fc.constantFrom(
      [0x90, 0],
      [0x62, 0x82],
      [0x69, 0x88],
      [0x6a, 0x82],
      [0x6c, 1],
      [0x61, 0],
      [],
    );
    const bodies = fc.oneof(fc.constant([]), fc.uint8Array({ maxLength: 80, size: 'max' }));

    const property = fc.asyncProperty(
      fc.noBias(fc.nat(length - 1)),
      bodies,
      statuses,
      async (corruptedIndex, body, status) => {
        const chip = createFixtureChip(profile, overrides);
        let index = 0;
        const transceive = async (command) => {
          const response = await chip(command);
          return index++ === corruptedIndex ? Uint8Array.of(...body, ...status) : response;
        };

        expect(await tryCheck(transceive)).not.toBe('invalid');
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 25 });
  },
);

test('no change to a signed data group gives valid', async () => {
  const fileIds = fc.constantFrom(0x0101, 0x0102, 0x010f);
  const property = fc.asyncProperty(
    fileIds,
    fc.nat(),
    fc.integer({ min: 1, max: 255 }),
    async (fileId, position, mask) => {
      const editFiles = (files) => {
        const file = files.get(fileId);
        file[position % file.length] ^= mask;
      };

      expect(
        await tryCheck(createFixtureChip('bacOnly', { activeAuthenticationKey, editFiles })),
      ).not.toBe('valid');
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 30 });
});

test('a chip that repeats one authenticated reply forever is never valid', async () => {
  const replies = fc.record({
    data: fc.uint8Array({ maxLength: 223, size: 'max' }),
    status: fc.constantFrom(0x9000, 0x6282, 0x6700, 0x6c01, 0x6a82),
  });
  const property = fc.asyncProperty(fc.nat(12), replies, async (regularReplyCount, reply) => {
    let protectedCount = 0;
    const interceptCommand = (command, handleCommand) =>
      command.cla === CLA.secureMessaging && protectedCount++ >= regularReplyCount
        ? reply
        : handleCommand(command);

    expect(await tryCheck(createFixtureChip('bacOnly', { interceptCommand }))).not.toBe('valid');
  });

  await fc.assert(property, { seed: 1, numRuns: 25 });
});
