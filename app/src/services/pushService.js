import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// The server's FCM messages name this channel.
const ANDROID_CHANNEL_ID = 'default';

// In the foreground the app shows a toast instead of the system's banner.
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: false,
  shouldShowList: false,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

/** Android 13 reports "denied" before the first request, so `canAskAgain` identifies a denial. */
function getPermissionState({ status, granted, canAskAgain }) {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

async function isChannelBlocked() {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(ANDROID_CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

function convertNotification({ request }) {
  const { data, title, body } = request.content;
  return { ...data, title, body };
}

function subscribeListener(addListener, listener) {
  const subscription = addListener(listener);
  return () => subscription.remove();
}

/**
 * Notifications straight from APNs and FCM. A notification is the push's data with its `title` and
 * `body`. Each `on…` method returns the function that removes its handler.
 */
export function createPushService() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    platform: Platform.OS,

    /** Resolves with "granted", "denied", or "undetermined" while the system can still ask. */
    async permissionState() {
      if (await isChannelBlocked()) return 'denied';
      return getPermissionState(await Notifications.getPermissionsAsync());
    },

    /** Requests permission if necessary. Resolves with the native token, or null if refused. */
    async register() {
      if (Platform.OS === 'android') {
        // Android 13 shows the permission dialog only once a channel exists.
        await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
          name: 'Orders and news',
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      let { status } = await Notifications.getPermissionsAsync();
      if (status !== 'granted') ({ status } = await Notifications.requestPermissionsAsync());
      if (status !== 'granted') return null;
      return (await Notifications.getDevicePushTokenAsync()).data;
    },

    /** Invalidates the token and removes the account's notifications from the phone. */
    async unregister() {
      await Promise.all([
        Notifications.unregisterForNotificationsAsync(),
        Notifications.dismissAllNotificationsAsync(),
      ]);
    },

    /** Reports a replaced token, and also the unchanged token after each `register()`. */
    onToken(handler) {
      return subscribeListener(Notifications.addPushTokenListener, ({ data }) => handler(data));
    },

    /** Reports a notification that arrives in the foreground. */
    onReceive(handler) {
      return subscribeListener(Notifications.addNotificationReceivedListener, (notification) =>
        handler(convertNotification(notification)),
      );
    },

    /** Reports each tap once, including the last one made before `handler` was added. */
    onOpen(handler) {
      function handleResponse({ notification }) {
        Notifications.clearLastNotificationResponse();
        handler(convertNotification(notification));
      }
      const pendingResponse = Notifications.getLastNotificationResponse();
      if (pendingResponse) handleResponse(pendingResponse);
      return subscribeListener(
        Notifications.addNotificationResponseReceivedListener,
        handleResponse,
      );
    },
  };
}
