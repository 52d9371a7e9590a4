import { createContext, use } from 'react';

import type { EncryptedStorage } from '@/storage/encryptedStorage';

export interface OpenStorage extends EncryptedStorage {
  /** Replaces the database and both keys. Resolves to false when the failure screen opens. */
  eraseAllData: () => Promise<boolean>;
}

export const StorageContext = createContext<OpenStorage | null>(null);

export function useStorage(): OpenStorage {
  const storage = use(StorageContext);
  if (storage === null) throw new Error('useStorage requires a StorageContext provider');
  return storage;
}
