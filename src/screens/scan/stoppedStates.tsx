import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Button } from '@/components/Button';
import { layout } from '@/components/layout';
import { MessageState } from '@/components/MessageState';
import { useLocalization, useMessages } from '@/contexts/LocalizationContext';
import { useDoorRules } from '@/contexts/settingsStore';

export function PausedState({ onResume }: { onResume: () => void }): ReactNode {
  const { scan } = useMessages();
  return (
    <Pressable accessible={false} onPress={onResume} style={layout.grow}>
      <MessageState icon="pause" {...scan.paused}>
        <Button label={scan.resume} onPress={onResume} />
      </MessageState>
    </Pressable>
  );
}

export function LimitState(): ReactNode {
  const { scan } = useMessages();
  const resetTime = useLocalization().formatHour(useDoorRules().nightCutoffHour);
  return (
    <MessageState icon="lock-closed" title={scan.limitTitle} message={scan.limitMessage(resetTime)}>
      <Button label={scan.seePlans} onPress={() => router.navigate('/paywall')} />
    </MessageState>
  );
}
