import { useQuery } from '@tanstack/react-query';

import { PRODUCT_IDS } from '@/services/billing';
import { useServices } from '@/services/context';

/** Returns the store's plans, the most expensive (yearly) first. */
export function usePlans() {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['plans'],
    queryFn: async () => {
      const plans = await billing.getPlans();
      if (plans.length === 0) {
        throw new Error(`The store returned no plan: productIds=${Object.values(PRODUCT_IDS).join()}`);
      }
      return [...plans].sort((first, second) => second.priceMicros - first.priceMicros);
    },
    // Prices depend on the store account, which can change at any time.
    staleTime: 0,
  });
}
