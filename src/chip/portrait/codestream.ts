/** The marker segments of a JPEG 2000 codestream (ITU-T T.800, annexes A and I). */
import { createDataView } from '../bytes';

export interface Segment {
  marker: number;
  /** The bytes after the length field. */
  parameters: Uint8Array;
}

interface Codestream {
  /** Without the container, and without anything after the last tile-part. */
  bytes: Uint8Array;
  /** From the main header and every tile-part header. */
  segments: Segment[];
}

/** The header segments that the decoder knows. */
export const MARKER = {
  imageSize: 0xff51,
  codingStyle: 0xff52,
  componentCodingStyle: 0xff53,
  tilePartLengths: 0xff55,
  mainPacketLengths: 0xff57,
  tilePacketLengths: 0xff58,
  quantization: 0xff5c,
  componentQuantization: 0xff5d,
  comment: 0xff64,
};

const START_OF_CODESTREAM = 0xff4f;
const START_OF_TILE_PART = 0xff90;
const START_OF_DATA = 0xff93;
const MARKER_LENGTH = 2;
const TILE_PART_LENGTH_OFFSET = 6;
const CODESTREAM_BOX_TYPE = 0x6a703263;
const BOX_HEADER_LENGTH = 8;

/** Accepts a JP2 file or a raw codestream. Throws when it is malformed or has an unknown marker. */
export function parseCodestream(image: Uint8Array): Codestream {
  const bytes = new Uint8Array(image.subarray(findCodestreamOffset(createDataView(image))));
  const view = createDataView(bytes);
  if (view.getUint16(0) !== START_OF_CODESTREAM) throw new Error('start marker is missing');
  const segments: Segment[] = [];

  function findSegmentEnd(offset: number): number {
    return offset + MARKER_LENGTH + view.getUint16(offset + MARKER_LENGTH);
  }

  /** Returns the offset of `endMarker`. */
  function collectSegments(start: number, endMarker: number): number {
    for (let offset = start; ; offset = findSegmentEnd(offset)) {
      const marker = view.getUint16(offset);
      if (marker === endMarker) return offset;
      if (!Object.values(MARKER).includes(marker)) {
        throw new Error(`marker ${marker.toString(16)} is unsupported`);
      }
      segments.push({ marker, parameters: bytes.subarray(offset + 4, findSegmentEnd(offset)) });
    }
  }

  let offset = collectSegments(MARKER_LENGTH, START_OF_TILE_PART);
  while (offset + MARKER_LENGTH < bytes.length && view.getUint16(offset) === START_OF_TILE_PART) {
    const dataOffset = collectSegments(findSegmentEnd(offset), START_OF_DATA) + MARKER_LENGTH;
    // Length zero means "up to the end marker". The decoder needs the actual length.
    const declaredLength = view.getUint32(offset + TILE_PART_LENGTH_OFFSET);
    const length = declaredLength === 0 ? bytes.length - MARKER_LENGTH - offset : declaredLength;
    view.setUint32(offset + TILE_PART_LENGTH_OFFSET, length);
    offset += length;
    if (offset < dataOffset) throw new Error(`tile-part length ${length} excludes its header`);
  }
  return { bytes: bytes.subarray(0, offset), segments };
}

function findCodestreamOffset(image: DataView): number {
  if (image.getUint16(0) === START_OF_CODESTREAM) return 0;
  let offset = 0;
  while (image.getUint32(offset + 4) !== CODESTREAM_BOX_TYPE) {
    offset += Math.max(image.getUint32(offset), BOX_HEADER_LENGTH);
  }
  // Box length 1 means that a 64-bit length follows the type.
  return offset + BOX_HEADER_LENGTH + (image.getUint32(offset) === 1 ? 8 : 0);
}
