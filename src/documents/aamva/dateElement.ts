import { type CalendarDate, countDaysInMonth } from '../calendarDate';

export type DateFormat = 'MMDDCCYY' | 'CCYYMMDD' | 'absent' | 'invalid';

interface DateElement {
  /** Null when `format` is `absent` or `invalid`. */
  date: CalendarDate | null;
  format: DateFormat;
}

// The end is not anchored: text follows the last date when a scanner alters the terminator.
const MONTH_FIRST = /^(?:0[1-9]|1[0-2])(?!00)\d\d(?:19|20)\d\d(?!\d)/;
const YEAR_FIRST = /^(?:19|20)\d\d(?:0[1-9]|1[0-2])(?!00)\d\d(?!\d)/;
const HYPHENATED = /^\d\d-\d\d-\d{4}/;
const NO_DATE = /^(?:|NONE|UNAVL|UNAVAIL|0+|9+|9999\d{4}|\d{4}9999)$/;

/**
 * The digits determine the order, whatever the issuer or version: CCYYMMDD starts with 19 or 20
 * and MMDDCCYY with 01 to 12, so no value is valid in both.
 */
export function parseDateElement(value = ''): DateElement {
  if (MONTH_FIRST.test(value)) {
    return createDateElement(value.slice(4, 8), value.slice(0, 2), value.slice(2, 4), 'MMDDCCYY');
  }
  if (YEAR_FIRST.test(value)) {
    return createDateElement(value.slice(0, 4), value.slice(4, 6), value.slice(6, 8), 'CCYYMMDD');
  }
  // Older North Carolina cards.
  if (HYPHENATED.test(value)) return parseDateElement(value.replaceAll('-', ''));
  return { date: null, format: NO_DATE.test(value) ? 'absent' : 'invalid' };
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
  year: string,
  month: string,
  day: string,
  format: DateFormat,
): DateElement {
  const isDayValid = day <= '28' || Number(day) <= countDaysInMonth(Number(year), Number(month));
  return isDayValid
    ? { date: `${year}-${month}-${day}`, format }
    : { date: null, format: 'invalid' };
}
