import { create } from 'zustand';

import { getNightKey, type NightKey } from '@/rules/night';

import { useDoorRules } from './settingsStore';

interface ClockState {
  /** For display. Updated each minute and on return to the foreground. */
  now: Date;
  /** Stays true behind a system sheet, such as the iOS NFC prompt. */
  isForeground: boolean;
  /** False behind a system sheet too. */
  isActive: boolean;
}

export const useClockStore = create<ClockState>(() => ({
  now: new Date(0),
  isForeground: true,
  isActive: true,
}));

export function useIsForeground(): boolean {
  return useClockStore((clock) => clock.isForeground);
}

export function useTonight(): NightKey {
  const { nightCutoffHour } = useDoorRules();
  return useClockStore((clock) => getNightKey(clock.now, nightCutoffHour));
}
