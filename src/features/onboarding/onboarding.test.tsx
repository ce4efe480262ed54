import { buildAccount } from '@tests/builders';
import { renderProbeApp } from '@tests/probe-routes';
import { ACCEPTED_AT } from '@tests/render-app';
import { stubServer } from '@tests/stub-server';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { DISCLAIMER_TEXT } from '@/components/ui/disclaimer';

function acceptDisclaimer() {
  fireEvent.press(screen.getByRole('button', { name: 'I understand' }));
}

test('the first launch shows the disclaimer instead of Home', async () => {
  await renderProbeApp('/', { isFirstLaunch: true });

  expect(screen.getByText(DISCLAIMER_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText('Home of guest')).toBeNull();
});

test('accepting the disclaimer opens Home', async () => {
  await renderProbeApp('/', { isFirstLaunch: true });

  acceptDisclaimer();

  expect(await screen.findByText('Home of guest')).toBeOnTheScreen();
});

test.each(['/asset/asset-aapl', '/sign-in', '/auth/callback?code=a&state=b', '/unknown'])(
  'the link %s does not bypass the disclaimer',
  async (url) => {
    await renderProbeApp(url, { isFirstLaunch: true });

    expect(screen.getAllByRole('button').map((button) => button.props.accessibilityLabel)).toEqual([
      'I understand',
    ]);
  },
);

test('the link that launched the app opens after acceptance', async () => {
  await renderProbeApp('/asset/asset-aapl', { isFirstLaunch: true });

  acceptDisclaimer();

  expect(await screen.findByText('Asset asset-aapl')).toBeOnTheScreen();
});

test('a link that arrives during Onboarding opens after acceptance', async () => {
  await renderProbeApp('/', { isFirstLaunch: true });
  act(() => router.navigate('/asset/asset-aapl'));

  acceptDisclaimer();

  expect(await screen.findByText('Asset asset-aapl')).toBeOnTheScreen();
});

test('acceptance survives a restart', async () => {
  const app = await renderProbeApp('/', { isFirstLaunch: true });
  acceptDisclaimer();

  await app.restartApp();

  expect(await screen.findByText('Home of guest')).toBeOnTheScreen();
});

test('acceptance survives a sign-out', async () => {
  const app = await renderProbeApp('/', { isSignedIn: true });
  await act(app.sessionStore.signOut);

  await app.restartApp();

  expect(await screen.findByText('Home of guest')).toBeOnTheScreen();
});

test('the acceptance time is copied to an account that has none', async () => {
  stubServer.setResponse('GET /account', { body: buildAccount({ disclaimerAcceptedAt: null }) });

  await renderProbeApp('/', { isSignedIn: true });

  await waitFor(() =>
    expect(stubServer.getRequests('PATCH /account').map((request) => request.body)).toEqual([
      { disclaimerAcceptedAt: ACCEPTED_AT },
    ]),
  );
});
