import AsyncStorage from '@react-native-async-storage/async-storage';
import { createTestServices } from '@tests/services';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { useStartup } from './use-startup';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

function renderStartup() {
  const services = createTestServices();
  const { result } = renderHook(() => useStartup(services));
  return { result, waitForStatus: (status) => waitFor(() => expect(result.current.status).toBe(status)) };
}

test('the splash screen stays until the stored state is restored', async () => {
  const { waitForStatus } = renderStartup();
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  await waitForStatus('ready');

  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('a launch that could not read storage can be retried', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('The database is locked.'));
  const { result, waitForStatus } = renderStartup();
  await waitForStatus('failed');

  act(() => result.current.retry());

  await waitForStatus('ready');
  consoleError.mockRestore();
});
