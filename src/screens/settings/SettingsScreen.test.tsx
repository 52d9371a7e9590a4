import { screen } from '@testing-library/react-native';
import {
  admitGuests,
  fireLabelledEvent,
  getVerdict,
  launchApp,
  navigateBack,
  pressControls,
  queryControl,
  relaunchApp,
  scanSpecimen,
  SPECIMENS,
} from '@tests/support/appDriver';
import { createSeededPhone, readTable } from '@tests/support/testPhone';

let phone;

beforeEach(async () => {
  phone = await launchApp(await createSeededPhone({ daysAgo: 29 }));
  await pressControls('Settings');
});

async function pickOption(label, newIndex) {
  await pressControls(new RegExp(`^${label}`));
  await fireLabelledEvent(label, 'change', { nativeEvent: { newIndex } });
  await pressControls('Save');
}

test('a new age limit judges the next scan', async () => {
  await pickOption('Age limit', 0);
  await navigateBack();
  await scanSpecimen(phone, SPECIMENS.underAge);
  expect(getVerdict()).toBe('green');
});

test('a new cutoff hour survives a relaunch', async () => {
  await pickOption('Night ends at', 4);
  await relaunchApp(phone);
  await pressControls('Settings');
  expect(queryControl('Night ends at, 4:00 AM')).toBeVisible();
});

test('a failed save is shown and keeps the previous value', async () => {
  jest.spyOn(phone.keyValueStore, 'setItem').mockRejectedValue(new Error('disk is full'));
  await pressControls(/^Theme/, 'Dark');
  expect(phone.dialogs.showAlert.mock.calls).toMatchObject([[{ title: 'Couldn’t save' }]]);
  expect(queryControl('Automatic')).toBeChecked();
});

describe('lowering retention', () => {
  const lowerRetention = () => pressControls(/^Keep scans for/, 'Fewer days', 'Fewer days', 'Save');

  test('asks with the number of scans', async () => {
    await lowerRetention();
    expect(phone.dialogs.requestConfirmation.mock.calls).toMatchObject([
      [{ title: 'Delete 10 scans?' }],
    ]);
  });

  test.each([
    [true, 0],
    [false, 10],
  ])('with the answer %s leaves %i scans', async (answer, expected) => {
    phone.dialogs.requestConfirmation.mockResolvedValue(answer);
    await lowerRetention();
    expect(await readTable(phone, 'scan_records')).toHaveLength(expected);
  });
});

describe('Delete all data', () => {
  test.each([
    [true, 0],
    [false, 6],
  ])('with the answer %s leaves %i list entries', async (answer, expected) => {
    phone.dialogs.requestConfirmation.mockResolvedValue(answer);
    await pressControls('Delete all data');
    expect(await readTable(phone, 'list_entries')).toHaveLength(expected);
  });

  test('reports its success and nothing else', async () => {
    await pressControls('Delete all data');
    expect(phone.dialogs.showAlert.mock.calls).toMatchObject([[{ title: 'All data deleted' }]]);
  });

  test('keeps tonight’s counter, and scanning continues', async () => {
    await navigateBack();
    await admitGuests(phone, SPECIMENS.adult);
    await pressControls('Settings', 'Delete all data');
    await navigateBack();
    await admitGuests(phone, SPECIMENS.banned);
    expect(screen.getByText('Scans left tonight: 3/5')).toBeVisible();
  });
});

test('the theme override reaches the system', async () => {
  await pressControls(/^Theme/, 'Dark');
  expect(phone.system.setAppearance).toHaveBeenLastCalledWith('dark', '#000000');
});

test('the language override translates Result', async () => {
  await pressControls(/^Language/, 'Français');
  await navigateBack();
  await navigateBack();
  await scanSpecimen(phone, SPECIMENS.passport);
  for (const text of ['Contrôles réussis', 'Allemagne', '23 sept. 2002']) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test('Restore with nothing to restore says so', async () => {
  await pressControls('Restore purchases');
  expect(screen.getByText('No purchases found')).toBeVisible();
});

test('a restored subscription can be managed', async () => {
  const openManagement = jest.spyOn(phone.billing, 'openSubscriptionManagement');
  phone.billing.state.isRestorable = true;
  await pressControls('Restore purchases', 'Manage subscription');
  expect(openManagement).toHaveBeenCalledTimes(1);
});

test.each([
  ['About', 'Countries covered'],
  ['Privacy', 'What a scan keeps'],
  ['Terms', 'Local law'],
])('%s opens a page with "%s"', async (name, expected) => {
  await pressControls(name);
  expect(screen.getByText(expected)).toBeVisible();
});
