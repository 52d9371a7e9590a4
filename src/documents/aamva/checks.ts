import { type CalendarDate, getBirthday, getDateParts } from '../calendarDate';
import type { Check, CheckId } from '../document';
import type { CardRecord } from './cardRecord';
import { listPossibleDates } from './dateElement';
import type { Issuer } from './issuers';

// Earlier versions prescribe one order for both countries, and their issuers use either.
const FIRST_VERSION_WITH_NATIONAL_DATE_ORDER = 3;
// Covers 29 February birthdays, "under 21 until" dates and an issuer in a later time zone.
const TOLERANCE_DAYS = 1;
const MILLISECONDS_PER_DAY = 86_400_000;

/** Omits each check that does not apply to `issuer`, because `unknown` turns a card amber. */
export function runChecks(record: CardRecord, issuer: Issuer | null, today: CalendarDate): Check[] {
  const isIinKnown = issuer !== null && issuer.iins.includes(record.iin);
  const checks: Check[] = [{ id: 'issuer', status: isIinKnown ? 'pass' : 'unknown' }];

  if (issuer !== null && issuer.numberPatterns.length > 0) {
    const isMatch = issuer.numberPatterns.some((pattern) => pattern.test(record.docNumber));
    checks.push(createCheck('numberFormat', isMatch));
  }
  const areDatesValid = hasValidDateFormats(record, issuer) && isChronological(record, today);
  checks.push(createCheck('dates', areDatesValid));
  if (issuer?.country === 'USA') {
    checks.push(createCheck('under21Layout', hasConsistentBirthdays(record)));
  }
  return checks;
}

function createCheck(id: CheckId, hasPassed: boolean): Check {
  return { id, status: hasPassed ? 'pass' : 'fail' };
}

function hasValidDateFormats({ dateFormats, version }: CardRecord, issuer: Issuer | null): boolean {
  if (dateFormats.includes('invalid')) return false;
  if (issuer === null || !issuer.isDateOrderEnforced) return true;
  if (version === null || version < FIRST_VERSION_WITH_NATIONAL_DATE_ORDER) return true;
  return dateFormats.every((format) => format === 'absent' || format === issuer.dateOrder);
}

/** There is no maximum term: an Arizona licence can run to the 65th birthday. */
function isChronological({ dob, issueDate, expiry }: CardRecord, today: CalendarDate): boolean {
  if (dob > today) return false;
  if (expiry !== null && expiry.latest < (issueDate ?? dob)) return false;
  if (issueDate === null) return true;
  return issueDate >= dob && (issueDate <= today || isWithinTolerance(issueDate, today));
}

function hasConsistentBirthdays({ dob, statedBirthdays }: CardRecord): boolean {
  return statedBirthdays.every(({ age, value }) => {
    if (value === undefined) return true;
    const dates = listPossibleDates(value);
    const birthday = getBirthday(dob, age);
    return dates.length === 0 || dates.some((date) => isWithinTolerance(date, birthday));
  });
}

function isWithinTolerance(first: CalendarDate, second: CalendarDate): boolean {
  return first === second || Math.abs(getEpochDay(first) - getEpochDay(second)) <= TOLERANCE_DAYS;
}

function getEpochDay(date: CalendarDate): number {
  const { year, month, day } = getDateParts(date);
  return Date.UTC(year, month - 1, day) / MILLISECONDS_PER_DAY;
}
