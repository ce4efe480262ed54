import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNativePush } from './native-push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const PUSH_DATA = { alertId: '7', marketId: 'US', assetId: 'asset-aapl' };
const buildNotification = (data) => ({ request: { content: { data } } });

test.each([
  ['granted', 'an allowed app', { status: 'granted', granted: true, canAskAgain: true }],
  ['undetermined', 'iOS before its prompt', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['undetermined', 'Android 13 before its prompt', { status: 'denied', granted: false, canAskAgain: true }],
  ['denied', 'a final refusal', { status: 'denied', granted: false, canAskAgain: false }],
  ['denied', 'Android with notifications turned off', { status: 'denied', granted: true, canAskAgain: true }],
])('the permission is %s for %s', async (expected, _scenario, response) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNativePush().getPermission()).toBe(expected);
});

test('only Android has its channel created before the permission prompt', async () => {
  let channelIds;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
    return { status: 'granted' };
  });

  await createNativePush().requestPermission();

  expect(channelIds).toEqual(Platform.OS === 'android' ? ['alerts'] : []);
});

test("the token is the device's native one", async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'native-token' });

  expect(await createNativePush().getToken()).toBe('native-token');
});

test('the tap that launched the app is reported once', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: buildNotification(PUSH_DATA) });
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const listener = jest.fn();
  const push = createNativePush();

  push.onOpen(listener);
  push.onOpen(listener);

  expect(listener.mock.calls).toEqual([[PUSH_DATA]]);
});

test('a tap while the app runs is reported', () => {
  const listener = jest.fn();
  createNativePush().onOpen(listener);

  const [[emitResponse]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  emitResponse({ notification: buildNotification(PUSH_DATA) });

  expect(listener).toHaveBeenCalledWith(PUSH_DATA);
});

test('a notification without alert data is ignored', () => {
  const listener = jest.fn();
  createNativePush().onReceive(listener);

  const [[emitNotification]] = Notifications.addNotificationReceivedListener.mock.calls;
  emitNotification(buildNotification({ campaign: 'other' }));

  expect(listener).not.toHaveBeenCalled();
});
