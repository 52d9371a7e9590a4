import { isListedState } from '../stateCodes';
import { convertToLetters, countMismatches } from './homoglyphs';
import { isStandardWidth } from './normalizeLines';
import { repairState } from './repairState';

interface Header {
  documentCode: string;
  issuer: string;
  /** The number of characters that both fields occupy in the OCR text. */
  length: number;
  /** Outweighs the other evidence about a row when the issuer is listed. */
  score: number;
}

const ISSUER_OFFSET = 2;
const ISSUER_WIDTH = 3;
const ISSUER_OFFSETS = [ISSUER_OFFSET, 3, 1, 4];
const LISTED_ISSUER_SCORE = 4;

/** Reads the document code and issuer that start the first line. `nationality` may be empty. */
export function parseHeader(text: string, nationality: string): Header | null {
  const { issuer, offset } = findIssuer(text, nationality);
  const documentCode = repairDocumentCode(text.slice(0, offset).toUpperCase());
  if (documentCode === null || !/^[A-Z][A-Z<]{2}$/.test(issuer)) return null;
  const score = isListedState(issuer) ? LISTED_ISSUER_SCORE : 0;
  return { documentCode, issuer, length: offset + ISSUER_WIDTH, score };
}

/** The nationality locates or repairs the issuer, but never overrides one that is well aligned. */
function findIssuer(text: string, nationality: string): { issuer: string; offset: number } {
  const getColumns = (offset: number): string => text.slice(offset, offset + ISSUER_WIDTH);
  const listedIssuer = repairState(getColumns(ISSUER_OFFSET));
  const offset = ISSUER_OFFSETS.find((index) => repairState(getColumns(index)) === nationality);
  // A shift can produce another listed code: `P<GBRASH` without its filler reads as BRA.
  if (listedIssuer !== null && (offset === undefined || isStandardWidth(text.length))) {
    return { issuer: listedIssuer, offset: ISSUER_OFFSET };
  }
  if (offset !== undefined) return { issuer: nationality, offset };

  const asRead = convertToLetters(getColumns(ISSUER_OFFSET));
  return {
    issuer: countMismatches(asRead, nationality) <= 1 ? nationality : asRead,
    offset: ISSUER_OFFSET,
  };
}

/** The second character stays as read, because the US green card has a digit there. */
function repairDocumentCode(text: string): string | null {
  const code = /[PIACRV].?/.exec(text) ?? /I.?/.exec(text.replace(/[1LTE]/, 'I'));
  return code?.[0].padEnd(2, '<') ?? null;
}
