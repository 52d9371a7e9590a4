import { ecdsa } from '@noble/curves/abstract/weierstrass.js';
import { bytesToNumberBE } from '@noble/curves/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';

import { encodeOid } from '@/chip/asn1/values';
import { encodeLatin1 } from '@/chip/bytes';
import { getCurve } from '@/chip/crypto/curves';
import { KEY_OID } from '@/chip/crypto/publicKey';

import { encodeBitString, encodeOidSequence, encodeSequence } from './der';

export interface SigningKey {
  /** An encoded SubjectPublicKeyInfo. */
  publicKeyInfo: Uint8Array;
  /** An encoded AlgorithmIdentifier. */
  algorithm: Uint8Array;
  signMessage: (message: Uint8Array) => Uint8Array;
}

interface DevKey extends SigningKey {
  privateKey: bigint;
}

export const BRAINPOOL_P256_PARAMETER_ID = 13;

const BRAINPOOL_P256_OID = '1.3.36.3.3.2.8.1.1.7';
const ECDSA_SHA256_OID = '1.2.840.10045.4.3.2';

const cachedKeys = new Map<string, DevKey>();

/** Returns the key that `label` determines. Such a key is no secret. */
export function getDevKey(label: string, curveOid = BRAINPOOL_P256_OID): DevKey {
  const cacheKey = `${label} ${curveOid}`;
  const key = cachedKeys.get(cacheKey) ?? deriveDevKey(label, curveOid);
  cachedKeys.set(cacheKey, key);
  return key;
}

function deriveDevKey(label: string, curveOid: string): DevKey {
  const curve = getCurve(({ oid }) => oid === curveOid);
  const privateKey = curve.Fn.create(bytesToNumberBE(sha256(encodeLatin1(label))));
  return {
    privateKey,
    publicKeyInfo: encodeSequence(
      encodeOidSequence(KEY_OID.ec, encodeOid(curveOid)),
      encodeBitString(curve.BASE.multiply(privateKey).toBytes(false)),
    ),
    algorithm: encodeOidSequence(ECDSA_SHA256_OID),
    signMessage: (message) =>
      ecdsa(curve, sha256).sign(message, curve.Fn.toBytes(privateKey), { format: 'der' }),
  };
}
