import type { ReactNode } from 'react';

import { useLocalization, useMessages } from '@/contexts/LocalizationContext';
import { useDoorRules } from '@/contexts/settingsStore';
import {
  type AgeBand,
  findMedian,
  findPeak,
  type Frequency,
  groupIntoAgeBands,
  orderArrivalHours,
} from '@/rules/statistics';

import { BarChart } from './BarChart';
import { ChartCard } from './ChartCard';

export function ArrivalsChart({ arrivalHours }: { arrivalHours: Frequency[] }): ReactNode {
  const { messages, formatShortHour } = useLocalization();
  const hours = orderArrivalHours(arrivalHours, useDoorRules().nightCutoffHour);
  const bars = hours.map(({ value, count }) => ({ value: formatShortHour(value), count }));
  return (
    <ChartCard
      title={messages.stats.arrivals}
      summary={messages.stats.busiestAt(findPeak(bars).value)}
    >
      <BarChart bars={bars} />
    </ChartCard>
  );
}

interface AgeMixChartProps {
  arrivalAges: Frequency[];
  ageLimit: number;
}

export function AgeMixChart({ arrivalAges, ageLimit }: AgeMixChartProps): ReactNode {
  const { stats } = useMessages();
  const median = findMedian(arrivalAges);

  function formatBand({ minAge, maxAge }: AgeBand): string {
    if (minAge === null) return stats.underLimit;
    return maxAge === null ? `${minAge}+` : `${minAge}–${maxAge}`;
  }

  const bands = groupIntoAgeBands(arrivalAges, ageLimit);
  return (
    <ChartCard title={stats.ageMix} summary={median === null ? null : stats.median(median)}>
      <BarChart bars={bands.map(({ value, count }) => ({ value: formatBand(value), count }))} />
    </ChartCard>
  );
}
