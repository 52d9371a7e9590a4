import { findBest } from './scoring';

const FILLER_RUN = /[<a-z][<KSCEa-z]*[<a-z]|</g;

// The alternatives: a field of only fillers, a run after two intact fillers, a run after one.
const TRAILING_FILLER_RUN =
  /^[KSCEXR456]{0,2}[<KSE][<KSCEXRa-z456]{5,}$|<<[<A-Za-z0456]*$|[<a-z][<KSCEa-z]*$/;

/** OCR drops and adds fillers, so the longest filler run absorbs any difference from `width`. */
export function fitToWidth(text: string, width: number): string {
  if (text.length === width) return text;
  const run = findBest(text.match(FILLER_RUN) ?? [], ({ length }) => length);
  const resized =
    run === undefined
      ? text
      : text.replace(run, '<'.repeat(Math.max(1, run.length + width - text.length)));
  return resized.padEnd(width, '<').slice(0, width);
}

/** Replaces the misread fillers in the run that ends `field`. */
export function repairTrailingFillers(field: string): string {
  return field.replace(TRAILING_FILLER_RUN, '').padEnd(field.length, '<');
}
