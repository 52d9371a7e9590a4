import type { CalendarDate } from '@/documents/calendarDate';
import type { Check, DocumentDate, ParsedDocument } from '@/documents/document';

import { buildDocument } from '../buildDocument';
import type { Reading } from '../ocr/readFrame';
import { verifyCheckDigits } from '../verifyCheckDigits';
import { measureAgreement } from './agreement';
import { mergeReadings } from './mergeReadings';

interface Election {
  document: ParsedDocument;
  isConfirmed: boolean;
}

// No check digit covers the name, so a disputed name delays the result until this many frames.
const NAME_VOTE_FRAME_COUNT = 4;

/** Two OCR errors can cancel in a check digit, so a pass also needs a second frame to agree. */
export function electDocument(readings: readonly Reading[], today: CalendarDate): Election | null {
  const fields = mergeReadings(readings);
  const document = fields && buildDocument(fields, today);
  if (fields === null || document === null) return null;

  const agreement = measureAgreement(fields, readings);
  const isAgreed =
    agreement.number !== 'disputed' &&
    agreement.birthDate &&
    agreement.expiryDate &&
    agreement.issuer;
  const isFinal =
    agreement.number === 'repeated' && (agreement.name || readings.length >= NAME_VOTE_FRAME_COUNT);
  return {
    document: {
      ...document,
      dob: agreement.birthDate ? document.dob : markUnreliable(document.dob),
      expiry: agreement.expiryDate ? document.expiry : markUnreliable(document.expiry),
      checks: isAgreed ? document.checks : document.checks.map(markCheckDigitsUnknown),
    },
    isConfirmed: isAgreed && isFinal && verifyCheckDigits(fields) === 'pass',
  };
}

function markUnreliable(date: DocumentDate | null): DocumentDate | null {
  return date && { ...date, isReliable: false };
}

function markCheckDigitsUnknown(check: Check): Check {
  return check.id === 'checkDigits' && check.status === 'pass'
    ? { ...check, status: 'unknown' }
    : check;
}
