import { getExactDate, type ParsedDocument } from '@/documents/document';
import { normalizeDocumentNumber } from '@/documents/documentNumber';

import type { KeyedHash } from './hmac';
import { foldText } from './text';

// Stored bans match by these hashes, so their inputs must never change.

export function computeDocumentHash(
  computeKeyedHash: KeyedHash,
  { issuer, docNumber, kind, dob }: ParsedDocument,
): Promise<string> {
  const number = normalizeDocumentNumber(docNumber, kind);
  return computeKeyedHash(`${issuer}|${number}|${dob?.latest ?? ''}`);
}

/** Identifies a holder across documents. Resolves to null without a name and a full birth date. */
export async function computeNameHash(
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
