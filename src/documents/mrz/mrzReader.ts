import type { CalendarDate } from '../calendarDate';
import type { ParsedDocument } from '../document';
import { isMrzLike, splitLines } from './ocr/frameLines';
import { readFrame, type Reading } from './ocr/readFrame';
import { isNewDocument, selectCurrentReadings } from './voting/documentIdentity';
import { electDocument } from './voting/electDocument';

type MrzFrameResult =
  /** The frame has no MRZ-like text. */
  | { status: 'absent' }
  /** `isNewDocument` is true when the frame shows a different document from the earlier frames. */
  | { status: 'pending'; isNewDocument: boolean }
  /** Two frames agree and every check digit passes. */
  | { status: 'confirmed'; document: ParsedDocument };

export interface MrzReader {
  addFrame(lines: readonly string[]): MrzFrameResult;
  /** For the caller's read timeout. Null when no passport or identity card was readable. */
  getBestDocument(): ParsedDocument | null;
}

const MAX_READING_COUNT = 8;

/** Reads one guest's document from the OCR lines of consecutive camera frames. */
export function createMrzReader(today: CalendarDate): MrzReader {
  // Newest first.
  let readings: Reading[] = [];
  let bestDocument: ParsedDocument | null = null;

  function addFrame(ocrLines: readonly string[]): MrzFrameResult {
    const lines = splitLines(ocrLines);
    const reading = readFrame(lines);
    if (reading === null) {
      return lines.some(isMrzLike)
        ? { status: 'pending', isNewDocument: false }
        : { status: 'absent' };
    }
    const earlierReadings = readings;
    readings = [reading, ...earlierReadings].slice(0, MAX_READING_COUNT);
    const election = electDocument(selectCurrentReadings(readings), today);
    bestDocument = election?.document ?? null;
    return election?.isConfirmed
      ? { status: 'confirmed', document: election.document }
      : { status: 'pending', isNewDocument: isNewDocument(reading, earlierReadings) };
  }

  return { addFrame, getBestDocument: () => bestDocument };
}
