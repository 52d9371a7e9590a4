import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { NightButton } from '@/components/NightButton';
import { QueryFallback } from '@/components/QueryFallback';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TabScreen } from '@/components/TabScreen';
import { useMessages } from '@/contexts/LocalizationContext';
import { useSelectedNight } from '@/contexts/selectedNightStore';
import { useDatabaseQuery } from '@/contexts/useDatabaseQuery';
import { loadNightTotals } from '@/storage/nightStatistics';
import { SPACING } from '@/theme';

import { EmptyLog } from './EmptyLog';
import { RecordList } from './RecordList';

const FILTERS = ['all', 'admitted', 'denied'] as const;

export function LogScreen(): ReactNode {
  const { common } = useMessages();
  const { nightKey, isTonight } = useSelectedNight();
  return (
    <TabScreen title={isTonight ? common.tonight : common.tabs.log} accessory={<NightButton />}>
      <NightLog key={nightKey} nightKey={nightKey} />
    </TabScreen>
  );
}

function NightLog({ nightKey }: { nightKey: string }): ReactNode {
  const { log } = useMessages();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const query = useDatabaseQuery(['nightTotals', nightKey], (database) =>
    loadNightTotals(database, nightKey),
  );

  if (!query.isSuccess) return <QueryFallback query={query} />;
  const totals = query.data;
  if (totals.all === 0) return <EmptyLog />;
  return (
    <>
      <View style={[layout.content, styles.filters]}>
        <SegmentedControl
          segments={FILTERS.map((value) => ({
            value,
            label: log.filters[value],
            count: totals[value],
          }))}
          selectedValue={filter}
          onSelect={setFilter}
        />
      </View>
      <RecordList key={filter} nightKey={nightKey} outcome={filter === 'all' ? null : filter} />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingBottom: SPACING.md },
});
