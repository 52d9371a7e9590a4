/** Trimmed values by three-letter element ID. */
export type Elements = ReadonlyMap<string, string>;

const ID_LENGTH = 3;

// An ID counts only after a separator: DACOSTA and DAJANA are names. The address and the
// physical description are never extracted.
const USED_ELEMENT = /[\n\r]D(?:A[ABCJOQ]|B[ABCD]|C[ST]|D[HIJ])[^\n\r]*/g;

// Number, birth date and expiry.
const UNIQUE_IDS = ['DAQ', 'DBB', 'DBA'];

// A number or name has no fixed length, so only a separator shows that it is complete.
const NUMBER_OR_NAME = /^D(?:A[ABCQ]|C[ST])/;
const PARTIAL_DATE = /^D(?:B[ABD]|D[HIJ])(?!\d\d-?\d\d-?\d{4}|NONE)/;

/** Returns null when `body` is truncated or has conflicting values for one of `UNIQUE_IDS`. */
export function readElements(body: string): Elements | null {
  const elements = new Map<string, string>();
  for (const match of `\n${body}`.match(USED_ELEMENT) ?? []) {
    const id = match.slice(1, 1 + ID_LENGTH);
    const value = match.slice(1 + ID_LENGTH).trim();
    const previousValue = elements.get(id);
    if (previousValue === undefined) elements.set(id, value);
    else if (previousValue !== value && UNIQUE_IDS.includes(id)) return null;
  }
  return isTruncated(body, elements) ? null : elements;
}

/** Scanners also remove the terminator of a complete subfile, so its absence is not sufficient. */
function isTruncated(body: string, elements: Elements): boolean {
  if (body.endsWith('\r') || body.endsWith('\n')) return false;
  const separatorIndex = Math.max(body.lastIndexOf('\n'), body.lastIndexOf('\r'));
  const lastElement = body.slice(separatorIndex + 1);
  if (!lastElement.startsWith('D')) return false;
  return !elements.has('DBA') || NUMBER_OR_NAME.test(lastElement) || PARTIAL_DATE.test(lastElement);
}
