import { parseMrz } from '@/documents/mrz/parseMrz';
import { HOLDER } from '@dev/chip/chipFixture';
import { buildMrzLines } from '@dev/specimens/mrzLines';

import { comparePrintedData } from './comparePrintedData';

const TEXT_DIFFERS = { status: 'unknown', cause: 'printedTextDiffers' };

function buildDocument(changes = {}) {
  return parseMrz(buildMrzLines({ ...HOLDER, ...changes }).join(''), '2027-01-08');
}

test.each([{ docNumber: 'C01X00T48' }, { dob: '1980-04-12' }, { expiry: '2033-05-20' }])(
  'printed %j is invalid',
  (changes) => {
    expect(comparePrintedData(buildDocument(), buildDocument(changes))).toEqual({
      status: 'invalid',
      cause: 'printedDataMismatch',
    });
  },
);

test('a different birth date under wrong check digits is no proof', () => {
  const scanned = {
    ...buildDocument({ dob: '1980-04-12' }),
    checks: [{ id: 'checkDigits', status: 'fail' }],
  };

  expect(comparePrintedData(buildDocument(), scanned)).toEqual(TEXT_DIFFERS);
});

test.each([
  { surname: 'BORG' },
  { surname: 'BERGE' },
  { givenName: 'ERIKA' },
  { givenName: 'ERIKA MARIKA' },
  { sex: 'M' },
  { issuer: 'FRA' },
])('printed %j is unknown', (changes) => {
  expect(comparePrintedData(buildDocument(), buildDocument(changes))).toEqual(TEXT_DIFFERS);
});

test.each([
  { givenName: 'ERIKAMARIA' },
  { givenName: 'ERIKAKMARIA' },
  { givenName: 'ERIKA MARIAK KKK' },
  { givenName: 'ERI A MARIA' },
  { surname: 'BERG ERIKA MARIA', givenName: '' },
])('ignores the filler noise in %j', (changes) => {
  expect(comparePrintedData(buildDocument(), buildDocument(changes))).toEqual({ status: 'valid' });
});
