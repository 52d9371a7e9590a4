import { dialogs } from '@/device/dialogs';
import { createSqlConnection } from '@/device/sqlConnection';
import { system } from '@/device/system';

import type { DevHost } from './devServices';

/** Runs the stand-ins in a development build, for a simulator that has no camera, NFC or store. */
export function createPhoneHost(): DevHost {
  return {
    scenarioNames: [],
    dialogs,
    system,
    openMemoryDatabase: async () => {
      // Imported here, because the browser preview must not evaluate expo-sqlite.
      const { openDatabaseAsync } = await import('expo-sqlite');
      return createSqlConnection(await openDatabaseAsync(':memory:', { useNewConnection: true }));
    },
  };
}
