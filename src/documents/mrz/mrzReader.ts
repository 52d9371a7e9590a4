import type { CalendarDate } from '../calendarDate';
import type { ParsedDocument } from '../document';
import { parseMrz } from './parseMrz';

export type MrzFrameResult =
  | { status: 'absent' }
  | { status: 'pending'; isNewDocument: boolean }
  | { status: 'confirmed'; document: ParsedDocument };

export interface MrzReader {
  addFrame(lines: readonly string[]): MrzFrameResult;
  getBestDocument(): ParsedDocument | null;
}

export function createMrzReader(today: CalendarDate): MrzReader {
  let previousText = '';
  return {
    addFrame(lines) {
      const text = lines.filter((line) => /^[A-Z0-9<]{30,44}$/.test(line)).join('');
      if (!text.includes('<')) return { status: 'absent' };
      const isRepeated = text === previousText;
      const isNewDocument = !isRepeated && previousText !== '';
      previousText = text;
      const document = parseMrz(text, today);
      return isRepeated && document?.checks.every(({ status }) => status !== 'fail')
        ? { status: 'confirmed', document }
        : { status: 'pending', isNewDocument };
    },
    getBestDocument: () => parseMrz(previousText, today),
  };
}
