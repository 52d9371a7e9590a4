// The digits that OCR reads as each letter, the most frequent first.
const DIGITS_BY_LETTER: Record<string, string> = {
  A: '4',
  B: '83',
  D: '09',
  E: '68',
  G: '64',
  I: '19',
  L: '1',
  O: '096',
  Q: '0',
  R: '8',
  S: '534',
  T: '71',
  Z: '2',
  b: '6',
  d: '0',
  g: '8069',
  h: '4',
  i: '1',
  l: '1',
  o: '0',
  s: '5843',
  t: '1',
  y: '4',
  z: '2',
};

// Indexed by digit.
const LETTERS_BY_DIGIT = 'OIZSASGTBP';

/** For columns that hold only digits. A digit is never replaced. */
export function convertToDigits(text: string): string {
  return text.replace(/[A-Za-z]/g, (letter) => DIGITS_BY_LETTER[letter]?.[0] ?? letter);
}

/** For dates, whose unknown parts are fillers. */
export function convertToDateCharacters(text: string): string {
  return convertToDigits(text).replace(/K/gi, '<');
}

/** For columns that hold only letters. */
export function convertToLetters(text: string): string {
  return text.replace(/\d/g, (digit) => LETTERS_BY_DIGIT.charAt(Number(digit))).toUpperCase();
}

/** True when OCR can return `glyph` for the printed `character`. False for two different digits. */
export function isReadingOf(glyph: string, character: string): boolean {
  if (glyph === '' || character === '') return false;
  if (glyph.toUpperCase() === character) return true;
  if (character === '<') return 'KSCEksce'.includes(glyph);
  return (
    DIGITS_BY_LETTER[glyph]?.includes(character) ??
    DIGITS_BY_LETTER[character]?.includes(glyph) ??
    false
  );
}

/** Counts the columns in which `glyphs` is not a possible reading of `text`. */
export function countMismatches(glyphs: string, text: string): number {
  let count = 0;
  for (let index = 0; index < Math.max(glyphs.length, text.length); index++) {
    if (glyphs[index] !== text[index] && !isReadingOf(glyphs.charAt(index), text.charAt(index)))
      count++;
  }
  return count;
}
