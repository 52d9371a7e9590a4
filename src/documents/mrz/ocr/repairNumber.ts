import { normalizeDocumentNumber } from '@/documents/documentNumber';

import type { MrzFields } from '../layouts';
import { hasValidNumber } from '../numberField';
import { convertToDigits } from './homoglyphs';
import { applyNumberFormats } from './numberFormats';

const MISREAD_FILLERS = /[<ceks][<CEKSceks]*$/;

/**
 * Returns the valid candidate with the fewest changes, or the number field as read when there is
 * none or a tie. The candidates are few, because a wrong one passes its check digit 1 time in 10.
 */
export function repairNumber(fields: MrzFields): string {
  const checkDigit = convertToDigits(fields.number.slice(-1)).replace(/[A-Za-z]/, '<');
  const columns = fields.number.slice(0, -1);
  const asRead = columns.toUpperCase();
  const padded = columns.replace(MISREAD_FILLERS, '').toUpperCase().padEnd(columns.length, '<');
  const validCandidates = [
    ...applyNumberFormats(columns, fields.issuer || fields.nationality),
    // `OO` for `00` can leave the check digit valid.
    padded.replace(/OO/g, '00'),
    asRead,
    asRead.replace(/O/g, '0'),
    asRead.replace(/[OSB]/g, convertToDigits),
  ].filter((candidate) => hasValidNumber({ ...fields, number: candidate + checkDigit }));

  const changeCounts = validCandidates.map((candidate) => countChanges(asRead, candidate));
  const nearest = validCandidates.filter(
    (_, index) => changeCounts[index] === Math.min(...changeCounts),
  );
  const [best = asRead] = nearest;
  const isUnique = nearest.every((candidate) => countChanges(best, candidate) === 0);
  return (isUnique ? best : asRead) + checkDigit;
}

/** Counts only the differences that change the document hash, which `O` for `0` does not. */
function countChanges(first: string, second: string): number {
  const normalize = (character: string): string => normalizeDocumentNumber(character, 'td3');
  return Array.from(first).filter(
    (character, index) =>
      character !== second[index] && normalize(character) !== normalize(second.charAt(index)),
  ).length;
}
