import { hexToBytes } from '@noble/hashes/utils.js';

import { createKeyedHash, type KeyedHash } from '@/rules/hmac';
import type { Services } from '@/services';

import { createDatabase, type Database } from './database';
import { migrateDatabase } from './migrations';
import { generateSecretKeys, secretKeysItem } from './secretKeys';
import { StorageError } from './storageError';

type StorageServices = Pick<Services, 'crypto' | 'databaseFile' | 'secretStore'>;

export interface EncryptedStorage {
  database: Database;
  computeKeyedHash: KeyedHash;
}

/** Opens the database, or creates it on the first launch. Never replaces the key of a database. */
export async function openEncryptedStorage(services: StorageServices): Promise<EncryptedStorage> {
  const { value: storedKeys } = await secretKeysItem.load(services.secretStore);
  const keys = storedKeys ?? generateSecretKeys(services.crypto);

  const connection = await services.databaseFile
    .open(keys.databaseKeyHex)
    .catch((error: unknown) => {
      // A new key opens only an empty file, so this failure proves that data exists without its key.
      if (storedKeys === null && error instanceof StorageError && error.code === 'unreadable') {
        throw new StorageError('keyMissing', 'The database exists but the keychain has no key');
      }
      throw error;
    });

  const database = createDatabase(connection);
  try {
    // The keys are stored before the first write, so no data is ever encrypted under a lost key.
    if (storedKeys === null) await secretKeysItem.save(services.secretStore, keys);
    await migrateDatabase(database);
    // With cache spilling, a large deletion would encrypt the same index pages many times.
    await database.executeScript('PRAGMA foreign_keys = ON; PRAGMA cache_spill = OFF');
  } catch (error) {
    await database.close();
    throw error;
  }
  const hashKey = hexToBytes(keys.hashKeyHex);
  return { database, computeKeyedHash: createKeyedHash(services.crypto.digestSha256, hashKey) };
}

/** Deletes the closed database, then its keys. The reverse order could strand an unreadable file. */
export async function eraseEncryptedStorage(services: StorageServices): Promise<void> {
  await services.databaseFile.delete();
  await secretKeysItem.remove(services.secretStore);
}
