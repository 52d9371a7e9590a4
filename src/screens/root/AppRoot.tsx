import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useServices } from '@/contexts/ServicesContext';
import { useSettingsStore } from '@/contexts/settingsStore';
import { StorageContext } from '@/contexts/StorageContext';
import { FONT_FILES } from '@/theme';

import { OnboardingScreen } from '../onboarding/OnboardingScreen';
import { AppearanceProvider } from './AppearanceProvider';
import { AppStack } from './AppStack';
import { PinPrompt } from './PinPrompt';
import { StartupFailureScreen } from './StartupFailureScreen';
import { useClockUpdates } from './useClockUpdates';
import { useEntitlementUpdates } from './useEntitlementUpdates';
import { useRetention } from './useRetention';
import { useStartup } from './useStartup';

export function AppRoot(): ReactNode {
  const { system } = useServices();
  const [queryClient] = useState(createQueryClient);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  const startup = useStartup();
  useClockUpdates();

  const isLoading = startup.status === 'loading' || (!areFontsLoaded && fontError === null);
  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);
  useEffect(() => system.protectAppSwitcher(), [system]);
  // After Delete all data, no name or photo may remain in the query cache.
  useEffect(() => void queryClient.resetQueries(), [queryClient, startup]);

  if (isLoading) return null;
  return (
    <GestureHandlerRootView>
      <AppearanceProvider>
        {startup.status === 'failed' ? (
          <StartupFailureScreen failure={startup} />
        ) : (
          <StorageContext value={startup.storage}>
            <QueryClientProvider client={queryClient}>
              <AppContent />
              <PinPrompt />
            </QueryClientProvider>
          </StorageContext>
        )}
      </AppearanceProvider>
    </GestureHandlerRootView>
  );
}

/** No route is mounted before the door rules are chosen, so no link can skip onboarding. */
function AppContent(): ReactNode {
  const isOnboarded = useSettingsStore(({ rules }) => rules !== null);
  useRetention();
  useEntitlementUpdates();
  return isOnboarded ? <AppStack /> : <OnboardingScreen />;
}

function createQueryClient(): QueryClient {
  // Queries read the local database, and each error state has its own Retry.
  return new QueryClient({ defaultOptions: { queries: { networkMode: 'always', retry: false } } });
}
