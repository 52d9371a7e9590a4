import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useCallback, useRef } from 'react';
import { FlatList } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { MessageState } from '@/components/MessageState';
import { QueryFallback } from '@/components/QueryFallback';
import { useTabContentStyle } from '@/components/TabScreen';
import { useMessages } from '@/contexts/LocalizationContext';
import { useStorage } from '@/contexts/StorageContext';
import type { NightKey } from '@/rules/night';
import { listLogPage, LOG_PAGE_SIZE, type Outcome } from '@/storage/scanRecords';

import { SwipeableRecordRow } from './SwipeableRecordRow';

interface RecordListProps {
  nightKey: NightKey;
  outcome: Outcome | null;
}

export function RecordList({ nightKey, outcome }: RecordListProps): ReactNode {
  const { log } = useMessages();
  const { database } = useStorage();
  const contentStyle = useTabContentStyle();
  const query = useInfiniteQuery({
    queryKey: ['logPages', nightKey, outcome],
    queryFn: ({ pageParam }) => listLogPage(database, { nightKey, outcome, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length === LOG_PAGE_SIZE ? offset + LOG_PAGE_SIZE : null,
    subscribed: useIsFocused(),
  });

  // One row is open at a time, and scrolling closes it.
  const openRowRef = useRef<SwipeableMethods | null>(null);
  const setOpenRow = useCallback((row: SwipeableMethods | null) => {
    if (openRowRef.current !== row) openRowRef.current?.close();
    openRowRef.current = row;
  }, []);

  if (!query.isSuccess) return <QueryFallback query={query} />;
  return (
    <FlatList
      testID="log-list"
      data={query.data.pages.flat()}
      renderItem={({ item }) => <SwipeableRecordRow record={item} onOpen={setOpenRow} />}
      ListEmptyComponent={<MessageState icon="funnel-outline" {...log.emptyFilter} />}
      contentContainerStyle={contentStyle}
      windowSize={7}
      onScrollBeginDrag={() => setOpenRow(null)}
      onEndReached={() => {
        if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
      }}
    />
  );
}
