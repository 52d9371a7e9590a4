import { isStandardWidth, removeSpaces } from './normalizeLines';
import { findBest } from './scoring';

/** A candidate for one printed line of the MRZ: one OCR line, or several joined. */
export interface Row {
  text: string;
  textWithSpaces: string;
  lineIndexes: number[];
}

export interface RowMatch {
  score: number;
  /** False when the row could be a fragment of another line or ordinary text. */
  isComplete: boolean;
}

const MAX_FRAGMENT_COUNT = 16;
const MAX_FRAGMENTS_PER_ROW = 4;
const MIN_JOINED_LENGTH = 15;
const MAX_JOINED_LENGTH = 48;

/** Lists each line, each run of consecutive lines, and each other pair that has a standard width. */
export function listRows(lines: readonly string[]): Row[] {
  const fragments = lines.slice(-MAX_FRAGMENT_COUNT).map((line, index) => ({
    text: removeSpaces(line),
    textWithSpaces: line,
    lineIndexes: [index],
  }));
  const rows = [...fragments];
  for (let count = 2; count <= MAX_FRAGMENTS_PER_ROW; count++) {
    for (let start = 0; start + count <= fragments.length; start++) {
      const row = fragments.slice(start, start + count).reduce(joinRows);
      if (row.text.length >= MIN_JOINED_LENGTH && row.text.length <= MAX_JOINED_LENGTH)
        rows.push(row);
    }
  }
  fragments.forEach((left, index) => {
    for (const right of fragments) {
      const isListed = right === left || right === fragments[index + 1];
      if (!isListed && isStandardWidth(left.text.length + right.text.length))
        rows.push(joinRows(left, right));
    }
  });
  return rows;
}

/**
 * Returns the highest-scoring result of `parseRow` and the rows that share no line with it.
 * Returns null when one of those rows is a complete match too: the frame then shows two documents.
 */
export function selectRow<Line extends RowMatch>(
  rows: readonly Row[],
  parseRow: (row: Row) => Line | null,
): { line: Line; remainingRows: Row[] } | null {
  const matches = rows.flatMap((row) => {
    const line = parseRow(row);
    return line === null ? [] : [{ row, line }];
  });
  const best = findBest(matches, ({ line }) => line.score);
  if (
    best === undefined ||
    matches.some(({ row, line }) => line.isComplete && areDisjoint(row, best.row))
  )
    return null;
  return { line: best.line, remainingRows: rows.filter((row) => areDisjoint(row, best.row)) };
}

/** Scores from 0 to 2 the evidence that `row` is a whole line of `width` columns. */
export function scoreRowWidth({ text }: Row, width: number): number {
  if (text.length === width) return 2;
  return text.includes('<<<') ? 1 : 0;
}

function joinRows(left: Row, right: Row): Row {
  return {
    text: left.text + right.text,
    textWithSpaces: left.textWithSpaces + right.textWithSpaces,
    lineIndexes: left.lineIndexes.concat(right.lineIndexes),
  };
}

function areDisjoint(first: Row, second: Row): boolean {
  return !first.lineIndexes.some((index) => second.lineIndexes.includes(index));
}
