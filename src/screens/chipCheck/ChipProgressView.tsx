import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Card, Surface } from '@/components/Surface';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useAnnouncement } from '@/contexts/useAnnouncement';
import { RADII } from '@/theme';
import type { ChipCheckProgress } from '@/workflows/verifyChip';

import { ChipFrame } from './ChipFrame';
import { ChipIllustration } from './ChipIllustration';

const STEPS = ['unlocking', 'reading', 'verifying'] as const;

export function ChipProgressView({ progress }: { progress: ChipCheckProgress }): ReactNode {
  const { messages, formatPercent } = useLocalization();
  const { chip, common } = messages;
  const { title, message } = chip[progress.stage === 'unlocking' ? 'reading' : progress.stage];
  const activeIndex = STEPS.findIndex((step) => step === progress.stage);
  const fraction = getCompletedFraction(progress);
  useAnnouncement(`${title}. ${message}`);

  return (
    <ChipFrame
      footer={<Button label={common.cancel} variant="secondary" onPress={() => router.back()} />}
    >
      <ChipIllustration />
      <View style={layout.centered}>
        <AppText variant="figure" role="heading" isCentered>
          {title}
        </AppText>
        <AppText color="secondary" isCentered style={styles.message}>
          {message}
        </AppText>
      </View>
      <Card>
        <Surface fill="raised" style={styles.bar}>
          <Surface fill="accent" style={[styles.bar, { width: `${fraction * 100}%` }]} />
        </Surface>
        {STEPS.map((step, index) => (
          <View key={step} accessible style={layout.row}>
            <StepIcon stepOffset={index - activeIndex} />
            <AppText color={index > activeIndex ? 'secondary' : 'text'} style={layout.fill}>
              {chip.steps[step === 'unlocking' && activeIndex > 0 ? 'unlocked' : step]}
            </AppText>
            {step === 'reading' && index === activeIndex && (
              <AppText color="secondary" isTabular>
                {formatPercent(fraction)}
              </AppText>
            )}
          </View>
        ))}
      </Card>
    </ChipFrame>
  );
}

/** `stepOffset` is negative for a finished step and zero for the active one. */
function StepIcon({ stepOffset }: { stepOffset: number }): ReactNode {
  if (stepOffset < 0) return <Icon name="checkmark-circle" color="pass" size={22} />;
  if (stepOffset === 0) return <Icon name="radio-button-on" color="accent" size={22} />;
  return <Icon name="radio-button-off" color="secondary" size={22} />;
}

function getCompletedFraction(progress: ChipCheckProgress): number {
  if (progress.stage === 'reading') return progress.fraction;
  return progress.stage === 'verifying' ? 1 : 0;
}

const styles = StyleSheet.create({
  message: { maxWidth: 300, minHeight: 44 },
  bar: { height: 6, borderRadius: RADII.pill },
});
