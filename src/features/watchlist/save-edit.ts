import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { getErrorCode, getErrorStatus } from '@/api/errors';
import type { WatchlistResponse, WatchlistUpdate } from '@/api/types';

import { applyEdit, type WatchlistEdit } from './edits';
import { getWatchlistQueryOptions } from './use-watchlist';

const REFUSAL_STATUSES = [403, 422];

interface SaveContext {
  apiClient: AxiosInstance;
  queryClient: QueryClient;
  signal: AbortSignal;
}

function buildUpdate(baseList: WatchlistResponse, edit: WatchlistEdit): WatchlistUpdate {
  const items = applyEdit(baseList.items, edit).map(({ assetId, alertOn }) => ({ assetId, alertOn }));
  return { version: baseList.version, items };
}

/** Saves `edit` on the cached list, or on the newest one after a 409, and caches the server's response. */
export async function saveEdit(edit: WatchlistEdit, context: SaveContext): Promise<void> {
  const { apiClient, queryClient, signal } = context;
  const options = getWatchlistQueryOptions(apiClient);
  const putEdit = (baseList: WatchlistResponse) =>
    apiClient.put<WatchlistResponse>('/watchlist', buildUpdate(baseList, edit), { signal });

  const cachedList = await queryClient.query({ ...options, staleTime: 'static' });
  const response = await putEdit(cachedList).catch(async (error: unknown) => {
    if (getErrorCode(error) !== 'stale_version') throw error;
    return putEdit(await queryClient.query({ ...options, staleTime: 0 }));
  });
  // A GET that is still in flight may carry the list from before this edit.
  await queryClient.cancelQueries({ queryKey: options.queryKey });
  queryClient.setQueryData(options.queryKey, response.data);
}

/** Returns the API's error code if it refused the edit itself. After any other failure the edit stays queued. */
export function getRefusalCode(error: unknown): string | undefined {
  return REFUSAL_STATUSES.includes(getErrorStatus(error) ?? 0) ? getErrorCode(error) : undefined;
}
