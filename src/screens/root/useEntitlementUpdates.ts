import { useEffect } from 'react';

import { applyEntitlement, refreshEntitlement } from '@/contexts/allowanceStore';
import { useIsForeground } from '@/contexts/clockStore';
import { useServices } from '@/contexts/ServicesContext';

/** Follows the store in the background. Scanning uses the cache and never waits for it. */
export function useEntitlementUpdates(): void {
  const { billing, keyValueStore } = useServices();
  const isForeground = useIsForeground();

  useEffect(
    () =>
      billing.subscribeToEntitlement(
        (entitlement) => void applyEntitlement(keyValueStore, entitlement),
      ),
    [billing, keyValueStore],
  );

  useEffect(() => {
    if (isForeground) void refreshEntitlement(billing, keyValueStore);
  }, [billing, keyValueStore, isForeground]);
}
