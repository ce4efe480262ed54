import { buildAccount, buildAssetDetail, buildMarket, buildMarketIndex, buildToken } from './builders';

export const AUTHORIZATION_CODE = 'authorization-code';
export const SIGN_IN_URL = 'https://api.invalid/auth/sign-in';

/** One market with one asset, and a free account with an empty watchlist and inbox. */
export function createDefaultResponses() {
  return {
    'GET /markets': { body: [buildMarket()] },
    'GET /markets/US/index': { body: buildMarketIndex() },
    'GET /search': { body: [] },
    'GET /assets/asset-aapl': { body: buildAssetDetail() },
    'GET /watchlist': { body: { version: 0, limit: 5, items: [] } },
    'GET /alerts': { body: { items: [], nextCursor: null, unreadCount: 0 } },
    'PUT /devices': { status: 204 },
    'GET /account': { body: buildAccount() },
    'POST /auth/start': { body: { signInUrl: SIGN_IN_URL } },
    'POST /auth/callback': ({ body }) =>
      body.code === AUTHORIZATION_CODE
        ? { body: { token: buildToken() } }
        : { status: 401, body: { code: 'invalid_code', detail: 'The code is unknown or has expired.' } },
    'POST /auth/signout': { status: 204 },
  };
}
