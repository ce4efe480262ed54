import { buildToken } from '@tests/builders';
import { AUTHORIZATION_CODE, SIGN_IN_URL } from '@tests/default-responses';
import { handleRestoreAction, renderProbeApp } from '@tests/probe-routes';
import { setOnline, stubServer } from '@tests/stub-server';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';

import { deriveCodeChallenge } from './pkce';

const ORIGIN = '/asset/asset-aapl';

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function getStartRequest() {
  return stubServer.getRequests('POST /auth/start').at(-1).body;
}

function buildCallbackPath(overrides = {}) {
  const params = { code: AUTHORIZATION_CODE, state: getStartRequest().state, ...overrides };
  return `/auth/callback?${new URLSearchParams(params)}`;
}

function redirectBrowser(overrides = {}) {
  openAuthSessionAsync.mockImplementation(async () => ({
    type: 'success',
    url: `polyvane:/${buildCallbackPath(overrides)}`,
  }));
}

async function openSignIn() {
  const app = await renderProbeApp(ORIGIN);
  pressButton('Restore');
  await screen.findByRole('button', { name: 'Continue with email' });
  return app;
}

/** Opens the hosted page and leaves it without a redirect, as an app switch does on Android. */
async function leaveBrowser(type = 'dismiss') {
  openAuthSessionAsync.mockResolvedValue({ type });
  pressButton('Continue with email');
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Continue with email', busy: false });
}

function waitForAction() {
  return waitFor(() => expect(handleRestoreAction).toHaveBeenCalled());
}

describe('a completed sign-in', () => {
  let app;

  beforeEach(async () => {
    app = await openSignIn();
    redirectBrowser();
    pressButton('Continue with email');
    await waitForAction();
  });

  test('opens the page that the server names, with the redirect URI that it registered', () => {
    expect(openAuthSessionAsync.mock.calls[0].slice(0, 2)).toEqual([
      SIGN_IN_URL,
      getStartRequest().redirectUri,
    ]);
  });

  test('sends the verifier of the challenge that started it', async () => {
    const { codeVerifier } = stubServer.getRequests('POST /auth/callback')[0].body;

    expect(await deriveCodeChallenge(codeVerifier)).toBe(getStartRequest().codeChallenge);
  });

  test('stores the token', async () => {
    expect(await app.services.tokenStore.getItem('sessionToken')).toBe(buildToken());
  });

  test('returns to the screen of origin', () => {
    expect(app.getPathname()).toBe(ORIGIN);
  });

  test('stacks no second copy of the screen of origin', () => {
    act(() => router.back());

    expect(app.getPathname()).toBe('/');
  });

  test('continues the interrupted action once', () => {
    expect(handleRestoreAction.mock.calls).toEqual([['asset-aapl', { type: 'restore' }]]);
  });

  test('ignores a replay of its link', async () => {
    act(() => router.navigate(buildCallbackPath()));

    await waitFor(() => expect(app.getPathname()).toBe(ORIGIN));
    expect(stubServer.getRequests('POST /auth/callback')).toHaveLength(1);
  });
});

test('only the screen in focus receives the action', async () => {
  await renderProbeApp('/asset/asset-msft');
  act(() => router.push(ORIGIN));
  pressButton('Restore');
  redirectBrowser();

  pressButton('Continue with email');

  await waitForAction();
  expect(handleRestoreAction.mock.calls).toEqual([['asset-aapl', { type: 'restore' }]]);
});

test('a code that arrives as both the browser result and a link is exchanged once', async () => {
  await openSignIn();
  openAuthSessionAsync.mockImplementation(async () => {
    act(() => router.navigate(buildCallbackPath()));
    return { type: 'success', url: `polyvane:/${buildCallbackPath()}` };
  });

  pressButton('Continue with email');

  await waitForAction();
  expect(stubServer.getRequests('POST /auth/callback')).toHaveLength(1);
});

test('the link completes the sign-in after the browser reported a dismissal', async () => {
  const app = await openSignIn();
  await leaveBrowser();

  act(() => router.navigate(buildCallbackPath()));

  await waitForAction();
  expect(app.getPathname()).toBe(ORIGIN);
});

test('the link completes the sign-in after the process was killed', async () => {
  const app = await openSignIn();
  openAuthSessionAsync.mockReturnValue(new Promise(() => {}));
  pressButton('Continue with email');
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());

  const restartedApp = await app.restartApp(buildCallbackPath());

  await waitForAction();
  expect(restartedApp.getPathname()).toBe(ORIGIN);
});

test('cancelling the browser shows no error', async () => {
  await openSignIn();

  await leaveBrowser('cancel');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('the button is disabled while the browser is open', async () => {
  await openSignIn();
  openAuthSessionAsync.mockReturnValue(new Promise(() => {}));

  pressButton('Continue with email');

  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
  expect(screen.getByRole('button', { name: 'Continue with email' })).toBeDisabled();
});

test('a code with another state is never exchanged', async () => {
  await openSignIn();
  redirectBrowser({ state: 'another-state' });

  pressButton('Continue with email');

  await screen.findByText(/That sign-in has expired/);
  expect(stubServer.getRequests('POST /auth/callback')).toEqual([]);
});

test('a retry after a refused code starts a new sign-in', async () => {
  await openSignIn();
  redirectBrowser({ code: 'expired-code' });
  pressButton('Continue with email');
  await screen.findByText(/That sign-in has expired/);

  redirectBrowser();
  pressButton('Try again');

  await waitForAction();
  expect(stubServer.getRequests('POST /auth/start')).toHaveLength(2);
});

test('a retry after an outage during the exchange reuses the code', async () => {
  await openSignIn();
  redirectBrowser();
  stubServer.setResponse('POST /auth/callback', { status: 503 });
  pressButton('Continue with email');
  await screen.findByText(/We couldn't reach Polyvane/);

  stubServer.setResponse('POST /auth/callback', { body: { token: buildToken() } });
  pressButton('Try again');

  await waitForAction();
  expect(openAuthSessionAsync).toHaveBeenCalledTimes(1);
});

test('without a connection the sheet offers a retry and opens no browser', async () => {
  await openSignIn();
  setOnline(false);

  pressButton('Continue with email');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(openAuthSessionAsync).not.toHaveBeenCalled();
});

test('a rate limit is explained', async () => {
  await openSignIn();
  stubServer.setResponse('POST /auth/start', { status: 429 });

  pressButton('Continue with email');

  expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
});

test('closing the sheet returns to the screen of origin', async () => {
  const app = await openSignIn();

  pressButton('Close');

  expect(app.getPathname()).toBe(ORIGIN);
});
