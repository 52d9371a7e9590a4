import type { CscaSet } from './cscaSet';

/** The import is dynamic, so that the certificates are evaluated only when a chip check starts. */
export async function loadBundledCscaSet(): Promise<CscaSet> {
  const certificates = await import('@assets/csca/certificates.json');
  return certificates.default;
}
