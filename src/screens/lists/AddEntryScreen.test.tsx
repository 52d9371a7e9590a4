import { screen } from '@testing-library/react-native';
import {
  fireLabelledEvent,
  launchApp,
  pressControls,
  scanSpecimen,
  scanSpecimenAgain,
  SPECIMENS,
} from '@tests/support/appDriver';
import { readTable } from '@tests/support/testPhone';

let phone;

beforeEach(async () => {
  phone = await launchApp();
  await scanSpecimen(phone, SPECIMENS.adult);
});

test('the VIP form says that saving admits the guest', async () => {
  await pressControls('Add to VIP');
  expect(screen.getByText(/^Saving admits this guest/)).toBeVisible();
});

describe('after saving a ban', () => {
  beforeEach(async () => {
    await pressControls('Add to ban list');
    await fireLabelledEvent('Note (optional)', 'changeText', 'Threw a glass');
    await pressControls('Ban and deny');
  });

  test('the entry is stored before the photo', async () => {
    expect(await readTable(phone, 'list_entries')).toMatchObject([
      { list: 'ban', display_name: 'Maya Okafor', note: 'Threw a glass' },
    ]);
  });

  test('a capture that shows a number is refused', async () => {
    phone.camera.state.portraitTextLines = ['DL D4827193'];
    await pressControls('Take photo');
    expect(screen.getByText('That looks like a document')).toBeVisible();
    expect(await readTable(phone, 'list_photos')).toEqual([]);
  });

  test('Skip leaves initials on the banner', async () => {
    await pressControls('Skip');
    await scanSpecimenAgain(phone, SPECIMENS.adult);
    expect(screen.getAllByText('MO', { includeHiddenElements: true })).toHaveLength(1);
  });
});
