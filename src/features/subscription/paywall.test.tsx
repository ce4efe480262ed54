import { buildSubscriberAccount, createBillingMock } from '@tests/billing';
import { renderApp } from '@tests/render-app';
import { stubServer } from '@tests/stub-server';
import { fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { BillingError } from '@/services/billing';

const STORE_ERROR = new BillingError('storeUnreachable', 'test');

test.each([
  ['watchlist_limit', 'Your free watchlist is full at 5 assets.'],
  ['rationale', 'Read why every model made its call.'],
  ['history', 'See 90 days behind every index.'],
  ['constructor', 'Get the full picture after every close.'],
])('explains the reason "%s"', async (reason, expectedMessage) => {
  await renderApp(`/paywall?reason=${reason}`);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('preselects the yearly plan, with the price of the store and the calculated saving', async () => {
  await renderApp('/paywall');

  expect(await screen.findByRole('radio', { name: 'Yearly, $79.99 a year, Save 33%' })).toBeChecked();
});

test('the button states the price of the selected plan', async () => {
  await renderApp('/paywall');

  fireEvent.press(await screen.findByRole('radio', { name: /^Monthly/ }));

  expect(screen.getByRole('button', { name: 'Subscribe for $9.99 a month' })).toBeEnabled();
});

test('nothing can be bought while the plans load', async () => {
  const billing = createBillingMock();
  billing.getPlans.mockReturnValue(new Promise(() => {}));
  await renderApp('/paywall', { services: { billing } });

  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
});

test('shows the plans when a retry reaches the store', async () => {
  const billing = createBillingMock();
  billing.getPlans.mockRejectedValueOnce(STORE_ERROR).mockRejectedValueOnce(STORE_ERROR);
  await renderApp('/paywall', { services: { billing } });

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('radio', { name: /^Yearly/ })).toBeOnTheScreen();
});

test('a store without products is an error', async () => {
  const billing = createBillingMock();
  billing.getPlans.mockResolvedValue([]);
  await renderApp('/paywall', { services: { billing } });

  expect(await screen.findByText('We couldn’t reach the store')).toBeOnTheScreen();
});

test('cached prices are hidden when the store cannot confirm them', async () => {
  const billing = createBillingMock();
  const { queryClient } = await renderApp('/paywall', { services: { billing } });
  await screen.findByRole('radio', { name: /^Yearly/ });
  billing.getPlans.mockRejectedValue(STORE_ERROR);

  void queryClient.invalidateQueries();

  await screen.findByText('We couldn’t reach the store');
  expect(screen.queryByRole('radio')).toBeNull();
});

test.each([
  ['Terms', '/terms'],
  ['Privacy', '/privacy'],
])('%s opens the page that the server hosts', async (name, path) => {
  openBrowserAsync.mockResolvedValue({ type: 'opened' });
  await renderApp('/paywall');

  fireEvent.press(await screen.findByRole('link', { name }));

  expect(openBrowserAsync.mock.calls[0][0]).toBe(`${stubServer.url}${path}`);
});

test('a subscriber sees the subscription instead of the offer', async () => {
  stubServer.setResponse('GET /account', { body: buildSubscriberAccount() });
  await renderApp('/paywall', { isSignedIn: true });

  expect(await screen.findByText('Renews on Mar 15, 2030')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
});
