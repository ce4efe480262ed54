import type { ReactNode } from 'react';

import { useStoredValue } from '@/storage/stored-value';

import { DISCLAIMER_ACCEPTED_AT } from './disclaimer-acceptance';
import { OnboardingScreen } from './onboarding-screen';

/**
 * Shows Onboarding instead of `children` until the disclaimer is accepted. Onboarding is not a route, so the
 * router keeps the target of a deep link and opens it once the navigator mounts.
 */
export function DisclaimerGuard({ children }: { children: ReactNode }) {
  const [acceptedAt, setAcceptedAt] = useStoredValue(DISCLAIMER_ACCEPTED_AT);
  if (acceptedAt !== null) return children;
  return <OnboardingScreen onAccept={() => void setAcceptedAt(new Date().toISOString())} />;
}
