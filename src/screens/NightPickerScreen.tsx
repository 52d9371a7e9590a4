import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryFallback } from '@/components/QueryFallback';
import { RowGroup } from '@/components/RowGroup';
import { OptionRow } from '@/components/rows';
import { StackScreen } from '@/components/StackScreen';
import { useTonight } from '@/contexts/clockStore';
import { useLocalization } from '@/contexts/LocalizationContext';
import { selectNight, useSelectedNight } from '@/contexts/selectedNightStore';
import { useDatabaseQuery } from '@/contexts/useDatabaseQuery';
import { listNights } from '@/storage/nightStatistics';

export function NightPickerScreen(): ReactNode {
  const { messages, formatNight } = useLocalization();
  const tonight = useTonight();
  const selectedNight = useSelectedNight().nightKey;
  const query = useDatabaseQuery(['nights'], listNights);
  if (!query.isSuccess) return <QueryFallback query={query} />;

  const hasScansTonight = query.data.some(({ value }) => value === tonight);
  const nights = hasScansTonight ? query.data : [{ value: tonight, count: 0 }, ...query.data];
  return (
    <StackScreen>
      <RowGroup>
        {nights.map(({ value: nightKey, count }) => (
          <OptionRow
            key={nightKey}
            label={nightKey === tonight ? messages.common.tonight : formatNight(nightKey)}
            value={messages.common.scans(count)}
            isSelected={nightKey === selectedNight}
            onPress={() => {
              selectNight(nightKey === tonight ? null : nightKey);
              router.back();
            }}
          />
        ))}
      </RowGroup>
    </StackScreen>
  );
}
