import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { layout } from '@/components/layout';
import { PressableSurface } from '@/components/Surface';
import { useLocalization } from '@/contexts/LocalizationContext';
import { PaletteContext } from '@/contexts/PaletteContext';
import { type DateField, FIELD_LENGTHS } from '@/rules/typedBirthDate';
import { BANNER_PALETTE, COMPACT_FONT_SCALE, RADII, SPACING } from '@/theme';

import type { KeypadEntry } from './keypadEntry';

const VALID_MONTH = /^(0[1-9]|1[0-2])$/;

interface DateFieldsProps {
  entry: KeypadEntry;
  onSelect: (field: DateField) => void;
}

export function DateFields({ entry, onSelect }: DateFieldsProps): ReactNode {
  const { messages, formatMonth } = useLocalization();

  // The month appears by name, so that staff notice a swapped day and month.
  function formatField(field: DateField): string {
    const digits = entry.typedDate[field];
    return field === 'month' && VALID_MONTH.test(digits) ? formatMonth(Number(digits)) : digits;
  }

  return (
    <PaletteContext value={BANNER_PALETTE}>
      <View style={[layout.tileRow, styles.fields]}>
        {entry.fieldOrder.map((field) => (
          <PressableSurface
            key={field}
            aria-label={messages.manualCheck.fields[field]}
            aria-valuetext={formatField(field)}
            aria-selected={field === entry.activeField}
            fill="card"
            onPress={() => onSelect(field)}
            style={[styles.field, field === entry.activeField && styles.activeField]}
          >
            <AppText variant="caption" color="secondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {messages.manualCheck.fields[field]}
            </AppText>
            <AppText variant="figure" isTabular allowFontScaling={false}>
              {formatField(field).padEnd(FIELD_LENGTHS[field], '-')}
            </AppText>
          </PressableSurface>
        ))}
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  fields: { marginBottom: SPACING.xs },
  field: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderWidth: 3,
    borderColor: BANNER_PALETTE.card,
    borderRadius: RADII.card,
  },
  activeField: { borderColor: BANNER_PALETTE.text },
});
