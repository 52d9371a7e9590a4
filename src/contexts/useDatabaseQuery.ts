import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Database } from '@/storage/database';

import { useStorage } from './StorageContext';

/** Loads when the screen gains focus and after each write. Hidden tabs never delay a scan. */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  loadData: (database: Database) => Promise<Data>,
  isEnabled = true,
): UseQueryResult<Data> {
  const { database } = useStorage();
  return useQuery({
    queryKey,
    queryFn: () => loadData(database),
    enabled: isEnabled,
    subscribed: useIsFocused(),
  });
}
