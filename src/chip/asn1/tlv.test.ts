import { bytesToHex, hexToBytes } from '@noble/curves/utils.js';

import { decodeTlv, decodeTlvSize, encodeTlv } from './tlv';
import { encodeOid, readOctetString, readOid } from './values';

test.each([
  [127, '047f'],
  [128, '048180'],
  [256, '04820100'],
  [65_536, '0483010000'],
])('encodes the length %i as %s', (length, expectedHeader) => {
  const encoding = encodeTlv(0x04, new Uint8Array(length));

  expect(bytesToHex(encoding.subarray(0, -length))).toBe(expectedHeader);
});

test('reads the size of an object from its header alone', () => {
  expect(decodeTlvSize(hexToBytes('75823ae7'))).toBe(15_083);
});

test('keeps both bytes of a two-byte tag', () => {
  expect(decodeTlv(hexToBytes('5f1f0141')).tag).toBe(0x5f1f);
});

test('joins a constructed OCTET STRING of indefinite length', () => {
  const object = decodeTlv(hexToBytes('24800401aa0402bbcc0000'));

  expect(bytesToHex(readOctetString(object))).toBe('aabbcc');
});

test('encodes an identifier with multi-byte arcs', () => {
  expect(bytesToHex(encodeOid('1.2.840.113549.1.7.2'))).toBe('06092a864886f70d010702');
});

test('reads a well-known identifier without its description', () => {
  expect(readOid(decodeTlv(hexToBytes('06092a864886f70d010702')))).toBe('1.2.840.113549.1.7.2');
});

test('rejects a length beyond the input', () => {
  expect(() => decodeTlv(hexToBytes('0405aa'))).toThrow('past the end');
});

test('rejects deep nesting', () => {
  expect(() => decodeTlv(hexToBytes('3080'.repeat(40) + '0000'.repeat(40)))).toThrow('depth');
});

test('does not decode the content of an OCTET STRING', () => {
  expect(decodeTlv(hexToBytes('0403020101')).children).toEqual([]);
});
