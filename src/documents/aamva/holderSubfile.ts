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
  /** The text from the subfile's first element to the end of the payload. */
  body: string;
}

const HOLDER_TYPES = ['DL', 'ID', 'EN'];

const HEADER = new RegExp(
  [
    // Scanners alter the control characters before the file type.
    /^[^]{0,32}?(?:ANSI|AAMVA) */,
    // The IIN, which lacks its leading 6 on older cards, the version and the subfile count.
    /(36\d{3}|\d{6})(\d\d)\d*/,
    // The first subfile type and the designators. Alberta's offset and length are binary.
    /([A-Z]{2})(?:\d{4,}(?:[A-Z]{2}\d{4,})*|[^]{0,16}?(?=DL|ID))/,
  ]
    .map((part) => part.source)
    .join(''),
);
// Some issuers do not repeat the type at the start of the first subfile.
const HOLDER_SUBFILE_START = /^\s*(?=D[A-D][A-Z])|(?:^|\n)(DL|ID|EN)\s*(?=D[A-Z]{2})/;

/** `text` is upper case with LF separators. Returns null when it has no header or no holder. */
export function findHolderSubfile(text: string): HolderSubfile | null {
  const header = HEADER.exec(text);
  if (header === null) return null;

  const subfiles = text.slice(header[0].length);
  const start = HOLDER_SUBFILE_START.exec(subfiles);
  if (start === null) return null;
  const type = start[1] ?? header[3] ?? '';
  if (!HOLDER_TYPES.includes(type)) return null;

  const body = subfiles.slice(start.index + start[0].length);
  return { iin: header[1] ?? '', version: Number(header[2]), type, body };
}
