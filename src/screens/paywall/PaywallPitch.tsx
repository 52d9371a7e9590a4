import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { LampMark } from '@/components/LampMark';
import { layout } from '@/components/layout';
import { useScansLeft } from '@/contexts/allowanceStore';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useDoorRules } from '@/contexts/settingsStore';
import { useIsCompactHeight } from '@/contexts/windowSize';
import { SPACING } from '@/theme';

/** The headline and benefits around the plans. On a short screen the plans precede the benefits. */
export function PaywallPitch({ children: plans }: { children: ReactNode }): ReactNode {
  const { messages, formatHour } = useLocalization();
  const { paywall, scan } = messages;
  const resetTime = formatHour(useDoorRules().nightCutoffHour);
  const isLimitReached = useScansLeft() === 0;
  const isCompact = useIsCompactHeight();

  return (
    <>
      <View style={[layout.centered, layout.tileColumn]}>
        {!isCompact && <LampMark size={76} />}
        <AppText variant="verdict" role="heading" isCentered>
          {paywall.title}
        </AppText>
        <AppText color="secondary" isCentered style={styles.introduction}>
          {isLimitReached ? scan.limitMessage(resetTime) : paywall.introduction}
        </AppText>
      </View>
      {isCompact && plans}
      <View style={styles.benefits}>
        {paywall.benefits.map((benefit) => (
          <View key={benefit} style={layout.row}>
            <Icon name="checkmark" color="pass" />
            <AppText style={layout.shrink}>{benefit}</AppText>
          </View>
        ))}
      </View>
      {!isCompact && plans}
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { maxWidth: 300 },
  benefits: { alignSelf: 'center', maxWidth: '100%', gap: SPACING.sm, paddingVertical: SPACING.sm },
});
