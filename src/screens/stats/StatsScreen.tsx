import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { MessageState } from '@/components/MessageState';
import { NightButton } from '@/components/NightButton';
import { QueryFallback } from '@/components/QueryFallback';
import { TabScreen, useTabContentStyle } from '@/components/TabScreen';
import { useMessages } from '@/contexts/LocalizationContext';
import { useSelectedNight } from '@/contexts/selectedNightStore';
import { useDatabaseQuery } from '@/contexts/useDatabaseQuery';
import { countRepeatGuests, loadNightStatistics } from '@/storage/nightStatistics';

import { AgeMixChart, ArrivalsChart } from './arrivalCharts';
import { DenyReasonsChart } from './DenyReasonsChart';
import { TotalTiles } from './TotalTiles';

export function StatsScreen(): ReactNode {
  return (
    <TabScreen title={useMessages().common.tabs.stats} accessory={<NightButton />}>
      <NightStats />
    </TabScreen>
  );
}

function NightStats(): ReactNode {
  const { stats } = useMessages();
  const contentStyle = useTabContentStyle();
  const { nightKey } = useSelectedNight();
  const query = useDatabaseQuery(['statistics', nightKey], (database) =>
    loadNightStatistics(database, nightKey),
  );
  // Separate, because it reads every stored night and the charts need not wait for it.
  const repeatQuery = useDatabaseQuery(['repeatGuests'], countRepeatGuests, query.isSuccess);
  if (!query.isSuccess) return <QueryFallback query={query} />;
  if (repeatQuery.isError) return <QueryFallback query={repeatQuery} />;

  const { totals, arrivalHours, arrivalAges, denyReasons } = query.data;
  return (
    <ScrollView contentContainerStyle={contentStyle}>
      <TotalTiles totals={totals} repeatGuestCount={repeatQuery.data} />
      {totals.ageLimit === null || totals.admitted === 0 ? (
        <MessageState icon="stats-chart-outline" {...stats.noArrivals} />
      ) : (
        <>
          <ArrivalsChart arrivalHours={arrivalHours} />
          <AgeMixChart arrivalAges={arrivalAges} ageLimit={totals.ageLimit} />
        </>
      )}
      {denyReasons.length > 0 && <DenyReasonsChart denyReasons={denyReasons} />}
    </ScrollView>
  );
}
