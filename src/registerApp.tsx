import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { ServicesContext } from '@/contexts/ServicesContext';
import type { Services } from '@/services';

const routes = require.context('./app');

/** Starts the app on `services`: the phone's own, or the dev entry point's stand-ins. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  ));
}
