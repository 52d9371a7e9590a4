import { create } from 'zustand';

import { type Allowance, countScansLeft } from '@/rules/scanLimit';
import type { Billing, Entitlement, KeyValueStore } from '@/services';
import { entitlementItem } from '@/storage/settingsItems';

import { useClockStore, useTonight } from './clockStore';

export const useAllowanceStore = create<Allowance>(() => ({ entitlement: null, counters: [] }));

/** Returns `Infinity` for a subscriber. */
export function useScansLeft(): number {
  const tonight = useTonight();
  const now = useClockStore((clock) => clock.now);
  return useAllowanceStore((allowance) => countScansLeft(allowance, tonight, now));
}

export function useIsSubscribed(): boolean {
  return useScansLeft() === Infinity;
}

/** A paid entitlement applies even when its cache cannot be written: the next query rewrites it. */
export async function applyEntitlement(
  store: KeyValueStore,
  entitlement: Entitlement,
): Promise<void> {
  useAllowanceStore.setState({ entitlement });
  await Promise.allSettled([entitlementItem.save(store, entitlement)]);
}

/** Keeps the cache when the query fails, or when a purchase completed while it ran. */
export async function refreshEntitlement(billing: Billing, store: KeyValueStore): Promise<void> {
  const previousEntitlement = useAllowanceStore.getState().entitlement;
  const entitlement = await billing.getEntitlement().catch(() => null);
  const isSuperseded = useAllowanceStore.getState().entitlement !== previousEntitlement;
  if (entitlement !== null && !isSuperseded) await applyEntitlement(store, entitlement);
}
