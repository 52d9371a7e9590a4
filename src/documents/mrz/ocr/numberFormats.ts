import { convertToDigits, convertToLetters, isReadingOf } from './homoglyphs';

// Common formats of the number field by issuer, from general knowledge. They guide repair only: a
// number in another format is read as printed. `#` is a digit, `a` a letter and `?` either.
const NUMBER_FORMATS: Record<string, string[]> = {
  AUS: ['aa#######'],
  AUT: ['########<', 'aa#######', 'U#######<'],
  BEL: ['#########', 'aa######<'],
  BRA: ['aa######<'],
  CAN: ['a######aa', 'aa######<'],
  CHE: ['a#######<'],
  CHN: ['Ea#######', 'E########'],
  CZE: ['#########', '########<'],
  'D<<': ['C????????', 'L????????', 'a#######<'],
  ESP: ['aaa######'],
  FIN: ['aa#######', '#########'],
  FRA: ['##aa#####'],
  GBR: ['#########'],
  IND: ['a#######<'],
  IRL: ['aa#######', 'C########'],
  ITA: ['Ca#####aa', 'aa#######'],
  JPN: ['aa#######'],
  KOR: ['M###a####'],
  MEX: ['G########', 'N########'],
  POL: ['aaa######', 'aa#######'],
  PRT: ['#########', 'aa######<'],
  ROU: ['aa######<', '#########'],
  SWE: ['########<', 'aa#######'],
  TUR: ['a##a#####', 'U########'],
  USA: ['A########', 'C########', '#########'],
};

/** Converts homoglyphs once for each format of `issuer`, unless `columns` already has a format. */
export function applyNumberFormats(columns: string, issuer: string): string[] {
  const numbers = (NUMBER_FORMATS[issuer] ?? [])
    .filter((format) => format.length === columns.length)
    .map((format) =>
      Array.from(columns, (glyph, index) => applySymbol(glyph, format.charAt(index))),
    )
    .filter((characters) => !characters.includes(undefined))
    .map((characters) => characters.join(''));
  return numbers.includes(columns) ? [columns] : numbers;
}

export function hasKnownFormat(columns: string, issuer: string): boolean {
  return applyNumberFormats(columns, issuer).includes(columns);
}

/** Returns undefined when `glyph` is no reading of the format's `symbol`. */
function applySymbol(glyph: string, symbol: string): string | undefined {
  if (symbol === '#') return /\d/.exec(convertToDigits(glyph))?.[0];
  if (symbol === 'a') return /[A-Z]/.exec(convertToLetters(glyph))?.[0];
  if (symbol === '?') return /\w/.exec(glyph.toUpperCase())?.[0];
  return isReadingOf(glyph, symbol) ? symbol : undefined;
}
