import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { layout } from '@/components/layout';
import { MessageState } from '@/components/MessageState';
import { QueryFallback } from '@/components/QueryFallback';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TabScreen, useTabContentStyle } from '@/components/TabScreen';
import { useMessages } from '@/contexts/LocalizationContext';
import { useDatabaseQuery } from '@/contexts/useDatabaseQuery';
import { createEntrySearch } from '@/rules/entryText';
import { listAllEntries, type ListEntry, type ListName } from '@/storage/listEntries';
import { SPACING } from '@/theme';

import { EntryRow } from './EntryRow';
import { SearchField } from './SearchField';

const LIST_NAMES: ListName[] = ['ban', 'vip'];
const EMPTY_ICONS = { ban: 'ban-outline', vip: 'star-outline' } as const;

export function ListsScreen(): ReactNode {
  const query = useDatabaseQuery(['entries'], listAllEntries);
  return (
    <TabScreen title={useMessages().common.tabs.lists}>
      {query.isSuccess ? <EntryLists entries={query.data} /> : <QueryFallback query={query} />}
    </TabScreen>
  );
}

function EntryLists({ entries }: { entries: ListEntry[] }): ReactNode {
  const { common, lists } = useMessages();
  const contentStyle = useTabContentStyle();
  const [selectedList, setSelectedList] = useState<ListName>('ban');
  const [searchText, setSearchText] = useState('');
  const searchEntries = useMemo(() => createEntrySearch(entries), [entries]);
  const countEntries = (list: ListName): number =>
    entries.filter((entry) => entry.list === list).length;
  const isListEmpty = countEntries(selectedList) === 0;

  return (
    <>
      <View style={[layout.content, styles.controls]}>
        <SegmentedControl
          segments={LIST_NAMES.map((value) => ({
            value,
            label: lists.segments[value],
            count: countEntries(value),
          }))}
          selectedValue={selectedList}
          onSelect={setSelectedList}
        />
        {!isListEmpty && <SearchField value={searchText} onChangeText={setSearchText} />}
      </View>
      <FlatList
        key={selectedList}
        data={searchEntries(searchText).filter((entry) => entry.list === selectedList)}
        renderItem={({ item }) => <EntryRow entry={item} />}
        ListEmptyComponent={
          isListEmpty ? (
            <MessageState icon={EMPTY_ICONS[selectedList]} {...lists.empty[selectedList]}>
              <Button label={common.scanAnId} onPress={() => router.navigate('/')} />
            </MessageState>
          ) : (
            <MessageState icon="search-outline" {...lists.noMatches} />
          )
        }
        contentContainerStyle={contentStyle}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // Each mounted row loads its photo, so few rows are mounted beyond the visible ones.
        initialNumToRender={7}
        windowSize={3}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, paddingBottom: SPACING.md },
});
