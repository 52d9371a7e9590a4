// Four digits, also when separators divide them as in 12-34 or 123 456.
const DIGIT_RUN = /\d(?:[\s./-]?\d){3}/;

/** A picture of a document would store its number, so a photo with a run of digits is refused. */
export function containsDigitRun(textLines: string[]): boolean {
  return textLines.some((line) => DIGIT_RUN.test(line));
}
