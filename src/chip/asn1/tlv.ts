/** BER tag-length-value objects (ITU-T X.690), as used by both ASN.1 and ISO 7816-4. */
import { ASN1, Stream } from '@lapo/asn1js';
import { concatBytes, numberToVarBytesBE } from '@noble/curves/utils.js';

export interface Tlv {
  /** All identifier bytes, such as 0x30 or 0x7f61. */
  tag: number;
  value: Uint8Array;
  /** The whole object as stored. Hashes and signatures cover these bytes. */
  encoding: Uint8Array;
  children: Tlv[];
}

export const TAG = {
  boolean: 0x01,
  integer: 0x02,
  bitString: 0x03,
  octetString: 0x04,
  null: 0x05,
  oid: 0x06,
  utcTime: 0x17,
  constructedOctetString: 0x24,
  sequence: 0x30,
  set: 0x31,
  primitive0: 0x80,
  context0: 0xa0,
  context1: 0xa1,
  context2: 0xa2,
  context3: 0xa3,
};

const MAX_NESTING_DEPTH = 32;

/** Decodes the object at the start of `bytes`. Throws when it is malformed. */
export function decodeTlv(bytes: Uint8Array): Tlv {
  return decodeNext(new Stream(bytes, 0), bytes);
}

export function decodeTlvList(bytes: Uint8Array): Tlv[] {
  const stream = new Stream(bytes, 0);
  const objects: Tlv[] = [];
  while (stream.pos < bytes.length) objects.push(decodeNext(stream, bytes));
  return objects;
}

/** Returns the size of a whole object with a one-byte tag. Throws when `header` is incomplete. */
export function decodeTlvSize(header: Uint8Array): number {
  const stream = new Stream(header, 1);
  const valueLength = ASN1.decodeLength(stream) ?? Infinity;
  return stream.pos + valueLength;
}

export function encodeTlv(tag: number, ...parts: Uint8Array[]): Uint8Array {
  const value = concatBytes(...parts);
  return concatBytes(numberToVarBytesBE(tag), encodeLength(value.length), value);
}

export function findByTag(objects: Tlv[], tag: number): Tlv | undefined {
  return objects.find((object) => object.tag === tag);
}

/** Follows `tags` down from `parent`, taking the first match at each level. */
export function getDescendant(parent: Tlv, ...tags: number[]): Tlv {
  return tags.reduce((object, tag) => {
    const child = findByTag(object.children, tag);
    if (!child) throw new Error(`tag ${object.tag.toString(16)} has no child ${tag.toString(16)}`);
    return child;
  }, parent);
}

export function getChild(parent: Tlv, index: number): Tlv {
  const child = parent.children[index];
  if (!child) throw new Error(`tag ${parent.tag.toString(16)} has no child at index ${index}`);
  return child;
}

function decodeNext(stream: Stream, bytes: Uint8Array): Tlv {
  // The library's search for ASN.1 inside strings takes exponential time on crafted input.
  const options = { maxDepth: MAX_NESTING_DEPTH, skipEncapsulated: true };
  return convertNode(ASN1.decode(stream, 0, ASN1, options), bytes);
}

function convertNode(node: ASN1, bytes: Uint8Array): Tlv {
  return {
    tag: bytes.subarray(node.posStart(), node.posLen()).reduce((tag, byte) => tag * 256 + byte),
    value: bytes.subarray(node.posContent(), node.posEnd()),
    encoding: bytes.subarray(node.posStart(), node.posEnd()),
    children: (node.sub ?? []).map((child) => convertNode(child, bytes)),
  };
}

function encodeLength(length: number): Uint8Array {
  if (length < 0x80) return Uint8Array.of(length);
  const lengthBytes = numberToVarBytesBE(length);
  return Uint8Array.of(0x80 + lengthBytes.length, ...lengthBytes);
}
