import { createContext, use, type ComponentType } from 'react';

import type { Billing } from './billing';
import type { Push } from './push';
import type { TokenStore } from './token-store';

/** The app's external dependencies. An entry point builds them and passes them to `Root`. */
export interface Services {
  apiUrl: string;
  tokenStore: TokenStore;
  push: Push;
  billing: Billing;
  AdBanner: ComponentType;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider.');
  return services;
}
