import { type NativeStackNavigationOptions, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useMessages } from '@/contexts/LocalizationContext';
import { useScanStore } from '@/contexts/scanStore';
import { TEXT_STYLES } from '@/theme';

const HEADER_OPTIONS: NativeStackNavigationOptions = {
  headerBackButtonDisplayMode: 'minimal',
  headerShadowVisible: false,
  headerTitleAlign: 'center',
  headerTitleStyle: { fontFamily: TEXT_STYLES.section.fontFamily },
};
const NO_HEADER: NativeStackNavigationOptions = { headerShown: false };
// At the door a screen appears at once, and a stray swipe must not close it.
const DOOR_OPTIONS = { ...NO_HEADER, animation: 'none', gestureEnabled: false } as const;

export function AppStack(): ReactNode {
  const { articles, common, log, pin, settings } = useMessages();
  const hasOpenScan = useScanStore(({ scan }) => scan !== null);

  return (
    <Stack screenOptions={HEADER_OPTIONS}>
      <Stack.Screen name="(tabs)" options={{ ...NO_HEADER, title: common.appName }} />
      <Stack.Screen name="manual-check" options={DOOR_OPTIONS} />
      <Stack.Screen name="paywall" options={{ ...NO_HEADER, animation: 'slide_from_bottom' }} />
      <Stack.Screen name="nights" options={{ title: common.chooseNight }} />
      <Stack.Screen name="record/[id]" options={{ title: log.detailTitle }} />
      <Stack.Screen name="entry/[id]/index" options={{ title: common.tabs.lists }} />
      <Stack.Screen name="entry/[id]/photo" options={DOOR_OPTIONS} />
      <Stack.Screen name="settings/index" options={{ title: settings.title }} />
      <Stack.Screen name="settings/age-limit" options={{ title: settings.groups.door }} />
      <Stack.Screen name="settings/night-cutoff" options={{ title: settings.groups.door }} />
      <Stack.Screen name="settings/retention" options={{ title: settings.groups.privacy }} />
      <Stack.Screen name="settings/pin" options={{ title: pin.title }} />
      <Stack.Screen name="settings/theme" options={{ title: settings.theme }} />
      <Stack.Screen name="settings/language" options={{ title: settings.language }} />
      <Stack.Screen name="about" options={{ title: articles.about.title }} />
      <Stack.Screen name="privacy" options={{ title: articles.privacy.title }} />
      <Stack.Screen name="terms" options={{ title: articles.terms.title }} />
      <Stack.Protected guard={hasOpenScan}>
        <Stack.Screen name="result" options={DOOR_OPTIONS} />
        <Stack.Screen name="chip-check" options={DOOR_OPTIONS} />
        <Stack.Screen name="add-entry" options={{ animation: 'none' }} />
      </Stack.Protected>
    </Stack>
  );
}
