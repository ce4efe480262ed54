import { buildToken, USER_ID } from '@tests/builders';
import { renderProbeApp } from '@tests/probe-routes';
import { createMemoryTokenStore } from '@tests/services';
import { setOnline, stubServer } from '@tests/stub-server';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

function signOut() {
  fireEvent.press(screen.getByText('Sign out'));
  return screen.findByText('Home of guest');
}

function waitForRevocation(tokenStore) {
  return waitFor(async () => expect(await tokenStore.getItem('signedOutTokens')).toBeNull());
}

function getRevokedTokens() {
  return stubServer.getRequests('POST /auth/signout').map((request) => request.token);
}

beforeEach(() => stubServer.setResponse('GET /probe', { body: { text: 'loaded' } }));

test('a stored session opens without an answer from the server', async () => {
  stubServer.setResponse('GET /account', () => new Promise(() => {}));

  await renderProbeApp('/', { isSignedIn: true });

  expect(screen.getByText(`Home of ${USER_ID}`)).toBeOnTheScreen();
});

test('a token left in the keychain by an earlier installation is deleted', async () => {
  const { services } = await renderProbeApp('/', { isSignedIn: true, isFirstLaunch: true });

  expect(await services.tokenStore.getItem('sessionToken')).toBeNull();
});

test('a keychain read error does not end the stored session', async () => {
  const tokenStore = createMemoryTokenStore();
  jest.spyOn(tokenStore, 'getItem').mockRejectedValueOnce(new Error('The keychain is locked.'));
  const app = await renderProbeApp('/', { isSignedIn: true, services: { tokenStore } });
  await screen.findByText('Home of guest');

  await app.restartApp();

  expect(screen.getByText(`Home of ${USER_ID}`)).toBeOnTheScreen();
});

describe('a 401', () => {
  beforeEach(() => stubServer.expireToken(buildToken()));

  test('opens Sign-in and says why', async () => {
    await renderProbeApp('/', { isSignedIn: true });

    expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
  });

  test('deletes the stored token', async () => {
    const { services } = await renderProbeApp('/', { isSignedIn: true });

    await screen.findByText('Sign in again');
    expect(await services.tokenStore.getItem('sessionToken')).toBeNull();
  });

  test('leaves a working guest app behind the sheet', async () => {
    await renderProbeApp('/', { isSignedIn: true });

    fireEvent.press(await screen.findByRole('button', { name: 'Close' }));

    expect(await screen.findByText('loaded')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  test('revokes the session on the server', async () => {
    const { services } = await renderProbeApp('/', { isSignedIn: true });

    await signOut();

    await waitForRevocation(services.tokenStore);
    expect(getRevokedTokens()).toEqual([buildToken()]);
  });

  test('offline revokes the session once the connection returns', async () => {
    const { services, queryClient } = await renderProbeApp('/', { isSignedIn: true });
    setOnline(false);
    await signOut();
    await waitFor(() => expect(queryClient.getQueryState(['signedOutTokens']).status).toBe('error'));

    setOnline(true);

    await waitForRevocation(services.tokenStore);
    expect(getRevokedTokens()).toEqual([buildToken()]);
  });

  test('offline revokes the session after a restart', async () => {
    const app = await renderProbeApp('/', { isSignedIn: true });
    stubServer.setResponse('POST /auth/signout', { status: 503 });
    await signOut();
    await waitFor(() => expect(getRevokedTokens()).toHaveLength(2));

    stubServer.setResponse('POST /auth/signout', { status: 204 });
    await app.restartApp();

    await waitForRevocation(app.services.tokenStore);
    expect(getRevokedTokens()).toHaveLength(3);
  });

  test('a 401 for the old token does not end the next session', async () => {
    const { services, sessionStore } = await renderProbeApp('/', { isSignedIn: true });
    await screen.findByText('loaded');
    stubServer.setResponse('POST /auth/signout', { status: 503 });
    await signOut();

    stubServer.expireToken(buildToken());
    await act(() => sessionStore.signIn(buildToken('user-2')));

    await waitForRevocation(services.tokenStore);
    expect(screen.getByText('Home of user-2')).toBeOnTheScreen();
  });
});
