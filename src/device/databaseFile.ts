import { excludeDirectoryFromBackup } from '@modules/backup-exclusion';
import { defaultDatabaseDirectory, deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import type { DatabaseFile, SqlConnection } from '@/services';
import { unlockConnection } from '@/storage/unlockConnection';

import { createSqlConnection } from './sqlConnection';

const DATABASE_NAME = 'doorlamp.db';
// iOS gives every deletion failure the same error code.
const MISSING_FILE_MESSAGE = /Database .+ not found/;

async function openConnection(keyHex: string): Promise<SqlConnection> {
  // On Android the manifest turns backups off.
  if (Platform.OS === 'ios') {
    await excludeDirectoryFromBackup(defaultDatabaseDirectory as string);
  }
  // A connection from expo-sqlite's cache would already have a key.
  const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  const connection = createSqlConnection(database);
  await unlockConnection(connection, keyHex);
  return connection;
}

async function deleteDatabase(): Promise<void> {
  try {
    await deleteDatabaseAsync(DATABASE_NAME);
  } catch (error) {
    if (!MISSING_FILE_MESSAGE.test(String(error))) throw error;
  }
}

export const databaseFile: DatabaseFile = { open: openConnection, delete: deleteDatabase };
