import { validateTypedBirthDate } from './typedBirthDate';

const validateDate = (year, month, day) =>
  validateTypedBirthDate({ year, month, day }, '2027-01-08');

test('accepts 29 February of a leap year', () => {
  expect(validateDate('2004', '02', '29')).toEqual({ status: 'valid', birthDate: '2004-02-29' });
});

test('29 February is incomplete until the year is known', () => {
  expect(validateDate('200', '02', '29')).toEqual({ status: 'incomplete' });
});

test.each([
  ['', '13', '', { code: 'monthOutOfRange' }],
  ['', '00', '', { code: 'monthOutOfRange' }],
  ['', '', '32', { code: 'dayOutOfRange', dayCount: 31 }],
  ['', '04', '31', { code: 'dayOutOfRange', dayCount: 30 }],
  ['2005', '02', '29', { code: 'dayOutOfRange', dayCount: 28 }],
  ['2027', '01', '09', { code: 'future' }],
  ['1899', '01', '01', { code: 'tooOld' }],
  ['0099', '01', '01', { code: 'tooOld' }],
])('refuses year "%s", month "%s", day "%s" with %j', (year, month, day, expected) => {
  expect(validateDate(year, month, day).error).toEqual(expected);
});
