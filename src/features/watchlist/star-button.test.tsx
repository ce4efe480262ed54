import { buildAssetDetail } from '@tests/builders';
import { AUTHORIZATION_CODE } from '@tests/default-responses';
import { renderApp } from '@tests/render-app';
import { stubServer } from '@tests/stub-server';
import { FIVE_TICKERS, serveWatchlist } from '@tests/watchlist-server';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';

import { createFakePush } from '../../../dev/push.fake';
import { WATCHLIST_QUERY_KEY } from './use-watchlist';

const ASSET_PATH = '/asset/asset-aapl';

async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function openAsset(services = {}) {
  const app = await renderApp(ASSET_PATH, { isSignedIn: true, services });
  await waitFor(() => expect(app.queryClient.getQueryData(WATCHLIST_QUERY_KEY)).toBeDefined());
  return app;
}

async function starAsGuestAndSignIn() {
  openAuthSessionAsync.mockImplementation(async () => {
    const { state } = stubServer.getRequests('POST /auth/start')[0].body;
    return { type: 'success', url: `polyvane://auth/callback?code=${AUTHORIZATION_CODE}&state=${state}` };
  });
  const app = await renderApp(ASSET_PATH);
  await pressButton('Add to watchlist');
  await pressButton('Continue with email');
  return app;
}

test('the star fills before the server answers', async () => {
  serveWatchlist([]);
  stubServer.setResponse('PUT /watchlist', () => new Promise(() => {}));
  await openAsset();

  await pressButton('Add to watchlist');

  expect(screen.getByRole('button', { name: 'Remove from watchlist' })).toBeOnTheScreen();
});

test('a star appends the asset on the server', async () => {
  const server = serveWatchlist(['MSFT']);
  await openAsset();

  await pressButton('Add to watchlist');

  await waitFor(() => expect(server.getTickers()).toEqual(['MSFT', 'AAPL']));
});

test('a filled star removes the asset on the server', async () => {
  const server = serveWatchlist(['AAPL', 'MSFT']);
  await openAsset();

  await pressButton('Remove from watchlist');

  await waitFor(() => expect(server.getTickers()).toEqual(['MSFT']));
});

test('the sixth star opens the Paywall and adds nothing', async () => {
  serveWatchlist(FIVE_TICKERS);
  const app = await openAsset();

  await pressButton('Add to watchlist');

  await waitFor(() => expect(app.getPathname()).toBe('/paywall'));
  expect(screen.getByLabelText('Add to watchlist', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a subscriber with 100 assets is told that the list is full', async () => {
  serveWatchlist(
    Array.from({ length: 100 }, (_, index) => `T${index}`),
    100,
  );
  await openAsset();

  await pressButton('Add to watchlist');

  expect(screen.getByText(/Your watchlist is full at 100 assets/)).toBeOnTheScreen();
});

describe("a guest's star", () => {
  test('continues after sign-in', async () => {
    const server = serveWatchlist(['MSFT']);

    await starAsGuestAndSignIn();

    await waitFor(() => expect(server.getTickers()).toEqual(['MSFT', 'AAPL']));
  });

  test('continues when the asset cannot be reloaded after sign-in', async () => {
    const server = serveWatchlist([]);
    stubServer.setResponse('GET /assets/asset-aapl', ({ token }) =>
      token ? { status: 503 } : { body: buildAssetDetail() },
    );

    await starAsGuestAndSignIn();

    await waitFor(() => expect(server.getTickers()).toEqual(['AAPL']));
  });

  test('opens the Paywall when the account already has five assets', async () => {
    serveWatchlist(FIVE_TICKERS);

    const app = await starAsGuestAndSignIn();

    await waitFor(() => expect(app.getPathname()).toBe('/paywall'));
  });

  test('keeps an asset that the account already follows', async () => {
    serveWatchlist(['AAPL']);

    await starAsGuestAndSignIn();

    expect(await screen.findByRole('button', { name: 'Remove from watchlist' })).toBeOnTheScreen();
  });
});

describe('the first star without notification permission', () => {
  let push;

  beforeEach(async () => {
    serveWatchlist([]);
    push = createFakePush('undetermined');
    await openAsset({ push });
    await pressButton('Add to watchlist');
    await screen.findByText('Know when it turns');
  });

  test('gives the reason before the system asks', async () => {
    expect(await push.getPermission()).toBe('undetermined');
  });

  test('registers the device once the user agrees', async () => {
    await pressButton('Turn on notifications');

    await waitFor(() => expect(stubServer.getRequests('PUT /devices')).toHaveLength(1));
  });

  test('is the only star that asks', async () => {
    await pressButton('Not now');
    await pressButton('Remove from watchlist');
    await pressButton('Add to watchlist');
    await waitFor(() => expect(stubServer.getRequests('PUT /watchlist')).toHaveLength(3));

    expect(screen.queryByText('Know when it turns')).toBeNull();
  });
});
