/** The frame header of a JPEG image (ITU-T T.81, annex B). */
import { createDataView } from '../bytes';
import type { Size } from './bitmap';

// Baseline, extended and progressive.
const FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
const FILL_BYTES = 0xffff;
const MARKER_LENGTH = 2;

/** Throws a `RangeError` when `jpeg` ends before a frame header. */
export function readJpegSize(jpeg: Uint8Array): Size {
  const view = createDataView(jpeg);
  let offset = MARKER_LENGTH;
  while (!FRAME_MARKERS.includes(view.getUint16(offset))) {
    const isFill = view.getUint16(offset) === FILL_BYTES;
    offset += isFill ? 1 : MARKER_LENGTH + view.getUint16(offset + MARKER_LENGTH);
  }
  return { width: view.getUint16(offset + 7), height: view.getUint16(offset + 5) };
}
