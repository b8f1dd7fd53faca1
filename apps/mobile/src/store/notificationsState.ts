import type { NotificationPermission } from '../platform/notifications';

export interface NotificationsState {
  /** `null` until the system has answered. */
  permission: NotificationPermission | null;
  /** The user has answered Home's offer. It is made again after the next sign-in. */
  isPromptDismissed: boolean;
  requestPermission: () => Promise<void>;
  dismissPrompt: () => void;
  /** Resolves when the system's notifications agree with the stored data. Never rejects. */
  updateNotifications: () => Promise<void>;
}
