import { inflateSync } from 'node:zlib';

import { bytesToHex } from '@noble/curves/utils.js';

import { encodePng } from './encodePng';

test.each([
  [1, '0000000d49484452000000010000000108000000003a7e9b55'],
  [3, '0000000d4948445200000001000000010802000000907753de'],
])('writes the header chunk for %i channels', (channelCount, expected) => {
  const png = encodePng({
    width: 1,
    height: 1,
    channelCount,
    samples: new Uint8Array(channelCount),
  });

  expect(bytesToHex(png.subarray(8, 33))).toBe(expected);
});

test('writes each row after a filter byte', () => {
  const png = encodePng({
    width: 1,
    height: 2,
    channelCount: 3,
    samples: Uint8Array.of(1, 2, 3, 4, 5, 6),
  });

  expect([...inflateSync(png.subarray(41, -16))]).toEqual([0, 1, 2, 3, 0, 4, 5, 6]);
});
