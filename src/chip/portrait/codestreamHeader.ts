/** The image size and coding style segments (ITU-T T.800, sections A.5.1 and A.6.1). */
import { createDataView } from '../bytes';
import type { Size } from './bitmap';

export interface ImageLayout extends Size {
  tileCount: number;
  /** Offsets and lengths from which the origin of every tile is composed. */
  gridOffsets: number[];
  components: { bitDepth: number; isSubsampled: boolean }[];
}

export interface CodingStyle {
  layerCount: number;
  /** The number of wavelet decompositions. There is one more resolution than that. */
  levelCount: number;
  codeBlockSize: Size;
  codeBlockFlags: number;
  /** By resolution, from the lowest. */
  precinctSizes: Size[];
}

const COMPONENTS_OFFSET = 36;
const COMPONENT_LENGTH = 3;
const DEFAULT_PRECINCT_EXPONENTS = 0xff;

export function parseImageLayout(parameters: Uint8Array): ImageLayout {
  const view = createDataView(parameters);

  /** The fields of the horizontal axis are at `offset` 0 and those of the vertical one at 4. */
  function readAxis(offset: number): { length: number; tileCount: number; gridOffsets: number[] } {
    const end = view.getUint32(offset + 2);
    const imageStart = view.getUint32(offset + 10);
    const tileLength = view.getUint32(offset + 18);
    const tileStart = view.getUint32(offset + 26);
    if (tileLength === 0 || tileStart > imageStart) throw new Error('tile grid is malformed');
    const tileCount = Math.ceil((end - tileStart) / tileLength);
    const gridOffsets = tileCount > 1 ? [imageStart, tileStart, tileLength] : [imageStart];
    return { length: end - imageStart, tileCount, gridOffsets };
  }

  const horizontal = readAxis(0);
  const vertical = readAxis(4);
  return {
    width: horizontal.length,
    height: vertical.length,
    tileCount: horizontal.tileCount * vertical.tileCount,
    gridOffsets: [...horizontal.gridOffsets, ...vertical.gridOffsets],
    components: Array.from({ length: view.getUint16(COMPONENTS_OFFSET - 2) }, (_, index) => {
      const offset = COMPONENTS_OFFSET + index * COMPONENT_LENGTH;
      const isSubsampled = view.getUint8(offset + 1) !== 1 || view.getUint8(offset + 2) !== 1;
      return { bitDepth: (view.getUint8(offset) & 0x7f) + 1, isSubsampled };
    }),
  };
}

export function parseCodingStyle(parameters: Uint8Array): CodingStyle {
  const view = createDataView(parameters);
  const hasPrecinctSizes = (view.getUint8(0) & 1) === 1;
  const levelCount = view.getUint8(5);
  return {
    layerCount: view.getUint16(2),
    levelCount,
    codeBlockSize: { width: 4 << (view.getUint8(6) & 0xf), height: 4 << (view.getUint8(7) & 0xf) },
    codeBlockFlags: view.getUint8(8),
    precinctSizes: Array.from({ length: levelCount + 1 }, (_, index) => {
      const exponents = hasPrecinctSizes ? view.getUint8(10 + index) : DEFAULT_PRECINCT_EXPONENTS;
      return { width: 1 << (exponents & 0xf), height: 1 << (exponents >> 4) };
    }),
  };
}
