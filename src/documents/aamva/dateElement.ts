import { type CalendarDate, createCalendarDate } from '../calendarDate';

export type DateFormat = 'MMDDCCYY' | 'CCYYMMDD' | 'absent' | 'invalid';

interface DateElement {
  /** Null when `format` is `absent` or `invalid`. */
  date: CalendarDate | null;
  format: DateFormat;
}

const MIN_YEAR = 1900;
const MAX_YEAR = 2099;

// Text can follow the last date of a subfile whose terminator a scanner altered.
const YEAR_FIRST = /^(?:19|20)\d{6}(?!\d)/;
const MONTH_FIRST = /^(?:0[1-9]|1[0-2])\d{6}(?!\d)/;
const HYPHENATED = /^\d\d-\d\d-\d{4}/;
const NO_DATE = /^(?:|NONE|UNAVL|UNAVAIL|0+|9+|9999\d{4}|\d{4}9999)$/;

/**
 * The digits determine the order, whatever the issuer or version: CCYYMMDD starts with 19 or 20
 * and MMDDCCYY with 01 to 12, so no value is valid in both.
 */
export function parseDateElement(value = ''): DateElement {
  if (NO_DATE.test(value)) return { date: null, format: 'absent' };
  if (MONTH_FIRST.test(value)) {
    return createDateElement(value.slice(4, 8), value.slice(0, 2), value.slice(2, 4), 'MMDDCCYY');
  }
  if (YEAR_FIRST.test(value)) {
    return createDateElement(value.slice(0, 4), value.slice(4, 6), value.slice(6, 8), 'CCYYMMDD');
  }
  // Older North Carolina cards.
  if (HYPHENATED.test(value)) return parseDateElement(value.replace(/-/g, ''));
  return { date: null, format: 'invalid' };
}

/**
 * Returns every date that `value` can denote. West Virginia omits leading zeros in `DDH` and
 * `DDJ`, so 1141985 is either 14 January or 4 November.
 */
export function listPossibleDates(value: string): CalendarDate[] {
  return listPaddedValues(value)
    .map((paddedValue) => parseDateElement(paddedValue).date)
    .filter((date) => date !== null);
}

function listPaddedValues(value: string): string[] {
  if (value.length === 6) return [`0${value.slice(0, 1)}0${value.slice(1)}`];
  if (value.length === 7) return [`0${value}`, `${value.slice(0, 2)}0${value.slice(2)}`];
  return [value];
}

function createDateElement(
  yearDigits: string,
  monthDigits: string,
  dayDigits: string,
  format: DateFormat,
): DateElement {
  const year = Number(yearDigits);
  const date = createCalendarDate(year, Number(monthDigits), Number(dayDigits));
  const isValid = date !== null && year >= MIN_YEAR && year <= MAX_YEAR;
  return isValid ? { date, format } : { date: null, format: 'invalid' };
}
