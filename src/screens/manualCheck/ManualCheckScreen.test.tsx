import { screen } from '@testing-library/react-native';
import {
  getVerdict,
  launchApp,
  pressControls,
  scanSpecimen,
  SPECIMENS,
} from '@tests/support/appDriver';
import { readTable } from '@tests/support/testPhone';

const BOARDING_PASS = { payload: 'M1DORNHAUS/LENA       EABC123 JFKFRALH 0401 008Y012A0001 100' };

let phone;

beforeEach(async () => {
  phone = await launchApp();
});

test.each([
  ['a damaged barcode', SPECIMENS.damaged],
  ['a boarding pass', BOARDING_PASS],
])('%s opens "Can’t read"', async (_, specimen) => {
  await scanSpecimen(phone, specimen);
  expect(screen.getByText('Can’t read. Check by hand.')).toBeVisible();
});

test('a failed read and a typed date store no record and count no scan', async () => {
  await scanSpecimen(phone, SPECIMENS.damaged);
  await pressControls(...'6141999', 'Done');
  expect(await readTable(phone, 'scan_records')).toEqual([]);
  expect(screen.getByText('Scans left tonight: 5/5')).toBeVisible();
});

describe('the keypad', () => {
  beforeEach(() => pressControls('Won’t scan?'));

  test('shows the month by name', async () => {
    await pressControls('6');
    expect(screen.getByText('Jun')).toBeVisible();
  });

  test.each([
    ['01082006', 'amber', '21'],
    ['01092006', 'red', '20'],
  ])('%s gives %s with age %s', async (digits, verdict, age) => {
    await pressControls(...digits);
    expect(getVerdict()).toBe(verdict);
    expect(screen.getByText(age)).toBeVisible();
  });

  test.each([
    ['13', 'The month must be from 1 to 12.'],
    ['2292005', 'The day must be from 1 to 28.'],
    ['662030', 'That date is in the future.'],
  ])('refuses %s with "%s"', async (digits, expected) => {
    await pressControls(...digits);
    expect(screen.getByText(expected)).toBeVisible();
  });

  test('retyping the refused field completes the date', async () => {
    await pressControls(...'2292005', ...'28');
    expect(screen.getByText('Born Feb 28, 2005')).toBeVisible();
  });

  test('Delete crosses into the previous field', async () => {
    await pressControls(...'614', 'Delete digit', ...'51999');
    expect(screen.getByText('Born Jun 15, 1999')).toBeVisible();
  });
});
