import findLast from 'lodash/findLast.js';
import type { Translate } from '../i18n';
import type { WorkOrder, WorkOrderBody, WorkOrderEvent } from './workOrderSchemas';

// An ignored action was accepted and is in the history, but did not change the order.

export function isIgnoredTransition(event: WorkOrderEvent): boolean {
  return event.hasEffect === false || event.attemptedStatus !== undefined;
}

/** Whether `order`, the reply to the write `body`, ignored one of that write's transitions. */
export function hasIgnoredTransition(
  order: WorkOrder,
  body: Pick<WorkOrderBody, 'events'>,
): boolean {
  const sentEventIds = new Set(body.events.map((event) => event.id));
  return order.events.some((event) => sentEventIds.has(event.id) && isIgnoredTransition(event));
}

/** Whether the write `body` has a finding for which `order` will bring no fix. */
function hasUnlinkedFinding(order: WorkOrder, body: Pick<WorkOrderBody, 'events'>): boolean {
  const linkedIds = order.status === 'cancelled' ? [] : order.linkedInspectionIds;
  return body.events.some(({ findingInspectionId: id }) => id && !linkedIds.includes(id));
}

/** Returns what the sender of the write `body` must be told, also where they may not read `order`. */
export function getWriteOutcome(order: WorkOrder, body: Pick<WorkOrderBody, 'events'>) {
  return {
    hasIgnoredTransition: hasIgnoredTransition(order, body),
    hasUnlinkedFinding: hasUnlinkedFinding(order, body),
  };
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

function getIgnoredCause({ isSenderInactive, fromStatus, toStatus, statusBefore }: WorkOrderEvent) {
  if (isSenderInactive) return 'inactiveSender';
  // A cancellation is judged on arrival, so the completion can have a later date.
  if (toStatus === 'cancelled' && statusBefore === 'completed') return 'completedBeforeArrival';
  if (fromStatus === 'completed' && statusBefore === 'in_progress') return 'reopened';
  return statusBefore ?? 'reassigned';
}

/** Returns why an ignored transition had no effect, as a sentence. */
export function describeIgnoredTransition(event: WorkOrderEvent, t: Translate): string {
  return t(`common.workOrderHistory.noEffect.${getIgnoredCause(event)}`);
}
