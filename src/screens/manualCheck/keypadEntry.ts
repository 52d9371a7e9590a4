import { type DateField, isFieldComplete, type TypedDate } from '@/rules/typedBirthDate';

// A higher first digit cannot start a two-digit value, so it completes the field.
const MAX_LEADING_DIGITS: Record<DateField, string> = { day: '3', month: '1', year: '9' };

export interface KeypadEntry {
  fieldOrder: DateField[];
  activeField: DateField;
  typedDate: TypedDate;
}

export function createKeypadEntry(isMonthFirst: boolean): KeypadEntry {
  return {
    fieldOrder: isMonthFirst ? ['month', 'day', 'year'] : ['day', 'month', 'year'],
    activeField: isMonthFirst ? 'month' : 'day',
    typedDate: { day: '', month: '', year: '' },
  };
}

/** Typing into a complete field replaces it. Completing a field activates the first incomplete one. */
export function appendDigit(entry: KeypadEntry, digit: string): KeypadEntry {
  const { fieldOrder, activeField } = entry;
  const prefix = isFieldComplete(entry.typedDate, activeField) ? '' : entry.typedDate[activeField];
  const padding = prefix === '' && digit > MAX_LEADING_DIGITS[activeField] ? '0' : '';
  const typedDate = { ...entry.typedDate, [activeField]: padding + prefix + digit };
  const nextField = [activeField, ...fieldOrder].find(
    (field) => !isFieldComplete(typedDate, field),
  );
  return { fieldOrder, typedDate, activeField: nextField ?? activeField };
}

/** In an empty field, deletes from the field before it. */
export function deleteDigit({ fieldOrder, activeField, typedDate }: KeypadEntry): KeypadEntry {
  const previousField = fieldOrder[fieldOrder.indexOf(activeField) - 1] ?? activeField;
  const field = typedDate[activeField] === '' ? previousField : activeField;
  return {
    fieldOrder,
    activeField: field,
    typedDate: { ...typedDate, [field]: typedDate[field].slice(0, -1) },
  };
}
