import type { FileFailure } from './files/fileReader';
import type { SecurityInfo } from './files/securityInfos';

/** Files exactly as read, because their hashes cover the stored encoding. */
export interface SignedFiles {
  sod: Uint8Array;
  /** By data group number. */
  dataGroups: Map<number, Uint8Array>;
  /** DG14 or DG15, when the SOD lists it and the chip did not deliver it. */
  unreadGroups: Map<number, FileFailure>;
}

/** The chip's answer when asked to prove that it holds its private key. */
export type KeyProof =
  | { type: 'notOffered' }
  /** The chip refused, or its key or protocol is unsupported. */
  | { type: 'inconclusive' }
  | { type: 'activeAuthentication'; challenge: Uint8Array; signature: Uint8Array }
  | { type: 'chipAuthentication'; isProven: boolean };

/** Everything that needs the tag. None of it is verified. */
export interface ChipData extends SignedFiles {
  /** From the unsigned EF.CardAccess. */
  paceInfos: SecurityInfo[];
  keyProof: KeyProof;
}
