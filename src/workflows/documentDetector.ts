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

interface Observation<Subject> {
  subject: Subject;
  /** Null from a camera start until its first frame. */
  seenAt: Date | null;
}

/** Turns the camera's stream of barcodes and text frames into one detection per document. */
export class DocumentDetector {
  private mrzAttempt: { reader: MrzReader; startedAt: Date } | null = null;
  private lastDocument: Observation<ParsedDocument> | null = null;
  private lastUnreadablePayload: Observation<string> | null = null;
  private hasUnreportedPayload = false;
  private hasSeenRepeat = false;

  addBarcode(payload: string, now: Date): Detection {
    const document = parseAamva(payload, getLocalDate(now));
    if (document !== null) return this.reportDocument(document, now);

    // Some national ID cards have a PDF417 code beside the MRZ, so the next text frame decides.
    if (this.lastUnreadablePayload?.subject !== payload) this.hasUnreportedPayload = true;
    this.lastUnreadablePayload = { subject: payload, seenAt: now };
    return this.describeView();
  }

  addTextFrame(lines: string[], now: Date): Detection {
    const reader = this.mrzAttempt?.reader ?? createMrzReader(getLocalDate(now));
    const result = reader.addFrame(lines);
    if (result.status === 'pending' && (this.mrzAttempt === null || result.isNewDocument)) {
      this.mrzAttempt = { reader, startedAt: now };
    }
    const hasTimedOut = getElapsedMs(this.mrzAttempt?.startedAt ?? now, now) >= READ_TIMEOUT_MS;
    const isFinal = result.status === 'confirmed' || hasTimedOut;
    const document = reader.getBestDocument();
    if (document !== null && (isFinal || this.isRepeat(document))) {
      return this.reportDocument(document, now);
    }

    // Only a frame without the subject shows that it has left, however slowly frames arrive.
    this.lastDocument = expireObservation(this.lastDocument, now);
    this.lastUnreadablePayload = expireObservation(this.lastUnreadablePayload, now);
    if (this.mrzAttempt === null) return this.endAttempt(this.hasUnreportedPayload);
    return hasTimedOut ? this.endAttempt(result.status === 'pending') : this.describeView();
  }

  /** Call when the camera starts. Time without frames does not count as time out of view. */
  restartDetection(): void {
    this.endAttempt(false);
    this.hasSeenRepeat = false;
    if (this.lastDocument !== null) this.lastDocument.seenAt = null;
    if (this.lastUnreadablePayload !== null) this.lastUnreadablePayload.seenAt = null;
  }

  /** Lets the document in view be read again. */
  clearLastDocument(): void {
    this.lastDocument = null;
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

/** Returns null once the subject has been out of view for `OUT_OF_VIEW_MS`. */
function expireObservation<Subject>(
  observation: Observation<Subject> | null,
  now: Date,
): Observation<Subject> | null {
  if (observation === null) return null;
  const seenAt = observation.seenAt ?? now;
  return getElapsedMs(seenAt, now) < OUT_OF_VIEW_MS ? { ...observation, seenAt } : null;
}

/** Absolute, so that a clock that moves back cannot suspend a timeout. */
function getElapsedMs(start: Date, now: Date): number {
  return Math.abs(now.getTime() - start.getTime());
}
