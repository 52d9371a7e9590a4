import { getExactDate, type ParsedDocument } from '@/documents/document';
import { normalizeDocumentNumber } from '@/documents/documentNumber';

import type { KeyedHash } from './hmac';
import { foldText } from './text';

// Stored bans match by these hashes, so their inputs must never change.

export interface IdentityHashes {
  /** An exact match: issuer, number and birth date. */
  docHash: string;
  /** Matches although the birth date was misread or altered. */
  numberHash: string;
  /** Matches although the number was misread, and on the holder's other documents. */
  nameHash: string | null;
}

export async function computeIdentityHashes(
  computeKeyedHash: KeyedHash,
  document: ParsedDocument,
): Promise<IdentityHashes> {
  const { issuer, docNumber, kind, dob } = document;
  const issuedNumber = `${issuer}|${normalizeDocumentNumber(docNumber, kind)}`;
  return {
    docHash: await computeKeyedHash(`${issuedNumber}|${dob?.latest ?? ''}`),
    numberHash: await computeKeyedHash(`number|${issuedNumber}`),
    nameHash: await computeNameHash(computeKeyedHash, document),
  };
}

/** Resolves to null without a name and a full birth date. */
async function computeNameHash(
  computeKeyedHash: KeyedHash,
  document: ParsedDocument,
): Promise<string | null> {
  // An MRZ drops apostrophes and writes hyphens as spaces; a licence keeps both.
  const [firstGivenName = ''] = document.givenName.split(/[\s,-]/);
  const names = [document.surname, firstGivenName].map(keepLetters);
  const birthDate = getExactDate(document.dob);
  if (birthDate === null || names.join('') === '') return null;
  return computeKeyedHash(`name|${names.join('|')}|${birthDate}`);
}

function keepLetters(name: string): string {
  return foldText(name).replace(/[^a-z]/g, '');
}
