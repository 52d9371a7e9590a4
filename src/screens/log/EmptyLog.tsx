import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '@/components/Button';
import { MessageState } from '@/components/MessageState';
import { useTabContentStyle } from '@/components/TabScreen';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useSelectedNight } from '@/contexts/selectedNightStore';
import { useDoorRules } from '@/contexts/settingsStore';

export function EmptyLog(): ReactNode {
  const { messages, formatHour } = useLocalization();
  const { common, log } = messages;
  return (
    <ScrollView contentContainerStyle={useTabContentStyle()}>
      <MessageState
        icon="moon-outline"
        title={useSelectedNight().isTonight ? log.emptyTonight : log.emptyNight}
        message={log.emptyMessage(formatHour(useDoorRules().nightCutoffHour))}
      >
        <Button label={common.scanAnId} onPress={() => router.navigate('/')} />
      </MessageState>
    </ScrollView>
  );
}
