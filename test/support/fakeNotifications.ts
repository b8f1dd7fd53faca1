/** The system's notification centre, which outlives the app's process. */
export function createFakeNotifications(clock) {
  const notificationById = new Map();

  const notifications = {
    permission: 'granted',
    /** Oldest first. */
    getShown: () => [...notificationById.values()].filter(({ atMs }) => atMs <= clock.getTimeMs()),
    getCount: () => notificationById.size,
    /** Removes the shown notifications, as a user's swipe does, and returns them. */
    takeShown() {
      const shown = notifications.getShown();
      for (const { id } of shown) notificationById.delete(id);
      return shown;
    },

    getPermission: async () => notifications.permission,
    requestPermission: async () => void (notifications.permission = 'granted'),
    async scheduleNotification({ delayMs, ...notification }) {
      // iOS refuses a request without the permission.
      if (notifications.permission !== 'granted') throw new Error('notifications are not allowed');
      notificationById.set(notification.id, { ...notification, atMs: clock.getTimeMs() + delayMs });
    },
    cancelNotification: async (id) => void notificationById.delete(id),
    cancelAllNotifications: async () => notificationById.clear(),
  };
  return notifications;
}
