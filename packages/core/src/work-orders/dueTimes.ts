import { DAY_MS, HOUR_MS, MINUTE_MS } from '../common';
import type { I18n } from '../i18n';
import { addWorkingMs, countWorkingMs, getWorkingDayMs, type WorkingHours } from '../setup';
import { isActiveStatus } from './permissions';
import { getWorkingCalendar, type ServiceLevel } from './serviceLevels';
import type { Priority, WorkOrder } from './workOrderSchemas';

type DueState = Pick<WorkOrder, 'status' | 'dueAt'>;
type CompletionState = Pick<WorkOrder, 'completedAt' | 'countedDueAt'>;

/** `startMs` is the time of the creation, or of the reopening. */
export function getDefaultDueAt(
  priority: Priority,
  startMs: number,
  serviceLevel: ServiceLevel,
): string {
  const durationMs = serviceLevel.dueMinutesByPriority[priority] * MINUTE_MS;
  const calendar = getWorkingCalendar(priority, serviceLevel);
  return new Date(addWorkingMs(startMs, durationMs, calendar)).toISOString();
}

export function isOverdue(order: DueState, nowMs: number): boolean {
  return isActiveStatus(order.status) && Date.parse(order.dueAt) < nowMs;
}

export function isLateCompletion<Order extends CompletionState>(
  order: Order,
): order is Order & Record<keyof CompletionState, string> {
  const { completedAt, countedDueAt } = order;
  return completedAt !== null && countedDueAt !== null && completedAt > countedDueAt;
}

/** `40 working minutes` or `2 working days 3 hours`: the largest unit and the next, rounded down. */
function formatWorkingDuration(durationMs: number, workingHours: WorkingHours, { t }: I18n) {
  const workingDayMs = getWorkingDayMs(workingHours);
  const remainderMs = durationMs % workingDayMs;
  const parts = [
    { unit: 'day', count: Math.floor(durationMs / workingDayMs) },
    { unit: 'hour', count: Math.floor(remainderMs / HOUR_MS) },
    { unit: 'minute', count: Math.floor((remainderMs % HOUR_MS) / MINUTE_MS) },
  ] as const;
  const index = parts.findIndex(({ count }) => count > 0);
  const [largest, next] = [parts[index], parts[index + 1]];
  if (!largest) return null;
  const text = t(`common.serviceLevels.workingTime.${largest.unit}`, { count: largest.count });
  return next?.count ? `${text} ${t(`common.time.${next.unit}s`, { count: next.count })}` : text;
}

/** From this many days, `formatTimeOverdue` omits the hours. */
const MIN_ROUNDED_DAY_COUNT = 5;

/** Formats the time that counts from `dueAt` to `timeMs`. `null` is less than a working minute. */
export function formatTimeOverdue(
  { priority, dueAt }: Pick<WorkOrder, 'priority' | 'dueAt'>,
  timeMs: number,
  serviceLevel: ServiceLevel,
  i18n: I18n,
): string | null {
  const calendar = getWorkingCalendar(priority, serviceLevel);
  const exactMs = countWorkingMs(Date.parse(dueAt), timeMs, calendar);
  const dayMs = calendar.workingHours ? getWorkingDayMs(calendar.workingHours) : DAY_MS;
  const durationMs =
    exactMs < MIN_ROUNDED_DAY_COUNT * dayMs ? exactMs : exactMs - (exactMs % dayMs);
  return calendar.workingHours
    ? formatWorkingDuration(durationMs, calendar.workingHours, i18n)
    : i18n.formatDuration(durationMs);
}

/** Returns `Was first due 4 Jan 09:31` for an order whose due time was moved after it was missed. */
export function describeMissedDueTime(
  { dueAt, countedDueAt, completedAt }: DueState & CompletionState,
  nowMs: number,
  { t, formatInlineRelativeTime }: I18n,
): string | null {
  if (!countedDueAt || countedDueAt === dueAt) return null;
  if (completedAt && completedAt <= countedDueAt) return null;
  return t('common.serviceLevels.missedDueTime', {
    time: formatInlineRelativeTime(countedDueAt, nowMs),
  });
}

/** Returns `5 hours overdue`, `3 days late` for a late completion, or `null` for neither. */
export function describeLateness(
  order: DueState & CompletionState & Pick<WorkOrder, 'priority'>,
  nowMs: number,
  serviceLevel: ServiceLevel,
  i18n: I18n,
): string | null {
  const { t } = i18n;
  if (isOverdue(order, nowMs)) {
    const duration = formatTimeOverdue(order, nowMs, serviceLevel, i18n);
    return duration
      ? t('common.workOrders.overdue', { duration })
      : t('common.serviceLevels.overdue');
  }
  if (!isLateCompletion(order)) return null;
  if (order.countedDueAt !== order.dueAt) return describeMissedDueTime(order, nowMs, i18n);
  const duration = formatTimeOverdue(order, Date.parse(order.completedAt), serviceLevel, i18n);
  return duration && t('common.serviceLevels.lateBy', { duration });
}
