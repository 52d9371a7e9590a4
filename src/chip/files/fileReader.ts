import { concatBytes } from '@noble/curves/utils.js';

import type { Channel } from '../apdu/channel';
import { buildSelectFile } from '../apdu/commandBuilders';
import { splitStatus, STATUS, SW1 } from '../apdu/response';
import { decodeTlvSize } from '../asn1/tlv';
import { NO_BYTES } from '../bytes';
import { tryOrNull } from '../tryOrNull';
import { readBinary } from './readBinary';

/** `missing` is the chip's authenticated statement. Any other failure is `unavailable`. */
export type FileFailure = 'missing' | 'unavailable';

type FileResult = { status: 'read'; content: Uint8Array } | { status: FileFailure };

type ReadFile = (fileId: number, onProgress?: (fraction: number) => void) => Promise<FileResult>;

// The most that fits a short response under AES secure messaging.
const INITIAL_READ_LENGTH = 223;
const REDUCED_READ_LENGTHS = [192, 128, 64];
const HEADER_READ_LENGTH = 4;
const MAX_FILE_SIZE = 128_000;
const MAX_CHUNK_COUNT = 2_200;
const MAX_READ_ATTEMPTS = 1 + REDUCED_READ_LENGTHS.length;
const MAX_SELECT_ATTEMPTS = 2;

/** The returned function keeps a reduced read length for later files. */
export function createFileReader(channel: Channel): ReadFile {
  let maxResponseLength = INITIAL_READ_LENGTH;

  async function readChunk(
    fileId: number,
    offset: number,
    remainingLength: number,
  ): Promise<Uint8Array | null> {
    for (let attempt = 0; attempt < MAX_READ_ATTEMPTS; attempt++) {
      const range = { offset, remainingLength, maxResponseLength };
      const { data, status, isProtected } = await readBinary(channel, range);
      if (data.length > 0 && [STATUS.success, STATUS.endOfFile].includes(status)) return data;

      maxResponseLength = reduceReadLength(maxResponseLength, status);
      // After an unprotected error the session repeats access control, which deselects the file.
      if (!isProtected && (await selectFile(channel, fileId)) !== 'selected') break;
    }
    return null;
  }

  return async (fileId, onProgress) => {
    const selection = await selectFile(channel, fileId);
    if (selection !== 'selected') return { status: selection };

    let content = NO_BYTES;
    let size: number | null = null;
    for (let chunkCount = 0; chunkCount < MAX_CHUNK_COUNT; chunkCount++) {
      const remainingLength = size === null ? HEADER_READ_LENGTH : size - content.length;
      const chunk = await readChunk(fileId, content.length, remainingLength);
      if (!chunk) break;
      content = concatBytes(content, chunk);

      size ??= tryOrNull(() => decodeTlvSize(content));
      if (size === null) continue;
      if (size > MAX_FILE_SIZE) break;
      onProgress?.(Math.min(1, content.length / size));
      if (content.length >= size) return { status: 'read', content: content.subarray(0, size) };
    }
    return { status: 'unavailable' };
  };
}

async function selectFile(channel: Channel, fileId: number): Promise<'selected' | FileFailure> {
  for (let attempt = 0; attempt < MAX_SELECT_ATTEMPTS; attempt++) {
    const { status, isProtected } = await channel(buildSelectFile(fileId));
    if (status === STATUS.success) return 'selected';
    if (status === STATUS.fileNotFound) return isProtected ? 'missing' : 'unavailable';
  }
  return 'unavailable';
}

/** Chips report an excessive length with many status words, so every failure reduces it. */
function reduceReadLength(length: number, status: number): number {
  const { sw1, sw2 } = splitStatus(status);
  if (sw1 === SW1.wrongResponseLength && sw2 > 0 && sw2 < length) return sw2;
  return REDUCED_READ_LENGTHS.find((candidate) => candidate < length) ?? length;
}
