import { findIssuerByCode, type Issuer } from '@/documents/aamva/issuers';
import { type CalendarDate, getBirthday } from '@/documents/calendarDate';

interface AamvaFields {
  /** A code in `assets/issuers.json`. */
  issuer: string;
  givenName: string;
  surname: string;
  dob: CalendarDate;
  expiry: CalendarDate;
  issueDate: CalendarDate;
  docNumber: string;
  subfileType?: 'DL' | 'ID';
  /** Raw values by element ID, which replace or follow the generated ones. */
  elements?: Record<string, string>;
}

// A 21-character header and two 10-character designators.
const FIRST_SUBFILE_OFFSET = 41;

/** Builds a version 10 payload with a holder subfile and a jurisdiction subfile. */
export function buildAamvaPayload(fields: AamvaFields): string {
  const issuer = findIssuerByCode(fields.issuer);
  const iin = issuer?.iins[0];
  if (issuer === null || iin === undefined) {
    throw new RangeError(`issuer must be a code in issuers.json, received ${fields.issuer}`);
  }

  const holderSubfile = formatSubfile(fields.subfileType ?? 'DL', createElements(fields, issuer));
  const jurisdictionType = `Z${issuer.code.charAt(0)}`;
  const jurisdictionSubfile = formatSubfile(jurisdictionType, { [`${jurisdictionType}A`]: '01' });
  return [
    `@\n\u001e\rANSI ${iin}100002`,
    formatDesignator(holderSubfile, FIRST_SUBFILE_OFFSET),
    formatDesignator(jurisdictionSubfile, FIRST_SUBFILE_OFFSET + holderSubfile.length),
    holderSubfile,
    jurisdictionSubfile,
  ].join('');
}

function createElements(fields: AamvaFields, issuer: Issuer): Record<string, string> {
  const isUsCard = issuer.country === 'USA';
  const birthday21 = getBirthday(fields.dob, 21);
  return {
    DAQ: fields.docNumber,
    DCS: fields.surname.toUpperCase(),
    DDE: 'N',
    DAC: fields.givenName.toUpperCase(),
    DDF: 'N',
    DAD: 'NONE',
    DDG: 'N',
    ...(fields.subfileType !== 'ID' && { DCA: 'C', DCB: 'NONE', DCD: 'NONE' }),
    DBD: formatDate(fields.issueDate, issuer),
    DBB: formatDate(fields.dob, issuer),
    DBA: formatDate(fields.expiry, issuer),
    DBC: '9',
    DAU: isUsCard ? '068 in' : '173 cm',
    DAY: 'BRO',
    DAG: '100 SPECIMEN STREET',
    DAI: 'ANYTOWN',
    DAJ: issuer.code,
    DAK: isUsCard ? '000000000  ' : 'A0A 0A0    ',
    DCF: '4096152837465019',
    DCG: issuer.country,
    ...(isUsCard && fields.issueDate < birthday21 && { DDJ: formatDate(birthday21, issuer) }),
    ...fields.elements,
  };
}

function formatDate(date: CalendarDate, issuer: Issuer): string {
  const digits = date.replace(/-/g, '');
  return issuer.dateOrder === 'CCYYMMDD' ? digits : digits.slice(4) + digits.slice(0, 4);
}

function formatSubfile(type: string, elements: Record<string, string>): string {
  const lines = Object.entries(elements).map(([id, value]) => id + value);
  return `${type}${lines.join('\n')}\r`;
}

function formatDesignator(subfile: string, offset: number): string {
  const numbers = [offset, subfile.length].map((value) => String(value).padStart(4, '0'));
  return subfile.slice(0, 2) + numbers.join('');
}
