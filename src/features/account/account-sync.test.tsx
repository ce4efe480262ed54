import { buildAccount } from '@tests/builders';
import { renderProbeApp } from '@tests/probe-routes';
import { readPersistedCache, waitUntilPersisted } from '@tests/storage';
import { createDeferredResponse, setOnline, stubServer } from '@tests/stub-server';
import { act, screen, waitFor } from '@testing-library/react-native';

import { ACCOUNT_QUERY_KEY } from './use-account';

async function renderWithTier(tier) {
  stubServer.setResponse('GET /account', { body: buildAccount({ tier }) });
  stubServer.setResponse('GET /probe', { body: { text: `${tier} content` } });
  const { queryClient } = await renderProbeApp('/', { isSignedIn: true });
  await waitUntilPersisted(`${tier} content`);
  return (nextTier) =>
    act(() => queryClient.setQueryData(ACCOUNT_QUERY_KEY, buildAccount({ tier: nextTier })));
}

test('an upgrade refetches what is on screen', async () => {
  const setTier = await renderWithTier('free');
  stubServer.setResponse('GET /probe', { body: { text: 'subscriber content' } });

  setTier('subscriber');

  expect(await screen.findByText('subscriber content')).toBeOnTheScreen();
});

test('a lapse drops locked content even when it cannot be refetched', async () => {
  const setTier = await renderWithTier('subscriber');
  setOnline(false);

  setTier('free');

  await screen.findByText('error');
  await waitFor(async () => expect(await readPersistedCache()).not.toContain('subscriber content'));
});

test.each([
  ['a free account', { body: buildAccount() }],
  ['an account that has not loaded', { status: 503 }],
])('an upgrade of %s replaces a request that is still in flight', async (_description, accountResponse) => {
  stubServer.setResponse('GET /account', accountResponse);
  const firstResponse = createDeferredResponse();
  stubServer.setResponse('GET /probe', firstResponse.respond);
  const { queryClient } = await renderProbeApp('/', { isSignedIn: true });
  await waitFor(() => expect(queryClient.getQueryState(ACCOUNT_QUERY_KEY).status).not.toBe('pending'));
  await waitFor(() => expect(stubServer.getRequests('GET /probe')).toHaveLength(1));
  stubServer.setResponse('GET /probe', { body: { text: 'subscriber content' } });

  act(() => queryClient.setQueryData(ACCOUNT_QUERY_KEY, buildAccount({ tier: 'subscriber' })));
  firstResponse.resolve({ body: { text: 'free content' } });

  expect(await screen.findByText('subscriber content')).toBeOnTheScreen();
});
