/** CMS signature verification (RFC 5652, sections 5.4 and 5.6). */
import { concatBytes, equalBytes } from '@noble/curves/utils.js';

import { TAG } from '../asn1/tlv';
import { readOctetString, readOid } from '../asn1/values';
import { type Hash, parseHash } from '../crypto/hashes';
import type { Verification } from '../crypto/verification';
import { verifySignature } from '../crypto/verifySignature';
import { tryOrNull } from '../tryOrNull';
import { ATTRIBUTE_OID, readAttribute, type SignedData } from './signedData';

/** Verifies the content under the embedded signer's key, without establishing trust in it. */
export function verifySignedData(signedData: SignedData): Verification {
  const { content, contentType, signedAttributes } = signedData;
  const hash = tryOrNull(() => parseHash(signedData.digestAlgorithm));
  if (!hash) return 'unsupported';
  if (!signedAttributes) return verifyMessage(signedData, content, hash);

  const digest = readAttribute(signedAttributes, ATTRIBUTE_OID.messageDigest, readOctetString);
  if (digest && !equalBytes(digest, hash.computeDigest(content))) return 'invalid';

  // Issuers sign the attributes in their stored order, so only the implicit tag is replaced.
  const message = concatBytes(Uint8Array.of(TAG.set), signedAttributes.encoding.subarray(1));
  const verification = verifyMessage(signedData, message, hash);
  if (verification !== 'valid') return verification;

  const signedContentType = readAttribute(signedAttributes, ATTRIBUTE_OID.contentType, readOid);
  return digest && signedContentType === contentType ? 'valid' : 'unsupported';
}

function verifyMessage(
  { signer, signatureAlgorithm: algorithm, signature }: SignedData,
  message: Uint8Array,
  defaultHash: Hash,
): Verification {
  if (!signer) return 'unsupported';
  return verifySignature({ message, algorithm, signature, defaultHash }, signer.publicKeyInfo);
}
