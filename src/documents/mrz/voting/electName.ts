import { findBest } from '../ocr/scoring';

interface NameWords {
  surname: string[];
  givenNames: string[];
}

const FILLER_GLYPHS = /^[KSCEX]*$/;
const MAX_LEADING_GLYPH_COUNT = 2;
const MIN_WORD_LENGTH = 3;

/**
 * Elects a surname and given names among `names`, the name fields of one document's frames.
 * `printedWords` vote and locate misread fillers, but every letter of the result is from the MRZ.
 */
export function electName(names: readonly string[], printedWords: readonly string[]): string {
  const readWords = [...names.flatMap(splitWords), ...printedWords];
  const candidates = [...new Set(names)].map((name) => repairName(name, readWords, printedWords));
  const votes = [
    ...readWords,
    ...candidates.flatMap(({ surname, givenNames }) => [...surname, ...givenNames]),
  ];
  const separated = candidates.filter(({ givenNames }) => givenNames.length > 0);
  const eligible = separated.length > 0 ? separated : candidates;
  const surnames = eligible.map(({ surname }) => surname);
  const givenNames = eligible.map((candidate) => candidate.givenNames);
  return `${electWords(surnames, votes)}<<${electWords(givenNames, votes)}`.replace(/<+$/, '');
}

/** A word counts against its candidate when it has at most half the votes of the leading word. */
function electWords(candidates: readonly string[][], votes: readonly string[]): string {
  const countVotes = (word: string): number => votes.filter((vote) => vote === word).length;
  const threshold = (Math.max(...candidates.flat().map(countVotes)) + 0.5) / 2;
  const best = findBest(candidates, (words) =>
    words.reduce((score, word) => score + countVotes(word) - threshold, 0),
  );
  return best?.join('<') ?? '';
}

function repairName(
  name: string,
  readWords: readonly string[],
  printedWords: readonly string[],
): NameWords {
  const ownWords = splitWords(name);
  const knownWords = [...new Set(readWords)]
    .filter(
      (word) => word.length >= MIN_WORD_LENGTH && name.includes(word) && !ownWords.includes(word),
    )
    .sort((first, second) => first.length - second.length);
  const repairNameText = (text: string): string =>
    text.replace(/[^<]+/g, (word) =>
      printedWords.includes(word) ? word : (restoreFillers(word, knownWords) ?? word),
    );
  const [surname = '', ...givenParts] = name.includes('<<')
    ? name.split('<<').map(repairNameText)
    : repairNameText(name).split('<<');
  return { surname: splitWords(surname), givenNames: givenParts.flatMap(splitWords) };
}

/**
 * OCR reads a filler as a letter far more often than the reverse, so `SEANCKAIK` is `SEAN<KAI<`
 * when both words were read elsewhere. Returns null unless `knownWords` explain all of `text`.
 */
function restoreFillers(text: string, knownWords: readonly string[]): string | null {
  for (const word of knownWords) {
    const start = text.indexOf(word);
    if (start < 0 || start > MAX_LEADING_GLYPH_COUNT) continue;
    const rest = text.slice(start + word.length);
    if (!FILLER_GLYPHS.test(text.slice(0, start) + rest.charAt(0))) continue;
    const restored = FILLER_GLYPHS.test(rest)
      ? '<'.repeat(rest.length)
      : restoreFillers(rest, knownWords);
    return restored === null ? null : '<'.repeat(start) + word + restored;
  }
  return null;
}

function splitWords(text: string): string[] {
  return text.match(/[^<]+/g) ?? [];
}
