import { alpha2ToAlpha3, alpha3ToAlpha2 } from 'i18n-iso-countries';

// MRZ issuer codes whose CSCA does not have, or need not have, the matching ISO 3166 code.
const CSCA_COUNTRIES_BY_ISSUER: Record<string, string[]> = {
  // The Bermudan and British CSCAs have one operator and certify each other.
  BMU: ['BM', 'GB'],
  GBR: ['GB', 'BM'],
  D: ['DE'],
  EUE: ['EU'],
  HKG: ['HK', 'CN'],
  MAC: ['MO', 'CN'],
  RKS: ['KS', 'XK'],
  UNA: ['UN', 'ZZ'],
  UNO: ['UN', 'ZZ'],
  XOM: ['XO'],
};

/** Certificates also spell their country in lower case or with three letters. */
export function normalizeCountry(code: string): string {
  const upperCase = code.toUpperCase();
  return alpha3ToAlpha2(upperCase) ?? upperCase;
}

/** Without this comparison, any trusted state could sign the documents of another. */
export function compareCountries(
  mrzIssuer: string,
  cscaCountry: string,
): 'same' | 'different' | 'unmapped' {
  const isoCountry = alpha3ToAlpha2(mrzIssuer);
  const expected = CSCA_COUNTRIES_BY_ISSUER[mrzIssuer] ?? (isoCountry ? [isoCountry] : []);
  if (expected.includes(cscaCountry)) return 'same';
  return expected.length > 0 && isKnownCountry(cscaCountry) ? 'different' : 'unmapped';
}

function isKnownCountry(country: string): boolean {
  const isSpecialCode = Object.values(CSCA_COUNTRIES_BY_ISSUER).flat().includes(country);
  return isSpecialCode || alpha2ToAlpha3(country) !== undefined;
}
