import { add } from 'date-fns/add';
import { set } from 'date-fns/set';

import { DEFAULT_DOOR_RULES } from '@/rules/doorRules';
import { getNightKey } from '@/rules/night';
import { FREE_SCANS_PER_NIGHT } from '@/rules/scanLimit';
import type { Services } from '@/services';
import { type EncryptedStorage, openEncryptedStorage } from '@/storage/encryptedStorage';
import { secretKeysItem } from '@/storage/secretKeys';
import { doorRulesItem, nightCountersItem } from '@/storage/settingsItems';
import { setPin } from '@/workflows/managerPin';

import type { FakeBilling } from './billing.fake';
import type { FakeCamera } from './camera.fake';
import { type FaultyDatabaseFile, READ_STATEMENTS, WRITE_STATEMENTS } from './databaseFile.fake';
import type { FakeNfc } from './nfc.fake';
import { LONG_ENTRY, seedLists, TYPICAL_ENTRIES } from './seed/seedLists';
import { seedNight } from './seed/seedNight';

const DEMO_PIN = '2468';
const SEEDED_DAY_OFFSETS = [-15, -14, -8, -7, -2, -1, 0];

interface FakeServices extends Services {
  billing: FakeBilling;
  camera: FakeCamera;
  nfc: FakeNfc;
  databaseFile: FaultyDatabaseFile;
}

type Scenario = (services: FakeServices, storage: EncryptedStorage) => unknown;

function setFakeState<Name extends 'billing' | 'camera' | 'nfc'>(
  name: Name,
  state: Partial<FakeServices[Name]['state']>,
): Scenario {
  return (services) => Object.assign(services[name].state, state);
}

function failStatements(failingStatements: RegExp): Scenario {
  return ({ databaseFile }) => Object.assign(databaseFile, { failingStatements });
}

const seedTypicalData: Scenario = async ({ getNow }, storage) => {
  await seedLists(storage, TYPICAL_ENTRIES, getNow());
  for (const days of SEEDED_DAY_OFFSETS) {
    const lastArrival = add(getNow(), { days });
    await seedNight(storage.database, { lastArrival, hourCount: 6, guestCount: 184 + 7 * days });
  }
};

/** These replace the typical seed data. */
const DATA_SCENARIOS: Record<string, Scenario> = {
  'fresh-install': ({ keyValueStore }) => doorRulesItem.remove(keyValueStore),
  empty: () => undefined,
  'one-guest': ({ getNow }, { database }) =>
    seedNight(database, { lastArrival: getNow(), hourCount: 1, guestCount: 1 }),
  'busy-night': ({ getNow }, { database }) => {
    const lastArrival = set(add(getNow(), { days: -1 }), { hours: 5, minutes: 59 });
    return seedNight(database, { lastArrival, hourCount: 25, guestCount: 2000 });
  },
};

const SCENARIOS: Record<string, Scenario> = {
  ...DATA_SCENARIOS,
  ready: () => undefined,
  pro: setFakeState('billing', { isPro: true, delayMs: 0 }),
  'limit-reached': ({ keyValueStore, getNow }) => {
    const nightKey = getNightKey(getNow(), DEFAULT_DOOR_RULES.nightCutoffHour);
    return nightCountersItem.save(keyValueStore, [{ nightKey, scansUsed: FREE_SCANS_PER_NIGHT }]);
  },
  pin: (_, storage) => setPin(storage, DEMO_PIN),
  french: ({ system }) => Object.assign(system, { getLanguageTags: () => ['fr-FR'] }),
  'long-text': ({ getNow }, storage) => seedLists(storage, [LONG_ENTRY], getNow()),
  'camera-denied': setFakeState('camera', { permission: 'blocked' }),
  'camera-error': setFakeState('camera', { isBroken: true }),
  'photo-of-card': setFakeState('camera', { portraitTextLines: ['DL D4827193'] }),
  'no-nfc': setFakeState('nfc', { availability: 'unsupported' }),
  'nfc-off': setFakeState('nfc', { availability: 'disabled' }),
  'chip-absent': setFakeState('nfc', { placementDelayMs: Infinity }),
  'chip-slow': setFakeState('nfc', { apduDelayMs: 200 }),
  'no-trial': setFakeState('billing', { isTrialEligible: false }),
  restorable: setFakeState('billing', { isRestorable: true }),
  'store-unreachable': setFakeState('billing', { isReachable: false }),
  'store-slow': setFakeState('billing', { delayMs: Infinity }),
  'purchase-slow': setFakeState('billing', { purchaseDelayMs: 30_000 }),
  'purchase-cancelled': setFakeState('billing', { purchaseStatus: 'cancelled' }),
  'purchase-pending': setFakeState('billing', { purchaseStatus: 'pending' }),
  'purchase-refused': setFakeState('billing', { purchaseStatus: 'refused' }),
  'corrupt-settings': ({ keyValueStore }) =>
    doorRulesItem.save(keyValueStore, { ...DEFAULT_DOOR_RULES, retentionDays: 0 }),
  'key-missing': ({ secretStore }) => secretKeysItem.remove(secretStore),
  'newer-database': (_, { database }) => database.executeScript('PRAGMA user_version = 99'),
  'startup-failure': failStatements(/^PRAGMA/),
  'query-failure': failStatements(READ_STATEMENTS),
  'disk-full': failStatements(WRITE_STATEMENTS),
  'render-error': ({ camera }) => {
    camera.DocumentCamera = () => {
      throw new Error('Simulated render error');
    };
  },
};

/** With no name the app starts at onboarding. Any name skips onboarding, and names combine. */
export async function applyScenarios(services: FakeServices, names: string[]): Promise<void> {
  const storage = await openEncryptedStorage(services);
  if (names.length > 0) await doorRulesItem.save(services.keyValueStore, DEFAULT_DOOR_RULES);
  if (!names.some((name) => name in DATA_SCENARIOS)) await seedTypicalData(services, storage);
  for (const name of names) await (SCENARIOS[name] ?? reportUnknownName)(services, storage);
  await storage.database.close();
}

function reportUnknownName({ dialogs }: FakeServices): void {
  const message = `Use one of: ${Object.keys(SCENARIOS).join(', ')}.`;
  dialogs.showAlert({ title: 'Unknown scenario', message, dismissLabel: 'OK' });
}
