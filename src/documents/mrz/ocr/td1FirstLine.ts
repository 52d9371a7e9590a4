import { FIELD_WIDTHS, LINE_WIDTHS, type MrzFields } from '../layouts';
import { isListedState } from '../stateCodes';
import { fitToWidth } from './fillerRuns';
import { parseHeader } from './header';
import { hasNameSeparator } from './nameLine';
import { type Row, type RowMatch, scoreRowWidth } from './rows';

interface Td1FirstLine extends RowMatch {
  fields: Pick<MrzFields, 'documentCode' | 'issuer' | 'number' | 'optionalData'>;
}

const WIDTHS = FIELD_WIDTHS.td1;
const NUMBER_FIELD = /^(?=.*\d)\w+<*\w?$/;

export function parseTd1FirstLine(row: Row, nationality: string): Td1FirstLine | null {
  const header = parseHeader(row.text, nationality);
  if (header === null) return null;
  const { documentCode, issuer } = header;
  // OCR can add a filler to Germany's code.
  const text = row.text.slice(header.length).replace(/^<+/, '');
  const number = text.slice(0, WIDTHS.number);
  if (number.length < WIDTHS.number || !NUMBER_FIELD.test(number)) return null;
  // Without a listed issuer, only digits and fillers distinguish the row from other text.
  if (!isListedState(issuer) && !/\d{3}.*</.test(text)) return null;

  const optionalText = text.slice(WIDTHS.number);
  if (hasNameSeparator(optionalText)) return null;
  // When OCR drops the trailing run, a short run inside the data must keep its length.
  const optionalData = fitToWidth(
    optionalText.includes('<<<') ? optionalText : optionalText.padEnd(WIDTHS.optionalData, '<'),
    WIDTHS.optionalData,
  );
  return {
    fields: { documentCode, issuer, number, optionalData },
    score: header.score + scoreRowWidth(row, LINE_WIDTHS.td1),
    isComplete: isListedState(issuer) && /\d{3}/.test(number) && text.includes('<'),
  };
}
