import findLast from 'lodash/findLast.js';
import type { WorkOrder, WorkOrderBody, WorkOrderEvent, WorkOrderStatus } from './workOrderSchemas';

// An ignored action was accepted and is in the history, but did not change the order.

const CAUSE_BY_STATUS: Record<WorkOrderStatus, string> = {
  open: 'it had not been started',
  in_progress: 'it had been reopened',
  completed: 'it was already completed',
  closed: 'it was already closed',
  cancelled: 'it was already cancelled',
};

export const INACTIVE_SENDER_NOTICE = 'No effect: the account had been deactivated.';

export function isIgnoredTransition(event: WorkOrderEvent): boolean {
  return event.hasEffect === false || event.attemptedStatus !== undefined;
}

/** Whether `order`, the reply to the write `body`, ignored one of that write's transitions. */
export function hasIgnoredTransition(order: WorkOrder, body: WorkOrderBody): boolean {
  const sentEventIds = new Set(body.events.map((event) => event.id));
  return order.events.some((event) => sentEventIds.has(event.id) && isIgnoredTransition(event));
}

/** Returns the latest transition of `userId`, if it was ignored. */
export function findIgnoredTransition(
  order: WorkOrder,
  userId: string,
): WorkOrderEvent | undefined {
  const latestEvent = findLast(
    order.events,
    (event) => event.byUserId === userId && Boolean(event.toStatus ?? event.attemptedStatus),
  );
  return latestEvent && isIgnoredTransition(latestEvent) ? latestEvent : undefined;
}

/** Returns why an ignored transition had no effect, as a sentence. */
export function describeIgnoredTransition(event: WorkOrderEvent): string {
  const { isSenderInactive, fromStatus, statusBefore } = event;
  if (isSenderInactive) return INACTIVE_SENDER_NOTICE;
  if (!statusBefore) return 'No effect: it had been given to someone else.';
  const isSecondStart = fromStatus === 'open' && statusBefore === 'in_progress';
  return `No effect: ${isSecondStart ? 'it was already in progress' : CAUSE_BY_STATUS[statusBefore]}.`;
}
