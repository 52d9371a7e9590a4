// ICAO Doc 9303 part 3: check digits.

const WEIGHTS = [7, 3, 1];

/** Digits keep their value, `A` to `Z` are 10 to 35 and the filler is 0. */
export function computeCheckDigit(text: string): string {
  let sum = 0;
  for (let index = 0; index < text.length; index++) {
    sum += (parseInt(text.charAt(index), 36) || 0) * (WEIGHTS[index % WEIGHTS.length] ?? 0);
  }
  return String(sum % 10);
}

export function appendCheckDigit(text: string): string {
  return text + computeCheckDigit(text);
}

/** The last character of `field` is the check digit of the characters before it. */
export function hasValidCheckDigit(field: string): boolean {
  return field === appendCheckDigit(field.slice(0, -1));
}
