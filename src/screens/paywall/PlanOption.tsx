import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { PressableSurface, Surface } from '@/components/Surface';
import { useMessages } from '@/contexts/LocalizationContext';
import { usePalette } from '@/contexts/PaletteContext';
import type { Plan } from '@/services';
import { RADII, SPACING } from '@/theme';

interface PlanOptionProps {
  plan: Plan;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function PlanOption({ plan, isSelected, isDisabled, onSelect }: PlanOptionProps): ReactNode {
  const { paywall } = useMessages();
  const palette = usePalette();
  const { name, unit, detail } = paywall.plans[plan.period];
  const subtitle = plan.trialDays ? paywall.trial(plan.trialDays) : detail;

  return (
    <PressableSurface
      role="radio"
      aria-label={`${name}, ${plan.price} ${unit}, ${subtitle}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      fill="card"
      onPress={onSelect}
      style={[layout.row, styles.option, { borderColor: isSelected ? palette.text : palette.card }]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? 'text' : 'secondary'}
        size={24}
      />
      <View style={layout.fill}>
        <AppText variant="section">{name}</AppText>
        <AppText variant="caption" color="secondary">
          {subtitle}
        </AppText>
      </View>
      <View style={styles.price}>
        <AppText variant="section">{plan.price}</AppText>
        <AppText variant="caption" color="secondary">
          {unit}
        </AppText>
      </View>
    </PressableSurface>
  );
}

/** Holds the plans' space while the store answers. */
export function PlanPlaceholders(): ReactNode {
  return (
    <View accessible aria-label={useMessages().common.loading} style={layout.tileColumn}>
      <Surface style={styles.placeholder} />
      <Surface style={styles.placeholder} />
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    borderWidth: 2,
    borderRadius: RADII.card,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  placeholder: { height: 70, borderRadius: RADII.card },
  price: { alignItems: 'flex-end', maxWidth: '48%' },
});
