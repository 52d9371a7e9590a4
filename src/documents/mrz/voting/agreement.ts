import type { MrzFields } from '../layouts';
import { getFullNumber } from '../numberField';
import { isReadingOf } from '../ocr/homoglyphs';
import { hasKnownFormat } from '../ocr/numberFormats';
import type { Reading } from '../ocr/readFrame';

/** Whether the frames agree on each elected field. */
interface Agreement {
  /** `probable` is one valid reading in the issuer's usual format that no frames outvote. */
  number: 'repeated' | 'probable' | 'disputed';
  birthDate: boolean;
  expiryDate: boolean;
  issuer: boolean;
  name: boolean;
}

const MIN_FRAME_COUNT = 2;

export function measureAgreement(elected: MrzFields, readings: readonly Reading[]): Agreement {
  const allFields = readings.map(({ fields }) => fields);
  const allGlyphs = readings.map(({ glyphs }) => glyphs);
  const stateCodes = allFields.flatMap(({ issuer, nationality }) => [issuer, nationality]);
  return {
    number: rateNumber(elected, allFields, allGlyphs),
    birthDate: isDateAgreed(
      elected.birthDate,
      allGlyphs.map(({ birthDate }) => birthDate),
    ),
    expiryDate: isDateAgreed(
      elected.expiryDate,
      allGlyphs.map(({ expiryDate }) => expiryDate),
    ),
    issuer: isRepeated(elected.issuer, stateCodes),
    name: isRepeated(
      elected.name,
      allFields.map(({ name }) => name.padEnd(elected.name.length, '<')),
    ),
  };
}

function rateNumber(
  elected: MrzFields,
  allFields: readonly MrzFields[],
  allGlyphs: readonly MrzFields[],
): Agreement['number'] {
  const number = getFullNumber(elected);
  if (isRepeated(number, allFields.map(getFullNumber))) return 'repeated';
  const isProbable =
    hasKnownFormat(number.slice(0, -1), elected.issuer) &&
    hasColumnMajority(number, allGlyphs.map(getFullNumber), 1);
  return isProbable ? 'probable' : 'disputed';
}

function isDateAgreed(date: string, texts: readonly string[]): boolean {
  return isRepeated(date, texts) || hasColumnMajority(date, texts, MIN_FRAME_COUNT);
}

function isRepeated(value: string, texts: readonly string[]): boolean {
  return texts.filter((text) => text === value).length >= MIN_FRAME_COUNT;
}

/** True when each character of `value` has `minVoteCount` votes and no other glyph has more. */
function hasColumnMajority(value: string, texts: readonly string[], minVoteCount: number): boolean {
  return Array.from(value).every((character, index) => {
    const glyphs = texts.map((text) => text.charAt(index));
    const countVotes = (candidate: string): number =>
      glyphs.filter((glyph) => isReadingOf(glyph, candidate)).length;
    const candidateGlyphs = /\d/.test(character)
      ? glyphs.filter((glyph) => /\d/.test(glyph))
      : glyphs;
    return countVotes(character) >= Math.max(minVoteCount, ...candidateGlyphs.map(countVotes));
  });
}
