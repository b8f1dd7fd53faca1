import type { LocalNotification } from '@tallywalk/mobile/src/platform/notifications';
import { SYSTEM_STORAGE_KEY } from './contract';
import { createSharedStore } from './sharedStore';

/** What a phone's operating system holds for the app. */
interface SystemState {
  notifications: (LocalNotification & { timeMs: number })[];
  /** A link that was opened, until the app has received it. */
  openedUrl: string | null;
}

export type SystemStore = ReturnType<typeof createSystemStore>;

export function createSystemStore() {
  return createSharedStore<SystemState>(SYSTEM_STORAGE_KEY, { notifications: [], openedUrl: null });
}
