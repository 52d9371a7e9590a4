import { READ_STATEMENTS, WRITE_STATEMENTS } from '@dev/databaseFile.fake';
import { screen } from '@testing-library/react-native';
import {
  admitGuests,
  getVerdict,
  launchApp,
  pressControls,
  scanSpecimen,
  scanSpecimenAgain,
  SPECIMENS,
} from '@tests/support/appDriver';
import { createSeededPhone } from '@tests/support/testPhone';

let phone;

beforeEach(async () => {
  phone = await launchApp(await createSeededPhone({ guestCount: 0 }));
});

test('a VIP is green with the banner and the note', async () => {
  await scanSpecimen(phone, SPECIMENS.vip);
  expect(getVerdict()).toBe('green');
  expect(screen.getByText('Owner’s guest. Table 4.')).toBeVisible();
});

test('a banned guest’s second document is an amber possible ban with the photo', async () => {
  await scanSpecimen(phone, SPECIMENS.possibleBan);
  expect(getVerdict()).toBe('amber');
  expect(screen.getByText('POSSIBLE BAN')).toBeVisible();
  expect(screen.getByLabelText('Photo of Dominic Reyes')).toBeVisible();
});

test('a passback names the time first seen', async () => {
  await admitGuests(phone, SPECIMENS.adult);
  jest.setSystemTime(new Date('2027-01-09T00:35:30-05:00'));
  await scanSpecimenAgain(phone, SPECIMENS.adult);
  expect(screen.getByText('First seen at 11:30 PM, 1 h 5 min ago')).toBeVisible();
});

test('the second document of an admitted guest is an amber possible passback', async () => {
  await admitGuests(phone, SPECIMENS.adult);
  await scanSpecimen(phone, SPECIMENS.secondDocument);
  expect(getVerdict()).toBe('amber');
  expect(screen.getByText('POSSIBLE PASSBACK')).toBeVisible();
});

test('an earlier denial shows its time and reason without changing the colour', async () => {
  await scanSpecimen(phone, SPECIMENS.adult);
  await pressControls('Deny', 'Intoxicated');
  await scanSpecimenAgain(phone, SPECIMENS.adult);
  expect(screen.getByText('Tonight at 11:30 PM: Intoxicated')).toBeVisible();
  expect(getVerdict()).toBe('green');
});

test('a repeat visit is noted', async () => {
  await admitGuests(phone, SPECIMENS.adult);
  jest.setSystemTime(new Date('2027-01-15T22:00:00-05:00'));
  await scanSpecimenAgain(phone, SPECIMENS.adult);
  expect(screen.getByText('Admitted on 1 earlier night')).toBeVisible();
});

test.each([
  ['birthday', 'Birthday today'],
  ['birthday', 'Issued before 21: card should be vertical'],
  ['underAge', 'Turns 21 on Mar 2, 2027'],
])('the %s specimen shows "%s"', async (name, expected) => {
  await scanSpecimen(phone, SPECIMENS[name]);
  expect(screen.getByText(expected)).toBeVisible();
});

test.each([
  [READ_STATEMENTS, 'LISTS NOT CHECKED'],
  [WRITE_STATEMENTS, 'NOT SAVED'],
])('a failure of %s shows the banner %s', async (failingStatements, expected) => {
  phone.databaseFile.failingStatements = failingStatements;
  await scanSpecimen(phone, SPECIMENS.adult);
  expect(screen.getByText(expected)).toBeVisible();
});
