import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { LocalNotification, NotificationPermission, Notifications } from '../notifications';
import { createOperationQueue } from '../operationQueue';

const CHANNEL_ID = 'work';

/** Ignores `status`, which on Android 13 and later is `denied` before the user has been asked. */
async function getPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

async function requestPermission(): Promise<void> {
  if ((await getPermission()) === 'blocked') return Linking.openSettings();
  await ExpoNotifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

/** Uses an interval, because iOS throws for a date that has passed while the call was under way. */
function createTrigger(delayMs: number): ExpoNotifications.NotificationTriggerInput {
  if (delayMs === 0) return { channelId: CHANNEL_ID };
  const type = ExpoNotifications.SchedulableTriggerInputTypes.TIME_INTERVAL;
  return { type, seconds: Math.ceil(delayMs / 1000), channelId: CHANNEL_ID };
}

async function scheduleNotification(notification: LocalNotification): Promise<void> {
  const { id, title, body, url, delayMs, channelName } = notification;
  if (Platform.OS === 'android') {
    await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: ExpoNotifications.AndroidImportance.HIGH,
    });
  }
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { url } },
    trigger: createTrigger(delayMs),
  });
}

/** Never asks for a push token, so the app contacts no push service. */
export function createNotifications(): Notifications {
  const runInSequence = createOperationQueue();
  // Without a handler, the library drops a notification that is due while the app is open.
  ExpoNotifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermission,
    requestPermission,
    scheduleNotification: (notification) => runInSequence(() => scheduleNotification(notification)),
    cancelNotification: (id) =>
      runInSequence(async () => {
        await ExpoNotifications.cancelScheduledNotificationAsync(id);
        await ExpoNotifications.dismissNotificationAsync(id);
      }),
    cancelAllNotifications: () =>
      runInSequence(async () => {
        await ExpoNotifications.cancelAllScheduledNotificationsAsync();
        await ExpoNotifications.dismissAllNotificationsAsync();
      }),
  };
}
