import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  removeOldestQuery,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { isContentQuery } from './background-task';

export const CACHE_STORAGE_KEY = 'queryCache';
// Android cannot read an AsyncStorage entry over 2 MB. The margin covers multi-byte characters.
export const MAX_CACHE_LENGTH = 1_500_000;
const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60 * 1000;

export interface PersistedCache {
  /** Drops every mutation and every query's data, in memory and on disk, and assigns the cache to `userId`. */
  resetForAccount: (userId: string | null) => Promise<void>;
}

function serializeCache(client: PersistedClient): string {
  // Errors are left out because an axios error contains the bearer token. `isInvalidated` makes a restored
  // query refetch on first use.
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureCount: 0,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  }));
  const json = JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
  if (json.length > MAX_CACHE_LENGTH) {
    throw new RangeError(`The query cache is too large: length=${json.length}, limit=${MAX_CACHE_LENGTH}`);
  }
  return json;
}

/** Restores the queries that this app version saved for `userId`, then saves every later change. */
export async function restorePersistedCache(
  queryClient: QueryClient,
  userId: string | null,
): Promise<PersistedCache> {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: CACHE_STORAGE_KEY,
    serialize: serializeCache,
    retry: removeOldestQuery,
  });
  const buildOptions = (ownerId: string | null) => ({
    queryClient,
    persister,
    buster: `${Constants.expoConfig?.version}:${ownerId ?? 'guest'}`,
  });
  const startSaving = (ownerId: string | null) =>
    persistQueryClientSubscribe({
      ...buildOptions(ownerId),
      // The default saves successful queries only, so one failed refresh would erase a screen's data.
      dehydrateOptions: {
        shouldDehydrateQuery: (query) => isContentQuery(query) && query.state.data !== undefined,
      },
    });

  // The library deletes an unreadable cache before it rejects, and the app then starts with an empty one.
  await persistQueryClientRestore({ ...buildOptions(userId), maxAge: MAX_CACHE_AGE_MS }).catch(() => {});
  let stopSaving = startSaving(userId);

  return {
    async resetForAccount(nextUserId) {
      stopSaving();
      // `resetQueries` would also refetch, before React has disabled the queries that need an account.
      for (const query of queryClient.getQueryCache().getAll()) query.reset();
      // A mutation that waits for its turn would otherwise be sent with the next account's token.
      queryClient.getMutationCache().clear();
      stopSaving = startSaving(nextUserId);
      await persister.removeClient();
    },
  };
}
