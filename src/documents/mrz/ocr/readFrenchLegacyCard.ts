import { isDateField } from '../dateFields';
import { FIELD_WIDTHS, LINE_WIDTHS, type MrzFields, splitFields } from '../layouts';
import { fitToWidth } from './fillerRuns';
import { convertToDigits, convertToLetters } from './homoglyphs';
import { type Row, type RowMatch, scoreRowWidth, selectRow } from './rows';
import { trimName } from './trimName';

interface FittedLine extends RowMatch {
  text: string;
}

const WIDTHS = FIELD_WIDTHS.frenchLegacy;
const FIRST_LINE = /^[IL][DO]FRA/;
const SECOND_LINE = /^(\w{13})[A-Z][\w<]*(\w{7})[MF]\w$/i;
// The month of issue, the department (2A and 2B in Corsica), a serial and the check digit.
const NUMBER_FIELD = /^\d{4}\w{3}\d{6}$/;

/** Reads the French identity card issued before 2021, which has no expiry to anchor on. */
export function readFrenchLegacyCard(rows: readonly Row[]): MrzFields | null {
  const second = selectRow(rows, (row) => (isSecondLine(row.text) ? fitLine(row) : null));
  const first = selectRow(second?.remainingRows ?? [], (row) =>
    FIRST_LINE.test(convertToLetters(row.text)) ? fitLine(row) : null,
  );
  if (first === null || second === null) return null;

  const fields = splitFields(first.line.text + second.line.text, 'frenchLegacy');
  return {
    ...fields,
    documentCode: 'ID',
    issuer: 'FRA',
    name: convertToLetters(trimName(fields.name)).padEnd(WIDTHS.name, '<'),
    givenNames: convertToLetters(trimName(fields.givenNames)).padEnd(WIDTHS.givenNames, '<'),
    sex: fields.sex.toUpperCase(),
  };
}

function isSecondLine(text: string): boolean {
  const [, number = '', birthDate = ''] = SECOND_LINE.exec(text) ?? [];
  return NUMBER_FIELD.test(convertToDigits(number)) && isDateField(convertToDigits(birthDate));
}

function fitLine(row: Row): FittedLine {
  const width = LINE_WIDTHS.frenchLegacy;
  // Both lines have digits after their filler run.
  const score = scoreRowWidth(row, width) + (/<\d{6}/.test(row.text) ? 1 : 0);
  return { text: fitToWidth(row.text, width), score, isComplete: true };
}
