import { isFinalStatus } from './permissions';
import type { WorkOrder, WorkOrderEvent } from './workOrderSchemas';

export type NotificationReason =
  | 'cancelled'
  | 'completed'
  | 'completedAfterCancellation'
  | 'assigned'
  | 'unassigned'
  | 'reopened'
  | 'priority'
  | 'dueAt'
  | 'note';

/**
 * Returns the users to e-mail about one write, each with their reasons, the most important first.
 * `previous` is `null` for a new order. The caller leaves out inactive users.
 */
export function getNotificationReasons(
  previous: WorkOrder | null,
  order: WorkOrder,
  addedEvents: readonly WorkOrderEvent[],
  authorId: string,
): Map<string, NotificationReason[]> {
  const reasonsByUserId = new Map<string, NotificationReason[]>();
  function addReason(reason: NotificationReason, userIds: string[]): void {
    for (const userId of new Set(userIds)) {
      reasonsByUserId.set(userId, [...(reasonsByUserId.get(userId) ?? []), reason]);
    }
  }

  const { assigneeId, createdById, status } = order;
  if (status !== previous?.status && (status === 'completed' || status === 'cancelled')) {
    const escalatedUserIds = order.events
      .flatMap((event) => event.escalation?.recipients ?? [])
      .map((recipient) => recipient.userId);
    addReason(status, [createdById, assigneeId, ...escalatedUserIds]);
  }
  const isLateCompletion = ({ toStatus, statusBefore, isSenderInactive }: WorkOrderEvent) =>
    toStatus === 'completed' && statusBefore === 'cancelled' && !isSenderInactive;
  if (addedEvents.some(isLateCompletion)) addReason('completedAfterCancellation', [createdById]);
  // An offline edit can arrive after the order has ended, and then asks nobody to act.
  if (!isFinalStatus(status)) {
    if (assigneeId !== previous?.assigneeId) addReason('assigned', [assigneeId]);
    if (previous) {
      if (assigneeId !== previous.assigneeId) addReason('unassigned', [previous.assigneeId]);
      if (previous.status === 'completed' && status === 'in_progress') {
        addReason('reopened', [assigneeId]);
      }
      if (order.priority !== previous.priority) addReason('priority', [assigneeId]);
      if (order.dueAt !== previous.dueAt) addReason('dueAt', [assigneeId]);
    }
  }
  const isNote = ({ type, byUserId, isSenderInactive }: WorkOrderEvent) =>
    type === 'note' && byUserId === authorId && !isSenderInactive;
  if (addedEvents.some(isNote)) addReason('note', [createdById, assigneeId]);

  reasonsByUserId.delete(authorId);
  return reasonsByUserId;
}
