import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Linking, Platform } from 'react-native';

import type { HapticPattern, System } from '@/services';

import { ignoreRejection } from './promises';

const KEEP_AWAKE_TAG = 'doorlamp';
const MAX_BLUR_INTENSITY = 1;

const HAPTIC_PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: selectionAsync,
};

function protectAppSwitcher(): void {
  if (Platform.OS === 'ios') {
    ignoreRejection(enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY));
  } else {
    // The library skips a key that it has seen, but a recreated activity needs FLAG_SECURE again.
    ignoreRejection(preventScreenCaptureAsync(randomUUID()));
  }
}

export const system: System = {
  appVersion: Constants.expoConfig?.version ?? '',
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  getUses24HourClock: () => getCalendars()[0].uses24hourClock,
  openAppSettings: () => ignoreRejection(Linking.openSettings()),
  playHaptic: (pattern) => ignoreRejection(HAPTIC_PLAYERS[pattern]()),
  setKeepAwake: (isEnabled) =>
    ignoreRejection(
      isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
    ),
  setAppearance: (scheme, backgroundColor) => {
    Appearance.setColorScheme(scheme === 'system' ? 'auto' : scheme);
    ignoreRejection(setBackgroundColorAsync(backgroundColor));
  },
  protectAppSwitcher,
};
