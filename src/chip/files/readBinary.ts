/** READ BINARY on the selected file (ICAO Doc 9303 part 10, section 3.6.3). */
import { numberToVarBytesBE } from '@noble/curves/utils.js';

import type { Channel } from '../apdu/channel';
import { INS } from '../apdu/command';
import type { Response } from '../apdu/response';
import { decodeTlv, encodeTlv } from '../asn1/tlv';

const OFFSET_TAG = 0x54;
// The next bit of P1 marks a short file identifier.
const MAX_PARAMETER_OFFSET = 0x7fff;

interface ReadRange {
  offset: number;
  remainingLength: number;
  maxResponseLength: number;
}

/** Never requests more than `remainingLength`, because some chips then end the session. */
export async function readBinary(
  channel: Channel,
  { offset, remainingLength, maxResponseLength }: ReadRange,
): Promise<Response> {
  const length = Math.min(remainingLength, maxResponseLength);
  if (offset <= MAX_PARAMETER_OFFSET) {
    return channel({ ins: INS.readBinary, parameters: offset, responseLength: length });
  }

  // The odd instruction wraps its data in an object, whose header counts towards Le.
  const headerLength = length < 0x80 ? 2 : 3;
  const response = await channel({
    ins: INS.readBinaryOdd,
    parameters: 0,
    data: encodeTlv(OFFSET_TAG, numberToVarBytesBE(offset)),
    responseLength: Math.min(headerLength + length, maxResponseLength),
  });
  if (response.data.length === 0) return response;
  return { ...response, data: decodeTlv(response.data).value };
}
