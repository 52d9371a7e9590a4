/** The decoder has no limits of its own, and returns noise for options that it lacks. */
import { equalBytes } from '@noble/curves/utils.js';

import { assertPortraitSize, type Size } from './bitmap';
import { MARKER, type Segment } from './codestream';
import {
  type CodingStyle,
  type ImageLayout,
  parseCodingStyle,
  parseImageLayout,
} from './codestreamHeader';

// The highest resolution of a chip portrait takes most of the time and holds little of the data.
const PREFERRED_MAX_PIXEL_COUNT = 160_000;
const MAX_PIXEL_COUNT = 640_000;
const MAX_TILE_COUNT = 128;
// Per component.
const MAX_CODE_BLOCK_COUNT = 6_000;
const MAX_PACKET_COUNT = 4_000;
// Predictable termination and segmentation symbols.
const SUPPORTED_CODE_BLOCK_FLAGS = 0x30;

/** Throws when the codestream with these header segments cannot be decoded safely. */
export function planDecoding(segments: Segment[]): { skippedLevelCount: number } {
  const [layout, ...otherLayouts] = listParameters(segments, MARKER.imageSize).map(
    parseImageLayout,
  );
  if (!layout || otherLayouts.length > 0) throw new Error('codestream must have one image size');
  assertSupportedLayout(layout);
  assertUniformComponentStyles(segments);
  const styles = listParameters(segments, MARKER.codingStyle).map(parseCodingStyle);
  for (const style of styles) assertSupportedStyle(style, layout);

  // Each skipped level quarters the pixel count.
  let pixelCount = layout.width * layout.height;
  let skippedLevelCount = 0;
  const levelCount = Math.min(...styles.map((style) => style.levelCount));
  while (pixelCount > PREFERRED_MAX_PIXEL_COUNT && skippedLevelCount < levelCount) {
    pixelCount /= 4;
    skippedLevelCount++;
  }
  assertAtMost('pixel count', pixelCount, MAX_PIXEL_COUNT);
  return { skippedLevelCount };
}

function listParameters(segments: Segment[], marker: number): Uint8Array[] {
  return segments
    .filter((segment) => segment.marker === marker)
    .map(({ parameters }) => parameters);
}

function assertSupportedLayout({ components, tileCount, ...size }: ImageLayout): void {
  assertPortraitSize(size);
  assertAtMost('tile count', tileCount, MAX_TILE_COUNT);
  if (components.length !== 1 && components.length !== 3) {
    throw new Error(`component count must be 1 or 3, received ${components.length}`);
  }
  if (components.some(({ bitDepth, isSubsampled }) => bitDepth < 8 || isSubsampled)) {
    throw new Error('components must have full resolution and at least 8 bits');
  }
}

/** The decoder ignores per-component styles, which is correct only if they repeat the default. */
function assertUniformComponentStyles(segments: Segment[]): void {
  const [defaultStyle] = listParameters(segments, MARKER.codingStyle);
  if (!defaultStyle) throw new Error('codestream has no coding style');
  // The two segments have the same fields from the level count on.
  const isUniform = listParameters(segments, MARKER.componentCodingStyle).every((style) =>
    equalBytes(style.subarray(2), defaultStyle.subarray(5)),
  );
  if (!isUniform) throw new Error('components must share one coding style');
}

function assertSupportedStyle(style: CodingStyle, layout: ImageLayout): void {
  if ((style.codeBlockFlags & ~SUPPORTED_CODE_BLOCK_FLAGS) !== 0) {
    throw new Error(`code-block flags ${style.codeBlockFlags.toString(16)} are unsupported`);
  }
  // The decoder's wavelet transform assumes that a tile starts on an even sample at every level.
  if (layout.gridOffsets.some((offset) => offset % 2 ** style.levelCount !== 0)) {
    throw new Error(`tile origins must be multiples of ${2 ** style.levelCount}`);
  }
  const precinctCount = style.precinctSizes.reduce((count, precinctSize, resolution) => {
    const scale = 2 ** (style.levelCount - resolution);
    const resolutionSize = { width: layout.width / scale, height: layout.height / scale };
    return count + countCells(resolutionSize, precinctSize);
  }, 0);
  assertAtMost('packet count', precinctCount * Math.max(style.layerCount, 1), MAX_PACKET_COUNT);
  assertAtMost('code-block count', countCells(layout, style.codeBlockSize), MAX_CODE_BLOCK_COUNT);
}

function countCells(area: Size, cell: Size): number {
  return Math.ceil(area.width / cell.width) * Math.ceil(area.height / cell.height);
}

function assertAtMost(name: string, value: number, limit: number): void {
  if (value > limit) throw new Error(`${name} must be at most ${limit}, received ${value}`);
}
