import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';
import {
  launchApp,
  pressControls,
  scanSpecimen,
  SPECIMENS,
  terminateApp,
} from '@tests/support/appDriver';
import { createTestPhone, readTable } from '@tests/support/testPhone';

test.each([
  [1, 'Admitted, 0'],
  [3, 'Admitted, 1'],
])(
  '10: with retention %i, a 2-day-old record gives "%s" after a relaunch',
  async (retentionDays, expected) => {
    const phone = await launchApp(createTestPhone({ retentionDays }));
    await scanSpecimen(phone, SPECIMENS.adult);
    await pressControls('Admit');
    await terminateApp();
    const scanTime = new Date();

    jest.setSystemTime(new Date('2027-01-10T23:31:00-05:00'));
    await launchApp(phone);
    await terminateApp();
    // An emptied night leaves the night picker, so the clock returns to it.
    jest.setSystemTime(scanTime);
    await launchApp(phone, '/stats');

    expect(screen.getByLabelText(expected)).toBeVisible();
  },
);

describe.each([
  ['licence', SPECIMENS.adult, /4827193/],
  ['passport', SPECIMENS.passport, /CH3M80R5N/i],
])('11: after a %s is scanned and banned', (_, specimen, documentNumber) => {
  let phone;

  beforeEach(async () => {
    phone = await launchApp();
    await scanSpecimen(phone, specimen);
    await pressControls('Add to ban list', 'Ban and deny', 'Take photo');
  });

  test('no decrypted column contains its number', async () => {
    const tables = (await readTable(phone, 'sqlite_master')).filter(({ type }) => type === 'table');
    const content = JSON.stringify(
      await Promise.all(tables.map(({ name }) => readTable(phone, name))),
    );

    expect(content).toContain('"deny_reason":"banned"');
    expect(content).not.toMatch(documentNumber);
  });

  test('the raw file contains neither its number nor any plaintext', () => {
    const content = readFileSync(phone.databasePath, 'latin1');

    expect(content).not.toMatch(documentNumber);
    expect(content).not.toMatch(/SQLite format|scan_records|banned/);
  });

  test('the key-value store does not contain its number', () => {
    const content = JSON.stringify([...phone.keyValueStore.items]);

    expect(content).toContain('scansUsed');
    expect(content).not.toMatch(documentNumber);
  });
});
