import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { STORE_TIMEOUT_MS } from '@/contexts/useStoreRequest';
import type { Billing, Plan } from '@/services';

const PERIOD_ORDER: Plan['period'][] = ['year', 'week'];

export function usePlansQuery(): UseQueryResult<Plan[]> {
  const { billing } = useServices();
  // Trial eligibility changes with a purchase, so plans are never kept between visits.
  return useQuery({ queryKey: ['plans'], queryFn: () => loadPlans(billing), gcTime: 0 });
}

async function loadPlans(billing: Billing): Promise<Plan[]> {
  const plans = await new Promise<Plan[]>((resolve, reject) => {
    const timeoutError = new Error(`getPlans did not settle within ${STORE_TIMEOUT_MS} ms`);
    const timeout = setTimeout(() => reject(timeoutError), STORE_TIMEOUT_MS);
    void billing
      .getPlans()
      .then(resolve, reject)
      .finally(() => clearTimeout(timeout));
  });
  if (plans.length === 0) throw new Error('getPlans returned no plans');
  return PERIOD_ORDER.flatMap((period) => plans.filter((plan) => plan.period === period));
}
