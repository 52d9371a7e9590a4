/** `invalid` is proof of a wrong signature. `unsupported` is a limit of this reader. */
export type Verification = 'valid' | 'invalid' | 'unsupported';

/** Verifies alternatives, such as encodings of one signature, and stops at the first valid one. */
export function verifyAny<Candidate>(
  candidates: Candidate[],
  verifyCandidate: (candidate: Candidate) => Verification,
): Verification {
  let result: Verification = 'unsupported';
  for (const candidate of candidates) {
    const verification = verifyCandidate(candidate);
    if (verification === 'valid') return 'valid';
    if (verification === 'invalid') result = 'invalid';
  }
  return result;
}
