import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SIZES, SPACING, COMPACT_FONT_SCALE } from '@/theme';

import { AppText } from './AppText';
import { layout } from './layout';
import { PressableSurface, Surface } from './Surface';

interface SegmentedControlProps<Value> {
  segments: { value: Value; label: string; count: number }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <Surface role="radiogroup" style={styles.track}>
      {segments.map(({ value, label, count }) => {
        const isSelected = value === selectedValue;
        return (
          <PressableSurface
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={styles.segment}
          >
            <Surface
              fill={isSelected ? 'selected' : 'card'}
              style={[layout.centered, styles.thumb]}
            >
              <AppText
                variant="control"
                color={isSelected ? 'text' : 'secondary'}
                isCentered
                isTabular
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {`${label} ${count}`}
              </AppText>
            </Surface>
          </PressableSurface>
        );
      })}
    </Surface>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.pill },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: SIZES.target, padding: 3 },
  thumb: { flexGrow: 1, borderRadius: RADII.pill, paddingHorizontal: SPACING.sm },
});
