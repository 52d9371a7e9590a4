/** RSASSA-PSS verification (RFC 8017, section 9.1.2 and appendix A.2.3). */
import {
  bitLen,
  bitMask,
  bytesToNumberBE,
  concatBytes,
  equalBytes,
  numberToBytesBE,
} from '@noble/curves/utils.js';

import { findByTag, getChild, TAG, type Tlv } from '../asn1/tlv';
import { readLeadingOid, readUnsignedInteger } from '../asn1/values';
import { NO_BYTES, xorBytes } from '../bytes';
import { type Hash, parseHash, SHA1 } from './hashes';
import type { RsaKey } from './publicKey';
import { recoverEncodedMessage } from './rsa';

interface PssParameters {
  hash: Hash;
  maskHash: Hash;
  saltLength: number;
}

const MGF1_OID = '1.2.840.113549.1.1.8';
const DEFAULT_SALT_LENGTH = 20;
const TRAILER = 0xbc;

export function parsePssParameters({ children }: Tlv): PssParameters {
  const [hash, maskGenerator, saltLength] = [TAG.context0, TAG.context1, TAG.context2].map(
    (tag) => findByTag(children, tag)?.children[0],
  );
  if (maskGenerator && readLeadingOid(maskGenerator) !== MGF1_OID) {
    throw new Error('mask generation function must be MGF1');
  }
  return {
    hash: hash ? parseHash(hash) : SHA1,
    maskHash: maskGenerator ? parseHash(getChild(maskGenerator, 1)) : SHA1,
    saltLength: saltLength ? Number(readUnsignedInteger(saltLength)) : DEFAULT_SALT_LENGTH,
  };
}

export function verifyRsaPss(
  key: RsaKey,
  { hash, maskHash, saltLength }: PssParameters,
  message: Uint8Array,
  signature: Uint8Array,
): boolean {
  const encoded = recoverEncodedMessage(key, signature);
  if (encoded?.[encoded.length - 1] !== TRAILER) return false;

  // The encoded message is one bit shorter than the modulus: masked block, digest, trailer.
  const digestOffset = encoded.length - 1 - hash.digestLength;
  const blockBitCount = bitLen(key.modulus) - 1 - 8 * (hash.digestLength + 1);
  const blockLength = Math.ceil(blockBitCount / 8);
  if (saltLength >= blockLength) return false;
  if (bytesToNumberBE(encoded.subarray(0, digestOffset)) > bitMask(blockBitCount)) return false;

  const digest = encoded.subarray(digestOffset, -1);
  const maskedBlock = encoded.subarray(digestOffset - blockLength, digestOffset);
  const block = xorBytes(maskedBlock, generateMask(maskHash, digest, blockLength));
  const padding = (bytesToNumberBE(block) & bitMask(blockBitCount)) >> BigInt(8 * saltLength);
  const salt = block.subarray(blockLength - saltLength);
  const saltedMessage = concatBytes(new Uint8Array(8), hash.computeDigest(message), salt);
  return padding === 1n && equalBytes(digest, hash.computeDigest(saltedMessage));
}

/** MGF1. Returns at least `length` bytes. */
function generateMask(hash: Hash, seed: Uint8Array, length: number): Uint8Array {
  let mask = NO_BYTES;
  for (let counter = 0; mask.length < length; counter++) {
    mask = concatBytes(mask, hash.computeDigest(concatBytes(seed, numberToBytesBE(counter, 4))));
  }
  return mask;
}
