import { READ_STATEMENTS } from '@dev/databaseFile.fake';
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  getVerdict,
  launchApp,
  navigateTo,
  pressControls,
  queryControl,
  scanSpecimen,
  SPECIMENS,
} from '@tests/support/appDriver';
import { setAppState } from '@tests/support/systemEvents';
import { createSeededPhone, createTestPhone, readTable } from '@tests/support/testPhone';

test('the app switcher is protected from launch', async () => {
  expect((await launchApp()).system.protectAppSwitcher).toHaveBeenCalledTimes(1);
});

test('a French device types the day first', async () => {
  const phone = createTestPhone();
  phone.system.getLanguageTags.mockReturnValue(['fr-CA']);
  await launchApp(phone);
  await pressControls('Pièce illisible ?', ...'01061999');
  expect(screen.getByText('Naissance le 1 juin 1999')).toBeVisible();
});

test.each([
  ['a new night', () => advanceTime(60_000)],
  ['a return to the foreground', () => setAppState('background').then(() => setAppState('active'))],
])('%s applies retention', async (_, triggerRetention) => {
  const phone = await launchApp(await createSeededPhone({ daysAgo: 29 }));
  jest.setSystemTime(new Date('2027-01-10T06:00:00-05:00'));
  await triggerRetention();
  expect(await readTable(phone, 'scan_records')).toEqual([]);
});

describe('with a missing key', () => {
  let phone;

  beforeEach(async () => {
    phone = await createSeededPhone();
    phone.secretStore.items.clear();
    await launchApp(phone);
  });

  test.each([
    [false, 'The key to your data is missing'],
    [true, 'Hold the ID in the frame'],
  ])('the reset answer %s ends on "%s"', async (answer, expected) => {
    phone.dialogs.requestConfirmation.mockResolvedValue(answer);
    await pressControls('Erase and start again');
    expect(screen.getByText(expected)).toBeVisible();
  });
});

describe('with a keychain that throws once', () => {
  let phone;

  beforeEach(async () => {
    phone = await createSeededPhone();
    jest.spyOn(phone.secretStore, 'getItem').mockRejectedValueOnce(new Error('locked'));
    await launchApp(phone);
  });

  test('no reset is offered', () => {
    expect(screen.getByText('Doorlamp couldn’t start')).toBeVisible();
    expect(queryControl('Erase and start again')).toBeNull();
  });

  test('Retry opens the app with its bans', async () => {
    await pressControls('Retry');
    await scanSpecimen(phone, SPECIMENS.banned);
    expect(getVerdict()).toBe('red');
  });
});

test('Retry on the render error screen restores the app', async () => {
  const phone = createTestPhone();
  const failingCamera = jest.spyOn(phone.camera, 'DocumentCamera').mockImplementation(() => {
    throw new Error('render failed');
  });
  await launchApp(phone);
  expect(screen.getByText('Something went wrong')).toBeVisible();
  failingCamera.mockRestore();
  console.error.mockClear();

  await pressControls('Retry');

  expect(screen.getByText('Hold the ID in the frame')).toBeVisible();
});

test.each([
  ['/log', 'All 10'],
  ['/lists', 'Dominic Reyes'],
  ['/stats', 'Arrivals by hour'],
])('Retry recovers %s from a failed query', async (href, expected) => {
  const phone = await launchApp(await createSeededPhone());
  phone.databaseFile.failingStatements = READ_STATEMENTS;
  await navigateTo(href);
  phone.databaseFile.failingStatements = null;
  await pressControls('Retry');
  expect(screen.getByText(expected)).toBeVisible();
});
