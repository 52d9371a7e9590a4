import { checkExpiry } from './expiry';

const EXACT = { earliest: '2027-01-08', latest: '2027-01-08', isReliable: true };
const MONTH_ONLY = { earliest: '2027-01-15', latest: '2027-01-31', isReliable: true };

test.each([
  ['2027-01-08', 'pass'],
  ['2027-01-09', 'fail'],
])('an expiry of 8 January is, on %s, a %s', (today, expected) => {
  expect(checkExpiry(EXACT, today, today).status).toBe(expected);
});

test.each([
  ['2027-01-14', 'pass'],
  ['2027-01-15', 'unknown'],
  ['2027-01-31', 'unknown'],
  ['2027-02-01', 'fail'],
])('a January expiry with a birthday on the 15th is, on %s, %s', (today, expected) => {
  expect(checkExpiry(MONTH_ONLY, today, today).status).toBe(expected);
});

test('an absent expiry is unknown', () => {
  expect(checkExpiry(null, '2027-01-08', '2027-01-08').status).toBe('unknown');
});

test('a past expiry with a wrong check digit is unknown', () => {
  const expiry = { ...EXACT, isReliable: false };
  expect(checkExpiry(expiry, '2028-01-01', '2028-01-01').status).toBe('unknown');
});

test('an expiry between today and the latest scan reports the clock', () => {
  expect(checkExpiry(EXACT, '2026-12-01', '2027-01-09').cause).toBe('clockMovedBack');
});
