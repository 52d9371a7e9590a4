import { readElements } from './elements';

test('trims padded values', () => {
  expect(readElements('DAQ1234567   \nDCS ORR  \n')).toEqual({ DAQ: '1234567', DCS: 'ORR' });
});

test('does not extract the address', () => {
  expect(readElements('DAG1 MAIN ST\nDAIANYTOWN\nDCSORR\n')).toEqual({ DCS: 'ORR' });
});

test('ignores an element ID inside a value', () => {
  expect(readElements('DCSDACOSTA\nDADDAJANA\nDAGDBB01011950\n')).toEqual({ DCS: 'DACOSTA' });
});

test('ignores an ID that differs only in its first letter', () => {
  expect(readElements('PABCLASS\nDCSORR\n')).toEqual({ DCS: 'ORR' });
});

test('ignores elements in a jurisdiction subfile', () => {
  expect(readElements('DCSORR\nZCZCA\nDBB01011950\n')).toEqual({ DCS: 'ORR' });
});

test('accepts a repeated element with the same value', () => {
  expect(readElements('DBB03121990\nDBB03121990\n')).toEqual({ DBB: '03121990' });
});

test.each(['DAQ', 'DBB', 'DBA'])('refuses conflicting %s values', (id) => {
  expect(readElements(`${id}03121990\n${id}03122010\n`)).toBeNull();
});

test.each([
  ['inside the number', 'DBA03122030\nDAQ12345'],
  ['inside a name', 'DBA03122030\nDCSOR'],
  ['inside the expiry date', 'DAQ1234567\nDBA031220'],
  ['before the expiry date', 'DAQ1234567\nDAG1 MAI'],
])('refuses a body that ends %s', (_name, body) => {
  expect(readElements(body)).toBeNull();
});

test.each([
  ['a complete date', 'DBA03122030'],
  ['an unused element', 'DBA03122030\nDBHY'],
  ['filler digits', 'DBA03122030\n88888888'],
])('accepts a body that ends with %s and no terminator', (_name, body) => {
  expect(readElements(body)).toEqual({ DBA: '03122030' });
});
