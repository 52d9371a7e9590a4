import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AgeLimitPill, Pill, SettingsButton } from '@/components/headerControls';
import { useIsSubscribed, useScansLeft } from '@/contexts/allowanceStore';
import { useMessages } from '@/contexts/LocalizationContext';
import { useDoorRules } from '@/contexts/settingsStore';

export function ScanHeader(): ReactNode {
  const { scan } = useMessages();
  const scansLeft = useScansLeft();
  const isSubscribed = useIsSubscribed();
  return (
    <>
      <AgeLimitPill ageLimit={useDoorRules().ageLimit} />
      <View style={styles.allowance}>
        {!isSubscribed && <Pill text={scan.scansLeft(scansLeft)} />}
      </View>
      <SettingsButton />
    </>
  );
}

const styles = StyleSheet.create({
  allowance: { flex: 1, alignItems: 'flex-start' },
});
