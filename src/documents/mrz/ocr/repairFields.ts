import type { MrzFields } from '../layouts';
import { hasValidNumber } from '../numberField';
import { hasValidComposite } from '../verifyCheckDigits';
import { repairTrailingFillers } from './fillerRuns';
import { convertToDateCharacters, convertToDigits } from './homoglyphs';
import { repairNumber } from './repairNumber';

const LETTERS_AMONG_DIGITS = /[OI]*\d(?:[OISB\d]*\d)?[OI]*/gi;

/** Converts homoglyphs by column. No digit of a number or date is replaced with another digit. */
export function repairFields(glyphs: MrzFields): MrzFields {
  // Optional data may hold any character, so it stays as read when the check digits confirm it.
  const asRead = applyRepairs(glyphs, (field) => field);
  const isValid = hasValidComposite(asRead) && hasValidNumber(asRead);
  return isValid ? asRead : applyRepairs(glyphs, repairOptionalData);
}

function applyRepairs(glyphs: MrzFields, repairData: (field: string) => string): MrzFields {
  const optionalData =
    glyphs.layout === 'td3'
      ? repairCheckedData(glyphs.optionalData, repairData)
      : repairData(glyphs.optionalData);
  const fields = {
    ...glyphs,
    birthDate: convertToDateCharacters(glyphs.birthDate),
    expiryDate: convertToDateCharacters(glyphs.expiryDate),
    optionalData: optionalData.toUpperCase(),
    secondOptionalData: repairData(glyphs.secondOptionalData).toUpperCase(),
    compositeCheckDigit: convertToDigits(glyphs.compositeCheckDigit),
  };
  return { ...fields, number: repairNumber(fields) };
}

function repairOptionalData(field: string): string {
  return repairTrailingFillers(field).replace(LETTERS_AMONG_DIGITS, convertToDigits);
}

/** After blank data, a letter in the check column is a misread filler or zero. */
function repairCheckedData(field: string, repairData: (field: string) => string): string {
  const data = repairData(field.slice(0, -1));
  const checkDigit = field.slice(-1);
  return data + (/^<+$/.test(data) ? checkDigit.replace(/\D/, '<') : convertToDigits(checkDigit));
}
