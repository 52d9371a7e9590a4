import { getLocalDate } from '@/documents/calendarDate';

import { assessAge, computeAge } from './age';

const TODAY = '2027-01-08';

function assessBirthDate(earliest, latest = earliest, kind = 'td3') {
  return assessAge({ kind, dob: { earliest, latest, isReliable: true } }, 21, TODAY);
}

test.each([
  ['2006-01-09', '2027-01-08', 20],
  ['2006-01-08', '2027-01-08', 21],
  ['2004-02-29', '2025-02-28', 20],
  ['2004-02-29', '2025-03-01', 21],
  ['2004-02-29', '2028-02-29', 24],
  ['2007-03-01', '2028-02-29', 20],
  ['2030-01-01', '2027-01-08', 0],
])('a holder born on %s is, on %s, %i', (birthDate, today, expected) => {
  expect(computeAge(birthDate, today)).toBe(expected);
});

test.each([
  ['America/New_York', '2027-01-09T23:59:00-05:00', 20],
  ['America/New_York', '2027-01-10T00:00:00-05:00', 21],
  ['Pacific/Honolulu', '2027-01-09T23:59:00-10:00', 20],
  ['America/St_Johns', '2027-01-10T00:00:00-03:30', 21],
  ['Pacific/Auckland', '2027-01-10T00:00:00+13:00', 21],
])('a 10 January birthday in %s at %s gives %i', (timeZone, instant, expected) => {
  setTimeZone(timeZone);
  expect(computeAge('2006-01-10', getLocalDate(new Date(instant)))).toBe(expected);
});

test.each([
  ['2006-01-08', 'pass'],
  ['2006-01-09', 'fail'],
])('the age check for a birth on %s is %s', (birthDate, expected) => {
  expect(assessBirthDate(birthDate).check.status).toBe(expected);
});

test('a birth year alone gives the youngest possible age and an unknown check', () => {
  expect(assessBirthDate('2002-01-01', '2002-12-31')).toEqual({
    age: 24,
    check: { id: 'age', status: 'unknown', cause: 'birthDateIncomplete' },
  });
});

test('a birth year alone fails when the oldest possible age is under the limit', () => {
  expect(assessBirthDate('2007-01-01', '2007-12-31').check.status).toBe('fail');
});

test('an unknown birth date gives no age', () => {
  expect(assessAge({ kind: 'td3', dob: null }, 21, TODAY).age).toBeNull();
});

test('a birth date with a wrong check digit gives no age', () => {
  const dob = { earliest: '1990-01-01', latest: '1990-01-01', isReliable: false };
  expect(assessAge({ kind: 'td3', dob }, 21, TODAY)).toEqual({
    age: null,
    check: { id: 'age', status: 'unknown', cause: 'birthDateUnreliable' },
  });
});

test.each([
  ['td3', '1937-06-01', 'pass'],
  ['td3', '1936-06-01', 'unknown'],
  ['aamva', '1926-06-01', 'pass'],
  ['aamva', '1901-01-01', 'unknown'],
])('the age check of a %s holder born on %s is %s', (kind, birthDate, expected) => {
  expect(assessBirthDate(birthDate, birthDate, kind).check.status).toBe(expected);
});
