import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { layout } from '@/components/layout';
import { PressableSurface, Surface } from '@/components/Surface';
import { getHeadline } from '@/components/verdict/headline';
import { useLocalization } from '@/contexts/LocalizationContext';
import { PaletteContext } from '@/contexts/PaletteContext';
import { formatAge, formatInitials } from '@/lang/formatters';
import type { Outcome, ScanRecord } from '@/storage/scanRecords';
import { type ColorRole, COMPACT_FONT_SCALE, RADII, SPACING, VERDICT_PALETTES } from '@/theme';

import { describeOutcome } from './describeOutcome';

const OUTCOME_ICONS: Record<Outcome, { name: IconName; color: ColorRole }> = {
  admitted: { name: 'checkmark', color: 'pass' },
  denied: { name: 'close', color: 'fail' },
  pending: { name: 'help', color: 'caution' },
};

interface RecordRowProps {
  record: ScanRecord;
  onPress?: () => void;
  onDelete: () => void;
}

export function RecordRow({ record, onPress, onDelete }: RecordRowProps): ReactNode {
  const { messages, formatTime } = useLocalization();
  const initials = formatInitials(record.initials);
  const outcome = describeOutcome(messages, record);
  const time = formatTime(record.scannedAt);
  const age = messages.common.ageLabel(record.age);

  return (
    <PressableSurface
      aria-label={[initials, age, getHeadline(messages, record), outcome, time].join(', ')}
      accessibilityActions={[{ name: 'delete', label: messages.common.delete }]}
      onAccessibilityAction={onDelete}
      onPress={onPress}
      fill="card"
      style={[layout.row, styles.row]}
    >
      <PaletteContext value={VERDICT_PALETTES[record.verdict]}>
        <Surface fill="page" style={[layout.centered, styles.age]}>
          <AppText variant="heading" isTabular maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {formatAge(record.age)}
          </AppText>
        </Surface>
      </PaletteContext>
      <View style={layout.fill}>
        <View style={styles.line}>
          <AppText variant="label" style={layout.fill}>
            {initials}
          </AppText>
          <AppText variant="caption" color="secondary" isTabular>
            {time}
          </AppText>
        </View>
        <View style={styles.line}>
          <Icon {...OUTCOME_ICONS[record.outcome]} size={15} />
          <AppText variant="caption" color="secondary" style={layout.shrink}>
            {outcome}
          </AppText>
          {record.flags.includes('vip') && <Icon name="star" color="vip" size={13} />}
        </View>
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.md, borderRadius: RADII.tile },
  age: { minWidth: 48, height: 48, paddingHorizontal: SPACING.xs, borderRadius: RADII.badge },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
