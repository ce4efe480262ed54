import Constants from 'expo-constants';
import { z } from 'zod';

import { PlusBanner } from '@/features/subscription/plus-banner';

import type { Services } from './context';
import { createNativePush } from './native-push';
import { secureTokenStore } from './secure-token-store';
import { createStoreBilling } from './store-billing';

const extraSchema = z.object({ apiUrl: z.string() });

export function createProductionServices(): Services {
  return {
    apiUrl: extraSchema.parse(Constants.expoConfig?.extra).apiUrl,
    tokenStore: secureTokenStore,
    push: createNativePush(),
    billing: createStoreBilling(),
    AdBanner: PlusBanner,
  };
}
