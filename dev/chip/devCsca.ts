import { fromByteArray as encodeBase64 } from 'base64-js';

import type { CscaSet } from '@/chip/cscaSet';

import { buildCertificate } from './buildCertificate';
import type { Signer } from './buildSignedData';
import { getDevKey, type SigningKey } from './signingKey';

const COUNTRIES = ['CA', 'DE', 'ES', 'FR', 'GB', 'IE', 'IT', 'NL', 'SE', 'US'];
const CSCA_KEY_LABEL = 'csca';

/** The trust anchors of the simulated chip. Their private key is public, so never bundle them. */
export function createDevCscaSet(key: SigningKey = getDevKey(CSCA_KEY_LABEL)): CscaSet {
  return Object.fromEntries(
    COUNTRIES.map((country) => {
      const certificate = buildCertificate({ country, subjectKey: key, issuerKey: key });
      return [country, [encodeBase64(certificate)]];
    }),
  );
}

export function createDocumentSigner(
  country: string,
  issuerKey: SigningKey = getDevKey(CSCA_KEY_LABEL),
  key: SigningKey = getDevKey('document signer'),
): Signer {
  return { key, certificates: [buildCertificate({ country, subjectKey: key, issuerKey })] };
}
