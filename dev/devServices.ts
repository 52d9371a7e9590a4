import { cryptoProvider } from '@/device/cryptoProvider';
import type { Services, SqlConnection } from '@/services';

import { createFakeBilling } from './billing.fake';
import { createFakeCamera } from './camera.fake';
import { createDevCscaSet } from './chip/devCsca';
import { createMemoryDatabaseFile } from './databaseFile.fake';
import { createMemoryStore } from './keyValueStore.fake';
import { createFakeNfc } from './nfc.fake';
import { applyScenarios } from './scenarios';

const NFC_DELAYS = { placementDelayMs: 1000, apduDelayMs: 25 };
const STORE_DELAY_MS = 600;

/** What the browser or a development build supplies to the stand-ins. */
export interface DevHost extends Pick<Services, 'dialogs' | 'system'> {
  scenarioNames: string[];
  openMemoryDatabase: () => Promise<SqlConnection>;
}

export function createDevServices(host: DevHost): Services {
  const getNow = (): Date => new Date();
  const camera = createFakeCamera(getNow);
  const services = {
    getNow,
    crypto: cryptoProvider,
    keyValueStore: createMemoryStore(),
    secretStore: createMemoryStore(),
    databaseFile: createMemoryDatabaseFile(host.openMemoryDatabase),
    camera,
    nfc: createFakeNfc(camera, cryptoProvider.getRandomBytes, NFC_DELAYS),
    loadCscaSet: () => Promise.resolve(createDevCscaSet()),
    billing: createFakeBilling(getNow, { delayMs: STORE_DELAY_MS }),
    dialogs: host.dialogs,
    system: { ...host.system },
  };

  // Start-up reads the settings first, so delaying that read lets the seed data finish.
  const preparation = applyScenarios(services, host.scenarioNames);
  const getItem = (key: string): Promise<string | null> =>
    preparation.then(() => services.keyValueStore.getItem(key));
  return { ...services, keyValueStore: { ...services.keyValueStore, getItem } };
}
