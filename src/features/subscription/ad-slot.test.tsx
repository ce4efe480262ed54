import { buildSubscriberAccount } from '@tests/billing';
import { renderApp, renderWithProviders } from '@tests/render-app';
import { stubServer } from '@tests/stub-server';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { AdSlot } from './ad-slot';
import { PlusBanner } from './plus-banner';

const BANNER = { name: /^Advertisement/ };

test.each([
  ['guest', false],
  ['free member', true],
])('a %s sees the banner', async (_description, isSignedIn) => {
  await renderWithProviders(<AdSlot />, { isSignedIn, services: { AdBanner: PlusBanner } });

  expect(await screen.findByRole('button', BANNER)).toBeOnTheScreen();
});

test('the banner never renders for a subscriber, even while the account loads', async () => {
  const AdBanner = jest.fn(() => null);
  stubServer.setResponse('GET /account', { body: buildSubscriberAccount() });

  const { queryClient } = await renderWithProviders(<AdSlot />, { isSignedIn: true, services: { AdBanner } });

  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(AdBanner).not.toHaveBeenCalled();
});

test('the Plus banner opens the Paywall, which shows no ad', async () => {
  await renderApp('/search', { services: { AdBanner: PlusBanner } });

  fireEvent.press(await screen.findByRole('button', BANNER));

  expect(await screen.findByText('Read the markets without ads.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', BANNER)).toBeNull();
});
