import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { CACHE_STORAGE_KEY } from '@/api/persisted-cache';

export async function readPersistedCache() {
  return (await AsyncStorage.getItem(CACHE_STORAGE_KEY)) ?? '';
}

/** Cache writes are throttled, so call this before `restartApp`. */
export function waitUntilPersisted(text: string) {
  return waitFor(async () => expect(await readPersistedCache()).toContain(text));
}
