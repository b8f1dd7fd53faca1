/** `blocked`: only the system's settings can grant it. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export interface LocalNotification {
  /** A notification replaces any other with its id. */
  id: string;
  title: string;
  body: string;
  /** A tap passes this to the listeners of `Links`. */
  url: string;
  /** 0 shows the notification at once. */
  delayMs: number;
  /** Android lists the app's notifications under this name in its settings. */
  channelName: string;
}

/** Local notifications only. Changes take effect in the order of their calls. */
export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  /** Asks the user, or opens the system's settings if the permission is `blocked`. */
  requestPermission(): Promise<void>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Removes the notification, whether it is scheduled or shown. */
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
}
