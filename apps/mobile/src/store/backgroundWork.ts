import type { StoreApi } from 'zustand/vanilla';
import type { PlatformAdapters } from '../platform/adapters';
import type { SessionState } from './sessionState';

/** Has the system wake the app to sync while a user is signed in, and ends that at sign-out. */
export function connectBackgroundWork(
  { backgroundTask, notifications, errorLog }: PlatformAdapters,
  sessionStore: StoreApi<SessionState>,
  ensureStarted: () => Promise<void>,
): void {
  const logFailure = (error: unknown) => errorLog.logError('background_work_failed', error);

  /** Uses the engine of the open app, so a run never overlaps one that the user starts. */
  async function runBackgroundSync(): Promise<void> {
    await ensureStarted();
    const { userStores } = sessionStore.getState();
    await userStores?.sync.getState().syncNow();
    await userStores?.notifications.getState().updateNotifications();
  }

  backgroundTask.defineTask(() => runBackgroundSync().catch(logFailure));
  sessionStore.subscribe(({ phase }, previousState) => {
    if (phase === previousState.phase) return;
    if (phase === 'signed_in') backgroundTask.setEnabled(true).catch(logFailure);
    if (phase !== 'signed_out') return;
    notifications.cancelAllNotifications().catch(logFailure);
    backgroundTask.setEnabled(false).catch(logFailure);
  });
}
