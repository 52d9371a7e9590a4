import { create } from 'zustand';

import type { NightKey } from '@/rules/night';

import { useTonight } from './clockStore';

/** Null follows tonight across the cutoff. */
const useSelectedNightStore = create<{ nightKey: NightKey | null }>(() => ({ nightKey: null }));

export function selectNight(nightKey: NightKey | null): void {
  useSelectedNightStore.setState({ nightKey });
}

/** The night that Log and Stats show. */
export function useSelectedNight(): { nightKey: NightKey; isTonight: boolean } {
  const tonight = useTonight();
  const nightKey = useSelectedNightStore((selection) => selection.nightKey) ?? tonight;
  return { nightKey, isTonight: nightKey === tonight };
}
