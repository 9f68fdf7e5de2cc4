import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushService } from './pushService';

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

const api = { PATCH: jest.fn() };
const data = { notificationId: 'n-1', businessId: 'b-1', kind: 'low_balance', targetId: 'b-1' };
// The shapes that the library's native code gives a push sent directly through APNs or FCM.
const notification = {
  request: Platform.select({
    ios: { content: { data: null }, trigger: { type: 'push', payload: { aps: {}, ...data } } },
    android: { content: { data }, trigger: { type: 'push', channelId: 'default' } },
  }),
};

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'token-1' });
});

test("sends the device's own token to the server", async () => {
  const actual = await createPushService().register(api);

  expect(actual).toBe('registered');
  expect(api.PATCH).toHaveBeenCalledWith('/me/push-token', {
    body: { pushToken: 'token-1', platform: Platform.OS },
  });
});

test('creates a notification channel on Android only', async () => {
  await createPushService().register(api);

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.select({ android: 1, ios: 0 }),
  );
});

test('asks for permission once, and sends nothing when it is refused', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });
  const pushService = createPushService();

  const actual = [await pushService.register(api), await pushService.register(api)];

  expect(actual).toEqual(['denied', 'denied']);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(api.PATCH).not.toHaveBeenCalled();
});

test('is unavailable when the phone cannot issue a token', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

  expect(await createPushService().register(api)).toBe('unavailable');
});

test.each([
  ['an arriving push', Notifications.addNotificationReceivedListener, notification, false],
  ['a tapped push', Notifications.addNotificationResponseReceivedListener, { notification }, true],
])('delivers the data of %s', (_description, addListener, event, wasTapped) => {
  const listener = jest.fn();
  createPushService().onReceive(listener);

  addListener.mock.lastCall[0](event);

  expect(listener).toHaveBeenCalledWith({ data: expect.objectContaining(data), wasTapped });
});

test('delivers the tap that launched the app, and clears it', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification });
  const listener = jest.fn();

  createPushService().onReceive(listener);

  expect(listener).toHaveBeenCalledWith({ data: expect.objectContaining(data), wasTapped: true });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
