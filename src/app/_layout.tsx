import type { ErrorBoundaryProps } from 'expo-router';

import { ToastProvider } from '@/components/ui/toast';
import { AccountSync } from '@/features/account/account-sync';
import { SessionSync } from '@/features/auth/session-sync';
import { DisclaimerGuard } from '@/features/onboarding/disclaimer-guard';
import { RenderErrorScreen } from '@/features/recovery/render-error-screen';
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
        <RootStack />
        <SessionSync />
        <AccountSync />
      </ToastProvider>
    </DisclaimerGuard>
  );
}
