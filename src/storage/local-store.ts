import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/**
 * - `device`: shared by every account and never cleared.
 * - `untilSignOut`: shared by the guest and the account that signs in; cleared by sign-out, kept after a 401.
 * - `account`: visible to one account only; cleared by its own sign-out, kept after a 401.
 */
export type StorageScope = 'device' | 'untilSignOut' | 'account';

export interface StoredValueDefinition<T> {
  name: string;
  scope: StorageScope;
  schema: z.ZodType<T>;
  /** Returned while nothing is stored, or when the stored JSON does not match `schema`. */
  defaultValue: T;
}

export interface StoredValue<T> {
  get: () => T;
  /** Takes effect synchronously; the promise resolves once the value is on disk. */
  set: (update: T | ((currentValue: T) => T)) => Promise<void>;
  subscribe: (listener: () => void) => () => void;
}

export interface LocalStore {
  open: <T>(definition: StoredValueDefinition<T>, userId?: string | null) => StoredValue<T>;
  /** Deletes the `untilSignOut` values and the `account` values of `userId`. */
  clearOnSignOut: (userId: string | null) => Promise<void>;
}

const KEY_PREFIX = 'value:';

function buildScopePrefix(scope: StorageScope, userId?: string | null): string {
  const owner = scope === 'account' ? `${userId ?? 'guest'}:` : '';
  return `${KEY_PREFIX}${scope}:${owner}`;
}

export function buildStorageKey<T>({ name, scope }: StoredValueDefinition<T>, userId?: string | null) {
  return buildScopePrefix(scope, userId) + name;
}

function parseValue<T>(
  { schema, defaultValue }: StoredValueDefinition<T>,
  json: string | null | undefined,
): T {
  if (!json) return defaultValue;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return defaultValue;
  }
}

/** Reads every stored value into memory once, so that later reads are synchronous. */
export async function loadLocalStore(): Promise<LocalStore> {
  const storedKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const jsonByKey = new Map(await AsyncStorage.multiGet(storedKeys));
  const valueByKey = new Map<string, unknown>();
  const listeners = new Set<() => void>();
  const notifyListeners = () => listeners.forEach((listener) => listener());

  function subscribe(listener: () => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  function open<T>(definition: StoredValueDefinition<T>, userId?: string | null): StoredValue<T> {
    const key = buildStorageKey(definition, userId);

    function get() {
      if (!valueByKey.has(key)) valueByKey.set(key, parseValue(definition, jsonByKey.get(key)));
      return valueByKey.get(key) as T;
    }

    function set(update: T | ((currentValue: T) => T)) {
      const value = update instanceof Function ? update(get()) : update;
      const json = JSON.stringify(value);
      valueByKey.set(key, value);
      jsonByKey.set(key, json);
      notifyListeners();
      return AsyncStorage.setItem(key, json);
    }

    return { get, set, subscribe };
  }

  async function clearOnSignOut(userId: string | null) {
    const prefixes = [buildScopePrefix('untilSignOut'), buildScopePrefix('account', userId)];
    const keys = [...jsonByKey.keys()].filter((key) => prefixes.some((prefix) => key.startsWith(prefix)));
    for (const key of keys) {
      jsonByKey.delete(key);
      valueByKey.delete(key);
    }
    notifyListeners();
    await AsyncStorage.multiRemove(keys);
  }

  return { open, clearOnSignOut };
}
