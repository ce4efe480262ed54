import { buildToken, USER_ID } from '@tests/builders';
import { runQueryIntervals } from '@tests/query-timers';
import { seedStoredValue, waitUntilIdle } from '@tests/render-app';
import { waitUntilPersisted } from '@tests/storage';
import { setOnline, stubServer } from '@tests/stub-server';
import { getRowTickers, muteAlerts, openWatchlist, runRowAction } from '@tests/watchlist-screen';
import { buildTickerItem, FIVE_TICKERS, serveWatchlist } from '@tests/watchlist-server';
import { act, screen, waitFor } from '@testing-library/react-native';

import { EDIT_QUEUE } from './use-watchlist';

const TICKERS = ['AAPL', 'MSFT', 'NVDA'];

function waitForEmptyQueue(app) {
  return waitFor(() => expect(app.localStore.open(EDIT_QUEUE, USER_ID).get()).toEqual([]));
}

describe('an edit made offline', () => {
  let server;
  let app;

  beforeEach(async () => {
    server = serveWatchlist(TICKERS);
    app = await openWatchlist();
    await waitUntilPersisted('NVDA');
    setOnline(false);
    runRowAction('MSFT', 'remove');
  });

  test('shows at once', () => {
    expect(getRowTickers()).toEqual(['AAPL', 'NVDA']);
  });

  test('is saved on reconnect', async () => {
    setOnline(true);

    await waitFor(() => expect(server.getTickers()).toEqual(['AAPL', 'NVDA']));
  });

  test('still shows after a restart', async () => {
    await app.restartApp('/watchlist');

    await waitFor(() => expect(getRowTickers()).toEqual(['AAPL', 'NVDA']));
  });

  test('is saved after a restart', async () => {
    await app.restartApp();
    setOnline(true);

    await waitFor(() => expect(server.getTickers()).toEqual(['AAPL', 'NVDA']));
  });
});

test("an edit on a stale list is replayed on another phone's newer list", async () => {
  const server = serveWatchlist(TICKERS);
  await openWatchlist();
  server.addFromAnotherPhone('TSLA');

  runRowAction('AAPL', 'remove');

  await waitFor(() => expect(server.getTickers()).toEqual(['MSFT', 'NVDA', 'TSLA']));
  expect(getRowTickers()).toEqual(['MSFT', 'NVDA', 'TSLA']);
});

test('moves take effect once when the response to a saved one is lost', async () => {
  const server = serveWatchlist(TICKERS);
  stubServer.setResponse('PUT /watchlist', (request) => {
    stubServer.setResponse('PUT /watchlist', server.putWatchlist);
    server.putWatchlist(request);
    return { status: 504 };
  });
  const app = await openWatchlist();

  runRowAction('AAPL', 'moveDown');
  runRowAction('NVDA', 'moveUp');
  await waitForEmptyQueue(app);

  expect(server.getTickers()).toEqual(['MSFT', 'NVDA', 'AAPL']);
});

test('an edit made during a server outage is saved when the server recovers', async () => {
  serveWatchlist(TICKERS);
  await openWatchlist();
  stubServer.setResponse('GET /watchlist', { status: 503 });
  stubServer.setResponse('PUT /watchlist', { status: 503 });
  muteAlerts('AAPL');
  await screen.findByText(/^Offline, showing data from/);

  const server = serveWatchlist(TICKERS);
  runQueryIntervals();

  await waitFor(() => expect(server.getMutedTickers()).toEqual(['AAPL']));
});

describe('a queued addition that no longer fits', () => {
  let server;

  beforeEach(async () => {
    server = serveWatchlist(FIVE_TICKERS);
    const edits = [
      { type: 'add', item: buildTickerItem('AAPL') },
      { type: 'setAlert', assetId: 'asset-msft', alertOn: false },
    ];
    await seedStoredValue(EDIT_QUEUE, edits, USER_ID);
    await waitForEmptyQueue(await openWatchlist());
  });

  test('is undone', () => {
    expect(getRowTickers()).toEqual(FIVE_TICKERS);
  });

  test('is explained', () => {
    expect(screen.getByText('AAPL wasn’t added because your watchlist is full.')).toBeOnTheScreen();
  });

  test('does not lose the next edit', () => {
    expect(server.getMutedTickers()).toEqual(['MSFT']);
  });
});

describe('an edit that gets a 401', () => {
  let server;
  let app;

  beforeEach(async () => {
    server = serveWatchlist(TICKERS);
    app = await openWatchlist();
    stubServer.expireToken(buildToken());
    runRowAction('AAPL', 'remove');
    await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
  });

  test('is saved after the same account signs in again', async () => {
    await act(() => app.sessionStore.signIn(buildToken(USER_ID, 'session-2')));

    await waitFor(() => expect(server.getTickers()).toEqual(['MSFT', 'NVDA']));
  });

  test("is not applied to another account's list", async () => {
    await act(() => app.sessionStore.signIn(buildToken('user-2', 'session-2')));

    await waitUntilIdle(await app.restartApp('/watchlist'));

    await waitFor(() => expect(getRowTickers()).toEqual(TICKERS));
  });
});
