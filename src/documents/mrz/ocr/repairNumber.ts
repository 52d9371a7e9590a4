import { normalizeDocumentNumber } from '@/documents/documentNumber';

import type { MrzFields } from '../layouts';
import { hasValidNumber } from '../numberField';
import { convertToDigits } from './homoglyphs';
import { applyNumberFormats } from './numberFormats';

const SERIES_WIDTH = 2;
const MISREAD_FILLERS = /[<ceks][<CEKSceks]*$/;

/**
 * Returns a candidate that passes the number's check digit, or else the number field as read.
 * The candidates are few, because a wrong one passes 1 time in 10.
 */
export function repairNumber(fields: MrzFields): string {
  const checkDigit = convertToDigits(fields.number.slice(-1)).replace(/[A-Za-z]/, '<');
  const columns = fields.number.slice(0, -1);
  const asRead = columns.toUpperCase();
  const isValid = (candidate: string): boolean =>
    hasValidNumber({ ...fields, number: candidate + checkDigit });

  const formatted = applyNumberFormats(columns, fields.issuer || fields.nationality).filter(
    isValid,
  );
  const unformatted = listUnformattedCandidates(columns).filter(isValid);
  const number =
    [...formatted, ...unformatted].find((candidate) => countChanges(asRead, candidate) === 0) ??
    findUniqueNearest(formatted.length > 0 ? formatted : unformatted, asRead);
  return (number ?? asRead) + checkDigit;
}

function listUnformattedCandidates(columns: string): string[] {
  const asRead = columns.toUpperCase();
  const padded = columns.replace(MISREAD_FILLERS, '').toUpperCase().padEnd(columns.length, '<');
  // Letters at the start are usually a series, so only a format turns them into digits.
  const series = asRead.slice(0, SERIES_WIDTH);
  const serial = asRead.slice(SERIES_WIDTH);
  return [
    // Precedes the number as read, because `OO` for `00` can leave the check digit valid.
    padded.replace(/O/g, '0'),
    asRead,
    series + serial.replace(/[OI]/g, convertToDigits),
    series + serial.replace(/[OSB]/g, convertToDigits),
  ];
}

/** Returns the candidate with the fewest changes from `asRead`, or undefined on a tie. */
function findUniqueNearest(candidates: readonly string[], asRead: string): string | undefined {
  const minChangeCount = Math.min(...candidates.map((text) => countChanges(asRead, text)));
  const nearest = candidates.filter((text) => countChanges(asRead, text) === minChangeCount);
  return new Set(nearest).size === 1 ? nearest[0] : undefined;
}

/** Counts only the differences that change the document hash, which `O` for `0` does not. */
function countChanges(first: string, second: string): number {
  const normalizeCharacter = (character: string): string =>
    normalizeDocumentNumber(character, 'td3');
  return Array.from(first).filter(
    (character, index) =>
      character !== second[index] &&
      normalizeCharacter(character) !== normalizeCharacter(second.charAt(index)),
  ).length;
}
