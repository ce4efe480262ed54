import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { createApiClient } from '@/api/api-client';
import { restorePersistedCache } from '@/api/persisted-cache';
import { createQueryClient } from '@/api/query-client';
import { restoreSessionStore, type SessionStore } from '@/features/auth/session-store';
import type { Services } from '@/services/context';
import { loadLocalStore, type LocalStore } from '@/storage/local-store';

/** The objects that live as long as the app does. */
export interface AppRuntime {
  localStore: LocalStore;
  sessionStore: SessionStore;
  apiClient: AxiosInstance;
  queryClient: QueryClient;
}

/** Restores the stored values, the session and the query cache from the phone. Makes no network request. */
export async function restoreAppRuntime({ apiUrl, tokenStore }: Services): Promise<AppRuntime> {
  const localStore = await loadLocalStore();
  const sessionStore = await restoreSessionStore(tokenStore, localStore);
  const getUserId = () => sessionStore.getSession()?.userId ?? null;
  const getToken = () => sessionStore.getSession()?.token ?? null;

  const apiClient = createApiClient(apiUrl, { getToken, expire: sessionStore.expire });
  const queryClient = createQueryClient();
  const persistedCache = await restorePersistedCache(queryClient, getUserId());
  // This listener is registered before any component's, so no render pairs one account with another's data.
  sessionStore.subscribe(() => void persistedCache.resetForAccount(getUserId()));

  return { localStore, sessionStore, apiClient, queryClient };
}
