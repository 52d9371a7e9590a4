import { normalizeDocumentNumber } from './documentNumber';

test.each([
  ['a1234-56789-01234', 'A12345678901234'],
  ['S 530 460 123', 'S530460123'],
  ['000012345678', '12345678'],
  ['WDL1GOK', 'WDL1GOK'],
])('normalizes the licence number %s to %s', (docNumber, expected) => {
  expect(normalizeDocumentNumber(docNumber, 'aamva')).toBe(expected);
});

test.each([
  ['LGSWO1234', '168M01234'],
  ['AB12345KK', 'AB12345'],
  ['OO1234567', '1234567'],
  ['K1234567', 'K1234567'],
])('normalizes the MRZ number %s to %s', (docNumber, expected) => {
  expect(normalizeDocumentNumber(docNumber, 'td3')).toBe(expected);
});
