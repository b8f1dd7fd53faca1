import type { Translate } from '../i18n';
import { isLateCompletion } from './dueTimes';
import type { WorkOrder, WorkOrderStatus } from './workOrderSchemas';

/** What a description of a work order needs from its reader's app. */
export interface WorkOrderFormatters {
  t: Translate;
  getUserName: (userId: string) => string;
  formatTime: (time: string) => string;
}

/** `in progress`, for the middle of a sentence. */
export function formatInlineStatus(status: WorkOrderStatus, t: Translate): string {
  return t(`common.workOrders.statuses.${status}`).toLowerCase();
}

/** Returns `Completed late` or the status, for a view that has room for one label only. */
export function formatOrderStatus(
  order: Pick<WorkOrder, 'status' | 'completedAt' | 'countedDueAt'>,
  t: Translate,
): string {
  const { status } = order;
  return isLateCompletion(order)
    ? t('common.serviceLevels.completedLate')
    : t(`common.workOrders.statuses.${status}`);
}

/** `#208 Leaking tap`, or the title alone for an order that has no number yet. */
export function getWorkOrderLabel({ number, title }: Pick<WorkOrder, 'number' | 'title'>): string {
  return number === null ? title : `${formatOrderNumber(number)} ${title}`;
}

export function formatOrderNumber(number: number): string {
  return `#${number}`;
}

/** Reads `208` or `#208`. Returns `null` for any other search. */
export function parseOrderNumber(search: string): number | null {
  const digits = /^#?\s*(\d{1,9})$/.exec(search.trim())?.[1];
  return digits === undefined ? null : Number(digits);
}
