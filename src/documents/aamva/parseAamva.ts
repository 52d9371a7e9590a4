import { type CalendarDate, getBirthday } from '../calendarDate';
import type { ParsedDocument } from '../document';
import { type CardRecord, createExactDate } from './cardRecord';
import { runChecks } from './checks';
import { findIssuerByCode, findIssuerByIin, type Issuer } from './issuers';
import { readSubfileLayout } from './subfileLayout';
import { readTrackLayout } from './trackLayout';

const MAX_PAYLOAD_LENGTH = 8 * 1024;

/**
 * Reads the PDF417 payload of a US or Canadian licence or ID card. Returns null for any other
 * barcode, and when the number or birth date is absent, truncated or ambiguous. Never throws.
 */
export function parseAamva(payload: string, today: CalendarDate): ParsedDocument | null {
  if (payload.length > MAX_PAYLOAD_LENGTH) return null;
  const text = normalizePayload(payload);
  const record = readSubfileLayout(text) ?? readTrackLayout(text);
  if (record === null) return null;

  const issuer = findIssuerByIin(record.iin) ?? findIssuerByCode(record.addressState ?? '');
  return {
    kind: 'aamva',
    category: record.category,
    // The IIN keeps the document hashes of unknown issuers distinct.
    issuer: issuer?.code ?? record.iin,
    givenName: record.givenName,
    surname: record.surname,
    dob: createExactDate(record.dob),
    expiry: record.expiry,
    sex: record.sex,
    under21Layout: isVerticalLayoutExpected(record, issuer),
    docNumber: record.docNumber,
    chipPassword: null,
    checks: runChecks(record, issuer, today),
  };
}

/** Makes LF the only separator. Some scanners insert U+0090. */
function normalizePayload(payload: string): string {
  return payload.replaceAll('\r', '\n').replaceAll('\u0090', '').trimStart().toUpperCase();
}

function isVerticalLayoutExpected(record: CardRecord, issuer: Issuer | null): boolean | null {
  if (issuer?.country !== 'USA' || record.issueDate === null) return null;
  return record.issueDate < getBirthday(record.dob, 21);
}
