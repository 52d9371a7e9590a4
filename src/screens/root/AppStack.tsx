import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useSettingsStore } from '@/contexts/settingsStore';

import { useEntitlementUpdates } from './useEntitlementUpdates';
import { useRetention } from './useRetention';

/** Onboarding is the only reachable screen until the manager has chosen the door rules. */
export function AppStack(): ReactNode {
  const isOnboarded = useSettingsStore(({ rules }) => rules !== null);
  useRetention();
  useEntitlementUpdates();

  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={isOnboarded} redirectTo="onboarding">
        <Stack.Screen name="(door)" />
      </Stack.Protected>
      <Stack.Protected guard={!isOnboarded}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}
