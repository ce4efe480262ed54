import { useSyncExternalStore } from 'react';

import { useAppRuntime } from '@/startup/app-runtime-context';

import type { SessionStore } from './session-store';

interface SessionControls extends Pick<SessionStore, 'signIn' | 'signOut'> {
  /** Null for a guest. */
  userId: string | null;
}

export function useSession(): SessionControls {
  const { getSession, subscribe, signIn, signOut } = useAppRuntime().sessionStore;
  const session = useSyncExternalStore(subscribe, getSession);
  return { userId: session?.userId ?? null, signIn, signOut };
}
