import type { CalendarDate } from './calendarDate';

export type DocumentKind = 'aamva' | 'td1' | 'td2' | 'td3';

export type DocumentCategory = 'licence' | 'idCard' | 'passport';

export type CheckId =
  | 'age'
  | 'expiry'
  | 'issuer'
  | 'numberFormat'
  | 'dates'
  | 'under21Layout'
  | 'checkDigits'
  | 'chipSignature';

/** `unknown` means attempted but undecidable. A check that does not apply is omitted. */
export type CheckStatus = 'pass' | 'fail' | 'unknown';

export interface Check {
  id: CheckId;
  status: CheckStatus;
}

/** A date as a document encodes it. The bounds are equal unless the day or month is missing. */
export interface DocumentDate {
  earliest: CalendarDate;
  latest: CalendarDate;
  /** False when the date's own check digit is wrong, so the printed date may be the altered one. */
  isReliable: boolean;
}

/** Held in memory only: `docNumber` and `chipPassword` never reach storage, routes or errors. */
export interface ParsedDocument {
  kind: DocumentKind;
  category: DocumentCategory;
  /** A state or province code for `aamva`; otherwise ISO 3166 alpha-3 or an ICAO code. */
  issuer: string;
  givenName: string;
  surname: string;
  /** Null when even the year is unknown. */
  dob: DocumentDate | null;
  /** Null when absent or non-expiring. */
  expiry: DocumentDate | null;
  sex: string | null;
  /** True when the card was issued before the 21st birthday and should be vertical. */
  under21Layout: boolean | null;
  /** Letters and digits as printed. Never empty. */
  docNumber: string;
  /** The MRZ information that unlocks the chip. Null for barcodes and layouts with no chip. */
  chipPassword: string | null;
  /** Format checks. Age, expiry and chip checks are added by `src/rules`. */
  checks: Check[];
}

/** Returns null when `date` is absent or partly unknown. */
export function getExactDate(date: DocumentDate | null): CalendarDate | null {
  return date !== null && date.earliest === date.latest ? date.latest : null;
}
