import { JpxImage, type Tile } from 'jpeg2000';

import { assertPortraitSize, type Bitmap } from './bitmap';
import { parseCodestream } from './codestream';
import { planDecoding } from './planDecoding';

/** Decodes a large image at a lower resolution. Throws when it is malformed or unsupported. */
export function decodeJpeg2000(image: Uint8Array): Bitmap {
  const { bytes, segments } = parseCodestream(image);
  const decoder = new JpxImage();
  decoder.skippedLevelCount = planDecoding(segments).skippedLevelCount;
  decoder.parse(bytes);
  return joinTiles(decoder.tiles, decoder.componentsCount);
}

function joinTiles(tiles: Tile[], channelCount: number): Bitmap {
  const left = Math.min(...tiles.map((tile) => tile.left));
  const top = Math.min(...tiles.map((tile) => tile.top));
  const width = Math.max(...tiles.map((tile) => tile.left + tile.width)) - left;
  const height = Math.max(...tiles.map((tile) => tile.top + tile.height)) - top;
  assertPortraitSize({ width, height });

  const samples = new Uint8Array(width * height * channelCount);
  for (const tile of tiles) {
    const rowLength = tile.width * channelCount;
    for (let row = 0; row < tile.height; row++) {
      const offset = ((tile.top - top + row) * width + tile.left - left) * channelCount;
      samples.set(tile.items.subarray(row * rowLength, (row + 1) * rowLength), offset);
    }
  }
  return { width, height, channelCount, samples };
}
