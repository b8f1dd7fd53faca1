import type { Translate } from '../i18n';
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
