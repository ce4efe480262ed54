import { focusManager, onlineManager } from '@tanstack/react-query';
import { useNetworkState } from 'expo-network';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Reports the phone's network and foreground state to TanStack Query, which refetches when they return. */
export function useReportConnectivity(): void {
  const { isConnected = true } = useNetworkState();

  useEffect(() => onlineManager.setOnline(isConnected), [isConnected]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
