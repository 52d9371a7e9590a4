import type { ChipReport } from '@/chip/report';
import type { ParsedDocument } from '@/documents/document';
import type { ScanRecord } from '@/storage/scanRecords';

import type { GuestLookup } from './lookUpGuest';

export interface ChipResult extends ChipReport {
  /** A data URI, or null when the photo cannot be decoded. */
  portraitUri: string | null;
}

/** One guest's scan while its Result is open or can be reopened. Only `record` is stored. */
export interface Scan {
  document: ParsedDocument;
  record: ScanRecord;
  /** Null when the look-up failed. */
  guest: GuestLookup | null;
  chip: ChipResult | null;
}
