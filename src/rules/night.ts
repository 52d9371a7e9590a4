import { subDays } from 'date-fns/subDays';

import { type CalendarDate, getLocalDate } from '@/documents/calendarDate';

export const HOURS_PER_DAY = 24;

/** The local date on which a night began. */
export type NightKey = CalendarDate;

/** Steps back one calendar day: subtracting hours is wrong on daylight-saving nights. */
export function getNightKey(now: Date, cutoffHour: number): NightKey {
  return getLocalDate(now.getHours() < cutoffHour ? subDays(now, 1) : now);
}

/** Returns the 24 local hours of a night, starting at the cutoff. */
export function listNightHours(cutoffHour: number): number[] {
  return Array.from({ length: HOURS_PER_DAY }, (_, index) => (cutoffHour + index) % HOURS_PER_DAY);
}
