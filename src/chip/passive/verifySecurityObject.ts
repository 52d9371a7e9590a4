/** The signature half of passive authentication (ICAO Doc 9303 part 11, section 5.1). */
import type { CscaSet } from '../cscaSet';
import { combineOutcomes, SIGNATURE_OUTCOMES, UNVERIFIABLE } from '../outcome';
import type { SignatureOutcome } from '../report';
import { tryOrNull } from '../tryOrNull';
import { type DataGroupHashes, parseDataGroupHashes, parseSecurityObject } from './securityObject';
import type { SignedData } from './signedData';
import { verifySignedData } from './verifySignedData';
import { verifySigner } from './verifySigner';

type SecurityObjectResult = SignatureOutcome & {
  /** Null when the content is unreadable. */
  hashes: DataGroupHashes | null;
  /** The country of the CSCA that verified the signer, or null when none did. */
  cscaCountry: string | null;
};

/** Verifies the SOD's signature and its signer's certificate. Never throws. */
export function verifySecurityObject(sodBytes: Uint8Array, cscaSet: CscaSet): SecurityObjectResult {
  const signedData = tryOrNull(() => parseSecurityObject(sodBytes));
  if (!signedData) return { ...UNVERIFIABLE, hashes: null, cscaCountry: null };

  const { signer } = signedData;
  const hashes = tryOrNull(() => parseDataGroupHashes(signedData));
  const signerOutcome = signer ? verifySigner(signer, cscaSet) : UNVERIFIABLE;
  const outcome = combineOutcomes([
    signerOutcome,
    SIGNATURE_OUTCOMES[verifySignedData(signedData)],
    hashes && isSigningDatePlausible(signedData) ? { status: 'valid' } : UNVERIFIABLE,
  ]);
  const cscaCountry = signer && signerOutcome.status === 'valid' ? signer.issuerCountry : null;
  return { ...outcome, hashes, cscaCountry };
}

/** Today's date is irrelevant: a document stays valid after its signer's certificate expires. */
function isSigningDatePlausible({ signer, signingDate }: SignedData): boolean {
  if (signingDate === null || !signer?.validity) return true;
  return signer.validity.notBefore <= signingDate && signingDate <= signer.validity.notAfter;
}
