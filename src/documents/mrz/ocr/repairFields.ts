import type { MrzFields } from '../layouts';
import { hasValidComposite } from '../verifyCheckDigits';
import { repairTrailingFillers } from './fillerRuns';
import { convertToDigits } from './homoglyphs';
import { repairNumber } from './repairNumber';

/** Converts homoglyphs by column. No digit of a number or date is replaced with another digit. */
export function repairFields(glyphs: MrzFields): MrzFields {
  // Optional data may hold any character, so it stays as read when the composite confirms it.
  const asRead = applyRepairs(glyphs, (field) => field);
  return hasValidComposite(asRead) ? asRead : applyRepairs(glyphs, repairOptionalData);
}

function applyRepairs(glyphs: MrzFields, repairData: (field: string) => string): MrzFields {
  const optionalData =
    glyphs.layout === 'td3'
      ? repairCheckedData(glyphs.optionalData, repairData)
      : repairData(glyphs.optionalData);
  const fields = {
    ...glyphs,
    birthDate: convertToDigits(glyphs.birthDate),
    expiryDate: convertToDigits(glyphs.expiryDate),
    optionalData: optionalData.toUpperCase(),
    secondOptionalData: repairData(glyphs.secondOptionalData).toUpperCase(),
    compositeCheckDigit: convertToDigits(glyphs.compositeCheckDigit),
  };
  return { ...fields, number: repairNumber(fields) };
}

function repairOptionalData(field: string): string {
  return repairTrailingFillers(field).replace(/\d[OISB]+(?=\d)/gi, convertToDigits);
}

/** After blank data, a letter in the check column is a misread filler or zero. */
function repairCheckedData(field: string, repairData: (field: string) => string): string {
  const data = repairData(field.slice(0, -1));
  const checkDigit = field.slice(-1);
  return data + (/^<+$/.test(data) ? checkDigit.replace(/\D/, '<') : convertToDigits(checkDigit));
}
