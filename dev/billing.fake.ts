import { addDays } from 'date-fns/addDays';

import type { Billing, Entitlement, Plan, PurchaseResult } from '@/services';

import { waitMs } from './delay';

const SUBSCRIPTION_DAYS = 7;

interface FakeBillingState {
  /** Whether the store reports an active subscription. */
  isPro: boolean;
  /** A subscription that the store reports only after Restore. */
  isRestorable: boolean;
  isTrialEligible: boolean;
  isReachable: boolean;
  purchaseStatus: PurchaseResult['status'];
  /** Applies to every call. */
  delayMs: number;
  /** Applies to a purchase, in addition to `delayMs`. */
  purchaseDelayMs: number;
}

export interface FakeBilling extends Billing {
  state: FakeBillingState;
  /** Approves a pending purchase, as the store would at a later time. */
  approvePendingPurchase: () => void;
}

export function createFakeBilling(
  getNow: () => Date,
  initialState: Partial<FakeBillingState> = {},
): FakeBilling {
  const state: FakeBillingState = {
    isPro: false,
    isRestorable: false,
    isTrialEligible: true,
    isReachable: true,
    purchaseStatus: 'purchased',
    delayMs: 0,
    purchaseDelayMs: 0,
    ...initialState,
  };
  const listeners = new Set<(entitlement: Entitlement) => void>();

  async function contactStore(): Promise<void> {
    await waitMs(state.delayMs);
    if (!state.isReachable) throw new Error('The store is unreachable');
  }

  function readEntitlement(): Entitlement {
    const expiresAt = state.isPro ? addDays(getNow(), SUBSCRIPTION_DAYS).getTime() : null;
    return { pro: state.isPro, expiresAt, checkedAt: getNow().getTime() };
  }

  function listPlans(): Plan[] {
    const trialDays = state.isTrialEligible ? 7 : undefined;
    return [
      { id: 'weekly', price: '$6.99', period: 'week' },
      { id: 'yearly', price: '$149.99', period: 'year', trialDays },
    ];
  }

  return {
    state,
    getPlans: () => contactStore().then(listPlans),
    getEntitlement: () => contactStore().then(readEntitlement),
    openSubscriptionManagement: contactStore,
    purchase: async () => {
      await contactStore();
      await waitMs(state.purchaseDelayMs);
      if (state.purchaseStatus !== 'purchased') return { status: state.purchaseStatus };
      state.isPro = true;
      return { status: 'purchased', entitlement: readEntitlement() };
    },
    restore: async () => {
      await contactStore();
      state.isPro ||= state.isRestorable;
      return readEntitlement();
    },
    subscribeToEntitlement: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    approvePendingPurchase: () => {
      state.isPro = true;
      for (const listener of listeners) listener(readEntitlement());
    },
  };
}
