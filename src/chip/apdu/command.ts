/** Command APDUs (ISO 7816-4, section 5). */
import { concatBytes } from '@noble/curves/utils.js';

import { NO_BYTES } from '../bytes';

export interface Command {
  /** Zero when omitted. */
  cla?: number;
  ins: number;
  /** P1 in the high byte and P2 in the low byte. */
  parameters: number;
  data?: Uint8Array;
  /** Le. Omitted when no data is expected, because some chips then reject it. */
  responseLength?: number;
}

export const CLA = { secureMessaging: 0x0c, chaining: 0x10 };

export const INS = {
  manageSecurityEnvironment: 0x22,
  externalAuthenticate: 0x82,
  getChallenge: 0x84,
  generalAuthenticate: 0x86,
  internalAuthenticate: 0x88,
  select: 0xa4,
  readBinary: 0xb0,
  readBinaryOdd: 0xb1,
  getResponse: 0xc0,
};

export const MAX_SHORT_RESPONSE_LENGTH = 256;
export const MAX_EXTENDED_RESPONSE_LENGTH = 65_536;

const MAX_SHORT_DATA_LENGTH = 255;

export function encodeCommand(command: Command): Uint8Array {
  const { data = NO_BYTES, responseLength = 0 } = command;
  const isExtended = needsExtendedLength(data, responseLength);
  return concatBytes(
    encodeHeader(command),
    isExtended ? Uint8Array.of(0) : NO_BYTES,
    encodeLengthField(data.length, isExtended),
    data,
    encodeLengthField(responseLength, isExtended),
  );
}

export function encodeHeader({ cla = 0, ins, parameters }: Command): Uint8Array {
  return Uint8Array.of(cla, ins, parameters >> 8, parameters & 0xff);
}

/** Encodes Lc or Le. Zero is an absent field, and the maximum is encoded as zero. */
export function encodeLengthField(length: number, isExtended: boolean): Uint8Array {
  if (length === 0) return NO_BYTES;
  const field = Uint8Array.of((length >> 8) & 0xff, length & 0xff);
  return isExtended ? field : field.subarray(1);
}

/** Returns the Le that accepts any response, in the length form that the arguments need. */
export function getMaxResponseLength(data: Uint8Array, responseLength = 0): number {
  return needsExtendedLength(data, responseLength)
    ? MAX_EXTENDED_RESPONSE_LENGTH
    : MAX_SHORT_RESPONSE_LENGTH;
}

function needsExtendedLength(data: Uint8Array, responseLength: number): boolean {
  return data.length > MAX_SHORT_DATA_LENGTH || responseLength > MAX_SHORT_RESPONSE_LENGTH;
}
