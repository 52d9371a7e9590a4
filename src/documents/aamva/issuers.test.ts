import issuerTable from '@assets/issuers.json';

import { findIssuerByIin, getIssuerName } from './issuers';

const entries = Object.values(issuerTable);

test.each([
  ['USA', 56],
  ['CAN', 13],
])('%s has %i issuers', (country, issuerCount) => {
  expect(entries.filter((entry) => entry.country === country)).toHaveLength(issuerCount);
});

test('no IIN belongs to two issuers', () => {
  const iins = entries.flatMap((entry) => entry.iins);

  expect(iins.filter((iin, index) => iins.indexOf(iin) !== index)).toEqual([]);
});

test.each([
  ['636014', 'CA'],
  ['604432', 'AB'],
  ['990876', 'AB'],
  ['36004', 'NC'],
])('IIN %s belongs to %s', (iin, code) => {
  expect(findIssuerByIin(iin).code).toBe(code);
});

test.each([
  ['BC', 'en', 'British Columbia'],
  ['BC', 'fr', 'Colombie-Britannique'],
  ['TX', 'fr', 'Texas'],
  ['ZZ', 'en', null],
  ['constructor', 'en', null],
])('the name of %s in %s is %p', (code, language, name) => {
  expect(getIssuerName(code, language)).toBe(name);
});
