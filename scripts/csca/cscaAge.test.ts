import { isCscaSetOutdated } from './cscaAge';

test.each([
  ['2026-07-08', '2027-01-08', false],
  ['2026-07-08', '2027-01-09', true],
  ['2026-08-31', '2027-02-28', false],
  ['2026-08-31', '2027-03-01', true],
])('a set of %s is outdated on %s: %s', (setDate, today, expected) => {
  expect(isCscaSetOutdated(setDate, today)).toBe(expected);
});
