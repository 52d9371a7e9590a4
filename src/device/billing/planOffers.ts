import {
  fetchProducts,
  isEligibleForIntroOfferIOS,
  type ProductSubscriptionAndroid,
  type ProductSubscriptionIOS,
  type SubscriptionOffer,
  type SubscriptionPeriodUnit,
} from 'expo-iap';

import type { Plan } from '@/services';

/** The subscriptions' identifiers, the same in App Store Connect and the Play Console. */
export const PRODUCT_IDS = ['app.doorlamp.pro.weekly', 'app.doorlamp.pro.yearly'];

// Play reports an ISO 8601 duration. StoreKit reports a count and a unit, and a week as 7 days.
const PLAN_PERIODS: Partial<Record<string, Plan['period']>> = {
  P1W: 'week',
  P1Y: 'year',
  '7 day': 'week',
  '1 week': 'week',
  '1 year': 'year',
};

const DAYS_PER_UNIT: Record<Exclude<SubscriptionPeriodUnit, 'unknown'>, number> = {
  day: 1,
  week: 7,
  month: 30,
  year: 365,
};

export interface PlanOffer {
  plan: Plan;
  /** Identifies the Play offer whose terms `plan` describes. Null on iOS. */
  offerToken: string | null;
}

interface StoreTerms {
  billingPeriod: string;
  trialDays: number | undefined;
  offerToken: string | null;
}

export async function fetchPlanOffers(): Promise<PlanOffer[]> {
  const products = (await fetchProducts({ skus: PRODUCT_IDS, type: 'subs' })) ?? [];
  const offers: PlanOffer[] = [];
  for (const id of PRODUCT_IDS) {
    const product = products.find((candidate) => candidate.id === id);
    if (product?.type !== 'subs') continue;

    const { billingPeriod, trialDays, offerToken } =
      product.platform === 'ios' ? await readAppStoreTerms(product) : readPlayTerms(product);
    const period = PLAN_PERIODS[billingPeriod];
    if (!period) continue;

    offers.push({ plan: { id, price: product.displayPrice, period, trialDays }, offerToken });
  }
  if (offers.length === 0) throw new Error(`The store offers none of ${PRODUCT_IDS.join(', ')}`);
  return offers;
}

async function readAppStoreTerms(product: ProductSubscriptionIOS): Promise<StoreTerms> {
  const trial = product.subscriptionOffers?.find(
    (offer) => offer.type === 'introductory' && offer.paymentMode === 'free-trial',
  );
  // StoreKit lists the trial even for an account that has used it.
  const groupId = product.subscriptionGroupIdIOS;
  const isEligible = trial && groupId ? await isEligibleForIntroOfferIOS(groupId) : false;
  return {
    billingPeriod: [product.subscriptionPeriodNumberIOS, product.subscriptionPeriodUnitIOS].join(
      ' ',
    ),
    trialDays: isEligible ? countTrialDays(trial) : undefined,
    offerToken: null,
  };
}

/** Play lists only eligible offers. It labels base plans `introductory` and trials `promotional`. */
function readPlayTerms({ subscriptionOffers }: ProductSubscriptionAndroid): StoreTerms {
  const trial = subscriptionOffers.find((offer) => offer.paymentMode === 'free-trial');
  const basePlan = subscriptionOffers.find((offer) => offer.id === offer.basePlanIdAndroid);
  const selectedOffer = trial ?? basePlan;
  const recurringPhase = selectedOffer?.pricingPhasesAndroid?.pricingPhaseList.at(-1);
  return {
    billingPeriod: recurringPhase?.billingPeriod ?? '',
    trialDays: countTrialDays(trial),
    offerToken: selectedOffer?.offerTokenAndroid ?? null,
  };
}

function countTrialDays(trial: SubscriptionOffer | undefined): number | undefined {
  if (!trial?.period || trial.period.unit === 'unknown') return undefined;
  return DAYS_PER_UNIT[trial.period.unit] * trial.period.value * (trial.periodCount ?? 1);
}
