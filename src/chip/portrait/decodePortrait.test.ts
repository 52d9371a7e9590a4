import { bytesToHex, concatBytes, hexToBytes } from '@noble/curves/utils.js';
import { toByteArray as decodeBase64 } from 'base64-js';
import * as fc from 'fast-check';

import { buildDataGroup2 } from '@dev/chip/chipFiles';
import portraits from '@dev/portraits.json';

import { encodeTlv } from '../asn1/tlv';
import { decodeJpeg2000 } from './decodeJpeg2000';
import { decodePortrait } from './decodePortrait';

const JPEG_URI = `data:image/jpeg;base64,${portraits.jpeg[0]}`;

const jpeg = decodeBase64(portraits.jpeg[0]);
const jpeg2000 = decodeBase64(portraits.jpeg2000);

function decodeDataGroup2(dataGroup2) {
  return decodePortrait({ dataGroups: new Map([[2, dataGroup2]]) });
}

function wrapInTemplate(tags, content) {
  return [0x75, 0x7f61, 0x7f60, ...tags].reduceRight(
    (inner, tag) => encodeTlv(tag, inner),
    content,
  );
}

function findMarker(image, marker) {
  return Buffer.from(image).indexOf(marker, 0, 'hex');
}

/** Overwrites bytes at `offset` from the first occurrence of the hexadecimal `marker`. */
function editSegment(image, marker, offset, replacement) {
  const edited = image.slice();
  edited.set(hexToBytes(replacement), findMarker(image, marker) + offset);
  return edited;
}

describe('decodePortrait', () => {
  test('passes a JPEG through', () => {
    expect(decodeDataGroup2(buildDataGroup2(jpeg))).toBe(JPEG_URI);
  });

  test('converts JPEG 2000 to PNG', () => {
    expect(decodeDataGroup2(buildDataGroup2(jpeg2000))).toMatch(
      /^data:image\/png;base64,iVBORw0KGg/,
    );
  });

  test.each([-8, -1, 1, 8])('ignores a record length that is wrong by %i', (error) => {
    const length = (46 + jpeg.length + error).toString(16).padStart(8, '0');

    expect(decodeDataGroup2(editSegment(buildDataGroup2(jpeg), '46414300', 8, length))).toBe(
      JPEG_URI,
    );
  });

  test('skips feature points', () => {
    const headerWithTwoPoints = new Uint8Array(46 + 16).with(19, 2);

    expect(decodeDataGroup2(wrapInTemplate([0x5f2e], concatBytes(headerWithTwoPoints, jpeg)))).toBe(
      JPEG_URI,
    );
  });

  test('reads an ISO 39794-5 record', () => {
    const tags = [0x7f2e, 0xa1, 0x65, 0xa1, 0x30, 0xa1, 0xa0, 0xa0, 0x80];

    expect(decodeDataGroup2(wrapInTemplate(tags, jpeg))).toBe(JPEG_URI);
  });

  test.each([
    ['an oversized JPEG', hexToBytes('ffd8ffc000110817701770')],
    ['a JPEG without a frame', hexToBytes('ffd8ffe00002')],
    ['an empty image', new Uint8Array()],
  ])('returns null for %s', (_, image) => {
    expect(decodeDataGroup2(buildDataGroup2(image))).toBeNull();
  });

  test('returns null for arbitrary bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array(), (bytes) => decodeDataGroup2(bytes) === null),
      { seed: 1 },
    );
  });

  test('terminates on a damaged and truncated JPEG 2000 image', () => {
    const lengths = fc.integer({ min: 260, max: 600 });
    const property = fc.property(
      lengths,
      fc.noBias(fc.nat(259)),
      fc.nat(255),
      (length, index, byte) => {
        const image = jpeg2000.subarray(0, length).with(index, byte);

        expect(() => decodeDataGroup2(buildDataGroup2(image))).not.toThrow();
      },
    );

    fc.assert(property, { seed: 1, numRuns: 100 });
  });
});

describe('decodeJpeg2000', () => {
  const bitmap = decodeJpeg2000(jpeg2000);

  test('decodes 413x531 pixels at half resolution', () => {
    expect(bitmap).toMatchObject({ width: 207, height: 266, channelCount: 3 });
  });

  test.each([
    ['a raw codestream', jpeg2000.subarray(findMarker(jpeg2000, 'ff4fff51'))],
    ['trailing bytes', concatBytes(jpeg2000, new Uint8Array(8))],
    ['a tile-part of unstated length', editSegment(jpeg2000, 'ff90', 6, '00000000')],
  ])('gives the same pixels for %s', (_, image) => {
    expect(bytesToHex(decodeJpeg2000(image).samples)).toBe(bytesToHex(bitmap.samples));
  });

  test('terminates when the data ends inside a tag tree', () => {
    const header = jpeg2000.subarray(0, findMarker(jpeg2000, 'ff93') + 2);

    expect(decodeJpeg2000(concatBytes(header, Uint8Array.of(0xc0))).width).toBe(207);
  });

  test.each([
    ['6000x6000 pixels', 'ff51', 6, '0000177000001770', 'dimensions'],
    ['one-pixel tiles', 'ff51', 22, '0000000100000001', 'tile count'],
    ['tiles at odd offsets', 'ff51', 22, '000000c9', 'tile origins'],
    ['a subsampled component', 'ff51', 44, '02', 'full resolution'],
    ['65535 layers', 'ff52', 6, 'ffff', 'packet count'],
    ['4x4 code blocks', 'ff52', 10, '0000', 'code-block count'],
    ['arithmetic coding bypass', 'ff52', 12, '01', 'flags'],
    ['context reset', 'ff52', 12, '02', 'flags'],
    ['termination on each pass', 'ff52', 12, '04', 'flags'],
    ['vertically causal contexts', 'ff52', 12, '08', 'flags'],
    ['a region of interest', 'ff64', 1, '5e', 'marker ff5e'],
  ])('rejects %s', (_, marker, offset, replacement, expectedMessage) => {
    expect(() => decodeJpeg2000(editSegment(jpeg2000, marker, offset, replacement))).toThrow(
      expectedMessage,
    );
  });
});
