import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPushService } from './pushService';

// The automatic mock has the installed module's exports, so a call to an absent function fails.
jest.mock('expo-notifications');
// jest-expo otherwise reports Expo Go, where importing expo-notifications logs a warning.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
// jest-expo has no mocks for these two Android modules.
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };
const ORDER_DATA = { type: 'order', orderId: 'order-1', status: 'Dispatched' };
const ORDER_TEXT = { title: 'Order dispatched', body: 'Your order is on its way.' };
const SYSTEM_NOTIFICATION = { request: { content: { ...ORDER_TEXT, data: ORDER_DATA } } };

function emitEvent(addListener, event) {
  const [listener] = addListener.mock.lastCall;
  listener(event);
}

/** Like the native module, keeps the last response until it is cleared. */
function storeResponse(response) {
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  Notifications.clearLastNotificationResponse.mockImplementation(() => storeResponse(null));
}

beforeEach(() => {
  jest.clearAllMocks();
  storeResponse(null);
  Notifications.getNotificationChannelAsync.mockResolvedValue(null);
  Notifications.getPermissionsAsync.mockResolvedValue(UNDETERMINED);
  Notifications.requestPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: 'native-token' });
});

describe('permissionState', () => {
  test.each([
    ['granted', 'after a grant', GRANTED],
    ['undetermined', 'before the first request on iOS', UNDETERMINED],
    ['undetermined', 'before the first request on Android 13', { ...DENIED, canAskAgain: true }],
    ['denied', 'after a final refusal', DENIED],
    [
      'denied',
      'when Android has the permission but blocks the app',
      { ...GRANTED, status: 'denied' },
    ],
  ])('is %s %s', async (expected, description, permissions) => {
    Notifications.getPermissionsAsync.mockResolvedValue(permissions);

    expect(await createPushService().permissionState()).toBe(expected);
  });

  test('is denied when the channel is blocked, on Android only', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
    Notifications.getNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });

    const permission = await createPushService().permissionState();

    expect(permission).toBe(Platform.select({ android: 'denied', ios: 'granted' }));
  });
});

describe('register', () => {
  test("returns the platform's native token, not an Expo push token", async () => {
    const pushService = createPushService();

    expect(await pushService.register()).toBe('native-token');
    expect(pushService.platform).toBe(Platform.OS);
    expect(Notifications.getExpoPushTokenAsync).not.toHaveBeenCalled();
  });

  test('creates the default channel before the permission request, on Android only', async () => {
    let channelIds;
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
      return GRANTED;
    });

    await createPushService().register();

    expect(channelIds).toEqual(Platform.select({ android: ['default'], ios: [] }));
  });

  test('does not request a permission that is already granted', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);

    await createPushService().register();

    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('returns null when the permission is refused', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue(DENIED);

    expect(await createPushService().register()).toBeNull();
  });
});

describe('unregister', () => {
  test('invalidates the native token', async () => {
    await createPushService().unregister();

    expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  test('dismisses the delivered notifications', async () => {
    await createPushService().unregister();

    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('events', () => {
  const handler = jest.fn();

  test("hides the system's banner in the foreground", async () => {
    createPushService();

    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification(SYSTEM_NOTIFICATION)).toMatchObject({
      shouldShowBanner: false,
      shouldShowList: false,
    });
  });

  test('onToken reports a replaced token', () => {
    createPushService().onToken(handler);

    emitEvent(Notifications.addPushTokenListener, { type: Platform.OS, data: 'second-token' });

    expect(handler).toHaveBeenCalledWith('second-token');
  });

  test("onReceive reports a push's data with its text", () => {
    createPushService().onReceive(handler);

    emitEvent(Notifications.addNotificationReceivedListener, SYSTEM_NOTIFICATION);

    expect(handler).toHaveBeenCalledWith({ ...ORDER_DATA, ...ORDER_TEXT });
  });

  test('onOpen reports a tap', () => {
    createPushService().onOpen(handler);

    emitEvent(Notifications.addNotificationResponseReceivedListener, {
      notification: SYSTEM_NOTIFICATION,
    });

    expect(handler).toHaveBeenCalledWith({ ...ORDER_DATA, ...ORDER_TEXT });
  });

  test('onOpen reports the tap that launched the app to the first handler only', () => {
    storeResponse({ notification: SYSTEM_NOTIFICATION });
    const pushService = createPushService();
    const secondHandler = jest.fn();

    pushService.onOpen(handler);
    pushService.onOpen(secondHandler);

    expect(handler.mock.calls).toEqual([[{ ...ORDER_DATA, ...ORDER_TEXT }]]);
    expect(secondHandler).not.toHaveBeenCalled();
  });

  test.each([
    ['onToken', Notifications.addPushTokenListener],
    ['onReceive', Notifications.addNotificationReceivedListener],
    ['onOpen', Notifications.addNotificationResponseReceivedListener],
  ])('%s returns the function that removes its listener', (methodName, addListener) => {
    const subscription = { remove: jest.fn() };
    addListener.mockReturnValue(subscription);
    const unsubscribe = createPushService()[methodName](handler);

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
