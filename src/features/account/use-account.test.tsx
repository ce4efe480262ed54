import { buildAccount, buildToken } from '@tests/builders';
import { renderWithProviders } from '@tests/render-app';
import { createDeferredResponse, setOnline, stubServer } from '@tests/stub-server';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { Button } from '@/components/ui/button';

import { useAccount, useIsSubscriber, useUpdateAccount } from './use-account';

function AccountProbe() {
  const { data: account } = useAccount();
  const { mutate, isError } = useUpdateAccount();
  return (
    <>
      <Text>{useIsSubscriber() ? 'subscriber' : 'not a subscriber'}</Text>
      {account && <Text>{account.digestEnabled ? 'digest on' : 'digest off'}</Text>}
      {isError && <Text>save failed</Text>}
      <Button label="Enable digest" onPress={() => mutate({ digestEnabled: true })} />
    </>
  );
}

test('a guest is not a subscriber and requests no account', async () => {
  const { queryClient } = await renderWithProviders(<AccountProbe />);

  expect(screen.getByText('not a subscriber')).toBeOnTheScreen();
  expect(queryClient.isFetching()).toBe(0);
});

test('the tier comes from the server', async () => {
  stubServer.setResponse('GET /account', { body: buildAccount({ tier: 'subscriber' }) });
  await renderWithProviders(<AccountProbe />, { isSignedIn: true });

  expect(await screen.findByText('subscriber')).toBeOnTheScreen();
});

test('a changed setting shows before the server answers', async () => {
  stubServer.setResponse('PATCH /account', () => new Promise(() => {}));
  await renderWithProviders(<AccountProbe />, { isSignedIn: true });
  await screen.findByText('digest off');

  fireEvent.press(screen.getByText('Enable digest'));

  expect(await screen.findByText('digest on')).toBeOnTheScreen();
  await waitFor(() =>
    expect(stubServer.getRequests('PATCH /account')[0].body).toEqual({ digestEnabled: true }),
  );
});

test('a setting that could not be saved returns to its previous value', async () => {
  await renderWithProviders(<AccountProbe />, { isSignedIn: true });
  await screen.findByText('digest off');
  setOnline(false);

  fireEvent.press(screen.getByText('Enable digest'));

  await screen.findByText('save failed');
  expect(screen.getByText('digest off')).toBeOnTheScreen();
});

test('a setting that waits behind another is not sent for the next account', async () => {
  const firstResponse = createDeferredResponse();
  stubServer.setResponse('PATCH /account', firstResponse.respond);
  const { sessionStore, queryClient } = await renderWithProviders(<AccountProbe />, { isSignedIn: true });
  await screen.findByText('digest off');
  fireEvent.press(screen.getByText('Enable digest'));
  fireEvent.press(screen.getByText('Enable digest'));
  await waitFor(() => expect(stubServer.getRequests('PATCH /account')).toHaveLength(1));
  const [firstMutation] = queryClient.getMutationCache().getAll();

  await act(sessionStore.signOut);
  await act(() => sessionStore.signIn(buildToken('user-2')));
  firstResponse.resolve({ body: buildAccount() });

  await waitFor(() => expect(firstMutation.state.status).toBe('error'));
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  expect(stubServer.getRequests('PATCH /account')).toHaveLength(1);
});
