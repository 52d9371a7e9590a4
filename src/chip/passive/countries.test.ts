import { compareCountries, normalizeCountry } from './countries';

test.each([
  ['gb', 'GB'],
  ['LTU', 'LT'],
  ['KS', 'KS'],
])('normalizes the certificate country %s to %s', (code, expected) => {
  expect(normalizeCountry(code)).toBe(expected);
});

test.each([
  ['DEU', 'DE', 'same'],
  ['D', 'DE', 'same'],
  ['RKS', 'KS', 'same'],
  ['UNO', 'UN', 'same'],
  ['UNO', 'ZZ', 'same'],
  ['EUE', 'EU', 'same'],
  ['XOM', 'XO', 'same'],
  ['HKG', 'CN', 'same'],
  ['MAC', 'CN', 'same'],
  ['BMU', 'GB', 'same'],
  ['USA', 'DE', 'different'],
  ['USA', 'KS', 'different'],
  ['UTO', 'DE', 'unmapped'],
  ['USA', 'QQ', 'unmapped'],
])('issuer %s and CSCA country %s are %s', (issuer, country, expected) => {
  expect(compareCountries(issuer, country)).toBe(expected);
});
