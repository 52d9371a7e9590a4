import type { CalendarDate } from '../calendarDate';
import type { ParsedDocument } from '../document';
import { buildDocument } from './buildDocument';
import { type MrzLayout, splitFields } from './layouts';

const LAYOUTS_BY_LENGTH: Record<number, MrzLayout> = { 90: 'td1', 72: 'td2', 88: 'td3' };

// Columns 11 to 13 of the second line are digits, where TD2 has the nationality.
const FRENCH_LEGACY_CARD = /^IDFRA.{41}\d{3}.{23}$/;

/**
 * Parses an exact MRZ without line breaks, as in a chip's DG1, and repairs nothing.
 * Returns null for a visa, a driving licence or text that is no MRZ.
 */
export function parseMrz(text: string, today: CalendarDate): ParsedDocument | null {
  const layout = FRENCH_LEGACY_CARD.test(text) ? 'frenchLegacy' : LAYOUTS_BY_LENGTH[text.length];
  if (layout === undefined || /[^A-Z0-9<]/.test(text)) return null;
  return buildDocument(splitFields(text, layout), today);
}
