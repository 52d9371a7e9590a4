import type { ParsedDocument } from '@/documents/document';

export type ChipProgress =
  | { stage: 'unlocking' }
  /** `fraction` runs from 0 to 1 over all files and never decreases. */
  | { stage: 'reading'; fraction: number };

type InvalidCause =
  /** A data group hash differs, or a mandatory group is not signed. */
  | 'dataAltered'
  /** The SOD signature or the signer certificate's signature is wrong. */
  | 'signatureWrong'
  | 'countryMismatch'
  /** The number, birth date or expiry in DG1 differs from the scanned MRZ. */
  | 'printedDataMismatch'
  /** Active or Chip Authentication failed, or its signed key file was removed. */
  | 'cloned';

type UnknownCause =
  | 'issuerUnknown'
  /** An unsupported algorithm, an unparsable structure or an implausible signing time. */
  | 'unverifiable'
  | 'cloneCheckInconclusive'
  /** DG1 differs from the scanned MRZ only in fields that have no check digit. */
  | 'printedTextDiffers';

export type SignatureOutcome =
  | { status: 'valid' }
  | { status: 'invalid'; cause: InvalidCause }
  | { status: 'unknown'; cause: UnknownCause };

/** `original` requires a key that passive authentication has authenticated. */
export type CloneCheck = 'original' | 'cloned' | 'notOffered' | 'inconclusive';

export interface ChipReport {
  outcome: SignatureOutcome;
  /** DG1, or null when it cannot be parsed. Authentic only when the outcome is valid. */
  document: ParsedDocument | null;
  matchesPrintedData: boolean;
  cloneCheck: CloneCheck;
}
