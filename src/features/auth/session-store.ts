import { jwtDecode } from 'jwt-decode';
import { z } from 'zod';

import type { TokenStore } from '@/services/token-store';
import type { LocalStore, StoredValueDefinition } from '@/storage/local-store';

import { queueSignedOutToken } from './signed-out-tokens';

export interface Session {
  token: string;
  userId: string;
}

export type SessionEvent = 'signedIn' | 'signedOut' | 'expired';

export interface SessionStore {
  getSession: () => Session | null;
  subscribe: (listener: (event: SessionEvent) => void) => () => void;
  signIn: (token: string) => Promise<void>;
  /** Clears the account's data from the phone without waiting for the server, which is told afterwards. */
  signOut: () => Promise<void>;
  /** Ends a session that the server no longer accepts. Stored values, such as queued edits, are kept. */
  expire: () => Promise<void>;
}

export const INSTALL_MARKER: StoredValueDefinition<boolean> = {
  name: 'installMarker',
  scope: 'device',
  schema: z.boolean(),
  defaultValue: false,
};

const claimsSchema = z.object({ sub: z.string() });

function decodeSession(token: string): Session {
  return { token, userId: claimsSchema.parse(jwtDecode(token)).sub };
}

async function readStoredSession(tokenStore: TokenStore, localStore: LocalStore): Promise<Session | null> {
  // The iOS keychain survives an uninstall and ordinary storage does not, so a token without the marker
  // belongs to an earlier installation.
  const installMarker = localStore.open(INSTALL_MARKER);
  if (!installMarker.get()) {
    await tokenStore.removeItem('sessionToken');
    await installMarker.set(true);
  }
  const token = await tokenStore.getItem('sessionToken');
  return token === null ? null : decodeSession(token);
}

export async function restoreSessionStore(
  tokenStore: TokenStore,
  localStore: LocalStore,
): Promise<SessionStore> {
  // A read error is not a sign-out: this launch runs as a guest, and the token stays for the next one.
  let session = await readStoredSession(tokenStore, localStore).catch(() => null);
  const listeners = new Set<(event: SessionEvent) => void>();

  function setSession(nextSession: Session | null, event: SessionEvent) {
    session = nextSession;
    listeners.forEach((listener) => listener(event));
  }

  return {
    getSession: () => session,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async signIn(token) {
      const nextSession = decodeSession(token);
      await tokenStore.setItem('sessionToken', token);
      setSession(nextSession, 'signedIn');
    },
    async signOut() {
      const userId = session?.userId ?? null;
      if (session) await queueSignedOutToken(tokenStore, session.token);
      await tokenStore.removeItem('sessionToken');
      setSession(null, 'signedOut');
      await localStore.clearOnSignOut(userId);
    },
    async expire() {
      setSession(null, 'expired');
      await tokenStore.removeItem('sessionToken');
    },
  };
}
