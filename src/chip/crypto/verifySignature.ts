import { getDescendant, TAG, type Tlv } from '../asn1/tlv';
import { readLeadingOid } from '../asn1/values';
import { tryOrNull } from '../tryOrNull';
import { verifyEcdsa } from './ecdsa';
import { findEcdsaHash, type Hash, HASHES } from './hashes';
import { KEY_OID, parseSignatureKey } from './publicKey';
import { verifyRsaPkcs1 } from './rsa';
import { parsePssParameters, verifyRsaPss } from './rsaPss';
import type { Verification } from './verification';

export interface SignedMessage {
  message: Uint8Array;
  /** An AlgorithmIdentifier. */
  algorithm: Tlv;
  signature: Uint8Array;
  /** Applies when `algorithm` names only the key type, as a CMS SignerInfo may. */
  defaultHash?: Hash;
}

export function verifySignature(signedMessage: SignedMessage, publicKeyInfo: Tlv): Verification {
  return tryOrNull(() => verifyByAlgorithm(signedMessage, publicKeyInfo)) ?? 'unsupported';
}

function verifyByAlgorithm(
  { message, algorithm, signature, defaultHash }: SignedMessage,
  publicKeyInfo: Tlv,
): Verification {
  const oid = readLeadingOid(algorithm);
  const key = parseSignatureKey(publicKeyInfo);

  if (key.type === 'ec') {
    const hash = oid === KEY_OID.ec ? defaultHash : findEcdsaHash(oid);
    return hash ? verifyEcdsa(key, hash, message, signature) : 'unsupported';
  }
  if (oid === KEY_OID.rsaPss) {
    const parameters = parsePssParameters(getDescendant(algorithm, TAG.sequence));
    return verifyRsaPss(key, parameters, message, signature) ? 'valid' : 'invalid';
  }
  const hash = oid === KEY_OID.rsa ? defaultHash : HASHES.find(({ rsaOid }) => rsaOid === oid);
  if (!hash) return 'unsupported';
  return verifyRsaPkcs1(key, hash, message, signature) ? 'valid' : 'invalid';
}
