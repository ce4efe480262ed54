import axios from 'axios';

import { buildAuthorizationHeader, REQUEST_TIMEOUT_MS } from '@/api/api-client';
import { isRefusal } from '@/api/errors';
import type { TokenStore } from '@/services/token-store';

// A JWT contains no space.
const SEPARATOR = ' ';

async function readSignedOutTokens(tokenStore: TokenStore): Promise<string[]> {
  const storedTokens = await tokenStore.getItem('signedOutTokens');
  return storedTokens ? storedTokens.split(SEPARATOR) : [];
}

/** Keeps `token` until the server has revoked its session, which also stops its pushes. */
export async function queueSignedOutToken(tokenStore: TokenStore, token: string): Promise<void> {
  const tokens = await readSignedOutTokens(tokenStore);
  await tokenStore.setItem('signedOutTokens', [...tokens, token].join(SEPARATOR));
}

async function dequeueSignedOutToken(tokenStore: TokenStore, token: string) {
  const tokens = (await readSignedOutTokens(tokenStore)).filter((queuedToken) => queuedToken !== token);
  if (tokens.length === 0) await tokenStore.removeItem('signedOutTokens');
  else await tokenStore.setItem('signedOutTokens', tokens.join(SEPARATOR));
}

/** Revokes every queued session and returns their count. Rejects when the server cannot be reached. */
export async function revokeSignedOutTokens(tokenStore: TokenStore, apiUrl: string): Promise<number> {
  const tokens = await readSignedOutTokens(tokenStore);
  for (const token of tokens) {
    try {
      // The shared client would send the current session's token.
      await axios.post(`${apiUrl}/auth/signout`, undefined, {
        headers: { Authorization: buildAuthorizationHeader(token) },
        timeout: REQUEST_TIMEOUT_MS,
      });
    } catch (error) {
      // A refusal means that the session has already ended.
      if (!isRefusal(error)) throw error;
    }
    await dequeueSignedOutToken(tokenStore, token);
  }
  return tokens.length;
}
