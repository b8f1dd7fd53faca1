import { getAppLinkPath, getAppSchemeUrl } from '@tallywalk/core';
import type { NotificationRecord } from '../../database/notificationRecord';
import type { Table } from '../../database/recordStore';
import type { Notifications } from '../../platform/notifications';
import { isWorkOrderNotificationId, type PlannedNotification } from './notificationPlan';

interface PlanContext {
  notifications: Notifications;
  records: Table<NotificationRecord>;
  serverUrl: string;
  channelName: string;
  nowMs: number;
  isGranted: boolean;
  /** Whether to show a new notification whose time has come. If not, it is only recorded. */
  showsElapsed: boolean;
  /** If so, a work order that the plan lacks may still be the user's. */
  isCacheRebuilding: boolean;
}

/** Cancels each recorded notification that is no longer planned. */
export async function cancelObsoleteNotifications(
  { notifications, records, isCacheRebuilding }: PlanContext,
  plan: readonly PlannedNotification[],
): Promise<void> {
  const plannedIds = new Set(plan.map(({ id }) => id));
  for (const id of records.getIds()) {
    if (plannedIds.has(id) || (isCacheRebuilding && isWorkOrderNotificationId(id))) continue;
    await notifications.cancelNotification(id);
    records.deleteRecord(id);
  }
}

/** Records each notification after scheduling it, so a kill can repeat one but never lose it. */
export async function schedulePlannedNotifications(
  context: PlanContext,
  plan: readonly PlannedNotification[],
): Promise<void> {
  const { notifications, records, serverUrl, channelName, nowMs, isGranted } = context;
  const scheduledIds = new Set<string | undefined>();
  for (const { id, timeMs, minDelayMs = 0, title, body, target, supersededById } of plan) {
    const record = records.getRecord(id);
    const delayMs = Math.max(timeMs - nowMs, record ? 0 : minDelayMs);
    const isUnchanged = record?.timeMs === timeMs && record.title === title && record.body === body;
    if (delayMs > 0 ? isUnchanged || !isGranted : record) continue;
    if (delayMs > 0 || (isGranted && context.showsElapsed && !scheduledIds.has(supersededById))) {
      const url = getAppSchemeUrl(serverUrl, getAppLinkPath(target));
      await notifications.scheduleNotification({ id, title, body, url, delayMs, channelName });
      scheduledIds.add(id);
    }
    records.putRecord(id, { timeMs, title, body });
  }
}
