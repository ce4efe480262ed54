import { useSyncExternalStore } from 'react';

const listeners = new Set<() => void>();
let networkState = { isConnected: true };

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Replaces the hook of expo-network. */
export function useNetworkState() {
  return useSyncExternalStore(subscribe, () => networkState);
}

export function getNetworkState() {
  return networkState;
}

export function setNetworkState(nextState: typeof networkState) {
  networkState = nextState;
  listeners.forEach((listener) => listener());
}
