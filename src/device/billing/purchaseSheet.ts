import { ErrorCode, type ExpoPurchaseError, type Purchase, requestPurchase } from 'expo-iap';

import type { PlanOffer } from './planOffers';

type SheetOutcome =
  | { status: 'purchased'; purchase: Purchase }
  | { status: 'alreadyOwned' }
  | { status: 'pending' }
  | { status: 'cancelled' }
  | { status: 'refused' };

/**
 * Shows the store's purchase sheet and resolves when it closes. Every error that expo-iap sends
 * to `purchaseErrorListener` for this request also rejects its promise.
 */
export async function showPurchaseSheet({ plan, offerToken }: PlanOffer): Promise<SheetOutcome> {
  const sku = plan.id;
  // Without an offer token Play sells its first offer, which may not be the displayed one.
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  try {
    const result = await requestPurchase({
      type: 'subs',
      request: { apple: { sku }, google: { skus: [sku], subscriptionOffers } },
    });
    const purchase = Array.isArray(result) ? result[0] : result;
    if (purchase?.purchaseState === 'purchased') return { status: 'purchased', purchase };
    return { status: purchase?.purchaseState === 'pending' ? 'pending' : 'refused' };
  } catch (error) {
    return convertPurchaseError(error as ExpoPurchaseError);
  }
}

/** Rethrows `error` when the store gave no answer. */
function convertPurchaseError(error: ExpoPurchaseError): SheetOutcome {
  switch (error.code) {
    case ErrorCode.UserCancelled:
      return { status: 'cancelled' };
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return { status: 'pending' };
    case ErrorCode.AlreadyOwned:
      return { status: 'alreadyOwned' };
    case ErrorCode.NetworkError:
    case ErrorCode.NotPrepared:
    case ErrorCode.QueryProduct:
    case ErrorCode.RemoteError:
    case ErrorCode.ServiceDisconnected:
    case ErrorCode.ServiceError:
    case ErrorCode.ServiceTimeout:
    case undefined:
      throw error;
    default:
      return { status: 'refused' };
  }
}
