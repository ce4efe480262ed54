import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { BACKGROUND_TASK_META } from '@/api/background-task';
import { useServices } from '@/services/context';
import { useAppRuntime } from '@/startup/app-runtime-context';

import { useOpenSignIn } from './sign-in-origin';
import { revokeSignedOutTokens } from './signed-out-tokens';

function useOpenSignInOnExpiry() {
  const { sessionStore } = useAppRuntime();
  const openSignIn = useOpenSignIn();
  const handleExpiry = useEffectEvent(() => openSignIn({ type: 'expired' }));

  useEffect(
    () =>
      sessionStore.subscribe((event) => {
        if (event === 'expired') handleExpiry();
      }),
    [sessionStore],
  );
}

/** As a query, this runs at launch, after a sign-out, on reconnect, on foreground and while it keeps failing. */
function useRevokeSignedOutTokens() {
  const { apiUrl, tokenStore } = useServices();
  useQuery({
    queryKey: ['signedOutTokens'],
    queryFn: () => revokeSignedOutTokens(tokenStore, apiUrl),
    meta: BACKGROUND_TASK_META,
  });
}

export function SessionSync() {
  useOpenSignInOnExpiry();
  useRevokeSignedOutTokens();
  return null;
}
