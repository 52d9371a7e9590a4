/** Passive authentication (ICAO Doc 9303 part 11, section 5.1). */
import { equalBytes } from '@noble/curves/utils.js';

import type { SignedFiles } from '../chipData';
import type { CscaSet } from '../cscaSet';
import { MANDATORY_DATA_GROUPS } from '../files/fileIds';
import { combineOutcomes, UNVERIFIABLE } from '../outcome';
import type { SignatureOutcome } from '../report';
import { compareCountries } from './countries';
import type { DataGroupHashes } from './securityObject';
import { verifySecurityObject } from './verifySecurityObject';

const COUNTRY_OUTCOMES: Record<ReturnType<typeof compareCountries>, SignatureOutcome> = {
  same: { status: 'valid' },
  different: { status: 'invalid', cause: 'countryMismatch' },
  unmapped: { status: 'unknown', cause: 'issuerUnknown' },
};

/** Valid means that the state named by `mrzIssuer`, from DG1, signed every file that was read. */
export function authenticateFiles(
  { sod, dataGroups }: SignedFiles,
  mrzIssuer: string | undefined,
  cscaSet: CscaSet,
): SignatureOutcome {
  const { hashes, cscaCountry, ...signatureOutcome } = verifySecurityObject(sod, cscaSet);
  return combineOutcomes([
    signatureOutcome,
    hashes ? verifyDataGroups(dataGroups, hashes) : UNVERIFIABLE,
    mrzIssuer && cscaCountry
      ? COUNTRY_OUTCOMES[compareCountries(mrzIssuer, cscaCountry)]
      : UNVERIFIABLE,
  ]);
}

function verifyDataGroups(
  dataGroups: Map<number, Uint8Array>,
  { hash, digests }: DataGroupHashes,
): SignatureOutcome {
  const isComplete = MANDATORY_DATA_GROUPS.every((groupNumber) => dataGroups.has(groupNumber));
  const isUnaltered = [...dataGroups].every(([groupNumber, content]) => {
    const digest = digests.get(groupNumber);
    return digest !== undefined && equalBytes(digest, hash.computeDigest(content));
  });
  return isComplete && isUnaltered
    ? { status: 'valid' }
    : { status: 'invalid', cause: 'dataAltered' };
}
