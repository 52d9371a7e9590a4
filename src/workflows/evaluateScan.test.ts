import { READ_STATEMENTS, WRITE_STATEMENTS } from '@dev/databaseFile.fake';
import { buildDocument, buildExactDate } from '@tests/support/documents';
import {
  admitDocument,
  denyDocument,
  openTestContext,
  scanDocument,
  selectColumn,
} from '@tests/support/workflowDriver';

import { applyChipResult, applyRescan, evaluateScan } from './evaluateScan';
import { addGuestToList } from './recordDecision';

const PASSPORT = { kind: 'td3', issuer: 'USA', docNumber: '563019274' };

let context;

beforeEach(async () => {
  context = await openTestContext();
});

function evaluateAfterScans(scansUsed) {
  const counters = [{ nightKey: '2027-01-08', scansUsed }];
  return evaluateScan(context, buildDocument(), { entitlement: null, counters });
}

test('a scan stores one pending record', async () => {
  await scanDocument(context);
  expect(await selectColumn(context, 'outcome', 'scan_records')).toEqual(['pending']);
});

test('the fifth free scan is evaluated and counted', async () => {
  expect((await evaluateAfterScans(4)).counters).toEqual([
    { nightKey: '2027-01-08', scansUsed: 5 },
  ]);
});

test('the sixth free scan stores nothing', async () => {
  expect(await evaluateAfterScans(5)).toEqual({ status: 'limitReached' });
  expect(await selectColumn(context, 'id', 'scan_records')).toEqual([]);
});

test('age uses the calendar date, not the night key', async () => {
  context.setTime('2027-01-09T00:01:00-05:00');
  const { record } = await scanDocument(context, { dob: buildExactDate('2006-01-09') });
  expect(record).toMatchObject({ nightKey: '2027-01-08', age: 21 });
});

test.each([
  ['an admission', () => admitDocument(context), ['passback']],
  ['a denial', () => denyDocument(context, 'other'), []],
  ['a scan with no decision', () => scanDocument(context), []],
])('a second scan after %s has the expected flags', async (_, scanFirst, expected) => {
  await scanFirst();
  expect((await scanDocument(context)).record.flags).toEqual(expected);
});

test('earlier visits count nights, not admissions', async () => {
  for (const day of ['01', '01', '02']) {
    context.setTime(`2027-01-${day}T22:00:00-05:00`);
    await admitDocument(context);
  }
  context.setTime('2027-01-08T22:00:00-05:00');
  expect((await scanDocument(context)).guest.earlierVisitCount).toBe(2);
});

test.each([
  ['ban', ['possibleBan']],
  ['vip', []],
])('the second document of a guest on the %s list has the flags %j', async (list, expected) => {
  await addGuestToList(context, await scanDocument(context), list, '');
  context.setTime('2027-01-15T22:00:00-05:00');
  expect((await scanDocument(context, PASSPORT)).record.flags).toEqual(expected);
});

test.each([
  [READ_STATEMENTS, 'listsUnchecked'],
  [WRITE_STATEMENTS, 'writeFailed'],
])('a failure of %s gives amber with the flag %s', async (failingStatements, flag) => {
  context.services.databaseFile.failingStatements = failingStatements;
  expect((await scanDocument(context)).record).toMatchObject({ verdict: 'amber', flags: [flag] });
});

describe.each([
  ['a misread birth date', { dob: { ...buildExactDate('1999-06-19'), isReliable: false } }],
  ['a misread number', { docNumber: 'D4827198' }],
  ['the MRZ of an enhanced licence', { kind: 'td1', issuer: 'USA', docNumber: '900112233' }],
])('when the first scan had %s', (_, overrides) => {
  test('its ban makes the next scan a possible ban', async () => {
    await addGuestToList(context, await scanDocument(context, overrides), 'ban', '');
    expect((await scanDocument(context)).record.flags).toEqual(['possibleBan']);
  });

  test('its admission makes the next scan a possible passback', async () => {
    await admitDocument(context, overrides);
    expect((await scanDocument(context)).record.flags).toEqual(['possiblePassback']);
  });
});

test('a twin of an admitted guest has no flag', async () => {
  await admitDocument(context);
  const { record } = await scanDocument(context, { givenName: 'MIA', docNumber: 'D4827194' });
  expect(record.flags).toEqual([]);
});

test('a failed look-up leaves an under-age guest red', async () => {
  context.services.databaseFile.failingStatements = READ_STATEMENTS;
  const { record } = await scanDocument(context, { dob: buildExactDate('2010-01-01') });
  expect(record.verdict).toBe('red');
});

describe('applyChipResult', () => {
  const childOnChip = buildDocument({ ...PASSPORT, dob: buildExactDate('2010-01-01') });

  test.each([
    [{ status: 'valid' }, 17],
    [{ status: 'unknown', cause: 'issuerUnknown' }, 27],
  ])('the outcome %j gives age %i when the chip says 17', async (outcome, expected) => {
    const scan = await scanDocument(context, PASSPORT);
    const { record } = await applyChipResult(context, scan, { outcome, document: childOnChip });
    expect(record.age).toBe(expected);
  });

  test('the verified name finds a ban that the misread name missed', async () => {
    await addGuestToList(context, await scanDocument(context), 'ban', '');
    const scan = await scanDocument(context, { ...PASSPORT, surname: 'OKAFORK' });
    const chip = { outcome: { status: 'valid' }, document: buildDocument(PASSPORT) };
    expect((await applyChipResult(context, scan, chip)).record.flags).toEqual(['possibleBan']);
  });
});

test('a rescan updates the same record', async () => {
  await applyRescan(context, await scanDocument(context), buildDocument({ issuer: 'NV' }));
  expect(await selectColumn(context, 'issuer', 'scan_records')).toEqual(['NV']);
});
