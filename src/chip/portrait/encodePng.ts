/** An uncompressed PNG. It stays in memory, and on Hermes compression costs more than it saves. */
import { concatBytes, hexToBytes, numberToBytesBE } from '@noble/curves/utils.js';
import { buf as computeCrc32 } from 'crc-32';
import { zlibSync } from 'fflate';

import { encodeLatin1, NO_BYTES } from '../bytes';
import type { Bitmap } from './bitmap';

const SIGNATURE = hexToBytes('89504e470d0a1a0a');
const BIT_DEPTH = 8;
const COLOR_TYPE = { greyscale: 0, rgb: 2 };

export function encodePng(bitmap: Bitmap): Uint8Array {
  const colorType = bitmap.channelCount === 1 ? COLOR_TYPE.greyscale : COLOR_TYPE.rgb;
  // The zeros select deflate, the standard filters and no interlacing.
  const format = Uint8Array.of(BIT_DEPTH, colorType, 0, 0, 0);
  const header = concatBytes(encodeUint32(bitmap.width), encodeUint32(bitmap.height), format);
  return concatBytes(
    SIGNATURE,
    encodeChunk('IHDR', header),
    encodeChunk('IDAT', zlibSync(buildScanlines(bitmap), { level: 0 })),
    encodeChunk('IEND', NO_BYTES),
  );
}

/** Each row starts with its filter type, which is zero for none. */
function buildScanlines({ width, height, channelCount, samples }: Bitmap): Uint8Array {
  const rowLength = width * channelCount;
  const scanlines = new Uint8Array((rowLength + 1) * height);
  for (let row = 0; row < height; row++) {
    const rowSamples = samples.subarray(row * rowLength, (row + 1) * rowLength);
    scanlines.set(rowSamples, row * (rowLength + 1) + 1);
  }
  return scanlines;
}

function encodeChunk(type: string, data: Uint8Array): Uint8Array {
  const body = concatBytes(encodeLatin1(type), data);
  return concatBytes(encodeUint32(data.length), body, encodeUint32(computeCrc32(body) >>> 0));
}

function encodeUint32(value: number): Uint8Array {
  return numberToBytesBE(value, 4);
}
