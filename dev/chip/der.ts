import { numberToVarBytesBE } from '@noble/curves/utils.js';

import { encodeTlv, TAG } from '@/chip/asn1/tlv';
import { encodeOid } from '@/chip/asn1/values';
import { encodeLatin1, NO_BYTES } from '@/chip/bytes';
import type { CalendarDate } from '@/documents/calendarDate';

export function encodeSequence(...members: Uint8Array[]): Uint8Array {
  return encodeTlv(TAG.sequence, ...members);
}

/** Keeps the given order of `members`. */
export function encodeSet(...members: Uint8Array[]): Uint8Array {
  return encodeTlv(TAG.set, ...members);
}

/** Encodes a sequence that opens with `oid`, such as an AlgorithmIdentifier or a SecurityInfo. */
export function encodeOidSequence(oid: string, ...members: Uint8Array[]): Uint8Array {
  return encodeSequence(encodeOid(oid), ...members);
}

export function encodeInteger(value: number | bigint): Uint8Array {
  const magnitude = numberToVarBytesBE(value);
  const signByte = (magnitude[0] ?? 0) >= 0x80 ? Uint8Array.of(0) : NO_BYTES;
  return encodeTlv(TAG.integer, signByte, magnitude);
}

export function encodeOctetString(bytes: Uint8Array): Uint8Array {
  return encodeTlv(TAG.octetString, bytes);
}

export function encodeBitString(bytes: Uint8Array): Uint8Array {
  return encodeTlv(TAG.bitString, Uint8Array.of(0), bytes);
}

export function encodeDate(date: CalendarDate): Uint8Array {
  return encodeTlv(TAG.utcTime, encodeLatin1(`${date.slice(2).replace(/-/g, '')}000000Z`));
}
