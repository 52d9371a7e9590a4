import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  getVerdict,
  launchApp,
  pressControls,
  queryControl,
  scanSpecimen,
  scanSpecimenAgain,
  SPECIMENS,
} from '@tests/support/appDriver';
import { createTestPhone } from '@tests/support/testPhone';

test('1: on a fresh install with limit 21, a 20-year-old is red with age 20', async () => {
  const phone = await launchApp(createTestPhone(null));
  await pressControls('Set up your door', 'Continue', 'Continue');

  await scanSpecimen(phone, SPECIMENS.underAge);

  expect(getVerdict()).toBe('red');
  expect(screen.getByText('20')).toBeVisible();
});

test('2: an adult passport with no chip read is green and is not called genuine', async () => {
  await scanSpecimen(await launchApp(), SPECIMENS.passport);

  expect(getVerdict()).toBe('green');
  expect(screen.getByText('Checks passed')).toBeVisible();
  expect(screen.queryByText(/genuine/i)).toBeNull();
});

test('3: an altered check digit fails its check and gives amber', async () => {
  const phone = await launchApp();

  phone.camera.showSpecimen(SPECIMENS.wrongCheckDigit);
  await advanceTime(3400);

  expect(getVerdict()).toBe('amber');
  expect(screen.getByLabelText(/^Check digits, failed/)).toBeVisible();
});

test('4: an expired licence is red with a failed expiry check', async () => {
  await scanSpecimen(await launchApp(), SPECIMENS.expired);

  expect(getVerdict()).toBe('red');
  expect(screen.getByLabelText(/^Expiry, failed/)).toBeVisible();
});

test('5: a banned guest is red with the BANNED banner and the photo', async () => {
  const phone = await launchApp();
  await scanSpecimen(phone, SPECIMENS.adult);
  await pressControls('Add to ban list', 'Ban and deny', 'Take photo');

  await scanSpecimenAgain(phone, SPECIMENS.adult);

  expect(getVerdict()).toBe('red');
  expect(screen.getByText('BANNED')).toBeVisible();
  expect(screen.getByLabelText('Photo of Maya Okafor')).toBeVisible();
});

describe('6: after an admission', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchApp();
    await scanSpecimen(phone, SPECIMENS.adult);
    await pressControls('Admit');
  });

  test('the same ID is amber with PASSBACK until the cutoff', async () => {
    jest.setSystemTime(new Date('2027-01-09T05:59:00-05:00'));

    await scanSpecimenAgain(phone, SPECIMENS.adult);

    expect(getVerdict()).toBe('amber');
    expect(screen.getByText('PASSBACK')).toBeVisible();
  });

  test('the same ID has no banner after the cutoff', async () => {
    jest.setSystemTime(new Date('2027-01-09T06:00:00-05:00'));

    await scanSpecimenAgain(phone, SPECIMENS.adult);

    expect(getVerdict()).toBe('green');
    expect(screen.queryByText('PASSBACK')).toBeNull();
  });
});

test('8: a denied camera permission shows an explanation and a settings button', async () => {
  const phone = createTestPhone();
  phone.camera.state.permission = 'blocked';
  await launchApp(phone);

  await pressControls('Open settings');

  expect(screen.getByText(/^Doorlamp needs the camera/)).toBeVisible();
  expect(phone.system.openAppSettings).toHaveBeenCalledTimes(1);
});

test.each([
  ['unsupported', false],
  ['enabled', true],
])('9: with NFC %s, the presence of the chip button is %s', async (availability, expected) => {
  const phone = createTestPhone();
  phone.nfc.state.availability = availability;

  await scanSpecimen(await launchApp(phone), SPECIMENS.passport);

  expect(queryControl('Chip check') !== null).toBe(expected);
});
