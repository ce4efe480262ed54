import '@expo/metro-runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { Root } from '@/root';
import type { Services } from '@/services/context';

import { AdPlaceholder } from './ad-placeholder';
import { getDevApiUrl } from './api-url';
import { createFakeBilling } from './billing.fake';
import { DemoMark } from './demo-mark';
import { PushBanner } from './push-banner';
import { createFakePush } from './push.fake';

const push = createFakePush();
const billing = createFakeBilling();
const services: Services = {
  apiUrl: getDevApiUrl(),
  // A browser has no secure store, and the dev server's tokens protect nothing.
  tokenStore: AsyncStorage,
  push,
  billing,
  AdBanner: AdPlaceholder,
};

registerRootComponent(() => (
  <>
    <Root services={services} banner={<DemoMark push={push} billing={billing} />} />
    <PushBanner push={push} apiUrl={services.apiUrl} />
  </>
));
