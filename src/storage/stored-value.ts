import { useMemo, useSyncExternalStore } from 'react';

import { useSession } from '@/features/auth/session-context';
import { useAppRuntime } from '@/startup/app-runtime-context';

import type { StoredValue, StoredValueDefinition } from './local-store';

/** Declares a value kept on the phone. Call it at module level; the value's type is inferred from `schema`. */
export function defineStoredValue<T>(
  definition: Omit<StoredValueDefinition<T>, 'defaultValue'> & { defaultValue: NoInfer<T> },
): StoredValueDefinition<T> {
  return definition;
}

/** Returns accessors bound to the current account, without re-rendering when the value changes. */
export function useStoredValueHandle<T>(definition: StoredValueDefinition<T>): StoredValue<T> {
  const { localStore } = useAppRuntime();
  const { userId } = useSession();
  return useMemo(() => localStore.open(definition, userId), [localStore, definition, userId]);
}

/** Like `useState`, for a value kept on the phone. The stored value is available on the first render. */
export function useStoredValue<T>(definition: StoredValueDefinition<T>): [T, StoredValue<T>['set']] {
  const { get, set, subscribe } = useStoredValueHandle(definition);
  return [useSyncExternalStore(subscribe, get), set];
}
