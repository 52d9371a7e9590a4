// The address and the physical description are never extracted.
const USED_IDS = [
  'DAA', // Full name (version 01)
  'DAB', // Surname (version 01)
  'DAC', // First name
  'DAJ', // State of the mailing address
  'DAO', // State of residence (version 01)
  'DAQ', // Document number
  'DBA', // Expiry date
  'DBB', // Birth date
  'DBC', // Sex
  'DBD', // Issue date
  'DCS', // Surname
  'DCT', // Given names (versions 02 and 03)
  'DDH', // 18th birthday
  'DDI', // 19th birthday
  'DDJ', // 21st birthday
] as const;

type ElementId = (typeof USED_IDS)[number];

/** Trimmed values by element ID. */
export type Elements = Partial<Record<ElementId, string>>;

const USED_IDS_BY_KEY = new Map(USED_IDS.map((id) => [computeIdKey(id, 0), id]));
const UNIQUE_IDS: ElementId[] = ['DAQ', 'DBB', 'DBA'];

const STANDARD_PREFIX = 'D';
// A jurisdiction's subfile can hold any text, including element IDs.
const JURISDICTION_PREFIX = 'Z';

// A number or name has no fixed length, so only a separator shows that it is complete.
const NUMBER_OR_NAME = /^D(?:A[ABCQ]|C[ST])/;
const PARTIAL_DATE = /^DB[AD]\d{0,7} *$/;

/**
 * Reads the LF-separated elements of `body` up to the first jurisdiction subfile. Returns null
 * when they are truncated, or when one of `UNIQUE_IDS` has conflicting values.
 */
export function readElements(body: string): Elements | null {
  const elements: Elements = {};
  let startIndex = 0;
  while (startIndex < body.length) {
    const prefix = body[startIndex];
    if (prefix === JURISDICTION_PREFIX) break;
    const separatorIndex = body.indexOf('\n', startIndex);
    const endIndex = separatorIndex === -1 ? body.length : separatorIndex;

    const id = USED_IDS_BY_KEY.get(computeIdKey(body, startIndex));
    if (prefix === STANDARD_PREFIX && id !== undefined) {
      const value = body.slice(startIndex + id.length, endIndex).trim();
      const previousValue = elements[id];
      if (previousValue === undefined) elements[id] = value;
      else if (previousValue !== value && UNIQUE_IDS.includes(id)) return null;
    }
    if (separatorIndex === -1 && isTruncated(body.slice(startIndex), elements)) return null;
    startIndex = endIndex + 1;
  }
  return elements;
}

/** Encodes an ID's second and third letters. Unlike a substring, this key allocates nothing. */
function computeIdKey(text: string, idIndex: number): number {
  return (text.charCodeAt(idIndex + 1) << 16) | text.charCodeAt(idIndex + 2);
}

/** Scanners also remove the terminator of a complete subfile, so its absence is not sufficient. */
function isTruncated(lastLine: string, elements: Elements): boolean {
  if (!lastLine.startsWith('D')) return false;
  return elements.DBA === undefined || NUMBER_OR_NAME.test(lastLine) || PARTIAL_DATE.test(lastLine);
}
