import { DAY_MS, HOUR_MS } from '../common';
import type { I18n } from '../i18n';
import { isActiveStatus } from './permissions';
import type { Priority, WorkOrder } from './workOrderSchemas';

const DUE_DELAY_MS_BY_PRIORITY: Record<Priority, number> = {
  urgent: 4 * HOUR_MS,
  high: DAY_MS,
  normal: 3 * DAY_MS,
  low: 7 * DAY_MS,
};

type DueState = Pick<WorkOrder, 'status' | 'dueAt'>;

export function getDefaultDueAt(priority: Priority, nowMs: number): string {
  return new Date(nowMs + DUE_DELAY_MS_BY_PRIORITY[priority]).toISOString();
}

export function isOverdue(order: DueState, nowMs: number): boolean {
  return isActiveStatus(order.status) && Date.parse(order.dueAt) < nowMs;
}

/** Returns `5 hours overdue`, or `null` when the order is not overdue. */
export function describeOverdue(
  order: DueState,
  nowMs: number,
  { t, formatDuration }: I18n,
): string | null {
  if (!isOverdue(order, nowMs)) return null;
  const duration = formatDuration(nowMs - Date.parse(order.dueAt));
  return t('common.workOrders.overdue', { duration });
}
