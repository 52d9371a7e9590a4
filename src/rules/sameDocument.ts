import type { ParsedDocument } from '@/documents/document';
import { normalizeDocumentNumber } from '@/documents/documentNumber';

export function isSameDocument(first: ParsedDocument, second: ParsedDocument): boolean {
  // An enhanced licence carries both a barcode and a TD1 MRZ, which have different numbers.
  const kinds = [first.kind, second.kind];
  const isEnhancedLicence = kinds.includes('aamva') && kinds.includes('td1');
  return (
    hasSameBirthDate(first, second) &&
    (isEnhancedLicence ? hasSameExpiry(first, second) : hasSameNumber(first, second))
  );
}

/** A rescan corrects a misread field. It must not put another guest into the same record. */
export function isRescanOf(original: ParsedDocument, rescan: ParsedDocument): boolean {
  const matches = [hasSameNumber, hasSameBirthDate, hasSameExpiry].filter((hasSameField) =>
    hasSameField(original, rescan),
  );
  return original.kind === rescan.kind && matches.length >= 2;
}

function hasSameNumber(first: ParsedDocument, second: ParsedDocument): boolean {
  return (
    normalizeDocumentNumber(first.docNumber, first.kind) ===
    normalizeDocumentNumber(second.docNumber, second.kind)
  );
}

function hasSameBirthDate(first: ParsedDocument, second: ParsedDocument): boolean {
  return first.dob?.latest === second.dob?.latest;
}

function hasSameExpiry(first: ParsedDocument, second: ParsedDocument): boolean {
  return first.expiry?.latest === second.expiry?.latest;
}
