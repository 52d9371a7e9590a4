import { type CalendarDate, countDaysInMonth, createCalendarDate } from '@/documents/calendarDate';

import { computeAge, MAX_PLAUSIBLE_AGE } from './age';

export type DateField = 'day' | 'month' | 'year';

/** The digits typed so far in each field. */
export type TypedDate = Record<DateField, string>;

export type TypedDateError =
  { code: 'monthOutOfRange' | 'future' | 'tooOld' } | { code: 'dayOutOfRange'; dayCount: number };

export type TypedDateResult =
  | { status: 'incomplete' }
  | { status: 'invalid'; field: DateField; error: TypedDateError }
  | { status: 'valid'; birthDate: CalendarDate };

export const FIELD_LENGTHS: Record<DateField, number> = { day: 2, month: 2, year: 4 };

// The values with the most days, used until their fields are complete.
const LEAP_YEAR = 2000;
const JANUARY = 1;

export function isFieldComplete(typedDate: TypedDate, field: DateField): boolean {
  return typedDate[field].length === FIELD_LENGTHS[field];
}

/** Reports an impossible date as soon as the completed fields prove it. */
export function validateTypedBirthDate(typedDate: TypedDate, today: CalendarDate): TypedDateResult {
  const readField = (field: DateField): number | null =>
    isFieldComplete(typedDate, field) ? Number(typedDate[field]) : null;
  const day = readField('day');
  const month = readField('month');
  const year = readField('year');

  if (month !== null && (month < 1 || month > 12)) {
    return { status: 'invalid', field: 'month', error: { code: 'monthOutOfRange' } };
  }
  const dayCount = countDaysInMonth(year ?? LEAP_YEAR, month ?? JANUARY);
  if (day !== null && (day < 1 || day > dayCount)) {
    return { status: 'invalid', field: 'day', error: { code: 'dayOutOfRange', dayCount } };
  }
  if (day === null || month === null || year === null) return { status: 'incomplete' };

  const birthDate = createCalendarDate(year, month, day);
  if (birthDate === null || computeAge(birthDate, today) > MAX_PLAUSIBLE_AGE) {
    return { status: 'invalid', field: 'year', error: { code: 'tooOld' } };
  }
  if (birthDate > today) return { status: 'invalid', field: 'year', error: { code: 'future' } };
  return { status: 'valid', birthDate };
}
