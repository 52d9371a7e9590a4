import { createFakeBilling } from '@dev/billing.fake';
import { createFakeCamera } from '@dev/camera.fake';
import { createDevCscaSet } from '@dev/chip/devCsca';
import { createFakeNfc } from '@dev/nfc.fake';
import { seedLists, TYPICAL_ENTRIES } from '@dev/seed/seedLists';
import { seedNight } from '@dev/seed/seedNight';
import { subDays } from 'date-fns/subDays';

import { DEFAULT_DOOR_RULES } from '@/rules/doorRules';
import { openEncryptedStorage } from '@/storage/encryptedStorage';
import { doorRulesItem } from '@/storage/settingsItems';

import { createSqlCipherFile } from './sqlCipherFile';
import { createStorageServices } from './storageServices';

export type TestPhone = ReturnType<typeof createTestPhone>;

/** The services of one phone. It is onboarded with `rules`, or a fresh install when that is null. */
export function createTestPhone(rules = {}) {
  const getNow = () => new Date();
  const storageServices = createStorageServices();
  const camera = createFakeCamera(getNow);
  if (rules !== null) {
    doorRulesItem.save(storageServices.keyValueStore, { ...DEFAULT_DOOR_RULES, ...rules });
  }
  return {
    ...storageServices,
    getNow,
    camera,
    nfc: createFakeNfc(camera, storageServices.crypto.getRandomBytes),
    loadCscaSet: jest.fn(async () => createDevCscaSet()),
    billing: createFakeBilling(getNow),
    dialogs: { showAlert: jest.fn(), requestConfirmation: jest.fn(async () => true) },
    system: {
      appVersion: '1.2.3',
      getLanguageTags: jest.fn(() => ['en-US']),
      getUses24HourClock: jest.fn(() => false),
      openAppSettings: jest.fn(),
      playHaptic: jest.fn(),
      setKeepAwake: jest.fn(),
      setAppearance: jest.fn(),
      protectAppSwitcher: jest.fn(),
    },
  };
}

/** Runs `operation` on the test's own connection, which injected faults do not affect. */
export async function accessStorage(phone, operation) {
  const databaseFile = createSqlCipherFile(phone.databasePath);
  const storage = await openEncryptedStorage({ ...phone, databaseFile });
  try {
    return await operation(storage);
  } finally {
    await storage.database.close();
  }
}

export function readTable(phone, tableName: string) {
  return accessStorage(phone, ({ database }) =>
    database.selectRows(`SELECT * FROM ${tableName}`, []),
  );
}

/** An onboarded phone with the preview's lists, and a night of `guestCount` that ended `daysAgo`. */
export async function createSeededPhone({ guestCount = 10, hourCount = 3, daysAgo = 0 } = {}) {
  const phone = createTestPhone();
  const lastArrival = subDays(new Date(), daysAgo);
  await accessStorage(phone, async (storage) => {
    await seedLists(storage, TYPICAL_ENTRIES, new Date());
    await seedNight(storage.database, { lastArrival, hourCount, guestCount });
  });
  return phone;
}
