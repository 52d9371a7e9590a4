import {
  APP_STORE_TRIAL,
  iapModule,
  PLAY_BASE_PLAN,
  PLAY_TRIAL,
  resetIapModule,
  WEEKLY_PRODUCT,
} from '@tests/native/iapModule.fake';
import { Platform } from 'react-native';

import { fetchPlanOffers } from './planOffers';

const TRIAL = Platform.select({ ios: APP_STORE_TRIAL, android: PLAY_TRIAL });

async function fetchOffer(productFields) {
  iapModule.fetchProducts.mockResolvedValue([{ ...WEEKLY_PRODUCT, ...productFields }]);
  const [offer] = await fetchPlanOffers();
  return offer;
}

beforeEach(resetIapModule);

test('describes a plan by its recurring price, period and trial', async () => {
  const { plan } = await fetchOffer({});

  expect(plan).toEqual({
    id: 'app.doorlamp.pro.weekly',
    price: '$4.99',
    period: 'week',
    trialDays: 3,
  });
});

test.each([
  [{ unit: 'week', value: 1 }, 1, 7],
  [{ unit: 'week', value: 1 }, 2, 14],
  [{ unit: 'month', value: 1 }, 1, 30],
])('a trial of %j times %i lasts %i days', async (period, periodCount, expectedDays) => {
  const { plan } = await fetchOffer({ subscriptionOffers: [{ ...TRIAL, period, periodCount }] });

  expect(plan.trialDays).toBe(expectedDays);
});

test('rejects when the store lists no product', async () => {
  iapModule.fetchProducts.mockResolvedValue([]);

  await expect(fetchPlanOffers()).rejects.toThrow('The store offers none of');
});

if (Platform.OS === 'ios') {
  test.each([
    ['7', 'day', 'week'],
    ['1', 'week', 'week'],
    ['1', 'year', 'year'],
  ])('reads the App Store period %s %s as a %s', async (count, unit, expectedPeriod) => {
    const { plan } = await fetchOffer({
      subscriptionPeriodNumberIOS: count,
      subscriptionPeriodUnitIOS: unit,
    });

    expect(plan.period).toBe(expectedPeriod);
  });

  test('omits a product with another period', async () => {
    const offer = fetchOffer({
      subscriptionPeriodNumberIOS: '1',
      subscriptionPeriodUnitIOS: 'month',
    });

    await expect(offer).rejects.toThrow('The store offers none of');
  });

  test('omits the trial for an account that has used it', async () => {
    iapModule.isEligibleForIntroOfferIOS.mockResolvedValue(false);

    const { plan } = await fetchOffer({});

    expect(plan.trialDays).toBeUndefined();
  });

  test.each([{ type: 'promotional' }, { paymentMode: 'pay-up-front' }])(
    'an offer with %j is no trial',
    async (offerFields) => {
      const { plan } = await fetchOffer({ subscriptionOffers: [{ ...TRIAL, ...offerFields }] });

      expect(plan.trialDays).toBeUndefined();
    },
  );
} else {
  test('reads the Play period from the last pricing phase', async () => {
    const pricingPhaseList = [{ billingPeriod: 'P1W' }, { billingPeriod: 'P1Y' }];

    const { plan } = await fetchOffer({
      subscriptionOffers: [{ ...TRIAL, pricingPhasesAndroid: { pricingPhaseList } }],
    });

    expect(plan.period).toBe('year');
  });

  test('a base plan labelled introductory is no trial', async () => {
    const { plan } = await fetchOffer({ subscriptionOffers: [PLAY_BASE_PLAN] });

    expect(plan.trialDays).toBeUndefined();
  });

  test('selects the base plan over a discount that the paywall does not show', async () => {
    const discount = { ...TRIAL, paymentMode: 'pay-up-front' };

    const { offerToken } = await fetchOffer({ subscriptionOffers: [discount, PLAY_BASE_PLAN] });

    expect(offerToken).toBe('base-token');
  });
}
