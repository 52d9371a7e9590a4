import { screen } from '@testing-library/react-native';
import {
  admitGuests,
  launchApp,
  navigateTo,
  pressControls,
  scanSpecimen,
  SPECIMENS,
} from '@tests/support/appDriver';
import { createSeededPhone, createTestPhone } from '@tests/support/testPhone';

test('a night without guests has no charts', async () => {
  await launchApp(createTestPhone(), '/stats');
  expect(screen.getByText('No arrivals')).toBeVisible();
});

test('a full day of arrivals describes 24 hours', async () => {
  jest.setSystemTime(new Date('2027-01-09T05:59:00-05:00'));
  await launchApp(await createSeededPhone({ guestCount: 2000, hourCount: 25 }), '/stats');
  expect(screen.getByRole('img', { name: /^6 AM, (.+?\. ){23}5 AM, \d+ guests$/ })).toBeVisible();
});

describe('after a short night', () => {
  beforeEach(async () => {
    const phone = await launchApp();
    await admitGuests(phone, SPECIMENS.adult, SPECIMENS.canadian);
    jest.setSystemTime(new Date('2027-01-09T01:10:00-05:00'));
    await admitGuests(phone, SPECIMENS.vip);
    await scanSpecimen(phone, SPECIMENS.underAge);
    await pressControls('Deny', 'Underage');
    await navigateTo('/stats');
  });

  test.each([
    'Admitted, 3',
    'Denied, 1',
    'Repeat guests in 30 days, 0',
    '11 PM, 2 guests. 12 AM, 0 guests. 1 AM, 1 guest',
    '21–24, 0 guests. 25–29, 2 guests. 30–39, 1 guest. 40+, 0 guests',
    'Underage, 1 guest',
  ])('a screen reader finds "%s"', (label) => {
    expect(screen.getByLabelText(label)).toBeVisible();
  });
});
