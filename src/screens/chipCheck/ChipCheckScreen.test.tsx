import { screen } from '@testing-library/react-native';
import {
  admitGuests,
  advanceTime,
  fireLabelledEvent,
  getPathname,
  getVerdict,
  holdInView,
  launchApp,
  pressControls,
  queryControl,
  scanSpecimen,
  scanSpecimenAgain,
  SPECIMENS,
} from '@tests/support/appDriver';
import { setAppState } from '@tests/support/systemEvents';
import { readTable } from '@tests/support/testPhone';

let phone;

beforeEach(async () => {
  phone = await launchApp();
});

async function checkChip(specimen) {
  await scanSpecimen(phone, specimen);
  await pressControls('Chip check');
}

test('certificates are not loaded before a chip check', async () => {
  await scanSpecimen(phone, SPECIMENS.passport);
  expect(phone.loadCscaSet).not.toHaveBeenCalled();
});

test('a licence offers no chip check', async () => {
  await scanSpecimen(phone, SPECIMENS.adult);
  expect(queryControl('Chip check')).toBeNull();
});

describe.each([
  ['idCard', 'Signature valid', { verdict: 'green', chip_verified: 1 }],
  ['alteredChip', 'Signature invalid', { verdict: 'red', chip_verified: 0 }],
  ['clonedChip', 'Signature invalid', { verdict: 'red', chip_verified: 0 }],
  ['unknownIssuerChip', 'Unknown issuer', { verdict: 'amber', chip_verified: 0 }],
])('the %s specimen', (name, headline, expectedRecord) => {
  beforeEach(() => checkChip(SPECIMENS[name]));

  test(`shows its photo and "${headline}"`, () => {
    expect(screen.getByText(headline)).toBeVisible();
    expect(screen.getByLabelText(/^Photo of/)).toBeVisible();
  });

  test(`makes Result and the record ${expectedRecord.verdict}`, async () => {
    await pressControls('Back to result');
    expect(getVerdict()).toBe(expectedRecord.verdict);
    expect(await readTable(phone, 'scan_records')).toMatchObject([expectedRecord]);
  });
});

test('a chip with no clone protection is not called original', async () => {
  await checkChip(SPECIMENS.possibleBan);
  expect(screen.getByText('Not offered by chip')).toBeVisible();
});

test('a valid signature upgrades a misread check digit to green', async () => {
  await holdInView(phone, SPECIMENS.wrongCheckDigit, 20);
  phone.camera.state.lastSpecimen = SPECIMENS.passport;
  await pressControls('Chip check', 'Back to result');
  expect(getVerdict()).toBe('green');
});

test('a valid signature leaves a passback amber', async () => {
  await admitGuests(phone, SPECIMENS.idCard);
  await scanSpecimenAgain(phone, SPECIMENS.idCard);
  await pressControls('Chip check', 'Back to result');
  expect(getVerdict()).toBe('amber');
});

test('a list entry takes the chip portrait and needs no capture', async () => {
  await checkChip(SPECIMENS.idCard);
  await pressControls('Back to result', 'Add to VIP');
  await fireLabelledEvent('Note (optional)', 'changeText', 'Table 2');
  await pressControls('Save and admit');
  expect(await readTable(phone, 'list_photos')).toHaveLength(1);
  expect(getPathname()).toBe('/');
});

test.each([
  ['removedChip', 'Moved too soon'],
  ['lockedChip', 'The chip stayed locked'],
  ['noChip', 'No chip found'],
])('the %s specimen shows "%s" and keeps its verdict', async (name, expected) => {
  await checkChip(SPECIMENS[name]);
  expect(screen.getByText(expected)).toBeVisible();
  expect(await readTable(phone, 'scan_records')).toMatchObject([{ verdict: 'green' }]);
});

function replaceChipProfile(specimen, profile) {
  return { ...specimen, chip: { ...specimen.chip, profile } };
}

test('Retry reads a chip that was moved too soon', async () => {
  await checkChip(SPECIMENS.removedChip);
  phone.camera.state.lastSpecimen = replaceChipProfile(SPECIMENS.removedChip, 'bacOnly');
  await pressControls('Retry');
  expect(screen.getByText('Signature valid')).toBeVisible();
});

test('turning NFC on in the system settings starts the check', async () => {
  phone.nfc.state.availability = 'disabled';
  await checkChip(SPECIMENS.idCard);
  await pressControls('Open NFC settings');
  await setAppState('background');
  await setAppState('active');
  expect(screen.getByText('Signature valid')).toBeVisible();
});

describe('the rescan after denied access', () => {
  beforeEach(async () => {
    await checkChip(SPECIMENS.lockedChip);
    await pressControls('Scan again');
  });

  test('updates the same record and costs no scan', async () => {
    await scanSpecimen(phone, replaceChipProfile(SPECIMENS.lockedChip, 'bacOnly'));
    await pressControls('Back to result', 'Admit');
    expect(await readTable(phone, 'scan_records')).toMatchObject([{ chip_verified: 1 }]);
    expect(screen.getByText('Scans left tonight: 4/5')).toBeVisible();
  });

  test('refuses another guest’s document', async () => {
    await scanSpecimen(phone, SPECIMENS.passport);
    expect(screen.getByText('That is another document')).toBeVisible();
  });
});

describe('during a read', () => {
  beforeEach(async () => {
    phone.nfc.state.apduDelayMs = 100;
    await checkChip(SPECIMENS.idCard);
    await advanceTime(2500);
  });

  test('progress is shown', () => {
    expect(screen.getByText(/^\d\d%$/)).toBeVisible();
  });

  test.each([
    ['background', 'Check stopped'],
    ['inactive', 'Signature valid'],
  ])('the app state %s ends in "%s"', async (appState, expected) => {
    await setAppState(appState);
    await advanceTime(20_000);
    expect(screen.getByText(expected)).toBeVisible();
  });

  test('a decision after Cancel is not overwritten', async () => {
    await pressControls('Cancel', 'Admit');
    await advanceTime(20_000);
    expect(await readTable(phone, 'scan_records')).toMatchObject([{ outcome: 'admitted' }]);
  });
});
