import { createSpecimens } from '@dev/specimens/specimens';

import { inspectLine } from './inspectLine';

const NOW = new Date(2027, 0, 8);
const { adult, passport } = createSpecimens(NOW);
const inspectInput = (input) => inspectLine(JSON.stringify(input), NOW);

test.each([
  [{ payload: adult.payload }, { docNumber: 'D4827193', dob: '1999-06-14' }],
  [{ lines: passport.lines }, { docNumber: 'CH3M80R5N', dob: '2002-09-23' }],
  [{ frames: [[], passport.lines, passport.lines] }, { kind: 'td3', issuer: 'DEU' }],
])('reads the document of input %#', async (input, expected) => {
  expect((await inspectInput(input)).document).toMatchObject(expected);
});

test('referenceDate decides the century of a birth date', async () => {
  const { document } = await inspectInput({ lines: passport.lines, referenceDate: '2001-01-01' });
  expect(document.dob).toBe('1902-09-23');
});

test('an unparsable security object is unknown', async () => {
  expect(await inspectInput({ sod: 'AAAA' })).toEqual({ signatureStatus: 'unknown' });
});

test.each([
  ['{"payload": "D4827193', /^The line is not valid JSON$/],
  ['{}', /one of the keys payload, frames, lines or sod/],
  ['{"payload": 1}', /must be a string[^]*payload/],
  ['{"payload": "", "referenceDate": "01/02/2027"}', /YYYY-MM-DD[^]*referenceDate/],
])('the line %s gives an error that names its cause', async (line, expected) => {
  expect((await inspectLine(line, NOW)).error).toMatch(expected);
});
