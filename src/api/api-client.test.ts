import { stubServer } from '@tests/stub-server';
import { isCancel } from 'axios';

import { createApiClient } from './api-client';
import { getErrorCode, getErrorStatus } from './errors';

function createClient(token: string | null) {
  const session = { token, getToken: () => session.token, expire: jest.fn() };
  const apiClient = createApiClient(stubServer.url, session);
  return { session, apiClient, getError: (path) => apiClient.get(path).then(null, (error) => error) };
}

test.each([
  ['token-1', 'token-1'],
  [null, undefined],
])('with the session token %s the request carries %s', async (token, expectedToken) => {
  await createClient(token).apiClient.get('/markets');

  expect(stubServer.getRequests('GET /markets')[0].token).toBe(expectedToken);
});

test('requests time out after 10 seconds', () => {
  expect(createClient(null).apiClient.defaults.timeout).toBe(10_000);
});

test('a 401 for the current token ends the session', async () => {
  const { session, getError } = createClient('token-1');
  stubServer.expireToken('token-1');

  await getError('/markets');

  expect(session.expire).toHaveBeenCalledTimes(1);
});

test('a late 401 for an older token does not end the newer session', async () => {
  const { session, getError } = createClient('token-1');
  stubServer.expireToken('token-1');

  const request = getError('/markets');
  session.token = 'token-2';
  await request;

  expect(session.expire).not.toHaveBeenCalled();
});

test('a 401 for a guest ends no session', async () => {
  const { session, getError } = createClient(null);
  stubServer.setResponse('GET /account', { status: 401 });

  await getError('/account');

  expect(session.expire).not.toHaveBeenCalled();
});

test('a late response for an older token is discarded', async () => {
  const { session, getError } = createClient('token-1');

  const request = getError('/account');
  session.token = null;

  expect(isCancel(await request)).toBe(true);
});

test("an error exposes the response's status and code", async () => {
  stubServer.setResponse('GET /watchlist', { status: 409, body: { code: 'stale_version', detail: '' } });

  const error = await createClient(null).getError('/watchlist');

  expect([getErrorStatus(error), getErrorCode(error)]).toEqual([409, 'stale_version']);
});
