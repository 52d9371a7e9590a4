import { seedLists, TYPICAL_ENTRIES } from '@dev/seed/seedLists';
import { screen } from '@testing-library/react-native';
import {
  fireLabelledEvent,
  getPathname,
  getVerdict,
  launchApp,
  navigateBack,
  navigateTo,
  pressControls,
  queryControl,
  scanSpecimen,
  SPECIMENS,
} from '@tests/support/appDriver';
import { accessStorage, createSeededPhone, createTestPhone } from '@tests/support/testPhone';

const SPECIAL_CHARACTER_TEXT = `O'Neil "100%" 🙃'); DROP TABLE list_entries; --`.padEnd(500, 'x');

test('an empty list explains where entries come from', async () => {
  await launchApp(createTestPhone(), '/lists');
  expect(screen.getByText(/tap “Add to ban list” on the result/)).toBeVisible();
});

test('photos load only for the rendered rows', async () => {
  const phone = createTestPhone();
  const entries = Array.from({ length: 60 }, (_, index) => ({
    ...TYPICAL_ENTRIES[1],
    docNumber: `N${index}`,
  }));
  await accessStorage(phone, (storage) => seedLists(storage, entries, new Date()));
  await launchApp(phone, '/lists');
  expect(screen.getAllByLabelText(/^Photo of/)).toHaveLength(7);
});

describe('with entries', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchApp(await createSeededPhone(), '/lists');
  });

  test('the VIP segment replaces the bans', async () => {
    await pressControls('VIP 2');
    expect(queryControl(/^Priya Nair/)).toBeVisible();
    expect(queryControl(/^Dominic Reyes/)).toBeNull();
  });

  test('search matches a note', async () => {
    await fireLabelledEvent('Search names and notes', 'changeText', 'FIGHT');
    expect(queryControl(/Added/)).toHaveAccessibleName(/^Dominic Reyes/);
  });

  test('a search without matches says so', async () => {
    await fireLabelledEvent('Search names and notes', 'changeText', '%');
    expect(screen.getByText('No matches')).toBeVisible();
  });

  test.each(['Name', 'Note (optional)'])(
    'special characters in "%s" are shown as typed',
    async (label) => {
      await pressControls(/^Dominic Reyes/);
      await fireLabelledEvent(label, 'changeText', SPECIAL_CHARACTER_TEXT);
      await pressControls('Save');
      expect(screen.getByText(SPECIAL_CHARACTER_TEXT)).toBeVisible();
    },
  );

  test('an empty name shows its error and cannot be saved', async () => {
    await pressControls(/^Dominic Reyes/);
    await fireLabelledEvent('Name', 'changeText', '');
    expect(screen.getByText('Enter a name.')).toBeVisible();
    expect(queryControl('Save')).toBeDisabled();
  });

  test.each([
    [false, /^\/entry/],
    [true, /^\/lists/],
  ])('leaving an edit with the discard answer %s ends on %s', async (answer, expected) => {
    phone.dialogs.requestConfirmation.mockResolvedValue(answer);
    await pressControls(/^Dominic Reyes/);
    await fireLabelledEvent('Name', 'changeText', 'Dom');
    await navigateBack();
    expect(getPathname()).toMatch(expected);
  });

  test('an entry without a photo can get one', async () => {
    await pressControls(/^Kira Sandoval/, 'Take photo', 'Take photo');
    expect(screen.getByLabelText('Photo of Kira Sandoval')).toBeVisible();
  });

  test('removing a ban stops red matches at once', async () => {
    await pressControls(/^Dominic Reyes/, 'Remove from ban list');
    await navigateTo('/');
    await scanSpecimen(phone, SPECIMENS.banned);
    expect(getVerdict()).toBe('green');
  });
});
