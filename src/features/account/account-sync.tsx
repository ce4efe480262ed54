import { useMutation, useQueryClient, type Query } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useApiClient } from '@/api/api-client-context';
import type { AccountUpdate } from '@/api/types';
import { DISCLAIMER_ACCEPTED_AT } from '@/features/onboarding/disclaimer-acceptance';
import { useStoredValue } from '@/storage/stored-value';

import { ACCOUNT_QUERY_KEY, useAccount } from './use-account';

const OTHER_QUERIES = { predicate: (query: Query) => query.queryKey[0] !== ACCOUNT_QUERY_KEY[0] };

/** The server shapes responses by tier, so a change of tier makes every cached response obsolete. */
function useRefetchOnTierChange() {
  const queryClient = useQueryClient();
  const tier = useAccount().data?.tier;
  const previousTierRef = useRef(tier);

  useEffect(() => {
    const previousTier = previousTierRef.current;
    previousTierRef.current = tier;
    if (previousTier === 'free' && tier === 'subscriber') void queryClient.invalidateQueries(OTHER_QUERIES);
    // A reset also discards the data, so locked content cannot reappear from the cache.
    if (previousTier === 'subscriber' && tier === 'free') void queryClient.resetQueries(OTHER_QUERIES);
  }, [queryClient, tier]);
}

/** Copies the acceptance time to an account that lacks one. A failure is retried after the next account load. */
function useCopyDisclaimerAcceptance() {
  const apiClient = useApiClient();
  const { data: account, dataUpdatedAt } = useAccount();
  const [disclaimerAcceptedAt] = useStoredValue(DISCLAIMER_ACCEPTED_AT);
  const { mutate } = useMutation({
    mutationFn: (update: AccountUpdate) => apiClient.patch('/account', update),
  });
  const isMissing = account?.disclaimerAcceptedAt === null;

  useEffect(() => {
    if (isMissing) mutate({ disclaimerAcceptedAt });
  }, [isMissing, dataUpdatedAt, disclaimerAcceptedAt, mutate]);
}

export function AccountSync() {
  useRefetchOnTierChange();
  useCopyDisclaimerAcceptance();
  return null;
}
