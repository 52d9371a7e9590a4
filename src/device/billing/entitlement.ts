import { type ActiveSubscription, getActiveSubscriptions, type Purchase } from 'expo-iap';
import { Platform } from 'react-native';

import type { Entitlement } from '@/services';

import { PRODUCT_IDS } from './planOffers';

// Play reports no expiry, and trials and grace periods make a computed one wrong.
const ANDROID_VALIDITY_MS = 7 * 24 * 60 * 60 * 1000;

type Subscription = Pick<ActiveSubscription, 'productId' | 'expirationDateIOS' | 'renewalInfoIOS'>;

export async function queryEntitlement(now: Date): Promise<Entitlement> {
  return createEntitlement(await getActiveSubscriptions(PRODUCT_IDS), now);
}

/**
 * A current purchase is proof by itself, even when a query would fail or lag behind it. The stores
 * also deliver expired, refunded and replaced purchases, which say nothing about later ones.
 */
export async function resolvePurchaseEntitlement(
  purchase: Purchase,
  now: Date,
): Promise<Entitlement> {
  const entitlement = createEntitlement(isWithdrawn(purchase) ? [] : [purchase], now);
  return entitlement.pro ? entitlement : queryEntitlement(now);
}

function createEntitlement(subscriptions: Subscription[], now: Date): Entitlement {
  const checkedAt = now.getTime();
  const expiries = subscriptions.map((subscription) => getExpiry(subscription, checkedAt));
  const expiresAt = Math.max(0, ...expiries);
  const pro = expiresAt > checkedAt;
  return { pro, expiresAt: pro ? expiresAt : null, checkedAt };
}

/** Ignores `isActive`, which is false during an App Store grace period. */
function getExpiry({ expirationDateIOS, renewalInfoIOS }: Subscription, checkedAt: number): number {
  if (Platform.OS === 'android') return checkedAt + ANDROID_VALIDITY_MS;
  return Math.max(expirationDateIOS ?? 0, renewalInfoIOS?.gracePeriodExpirationDate ?? 0);
}

function isWithdrawn(purchase: Purchase): boolean {
  return (
    ('revocationDateIOS' in purchase && typeof purchase.revocationDateIOS === 'number') ||
    ('isUpgradedIOS' in purchase && purchase.isUpgradedIOS === true) ||
    ('isSuspendedAndroid' in purchase && purchase.isSuspendedAndroid === true)
  );
}
