/** Response APDUs (ISO 7816-4, section 5). */
export interface Response {
  data: Uint8Array;
  /** SW1 in the high byte and SW2 in the low byte. */
  status: number;
  /** True when a verified MAC covers `data` and `status`. */
  isProtected: boolean;
}

export const STATUS = {
  success: 0x9000,
  endOfFile: 0x6282,
  secureMessagingIncorrect: 0x6988,
  fileNotFound: 0x6a82,
};

export const SW1 = { moreData: 0x61, authenticationFailed: 0x63, wrongResponseLength: 0x6c };

export function splitStatus(status: number): { sw1: number; sw2: number } {
  return { sw1: status >> 8, sw2: status & 0xff };
}
