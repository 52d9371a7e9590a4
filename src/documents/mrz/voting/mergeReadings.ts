import { FIELD_WIDTHS, type MrzFieldName, type MrzFields } from '../layouts';
import { getFullNumber, hasValidNumber } from '../numberField';
import { countMismatches } from '../ocr/homoglyphs';
import type { Reading } from '../ocr/readFrame';
import { findBest } from '../ocr/scoring';
import { hasValidComposite } from '../verifyCheckDigits';
import { isValidDate } from './documentIdentity';
import { electName } from './electName';

const DIGITS = Array.from('0123456789');
// One valid reading outweighs three identical invalid ones, but not four.
const VALID_VOTE_WEIGHT = 3.5;

/** Elects each field by vote. Returns null until a frame has shown the number and the name. */
export function mergeReadings(readings: readonly Reading[]): MrzFields | null {
  const number = electNumber(readings);
  // Only frames with that number supply values, so a twin's frames contribute no name or date.
  const sources = readings.filter((reading) => showsNumber(reading, number));
  const numberFields = findBest(
    sources.map(({ fields }) => fields).filter((fields) => getFullNumber(fields) === number),
    // Without the first line, a frame's layout is a guess.
    ({ documentCode }) => documentCode.length,
  );
  const printedWords = sources.flatMap((reading) => reading.printedWords);
  const name = electName(listValues(sources, 'name'), printedWords);
  if (number === '' || numberFields === undefined || name === '') return null;

  const nationalities = listValues(readings, 'nationality');
  const fields = {
    ...numberFields,
    documentCode: electValue(sources, 'documentCode'),
    issuer: electValue(sources, 'issuer', (issuer) => nationalities.includes(issuer)),
    name: name.padEnd(FIELD_WIDTHS[numberFields.layout].name, '<'),
    givenNames: electValue(sources, 'givenNames'),
    sex: electValue(sources, 'sex', (sex) => sex === 'M' || sex === 'F'),
    birthDate: electValue(sources, 'birthDate', isValidDate),
    expiryDate: electValue(sources, 'expiryDate', isValidDate),
  };
  return electComposite(fields, readings);
}

function electNumber(readings: readonly Reading[]): string {
  const candidates = readings.map(({ fields }) => fields).filter(({ number }) => number !== '');
  const numbers = candidates.map(getFullNumber);
  const best = findBest(candidates, (fields) => {
    const voteCount = numbers.filter((number) => number === getFullNumber(fields)).length;
    return voteCount * (hasValidNumber(fields) ? VALID_VOTE_WEIGHT : 1);
  });
  return best === undefined ? '' : getFullNumber(best);
}

function showsNumber({ fields, glyphs }: Reading, number: string): boolean {
  return getFullNumber(fields) === number || countMismatches(getFullNumber(glyphs), number) === 0;
}

function electValue(
  readings: readonly Reading[],
  fieldName: MrzFieldName,
  isValid?: (value: string) => boolean,
): string {
  const getScore = (value: string): number =>
    countVotes(readings, fieldName, value) * (isValid?.(value) ? VALID_VOTE_WEIGHT : 1);
  return findBest([...new Set(listValues(readings, fieldName))], getScore) ?? '';
}

/** Tries each frame's optional data with the composite digit that has the most votes. */
function electComposite(fields: MrzFields, readings: readonly Reading[]): MrzFields {
  const voteCounts = DIGITS.map((digit) => countVotes(readings, 'compositeCheckDigit', digit));
  const leadingDigits = DIGITS.filter(
    (_, index) => voteCounts[index] === Math.max(1, ...voteCounts),
  );
  const validFields = readings
    .flatMap(({ fields: { optionalData, secondOptionalData } }) =>
      leadingDigits.map((compositeCheckDigit) => ({
        ...fields,
        optionalData,
        secondOptionalData,
        compositeCheckDigit,
      })),
    )
    // Optional data holds the end of a long number, which must stay as elected.
    .find(
      (candidate) =>
        getFullNumber(candidate) === getFullNumber(fields) && hasValidComposite(candidate),
    );
  return validFields ?? { ...fields, compositeCheckDigit: leadingDigits[0] ?? '' };
}

function listValues(readings: readonly Reading[], fieldName: MrzFieldName): string[] {
  return readings.map(({ fields }) => fields[fieldName]).filter((value) => value !== '');
}

function countVotes(readings: readonly Reading[], fieldName: MrzFieldName, value: string): number {
  return readings.filter(({ glyphs }) => countMismatches(glyphs[fieldName], value) === 0).length;
}
