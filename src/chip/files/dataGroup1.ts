import type { CalendarDate } from '@/documents/calendarDate';
import type { ParsedDocument } from '@/documents/document';
import { parseMrz } from '@/documents/mrz/parseMrz';

import { decodeTlv, getDescendant } from '../asn1/tlv';
import { decodeLatin1 } from '../bytes';
import { tryOrNull } from '../tryOrNull';

export const MRZ_TAG = 0x5f1f;

/** Returns null when the file holds no MRZ. */
export function parseDataGroup1(
  dataGroup1: Uint8Array,
  today: CalendarDate,
): ParsedDocument | null {
  return tryOrNull(() => {
    const mrz = getDescendant(decodeTlv(dataGroup1), MRZ_TAG);
    return parseMrz(decodeLatin1(mrz.value), today);
  });
}
