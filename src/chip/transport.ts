/** Sends one command APDU and resolves to the response data followed by SW1 and SW2. */
export type Transceive = (command: Uint8Array) => Promise<Uint8Array>;

/** Why a chip check ended with no result. None of these is evidence against the document. */
export type ChipErrorCode =
  /** The tag left the field, or a response was corrupted in transit. */
  | 'connectionLost'
  /** The chip rejected the password from the MRZ. */
  | 'accessDenied'
  /** No tag answered, or the tag is not an ICAO 9303 document. */
  | 'noChip'
  /** The chip needs an unimplemented protocol, denies its files or exceeds a size limit. */
  | 'unreadable'
  /** The user or the app ended the NFC session. */
  | 'cancelled';

export class ChipError extends Error {
  readonly code: ChipErrorCode;

  constructor(code: ChipErrorCode, message: string) {
    super(message);
    this.name = 'ChipError';
    this.code = code;
  }
}
