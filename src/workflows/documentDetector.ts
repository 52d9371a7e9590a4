import { parseAamva } from '@/documents/aamva/parseAamva';
import { getLocalDate } from '@/documents/calendarDate';
import type { ParsedDocument } from '@/documents/document';
import { createMrzReader, type MrzReader } from '@/documents/mrz/mrzReader';
import { isSameDocument } from '@/rules/sameDocument';

const READ_TIMEOUT_MS = 3000;
const OUT_OF_VIEW_MS = 3000;

export type Detection =
  | { type: 'nothing' }
  /** MRZ-like text is in view, and its frames do not agree yet. */
  | { type: 'reading' }
  /** The previous document is still in view. */
  | { type: 'repeat' }
  | { type: 'unreadable' }
  | { type: 'document'; document: ParsedDocument };

interface Sighting<Subject> {
  subject: Subject;
  seenAt: Date;
}

/** Turns the camera's stream of barcodes and text frames into one detection per document. */
export class DocumentDetector {
  private mrzAttempt: { reader: MrzReader; startedAt: Date } | null = null;
  private lastDocument: Sighting<ParsedDocument> | null = null;
  private lastUnreadablePayload: Sighting<string> | null = null;
  private hasUnreportedPayload = false;
  private hasSeenRepeat = false;

  addBarcode(payload: string, now: Date): Detection {
    this.expireSightings(now);
    const document = parseAamva(payload, getLocalDate(now));
    if (document !== null) return this.reportDocument(document, now);

    // Some national ID cards have a PDF417 code beside the MRZ, so the next text frame decides.
    if (this.lastUnreadablePayload?.subject !== payload) this.hasUnreportedPayload = true;
    this.lastUnreadablePayload = { subject: payload, seenAt: now };
    return this.describeView();
  }

  addTextFrame(lines: string[], now: Date): Detection {
    this.expireSightings(now);
    const reader = this.mrzAttempt?.reader ?? createMrzReader(getLocalDate(now));
    const result = reader.addFrame(lines);
    if (result.status === 'confirmed') return this.reportDocument(result.document, now);
    if (result.status === 'pending' && (this.mrzAttempt === null || result.isNewDocument)) {
      this.mrzAttempt = { reader, startedAt: now };
    }
    if (this.mrzAttempt === null) return this.endAttempt(this.hasUnreportedPayload);

    const document = reader.getBestDocument();
    const hasTimedOut = getElapsedMs(this.mrzAttempt.startedAt, now) >= READ_TIMEOUT_MS;
    if (document !== null && (hasTimedOut || this.isRepeat(document))) {
      return this.reportDocument(document, now);
    }
    return hasTimedOut ? this.endAttempt(result.status === 'pending') : this.describeView();
  }

  /** Call when the camera starts. Time without a camera does not count as time out of view. */
  restart(now: Date): void {
    this.endAttempt(false);
    this.hasSeenRepeat = false;
    if (this.lastDocument !== null) this.lastDocument.seenAt = now;
    if (this.lastUnreadablePayload !== null) this.lastUnreadablePayload.seenAt = now;
  }

  /** Returns the previous document until it has been out of view for `OUT_OF_VIEW_MS`. */
  getLastDocument(): ParsedDocument | null {
    return this.lastDocument?.subject ?? null;
  }

  private expireSightings(now: Date): void {
    if (isOutOfView(this.lastDocument, now)) this.lastDocument = null;
    if (isOutOfView(this.lastUnreadablePayload, now)) this.lastUnreadablePayload = null;
  }

  private isRepeat(document: ParsedDocument): boolean {
    return this.lastDocument !== null && isSameDocument(this.lastDocument.subject, document);
  }

  private reportDocument(document: ParsedDocument, now: Date): Detection {
    this.endAttempt(false);
    this.hasSeenRepeat = this.isRepeat(document);
    if (this.lastDocument !== null && this.hasSeenRepeat) {
      this.lastDocument.seenAt = now;
      return { type: 'repeat' };
    }
    this.lastDocument = { subject: document, seenAt: now };
    return { type: 'document', document };
  }

  private endAttempt(isUnreadable: boolean): Detection {
    this.mrzAttempt = null;
    this.hasUnreportedPayload = false;
    return isUnreadable ? { type: 'unreadable' } : this.describeView();
  }

  /** Barcodes and text frames alternate, so the view depends on the state and not on one event. */
  private describeView(): Detection {
    if (this.hasSeenRepeat && this.lastDocument !== null) return { type: 'repeat' };
    return { type: this.mrzAttempt === null ? 'nothing' : 'reading' };
  }
}

function isOutOfView(sighting: Sighting<unknown> | null, now: Date): boolean {
  return sighting !== null && getElapsedMs(sighting.seenAt, now) >= OUT_OF_VIEW_MS;
}

/** Absolute, so that a clock that moves back cannot suspend a timeout. */
function getElapsedMs(start: Date, now: Date): number {
  return Math.abs(now.getTime() - start.getTime());
}
