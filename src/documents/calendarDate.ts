/**
 * A date with no time or zone, as `YYYY-MM-DD`. String comparison orders these values.
 * Never pass one to `new Date`, which reads it as midnight UTC.
 */
export type CalendarDate = string;

export interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

const DAYS_IN_MONTH = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

/** Returns 0 when `month` is outside 1 to 12. */
export function countDaysInMonth(year: number, month: number): number {
  const isLeapYear = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  return month === 2 && isLeapYear ? 29 : (DAYS_IN_MONTH[month - 1] ?? 0);
}

/** Returns null when the parts name no real day of a four-digit year. */
export function createCalendarDate(year: number, month: number, day: number): CalendarDate | null {
  const isValid = year >= 1000 && year <= 9999 && day >= 1 && day <= countDaysInMonth(year, month);
  return isValid ? formatDateParts({ year, month, day }) : null;
}

export function getDateParts(date: CalendarDate): DateParts {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

/** Returns the date of `instant` in the device's time zone. */
export function getLocalDate(instant: Date): CalendarDate {
  return formatDateParts({
    year: instant.getFullYear(),
    month: instant.getMonth() + 1,
    day: instant.getDate(),
  });
}

/** Returns the date on which the holder turns `age`. 29 February falls on 1 March in other years. */
export function getBirthday(birthDate: CalendarDate, age: number): CalendarDate {
  const { year, month, day } = getDateParts(birthDate);
  return createCalendarDate(year + age, month, day) ?? `${year + age}-03-01`;
}

function formatDateParts({ year, month, day }: DateParts): CalendarDate {
  return `${year}-${month < 10 ? '0' : ''}${month}-${day < 10 ? '0' : ''}${day}`;
}
