import findLastIndex from 'lodash/findLastIndex.js';
import sortBy from 'lodash/sortBy.js';
import type { WorkOrderUser } from './permissions';
import type { AppliedWrite, WorkOrder, WorkOrderBody } from './workOrderSchemas';

export interface WorkOrderWrite {
  workOrderId: string;
  sender: WorkOrderUser & { orgId: string };
  body: WorkOrderBody;
}

/** Sorts into last-write-wins order: by time, and on a tie by user id. */
export function sortWrites(writes: readonly AppliedWrite[]): AppliedWrite[] {
  return sortBy(writes, ['at', 'userId', 'sentAt']);
}

export function getFormerAssigneeIds(order: Pick<WorkOrder, 'assigneeId' | 'writes'>): string[] {
  const assigneeIds = new Set(order.writes.flatMap((write) => write.assigneeId ?? []));
  assigneeIds.delete(order.assigneeId);
  return [...assigneeIds];
}

/** Returns when the order was last reassigned away from `userId`, if it is a former assignee. */
export function getUnassignedAt(
  writes: readonly AppliedWrite[],
  userId: string,
): string | undefined {
  const assignments = writes.filter((write) => write.assigneeId);
  const lastIndex = findLastIndex(assignments, (write) => write.assigneeId === userId);
  return lastIndex === -1 ? undefined : assignments[lastIndex + 1]?.at;
}
