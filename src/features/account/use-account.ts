import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '@/api/api-client-context';
import type { AccountResponse } from '@/api/types';
import { useSession } from '@/features/auth/session-context';

export const ACCOUNT_QUERY_KEY = ['account'] as const;

export type AccountSettings = Partial<Pick<AccountResponse, 'pushEnabled' | 'digestEnabled'>>;

/** For a guest the query is disabled and has no data. */
export function useAccount() {
  const apiClient = useApiClient();
  const { userId } = useSession();
  return useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: async ({ signal }) => (await apiClient.get<AccountResponse>('/account', { signal })).data,
    enabled: userId !== null,
  });
}

export function useIsSubscriber(): boolean {
  return useAccount().data?.tier === 'subscriber';
}

/** Shows the new settings at once, and restores the previous ones when the request fails. */
export function useUpdateAccount() {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();

  function setCachedSettings(accountId: string | undefined, settings: AccountSettings) {
    queryClient.setQueryData<AccountResponse>(
      ACCOUNT_QUERY_KEY,
      (account) => (account && account.id === accountId ? { ...account, ...settings } : undefined),
      { updatedAt: queryClient.getQueryState(ACCOUNT_QUERY_KEY)?.dataUpdatedAt },
    );
  }

  return useMutation({
    mutationKey: ACCOUNT_QUERY_KEY,
    // Mutations that share a scope run in order, so the last tap on a switch wins.
    scope: { id: 'account' },
    mutationFn: async (settings: AccountSettings) => {
      await apiClient.patch('/account', settings);
    },
    onMutate: async (settings) => {
      await queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY });
      const account = queryClient.getQueryData<AccountResponse>(ACCOUNT_QUERY_KEY);
      setCachedSettings(account?.id, settings);
      return account;
    },
    onError: (_error, settings, previousAccount) => {
      if (!previousAccount) return;
      const names = Object.keys(settings) as (keyof AccountSettings)[];
      setCachedSettings(
        previousAccount.id,
        Object.fromEntries(names.map((name) => [name, previousAccount[name]])),
      );
    },
    onSettled: () => {
      const isLastMutation = queryClient.isMutating({ mutationKey: ACCOUNT_QUERY_KEY }) === 1;
      if (isLastMutation) void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
    },
  });
}
