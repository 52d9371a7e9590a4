import { LINE_WIDTHS } from '../layouts';
import { convertToAscii } from './convertToAscii';
import { findBest } from './scoring';

const MIN_CONCATENATED_LENGTH = 56;
// In the document code, in the sex column, or between two words of a surname.
const ONE_COLUMN_GUILLEMET = /(^[A-Z]|\d{7}(?=«\d{7})|[A-Z]{4}(?=«[A-Z]+<<[A-Z]))«/g;

const WIDTHS = Object.values(LINE_WIDTHS);
const CONCATENATED_LAYOUTS = [
  /^([PV].{43})(.{44})$/i,
  /^([^P].{35})(.{36})$/i,
  /^([^PV].{29})(.{30})(.{30})$/i,
];
// A filler run before data, or a composite check digit before a name.
const POSSIBLE_LINE_END = /<{3,}(?=\w{3})|\d(?=[A-Z]{2,}<+[A-Z]{2})/g;

/** Returns distinct lines of letters, digits, fillers and spaces. Case is kept as evidence. */
export function normalizeLines(lines: readonly string[]): string[] {
  const asciiLines = lines.map(convertToAscii).map(trimStrayWords);
  const normalizedLines = expandGuillemets(asciiLines).flatMap(splitConcatenatedLines);
  return [...new Set(normalizedLines)].filter((line) => line !== '');
}

export function removeSpaces(text: string): string {
  return text.replace(/ /g, '');
}

/** Background texture beside a line is read as short lower-case words. */
function trimStrayWords(line: string): string {
  const words = line.trim().split(' ');
  const isMrzText = words.map((word) => !/^[A-Z]?[a-z]+$/.test(word));
  return words.slice(isMrzText.indexOf(true), isMrzText.lastIndexOf(true) + 1).join(' ');
}

/** `«` stands for two fillers, unless one gives its line the frame's most common standard width. */
function expandGuillemets(lines: readonly string[]): string[] {
  const expansions = lines.map((line) => ({
    single: line.replace(/«/g, '<'),
    double: line.replace(ONE_COLUMN_GUILLEMET, '$1<').replace(/«/g, '<<'),
  }));
  const lengths = expansions
    .flatMap(({ single, double }) => [double, single])
    .map((line) => removeSpaces(line).length)
    .filter(isStandardWidth);
  const width = findBest(lengths, (length) => lengths.filter((other) => other === length).length);
  return expansions.map(({ single, double }) =>
    removeSpaces(single).length === width ? single : double,
  );
}

/** A surplus split is harmless, because `listRows` joins the fragments again. */
function splitConcatenatedLines(line: string): string[] {
  const text = removeSpaces(line);
  if (text.length < MIN_CONCATENATED_LENGTH) return [line];
  const match = CONCATENATED_LAYOUTS.map((pattern) => pattern.exec(text)).find(Boolean);
  return match?.slice(1) ?? line.replace(POSSIBLE_LINE_END, '$& ').split(' ');
}

export function isStandardWidth(length: number): boolean {
  return WIDTHS.includes(length);
}
