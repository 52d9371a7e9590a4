import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { layout } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { VerdictHero } from '@/components/verdict/VerdictHero';
import { VerdictScreen } from '@/components/verdict/VerdictScreen';
import { useClockStore } from '@/contexts/clockStore';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useDoorRules } from '@/contexts/settingsStore';
import { type CalendarDate, getBirthday, getLocalDate } from '@/documents/calendarDate';
import { checkAge, computeAge } from '@/rules/age';
import { computeVerdict } from '@/rules/verdict';

interface TypedAgeResultProps {
  birthDate: CalendarDate;
  onRestart: () => void;
}

export function TypedAgeResult({ birthDate, onRestart }: TypedAgeResultProps): ReactNode {
  const { messages, formatDate } = useLocalization();
  const { common, manualCheck, result } = messages;
  const { ageLimit } = useDoorRules();
  const age = useClockStore(({ now }) => computeAge(birthDate, getLocalDate(now)));
  const checks = [checkAge(age, ageLimit)];
  const verdict = computeVerdict(checks, ['listsUnchecked']);
  const limitDate = formatDate(getBirthday(birthDate, ageLimit));

  return (
    <VerdictScreen
      verdict={verdict}
      ageLimit={ageLimit}
      title={manualCheck.typedDate}
      footer={
        <View style={layout.tileRow}>
          <Button
            label={manualCheck.changeDate}
            variant="secondary"
            size="decision"
            onPress={onRestart}
            style={layout.fill}
          />
          <Button
            label={common.done}
            size="decision"
            onPress={() => router.back()}
            style={layout.fill}
          />
        </View>
      }
    >
      <VerdictHero assessment={{ verdict, age, ageLimit, checks, flags: [] }} />
      <AppText variant="name" isCentered>
        {manualCheck.bornOn(formatDate(birthDate))}
      </AppText>
      <Notice
        icon={verdict === 'red' ? 'calendar-clear' : 'eye'}
        iconColor="text"
        title={
          verdict === 'red' ? result.reachesLimit(ageLimit, limitDate) : manualCheck.checkTheRest
        }
        message={manualCheck.notLogged}
      />
    </VerdictScreen>
  );
}
