import { countScansLeft, incrementCounter } from './scanLimit';

const NIGHT = '2027-01-08';
const NOW = new Date(1000);
const EXHAUSTED = [{ nightKey: NIGHT, scansUsed: 5 }];

test.each([
  [0, 5],
  [4, 1],
  [300, 0],
])('%i scans used leaves %i', (scansUsed, expected) => {
  const counters = [{ nightKey: NIGHT, scansUsed }];
  expect(countScansLeft({ entitlement: null, counters }, NIGHT, NOW)).toBe(expected);
});

test.each([
  [{ pro: true, expiresAt: 1000 }, Infinity],
  [{ pro: true, expiresAt: 999 }, 0],
  [{ pro: false, expiresAt: 2000 }, 0],
])('the entitlement %j leaves %d scans at time 1000', (entitlement, expected) => {
  expect(countScansLeft({ entitlement, counters: EXHAUSTED }, NIGHT, NOW)).toBe(expected);
});

test('a scan on another night keeps the earlier counter', () => {
  expect(incrementCounter(EXHAUSTED, '2027-01-07')).toEqual([
    { nightKey: '2027-01-07', scansUsed: 1 },
    { nightKey: NIGHT, scansUsed: 5 },
  ]);
});
