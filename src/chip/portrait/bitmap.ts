export interface Size {
  width: number;
  height: number;
}

export interface Bitmap extends Size {
  /** 1 for greyscale or 3 for RGB. */
  channelCount: number;
  /** 8-bit samples, interleaved, in rows from the top. */
  samples: Uint8Array;
}

// A few header bytes can otherwise make a decoder allocate gigabytes.
const MAX_DIMENSION = 2048;

export function assertPortraitSize({ width, height }: Size): void {
  if (Math.min(width, height) < 1 || Math.max(width, height) > MAX_DIMENSION) {
    throw new Error(`dimensions must be 1 to ${MAX_DIMENSION}, received ${width}x${height}`);
  }
}
