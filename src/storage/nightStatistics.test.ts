import {
  admitDocument,
  denyDocument,
  openTestContext,
  scanDocument,
} from '@tests/support/workflowDriver';

import { countRepeatGuests, loadNightStatistics } from './nightStatistics';

let context;

beforeEach(async () => {
  context = await openTestContext();
});

const loadTonight = () => loadNightStatistics(context.database, '2027-01-08');

test('a scan with no decision counts in neither total', async () => {
  await scanDocument(context);
  expect((await loadTonight()).totals).toEqual({ all: 1, admitted: 0, denied: 0, ageLimit: 21 });
});

test('only the first admission of a document is an arrival', async () => {
  await admitDocument(context);
  context.setTime('2027-01-09T01:00:00-05:00');
  await admitDocument(context);
  expect((await loadTonight()).arrivalHours).toEqual([{ value: 23, count: 1 }]);
});

test('an arrival of unknown age is left out of the ages', async () => {
  await admitDocument(context, { dob: null });
  expect((await loadTonight()).arrivalAges).toEqual([]);
});

test('denial reasons are ordered by count', async () => {
  for (const reason of ['expired', 'other', 'other']) await denyDocument(context, reason);
  expect((await loadTonight()).denyReasons).toEqual([
    { value: 'other', count: 2 },
    { value: 'expired', count: 1 },
  ]);
});

test.each([
  ['2027-01-09T05:59:00-05:00', 0],
  ['2027-01-09T06:00:00-05:00', 1],
])('a second admission at %s gives %i repeat guests', async (time, expected) => {
  await admitDocument(context);
  context.setTime(time);
  await admitDocument(context);
  expect(await countRepeatGuests(context.database)).toBe(expected);
});

test('a denial on another night does not make a repeat guest', async () => {
  await admitDocument(context);
  context.setTime('2027-01-10T22:00:00-05:00');
  await denyDocument(context, 'other');
  expect(await countRepeatGuests(context.database)).toBe(0);
});
