import { loadBundledCscaSet } from '@/chip/bundledCscaSet';
import type { Services } from '@/services';

import { createBilling } from './billing/billing';
import { camera } from './camera/camera';
import { cryptoProvider } from './cryptoProvider';
import { databaseFile } from './databaseFile';
import { dialogs } from './dialogs';
import { keyValueStore } from './keyValueStore';
import { createNfc } from './nfc/nfc';
import { secretStore } from './secretStore';
import { system } from './system';

/** Call once: billing listens to the store for the life of the app. */
export function createDeviceServices(): Services {
  const getNow = (): Date => new Date();
  return {
    getNow,
    crypto: cryptoProvider,
    keyValueStore,
    secretStore,
    databaseFile,
    camera,
    nfc: createNfc(),
    loadCscaSet: loadBundledCscaSet,
    billing: createBilling(getNow),
    dialogs,
    system,
  };
}
