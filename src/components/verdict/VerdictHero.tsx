import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';

import { useMessages } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';
import { formatAge } from '@/lang/formatters';
import type { Verdict } from '@/rules/verdict';
import type { HapticPattern } from '@/services';
import { TEXT_STYLES } from '@/theme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { layout } from '../layout';
import { type Assessment, getHeadline, VERDICT_ICONS } from './headline';

const VERDICT_HAPTICS: Record<Verdict, HapticPattern> = {
  green: 'success',
  amber: 'warning',
  red: 'error',
};

// iOS mutes haptics until the camera has stopped, and a screen change interrupts an announcement.
const FEEDBACK_DELAY_MS = 250;

// The age has its full size from this window height, and from this width for each digit.
const FULL_SIZE_WINDOW_HEIGHT = 844;
const FULL_SIZE_DIGIT_WIDTH = 155;
// The empty part of the font's line box above and below a digit, at full size.
const LINE_BOX_MARGIN = 42;

/** The headline and the age. Plays the verdict's haptic and announces it on focus. */
export function VerdictHero({ assessment }: { assessment: Assessment }): ReactNode {
  const messages = useMessages();
  const { system } = useServices();
  const { verdict, age } = assessment;
  const headline = getHeadline(messages, assessment);
  const summary = `${headline}. ${messages.common.ageLabel(age)}.`;
  const flagTitles = assessment.flags.map((flag) => messages.result.flags[flag].title);
  const announcement = [summary, ...flagTitles].join(' ');

  useFocusEffect(
    useCallback(() => {
      const timeout = setTimeout(() => {
        system.playHaptic(VERDICT_HAPTICS[verdict]);
        AccessibilityInfo.announceForAccessibility(announcement);
      }, FEEDBACK_DELAY_MS);
      return () => clearTimeout(timeout);
    }, [system, verdict, announcement]),
  );

  return (
    <View accessible role="heading" aria-label={summary} testID={`verdict-${verdict}`}>
      <View style={layout.centeredRow}>
        <Icon name={VERDICT_ICONS[verdict]} size={34} />
        <AppText variant="verdict" isCentered allowFontScaling={false} style={layout.shrink}>
          {headline}
        </AppText>
      </View>
      <AgeFigure text={formatAge(age)} />
    </View>
  );
}

function AgeFigure({ text }: { text: string }): ReactNode {
  const { width, height } = useWindowDimensions();
  const heightScale = height / FULL_SIZE_WINDOW_HEIGHT;
  const scale = Math.min(1, heightScale, width / (text.length * FULL_SIZE_DIGIT_WIDTH));
  const style = {
    fontSize: TEXT_STYLES.age.fontSize * scale,
    lineHeight: TEXT_STYLES.age.lineHeight * scale,
    marginVertical: -LINE_BOX_MARGIN * scale,
  };
  return (
    <AppText variant="age" isCentered allowFontScaling={false} style={style}>
      {text}
    </AppText>
  );
}
