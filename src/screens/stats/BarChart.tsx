import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect, Text } from 'react-native-svg';

import { useMessages } from '@/contexts/LocalizationContext';
import { usePalette } from '@/contexts/PaletteContext';
import { findPeak, type Frequency } from '@/rules/statistics';
import { TEXT_STYLES } from '@/theme';

const LABEL_HEIGHT = 20;
const LABEL_GAP = 6;
const MAX_BAR_HEIGHT = 92;
const MIN_BAR_HEIGHT = 2;
const BASELINE_Y = LABEL_HEIGHT + MAX_BAR_HEIGHT;
const BAR_WIDTH_FRACTION = 0.86;
// Fewer bars are centred in this many slots. With more than the maximum, labels are skipped.
const MIN_SLOT_COUNT = 4;
const MAX_LABEL_COUNT = 7;

/** Each bar's `value` is its label. Horizontal positions are percentages of the chart's width. */
export function BarChart({ bars }: { bars: Frequency<string>[] }): ReactNode {
  const { stats } = useMessages();
  const palette = usePalette();
  const peak = findPeak(bars);
  const labelInterval = Math.ceil(bars.length / MAX_LABEL_COUNT);
  const isDense = labelInterval > 1;
  // A label is `labelInterval` slots wide, so spare slots keep the outer labels inside the chart.
  const slotWidth = 100 / Math.max(bars.length + labelInterval - 1, MIN_SLOT_COUNT);
  const barWidth = slotWidth * BAR_WIDTH_FRACTION;
  const description = bars.map(({ value, count }) => `${value}, ${stats.guests(count)}`).join('. ');
  const { fontFamily, fontSize } = TEXT_STYLES.chartLabel;

  function renderBar(bar: Frequency<string>, index: number): ReactNode {
    const isPeak = bar === peak;
    const centerX = 50 + (index - (bars.length - 1) / 2) * slotWidth;
    const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * bar.count) / Math.max(1, peak.count));
    const textProps = { x: `${centerX}%`, textAnchor: 'middle', fontFamily, fontSize } as const;
    return (
      <G key={bar.value}>
        <Rect
          x={`${centerX - barWidth / 2}%`}
          y={BASELINE_Y - height}
          width={`${barWidth}%`}
          height={height}
          rx={Math.min(isDense ? 3 : 6, height / 2)}
          fill={isPeak ? palette.accent : palette.accentMuted}
        />
        {(isPeak || !isDense) && (
          <Text
            {...textProps}
            y={BASELINE_Y - height - LABEL_GAP}
            fill={isPeak ? palette.text : palette.secondary}
          >
            {String(bar.count)}
          </Text>
        )}
        {index % labelInterval === 0 && (
          <Text {...textProps} y={BASELINE_Y + fontSize + LABEL_GAP} fill={palette.secondary}>
            {bar.value}
          </Text>
        )}
      </G>
    );
  }

  return (
    <View accessible role="img" aria-label={description}>
      <Svg width="100%" height={BASELINE_Y + LABEL_HEIGHT}>
        {bars.map(renderBar)}
      </Svg>
    </View>
  );
}
