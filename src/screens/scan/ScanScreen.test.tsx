import { screen } from '@testing-library/react-native';
import {
  admitGuests,
  advanceTime,
  fireLabelledEvent,
  getPathname,
  holdInView,
  launchApp,
  navigateTo,
  pressControls,
  queryControl,
  scanSpecimen,
  SPECIMENS,
} from '@tests/support/appDriver';
import { setAppState } from '@tests/support/systemEvents';
import { createTestPhone, readTable } from '@tests/support/testPhone';

import { nightCountersItem } from '@/storage/settingsItems';

const isCameraMounted = () =>
  screen.queryByTestId('camera-preview', { includeHiddenElements: true }) !== null;

describe('the live camera', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchApp();
  });

  test('the badge shows the scans left', async () => {
    await admitGuests(phone, SPECIMENS.adult);
    expect(screen.getByText('Scans left tonight: 4/5')).toBeVisible();
  });

  test('the torch stays on from guest to guest', async () => {
    await pressControls('Torch');
    await admitGuests(phone, SPECIMENS.adult);
    expect(queryControl('Torch')).toBeChecked();
  });

  test('a screen reader can zoom', async () => {
    await fireLabelledEvent('Zoom', 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    expect(screen.getByLabelText('Zoom')).toHaveAccessibilityValue({ text: '10%' });
  });

  test.each([
    ['another tab', () => navigateTo('/log')],
    ['the background', () => setAppState('background')],
    ['a system sheet', () => setAppState('inactive')],
    ['two idle minutes', () => advanceTime(120_000)],
  ])('%s stops the camera and keep-awake', async (_, leaveCamera) => {
    await leaveCamera();
    expect(isCameraMounted()).toBe(false);
    expect(phone.system.setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });

  test('a tap resumes the paused camera', async () => {
    await advanceTime(120_000);
    await pressControls('Tap to resume');
    expect(isCameraMounted()).toBe(true);
  });

  test('Retry restarts a failed camera', async () => {
    phone.camera.state.isBroken = true;
    await advanceTime(200);
    phone.camera.state.isBroken = false;
    await pressControls('Retry');
    expect(isCameraMounted()).toBe(true);
  });

  test('an ID that stays in view scans again only on a tap', async () => {
    await admitGuests(phone, SPECIMENS.adult);
    await holdInView(phone, SPECIMENS.adult, 25);
    await pressControls('Same ID. Tap to scan again');
    await advanceTime(200);
    expect(await readTable(phone, 'scan_records')).toHaveLength(2);
  });
});

test('a permission granted in the system settings starts the camera on return', async () => {
  const phone = createTestPhone();
  phone.camera.state.permission = 'blocked';
  await launchApp(phone);

  await setAppState('background');
  phone.camera.state.permission = 'granted';
  await setAppState('active');

  expect(isCameraMounted()).toBe(true);
});

describe('after the paywall closes at the free limit', () => {
  beforeEach(async () => {
    const phone = createTestPhone();
    await nightCountersItem.save(phone.keyValueStore, [{ nightKey: '2027-01-08', scansUsed: 5 }]);
    await scanSpecimen(await launchApp(phone), SPECIMENS.adult);
    await pressControls('Close');
  });

  test('Scan is locked and names the reset time', () => {
    expect(screen.getByText(/They come back at 6:00 AM/)).toBeVisible();
    expect(isCameraMounted()).toBe(false);
  });

  test.each([
    ['See plans', '/paywall'],
    ['Won’t scan?', '/manual-check'],
  ])('"%s" opens %s', async (name, expected) => {
    await pressControls(name);
    expect(getPathname()).toBe(expected);
  });

  test('the cutoff unlocks Scan', async () => {
    jest.setSystemTime(new Date('2027-01-09T05:59:30-05:00'));
    await advanceTime(60_000);
    expect(isCameraMounted()).toBe(true);
  });
});
