/** The RSA verification primitive and RSASSA-PKCS1-v1_5 (RFC 8017, sections 5.2.2 and 8.2). */
import { bytesToNumberBE, concatBytes, equalBytes } from '@noble/curves/utils.js';

import { encodeTlv, TAG } from '../asn1/tlv';
import { encodeOid } from '../asn1/values';
import { NO_BYTES } from '../bytes';
import { createField } from './barrett';
import type { Hash } from './hashes';
import type { RsaKey } from './publicKey';

const MIN_PADDING_LENGTH = 8;

/** Returns the encoded message, as long as the modulus, or null when `signature` is too large. */
export function recoverEncodedMessage(key: RsaKey, signature: Uint8Array): Uint8Array | null {
  const value = bytesToNumberBE(signature);
  if (value >= key.modulus) return null;
  const field = createField(key.modulus);
  return field.toBytes(field.pow(value, key.exponent));
}

export function verifyRsaPkcs1(
  key: RsaKey,
  hash: Hash,
  message: Uint8Array,
  signature: Uint8Array,
): boolean {
  const encoded = recoverEncodedMessage(key, signature);
  if (!encoded) return false;
  const oid = encodeOid(hash.oid);
  const digest = encodeTlv(TAG.octetString, hash.computeDigest(message));

  // Whole encodings are compared, because lenient parsing permits forgery with exponent 3.
  return [encodeTlv(TAG.null), NO_BYTES].some((parameters) => {
    const digestInfo = encodeTlv(TAG.sequence, encodeTlv(TAG.sequence, oid, parameters), digest);
    return equalBytes(encoded, padDigestInfo(digestInfo, encoded.length));
  });
}

function padDigestInfo(digestInfo: Uint8Array, length: number): Uint8Array {
  const paddingLength = Math.max(MIN_PADDING_LENGTH, length - digestInfo.length - 3);
  const padding = new Uint8Array(paddingLength).fill(0xff);
  return concatBytes(Uint8Array.of(0, 1), padding, Uint8Array.of(0), digestInfo);
}
