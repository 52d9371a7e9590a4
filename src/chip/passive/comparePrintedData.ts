import type { DocumentDate, ParsedDocument } from '@/documents/document';

import type { SignatureOutcome } from '../report';

/** Compares DG1 with the scanned MRZ. Only a field under a correct check digit is proof. */
export function comparePrintedData(
  chip: ParsedDocument,
  scanned: ParsedDocument,
): SignatureOutcome {
  const checkedFieldsMatch =
    chip.docNumber === scanned.docNumber &&
    isSameDate(chip.dob, scanned.dob) &&
    isSameDate(chip.expiry, scanned.expiry);
  if (!checkedFieldsMatch && hasCorrectCheckDigits(scanned)) {
    return { status: 'invalid', cause: 'printedDataMismatch' };
  }

  const textMatches =
    chip.issuer === scanned.issuer && chip.sex === scanned.sex && isSameName(chip, scanned);
  return checkedFieldsMatch && textMatches
    ? { status: 'valid' }
    : { status: 'unknown', cause: 'printedTextDiffers' };
}

function hasCorrectCheckDigits({ checks }: ParsedDocument): boolean {
  return checks.some(({ id, status }) => id === 'checkDigits' && status === 'pass');
}

function isSameDate(left: DocumentDate | null, right: DocumentDate | null): boolean {
  return left?.earliest === right?.earliest && left?.latest === right?.latest;
}

function isSameName(chip: ParsedDocument, scanned: ParsedDocument): boolean {
  return [removeSeparators, collapseFillers].some(
    (normalizeName) => normalizeName(getFullName(chip)) === normalizeName(getFullName(scanned)),
  );
}

function getFullName({ surname, givenName }: ParsedDocument): string {
  return `${surname} ${givenName}`.toUpperCase();
}

/** OCR drops and inserts fillers. */
function removeSeparators(name: string): string {
  return name.replace(/ /g, '');
}

/** OCR confuses the filler with K, in both directions. */
function collapseFillers(name: string): string {
  return name.replace(/[K ]+/g, ' ').trim();
}
