import { createCalendarDate, getBirthday, getLocalDate } from './calendarDate';

describe('createCalendarDate', () => {
  test.each([
    [2006, 1, 9, '2006-01-09'],
    [2000, 2, 29, '2000-02-29'],
    [2004, 2, 29, '2004-02-29'],
  ])('accepts %i-%i-%i', (year, month, day, expected) => {
    expect(createCalendarDate(year, month, day)).toBe(expected);
  });

  test.each([
    [1900, 2, 29],
    [2005, 2, 29],
    [2005, 4, 31],
    [2005, 0, 1],
    [2005, 13, 1],
    [2005, 1, 0],
    [NaN, 1, 1],
  ])('rejects %d-%i-%i', (year, month, day) => {
    expect(createCalendarDate(year, month, day)).toBeNull();
  });
});

test.each([
  [21, '2025-03-01'],
  [20, '2024-02-29'],
])('a holder born on 29 February 2004 turns %i on %s', (age, expected) => {
  expect(getBirthday('2004-02-29', age)).toBe(expected);
});

test.each([
  ['America/New_York', '2027-01-09'],
  ['Pacific/Honolulu', '2027-01-09'],
  ['Europe/Paris', '2027-01-10'],
  ['Pacific/Auckland', '2027-01-10'],
])('the local date of one instant in %s is %s', (timeZone, expected) => {
  setTimeZone(timeZone);
  expect(getLocalDate(new Date('2027-01-10T02:00:00Z'))).toBe(expected);
});
