import { buildAsset, buildWatchlistItem } from '@tests/builders';
import { renderApp } from '@tests/render-app';
import { setOnline, stubServer } from '@tests/stub-server';
import { getRow, getRowTickers, muteAlerts, openWatchlist, runRowAction } from '@tests/watchlist-screen';
import { FIVE_TICKERS, serveWatchlist } from '@tests/watchlist-server';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFakePush } from '../../../dev/push.fake';
import * as card from './watchlist-card';

const TICKERS = ['AAPL', 'MSFT', 'NVDA'];

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('states', () => {
  test('a guest is invited to sign in', async () => {
    await renderApp('/watchlist');

    expect(await screen.findByText('Keep your assets in view.')).toBeOnTheScreen();
  });

  test('a skeleton shows while the list loads', async () => {
    stubServer.setResponse('GET /watchlist', () => new Promise(() => {}));
    await renderApp('/watchlist', { isSignedIn: true });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('an empty list leads to Search', async () => {
    const app = await renderApp('/watchlist', { isSignedIn: true });

    await pressButton('Search assets');

    expect(app.getPathname()).toBe('/search');
  });

  test('a retry after an error shows the rows', async () => {
    stubServer.setResponse('GET /watchlist', { status: 503 });
    await renderApp('/watchlist', { isSignedIn: true });
    await screen.findByText('We couldn’t load your watchlist.');

    serveWatchlist(TICKERS);
    await pressButton('Try again');

    await waitFor(() => expect(getRowTickers()).toEqual(TICKERS));
  });

  test('offline, the rows stay under the banner', async () => {
    serveWatchlist(TICKERS);
    await openWatchlist();

    setOnline(false);

    expect(screen.getByText(/^Offline, showing data from/)).toBeOnTheScreen();
    expect(getRowTickers()).toEqual(TICKERS);
  });

  test('a user who was never asked can turn on notifications', async () => {
    serveWatchlist(TICKERS);
    const push = createFakePush('undetermined');
    await renderApp('/watchlist', { isSignedIn: true, services: { push } });

    await pressButton('Turn on');

    await waitFor(() => expect(screen.queryByText(/^Notifications are off/)).toBeNull());
  });
});

test.each([
  ['1 of 5 assets · 1 changed direction', { previousRating: 'N', directionChanged: true }],
  ['Neutral', { previousRating: 'N', directionChanged: true }],
  ['was Strong Bullish', { previousRating: 'SB' }],
  ['unchanged', { previousRating: 'B' }],
  ['as of Jan 6', { asset: buildAsset({ ratingAsOf: '2026-01-06' }) }],
  ['Not rated', { asset: buildAsset({ rating: null }), previousRating: null }],
  ['No longer listed', { asset: buildAsset({ listed: false }) }],
])('a row that calls for "%s" shows it', async (expectedText, overrides) => {
  const items = [buildWatchlistItem(overrides)];
  stubServer.setResponse('GET /watchlist', { body: { version: 1, limit: 5, items } });

  await openWatchlist();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('with more rows than two screens hold', () => {
  beforeEach(async () => {
    const tickers = Array.from({ length: 34 }, (_, index) => `T${index}`);
    serveWatchlist(tickers, 100);
    await openWatchlist();
  });

  test('the last row is not mounted at first', () => {
    expect(screen.queryByText('T33')).toBeNull();
  });

  test('scrolling mounts the last row', async () => {
    fireEvent.scroll(screen.getByTestId('watchlist'), { nativeEvent: { contentOffset: { y: 1000 } } });

    expect(await screen.findByText('T33')).toBeOnTheScreen();
  });
});

describe('with three rows', () => {
  let server;
  let app;

  beforeEach(async () => {
    server = serveWatchlist(TICKERS);
    app = await openWatchlist();
  });

  test('a row opens its asset', () => {
    fireEvent.press(getRow('MSFT'));

    expect(app.getPathname()).toBe('/asset/asset-msft');
  });

  test('the switch mutes its row on the server', async () => {
    muteAlerts('MSFT');

    await waitFor(() => expect(server.getMutedTickers()).toEqual(['MSFT']));
  });

  async function listRenderedTickers(makeEdit: () => void) {
    const renderCard = jest.spyOn(card, 'WatchlistCard');
    makeEdit();
    await waitFor(() => expect(app.queryClient.getQueryData(['watchlist']).version).toBe(2));
    const tickers = renderCard.mock.calls.map(([props]) => props.item.asset.ticker);
    renderCard.mockRestore();
    return tickers;
  }

  test('a switch re-renders only its own row', async () => {
    expect(await listRenderedTickers(() => muteAlerts('MSFT'))).toEqual(['MSFT']);
  });

  test('a removal does not re-render the rows below it', async () => {
    expect(await listRenderedTickers(() => runRowAction('MSFT', 'remove'))).toEqual([]);
  });

  test('the "Move up" action reorders the list on the server', async () => {
    runRowAction('NVDA', 'moveUp');

    await waitFor(() => expect(server.getTickers()).toEqual(['AAPL', 'NVDA', 'MSFT']));
  });

  test('the first row has no "Move up" action', () => {
    expect(getRow('AAPL').props.accessibilityActions.map(({ label }) => label)).toEqual([
      'Move down',
      'Remove',
    ]);
  });

  test('Undo restores a removed row with its index and its switch', async () => {
    muteAlerts('MSFT');
    runRowAction('MSFT', 'remove');
    await waitFor(() => expect(server.getTickers()).toEqual(['AAPL', 'NVDA']));

    await pressButton('Undo');

    await waitFor(() => expect(server.getTickers()).toEqual(TICKERS));
    expect(server.getMutedTickers()).toEqual(['MSFT']);
  });

  test('returning to the tab refreshes a stale list', async () => {
    act(() => router.navigate('/search'));
    server.addFromAnotherPhone('TSLA');
    await act(() => app.queryClient.invalidateQueries({ refetchType: 'none' }));

    act(() => router.navigate('/watchlist'));

    expect(await screen.findByText('TSLA')).toBeOnTheScreen();
  });

  test("pull to refresh shows another phone's addition", async () => {
    server.addFromAnotherPhone('TSLA');

    act(() => screen.getByTestId('watchlist').props.refreshControl.props.onRefresh());

    expect(await screen.findByText('TSLA')).toBeOnTheScreen();
  });
});

describe('after a subscription lapsed', () => {
  let server;

  beforeEach(async () => {
    server = serveWatchlist([...FIVE_TICKERS, 'AAPL']);
    await openWatchlist();
  });

  test('only the rows beyond the limit are paused', () => {
    expect(screen.getByRole('button', { name: /, Paused$/ })).toBe(getRow('AAPL'));
  });

  test('a removal waits for confirmation, since it could not be undone', () => {
    runRowAction('AAPL', 'remove');

    expect(screen.getByText('Remove AAPL?')).toBeOnTheScreen();
    expect(screen.getByText('6 assets · 1 paused', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('a confirmed removal is saved', async () => {
    runRowAction('AAPL', 'remove');

    await pressButton('Remove');

    await waitFor(() => expect(server.getTickers()).toEqual(FIVE_TICKERS));
  });
});
