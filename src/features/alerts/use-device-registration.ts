import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useApiClient } from '@/api/api-client-context';
import { useIsOnline } from '@/api/connectivity';
import { retryUntilSuccess } from '@/api/retry';
import type { DeviceRegistration } from '@/api/types';
import { useSession } from '@/features/auth/session-context';
import { useServices } from '@/services/context';

import { usePushPermission } from './use-push-permission';

/** Registers the push token at launch, at sign-in, once permission is granted and when the token rotates. */
export function useDeviceRegistration(): void {
  const { push } = useServices();
  const apiClient = useApiClient();
  const { userId } = useSession();
  const { status } = usePushPermission();
  const canRegister = useIsOnline() && userId !== null && status === 'granted';

  useEffect(() => {
    if (!canRegister) return;

    function startRegistration(rotatedToken?: string): () => void {
      return retryUntilSuccess(async (signal) => {
        const device: DeviceRegistration = {
          // `getToken` also notifies the token listener, so calling it for a rotation would loop.
          pushToken: rotatedToken ?? (await push.getToken()),
          platform: Platform.OS === 'android' ? 'android' : 'ios',
        };
        await apiClient.put('/devices', device, { signal });
      });
    }

    let stopRegistration = startRegistration();
    const unsubscribe = push.onTokenChange((token) => {
      stopRegistration();
      stopRegistration = startRegistration(token);
    });
    return () => {
      unsubscribe();
      stopRegistration();
    };
  }, [apiClient, canRegister, push, userId]);
}
