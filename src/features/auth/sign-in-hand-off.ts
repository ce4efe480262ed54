import type { AxiosInstance } from 'axios';
import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { z } from 'zod';

import type {
  SignInCallbackRequest,
  SignInStartRequest,
  SignInStartResponse,
  TokenResponse,
} from '@/api/types';
import type { StoredValue } from '@/storage/local-store';
import { defineStoredValue } from '@/storage/stored-value';
import { colors } from '@/theme/colors';

import { deriveCodeChallenge, generateSecret } from './pkce';

const pendingSignInSchema = z.object({ state: z.string(), codeVerifier: z.string() }).nullable();

type PendingSignIn = StoredValue<z.infer<typeof pendingSignInSchema>>;

/** Stays until its code is exchanged or a new hand-off starts. The server enforces the expiry. */
export const PENDING_SIGN_IN = defineStoredValue({
  name: 'pendingSignIn',
  scope: 'untilSignOut',
  schema: pendingSignInSchema,
  defaultValue: null,
});

const callbackParamsSchema = z.object({ code: z.string().min(1), state: z.string().min(1) });

export type CallbackParams = z.infer<typeof callbackParamsSchema>;

export class StateMismatchError extends Error {
  constructor() {
    super('The callback parameter "state" does not match the pending sign-in.');
  }
}

/**
 * Opens the hosted sign-in page. Returns null when the browser closes without a redirect; on Android that
 * also happens when the user switches apps, and the callback link can still arrive later.
 */
export async function openSignInPage(
  apiClient: AxiosInstance,
  pendingSignIn: PendingSignIn,
): Promise<CallbackParams | null> {
  const state = generateSecret();
  const codeVerifier = generateSecret();
  const redirectUri = Linking.createURL('auth/callback');
  const request: SignInStartRequest = {
    redirectUri,
    state,
    codeChallenge: await deriveCodeChallenge(codeVerifier),
  };
  const { data } = await apiClient.post<SignInStartResponse>('/auth/start', request);

  await pendingSignIn.set({ state, codeVerifier });
  const result = await WebBrowser.openAuthSessionAsync(data.signInUrl, redirectUri, {
    preferEphemeralSession: true,
    toolbarColor: colors.background,
  });
  if (result.type !== 'success') return null;
  return callbackParamsSchema.parse(Object.fromEntries(new URL(result.url).searchParams));
}

/** Exchanges the authorization code for a session token. */
export async function exchangeCode(
  apiClient: AxiosInstance,
  pendingSignIn: PendingSignIn,
  { code, state }: CallbackParams,
): Promise<string> {
  const pending = pendingSignIn.get();
  if (pending?.state !== state) throw new StateMismatchError();

  const request: SignInCallbackRequest = { code, codeVerifier: pending.codeVerifier };
  const { data } = await apiClient.post<TokenResponse>('/auth/callback', request);
  await pendingSignIn.set(null);
  return data.token;
}
