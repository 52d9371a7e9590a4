import { WRITE_STATEMENTS } from '@dev/databaseFile.fake';
import { screen } from '@testing-library/react-native';
import {
  fireLabelledEvent,
  getPathname,
  holdInView,
  launchApp,
  pressControls,
  queryControl,
  scanSpecimen,
  SPECIMENS,
} from '@tests/support/appDriver';
import { readTable } from '@tests/support/testPhone';
import { AccessibilityInfo } from 'react-native';

let phone;

beforeEach(async () => {
  phone = await launchApp();
});

const readRecords = () => readTable(phone, 'scan_records');

test('shows the holder, the dates and the issuer', async () => {
  await scanSpecimen(phone, SPECIMENS.adult);
  for (const text of ['Maya Okafor', 'Jun 14, 1999', 'Jun 13, 2030', 'California']) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test('lists every check of a licence', async () => {
  await scanSpecimen(phone, SPECIMENS.adult);
  expect(screen.getAllByLabelText(/, passed$/)).toHaveLength(6);
});

describe.each([
  ['adult', 'Checks passed. Age 27.', 'success'],
  ['underAge', 'Under 21. Age 20.', 'error'],
  ['expired', 'Expired. Age 34.', 'error'],
])('the %s specimen', (name, announcement, haptic) => {
  beforeEach(() => scanSpecimen(phone, SPECIMENS[name]));

  test('is announced to the screen reader', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(announcement);
  });

  test('plays the haptic of its verdict', () => {
    expect(phone.system.playHaptic.mock.calls).toEqual([[haptic]]);
  });
});

test('ignores a tap in its first 400 ms', async () => {
  await holdInView(phone, SPECIMENS.adult, 1);
  await pressControls('Admit');
  expect(await readRecords()).toMatchObject([{ outcome: 'pending' }]);
});

test.each([
  [['Admit'], { outcome: 'admitted', deny_reason: null }],
  [['Deny', 'Intoxicated'], { outcome: 'denied', deny_reason: 'intoxicated' }],
  [['Close'], { outcome: 'pending' }],
])('%j stores %j and returns to Scan', async (controls, expected) => {
  await scanSpecimen(phone, SPECIMENS.adult);
  await pressControls(...controls);
  expect(await readRecords()).toMatchObject([expected]);
  expect(getPathname()).toBe('/');
});

test('a failed decision is shown and Result stays open', async () => {
  await scanSpecimen(phone, SPECIMENS.adult);
  phone.databaseFile.failingStatements = WRITE_STATEMENTS;
  await pressControls('Admit');
  expect(phone.dialogs.showAlert.mock.calls).toMatchObject([[{ title: 'Couldn’t save' }]]);
  expect(getPathname()).toBe('/result');
});

test('a decision stores the record whose first write failed', async () => {
  phone.databaseFile.failingStatements = WRITE_STATEMENTS;
  await scanSpecimen(phone, SPECIMENS.adult);
  phone.databaseFile.failingStatements = null;
  await pressControls('Admit');
  expect(await readRecords()).toMatchObject([{ outcome: 'admitted' }]);
});

test('a birth date with a wrong check digit shows no age', async () => {
  const lines = SPECIMENS.passport.lines.map((line) => line.replace('D<<02', 'D<<92'));
  await holdInView(phone, { lines }, 17);
  expect(screen.getByLabelText('Check by hand. Age unknown.')).toHaveTextContent(/\?$/);
});

describe('on red', () => {
  beforeEach(() => scanSpecimen(phone, SPECIMENS.underAge));

  test.each([
    ['press', 'pending'],
    ['longPress', 'admitted'],
  ])('a %s on Admit leaves the record %s', async (eventName, outcome) => {
    await fireLabelledEvent('Hold to admit', eventName);
    expect(await readRecords()).toMatchObject([{ outcome }]);
  });

  test('the cause is the highlighted deny reason', async () => {
    await pressControls('Deny');
    expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName('Underage');
  });

  test('Add to VIP is hidden', () => {
    expect(queryControl('Add to VIP')).toBeNull();
  });
});
