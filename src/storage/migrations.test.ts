/** The fixtures are one phone's storage as format version 1 wrote it. Never regenerate them. */
import { copyFileSync } from 'node:fs';

import storedItems from '@tests/fixtures/version-1.json';
import { createStorageServices, START_TIME } from '@tests/support/storageServices';
import { openTestContext, scanDocument } from '@tests/support/workflowDriver';

import { loadAllowance, loadSettings } from '@/workflows/loadSettings';
import { verifyPin } from '@/workflows/managerPin';

import { listLogPage } from './scanRecords';

const BANNED_GUEST = { givenName: 'DOMINIC', surname: 'REYES', docNumber: 'R1029384' };

describe('storage from version 1', () => {
  let context;

  beforeEach(async () => {
    const services = createStorageServices();
    copyFileSync('tests/fixtures/version-1.db', services.databasePath);
    for (const [storeName, items] of Object.entries(storedItems)) {
      for (const [key, value] of Object.entries(items)) services[storeName].items.set(key, value);
    }
    context = await openTestContext(services);
  });

  test('keeps its log', async () => {
    const query = { nightKey: '2027-01-08', outcome: null, offset: 0 };
    expect(await listLogPage(context.database, query)).toMatchObject([
      { initials: 'DR', outcome: 'denied', denyReason: 'banned' },
      { initials: 'MO', outcome: 'admitted', age: 27, scannedAt: START_TIME.getTime() },
    ]);
  });

  test('still matches its ban, with the note and photo', async () => {
    expect((await scanDocument(context, BANNED_GUEST)).guest.listEntry).toMatchObject({
      list: 'ban',
      note: 'Said "100%" 🙃',
      photoUri: 'data:image/jpeg;base64,/9j/',
    });
  });

  test.each([{ docNumber: 'X1' }, { dob: null }])(
    'still finds a possible ban for %j',
    async (overrides) => {
      const { record } = await scanDocument(context, { ...BANNED_GUEST, ...overrides });
      expect(record.flags).toEqual(['possibleBan']);
    },
  );

  test.each([
    ['2468', 'accepted'],
    ['0000', 'rejected'],
  ])('treats the PIN %s as %s', async (pin, status) => {
    expect(await verifyPin(context, pin, START_TIME)).toEqual({ status });
  });

  test('keeps its settings', async () => {
    expect(await loadSettings(context.services.keyValueStore)).toMatchObject({
      rules: { ageLimit: 19, retentionDays: 45, nightCutoffHour: 5 },
      preferences: { theme: 'dark', language: 'fr' },
    });
  });

  test('keeps its subscription and counter', async () => {
    expect(await loadAllowance(context.services.keyValueStore)).toMatchObject({
      entitlement: { pro: true, expiresAt: 1_800_000_000_000 },
      counters: [{ nightKey: '2027-01-08', scansUsed: 1 }],
    });
  });
});
