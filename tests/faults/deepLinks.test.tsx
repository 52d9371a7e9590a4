import { screen } from '@testing-library/react-native';
import {
  admitGuests,
  launchApp,
  navigateTo,
  pressControls,
  queryControl,
  scanSpecimen,
  SPECIMENS,
} from '@tests/support/appDriver';
import { createTestPhone, readTable } from '@tests/support/testPhone';

const SCAN_HINT = 'Hold the ID in the frame';

describe.each(['/result', '/chip-check', '/add-entry?list=vip', '/no-such-page'])(
  'a link to %s',
  (href) => {
    test('opens Scan at launch', async () => {
      await launchApp(createTestPhone(), href);
      expect(screen.getByText(SCAN_HINT)).toBeVisible();
    });

    test('leaves a running app able to scan', async () => {
      const phone = await launchApp();
      await navigateTo(href);
      await admitGuests(phone, SPECIMENS.adult);
      expect(await readTable(phone, 'scan_records')).toMatchObject([{ outcome: 'admitted' }]);
    });
  },
);

test.each([
  ['/record/deleted', 'This scan is gone'],
  ['/entry/deleted', 'This entry is gone'],
  ['/entry/deleted/photo', 'This entry is gone'],
])('%s shows "%s" with a way back', async (href, expected) => {
  await launchApp(createTestPhone(), href);
  expect(screen.getByText(expected)).toBeVisible();
  await pressControls('Close');
  expect(screen.getByText(SCAN_HINT)).toBeVisible();
});

test.each(['/log', '/settings', '/result', '/manual-check'])(
  '%s cannot skip onboarding',
  async (href) => {
    await launchApp(createTestPhone(null), href);
    expect(queryControl('Set up your door')).toBeVisible();
  },
);

test.each(['/add-entry?list=vip', '/no-such-page'])('%s leaves a red Result open', async (href) => {
  await scanSpecimen(await launchApp(), SPECIMENS.underAge);
  await navigateTo(href);
  expect(queryControl('Hold to admit')).toBeVisible();
});
