import { getNightKey } from './night';

test.each([
  ['America/New_York', '2027-01-09T05:59:00-05:00', '2027-01-08'],
  ['America/New_York', '2027-01-09T06:00:00-05:00', '2027-01-09'],
  ['America/Vancouver', '2027-01-01T01:00:00-08:00', '2026-12-31'],
  ['Asia/Kolkata', '2028-03-01T02:00:00+05:30', '2028-02-29'],
  ['Pacific/Auckland', '2027-01-09T06:00:00+13:00', '2027-01-09'],
])('with a 6:00 cutoff in %s, %s belongs to %s', (timeZone, instant, expected) => {
  setTimeZone(timeZone);
  expect(getNightKey(new Date(instant), 6)).toBe(expected);
});

test.each([
  ['America/New_York', '2027-03-14T05:59:00-04:00', '2027-03-13'],
  ['America/New_York', '2027-03-14T06:00:00-04:00', '2027-03-14'],
  ['America/New_York', '2027-11-07T05:59:00-05:00', '2027-11-06'],
  ['America/New_York', '2027-11-07T06:00:00-05:00', '2027-11-07'],
  ['Europe/Paris', '2027-03-28T06:00:00+02:00', '2027-03-28'],
  ['Europe/Paris', '2027-10-31T05:59:00+01:00', '2027-10-30'],
])('on a daylight-saving night in %s, %s belongs to %s', (timeZone, instant, expected) => {
  setTimeZone(timeZone);
  expect(getNightKey(new Date(instant), 6)).toBe(expected);
});

test('a midnight cutoff makes the night equal to the calendar day', () => {
  expect(getNightKey(new Date(2027, 0, 9, 0, 0), 0)).toBe('2027-01-09');
});
