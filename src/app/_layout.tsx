import type { ErrorBoundaryProps } from 'expo-router';

import { ToastProvider } from '@/components/ui/toast';
import { AccountSync } from '@/features/account/account-sync';
import { PushListener } from '@/features/alerts/push-listener';
import { SessionSync } from '@/features/auth/session-sync';
import { DisclaimerGuard } from '@/features/onboarding/disclaimer-guard';
import { RenderErrorScreen } from '@/features/recovery/render-error-screen';
import { PurchaseSync } from '@/features/subscription/purchase-sync';
import { WatchlistProvider } from '@/features/watchlist/watchlist-provider';
import { RootStack } from '@/startup/root-stack';

// Keeps the tabs beneath a screen that a link or a push opens on a cold start.
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return <RenderErrorScreen retry={retry} />;
}

export default function RootLayout() {
  return (
    <DisclaimerGuard>
      <ToastProvider>
        <WatchlistProvider>
          <RootStack />
        </WatchlistProvider>
        <PushListener />
        <SessionSync />
        <AccountSync />
        <PurchaseSync />
      </ToastProvider>
    </DisclaimerGuard>
  );
}
