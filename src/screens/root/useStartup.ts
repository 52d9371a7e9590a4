import { Mutex } from 'async-mutex';
import { useEffect, useState } from 'react';

import { useAllowanceStore } from '@/contexts/allowanceStore';
import { revokeAuthorization } from '@/contexts/managerStore';
import { useScanStore } from '@/contexts/scanStore';
import { selectNight } from '@/contexts/selectedNightStore';
import { useServices } from '@/contexts/ServicesContext';
import { useSettingsStore } from '@/contexts/settingsStore';
import type { OpenStorage } from '@/contexts/StorageContext';
import type { KeyValueStore } from '@/services';
import type { Database } from '@/storage/database';
import { eraseEncryptedStorage, openEncryptedStorage } from '@/storage/encryptedStorage';
import { StorageError, type StorageErrorCode } from '@/storage/storageError';
import { loadAllowance, loadSettings } from '@/workflows/loadSettings';

export interface StartupFailure {
  status: 'failed';
  code: StorageErrorCode | 'unexpected';
  openStorage: () => Promise<unknown>;
  eraseAllData: () => Promise<unknown>;
}

type Startup = { status: 'loading' } | { status: 'ready'; storage: OpenStorage } | StartupFailure;

/** Loads the settings and owns the database connection. */
export function useStartup(): Startup {
  const services = useServices();
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });

  useEffect(() => {
    // Two concurrent starts could each generate keys, and the database would fit only one pair.
    const mutex = new Mutex();
    let database: Database | null = null;

    async function closeDatabase(): Promise<void> {
      await database?.close();
      database = null;
    }

    /** Resolves to false when it ends on the failure screen. */
    async function startApp(mode: 'keepData' | 'eraseData'): Promise<boolean> {
      try {
        await closeDatabase();
        if (mode === 'eraseData') await eraseEncryptedStorage(services);
        else await initializeStores(services.keyValueStore);
        const storage = await openEncryptedStorage(services);
        database = storage.database;
        setStartup({ status: 'ready', storage: { ...storage, eraseAllData } });
        return true;
      } catch (error) {
        const code = error instanceof StorageError ? error.code : 'unexpected';
        setStartup({ status: 'failed', code, openStorage, eraseAllData });
        return false;
      }
    }

    const openStorage = (): Promise<boolean> => mutex.runExclusive(() => startApp('keepData'));
    const eraseAllData = (): Promise<boolean> => mutex.runExclusive(() => startApp('eraseData'));

    void openStorage();
    return () => void mutex.runExclusive(closeDatabase);
  }, [services]);

  return startup;
}

/** Sets every store, because Android can recreate the screens without restarting JavaScript. */
async function initializeStores(store: KeyValueStore): Promise<void> {
  const [settings, allowance] = await Promise.all([loadSettings(store), loadAllowance(store)]);
  useSettingsStore.setState(settings);
  useAllowanceStore.setState(allowance);
  useScanStore.setState(useScanStore.getInitialState());
  selectNight(null);
  revokeAuthorization();
}
