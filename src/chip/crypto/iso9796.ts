/** ISO 9796-2 scheme 1 with partial message recovery, as RSA Active Authentication uses it. */
import {
  bytesToHex,
  bytesToNumberBE,
  concatBytes,
  equalBytes,
  numberToVarBytesBE,
} from '@noble/curves/utils.js';

import { HASHES } from './hashes';
import type { RsaKey } from './publicKey';
import { recoverEncodedMessage } from './rsa';
import type { Verification } from './verification';

const PARTIAL_RECOVERY_HEADER = 0x6a;
// The last byte of a representative gives the length of its trailer.
const TRAILER_LENGTHS: Record<string, number> = { bc: 1, cc: 2 };

export function verifyIso9796(
  key: RsaKey,
  challenge: Uint8Array,
  signature: Uint8Array,
): Verification {
  const encoded = recoverEncodedMessage(key, signature);
  if (!encoded) return 'invalid';
  // A signer may send the modulus minus the signature. A representative is even; a modulus is odd.
  const value = bytesToNumberBE(encoded);
  const representative = (value & 1n) === 0n ? value : key.modulus - value;
  return verifyRepresentative(numberToVarBytesBE(representative), challenge);
}

/** `representative` consists of the header, the chip's nonce, the digest and the trailer. */
export function verifyRepresentative(
  representative: Uint8Array,
  challenge: Uint8Array,
): Verification {
  const trailerLength = TRAILER_LENGTHS[bytesToHex(representative.subarray(-1))];
  if (representative[0] !== PARTIAL_RECOVERY_HEADER || !trailerLength) return 'invalid';

  const trailer = bytesToHex(representative.subarray(-trailerLength));
  const hash = HASHES.find(({ iso9796Trailers }) => iso9796Trailers.includes(trailer));
  if (!hash) return 'unsupported';

  const body = representative.subarray(1, -trailerLength);
  const nonce = body.subarray(0, -hash.digestLength);
  const expectedDigest = hash.computeDigest(concatBytes(nonce, challenge));
  return equalBytes(body.subarray(-hash.digestLength), expectedDigest) ? 'valid' : 'invalid';
}
