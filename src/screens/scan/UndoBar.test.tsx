import { WRITE_STATEMENTS } from '@dev/databaseFile.fake';
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  launchApp,
  pressControls,
  queryControl,
  scanSpecimen,
  SPECIMENS,
} from '@tests/support/appDriver';
import { readTable } from '@tests/support/testPhone';

let phone;

beforeEach(async () => {
  phone = await launchApp();
  await scanSpecimen(phone, SPECIMENS.adult);
});

test('Scan summarises the last decision', async () => {
  await pressControls('Admit');
  expect(screen.getByText('M. O., 27, admitted')).toBeVisible();
});

test('Undo reopens the same Result', async () => {
  await pressControls('Admit', 'Undo');
  expect(screen.getByLabelText('Checks passed. Age 27.')).toBeVisible();
});

test('Undo returns the record to pending', async () => {
  await pressControls('Deny', 'Other', 'Undo');
  expect(await readTable(phone, 'scan_records')).toMatchObject([{ outcome: 'pending' }]);
});

test('Undo costs no scan', async () => {
  await pressControls('Admit', 'Undo');
  await advanceTime(400);
  await pressControls('Admit');
  expect(screen.getByText('Scans left tonight: 4/5')).toBeVisible();
});

test('Undo removes a new ban, however long its photo took', async () => {
  await pressControls('Add to ban list', 'Ban and deny');
  await advanceTime(20_000);
  await pressControls('Take photo', 'Undo');
  expect(await readTable(phone, 'list_entries')).toEqual([]);
});

test.each([
  [7900, true],
  [8000, false],
])('after %i ms the presence of Undo is %s', async (elapsedMs, expected) => {
  await pressControls('Admit');
  await advanceTime(elapsedMs);
  expect(queryControl('Undo') !== null).toBe(expected);
});

test('scanning continues after a failed Undo', async () => {
  await pressControls('Admit');
  phone.databaseFile.failingStatements = WRITE_STATEMENTS;
  await pressControls('Undo');
  phone.databaseFile.failingStatements = null;

  await scanSpecimen(phone, SPECIMENS.vip);

  expect(screen.getByText('Priya Nair')).toBeVisible();
});
