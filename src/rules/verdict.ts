import type { Check, CheckId, CheckStatus } from '@/documents/document';

export type Verdict = 'green' | 'amber' | 'red';

export type ScanFlag =
  | 'banned'
  /** A ban matches only by number, or only by name and birth date. */
  | 'possibleBan'
  | 'vip'
  | 'passback'
  /** An admission tonight matches only by number, or only by name and birth date. */
  | 'possiblePassback'
  /** The ban and passback look-ups failed or were impossible. */
  | 'listsUnchecked'
  /** The log cannot be written, so it may lack an earlier admission of this document. */
  | 'writeFailed';

export const DENY_REASONS = [
  'underage',
  'expired',
  'banned',
  'suspectedFake',
  'intoxicated',
  'other',
] as const;

export type DenyReason = (typeof DENY_REASONS)[number];

type RefusalCause = Exclude<DenyReason, 'intoxicated' | 'other'>;

/** Decides every colour that the app shows. */
export function computeVerdict(checks: Check[], flags: ScanFlag[]): Verdict {
  if (findRefusalCause(checks, flags) !== null) return 'red';
  if (flags.some((flag) => flag !== 'vip')) return 'amber';

  // A valid chip signature overrides the format checks, but never age or expiry.
  const decisiveChecks = hasStatus(checks, 'chipSignature', 'pass')
    ? checks.filter(({ id }) => id === 'age' || id === 'expiry')
    : checks;
  return decisiveChecks.every(({ status }) => status === 'pass') ? 'green' : 'amber';
}

/** Returns the most important reason for a red verdict, or null when there is none. */
export function findRefusalCause(checks: Check[], flags: ScanFlag[]): RefusalCause | null {
  if (flags.includes('banned')) return 'banned';
  if (hasStatus(checks, 'age', 'fail')) return 'underage';
  if (hasStatus(checks, 'chipSignature', 'fail')) return 'suspectedFake';
  if (hasStatus(checks, 'expiry', 'fail')) return 'expired';
  return null;
}

function hasStatus(checks: Check[], id: CheckId, status: CheckStatus): boolean {
  return checks.some((check) => check.id === id && check.status === status);
}
