import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingItem } from '@/components/MissingItem';
import { QueryFallback } from '@/components/QueryFallback';
import { useMessages } from '@/contexts/LocalizationContext';
import type { ListEntryWithPhoto } from '@/storage/listEntries';

import { useEntryQuery } from './useEntryQuery';

interface EntryFromRouteProps {
  renderEntry: (entry: ListEntryWithPhoto) => ReactNode;
}

/** Loads the entry that the route's `id` names, and shows its loading, error and deleted states. */
export function EntryFromRoute({ renderEntry }: EntryFromRouteProps): ReactNode {
  const { lists } = useMessages();
  const query = useEntryQuery(useLocalSearchParams<{ id: string }>().id);
  if (!query.isSuccess) return <QueryFallback query={query} />;
  return query.data ? renderEntry(query.data) : <MissingItem {...lists.missing} />;
}
