import { buildToken, buildWatchlistItem } from '@tests/builders';
import { renderWithProviders } from '@tests/render-app';
import { stubServer } from '@tests/stub-server';
import { fireEvent, screen } from '@testing-library/react-native';

import { WATCHLIST_QUERY_KEY } from '@/features/watchlist/use-watchlist';

import { createFakeBilling } from './billing.fake';
import { DemoMark } from './demo-mark';
import { createFakePush } from './push.fake';

async function openMenu({ isSignedIn = false } = {}) {
  const fakes = { push: createFakePush(), billing: createFakeBilling() };
  const app = await renderWithProviders(<DemoMark {...fakes} />, { isSignedIn, services: fakes });
  fireEvent.press(screen.getByRole('button', { name: 'Demo menu' }));
  await screen.findByRole('tab', { name: 'Allowed', selected: true });
  return { ...app, ...fakes };
}

test('signs in as the ready-made account of the chosen tier', async () => {
  stubServer.setResponse('POST /dev/sign-in', ({ body }) => ({ body: { token: buildToken(body.tier) } }));
  const { sessionStore } = await openMenu();

  fireEvent.press(screen.getByRole('button', { name: 'Sign in as a subscriber' }));

  await screen.findByText('Signed in as the subscriber');
  expect(sessionStore.getSession().userId).toBe('subscriber');
});

describe('the next trading day', () => {
  function runNextTradingDay(alertCount: number) {
    stubServer.setResponse('POST /dev/next-trading-day', ({ token }) => ({
      body: { alertCount: token ? alertCount : 0 },
    }));
    fireEvent.press(screen.getByRole('button', { name: 'Next trading day' }));
  }

  test("reports the signed-in user's alerts", async () => {
    await openMenu({ isSignedIn: true });

    runNextTradingDay(3);

    expect(await screen.findByText('New trading day: 3 alerts')).toBeOnTheScreen();
  });

  test('tells a guest to sign in', async () => {
    await openMenu();

    runNextTradingDay(0);

    expect(await screen.findByText(/Sign in to get alerts/)).toBeOnTheScreen();
  });

  test('tells a user with an empty watchlist to star an asset', async () => {
    await openMenu({ isSignedIn: true });

    runNextTradingDay(0);

    expect(await screen.findByText(/Star an asset to get alerts/)).toBeOnTheScreen();
  });

  test('tells a user whose assets kept their direction to run another day', async () => {
    const { queryClient } = await openMenu({ isSignedIn: true });
    queryClient.setQueryData(WATCHLIST_QUERY_KEY, { version: 1, limit: 5, items: [buildWatchlistItem()] });

    runNextTradingDay(0);

    expect(await screen.findByText(/Run another day/)).toBeOnTheScreen();
  });
});

test('names the server when its request fails', async () => {
  stubServer.setResponse('POST /dev/next-trading-day', { status: 500 });
  await openMenu();

  fireEvent.press(screen.getByRole('button', { name: 'Next trading day' }));

  expect(
    await screen.findByText(`The request to ${stubServer.url} failed`, { exact: false }),
  ).toBeOnTheScreen();
});

test('sets the purchase outcome', async () => {
  const { billing } = await openMenu();

  fireEvent.press(screen.getByRole('tab', { name: 'Cancel' }));

  expect(billing.getOutcome()).toBe('cancel');
});

test('sets the push permission', async () => {
  await openMenu();

  fireEvent.press(screen.getByRole('tab', { name: 'Denied' }));

  expect(await screen.findByRole('tab', { name: 'Denied', selected: true })).toBeOnTheScreen();
});
