import type { Services } from '@/services/context';
import type { TokenStore } from '@/services/token-store';

import { createFakePush } from '../dev/push.fake';
import { createBillingMock } from './billing';
import { stubServer } from './stub-server';

export function createMemoryTokenStore(): TokenStore {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: stubServer.url,
    tokenStore: createMemoryTokenStore(),
    push: createFakePush(),
    billing: createBillingMock(),
    AdBanner: () => null,
    ...overrides,
  };
}
