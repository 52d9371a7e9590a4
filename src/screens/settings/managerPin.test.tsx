import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  fireLabelledEvent,
  launchApp,
  navigateTo,
  pressControls,
  queryControl,
  relaunchApp,
  scanSpecimen,
  SPECIMENS,
} from '@tests/support/appDriver';
import { setAppState } from '@tests/support/systemEvents';
import {
  accessStorage,
  createSeededPhone,
  createTestPhone,
  readTable,
} from '@tests/support/testPhone';

import { setPin } from '@/workflows/managerPin';

const PIN = '2468';
const isPromptOpen = () => screen.queryByText('Enter the manager PIN') !== null;

describe('setting a PIN', () => {
  beforeEach(() => launchApp(createTestPhone(), '/settings/pin'));

  test('warns that a forgotten PIN means reinstalling', () => {
    expect(screen.getByText(/reinstall Doorlamp, which erases/)).toBeVisible();
  });

  test.each([
    [PIN, 'The PIN is on'],
    ['1111', 'The PINs were different. Start again.'],
  ])('repeating it as %s shows "%s"', async (repeatedPin, expected) => {
    await pressControls('Set a PIN', ...PIN, ...repeatedPin);
    expect(screen.getByText(expected)).toBeVisible();
  });
});

describe('with a PIN', () => {
  let phone;

  beforeEach(async () => {
    phone = await createSeededPhone({ guestCount: 1 });
    await accessStorage(phone, (storage) => setPin(storage, PIN));
    await launchApp(phone);
  });

  async function readStoredData() {
    const tables = ['scan_records', 'list_entries', 'list_photos', 'manager_pin'];
    return [
      [...phone.keyValueStore.items],
      await Promise.all(tables.map((name) => readTable(phone, name))),
    ];
  }

  // Each starts from a deep link, which must not skip the prompt.
  test.each([
    ['/settings/retention', ['More days', 'Save']],
    ['/settings/theme', ['Dark']],
    ['/settings/pin', ['Turn off PIN']],
    ['/settings/pin', ['Change PIN']],
    ['/settings', ['Delete all data']],
    ['/log', [/Age \d+/, 'Delete this scan']],
    ['/lists', [/^Dominic/, 'Remove from ban list']],
    ['/lists', [/^Dominic/, 'Retake photo', 'Take photo']],
  ])('%s %s asks for it and changes nothing', async (href, controls) => {
    const originalData = await readStoredData();
    await navigateTo(href);
    await pressControls(...controls);
    expect(isPromptOpen()).toBe(true);
    await pressControls('Close');
    expect(await readStoredData()).toEqual(originalData);
  });

  test('saving an edited ban asks for it', async () => {
    await navigateTo('/lists');
    await pressControls(/^Dominic/);
    await fireLabelledEvent('Name', 'changeText', 'Someone else');
    await pressControls('Save');
    expect(isPromptOpen()).toBe(true);
  });

  test('adding a ban does not ask for it', async () => {
    await scanSpecimen(phone, SPECIMENS.adult);
    await pressControls('Add to ban list', 'Ban and deny');
    expect(screen.getByText('Saved to the ban list')).toBeVisible();
  });

  test('the correct PIN completes the action', async () => {
    await pressControls('Settings', /^Theme/, 'Dark', ...PIN);
    expect(queryControl('Dark')).toBeChecked();
  });

  test.each([
    ['50 seconds', () => advanceTime(50_000), false],
    ['a minute', () => advanceTime(60_000), true],
    ['leaving the app', () => setAppState('background').then(() => setAppState('active')), true],
  ])('after %s the next change asks again as expected', async (_, interrupt, expected) => {
    await pressControls('Settings', /^Theme/, 'Dark', ...PIN);
    await interrupt();
    await pressControls('Light');
    expect(isPromptOpen()).toBe(expected);
  });

  test('the delay after wrong attempts survives a relaunch', async () => {
    await pressControls('Settings', 'Delete all data', ...'0000'.repeat(5));
    await relaunchApp(phone);
    await pressControls('Settings', 'Delete all data', ...PIN);
    expect(screen.getByText('Too many wrong attempts. Try again in 1 minute.')).toBeVisible();
  });
});
