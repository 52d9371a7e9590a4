import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';

import { getIssuerName } from '@/documents/aamva/issuers';
import type { CalendarDate } from '@/documents/calendarDate';
import type { ParsedDocument } from '@/documents/document';

import type { Language } from './catalog';
import { getCountryName } from './countryNames';

const DATE_LOCALES = { en: enUS, fr };
const MINUTES_PER_HOUR = 60;

export interface Conventions {
  language: Language;
  isMonthFirst: boolean;
  uses24HourClock: boolean;
}

/** A calendar date, or an instant in epoch milliseconds. */
type DateInput = CalendarDate | number;

export interface Formatters {
  /** `Jun 14, 1999` */
  formatDate: (date: DateInput) => string;
  /** `Jun 1999` */
  formatMonthAndYear: (date: DateInput) => string;
  /** `Jun`, for a month from 1 to 12. */
  formatMonth: (month: number) => string;
  /** `Fri, Jan 8` */
  formatNight: (date: DateInput) => string;
  /** `12:34 AM` */
  formatTime: (instant: number) => string;
  /** `6:00 AM` */
  formatHour: (hour: number) => string;
  /** `6 AM` */
  formatShortHour: (hour: number) => string;
  /** `1 h 5 min` */
  formatDuration: (minuteCount: number) => string;
  formatPercent: (fraction: number) => string;
  formatIssuer: (document: Pick<ParsedDocument, 'kind' | 'issuer'>) => string;
}

export function createFormatters(conventions: Conventions): Formatters {
  const { language, isMonthFirst, uses24HourClock } = conventions;
  // parseISO reads a date without a time as local midnight.
  const formatWith = (pattern: string, date: DateInput | Date): string =>
    format(typeof date === 'string' ? parseISO(date) : date, pattern, {
      locale: DATE_LOCALES[language],
    });
  const timePattern = uses24HourClock ? 'HH:mm' : 'h:mm\u00a0a';
  const shortHour24Pattern = language === 'fr' ? "H\u00a0'h'" : 'HH:mm';
  const shortHourPattern = uses24HourClock ? shortHour24Pattern : 'h\u00a0a';

  return {
    formatDate: (date) => formatWith(isMonthFirst ? 'MMM d, y' : 'd MMM y', date),
    formatMonthAndYear: (date) => formatWith('MMM y', date),
    formatMonth: (month) => formatWith('MMM', new Date(2000, month - 1)),
    formatNight: (date) => formatWith(isMonthFirst ? 'EEE, MMM d' : 'EEE d MMM', date),
    formatTime: (instant) => formatWith(timePattern, instant),
    formatHour: (hour) => formatWith(timePattern, new Date(2000, 0, 1, hour)),
    formatShortHour: (hour) => formatWith(shortHourPattern, new Date(2000, 0, 1, hour)),
    formatDuration,
    formatPercent: (fraction) =>
      `${Math.round(fraction * 100)}${language === 'fr' ? '\u00a0' : ''}%`,
    formatIssuer: ({ kind, issuer }) =>
      (kind === 'aamva' ? getIssuerName : getCountryName)(issuer, language) ?? issuer,
  };
}

function formatDuration(minuteCount: number): string {
  const hourCount = Math.floor(minuteCount / MINUTES_PER_HOUR);
  const minutes = `${minuteCount % MINUTES_PER_HOUR}\u00a0min`;
  return hourCount > 0 ? `${hourCount}\u00a0h ${minutes}` : minutes;
}

/** `MO` gives `M. O.` */
export function formatInitials(initials: string): string {
  return Array.from(initials, (letter) => `${letter}.`).join(' ') || '?';
}

export function formatAge(age: number | null): string {
  return age === null ? '?' : String(age);
}
