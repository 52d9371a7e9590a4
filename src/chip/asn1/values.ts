/** ASN.1 primitive types. Each reader throws when the object has another type. */
import { Stream } from '@lapo/asn1js';
import { bytesToNumberBE, concatBytes } from '@noble/curves/utils.js';

import { encodeTlv, getChild, TAG, type Tlv } from './tlv';

const MAX_OID_LENGTH = 64;

export function readOid(object: Tlv): string {
  const value = getValue(object, TAG.oid).subarray(0, MAX_OID_LENGTH);
  const [oid = ''] = new Stream(value, 0).parseOID(0, value.length).split('\n');
  return oid;
}

/** Reads the identifier that opens an AlgorithmIdentifier, Attribute, Extension or SecurityInfo. */
export function readLeadingOid(sequence: Tlv): string {
  return readOid(getChild(sequence, 0));
}

export function findByOid(sequences: Tlv[], oid: string): Tlv | undefined {
  return sequences.find((sequence) => readLeadingOid(sequence) === oid);
}

/** Ignores the sign bit, because some issuers omit the leading zero of a positive value. */
export function readUnsignedInteger(object: Tlv): bigint {
  return bytesToNumberBE(getValue(object, TAG.integer));
}

export function readOctetString(object: Tlv): Uint8Array {
  return object.tag === TAG.constructedOctetString
    ? concatBytes(...object.children.map(readOctetString))
    : getValue(object, TAG.octetString);
}

/** Returns the bytes after the count of unused bits. */
export function readBitString(object: Tlv): Uint8Array {
  return getValue(object, TAG.bitString).subarray(1);
}

/** Returns the date of a UTCTime or GeneralizedTime as `YYYY-MM-DD`. */
export function readDate({ tag, value }: Tlv): string {
  return new Stream(value, 0).parseTime(0, value.length, tag === TAG.utcTime).slice(0, 10);
}

export function encodeOid(oid: string, tag = TAG.oid): Uint8Array {
  const [first = 0, second = 0, ...rest] = oid.split('.').map(Number);
  return encodeTlv(tag, Uint8Array.from([first * 40 + second, ...rest].flatMap(encodeBase128)));
}

function encodeBase128(arc: number): number[] {
  const digits = [arc & 0x7f];
  for (let rest = arc >> 7; rest > 0; rest >>= 7) digits.unshift(0x80 | (rest & 0x7f));
  return digits;
}

function getValue({ tag, value }: Tlv, expectedTag: number): Uint8Array {
  if (tag !== expectedTag) {
    throw new Error(`tag must be ${expectedTag.toString(16)}, received ${tag.toString(16)}`);
  }
  return value;
}
