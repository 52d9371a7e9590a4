import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/contexts/useDatabaseQuery';
import { findEntryById, type ListEntryWithPhoto } from '@/storage/listEntries';

/** Loads one entry with its photo. A row and its edit screen share the result. */
export function useEntryQuery(id: string): UseQueryResult<ListEntryWithPhoto | null> {
  return useDatabaseQuery(['entry', id], (database) => findEntryById(database, id));
}
