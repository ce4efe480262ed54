import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { CONTENT_QUERIES } from '@/api/background-task';
import { useSession } from '@/features/auth/session-context';
import { useServices } from '@/services/context';
import type { PushData } from '@/services/push';
import { useAppRuntime } from '@/startup/app-runtime-context';

import { useMarkRead } from './use-alerts';
import { useDeviceRegistration } from './use-device-registration';
import { useOpenAlertSubject } from './use-open-alert-subject';

/** One run can send a push for each watched asset, and one refresh serves them all. */
const REFRESH_DEBOUNCE_MS = 300;

function useOpenTappedPush() {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { userId } = useSession();
  const markRead = useMarkRead();
  const openAlertSubject = useOpenAlertSubject();

  const openPush = useEffectEvent((data: PushData) => {
    // A push follows a new run, so even recently loaded data is out of date.
    void queryClient.invalidateQueries(CONTENT_QUERIES);
    if (userId !== null) markRead({ alertId: data.alertId });
    openAlertSubject(data);
  });
  useEffect(() => push.onOpen((data) => openPush(data)), [push]);
}

function useRefreshOnPush() {
  const { push } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = push.onReceive(() => {
      clearTimeout(timeout);
      timeout = setTimeout(() => queryClient.invalidateQueries(CONTENT_QUERIES), REFRESH_DEBOUNCE_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timeout);
    };
  }, [push, queryClient]);
}

/** Delivered notifications name the account's watched assets, which the phone's next user must not see. */
function useDismissNotificationsOnSignOut() {
  const { push } = useServices();
  const { sessionStore } = useAppRuntime();

  useEffect(
    () =>
      sessionStore.subscribe((event) => {
        if (event !== 'signedIn') void push.dismissNotifications();
      }),
    [push, sessionStore],
  );
}

/** Registers the device and handles pushes. Mount it only once the disclaimer is accepted, since it navigates. */
export function PushListener() {
  useDeviceRegistration();
  useOpenTappedPush();
  useRefreshOnPush();
  useDismissNotificationsOnSignOut();
  return null;
}
