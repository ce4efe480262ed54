import { Platform } from 'react-native';

import { requireAppStoreModule, requirePlayStoreModule } from '../../modules/store-billing';

import { createAppStoreBilling } from './app-store-billing';
import type { Billing } from './billing';
import { createPlayStoreBilling } from './play-store-billing';

/** Returns `Billing` on StoreKit 2 or Play Billing. The native module is not part of Expo Go. */
export function createStoreBilling(): Billing {
  return Platform.OS === 'ios'
    ? createAppStoreBilling(requireAppStoreModule())
    : createPlayStoreBilling(requirePlayStoreModule());
}
