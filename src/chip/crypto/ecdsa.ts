import { ecdsa } from '@noble/curves/abstract/weierstrass.js';
import { bytesToNumberBE, concatBytes } from '@noble/curves/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';

import { decodeTlv, TAG } from '../asn1/tlv';
import { readUnsignedInteger } from '../asn1/values';
import { tryOrNull } from '../tryOrNull';
import type { Hash } from './hashes';
import type { EcKey } from './publicKey';
import { type Verification, verifyAny } from './verification';

/** Accepts r and s as a DER sequence or concatenated: chips do not always use the declared form. */
export function verifyEcdsa(
  { curve, point }: EcKey,
  hash: Hash,
  message: Uint8Array,
  signature: Uint8Array,
): Verification {
  // The hash given here serves only signing. Issuers do not normalise s, so `lowS` is off.
  const scheme = ecdsa(curve, sha256, { lowS: false });
  const digest = hash.computeDigest(message);
  const decodings = [tryOrNull(() => decodeDer(signature)), decodePlain(signature, curve.Fn.BYTES)];

  return verifyAny(decodings, (values) => {
    // Some Lithuanian passports have values above the curve order, so these prove no forgery.
    if (!values?.every((value) => value < curve.Fn.ORDER)) return 'unsupported';
    const compact = concatBytes(...values.map((value) => curve.Fn.toBytes(value)));
    return scheme.verify(compact, digest, point, { prehash: false }) ? 'valid' : 'invalid';
  });
}

function decodeDer(signature: Uint8Array): bigint[] | null {
  const { tag, children, encoding } = decodeTlv(signature);
  const isPair = tag === TAG.sequence && children.length === 2;
  return isPair && encoding.length === signature.length ? children.map(readUnsignedInteger) : null;
}

function decodePlain(signature: Uint8Array, valueLength: number): bigint[] | null {
  if (signature.length !== 2 * valueLength) return null;
  return [signature.subarray(0, valueLength), signature.subarray(valueLength)].map(bytesToNumberBE);
}
