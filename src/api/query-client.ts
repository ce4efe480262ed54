import { QueryClient, type QueryCache } from '@tanstack/react-query';

import { isRefusal } from './errors';

export const MAX_UNUSED_QUERY_COUNT = 80;
const RECOVERY_INTERVAL_MS = 15_000;
const STALE_TIME_MS = 60_000;
const RETRY_DELAY_MS = 500;

/** Removes the least recently loaded queries that no mounted component uses. */
function evictUnusedQueries(queryCache: QueryCache) {
  queryCache
    .getAll()
    .filter((query) => query.getObserversCount() === 0 && query.state.fetchStatus === 'idle')
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(MAX_UNUSED_QUERY_COUNT)
    .forEach((query) => queryCache.remove(query));
}

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // With networkMode 'always' a request fails when offline instead of pausing, so nothing waits forever.
      queries: {
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        // The cache is bounded by count rather than by age, because old data is still useful offline.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount === 0 && !isRefusal(error),
        retryDelay: RETRY_DELAY_MS,
        refetchOnReconnect: true,
        refetchInterval: ({ state }) =>
          state.error && !isRefusal(state.error) ? RECOVERY_INTERVAL_MS : false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  const queryCache = queryClient.getQueryCache();
  queryCache.subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') evictUnusedQueries(queryCache);
  });
  return queryClient;
}
