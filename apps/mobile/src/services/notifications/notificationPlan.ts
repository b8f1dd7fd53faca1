import {
  type AppLinkTarget,
  type Area,
  formatOrderNumber,
  getAreaLabel,
  HOUR_MS,
  type I18n,
  MINUTE_MS,
  type Site,
  type WorkOrder,
} from '@tallywalk/core';
import compact from 'lodash/compact.js';
import partition from 'lodash/partition.js';
import type { SyncItem } from '../../database/syncItem';
import { getHeadItems, isRefused } from '../sync/retryPolicy';

const UNSENT_DELAY_MS = HOUR_MS;
/** Each record of a backlog is the oldest in turn. A run that sends it within this time shows nothing. */
const MIN_UNSENT_DELAY_MS = 15 * MINUTE_MS;
const DUE_LEAD_TIME_MS = HOUR_MS;
/** iOS keeps 64 scheduled notifications. */
const MAX_DUE_REMINDER_COUNT = 60;

export interface PlannedNotification {
  /** Identifies the event, of which the user is told once. */
  id: string;
  /** On the server's clock. */
  timeMs: number;
  /** The least delay from when it is first scheduled, also where `timeMs` has passed. */
  minDelayMs?: number;
  title: string;
  /** Never has a note or a description, because a locked phone shows it. */
  body: string;
  target: AppLinkTarget;
  /** The id of a notification that makes this one needless if both would show at once. */
  supersededById?: string;
}

/** Plans one reminder for the oldest waiting record, and one for the oldest refused one. */
export function planUnsentReminders(
  { t }: I18n<'phone'>,
  pendingItems: readonly SyncItem[],
): PlannedNotification[] {
  return partition(getHeadItems(pendingItems), isRefused).flatMap(([oldest, ...others]) => {
    if (!oldest) return [];
    const { id, name, entity, entityId, createdAt } = oldest;
    const kind = isRefused(oldest) ? 'refused' : 'unsent';
    const count = others.length;
    const reminder: PlannedNotification = {
      id: `${kind}.${id}`,
      timeMs: Date.parse(createdAt) + UNSENT_DELAY_MS,
      title: t(`phone.notifications.${kind}.title`),
      body:
        count > 0
          ? t(`phone.notifications.${kind}.severalRecords`, { name, count })
          : t(`phone.notifications.${kind}.oneRecord`, { name }),
      // Only Sync and settings lists several records, and resolves a refusal.
      target:
        kind === 'unsent' && count === 0 ? { route: entity, id: entityId } : { route: 'sync' },
    };
    if (kind === 'unsent') return [{ ...reminder, minDelayMs: MIN_UNSENT_DELAY_MS }];
    const refusal = { ...reminder, id: `refusal.${id}`, timeMs: 0 };
    return [refusal, { ...reminder, supersededById: refusal.id }];
  });
}

interface Locations {
  siteById: ReadonlyMap<string, Site>;
  areaById: ReadonlyMap<string, Area>;
}

export const isWorkOrderNotificationId = (id: string) => /^(assigned|due)\./.test(id);

/** `openOrders` are the user's own, soonest due first. */
export function planWorkOrderNotifications(
  { t, formatDateTime }: I18n<'phone'>,
  openOrders: readonly Pick<WorkOrder, 'id' | 'number' | 'title' | 'dueAt' | 'siteId' | 'areaId'>[],
  { siteById, areaById }: Locations,
  nowMs: number,
): PlannedNotification[] {
  const overdueCount = openOrders.filter((order) => Date.parse(order.dueAt) <= nowMs).length;
  return openOrders.flatMap(({ id, number, title, dueAt, siteId, areaId }, orderIndex) => {
    const area = areaById.get(areaId ?? '');
    const locationText = compact([
      number && formatOrderNumber(number),
      area && getAreaLabel(area),
      siteById.get(siteId)?.name,
    ]).join(' · ');
    const dueText = t('common.workOrders.dueTime', { time: formatDateTime(dueAt) });
    const assignment: PlannedNotification = {
      id: `assigned.${id}`,
      timeMs: 0,
      title: t('phone.notifications.assigned', { title }),
      body: `${locationText}\n${dueText}`,
      target: { route: 'workOrder', id },
    };
    if (orderIndex >= overdueCount + MAX_DUE_REMINDER_COUNT) return [assignment];
    const dueAtMs = Date.parse(dueAt);
    const reminder = {
      ...assignment,
      id: `due.${id}.${dueAtMs}`,
      timeMs: dueAtMs - DUE_LEAD_TIME_MS,
      title: t(`phone.notifications.${dueAtMs > nowMs ? 'dueSoon' : 'overdue'}`, { title }),
      supersededById: assignment.id,
    };
    return [assignment, reminder];
  });
}
