import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { layout } from '@/components/layout';
import { Card } from '@/components/Surface';
import { useMessages } from '@/contexts/LocalizationContext';
import { useDoorRules } from '@/contexts/settingsStore';
import { useIsLargeText } from '@/contexts/windowSize';
import type { NightTotals } from '@/storage/nightStatistics';
import { SPACING } from '@/theme';

interface TotalTilesProps {
  totals: NightTotals;
  /** Undefined while it loads. */
  repeatGuestCount: number | undefined;
}

export function TotalTiles({ totals, repeatGuestCount }: TotalTilesProps): ReactNode {
  const { log, stats } = useMessages();
  const { retentionDays } = useDoorRules();
  const isLargeText = useIsLargeText();
  const tiles = [
    { count: totals.admitted, label: log.filters.admitted, color: 'pass', flex: 1 },
    { count: totals.denied, label: log.filters.denied, color: 'fail', flex: 1 },
    {
      count: repeatGuestCount ?? '…',
      label: stats.repeatGuests(retentionDays),
      color: 'text',
      flex: 1.25,
    },
  ] as const;

  return (
    <View style={isLargeText ? layout.tileColumn : layout.tileRow}>
      {tiles.map(({ count, label, color, flex }) => (
        <Card
          key={label}
          accessible
          aria-label={`${label}, ${count}`}
          style={[styles.tile, !isLargeText && { flex }]}
        >
          <AppText variant="figure" color={color} isTabular numberOfLines={1} adjustsFontSizeToFit>
            {count}
          </AppText>
          <AppText variant="caption" color="secondary">
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 0, padding: SPACING.md, paddingRight: SPACING.xs },
});
