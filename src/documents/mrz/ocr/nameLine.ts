import { LINE_WIDTHS, type MrzFields } from '../layouts';
import { isListedState } from '../stateCodes';
import { parseHeader } from './header';
import { convertToLetters } from './homoglyphs';
import { removeSpaces } from './normalizeLines';
import { type Row, type RowMatch, scoreRowWidth } from './rows';
import { trimName } from './trimName';

interface NameLine<FieldName extends keyof MrzFields> extends RowMatch {
  fields: Pick<MrzFields, FieldName>;
}

/** Parses the third line of TD1. */
export function parseNameLine(row: Row): NameLine<'name'> | null {
  if (!isNameRow(row, 0)) return null;
  return {
    fields: { name: convertToLetters(trimName(restoreSeparators(row, 0, LINE_WIDTHS.td1))) },
    score: scoreNameRow(row, LINE_WIDTHS.td1),
    isComplete: hasNameSeparator(row.text),
  };
}

/** Parses the first line of TD2, TD3 or a visa. */
export function parseHeaderLine(
  row: Row,
  nationality: string,
): NameLine<'documentCode' | 'issuer' | 'name'> | null {
  const header = parseHeader(row.text, nationality);
  if (header === null || !isNameRow(row, header.length)) return null;
  const { documentCode, issuer } = header;
  if (!isListedState(issuer) && !row.text.includes('<<')) return null;
  const width = documentCode.startsWith('P') ? LINE_WIDTHS.td3 : LINE_WIDTHS.td2;
  const nameText = trimName(restoreSeparators(row, header.length, width));
  // The Russian internal passport transliterates some letters as digits.
  const name =
    documentCode + issuer === 'PNRUS' ? nameText.toUpperCase() : convertToLetters(nameText);
  return {
    fields: { documentCode, issuer, name },
    score: header.score + scoreNameRow(row, width),
    isComplete: isListedState(issuer) && hasNameSeparator(nameText),
  };
}

export function hasNameSeparator(text: string): boolean {
  return /[A-Z]{2}<<[A-Z]{2}/.test(trimName(text));
}

/** A name has letters before its trailing filler run, and no number. */
function isNameRow({ text }: Row, headerLength: number): boolean {
  const name = trimName(text.slice(headerLength));
  return /[A-Za-z]{2}/.test(name) && !/\d{3}/.test(name) && text.includes('<');
}

function scoreNameRow(row: Row, width: number): number {
  return scoreRowWidth(row, width) + (hasNameSeparator(row.text) ? 1 : 0);
}

/** Returns the text after the header. A space stands for a filler only if the row lacks one. */
function restoreSeparators(row: Row, headerLength: number, width: number): string {
  const text = row.textWithSpaces.replace(new RegExp(`^( *\\S){${headerLength}} *`), '');
  const hasOtherErrors = /[a-z]|<<<.*[^<]/.test(row.text);
  if (row.text.length >= width || hasOtherErrors) return removeSpaces(text);
  if (row.textWithSpaces.length === width) return text.replace(/ /g, '<');
  return removeSpaces(text.replace(/([A-Z]{3}) (?=[A-Z]{3})/g, '$1<'));
}
