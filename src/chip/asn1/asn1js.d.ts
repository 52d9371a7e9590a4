/** The part of @lapo/asn1js that the reader uses. The package ships no types. */
declare module '@lapo/asn1js' {
  export class Stream {
    constructor(bytes: Uint8Array, position: number);
    pos: number;
    /** Returns the dotted identifier, followed by descriptive lines when it is a known one. */
    parseOID(start: number, end: number): string;
    /** Returns `YYYY-MM-DD hh:mm:ss UTC`. */
    parseTime(start: number, end: number, hasTwoDigitYear: boolean): string;
  }

  export class ASN1 {
    /** `skipEncapsulated` comes from the patch in `patches/`. */
    static decode(
      stream: Stream,
      offset: number,
      type: typeof ASN1,
      options: { maxDepth: number; skipEncapsulated: boolean },
    ): ASN1;
    /** Returns null for the indefinite form. */
    static decodeLength(stream: Stream): number | null;
    sub: ASN1[] | null;
    posStart(): number;
    posLen(): number;
    posContent(): number;
    posEnd(): number;
  }
}
