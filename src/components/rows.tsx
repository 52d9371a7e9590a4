/** The rows of a `RowGroup`. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorRole, SPACING } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { PressableSurface } from './Surface';

interface RowText {
  label: string;
  value?: string;
}

export function DetailRow({ label, value }: Required<RowText>): ReactNode {
  return (
    <View accessible style={[layout.row, styles.row]}>
      <View style={styles.text}>
        <AppText color="secondary" style={layout.shrink}>
          {label}
        </AppText>
        <AppText variant="label" style={layout.shrink}>
          {value}
        </AppText>
      </View>
    </View>
  );
}

interface ActionRowProps extends RowText {
  icon: IconName;
  /** A coloured row acts at once. Any other row opens a screen and shows a chevron. */
  color?: ColorRole;
  onPress: () => void;
}

export function ActionRow({ icon, color, onPress, ...text }: ActionRowProps): ReactNode {
  return (
    <PressableSurface
      aria-label={joinRowText(text)}
      onPress={onPress}
      style={[layout.row, styles.row]}
    >
      <Icon name={icon} color={color ?? 'secondary'} size={22} />
      <LabelAndValue {...text} color={color} />
      {color === undefined && <Icon name="chevron-forward" color="secondary" size={16} />}
    </PressableSurface>
  );
}

interface OptionRowProps extends RowText {
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ isSelected, onPress, ...text }: OptionRowProps): ReactNode {
  return (
    <PressableSurface
      role="radio"
      aria-label={joinRowText(text)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[layout.row, styles.row]}
    >
      <LabelAndValue {...text} />
      <View style={styles.checkmark}>{isSelected && <Icon name="checkmark" color="accent" />}</View>
    </PressableSurface>
  );
}

function LabelAndValue({ label, value, color }: RowText & { color?: ColorRole }): ReactNode {
  return (
    <View style={styles.text}>
      <AppText color={color} style={layout.shrink}>
        {label}
      </AppText>
      {value !== undefined && (
        <AppText color="secondary" style={layout.shrink}>
          {value}
        </AppText>
      )}
    </View>
  );
}

function joinRowText({ label, value }: RowText): string {
  return value === undefined ? label : `${label}, ${value}`;
}

const styles = StyleSheet.create({
  row: { minHeight: 50, paddingVertical: SPACING.sm },
  // The value wraps under the label when both do not fit.
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  checkmark: { width: 20 },
});
