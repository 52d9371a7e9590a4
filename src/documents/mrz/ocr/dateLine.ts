import { hasValidCheckDigit } from '../checkDigit';
import { isDateField } from '../dateFields';
import { LINE_WIDTHS, type MrzFields } from '../layouts';
import { convertToDateCharacters } from './homoglyphs';
import { repairState } from './repairState';
import type { Row, RowMatch } from './rows';
import { countTrue, findBest } from './scoring';

/** The second line of TD1, TD2 or TD3. */
export interface DateLine extends RowMatch {
  fields: Pick<
    MrzFields,
    'nationality' | 'birthDate' | 'sex' | 'expiryDate' | 'compositeCheckDigit'
  >;
  /** The text before the nationality. Null on TD1, where the number is on the first line. */
  numberText: string | null;
  optionalText: string;
}

const DATE_WIDTH = 7;
const DATE_BLOCK_WIDTH = 15;
// The date block is printed at offset 0 on TD1 and 13 on TD2 and TD3. OCR shifts it.
const PRINTED_OFFSETS = [0, 13];
const SHIFTED_OFFSETS = [1, 2, 3, 10, 11, 12, 14, 15, 16];
const MAX_TD1_OFFSET = 3;
const MIN_EVIDENCE_COUNT = 4;

/** Anchors on the birth date, sex and expiry, because OCR does not preserve the line length. */
export function parseDateLine({ text }: Row): DateLine | null {
  if (!/\d{2}/.test(text)) return null;
  const digits = convertToDateCharacters(text);
  const candidates = [...PRINTED_OFFSETS, ...SHIFTED_OFFSETS].flatMap(
    (offset) => parseAtOffset(text, digits, offset) ?? [],
  );
  return findBest(candidates, ({ score }) => score) ?? null;
}

function parseAtOffset(text: string, digits: string, offset: number): DateLine | null {
  const end = offset + DATE_BLOCK_WIDTH;
  const block = text.slice(offset, end);
  // Seven digits and a filler run also end a number or optional data.
  if (end > text.length || block.endsWith('<<<<<<<<')) return null;
  const dates = [
    digits.slice(offset, offset + DATE_WIDTH),
    digits.slice(end - DATE_WIDTH, end),
  ].filter(isDateField);
  if (dates.length === 0) return null;

  const isTd1 = offset <= MAX_TD1_OFFSET;
  const prefix = text.slice(0, offset).replace(/[D0O]K?<[<K]{0,3}$/, 'D<<');
  const nationality = repairState(isTd1 ? text.slice(end, end + 3) : prefix.slice(-3)) ?? '';
  const sex = block.charAt(DATE_WIDTH).toUpperCase();
  // A run of digits, such as a barcode's, can pass both check digits.
  if (/\d/.test(sex) && nationality === '') return null;
  const evidenceCount =
    dates.length +
    countTrue([...dates.map(hasValidCheckDigit), nationality !== '', /[MFXH<]/.test(sex)]);
  if (evidenceCount < MIN_EVIDENCE_COUNT) return null;

  const tail = text.slice(isTd1 ? end + 3 : end);
  const hasComposite = tail !== '' && /\d$/.test(digits);
  const widths = isTd1 ? [LINE_WIDTHS.td1] : [LINE_WIDTHS.td2, LINE_WIDTHS.td3];
  const hasStandardWidth = hasComposite && widths.includes(text.length);
  const hasLineEnd = hasStandardWidth || /<\d\d?$/.test(tail);
  return {
    fields: {
      nationality,
      birthDate: block.slice(0, DATE_WIDTH),
      sex,
      expiryDate: block.slice(-DATE_WIDTH),
      compositeCheckDigit: hasComposite ? tail.slice(-1) : '',
    },
    numberText: isTd1 ? null : prefix.slice(0, -3),
    optionalText: hasComposite ? tail.slice(0, -1) : tail,
    score:
      evidenceCount + countTrue([PRINTED_OFFSETS.includes(offset), hasStandardWidth, hasLineEnd]),
    isComplete: evidenceCount > MIN_EVIDENCE_COUNT,
  };
}
