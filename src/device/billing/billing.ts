import {
  deepLinkToSubscriptions,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  isUserCancelledError,
  type Purchase,
  purchaseUpdatedListener,
  restorePurchases,
} from 'expo-iap';
import { Platform } from 'react-native';

import type { Billing, Entitlement, Plan, PurchaseResult } from '@/services';

import { ignoreRejection } from '../promises';
import { queryEntitlement, resolvePurchaseEntitlement } from './entitlement';
import { fetchPlanOffers, type PlanOffer } from './planOffers';
import { showPurchaseSheet } from './purchaseSheet';

// expo-iap's iOS restore drops the error code and keeps StoreKit's English or French description.
const CANCELLED_SIGN_IN_MESSAGE = /cancel|annul/i;

export function createBilling(getNow: () => Date): Billing {
  const listeners = new Set<(entitlement: Entitlement) => void>();
  let displayedOffers: PlanOffer[] = [];

  /** Idempotent: one purchase arrives through both the request's promise and the listener. */
  async function deliverPurchase(purchase: Purchase): Promise<Entitlement> {
    const entitlement = await resolvePurchaseEntitlement(purchase, getNow());
    for (const listener of listeners) listener(entitlement);
    finishPurchase(purchase);
    return entitlement;
  }

  async function getPlans(): Promise<Plan[]> {
    await connectToStore();
    displayedOffers = await fetchPlanOffers();
    return displayedOffers.map((offer) => offer.plan);
  }

  async function getEntitlement(): Promise<Entitlement> {
    await connectToStore();
    if (Platform.OS === 'android') ignoreRejection(finishUnacknowledgedPurchases());
    return queryEntitlement(getNow());
  }

  async function purchasePlan(planId: string): Promise<PurchaseResult> {
    const offer = displayedOffers.find(({ plan }) => plan.id === planId);
    if (!offer) throw new Error(`planId must come from getPlans, received ${planId}`);

    await connectToStore();
    const outcome = await showPurchaseSheet(offer);
    switch (outcome.status) {
      case 'purchased':
        return createPurchaseResult(await deliverPurchase(outcome.purchase));
      case 'alreadyOwned':
        return createPurchaseResult(await getEntitlement());
      default:
        return outcome;
    }
  }

  async function restoreEntitlement(): Promise<Entitlement | null> {
    await connectToStore();
    try {
      await restorePurchases();
    } catch (error) {
      if (isUserCancelledError(error) || CANCELLED_SIGN_IN_MESSAGE.test(String(error))) return null;
      throw error;
    }
    return getEntitlement();
  }

  purchaseUpdatedListener((purchase) => {
    if (purchase.purchaseState === 'purchased') ignoreRejection(deliverPurchase(purchase));
  });
  ignoreRejection(connectToStore());

  return {
    getPlans,
    getEntitlement,
    purchase: purchasePlan,
    restore: restoreEntitlement,
    subscribeToEntitlement: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openSubscriptionManagement: () => deepLinkToSubscriptions({}),
  };
}

/** Returns at once while connected, and otherwise replaces a failed or dropped connection. */
async function connectToStore(): Promise<void> {
  if (!(await initConnection())) throw new Error('initConnection returned false');
}

/** A failure is retried: StoreKit redelivers the purchase, and Play lists it as unacknowledged. */
function finishPurchase(purchase: Purchase): void {
  ignoreRejection(finishTransaction({ purchase, isConsumable: false }));
}

/** Play refunds a purchase that stays unacknowledged for three days. */
async function finishUnacknowledgedPurchases(): Promise<void> {
  for (const purchase of await getAvailablePurchases()) {
    const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
    if (purchase.purchaseState === 'purchased' && !isAcknowledged) finishPurchase(purchase);
  }
}

function createPurchaseResult(entitlement: Entitlement): PurchaseResult {
  return entitlement.pro ? { status: 'purchased', entitlement } : { status: 'refused' };
}
