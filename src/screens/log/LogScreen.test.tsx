import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  admitGuests,
  advanceTime,
  fireLabelledEvent,
  launchApp,
  navigateTo,
  pressControls,
  queryControl,
  scanSpecimen,
  scanSpecimenAgain,
  SPECIMENS,
} from '@tests/support/appDriver';
import { createSeededPhone, createTestPhone } from '@tests/support/testPhone';

const listRowLabels = () =>
  within(screen.getByTestId('log-list'))
    .getAllByRole('button')
    .map(({ props }) => props.accessibilityLabel.replace(/\s/g, ' '));

test('an empty night says so', async () => {
  await launchApp(createTestPhone(), '/log');
  expect(screen.getByText('No scans tonight.')).toBeVisible();
});

test('the night picker opens an earlier night', async () => {
  await launchApp(await createSeededPhone({ daysAgo: 2 }), '/log');
  await pressControls(/^Choose a night/, 'Wed, Jan 6, 10 scans');
  expect(queryControl('All 10')).toBeChecked();
});

test('the end of the list loads the next page', async () => {
  await launchApp(await createSeededPhone({ guestCount: 120 }), '/log');
  await fireEvent(screen.getByTestId('log-list'), 'endReached');
  await advanceTime(0);
  expect(screen.getByTestId('log-list').props.data).toHaveLength(100);
});

test('an undecided green scan is red in its detail once the guest is banned', async () => {
  const phone = await launchApp();
  await scanSpecimen(phone, SPECIMENS.adult);
  await pressControls('Close');
  await scanSpecimenAgain(phone, SPECIMENS.adult);
  await pressControls('Add to ban list', 'Ban and deny', 'Skip');
  await navigateTo('/log');

  await pressControls(/No decision/);

  expect(queryControl('Hold to admit')).toBeVisible();
});

describe('with an admitted, a denied and an undecided guest', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchApp();
    await admitGuests(phone, SPECIMENS.adult);
    await scanSpecimen(phone, SPECIMENS.underAge);
    await pressControls('Deny', 'Underage');
    await scanSpecimen(phone, SPECIMENS.expired);
    await pressControls('Close');
    await navigateTo('/log');
  });

  test('rows are newest first', () => {
    expect(listRowLabels()).toEqual([
      'C. W., Age 34, Expired, No decision, 11:30 PM',
      'T. M., Age 20, Under 21, Denied · Underage, 11:30 PM',
      'M. O., Age 27, Checks passed, Admitted, 11:30 PM',
    ]);
  });

  test.each([
    ['Admitted 1', /^M\. O\./],
    ['Denied 1', /^T\. M\./],
  ])('the filter "%s" shows one row', async (filter, expected) => {
    await pressControls(filter);
    expect(listRowLabels()).toEqual([expect.stringMatching(expected)]);
  });

  test('the accessibility action deletes its row', async () => {
    await fireLabelledEvent(/^M\. O\./, 'accessibilityAction');
    expect(queryControl(/^M\. O\./)).toBeNull();
  });

  test('the open log rolls over at the cutoff', async () => {
    jest.setSystemTime(new Date('2027-01-09T05:59:30-05:00'));
    await advanceTime(60_000);
    expect(screen.getByText('No scans tonight.')).toBeVisible();
  });

  test('the detail explains the verdict', async () => {
    await pressControls(/^T\. M\./);
    expect(screen.getByText('Younger than your age limit.')).toBeVisible();
  });

  test('the detail can admit an undecided red guest, as an override', async () => {
    await pressControls(/^C\. W\./);
    await fireLabelledEvent('Hold to admit', 'longPress');
    expect(screen.getByText('Admitted · Override')).toBeVisible();
  });

  test('the detail offers no decision after the night', async () => {
    await pressControls(/^C\. W\./);
    jest.setSystemTime(new Date('2027-01-09T06:00:00-05:00'));
    await advanceTime(60_000);
    expect(queryControl('Deny')).toBeNull();
  });

  test('the detail can delete its scan', async () => {
    await pressControls(/^M\. O\./, 'Delete this scan');
    expect(listRowLabels()).toHaveLength(2);
  });
});
