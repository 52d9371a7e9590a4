import { hasValidCheckDigit } from '../checkDigit';
import { isDateField } from '../dateFields';
import { getFullNumber, hasValidNumber } from '../numberField';
import { countMismatches } from '../ocr/homoglyphs';
import type { Reading } from '../ocr/readFrame';

/** True when a field of `reading` passes its check digit with a value that no earlier one had. */
export function isNewDocument(reading: Reading, earlierReadings: readonly Reading[]): boolean {
  const earlierIdentities = earlierReadings.map(getIdentity);
  return getIdentity(reading).some((value, index) => {
    const earlierValues = earlierIdentities.flatMap((identity) => identity[index] ?? []);
    return earlierValues.length > 0 && earlierValues.every((other) => areInConflict(value, other));
  });
}

/** Drops each reading that conflicts with a newer one. `readings` are ordered newest first. */
export function selectCurrentReadings(readings: readonly Reading[]): Reading[] {
  let currentIdentity: (string | undefined)[] = [];
  return readings.filter((reading) => {
    const identity = getIdentity(reading);
    if (identity.some((value, index) => areInConflict(value, currentIdentity[index]))) return false;
    currentIdentity = identity.map((value, index) => currentIdentity[index] ?? value);
    return true;
  });
}

export function isValidDate(field: string): boolean {
  return isDateField(field) && hasValidCheckDigit(field);
}

/** The number, birth date and expiry, each undefined unless it passes its own check digit. */
function getIdentity({ fields }: Reading): (string | undefined)[] {
  return [
    hasValidNumber(fields) ? getFullNumber(fields) : undefined,
    isValidDate(fields.birthDate) ? fields.birthDate : undefined,
    isValidDate(fields.expiryDate) ? fields.expiryDate : undefined,
  ];
}

function areInConflict(first: string | undefined, second: string | undefined): boolean {
  return first !== undefined && second !== undefined && countMismatches(first, second) > 0;
}
