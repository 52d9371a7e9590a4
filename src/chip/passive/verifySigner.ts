import { type Verification, verifyAny } from '../crypto/verification';
import { verifySignature } from '../crypto/verifySignature';
import type { CscaSet } from '../cscaSet';
import { SIGNATURE_OUTCOMES } from '../outcome';
import type { SignatureOutcome } from '../report';
import { tryOrNull } from '../tryOrNull';
import { type Certificate, decodeCertificate } from './certificate';

/**
 * Verifies a document signer under the CSCAs of `signer.issuerCountry`. Every certificate in the
 * set is a trust anchor, whatever its dates and constraints: many keys are published only as
 * link certificates, and documents outlive those.
 */
export function verifySigner(signer: Certificate, cscaSet: CscaSet): SignatureOutcome {
  const anchors = (cscaSet[signer.issuerCountry] ?? []).flatMap(
    (encoded) => tryOrNull(() => decodeCertificate(encoded)) ?? [],
  );
  const isIdentified = ({ subjectKeyId }: Certificate): boolean =>
    subjectKeyId !== null && subjectKeyId === signer.authorityKeyId;
  const identifiedAnchors = anchors.filter(isIdentified);
  const otherAnchors = anchors.filter((anchor) => !isIdentified(anchor));

  const verification = verifyCertificate(signer, identifiedAnchors);
  if (verification === 'valid' || verifyCertificate(signer, otherAnchors) === 'valid') {
    return { status: 'valid' };
  }
  // States reuse one name for many keys, so only a key identifier shows that the key is present.
  return identifiedAnchors.length > 0
    ? SIGNATURE_OUTCOMES[verification]
    : { status: 'unknown', cause: 'issuerUnknown' };
}

export function verifyCertificate(certificate: Certificate, issuers: Certificate[]): Verification {
  return verifyAny(issuers, ({ publicKeyInfo }) => verifySignature(certificate, publicKeyInfo));
}
