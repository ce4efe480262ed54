import { router, useLocalSearchParams } from 'expo-router';
import * as WebBrowser from 'expo-web-browser';
import { useEffect } from 'react';

import type { CallbackParams } from './sign-in-hand-off';

/** Passes the redirect's parameters to the Sign-in screen, which it opens after a cold start. */
export function SignInCallback() {
  const { code, state } = useLocalSearchParams<Partial<CallbackParams>>();

  useEffect(() => {
    // In a browser this route loads in a popup, and the window that opened it performs the exchange.
    if (WebBrowser.maybeCompleteAuthSession().type === 'success') return;
    router.dismissTo({ pathname: '/sign-in', params: { code, state } });
  }, [code, state]);

  return null;
}
