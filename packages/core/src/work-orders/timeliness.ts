import findLast from 'lodash/findLast.js';
import { findTransition, type WorkOrderTransition } from './permissions';
import { upgradeEvents } from './statusReplay';
import type { AppliedWrite, Priority, WorkOrder } from './workOrderSchemas';

/** What the on-time figures need from an order's history. None of it depends on the present time. */
export interface Timeliness {
  /** `null` for an order that was cancelled before it was due. */
  countedDueAt: string | null;
  countedAssigneeId: string;
  countedPriority: Priority;
  wasReopened: boolean;
}

/** Returns the first due time that had passed when it was moved, or else the present one. */
function getBindingDueAt({ writes, dueAt }: WorkOrder): string {
  const dueWrites = writes.flatMap((write) =>
    write.dueAt ? { at: write.at, dueAt: write.dueAt } : [],
  );
  const passedWrite = dueWrites.find((write, index) => {
    const nextWrite = dueWrites[index + 1];
    return nextWrite !== undefined && write.dueAt < nextWrite.at;
  });
  return passedWrite?.dueAt ?? dueAt;
}

/** For a `time` before the order's creation, returns the value that it was created with. */
function findValueAt<Field extends 'assigneeId' | 'priority'>(
  writes: readonly AppliedWrite[],
  field: Field,
  time: string,
): AppliedWrite[Field] | undefined {
  const fieldWrites = writes.filter((write) => write[field]);
  return (findLast(fieldWrites, (write) => write.at <= time) ?? fieldWrites[0])?.[field];
}

/** The assignee and the priority are those at the due time, or at an earlier completion. */
export function getTimeliness(order: WorkOrder): Timeliness {
  const { writes, completedAt } = order;
  const events = upgradeEvents(order);
  const findEvent = (transition: WorkOrderTransition) =>
    events.find(
      ({ hasEffect, fromStatus, toStatus }) =>
        hasEffect && findTransition(fromStatus, toStatus) === transition,
    );
  const dueAt = getBindingDueAt(order);
  const cancelledAt = findEvent('cancel')?.at;
  const decidedAt = completedAt && completedAt < dueAt ? completedAt : dueAt;
  return {
    countedDueAt: cancelledAt && cancelledAt <= dueAt ? null : dueAt,
    countedAssigneeId: findValueAt(writes, 'assigneeId', decidedAt) ?? order.assigneeId,
    countedPriority: findValueAt(writes, 'priority', decidedAt) ?? order.priority,
    wasReopened: findEvent('reopen') !== undefined,
  };
}
