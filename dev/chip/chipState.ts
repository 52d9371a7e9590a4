import type { SecureMessaging } from '@/chip/apdu/secureMessaging';

export interface ChipState {
  /** The keys for the next command. Null until access control succeeds. */
  messaging: SecureMessaging | null;
  isApplicationSelected: boolean;
  selectedFile: Uint8Array | undefined;
}

export const ERROR_STATUS = {
  authenticationFailed: 0x6300,
  wrongLength: 0x6700,
  accessDenied: 0x6982,
  noFileSelected: 0x6986,
  referenceNotFound: 0x6a88,
  offsetOutsideFile: 0x6b00,
  instructionUnsupported: 0x6d00,
};
