import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export function createPushService() {
  let hasRequestedPermission = false;

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  // Android reports "denied" before the first request, so the status cannot tell whether to ask.
  async function obtainPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted || !canAskAgain || hasRequestedPermission) {
      return granted;
    }
    hasRequestedPermission = true;
    return (await Notifications.requestPermissionsAsync()).granted;
  }

  return {
    /** Sends the APNs or FCM token to the server. Resolves to 'registered', 'denied' or 'unavailable'. */
    async register(api) {
      if (Platform.OS === 'android') {
        // Android 13 shows its permission prompt only once a channel exists.
        await Notifications.setNotificationChannelAsync('default', {
          name: 'Payments and wallet',
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      if (!(await obtainPermission())) {
        return 'denied';
      }
      // This rejects on a phone without Google services, and in a build without push credentials.
      const token = await Notifications.getDevicePushTokenAsync().catch(() => null);
      if (!token) {
        return 'unavailable';
      }
      await api.PATCH('/me/push-token', { body: { pushToken: token.data, platform: token.type } });
      return 'registered';
    },

    /** Calls `listener({ data, wasTapped })`, also for the tap that launched the app. */
    onReceive(listener) {
      function handleTap(response) {
        Notifications.clearLastNotificationResponse();
        listener({ data: getPushData(response.notification), wasTapped: true });
      }

      const subscriptions = [
        Notifications.addNotificationReceivedListener((notification) =>
          listener({ data: getPushData(notification), wasTapped: false }),
        ),
        Notifications.addNotificationResponseReceivedListener(handleTap),
      ];
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) {
        handleTap(launchResponse);
      }
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}

// On iOS `content.data` is filled only for Expo's push relay; a direct APNs push has it in the trigger.
function getPushData({ request }) {
  return request.trigger?.payload ?? request.content.data ?? {};
}
