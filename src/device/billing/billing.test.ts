import { emitPurchase, iapModule, resetIapModule, WEEKLY_ID } from '@tests/native/iapModule.fake';
import { Platform } from 'react-native';

import { createBilling } from './billing';

const isIos = Platform.OS === 'ios';
const FINISH_METHOD = isIos ? 'finishTransaction' : 'acknowledgePurchaseAndroid';

const YESTERDAY = Date.parse('2027-01-07T22:00:00Z');
const NOW = Date.parse('2027-01-08T22:00:00Z');
const IN_THREE_DAYS = Date.parse('2027-01-11T22:00:00Z');
const IN_SEVEN_DAYS = Date.parse('2027-01-15T22:00:00Z');

const FREE = { pro: false, expiresAt: null, checkedAt: NOW };
const PRO = { pro: true, expiresAt: isIos ? IN_THREE_DAYS : IN_SEVEN_DAYS, checkedAt: NOW };

const SUBSCRIPTION = { productId: WEEKLY_ID, expirationDateIOS: isIos ? IN_THREE_DAYS : null };
const PURCHASE = {
  id: '2000000001',
  transactionId: '2000000001',
  productId: WEEKLY_ID,
  purchaseState: 'purchased',
  purchaseToken: 'purchase-token',
  transactionDate: NOW,
  quantity: 1,
  isAutoRenewing: true,
  ...Platform.select({
    ios: { store: 'apple', expirationDateIOS: IN_THREE_DAYS },
    android: { store: 'google', isAcknowledgedAndroid: false },
  }),
};

let billing;
let listener;
let unsubscribe;

function createNativeError(code, message = code) {
  return Object.assign(new Error(message), { code });
}

function setSheetResult(purchase) {
  iapModule.requestPurchase.mockResolvedValue(isIos ? purchase : [purchase]);
}

beforeEach(async () => {
  jest.useFakeTimers();
  resetIapModule();
  setSheetResult(PURCHASE);
  billing = createBilling(() => new Date(NOW));
  listener = jest.fn();
  unsubscribe = billing.subscribeToEntitlement(listener);
  await billing.getPlans();
});

describe('getEntitlement', () => {
  test('is free without a subscription', async () => {
    expect(await billing.getEntitlement()).toEqual(FREE);
  });

  test('is pro until the expiry on iOS, and for seven days on Android', async () => {
    iapModule.getActiveSubscriptions.mockResolvedValue([SUBSCRIPTION]);

    expect(await billing.getEntitlement()).toEqual(PRO);
  });

  test('rejects when the query fails', async () => {
    iapModule.getActiveSubscriptions.mockRejectedValue(createNativeError('service-error'));

    await expect(billing.getEntitlement()).rejects.toThrow('service-error');
  });

  test('rejects when the store refuses the connection', async () => {
    iapModule.initConnection.mockResolvedValue(false);

    await expect(billing.getEntitlement()).rejects.toThrow('initConnection returned false');
  });

  test('connects again after a failure at launch', async () => {
    iapModule.initConnection.mockRejectedValueOnce(createNativeError('init-connection'));

    expect(await createBilling(() => new Date(NOW)).getEntitlement()).toEqual(FREE);
  });
});

describe('purchase', () => {
  test('grants pro before the store lists the subscription', async () => {
    expect(await billing.purchase(WEEKLY_ID)).toEqual({ status: 'purchased', entitlement: PRO });
  });

  test('reports the entitlement before finishing the transaction', async () => {
    const steps = [];
    listener.mockImplementation(() => steps.push('report'));
    iapModule[FINISH_METHOD].mockImplementation(async () => steps.push('finish'));

    await billing.purchase(WEEKLY_ID);

    expect(steps).toEqual(['report', 'finish']);
  });

  test('succeeds when finishing the transaction fails', async () => {
    iapModule[FINISH_METHOD].mockRejectedValue(createNativeError('network-error'));

    expect(await billing.purchase(WEEKLY_ID)).toEqual({ status: 'purchased', entitlement: PRO });
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['billing-unavailable', 'refused'],
    ['purchase-error', 'refused'],
  ])('the error %s gives %s', async (code, expectedStatus) => {
    iapModule.requestPurchase.mockRejectedValue(createNativeError(code));

    expect(await billing.purchase(WEEKLY_ID)).toEqual({ status: expectedStatus });
  });

  test.each(['network-error', 'service-disconnected'])('rejects on %s', async (code) => {
    iapModule.requestPurchase.mockRejectedValue(createNativeError(code));

    await expect(billing.purchase(WEEKLY_ID)).rejects.toMatchObject({ code });
  });

  test('grants pro for a subscription that the account already owns', async () => {
    iapModule.requestPurchase.mockRejectedValue(createNativeError('already-owned'));
    iapModule.getActiveSubscriptions.mockResolvedValue([SUBSCRIPTION]);

    expect(await billing.purchase(WEEKLY_ID)).toEqual({ status: 'purchased', entitlement: PRO });
  });

  test('reports an unpaid purchase as pending', async () => {
    setSheetResult({ ...PURCHASE, purchaseState: 'pending' });

    expect(await billing.purchase(WEEKLY_ID)).toEqual({ status: 'pending' });
  });

  test('rejects a plan that was not displayed', async () => {
    await expect(billing.purchase('monthly')).rejects.toThrow(
      'planId must come from getPlans, received monthly',
    );
  });
});

describe('a purchase event', () => {
  test('reaches the subscriber', async () => {
    emitPurchase(PURCHASE);
    await jest.runAllTimersAsync();

    expect(listener.mock.calls).toEqual([[PRO]]);
  });

  test('does not reach a former subscriber', async () => {
    unsubscribe();

    emitPurchase(PURCHASE);
    await jest.runAllTimersAsync();

    expect(listener).not.toHaveBeenCalled();
  });

  test('is neither granted nor finished while pending', async () => {
    emitPurchase({ ...PURCHASE, purchaseState: 'pending' });
    await jest.runAllTimersAsync();

    expect(listener).not.toHaveBeenCalled();
    expect(iapModule[FINISH_METHOD]).not.toHaveBeenCalled();
  });

  test.each(
    Platform.select({
      ios: [{ revocationDateIOS: NOW }, { expirationDateIOS: YESTERDAY }, { isUpgradedIOS: true }],
      android: [{ isSuspendedAndroid: true }],
    }),
  )('grants nothing with %j', async (purchaseFields) => {
    emitPurchase({ ...PURCHASE, ...purchaseFields });
    await jest.runAllTimersAsync();

    expect(listener.mock.calls).toEqual([[FREE]]);
  });
});

describe('restore', () => {
  test.each([
    ['pro with a subscription', [SUBSCRIPTION], PRO],
    ['free with nothing to restore', [], FREE],
  ])('is %s', async (_description, subscriptions, expectedEntitlement) => {
    iapModule.getActiveSubscriptions.mockResolvedValue(subscriptions);

    expect(await billing.restore()).toEqual(expectedEntitlement);
  });

  test('rejects when the store is unreachable', async () => {
    iapModule.getAvailableItems.mockRejectedValue(createNativeError('service-error'));

    await expect(billing.restore()).rejects.toThrow('service-error');
  });
});

if (isIos) {
  describe('the App Store', () => {
    test('keeps pro during a grace period', async () => {
      const renewalInfoIOS = { gracePeriodExpirationDate: IN_THREE_DAYS };
      iapModule.getActiveSubscriptions.mockResolvedValue([
        { ...SUBSCRIPTION, isActive: false, expirationDateIOS: YESTERDAY, renewalInfoIOS },
      ]);

      expect(await billing.getEntitlement()).toEqual(PRO);
    });

    test('keeps pro when it redelivers an expired renewal', async () => {
      iapModule.getActiveSubscriptions.mockResolvedValue([SUBSCRIPTION]);

      emitPurchase({ ...PURCHASE, expirationDateIOS: YESTERDAY });
      await jest.runAllTimersAsync();

      expect(listener.mock.calls).toEqual([[PRO]]);
    });

    test.each([
      ['user-cancelled', ''],
      ['ERR_UNEXPECTED', 'Request Canceled'],
      ['ERR_UNEXPECTED', 'Demande annulée'],
    ])('cancels a restore with %s "%s"', async (code, message) => {
      iapModule.syncIOS.mockRejectedValue(createNativeError(code, message));

      expect(await billing.restore()).toBeNull();
    });
  });
} else {
  describe('Google Play', () => {
    test('sells the displayed offer', async () => {
      await billing.purchase(WEEKLY_ID);

      expect(iapModule.requestPurchase.mock.calls[0][0].subscriptionOffers).toEqual([
        { sku: 'app.doorlamp.pro.weekly', offerToken: 'trial-token' },
      ]);
    });

    test.each([
      [1, { isAcknowledgedAndroid: false }],
      [0, { isAcknowledgedAndroid: true }],
      [0, { purchaseState: 'pending' }],
    ])('gets %i acknowledgements from a query that finds %j', async (expectedCount, fields) => {
      iapModule.getAvailableItems.mockResolvedValue([{ ...PURCHASE, ...fields }]);

      await billing.getEntitlement();
      await jest.runAllTimersAsync();

      expect(iapModule.acknowledgePurchaseAndroid).toHaveBeenCalledTimes(expectedCount);
    });

    test('opens subscription management', async () => {
      await billing.openSubscriptionManagement();

      expect(iapModule.deepLinkToSubscriptionsAndroid).toHaveBeenCalledTimes(1);
    });
  });
}
