import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildToken } from '@tests/builders';
import { renderProbeApp } from '@tests/probe-routes';
import { runQueryIntervals } from '@tests/query-timers';
import { waitUntilIdle } from '@tests/render-app';
import { readPersistedCache, waitUntilPersisted } from '@tests/storage';
import { setOnline, stubServer } from '@tests/stub-server';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { CACHE_STORAGE_KEY } from './persisted-cache';

function setProbeText(text: string) {
  stubServer.setResponse('GET /probe', { body: { text } });
}

async function renderCachedApp() {
  setProbeText('cached text');
  const app = await renderProbeApp('/', { isSignedIn: true });
  await waitUntilPersisted('cached text');
  return app;
}

async function renderFailingApp() {
  stubServer.setResponse('GET /probe', { status: 503 });
  await renderProbeApp();
  await screen.findByText('error');
}

describe('after a cold start, cached data shows', () => {
  test('as offline without a network', async () => {
    const app = await renderCachedApp();
    setOnline(false);

    await app.restartApp();

    expect(screen.getByText('cached text')).toBeOnTheScreen();
    expect(screen.getByText('offline')).toBeOnTheScreen();
  });

  test('as offline when the server fails', async () => {
    const app = await renderCachedApp();
    stubServer.setResponse('GET /probe', { status: 500 });

    await app.restartApp();

    await screen.findByText('offline');
    expect(screen.getByText('cached text')).toBeOnTheScreen();
  });

  test('at once when the server is slow', async () => {
    const app = await renderCachedApp();
    stubServer.setResponse('GET /probe', () => new Promise(() => {}));

    await app.restartApp();

    expect(screen.getByText('cached text')).toBeOnTheScreen();
  });
});

describe('after a failed refresh, the saved cache', () => {
  beforeEach(async () => {
    const { queryClient } = await renderCachedApp();
    stubServer.setResponse('GET /probe', { status: 500 });
    await act(() => queryClient.refetchQueries({ queryKey: ['probe'] }));
    await waitUntilPersisted('"errorUpdateCount":1');
  });

  test('still holds the data', async () => {
    expect(await readPersistedCache()).toContain('cached text');
  });

  test('does not hold the token', async () => {
    expect(await readPersistedCache()).not.toContain(buildToken());
  });
});

describe('a failed query recovers', () => {
  test('when the connection returns', async () => {
    await renderFailingApp();
    setOnline(false);
    setProbeText('recovered');

    setOnline(true);

    expect(await screen.findByText('recovered')).toBeOnTheScreen();
  });

  test('when the app returns to the foreground', async () => {
    await renderFailingApp();
    setProbeText('recovered');

    for (const state of ['background', 'active']) {
      act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
    }

    expect(await screen.findByText('recovered')).toBeOnTheScreen();
  });

  test('periodically', async () => {
    await renderFailingApp();
    setProbeText('recovered');

    runQueryIntervals();

    expect(await screen.findByText('recovered')).toBeOnTheScreen();
  });
});

test('a refused request is not repeated', async () => {
  stubServer.setResponse('GET /probe', { status: 403 });
  const app = await renderProbeApp();
  await screen.findByText('error');

  runQueryIntervals();

  await waitUntilIdle(app);
  expect(stubServer.getRequests('GET /probe')).toHaveLength(1);
});

test('signing out removes cached data from the screen and from storage', async () => {
  const { sessionStore } = await renderCachedApp();
  setOnline(false);

  await act(sessionStore.signOut);

  expect(screen.queryByText('cached text')).toBeNull();
  expect(await readPersistedCache()).not.toContain('cached text');
});

test("another account's saved cache is not restored", async () => {
  const app = await renderCachedApp();
  await app.services.tokenStore.setItem('sessionToken', buildToken('user-2'));
  setOnline(false);

  await app.restartApp();

  expect(screen.queryByText('cached text')).toBeNull();
});

test('signing in replaces the data loaded as a guest', async () => {
  stubServer.setResponse('GET /probe', ({ token }) => ({ body: { text: token ? 'member' : 'public' } }));
  const { sessionStore } = await renderProbeApp();
  await screen.findByText('public');

  await act(() => sessionStore.signIn(buildToken()));

  expect(await screen.findByText('member')).toBeOnTheScreen();
});

test('a corrupt saved cache does not prevent the launch', async () => {
  const spies = ['error', 'warn'].map((level) => jest.spyOn(console, level).mockImplementation(() => {}));
  await AsyncStorage.setItem(CACHE_STORAGE_KEY, '{"clientState":');
  setProbeText('loaded');

  await renderProbeApp();

  expect(await screen.findByText('loaded')).toBeOnTheScreen();
  spies.forEach((spy) => spy.mockRestore());
});
