import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconCircle } from '@/components/IconCircle';
import { LampMark } from '@/components/LampMark';
import { layout } from '@/components/layout';
import { useMessages } from '@/contexts/LocalizationContext';
import { SIZES, SPACING } from '@/theme';

const FEATURES = [
  { name: 'detection', icon: 'scan' },
  { name: 'lists', icon: 'people' },
  { name: 'privacy', icon: 'lock-closed' },
] as const;

export function WelcomeStep(): ReactNode {
  const { onboarding } = useMessages();
  return (
    <View style={styles.step}>
      <LampMark size={96} />
      <View style={layout.tileColumn}>
        <AppText variant="display" role="heading">
          {onboarding.title}
        </AppText>
        <AppText color="secondary">{onboarding.introduction}</AppText>
      </View>
      {FEATURES.map(({ name, icon }) => (
        <View key={name} accessible style={layout.row}>
          <IconCircle icon={icon} size={SIZES.target} />
          <View style={layout.fill}>
            <AppText variant="label">{onboarding.features[name].title}</AppText>
            <AppText variant="detail" color="secondary">
              {onboarding.features[name].detail}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, justifyContent: 'center', gap: SPACING.gutter },
});
