import { useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '@/api/api-client-context';
import { BACKGROUND_TASK_META } from '@/api/background-task';
import type { AccountResponse, PurchaseSubmission } from '@/api/types';
import { ACCOUNT_QUERY_KEY } from '@/features/account/use-account';
import { useServices } from '@/services/context';

import type { PurchaseContext } from './purchase-flow';

/** The checkout, the store's update event and the return to the foreground all report one purchase. */
const ACCEPTED_RECEIPT_STALE_TIME_MS = 10_000;

export function usePurchaseContext(): PurchaseContext {
  const { billing } = useServices();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return {
    billing,
    apiClient,
    sendReceipt({ id, store, receipt }) {
      const submission: PurchaseSubmission = { store, receipt };
      return queryClient.query<AccountResponse>({
        queryKey: ['receipt', id],
        queryFn: async () => (await apiClient.post<AccountResponse>('/billing/purchases', submission)).data,
        staleTime: ({ state }) => (state.data?.tier === 'subscriber' ? ACCEPTED_RECEIPT_STALE_TIME_MS : 0),
        retry: false,
        meta: BACKGROUND_TASK_META,
      });
    },
    async storeAccount(account) {
      // An account request that started earlier would overwrite the new tier with the old one.
      await queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY });
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
    },
  };
}
