import { type CalendarDate, getBirthday, getDateParts } from '@/documents/calendarDate';
import type { ParsedDocument } from '@/documents/document';

import type { ScanCheck, UncertaintyCause } from './scanCheck';

export const MAX_PLAUSIBLE_AGE = 120;
// An MRZ has two-digit years, so a misread or future date decodes as an age in the 90s.
const MAX_PLAUSIBLE_MRZ_AGE = 89;

interface AgeAssessment {
  /** The youngest possible age, or null when the birth date is unusable. */
  age: number | null;
  check: ScanCheck;
}

/** Returns the full years since `birthDate`, and 0 for a future date. */
export function computeAge(birthDate: CalendarDate, today: CalendarDate): number {
  const yearCount = getDateParts(today).year - getDateParts(birthDate).year;
  return Math.max(0, getBirthday(birthDate, yearCount) <= today ? yearCount : yearCount - 1);
}

export function checkAge(age: number, ageLimit: number): ScanCheck {
  return { id: 'age', status: age < ageLimit ? 'fail' : 'pass' };
}

export function assessAge(
  { dob, kind }: Pick<ParsedDocument, 'dob' | 'kind'>,
  ageLimit: number,
  today: CalendarDate,
): AgeAssessment {
  if (dob === null) return createUncertainAssessment(null, 'birthDateIncomplete');
  if (!dob.isReliable) return createUncertainAssessment(null, 'birthDateUnreliable');

  const age = computeAge(dob.latest, today);
  const check = checkAge(computeAge(dob.earliest, today), ageLimit);
  if (check.status === 'fail') return { age, check };
  if (dob.earliest !== dob.latest) return createUncertainAssessment(age, 'birthDateIncomplete');

  const maxAge = kind === 'aamva' ? MAX_PLAUSIBLE_AGE : MAX_PLAUSIBLE_MRZ_AGE;
  return age > maxAge ? createUncertainAssessment(age, 'ageImplausible') : { age, check };
}

function createUncertainAssessment(age: number | null, cause: UncertaintyCause): AgeAssessment {
  return { age, check: { id: 'age', status: 'unknown', cause } };
}
