import type { Notifications } from '@tallywalk/mobile/src/platform/notifications';
import type { SwitchStore } from '../switchStore';
import type { SystemStore } from '../systemStore';

/** The frame's panel shows the notifications. */
export function createNotifications(
  switchStore: SwitchStore,
  systemStore: SystemStore,
): Notifications {
  const listOthers = (id: string) =>
    systemStore.getState().notifications.filter((entry) => entry.id !== id);
  const saveList = (notifications: ReturnType<typeof listOthers>) =>
    Promise.resolve(systemStore.setState({ notifications }));

  return {
    getPermission: () =>
      Promise.resolve(switchStore.getState().notificationPermission ? 'granted' : 'requestable'),
    requestPermission: () =>
      Promise.resolve(switchStore.setState({ notificationPermission: true })),
    scheduleNotification(notification) {
      const timeMs = Date.now() + notification.delayMs;
      return saveList([...listOthers(notification.id), { ...notification, timeMs }]);
    },
    cancelNotification: (id) => saveList(listOthers(id)),
    cancelAllNotifications: () => saveList([]),
  };
}
