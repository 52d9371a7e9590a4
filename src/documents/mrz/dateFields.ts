import {
  type CalendarDate,
  countDaysInMonth,
  createCalendarDate,
  getDateParts,
} from '../calendarDate';
import type { DocumentDate } from '../document';
import { hasValidCheckDigit } from './checkDigit';
import type { MrzFields } from './layouts';

const MAX_YEARS_TO_EXPIRY = 50;
const DATE_FIELD = /^(\d\d(0\d|1[0-2]|<<)([0-2]\d|3[01]|<<)\d|<{6}[0<])$/;

/** True when `field` has the form of a date and a check digit. The date may be unknown or blank. */
export function isDateField(field: string): boolean {
  return DATE_FIELD.test(field);
}

/**
 * Chooses the latest century that puts the date on or before `upperBound`. An unknown month or day
 * (`<<` or `00`) gives a range. Returns null when the year is unknown or the day does not exist.
 */
export function parseBirthDate(field: string, upperBound: CalendarDate): DocumentDate | null {
  if (!/^\d\d(\d\d|<<){2}/.test(field)) return null;
  const [shortYear, month, day] = splitDate(field);
  const firstMonth = month || 1;
  const lastMonth = month || 12;
  const isDayKnown = month !== 0 && day !== 0;
  const firstDay = isDayKnown ? day : 1;

  const bound = getDateParts(upperBound);
  const isLaterInYear =
    firstMonth > bound.month || (firstMonth === bound.month && firstDay > bound.day);
  const maxYear = isLaterInYear ? bound.year - 1 : bound.year;
  const year = maxYear - ((maxYear - shortYear) % 100);

  const lastDay = isDayKnown ? day : countDaysInMonth(year, lastMonth);
  const earliest = createCalendarDate(year, firstMonth, firstDay);
  const latest = createCalendarDate(year, lastMonth, lastDay);
  if (earliest === null || latest === null) return null;
  return {
    earliest,
    latest: latest < upperBound ? latest : upperBound,
    isReliable: hasValidCheckDigit(field),
  };
}

/** Returns null when the expiry is absent, blank or not a calendar date. */
export function parseExpiryDate(fields: MrzFields, today: CalendarDate): DocumentDate | null {
  if (!/^\d{6}/.test(fields.expiryDate)) return null;
  const [shortYear, month, day] = splitDate(fields.expiryDate);
  const isTooFarAhead = 2000 + shortYear > getDateParts(today).year + MAX_YEARS_TO_EXPIRY;
  const century = isTooFarAhead && !isPermanentCard(fields) ? 1900 : 2000;
  const date = createCalendarDate(century + shortYear, month, day);
  if (date === null) return null;
  return { earliest: date, latest: date, isReliable: hasValidCheckDigit(fields.expiryDate) };
}

function isPermanentCard({ layout, issuer, expiryDate }: MrzFields): boolean {
  if (layout === 'td3') return false;
  return expiryDate.startsWith('991231') || (issuer === 'ESP' && expiryDate.startsWith('990101'));
}

/** A part written as fillers is 0. */
function splitDate(field: string): [shortYear: number, month: number, day: number] {
  const digits = field.replace(/</g, '0');
  return [Number(digits.slice(0, 2)), Number(digits.slice(2, 4)), Number(digits.slice(4, 6))];
}
