import { buildAccount } from '@tests/builders';
import { renderWithProviders } from '@tests/render-app';
import { stubServer } from '@tests/stub-server';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { createFakePush } from '../../../dev/push.fake';

import { SettingsScreen } from './settings-screen';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(async () => {}),
}));

async function renderSettings(push = createFakePush()) {
  await renderWithProviders(<SettingsScreen />, { isSignedIn: true, services: { push } });
  await screen.findByText('Free plan');
}

function getSwitch(name) {
  return screen.getByRole('switch', { name });
}

test.each([
  ['Push notifications', false, { pushEnabled: false }],
  ['Results ready', true, { digestEnabled: true }],
])('"%s" saves its own setting only', async (name, value, expectedBody) => {
  stubServer.setResponse('PATCH /account', { body: buildAccount(expectedBody) });
  await renderSettings();

  fireEvent(getSwitch(name), 'valueChange', value);

  await waitFor(() => expect(stubServer.getRequests('PATCH /account')[0].body).toEqual(expectedBody));
});

test('a switch moves before the server answers', async () => {
  stubServer.setResponse('PATCH /account', () => new Promise(() => {}));
  await renderSettings();

  fireEvent(getSwitch('Results ready'), 'valueChange', true);

  await waitFor(() => expect(getSwitch('Results ready')).toBeChecked());
});

test('a change that fails is rolled back and explained', async () => {
  stubServer.setResponse('PATCH /account', { status: 503 });
  await renderSettings();

  fireEvent(getSwitch('Results ready'), 'valueChange', true);

  await screen.findByText(/^We couldn’t save that change/);
  await waitFor(() => expect(getSwitch('Results ready')).not.toBeChecked());
});

test('"Results ready" is disabled while the master switch is off', async () => {
  stubServer.setResponse('GET /account', { body: buildAccount({ pushEnabled: false }) });

  await renderSettings();

  expect(getSwitch('Results ready')).toBeDisabled();
});

test('a denied permission leads to the system settings', async () => {
  await renderSettings(createFakePush('denied'));

  fireEvent.press(await screen.findByRole('button', { name: 'Enable in system settings' }));

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('the permission row disappears when the user returns with permission granted', async () => {
  const push = createFakePush('denied');
  await renderSettings(push);
  await screen.findByText('Enable in system settings');

  act(() => push.setPermission('granted'));

  await waitFor(() => expect(screen.queryByText('Enable in system settings')).toBeNull());
});

test('a phone that was never asked can grant permission', async () => {
  const push = createFakePush('undetermined');
  await renderSettings(push);

  fireEvent.press(screen.getByRole('button', { name: 'Allow on this phone' }));

  await waitFor(() => expect(screen.queryByText('Allow on this phone')).toBeNull());
  expect(await push.getPermission()).toBe('granted');
});
