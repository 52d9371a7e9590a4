import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useClockStore } from '@/contexts/clockStore';
import { useServices } from '@/contexts/ServicesContext';

/** Keeps the clock store current: at the start of each minute and on each app state change. */
export function useClockUpdates(): void {
  const { getNow } = useServices();

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;

    function updateTime(): void {
      const now = getNow();
      useClockStore.setState({ now });
      clearTimeout(timeout);
      timeout = setTimeout(
        updateTime,
        millisecondsInMinute - (now.getTime() % millisecondsInMinute),
      );
    }

    function updateAppState(appState: typeof AppState.currentState): void {
      updateTime();
      const isForeground = appState !== 'background';
      useClockStore.setState({ isForeground, isActive: isForeground && appState !== 'inactive' });
    }

    updateAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', updateAppState);
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [getNow]);
}
