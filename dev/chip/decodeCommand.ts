import { createDataView, NO_BYTES } from '@/chip/bytes';

import type { ChipCommand } from './chipOptions';

const HEADER_LENGTH = 4;

/** Decodes the short and extended forms of ISO 7816-4, section 5.1. */
export function decodeCommand(apdu: Uint8Array): ChipCommand {
  const view = createDataView(apdu);
  const header = { cla: view.getUint8(0), ins: view.getUint8(1), parameters: view.getUint16(2) };
  const isExtended = apdu.length > HEADER_LENGTH + 1 && apdu[HEADER_LENGTH] === 0;
  const fieldLength = isExtended ? 2 : 1;
  const body = apdu.subarray(isExtended ? HEADER_LENGTH + 1 : HEADER_LENGTH);
  if (body.length <= fieldLength) {
    return { ...header, data: NO_BYTES, responseLength: decodeLengthField(body) };
  }
  const dataEnd = fieldLength + decodeLengthField(body.subarray(0, fieldLength));
  const data = body.subarray(fieldLength, dataEnd);
  return { ...header, data, responseLength: decodeLengthField(body.subarray(dataEnd)) };
}

/** An absent field is zero, and a field of zeros is the maximum. */
export function decodeLengthField(field = NO_BYTES): number {
  const length = field.reduce((sum, byte) => sum * 256 + byte, 0);
  return length === 0 && field.length > 0 ? 256 ** field.length : length;
}
