import { buildSubscriberAccount } from '@tests/billing';
import { renderApp } from '@tests/render-app';
import { setOnline, stubServer } from '@tests/stub-server';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

const OUTAGE = { status: 503 };

function openSettings() {
  return renderApp('/settings', { isSignedIn: true });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('a guest', () => {
  beforeEach(() => renderApp('/settings'));

  test('is invited to sign in and has no account actions', () => {
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete account' })).toBeNull();
  });

  test('can read the disclaimer', async () => {
    await pressButton('Disclaimer');

    expect(await screen.findByText(/is not investment advice/)).toBeOnTheScreen();
  });

  test('can open the privacy page', async () => {
    openBrowserAsync.mockResolvedValue({ type: 'opened' });

    await pressButton('Privacy');

    expect(openBrowserAsync.mock.calls[0][0]).toBe(`${stubServer.url}/privacy`);
  });
});

describe('the plan card', () => {
  test('opens the Paywall for a free member', async () => {
    const { getPathname } = await openSettings();

    await pressButton('Upgrade');

    expect(getPathname()).toBe('/paywall');
  });

  test.each([
    [true, 'Renews on Mar 15, 2030'],
    [false, 'Ends on Mar 15, 2030'],
  ])('with willRenew=%s reads "%s"', async (willRenew, expectedText) => {
    stubServer.setResponse('GET /account', { body: buildSubscriberAccount({ willRenew }) });
    await openSettings();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['app_store', 'https://apps.apple.com/account/subscriptions'],
    ['play_store', 'https://play.google.com/store/account/subscriptions'],
  ])('links to the store that bills the subscription: %s', async (store, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    stubServer.setResponse('GET /account', { body: buildSubscriberAccount({ store }) });
    await openSettings();

    await pressButton('Manage');

    expect(openUrl).toHaveBeenCalledWith(expectedUrl);
  });
});

describe('when the account cannot be loaded', () => {
  test('a retry shows the settings', async () => {
    stubServer.setResponse('GET /account', OUTAGE);
    await openSettings();
    await screen.findByText('We couldn’t load your account.');
    stubServer.setResponse('GET /account', { body: buildSubscriberAccount() });

    await pressButton('Try again');

    expect(await screen.findByText('Polyvane Plus')).toBeOnTheScreen();
  });

  test('cached settings stay, under the offline banner', async () => {
    await openSettings();
    await screen.findByText('Free plan');

    setOnline(false);

    expect(await screen.findByText(/^Offline, showing data from/)).toBeOnTheScreen();
    expect(screen.getByText('Free plan')).toBeOnTheScreen();
  });

  test('signing out still works', async () => {
    stubServer.setResponse('GET /account', OUTAGE);
    await openSettings();
    await screen.findByText('We couldn’t load your account.');

    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('Delete account', () => {
  let app;

  beforeEach(async () => {
    app = await openSettings();
    await screen.findByText('Free plan');
    await pressButton('Delete account');
  });

  test('warns that the store subscription continues', () => {
    expect(screen.getByText(/doesn’t cancel a Plus subscription/)).toBeOnTheScreen();
  });

  test('deletes nothing when the user cancels', async () => {
    await pressButton('Cancel');

    await waitFor(() => expect(screen.queryByText('Delete your account?')).toBeNull());
    expect(stubServer.getRequests('DELETE /account')).toEqual([]);
  });

  test('signs out once the server has deleted the account', async () => {
    stubServer.setResponse('DELETE /account', { status: 204 });

    await pressButton('Delete my account');

    await screen.findByText('Your account has been deleted.');
    expect(app.sessionStore.getSession()).toBeNull();
  });

  test('keeps the session and says so when the request fails', async () => {
    stubServer.setResponse('DELETE /account', OUTAGE);

    await pressButton('Delete my account');

    await screen.findByText(/^We couldn’t delete your account/);
    expect(app.sessionStore.getSession()).not.toBeNull();
  });
});
