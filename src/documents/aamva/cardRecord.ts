import type { CalendarDate } from '../calendarDate';
import type { DocumentDate } from '../document';
import type { DateFormat } from './dateElement';

/** What a barcode holds in either layout, before the issuer look-up and the checks. */
export interface CardRecord {
  iin: string;
  /** The version of the AAMVA standard. Null for the track layout. */
  version: number | null;
  category: 'licence' | 'idCard';
  /** The state or province of the holder's address, which can differ from the issuer. */
  addressState: string | null;
  givenName: string;
  surname: string;
  sex: string | null;
  docNumber: string;
  dob: CalendarDate;
  expiry: DocumentDate | null;
  issueDate: CalendarDate | null;
  /** How the birth, expiry and issue dates are written. */
  dateFormats: DateFormat[];
  /** The unparsed dates on which the card says that the holder turns `age`. */
  statedBirthdays: { age: number; value: string | undefined }[];
}

export function createExactDate(date: CalendarDate): DocumentDate {
  return { earliest: date, latest: date, isReliable: true };
}
