import { buildToken } from '@tests/builders';
import { renderWithProviders, waitUntilIdle } from '@tests/render-app';
import { stubServer } from '@tests/stub-server';
import { act, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakePush, FAKE_PUSH_TOKEN } from '../../../dev/push.fake';
import { PushListener } from './push-listener';

let push;

beforeEach(() => {
  push = createFakePush();
});

async function launchApp({ isSignedIn = true } = {}) {
  const app = await renderWithProviders(<PushListener />, { isSignedIn, services: { push } });
  await waitUntilIdle(app);
  return app;
}

async function waitForRegistrations(count: number) {
  await waitFor(() => expect(stubServer.getRequests('PUT /devices')).toHaveLength(count));
  return stubServer.getRequests('PUT /devices');
}

test('a signed-in launch sends the token and the platform', async () => {
  await launchApp();

  const [request] = await waitForRegistrations(1);

  expect(request.body).toEqual({ pushToken: FAKE_PUSH_TOKEN, platform: Platform.OS });
});

test("a guest's device is registered only at sign-in", async () => {
  const app = await launchApp({ isSignedIn: false });

  await act(() => app.sessionStore.signIn(buildToken()));

  expect((await waitForRegistrations(1))[0].token).toBe(buildToken());
});

test('a rotated token is sent', async () => {
  await launchApp();
  await waitForRegistrations(1);

  act(() => push.rotateToken('rotated-token'));

  expect((await waitForRegistrations(2))[1].body.pushToken).toBe('rotated-token');
});

test('a denied device is registered only after the system settings allow it', async () => {
  push = createFakePush('denied');
  await launchApp();
  expect(stubServer.getRequests('PUT /devices')).toEqual([]);

  act(() => push.setPermission('granted'));

  await waitForRegistrations(1);
});

test('a failed registration is retried', async () => {
  stubServer.setResponse('PUT /devices', { status: 503 });

  await launchApp();

  expect((await waitForRegistrations(2))[1].body.pushToken).toBe(FAKE_PUSH_TOKEN);
});

test('the device is registered again for the next account', async () => {
  const { sessionStore } = await launchApp();
  await waitForRegistrations(1);

  await act(sessionStore.signOut);
  await act(() => sessionStore.signIn(buildToken('user-2')));

  expect((await waitForRegistrations(2))[1].token).toBe(buildToken('user-2'));
});
