import { useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '@/api/api-client-context';
import { ACCOUNT_QUERY_KEY } from '@/features/account/use-account';
import { useServices } from '@/services/context';

import type { PurchaseContext } from './purchase-flow';

export function usePurchaseContext(): PurchaseContext {
  const { billing } = useServices();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return {
    billing,
    apiClient,
    async storeAccount(account) {
      // An account request that started earlier would overwrite the new tier with the old one.
      await queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY });
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
    },
  };
}
