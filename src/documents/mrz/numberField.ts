import { hasValidCheckDigit } from './checkDigit';
import type { MrzFields } from './layouts';

type NumberFields = Pick<MrzFields, 'layout' | 'number' | 'optionalData'>;

/** Returns the whole document number, with its fillers, followed by its check digit. */
export function getFullNumber(fields: NumberFields): string {
  const overflow = getOverflow(fields);
  return overflow === '' ? fields.number : fields.number.slice(0, -1) + overflow;
}

export function hasValidNumber(fields: NumberFields): boolean {
  // Belgian cards differ on whether the filler that marks an overflow is part of the checksum.
  return (
    hasValidCheckDigit(getFullNumber(fields)) ||
    hasValidCheckDigit(fields.number + getOverflow(fields))
  );
}

/** A filler in the check column means that the number continues in the optional data. */
function getOverflow({ layout, number, optionalData }: NumberFields): string {
  const hasOverflow = (layout === 'td1' || layout === 'td2') && number.endsWith('<');
  return hasOverflow ? optionalData.replace(/<.*/, '') : '';
}
