import { buildToken } from '@tests/builders';
import { renderWithProviders } from '@tests/render-app';
import { stubServer } from '@tests/stub-server';
import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeBilling } from './billing.fake';
import { DemoMark } from './demo-mark';
import { createFakePush } from './push.fake';

async function openMenu() {
  const fakes = { push: createFakePush(), billing: createFakeBilling() };
  const app = await renderWithProviders(<DemoMark {...fakes} />, { services: fakes });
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

test('reports the alerts of the next trading day', async () => {
  stubServer.setResponse('POST /dev/next-trading-day', { body: { alertCount: 3 } });
  await openMenu();

  fireEvent.press(screen.getByRole('button', { name: 'Next trading day' }));

  expect(await screen.findByText('New trading day: 3 alerts')).toBeOnTheScreen();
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
