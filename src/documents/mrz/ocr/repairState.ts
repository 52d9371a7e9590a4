import { isListedState } from '../stateCodes';
import { convertToLetters } from './homoglyphs';

/** Returns the listed state code that `text` resembles, or null. */
export function repairState(text: string): string | null {
  const letters = convertToLetters(text);
  if (isListedState(letters)) return letters;
  if (/^[DO](<[<KSCE]?|[KSCE]<)$/.test(letters)) return 'D<<';
  // D is read as O or 0, as in NL0.
  const candidate = letters.replace('O', 'D');
  return isListedState(candidate) ? candidate : null;
}
