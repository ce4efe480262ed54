import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useReportConnectivity } from '@/api/connectivity';
import { PostSignInActionProvider } from '@/features/auth/post-sign-in-action';
import { ServicesContext, type Services } from '@/services/context';

import type { AppRuntime } from './app-runtime';
import { AppRuntimeContext } from './app-runtime-context';

interface AppProvidersProps {
  services: Services;
  runtime: AppRuntime;
  children: ReactNode;
}

export function AppProviders({ services, runtime, children }: AppProvidersProps) {
  const { queryClient, sessionStore } = runtime;
  const session = useSyncExternalStore(sessionStore.subscribe, sessionStore.getSession);
  useReportConnectivity();

  // A session change empties the cache. This effect runs after the children's, so every query's `enabled`
  // option already reflects the new session.
  useEffect(() => {
    void queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false });
  }, [queryClient, session]);

  return (
    <ServicesContext value={services}>
      <AppRuntimeContext value={runtime}>
        <QueryClientProvider client={queryClient}>
          <PostSignInActionProvider>
            <GestureHandlerRootView>{children}</GestureHandlerRootView>
          </PostSignInActionProvider>
        </QueryClientProvider>
      </AppRuntimeContext>
    </ServicesContext>
  );
}
