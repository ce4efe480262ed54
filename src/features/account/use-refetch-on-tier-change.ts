import { useQueryClient, type Query, type QueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { isContentQuery } from '@/api/background-task';

import { ACCOUNT_QUERY_KEY, useAccount } from './use-account';

const TIERED_QUERIES = {
  predicate: (query: Query) => isContentQuery(query) && query.queryKey[0] !== ACCOUNT_QUERY_KEY[0],
};

async function refetchAfterUpgrade(queryClient: QueryClient) {
  // An invalidation alone would join a first request in flight, which the server answered for the free tier.
  await queryClient.cancelQueries(TIERED_QUERIES);
  await queryClient.invalidateQueries(TIERED_QUERIES);
}

/** The server shapes responses by tier, so a change of tier makes every cached response obsolete. */
export function useRefetchOnTierChange(): void {
  const queryClient = useQueryClient();
  const tier = useAccount().data?.tier;
  const previousTierRef = useRef(tier);

  useEffect(() => {
    const previousTier = previousTierRef.current;
    previousTierRef.current = tier;
    // `previousTier` is undefined when a receipt that was sent at sign-in is accepted before the account loads.
    if (previousTier !== 'subscriber' && tier === 'subscriber') void refetchAfterUpgrade(queryClient);
    // A reset also discards the data, so locked content cannot reappear from the cache.
    if (previousTier === 'subscriber' && tier === 'free') void queryClient.resetQueries(TIERED_QUERIES);
  }, [queryClient, tier]);
}
