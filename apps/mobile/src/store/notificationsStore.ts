import type { I18n, Locale } from '@tallywalk/core';
import { createStore } from 'zustand/vanilla';
import type { NotificationSettings } from '../database/notificationRecord';
import { createOperationQueue } from '../platform/operationQueue';
import {
  cancelObsoleteNotifications,
  schedulePlannedNotifications,
} from '../services/notifications/applyPlan';
import {
  planUnsentReminders,
  planWorkOrderNotifications,
} from '../services/notifications/notificationPlan';
import type { NotificationsState } from './notificationsState';
import { getChosenLocale } from './preferences';
import type { UserStores } from './sessionState';
import { memoiseByDependencies, type StoreContext, tryWrite } from './storeContext';

const INITIAL_SETTINGS = { hasBaseline: false, isPromptDismissed: false };

export function createNotificationsStore(
  context: StoreContext,
  { setup, workOrders, sync }: Pick<UserStores, 'setup' | 'workOrders' | 'sync'>,
  getI18n: (locale: Locale | null) => I18n<'phone'>,
) {
  const { work, cache } = context;
  const { notifications, isForeground, clock, errorLog } = context.adapters;
  const settings = cache.notificationSettings;
  const runInSequence = createOperationQueue();
  let waitingUpdate: Promise<void> | null = null;

  function saveSettings(changes: Partial<NotificationSettings>): void {
    settings.setValue({ ...INITIAL_SETTINGS, ...settings.getValue(), ...changes });
  }

  function logFailure(error: unknown): void {
    if (!context.isClosed()) errorLog.logError('notifications_failed', error);
  }

  async function applyPlan(): Promise<void> {
    // A new cache has no record of what the previous one, or the previous user, scheduled.
    if (!context.isClosed() && !settings.getValue()) {
      await notifications.cancelAllNotifications();
      saveSettings({});
    }
    const permission = await notifications.getPermission();
    if (context.isClosed()) return;
    store.setState({ permission });
    const i18n = getI18n(getChosenLocale(context));
    const nowMs = clock.getTimeMs();
    const { isDownloadComplete } = sync.getState();
    const hasBaseline = !!settings.getValue()?.hasBaseline;
    const plan = [
      ...planUnsentReminders(i18n, work.queue.getPendingItems()),
      ...planWorkOrderNotifications(
        i18n,
        workOrders.getState().myOpenWorkOrders,
        setup.getState(),
        nowMs,
      ),
    ];
    const planContext = {
      notifications,
      nowMs,
      records: cache.notifications,
      serverUrl: context.tokens.getSession().serverUrl,
      channelName: i18n.t('phone.notifications.channelName'),
      isGranted: permission === 'granted',
      showsElapsed: hasBaseline && !isForeground.getValue(),
      isCacheRebuilding: hasBaseline && !isDownloadComplete,
    };
    await cancelObsoleteNotifications(planContext, plan);
    await schedulePlannedNotifications(planContext, plan);
    if (isDownloadComplete && !hasBaseline) saveSettings({ hasBaseline: true });
  }

  /** Calls share an update that has not started, since it will read the newest state. */
  function updateNotifications(): Promise<void> {
    waitingUpdate ??= runInSequence(() => {
      waitingUpdate = null;
      return applyPlan();
    }).catch(logFailure);
    return waitingUpdate;
  }

  function dismissPrompt(): void {
    tryWrite(context, () => saveSettings({ isPromptDismissed: true }));
    store.setState({ isPromptDismissed: true });
  }

  const store = createStore<NotificationsState>(() => ({
    permission: null,
    isPromptDismissed: !!settings.getValue()?.isPromptDismissed,
    dismissPrompt,
    updateNotifications,
    async requestPermission() {
      dismissPrompt();
      await notifications.requestPermission().catch(logFailure);
      await updateNotifications();
    },
  }));

  context.onRefresh(
    memoiseByDependencies(
      () => [
        work.queue.getRevision('inspection'),
        work.queue.getRevision('workOrder'),
        workOrders.getState().myOpenWorkOrders,
        sync.getState().isDownloadComplete,
        getChosenLocale(context),
        // The permission can change in the system's settings.
        isForeground.getValue(),
      ],
      () => void updateNotifications(),
    ),
  );
  return store;
}
