import * as v from 'valibot';

import { loadBundledCscaSet } from '@/chip/bundledCscaSet';
import { verifySecurityObject } from '@/chip/passive/verifySecurityObject';
import { parseAamva } from '@/documents/aamva/parseAamva';
import { type CalendarDate, getLocalDate } from '@/documents/calendarDate';
import { getExactDate, type ParsedDocument } from '@/documents/document';
import { createMrzReader } from '@/documents/mrz/mrzReader';

const REPEATED_FRAME_COUNT = 4;

const inputSchema = v.object({
  referenceDate: v.nullish(v.pipe(v.string(), v.isoDate('must be a date as YYYY-MM-DD'))),
  payload: v.optional(v.string('must be a string')),
  frames: v.optional(v.array(v.array(v.string()), 'must be an array of string arrays')),
  lines: v.optional(v.array(v.string(), 'must be an array of strings')),
  sod: v.optional(v.string('must be a base64 string')),
});

/** Returns the output object for one line of JSON, or `{ error }` when the line is malformed. */
export async function inspectLine(line: string, now: Date): Promise<object> {
  let json: unknown;
  try {
    json = JSON.parse(line);
  } catch {
    // The parser's own message quotes the input, which can hold a document number.
    return { error: 'The line is not valid JSON' };
  }
  const input = v.safeParse(inputSchema, json, { message: 'has the wrong type' });
  if (!input.success) return { error: v.summarize(input.issues) };

  const { referenceDate, payload, frames, lines, sod } = input.output;
  const today = referenceDate ?? getLocalDate(now);
  if (payload !== undefined) return describeDocument(parseAamva(payload, today));
  if (frames !== undefined) return describeDocument(readFrames(frames, today));
  if (lines !== undefined) {
    return describeDocument(readFrames(Array<string[]>(REPEATED_FRAME_COUNT).fill(lines), today));
  }
  if (sod !== undefined) {
    const bytes = new Uint8Array(Buffer.from(sod, 'base64'));
    return { signatureStatus: verifySecurityObject(bytes, await loadBundledCscaSet()).status };
  }
  return { error: 'The line must have one of the keys payload, frames, lines or sod' };
}

function readFrames(frames: string[][], today: CalendarDate): ParsedDocument | null {
  const reader = createMrzReader(today);
  for (const frame of frames) {
    const result = reader.addFrame(frame);
    if (result.status === 'confirmed') return result.document;
  }
  return reader.getBestDocument();
}

function describeDocument(document: ParsedDocument | null): object {
  if (document === null) return { document: null };
  const { kind, issuer, givenName, surname, docNumber, checks } = document;
  const dob = getExactDate(document.dob);
  const expiry = document.expiry?.latest ?? null;
  return { document: { kind, issuer, givenName, surname, dob, expiry, docNumber, checks } };
}
