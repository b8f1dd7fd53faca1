import type { Translate } from '../i18n';
import type { WorkOrderStatus } from './workOrderSchemas';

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
