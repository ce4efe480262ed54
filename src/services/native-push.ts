import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { pushDataSchema, type Push, type PushData, type PushPermission } from './push';

/** The server's FCM messages name this channel. */
const ANDROID_CHANNEL_ID = 'alerts';

/** Android 13 shows no permission prompt until the app has a channel. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Watchlist alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function convertPermission(response: Notifications.NotificationPermissionsStatus): PushPermission {
  if (response.status === 'granted') return 'granted';
  // Android 13 reports the status 'denied' before its first prompt, so only `canAskAgain` tells them apart.
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}

function forwardPushData(notification: Notifications.Notification, listener: (data: PushData) => void): void {
  const result = pushDataSchema.safeParse(notification.request.content.data);
  if (result.success) listener(result.data);
}

/** Push through APNs and FCM directly, with the device's native token. */
export function createNativePush(): Push {
  Notifications.setNotificationHandler({
    // Android shows no banner for a silent notification.
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      return convertPermission(await Notifications.getPermissionsAsync());
    },
    async requestPermission() {
      await createAndroidChannel();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },
    async getToken() {
      await createAndroidChannel();
      return (await Notifications.getDevicePushTokenAsync()).data;
    },
    onTokenChange(listener) {
      const subscription = Notifications.addPushTokenListener((token) => listener(token.data));
      return () => subscription.remove();
    },
    onReceive(listener) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        forwardPushData(notification, listener),
      );
      return () => subscription.remove();
    },
    onOpen(listener) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        // Otherwise the next subscriber would receive this tap again.
        Notifications.clearLastNotificationResponse();
        forwardPushData(response.notification, listener);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const lastResponse = Notifications.getLastNotificationResponse();
      if (lastResponse) handleResponse(lastResponse);
      return () => subscription.remove();
    },
    dismissNotifications: Notifications.dismissAllNotificationsAsync,
  };
}
