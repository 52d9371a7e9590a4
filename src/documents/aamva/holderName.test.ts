import { readHolderName } from './holderName';

const FLORIDA_IIN = '636010';
const COLORADO_IIN = '636020';
const TENNESSEE_IIN = '636053';

test.each([
  { DCS: 'ORR', DAC: 'WREN' },
  { DCS: 'ORR', DAC: 'WREN MARISOL' },
  { DCS: 'ORR', DCT: 'WREN K' },
  { DCS: 'ORR,', DCT: 'WREN,K,' },
  { DCS: 'ORR', DAC: '', DCT: 'WREN' },
  { DAB: 'ORR', DAC: 'WREN', DAA: 'ORR WREN' },
  { DAA: 'ORR,WREN' },
  { DAA: 'ORR, WREN EAMON' },
  { DAA: 'ORR,WREN,OTIS IVO,JR' },
  { DAA: 'ORR$WREN$K' },
  { DAA: 'WREN K ORR' },
  { DAA: 'WREN IVO NELL ORR JR' },
])('reads WREN ORR from %j', (elements) => {
  expect(readHolderName(elements, FLORIDA_IIN)).toEqual({ givenName: 'WREN', surname: 'ORR' });
});

test.each([
  ['WREN,K,ORR', COLORADO_IIN],
  ['WREN,,ORR,', COLORADO_IIN],
  ['WREN,K,ORR,III', TENNESSEE_IIN],
])('reads the surname last in %s from IIN %s', (fullName, iin) => {
  expect(readHolderName({ DAA: fullName }, iin)).toEqual({ givenName: 'WREN', surname: 'ORR' });
});

test.each(['DU LO VANE', 'ORR-PIKE', "O'HALVEY"])('keeps the surname %s whole', (surname) => {
  expect(readHolderName({ DCS: surname, DAC: 'WREN' }, FLORIDA_IIN).surname).toBe(surname);
});

test.each([{ DCS: 'TARN' }, { DCS: 'TARN', DAC: 'NONE' }, { DAA: 'TARN' }, { DAA: 'TARN,,' }])(
  'reads no given name from %j',
  (elements) => {
    expect(readHolderName(elements, FLORIDA_IIN)).toEqual({ givenName: '', surname: 'TARN' });
  },
);
