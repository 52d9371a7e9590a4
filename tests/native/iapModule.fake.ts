/** The native half of expo-iap, so that tests run the library's own JavaScript. */
import { randomUUID } from 'node:crypto';

import { Platform } from 'react-native';

export const WEEKLY_ID = 'app.doorlamp.pro.weekly';

const FREE_TRIAL = { paymentMode: 'free-trial', period: { unit: 'day', value: 3 }, periodCount: 1 };

export const APP_STORE_TRIAL = { ...FREE_TRIAL, type: 'introductory' };

export const PLAY_BASE_PLAN = {
  id: 'weekly',
  basePlanIdAndroid: 'weekly',
  type: 'introductory',
  paymentMode: 'pay-as-you-go',
  offerTokenAndroid: 'base-token',
  pricingPhasesAndroid: { pricingPhaseList: [{ billingPeriod: 'P1W' }] },
};

export const PLAY_TRIAL = {
  ...FREE_TRIAL,
  id: 'trial',
  basePlanIdAndroid: 'weekly',
  type: 'promotional',
  displayPrice: 'Free',
  offerTokenAndroid: 'trial-token',
  pricingPhasesAndroid: { pricingPhaseList: [{ billingPeriod: 'P3D' }, { billingPeriod: 'P1W' }] },
};

export const WEEKLY_PRODUCT = {
  id: WEEKLY_ID,
  type: 'subs',
  platform: Platform.OS,
  displayPrice: '$4.99',
  ...Platform.select({
    ios: {
      subscriptionGroupIdIOS: '21000001',
      subscriptionPeriodNumberIOS: '7',
      subscriptionPeriodUnitIOS: 'day',
      subscriptionOffers: [APP_STORE_TRIAL],
    },
    android: { subscriptionOffers: [PLAY_BASE_PLAN, PLAY_TRIAL] },
  }),
};

export const iapModule = {};

// expo-iap looks its native module up on first use.
const modulesCore = jest.requireMock('expo-modules-core');
const { requireNativeModule } = modulesCore;
modulesCore.requireNativeModule = (name) =>
  name === 'ExpoIap' ? iapModule : requireNativeModule(name);

export function resetIapModule() {
  Object.assign(iapModule, {
    addListener: jest.fn(),
    initConnection: jest.fn(async () => true),
    fetchProducts: jest.fn(async () => [WEEKLY_PRODUCT]),
    isEligibleForIntroOfferIOS: jest.fn(async () => true),
    requestPurchase: jest.fn(),
    finishTransaction: jest.fn(async () => true),
    acknowledgePurchaseAndroid: jest.fn(async () => true),
    getActiveSubscriptions: jest.fn(async () => []),
    getAvailableItems: jest.fn(async () => []),
    syncIOS: jest.fn(async () => true),
    deepLinkToSubscriptionsAndroid: jest.fn(),
  });
}

/** Assigns a new transaction ID, since expo-iap drops a repeated one on iOS. */
export function emitPurchase(purchase) {
  for (const [eventName, listener] of iapModule.addListener.mock.calls) {
    if (eventName === 'purchase-updated') listener({ ...purchase, id: randomUUID() });
  }
}
