import { useEffect, useState } from 'react';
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
  const [pushToken, setPushToken] = useState<string | null>(null);

  useEffect(() => push.onTokenChange(setPushToken), [push]);

  useEffect(() => {
    if (!canRegister || pushToken !== null) return;
    return retryUntilSuccess(async () => setPushToken(await push.getToken()));
  }, [canRegister, push, pushToken]);

  useEffect(() => {
    if (!canRegister || pushToken === null) return;
    const device: DeviceRegistration = { pushToken, platform: Platform.OS === 'android' ? 'android' : 'ios' };
    return retryUntilSuccess((signal) => apiClient.put('/devices', device, { signal }));
  }, [apiClient, canRegister, pushToken, userId]);
}
