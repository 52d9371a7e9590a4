import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  getPathname,
  launchApp,
  pressControls,
  queryControl,
  scanSpecimen,
  SPECIMENS,
} from '@tests/support/appDriver';
import { pressAndroidBack } from '@tests/support/systemEvents';
import { readTable } from '@tests/support/testPhone';

let phone;

beforeEach(async () => {
  phone = await launchApp();
});

test('on Result it leaves one pending record and returns to Scan', async () => {
  await scanSpecimen(phone, SPECIMENS.adult);
  await pressAndroidBack();
  expect(getPathname()).toBe('/');
  expect(await readTable(phone, 'scan_records')).toMatchObject([{ outcome: 'pending' }]);
});

test('on the deny sheet it closes only the sheet', async () => {
  await scanSpecimen(phone, SPECIMENS.adult);
  await pressControls('Deny');
  await pressAndroidBack();
  expect(queryControl('Admit')).toBeVisible();
});

test('on the photo of a saved ban it returns to Scan, not to the green Result', async () => {
  await scanSpecimen(phone, SPECIMENS.adult);
  await pressControls('Add to ban list', 'Ban and deny');
  await pressAndroidBack();
  expect(screen.getByText('M. O., 27, banned')).toBeVisible();
});

test('during a chip read it leaves the record unchanged', async () => {
  phone.nfc.state.apduDelayMs = 100;
  await scanSpecimen(phone, SPECIMENS.idCard);
  await pressControls('Chip check');
  await advanceTime(1000);
  await pressAndroidBack();
  await advanceTime(20_000);
  expect(getPathname()).toBe('/result');
  expect(await readTable(phone, 'scan_records')).toMatchObject([{ chip_verified: 0 }]);
});

test('during a purchase it does not lose the purchase', async () => {
  phone.billing.state.purchaseDelayMs = 5000;
  await pressControls('Settings', /^Free plan/, 'Start 7-day free trial');
  await pressAndroidBack();
  await advanceTime(5000);
  expect(queryControl('Subscribed, Unlimited scans')).toBeVisible();
});
