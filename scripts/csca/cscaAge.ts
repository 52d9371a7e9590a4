import { addMonths, parseISO } from 'date-fns';

import { type CalendarDate, getLocalDate } from '@/documents/calendarDate';

export const MAX_AGE_MONTHS = 6;

export function isCscaSetOutdated(setDate: CalendarDate, today: CalendarDate): boolean {
  return today > getLocalDate(addMonths(parseISO(setDate), MAX_AGE_MONTHS));
}
