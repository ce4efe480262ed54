import { renderProbeApp } from '@tests/probe-routes';
import { stubServer } from '@tests/stub-server';
import { fireEvent, screen } from '@testing-library/react-native';

test('an unknown link shows the not-found screen, which leads to Home', async () => {
  await renderProbeApp('/no/such/page');

  fireEvent.press(screen.getByRole('button', { name: 'Go to Home' }));

  expect(await screen.findByText('Home of guest')).toBeOnTheScreen();
});

test('a render error caused by cached data is recoverable', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  stubServer.setResponse('GET /probe', { body: { text: null } });
  await renderProbeApp();
  await screen.findByText('Something went wrong.');

  stubServer.setResponse('GET /probe', { body: { text: 'loaded' } });
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('loaded')).toBeOnTheScreen();
  consoleError.mockRestore();
});
