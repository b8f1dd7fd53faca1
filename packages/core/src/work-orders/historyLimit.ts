import { hasPermission, type UserAccess } from '../accounts';
import { ApiError, LIMITS } from '../common';
import { findTransition } from './permissions';
import { EDITABLE_WORK_ORDER_FIELDS, type WorkOrder } from './workOrderSchemas';

/** Extra length, so that no other user can block a supervisor's edit or reopening. */
const RESERVED_LENGTH = LIMITS.workOrderHistoryLength / 4;
const MAX_EXEMPT_EVENT_COUNT = 10;

const HISTORY_FULL_MESSAGE =
  'The history of this work order is full. It can still be completed, closed or cancelled.';

/**
 * Refuses the write that turned `stored` into `merged` if it takes the history past its limit. A
 * write that advances the status is exempt: without a reopening, an order has at most three.
 */
export function assertHistoryLength(
  stored: WorkOrder,
  merged: WorkOrder,
  sender: UserAccess,
): void {
  const isStatusChanged = merged.status !== stored.status;
  const isAdvance = isStatusChanged && findTransition(stored.status, merged.status) !== 'reopen';
  if (isAdvance && merged.events.length - stored.events.length <= MAX_EXEMPT_EVENT_COUNT) return;

  const isEdited = EDITABLE_WORK_ORDER_FIELDS.some((field) => merged[field] !== stored[field]);
  const usesReserve =
    (isStatusChanged || isEdited) && hasPermission(sender.role, 'manageAllWorkOrders');
  const maxLength = LIMITS.workOrderHistoryLength + (usesReserve ? RESERVED_LENGTH : 0);
  if (JSON.stringify([merged.events, merged.writes]).length > maxLength) {
    throw new ApiError('history_full', HISTORY_FULL_MESSAGE);
  }
}
