import type { CheckStatus } from '../document';
import { computeCheckDigit, hasValidCheckDigit } from './checkDigit';
import type { MrzFieldName, MrzFields, MrzLayout } from './layouts';
import { hasValidNumber } from './numberField';

const COMPOSITE_INPUTS: Record<MrzLayout, MrzFieldName[]> = {
  td1: ['number', 'optionalData', 'birthDate', 'expiryDate', 'secondOptionalData'],
  td2: ['number', 'birthDate', 'expiryDate', 'optionalData'],
  td3: ['number', 'birthDate', 'expiryDate', 'optionalData'],
  frenchLegacy: [
    'documentCode',
    'issuer',
    'name',
    'optionalData',
    'number',
    'givenNames',
    'birthDate',
    'sex',
  ],
};

/** Returns `unknown` when the number and dates pass but the composite check digit was not read. */
export function verifyCheckDigits(fields: MrzFields): CheckStatus {
  const areFieldsValid =
    hasValidNumber(fields) &&
    hasValidCheckDigit(fields.birthDate) &&
    isBlankOrValid(fields.expiryDate);
  if (!areFieldsValid) return 'fail';
  if (fields.compositeCheckDigit === '') return 'unknown';
  return hasValidComposite(fields) ? 'pass' : 'fail';
}

/** Includes the check digit of TD3's optional data. */
export function hasValidComposite(fields: MrzFields): boolean {
  const input = COMPOSITE_INPUTS[fields.layout].map((name) => fields[name]).join('');
  return (
    computeCheckDigit(input) === fields.compositeCheckDigit &&
    (fields.layout !== 'td3' || isBlankOrValid(fields.optionalData))
  );
}

/** An unused field may have a filler as its check digit. */
function isBlankOrValid(field: string): boolean {
  return /^<*$/.test(field) || hasValidCheckDigit(field);
}
