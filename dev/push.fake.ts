import { focusManager } from '@tanstack/react-query';
import axios from 'axios';

import type { Push, PushData, PushPermission } from '@/services/push';

export const FAKE_PUSH_TOKEN = 'demo-push-token';
const POLL_INTERVAL_MS = 1500;

export interface FakeNotification {
  title: string;
  body: string;
  data: PushData;
}

export interface FakePush extends Push {
  /** Changes the permission, as a user does in the system settings before returning to the app. */
  setPermission(permission: PushPermission): void;
  /** Delivers `notification` in the foreground. Like the system, it drops it without permission. */
  emit(notification: FakeNotification): void;
  /** Taps a push. Without a listener, the tap is kept for the next one, as at a cold start. */
  open(data: PushData): void;
  rotateToken(token: string): void;
  onNotification(listener: (notification: FakeNotification) => void): () => void;
  onDismiss(listener: () => void): () => void;
}

function createEmitter<T>() {
  const listeners = new Set<(value: T) => void>();
  return {
    hasListeners: () => listeners.size > 0,
    emit: (value: T) => listeners.forEach((listener) => listener(value)),
    subscribe(listener: (value: T) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function createFakePush(initialPermission: PushPermission = 'granted'): FakePush {
  const notifications = createEmitter<FakeNotification>();
  const taps = createEmitter<PushData>();
  const tokens = createEmitter<string>();
  const dismissals = createEmitter<void>();
  let permission = initialPermission;
  let pendingTap: PushData | null = null;

  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    },
    getToken: async () => FAKE_PUSH_TOKEN,
    onTokenChange: tokens.subscribe,
    onReceive: (listener) => notifications.subscribe(({ data }) => listener(data)),
    onOpen(listener) {
      if (pendingTap) listener(pendingTap);
      pendingTap = null;
      return taps.subscribe(listener);
    },
    dismissNotifications: async () => dismissals.emit(),
    setPermission(nextPermission) {
      permission = nextPermission;
      focusManager.onFocus();
    },
    emit(notification) {
      if (permission === 'granted') notifications.emit(notification);
    },
    open(data) {
      if (taps.hasListeners()) taps.emit(data);
      else pendingTap = data;
    },
    rotateToken: tokens.emit,
    onNotification: notifications.subscribe,
    onDismiss: dismissals.subscribe,
  };
}

/** Emits the pushes that the dev server delivers to the fake's token, until the returned function is called. */
export function pollDevServerPushes(push: FakePush, apiUrl: string): () => void {
  async function drainPushes(): Promise<void> {
    const response = await axios.post<FakeNotification[]>(`${apiUrl}/dev/pushes/drain`, {
      pushToken: FAKE_PUSH_TOKEN,
    });
    response.data.forEach(push.emit);
  }
  // A failed poll is ignored: the server keeps the pushes until the next one.
  const interval = setInterval(() => drainPushes().catch(() => {}), POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}
