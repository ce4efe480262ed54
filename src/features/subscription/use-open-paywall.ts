import { router } from 'expo-router';

export type PaywallReason = 'watchlist_limit' | 'rationale' | 'history' | 'ads' | 'upgrade';

function openPaywall(reason: PaywallReason): void {
  // Unlike `push`, `navigate` opens a single sheet after a double tap.
  router.navigate({ pathname: '/paywall', params: { reason } });
}

export function useOpenPaywall(): (reason: PaywallReason) => void {
  return openPaywall;
}
