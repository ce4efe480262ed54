import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { Logo } from '@/components/ui/logo';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

import { pollDevServerPushes, type FakeNotification, type FakePush } from './push.fake';

const BANNER_DURATION_MS = 8000;

/** Stands in for the system's notification banner. It shows the dev server's pushes one at a time. */
export function PushBanner({ push, apiUrl }: { push: FakePush; apiUrl: string }) {
  const [notifications, setNotifications] = useState<FakeNotification[]>([]);
  const notification = notifications.at(0);

  useEffect(() => pollDevServerPushes(push, apiUrl), [push, apiUrl]);
  useEffect(() => push.onNotification((next) => setNotifications((queue) => [...queue, next])), [push]);
  useEffect(() => push.onDismiss(() => setNotifications([])), [push]);
  useEffect(() => {
    if (!notification) return;
    const timeout = setTimeout(() => setNotifications((queue) => queue.slice(1)), BANNER_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [notification]);

  if (!notification) return null;
  return (
    <View
      className="absolute inset-x-2 flex-row items-center gap-2 rounded-3xl border border-progressTrack bg-surfaceElevated p-3"
      style={{ top: (initialWindowMetrics?.insets.top ?? 0) + 8 }}
    >
      <Pressable
        aria-label={`Notification: ${notification.title}, ${notification.body}`}
        className="flex-1 flex-row items-center gap-3"
        onPress={() => {
          setNotifications([]);
          push.open(notification.data);
        }}
      >
        <Logo size={40} />
        <View className="flex-1">
          <Text variant="rowTitle" numberOfLines={1}>
            {notification.title}
          </Text>
          <Text numberOfLines={2}>{notification.body}</Text>
          {notifications.length > 1 && <Text variant="caption">{notifications.length - 1} more</Text>}
        </View>
      </Pressable>
      <IconButton icon="close" label="Dismiss notifications" onPress={() => setNotifications([])} />
    </View>
  );
}
