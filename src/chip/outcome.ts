import type { Verification } from './crypto/verification';
import type { SignatureOutcome } from './report';

export const UNVERIFIABLE: SignatureOutcome = { status: 'unknown', cause: 'unverifiable' };

export const SIGNATURE_OUTCOMES: Record<Verification, SignatureOutcome> = {
  valid: { status: 'valid' },
  invalid: { status: 'invalid', cause: 'signatureWrong' },
  unsupported: UNVERIFIABLE,
};

/** Returns the first invalid outcome, or else the first unknown one, or else valid. */
export function combineOutcomes(outcomes: SignatureOutcome[]): SignatureOutcome {
  const invalid = outcomes.find(({ status }) => status === 'invalid');
  const unknown = outcomes.find(({ status }) => status === 'unknown');
  return invalid ?? unknown ?? { status: 'valid' };
}
