import { queryOptions, replaceEqualDeep, useQuery, useQueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import { useApiClient } from '@/api/api-client-context';
import type { WatchlistItem, WatchlistResponse } from '@/api/types';
import { useSession } from '@/features/auth/session-context';
import { defineStoredValue, useStoredValue, useStoredValueHandle } from '@/storage/stored-value';

import { applyEdits, watchlistEditSchema, type WatchlistEdit } from './edits';

export const WATCHLIST_QUERY_KEY = ['watchlist'] as const;

/** The edits that the server has not confirmed, oldest first. */
export const EDIT_QUEUE = defineStoredValue({
  name: 'watchlistEdits',
  scope: 'account',
  schema: z.array(watchlistEditSchema),
  defaultValue: [],
});

/** The server's list with the queued edits applied. */
export interface Watchlist {
  items: WatchlistItem[];
  limit: number;
}

function buildWatchlist(response: WatchlistResponse | undefined, edits: WatchlistEdit[]): Watchlist {
  // Until the list has loaded, only the server can enforce the limit.
  const { items, limit } = response ?? { items: [], limit: Infinity };
  return { items: applyEdits(items, edits, limit), limit };
}

/** The default structural sharing matches rows by index, so a removal would re-render every row below it. */
function reuseUnchangedItems(
  previous: WatchlistResponse | undefined,
  next: WatchlistResponse,
): WatchlistResponse {
  const previousItems = new Map(previous?.items.map((item) => [item.assetId, item]));
  return {
    ...next,
    items: next.items.map((item) => replaceEqualDeep(previousItems.get(item.assetId), item)),
  };
}

export function getWatchlistQueryOptions(apiClient: AxiosInstance) {
  return queryOptions({
    queryKey: WATCHLIST_QUERY_KEY,
    queryFn: async ({ signal }) => (await apiClient.get<WatchlistResponse>('/watchlist', { signal })).data,
    structuralSharing: (previous, next) =>
      reuseUnchangedItems(previous as WatchlistResponse | undefined, next as WatchlistResponse),
  });
}

export function useWatchlist() {
  const { userId } = useSession();
  const query = useQuery({ ...getWatchlistQueryOptions(useApiClient()), enabled: userId !== null });
  const [edits] = useStoredValue(EDIT_QUEUE);
  return { query, edits, watchlist: buildWatchlist(query.data, edits) };
}

/** Returns a function that reads the current watchlist, for event handlers that must not re-render with it. */
export function useWatchlistReader(): () => Watchlist {
  const queryClient = useQueryClient();
  const editQueue = useStoredValueHandle(EDIT_QUEUE);
  return () => buildWatchlist(queryClient.getQueryData(WATCHLIST_QUERY_KEY), editQueue.get());
}
