import { removeSpaces } from './normalizeLines';

const MAX_LINE_COUNT = 200;
const MAX_STRING_LENGTH = 2000;
const MAX_LINE_LENGTH = 200;
const MAX_CANDIDATE_COUNT = 12;
const MIN_MRZ_LIKE_LENGTH = 15;

const FILLER_HOMOGLYPHS = /[‹＜\u2329\u3008]/g;
const FILLER_RUN = /[A-Z0-9]{2}(<<[A-Z0-9]|<<<)/;
const ORDINARY_WORDS = /[a-z]{4}|^[A-Z]+( [A-Z]+)+$/;
const ONE_LINE_LICENCE = /^D1[A-Z]{3}\d[A-Z0-9<]{23}\d$/;

/** Splits strings at line breaks. Drops overlong lines, and every line of an oversized frame. */
export function splitLines(strings: readonly string[]): string[] {
  if (strings.length > MAX_LINE_COUNT) return [];
  const lines = strings
    .filter((text) => text.length <= MAX_STRING_LENGTH)
    .flatMap((text) => text.match(/[^\r\n]+/g) ?? []);
  if (lines.length > MAX_LINE_COUNT) return [];
  return lines.filter((line) => line.length <= MAX_LINE_LENGTH);
}

/** Keeps lines with a filler or a run of digits, and neighbours that could be their fragments. */
export function selectCandidateLines(lines: readonly string[]): string[] {
  const hasMrzText = lines.map((line) => /<|\d{7}/.test(removeSpaces(normalizeFillers(line))));
  const candidates = lines.filter((line, index) => {
    const isNeighbour = hasMrzText[index - 1] === true || hasMrzText[index + 1] === true;
    return hasMrzText[index] === true || (isNeighbour && !ORDINARY_WORDS.test(line));
  });
  // The MRZ is at the bottom of a document.
  return candidates.slice(-MAX_CANDIDATE_COUNT);
}

/** True for a line that is part of some MRZ, readable or not. */
export function isMrzLike(line: string): boolean {
  // Arrows and quotation marks in ordinary text come in pairs.
  if (/[>»›]/.test(line)) return false;
  const text = removeSpaces(line);
  const hasFillerRun = FILLER_RUN.test(normalizeFillers(line));
  return (hasFillerRun && text.length >= MIN_MRZ_LIKE_LENGTH) || ONE_LINE_LICENCE.test(text);
}

function normalizeFillers(line: string): string {
  return line.replace(/«/g, '<<').replace(FILLER_HOMOGLYPHS, '<');
}
