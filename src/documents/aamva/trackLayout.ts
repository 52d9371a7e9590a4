/** British Columbia encodes the three AAMVA magnetic-stripe tracks in its PDF417 barcode. */

import {
  type CalendarDate,
  countDaysInMonth,
  createCalendarDate,
  getDateParts,
} from '../calendarDate';
import type { DocumentDate } from '../document';
import { type CardRecord, createExactDate } from './cardRecord';
import { parseDateElement } from './dateElement';
import { parseSurnameFirst } from './holderName';

// City, then name. The caret is omitted after a full field: 13 and 35 characters.
const TRACK_1 = /^%?BC(?:[^^]{0,13}\^|[^^]{13})([^^?]{0,35})/;
// IIN, number, expiry year and month, birth date, and the number's overflow digits.
const TRACK_2 = /\?\s*;?(\d{6})(\d{1,13})=(\d\d)(\d\d)((?:19|20)\d{6})(\d{0,5})[=?]/;
// The sex follows 29 fixed-width characters. The rest can hold a health number and is not read.
const TRACK_3 = /\?\s*_?%.{29}([MFX])/;

const MONTH_NON_EXPIRING = 77;
const MONTH_END_OF_NEXT_BIRTH_MONTH = 88;
const MONTH_BIRTHDAY = 99;

// Licence numbers are shorter than those of the Services Card and the BCID.
const ID_CARD_NUMBER_LENGTH = 9;

/** Returns null unless tracks 1 and 2 are complete and the birth date is valid. */
export function readTrackLayout(text: string): CardRecord | null {
  const fullName = TRACK_1.exec(text)?.[1];
  if (fullName === undefined) return null;
  const track2 = TRACK_2.exec(text);
  if (track2 === null) return null;

  const [, iin = '', number = '', expiryYear, expiryMonth, birthDigits, overflow = ''] = track2;
  const birth = parseDateElement(birthDigits);
  if (birth.date === null) return null;

  const docNumber = number + overflow;
  const expiry = computeExpiry(2000 + Number(expiryYear), Number(expiryMonth), birth.date);
  const isExpiryValid = expiry !== null || Number(expiryMonth) === MONTH_NON_EXPIRING;
  const { givenName, surname } = parseSurnameFirst(fullName);
  return {
    iin,
    version: null,
    category: docNumber.length === ID_CARD_NUMBER_LENGTH ? 'idCard' : 'licence',
    addressState: 'BC',
    givenName,
    surname,
    sex: TRACK_3.exec(text)?.[1] ?? null,
    docNumber,
    dob: birth.date,
    expiry,
    issueDate: null,
    dateFormats: isExpiryValid ? [birth.format] : [birth.format, 'invalid'],
    statedBirthdays: [],
  };
}

function computeExpiry(year: number, month: number, dob: CalendarDate): DocumentDate | null {
  const birth = getDateParts(dob);
  if (month === MONTH_NON_EXPIRING) return null;
  if (month === MONTH_BIRTHDAY) {
    const range = createRangeToMonthEnd(year, birth.month, birth.day);
    return range && createExactDate(range.earliest);
  }
  if (month === MONTH_END_OF_NEXT_BIRTH_MONTH) {
    const range = createRangeToMonthEnd(year + 1, birth.month, birth.day);
    return range && createExactDate(range.latest);
  }
  // The day is not encoded. The printed one is probably the birthday.
  return createRangeToMonthEnd(year, month, birth.day);
}

/** Clamps `firstDay` to the month's length. Returns null when `month` is outside 1 to 12. */
function createRangeToMonthEnd(year: number, month: number, firstDay: number): DocumentDate | null {
  const lastDay = countDaysInMonth(year, month);
  const earliest = createCalendarDate(year, month, Math.min(firstDay, lastDay));
  const latest = createCalendarDate(year, month, lastDay);
  return earliest === null || latest === null ? null : { earliest, latest, isReliable: true };
}
