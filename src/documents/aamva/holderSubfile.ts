/**
 * The PDF417 file structure of the AAMVA DL/ID Card Design Standard: a header, one designator per
 * subfile, then the subfiles. Real cards get the designators' offsets and lengths wrong, so
 * subfiles are located by their separators and types.
 */

interface HolderSubfile {
  iin: string;
  version: number;
  /** `DL`, `ID` or `EN` (enhanced licence). */
  type: string;
  /** The elements, with the separator after the last one when the payload has it. */
  body: string;
}

const HOLDER_TYPES = ['DL', 'ID', 'EN'];

// Scanners alter the characters before the file type. Older IINs lack the leading 6.
const HEADER = /^[^]{0,32}?(?:ANSI|AAMVA) *(36\d{3}|\d{6})(\d\d)\d*/;
// The second alternative is Alberta's designator, whose offset and length are binary.
const DESIGNATORS = /^(?:(?:[A-Z]{2}\d{4,})+|(DL|ID)[^]{0,16}?(?=\1))/;
// Some issuers do not repeat the type at the start of the first subfile.
const HOLDER_SUBFILE_START = /^\s*(?=D[A-D][A-Z])|(?:^|[\n\r])(DL|ID|EN)\s*(?=D[A-Z]{2})/;
// A jurisdiction's subfile starts with Z and can hold any text, including element IDs.
const NEXT_SUBFILE_START = /[\n\r](?:Z[A-Z]|(?:DL|ID|EN)D[A-D])/;

/** Returns null when `text` has no AAMVA header or, like a vehicle registration, no holder. */
export function findHolderSubfile(text: string): HolderSubfile | null {
  const header = HEADER.exec(text);
  if (header === null) return null;
  const afterHeader = text.slice(header[0].length);

  const subfiles = afterHeader.replace(DESIGNATORS, '');
  const start = HOLDER_SUBFILE_START.exec(subfiles);
  if (start === null) return null;
  const type = start[1] ?? afterHeader.slice(0, 2);
  if (!HOLDER_TYPES.includes(type)) return null;

  const remainder = subfiles.slice(start.index + start[0].length);
  const terminatorIndex = remainder.search(NEXT_SUBFILE_START);
  const body = terminatorIndex === -1 ? remainder : remainder.slice(0, terminatorIndex + 1);
  return { iin: header[1] ?? '', version: Number(header[2]), type, body };
}
