import {
  admitGuests,
  getPathname,
  launchApp,
  pressControls,
  relaunchApp,
  scanSpecimen,
  SPECIMENS,
} from '@tests/support/appDriver';
import { createTestPhone } from '@tests/support/testPhone';

const { adult, birthday, canadian, idCard, passport, vip } = SPECIMENS;

const FIVE_GUESTS = [adult, birthday, canadian, idCard, passport];

describe('7: after five free scans', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchApp();
    await admitGuests(phone, ...FIVE_GUESTS);
    await scanSpecimen(phone, vip);
  });

  test('the sixth scan opens the paywall', () => {
    expect(getPathname()).toBe('/paywall');
  });

  test('a restored entitlement allows scanning', async () => {
    phone.billing.state.isRestorable = true;
    await pressControls('Restore', 'Done');

    await scanSpecimen(phone, SPECIMENS.expired);

    expect(getPathname()).toBe('/result');
  });
});

test('12: a valid cached entitlement allows unlimited scans in airplane mode', async () => {
  const phone = createTestPhone();
  phone.billing.state.isPro = true;
  await launchApp(phone);
  phone.billing.state.isReachable = false;
  await relaunchApp(phone);
  await admitGuests(phone, ...FIVE_GUESTS);

  await scanSpecimen(phone, vip);

  expect(getPathname()).toBe('/result');
});
