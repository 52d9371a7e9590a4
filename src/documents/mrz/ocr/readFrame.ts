import { EMPTY_FIELDS, FIELD_WIDTHS, type MrzFields } from '../layouts';
import { type DateLine, parseDateLine } from './dateLine';
import { fitToWidth } from './fillerRuns';
import { selectCandidateLines } from './frameLines';
import { parseHeaderLine, parseNameLine } from './nameLine';
import { normalizeLines } from './normalizeLines';
import { readFrenchLegacyCard } from './readFrenchLegacyCard';
import { repairFields } from './repairFields';
import { listRows, type Row, selectRow } from './rows';
import { parseTd1FirstLine } from './td1FirstLine';

/** What one frame shows of one document. The fields of a line that was not found are empty. */
export interface Reading {
  /** The characters that OCR returned, aligned to their columns. */
  glyphs: MrzFields;
  /** The same after repair. */
  fields: MrzFields;
  /** Upper-case words outside the MRZ. On a passport they include the holder's name. */
  printedWords: string[];
}

const NUMBER_WIDTH = FIELD_WIDTHS.td3.number;
const MIN_TD3_OPTIONAL_LENGTH = 13;
const MAX_PRINTED_WORD_COUNT = 100;

/** Returns null when `lines` hold no date line, or those of two documents. */
export function readFrame(lines: readonly string[]): Reading | null {
  const rows = listRows(normalizeLines(selectCandidateLines(lines)));
  const glyphs = readFrenchLegacyCard(rows) ?? readIcaoLayout(rows);
  if (glyphs === null) return null;
  return { glyphs, fields: repairFields(glyphs), printedWords: listPrintedWords(lines) };
}

function listPrintedWords(lines: readonly string[]): string[] {
  // Lines with digits are left out, or the month MAR would shorten the name MARK.
  const printedText = lines.filter((line) => !/[\d<«]/.test(line)).join(' ');
  return (printedText.match(/[A-ZÀ-ž]{2,}/g) ?? []).slice(-MAX_PRINTED_WORD_COUNT);
}

function readIcaoLayout(rows: readonly Row[]): MrzFields | null {
  const selection = selectRow(rows, parseDateLine);
  if (selection === null) return null;
  const { line, remainingRows } = selection;
  return line.numberText === null
    ? readThreeLines(line, remainingRows)
    : readTwoLines(line, line.numberText, remainingRows);
}

function readThreeLines(dateLine: DateLine, rows: readonly Row[]): MrzFields {
  const firstLine = selectRow(rows, (row) => parseTd1FirstLine(row, dateLine.fields.nationality));
  const nameLine = selectRow(firstLine?.remainingRows ?? [], parseNameLine);
  return {
    ...EMPTY_FIELDS,
    ...firstLine?.line.fields,
    ...dateLine.fields,
    ...nameLine?.line.fields,
    layout: 'td1',
    secondOptionalData: fitToWidth(dateLine.optionalText, FIELD_WIDTHS.td1.secondOptionalData),
  };
}

function readTwoLines(dateLine: DateLine, numberText: string, rows: readonly Row[]): MrzFields {
  const { fields, optionalText } = dateLine;
  const header = selectRow(rows, (row) => parseHeaderLine(row, fields.nationality))?.line.fields;
  const isTd3 =
    header?.documentCode.startsWith('P') === true || optionalText.length >= MIN_TD3_OPTIONAL_LENGTH;
  const layout = isTd3 ? 'td3' : 'td2';
  // Without a filler, nothing shows which character of a number OCR dropped or added.
  const isAligned = numberText.length === NUMBER_WIDTH || /<\w$/.test(numberText);
  return {
    ...EMPTY_FIELDS,
    ...header,
    ...fields,
    layout,
    number: isAligned ? fitToWidth(numberText, NUMBER_WIDTH) : '',
    optionalData: fitToWidth(optionalText, FIELD_WIDTHS[layout].optionalData),
  };
}
