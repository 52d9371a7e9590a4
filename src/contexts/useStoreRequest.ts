import { useRef, useState } from 'react';

import type { Messages } from '@/lang/catalog';

import { applyEntitlement } from './allowanceStore';
import { useServices } from './ServicesContext';

export const STORE_TIMEOUT_MS = 15_000;

export type StoreOutcome = keyof Messages['paywall']['notices'];

type StoreCall = () => Promise<StoreOutcome>;

export interface StoreRequest {
  status: 'idle' | 'waiting' | StoreOutcome;
  purchasePlan: (planId: string) => void;
  restorePurchases: () => void;
  clearOutcome: () => void;
  /** Repeats the last request. Null unless it timed out or could not reach the store. */
  retry: (() => void) | null;
}

/** Buy and Restore. A timeout changes only the status, so a later success still applies. */
export function useStoreRequest(): StoreRequest {
  const { billing, keyValueStore } = useServices();
  const [status, setStatus] = useState<StoreRequest['status']>('idle');
  const latestRequestRef = useRef<{ callStore: StoreCall } | null>(null);

  async function sendRequest(callStore: StoreCall): Promise<void> {
    if (status === 'waiting') return;
    const request = { callStore };
    latestRequestRef.current = request;
    const reportOutcome = (outcome: StoreOutcome): void => {
      if (latestRequestRef.current === request) setStatus(outcome);
    };
    setStatus('waiting');
    const timeout = setTimeout(() => reportOutcome('timeout'), STORE_TIMEOUT_MS);
    reportOutcome(await callStore().catch(() => 'unreachable' as const));
    clearTimeout(timeout);
  }

  async function purchasePlan(planId: string): Promise<StoreOutcome> {
    const result = await billing.purchase(planId);
    if (result.status !== 'purchased') return result.status;
    await applyEntitlement(keyValueStore, result.entitlement);
    return 'subscribed';
  }

  async function restorePurchases(): Promise<StoreOutcome> {
    const entitlement = await billing.restore();
    if (entitlement === null) return 'cancelled';
    await applyEntitlement(keyValueStore, entitlement);
    return entitlement.pro ? 'subscribed' : 'nothingToRestore';
  }

  function retryRequest(): void {
    if (latestRequestRef.current !== null) void sendRequest(latestRequestRef.current.callStore);
  }

  return {
    status,
    purchasePlan: (planId) => void sendRequest(() => purchasePlan(planId)),
    restorePurchases: () => void sendRequest(restorePurchases),
    clearOutcome: () => setStatus('idle'),
    retry: status === 'timeout' || status === 'unreachable' ? retryRequest : null,
  };
}
