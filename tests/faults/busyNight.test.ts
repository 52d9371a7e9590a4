/** 600 guests from 10 PM on the night that daylight saving starts until after the 6 AM cutoff. */
import { readFileSync } from 'node:fs';

import { createDevCscaSet } from '@dev/chip/devCsca';
import { createFakeNfc } from '@dev/nfc.fake';
import { buildLicence, buildMrzDocument } from '@dev/specimens/buildSpecimen';
import { openTestContext, scanDocument, selectColumn } from '@tests/support/workflowDriver';
import * as fc from 'fast-check';

import { countRepeatGuests, loadNightStatistics } from '@/storage/nightStatistics';
import { DocumentDetector } from '@/workflows/documentDetector';
import { applyChipResult } from '@/workflows/evaluateScan';
import { addGuestToList, ADMISSION, recordDecision } from '@/workflows/recordDecision';
import { verifyChip } from '@/workflows/verifyChip';

const OPENING_TIME = new Date('2027-03-13T22:00:00-05:00');
const GUEST_COUNT = 600;
const GUESTS_PER_HOUR = 75;
// The clocks skip 2 AM.
const LOCAL_HOURS = [22, 23, 0, 1, 3, 4, 5, 6];
const NIGHTS = ['2027-03-13', '2027-03-14'];

const visits = fc
  .sample(fc.noBias(fc.nat(799)), { seed: 20270313, numRuns: GUEST_COUNT })
  .map((holderIndex, index) => {
    const hour = LOCAL_HOURS[Math.floor(index / GUESTS_PER_HOUR)];
    return {
      hour,
      nightKey: NIGHTS[hour === 6 ? 1 : 0],
      time: OPENING_TIME.getTime() + (index * 3_600_000) / GUESTS_PER_HOUR,
      docNumber: `X${7310000 + holderIndex}`,
      age: 19 + (holderIndex % 23),
      isExpired: holderIndex % 29 === 0,
      hasPassport: holderIndex % 61 === 1,
      getsBanned: index % 37 === 0,
    };
  });

/** The door's policy, written without the app's rules: admit green, and deny everything else. */
function predictOutcomes() {
  const bans = new Set();
  const admissions = new Set();
  return visits.map((visit) => {
    const admission = `${visit.nightKey} ${visit.docNumber}`;
    const isRed = visit.age < 21 || visit.isExpired || bans.has(visit.docNumber);
    const isAdmitted = !isRed && !admissions.has(admission) && !visit.getsBanned;
    const otherVerdict = admissions.has(admission) ? 'amber' : 'green';
    if (visit.getsBanned) bans.add(visit.docNumber);
    if (isAdmitted) admissions.add(admission);
    return { ...visit, isAdmitted, verdict: isRed ? 'red' : otherVerdict };
  });
}

async function scanVisit(context, { docNumber, age, isExpired, hasPassport }) {
  // Distinct names, because a banned guest's name and birth date make a possible ban.
  const name = `Ada ${docNumber.replace(/\d/g, (digit) => 'ABDFGHJMNP'[digit])}`;
  const holder = { name, docNumber, age, daysUntilExpiry: isExpired ? -9 : 900 };
  const now = context.services.getNow();
  const detector = new DocumentDetector();
  if (!hasPassport) {
    const { payload } = buildLicence(OPENING_TIME, { ...holder, issuer: 'CA' });
    return scanDocument(context, detector.addBarcode(payload, now).document);
  }
  const specimen = buildMrzDocument(OPENING_TIME, {
    ...holder,
    issuer: 'SWE',
    chipProfile: 'bacOnly',
  });
  detector.addTextFrame(specimen.lines, now);
  const scan = await scanDocument(context, detector.addTextFrame(specimen.lines, now).document);
  const nfc = createFakeNfc(
    { state: { lastSpecimen: specimen } },
    context.services.crypto.getRandomBytes,
  );
  const services = { ...context.services, nfc, loadCscaSet: createDevCscaSet };
  const options = {
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    describeProgress: jest.fn(),
  };
  return applyChipResult(context, scan, await verifyChip(services, scan.document, options));
}

async function decideVisit(context, scan, { getsBanned }) {
  const { verdict, flags } = scan.record;
  if (getsBanned && !flags.includes('banned')) return addGuestToList(context, scan, 'ban', 'Fight');
  const decision = verdict === 'green' ? ADMISSION : { outcome: 'denied', denyReason: 'other' };
  return recordDecision(context.database, scan.record, decision);
}

const expectedOutcomes = predictOutcomes();
const expectedAdmissions = expectedOutcomes.filter(({ isAdmitted }) => isAdmitted);
const consoleSpies = ['debug', 'log', 'info', 'warn', 'error'].map((name) =>
  jest.spyOn(console, name),
);
let context;

beforeAll(async () => {
  context = await openTestContext();
  for (const visit of visits) {
    context.setTime(visit.time);
    await decideVisit(context, await scanVisit(context, visit), visit);
  }
});

test('the night has bans, passbacks and verified chips', async () => {
  expect(await selectColumn(context, 'flags', 'scan_records')).toEqual(
    expect.arrayContaining(['["banned"]', '["passback"]']),
  );
  expect(await selectColumn(context, 'chip_verified', 'scan_records')).toContain(1);
});

test('each guest has one record with the predicted verdict', async () => {
  const expected = expectedOutcomes.map(({ verdict }) => verdict);
  expect(await selectColumn(context, 'verdict', 'scan_records')).toEqual(expected);
});

describe.each(NIGHTS)('the night of %s', (night) => {
  const isInNight = ({ nightKey }) => nightKey === night;
  const admissions = expectedAdmissions.filter(isInNight);

  test('has the predicted totals', async () => {
    const { totals } = await loadNightStatistics(context.database, night);
    const denied = expectedOutcomes.filter(isInNight).length - admissions.length;
    expect(totals).toMatchObject({ admitted: admissions.length, denied });
  });

  test('has the predicted arrivals in each hour', async () => {
    const { arrivalHours } = await loadNightStatistics(context.database, night);
    const hours = arrivalHours.flatMap(({ value, count }) => Array(count).fill(value));
    expect(hours).toEqual(
      admissions.map(({ hour }) => hour).sort((first, second) => first - second),
    );
  });
});

test('guests admitted on both sides of the cutoff are the repeat guests', async () => {
  const distinctCount = new Set(expectedAdmissions.map(({ docNumber }) => docNumber)).size;
  expect(await countRepeatGuests(context.database)).toBe(expectedAdmissions.length - distinctCount);
});

test.each([
  ['the records', () => context.database.selectRows('SELECT * FROM scan_records', [])],
  ['the lists', () => context.database.selectRows('SELECT * FROM list_entries', [])],
  ['the database file', () => readFileSync(context.services.databasePath, 'latin1')],
  ['the key-value store', () => [...context.services.keyValueStore.items]],
  ['the keychain', () => [...context.services.secretStore.items]],
  ['the console output', () => consoleSpies.map((spy) => spy.mock.calls)],
])('no document number is in %s', async (_, readContent) => {
  expect(JSON.stringify(await readContent())).not.toMatch(/X7310\d{3}/);
});
