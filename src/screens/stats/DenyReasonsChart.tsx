import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { layout } from '@/components/layout';
import { useMessages } from '@/contexts/LocalizationContext';
import { usePalette } from '@/contexts/PaletteContext';
import { findPeak, type Frequency } from '@/rules/statistics';
import type { DenyReason } from '@/rules/verdict';
import { SPACING } from '@/theme';

import { ChartCard } from './ChartCard';

const BAR_HEIGHT = 8;

export function DenyReasonsChart({
  denyReasons,
}: {
  denyReasons: Frequency<DenyReason>[];
}): ReactNode {
  const { result, stats } = useMessages();
  const palette = usePalette();
  const peakCount = findPeak(denyReasons).count;
  const barProps = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <ChartCard title={stats.denyReasons}>
      {denyReasons.map(({ value, count }) => (
        <View
          key={value}
          accessible
          aria-label={`${result.denyReasons[value]}, ${stats.guests(count)}`}
          style={styles.reason}
        >
          <View style={layout.row}>
            <AppText variant="detail" style={layout.fill}>
              {result.denyReasons[value]}
            </AppText>
            <AppText variant="control" isTabular>
              {count}
            </AppText>
          </View>
          <Svg width="100%" height={BAR_HEIGHT}>
            <Rect {...barProps} width="100%" fill={palette.raised} />
            <Rect {...barProps} width={`${(100 * count) / peakCount}%`} fill={palette.accent} />
          </Svg>
        </View>
      ))}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  reason: { gap: SPACING.xs },
});
