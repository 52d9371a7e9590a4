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

const keysByLabel = new Map<string, DevKey>();

/** Returns the brainpoolP256r1 key that `label` determines. Such a key is no secret. */
export function getDevKey(label: string): DevKey {
  const key = keysByLabel.get(label) ?? deriveDevKey(label);
  keysByLabel.set(label, key);
  return key;
}

function deriveDevKey(label: string): DevKey {
  const curve = getCurve(({ oid }) => oid === BRAINPOOL_P256_OID);
  const privateKey = curve.Fn.create(bytesToNumberBE(sha256(encodeLatin1(label))));
  return {
    privateKey,
    publicKeyInfo: encodeSequence(
      encodeOidSequence(KEY_OID.ec, encodeOid(BRAINPOOL_P256_OID)),
      encodeBitString(curve.BASE.multiply(privateKey).toBytes(false)),
    ),
    algorithm: encodeOidSequence(ECDSA_SHA256_OID),
    signMessage: (message) =>
      ecdsa(curve, sha256).sign(message, curve.Fn.toBytes(privateKey), { format: 'der' }),
  };
}
