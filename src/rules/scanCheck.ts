import type { Check } from '@/documents/document';

/** Why an age or expiry check is `unknown`. */
export type UncertaintyCause =
  | 'birthDateIncomplete'
  | 'birthDateUnreliable'
  | 'ageImplausible'
  | 'expiryMissing'
  | 'expiryDayMissing'
  | 'expiryUnreliable'
  | 'clockMovedBack';

export interface ScanCheck extends Check {
  cause?: UncertaintyCause;
}
