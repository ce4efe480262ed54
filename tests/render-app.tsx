import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';
import { Slot } from 'expo-router';
import { act, cleanup, renderRouter, waitFor } from 'expo-router/testing-library';
import type { ReactElement } from 'react';

import { ToastProvider } from '@/components/ui/toast';
import { INSTALL_MARKER } from '@/features/auth/session-store';
import { DISCLAIMER_ACCEPTED_AT } from '@/features/onboarding/disclaimer-acceptance';
import type { Services } from '@/services/context';
import { AppProviders } from '@/startup/app-providers';
import { restoreAppRuntime, type AppRuntime } from '@/startup/app-runtime';
import { buildStorageKey, type StoredValueDefinition } from '@/storage/local-store';

import { buildToken } from './builders';
import { clearQueryTimers } from './query-timers';
import { createTestServices } from './services';

export const ACCEPTED_AT = '2026-01-02T08:59:00.000Z';

interface RenderOptions {
  /** Starts with a stored session for USER_ID. `GET /account` decides the tier. */
  isSignedIn?: boolean;
  isFirstLaunch?: boolean;
  services?: Partial<Services>;
}

type Routes = Parameters<typeof renderRouter>[0];

let runningQueryClient: QueryClient | undefined;

/** Writes a value to the phone's storage; call it before rendering. */
export function seedStoredValue<T>(definition: StoredValueDefinition<T>, value: T, userId?: string) {
  return AsyncStorage.setItem(buildStorageKey(definition, userId), JSON.stringify(value));
}

/** Ends the app as a process kill does: no request is retried and no delayed cache write happens. */
async function killApp() {
  cleanup();
  await runningQueryClient?.cancelQueries();
  clearQueryTimers();
}

afterEach(() => {
  // A mutation that settles late would otherwise persist this test's queries into the next test's storage.
  runningQueryClient?.clear();
  return killApp();
});

async function launchApp(routes: Routes, initialUrl: string, services: Services) {
  const runtime = await restoreAppRuntime(services);
  runningQueryClient = runtime.queryClient;
  const view = renderRouter(routes, {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders services={services} runtime={runtime}>
        {children}
      </AppProviders>
    ),
  });
  // Reanimated needs its first frame. renderRouter's fake timers would then expire findBy* before a response.
  act(() => jest.runOnlyPendingTimers());
  jest.useRealTimers();
  // Lets the effects that await a service, such as the push token, settle inside act().
  await act(async () => {});

  return {
    getPathname: view.getPathname,
    getSearchParams: view.getSearchParams,
    services,
    ...runtime,
    /** A cold start with the same storage, token store and services. */
    async restartApp(url = '/') {
      await killApp();
      return launchApp(routes, url, services);
    },
  };
}

/** Renders `routes`, a directory or a map from file name to component, inside the app's providers. */
export async function renderRoutes(routes: Routes, initialUrl = '/', options: RenderOptions = {}) {
  const services = createTestServices(options.services);
  if (!options.isFirstLaunch) {
    await seedStoredValue(INSTALL_MARKER, true);
    await seedStoredValue(DISCLAIMER_ACCEPTED_AT, ACCEPTED_AT);
  }
  if (options.isSignedIn) await services.tokenStore.setItem('sessionToken', buildToken());
  return launchApp(routes, initialUrl, services);
}

/** Renders the whole app against the stub server. */
export function renderApp(initialUrl = '/', options: RenderOptions = {}) {
  return renderRoutes('./src/app', initialUrl, options);
}

/** Renders one element as the only route. */
export function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  const Layout = () => (
    <ToastProvider>
      <Slot />
    </ToastProvider>
  );
  return renderRoutes({ _layout: Layout, index: () => element }, '/', options);
}

/** Waits until no query is fetching and no mutation is pending. */
export function waitUntilIdle({ queryClient }: Pick<AppRuntime, 'queryClient'>) {
  return waitFor(() => expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0));
}
