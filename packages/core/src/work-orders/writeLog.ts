import findLast from 'lodash/findLast.js';
import findLastIndex from 'lodash/findLastIndex.js';
import sortBy from 'lodash/sortBy.js';
import type { UserAccess } from '../accounts';
import {
  type AppliedWrite,
  EDITABLE_WORK_ORDER_FIELDS,
  type WorkOrder,
  type WorkOrderBody,
} from './workOrderSchemas';

export interface WorkOrderWrite {
  workOrderId: string;
  sender: UserAccess & {
    orgId: string;
    active: boolean;
    /** Those of `siteIds` at which the sender may still upload, but no longer read. */
    revokedSiteIds?: string[];
  };
  body: WorkOrderBody;
}

/** Sorts into last-write-wins order: by time, and on a tie by user id. */
export function sortWrites(writes: readonly AppliedWrite[]): AppliedWrite[] {
  return sortBy(writes, ['at', 'userId', 'sentAt']);
}

/**
 * Whether the log has this write. Release 1.0 neither sent nor logged a `writeId`: its write is known
 * by its time, and by carrying nothing new. `hasAdditions` is whether it has new events or photos.
 */
export function isRepeatedWrite(
  writes: readonly AppliedWrite[],
  { sender, body }: WorkOrderWrite,
  hasAdditions: boolean,
): boolean {
  const sentFields = EDITABLE_WORK_ORDER_FIELDS.filter((field) =>
    body.changedFields?.includes(field),
  );
  return writes.some(({ userId, writeId, sentAt, fields, isCreation }) => {
    if (userId !== sender.id) return false;
    if (writeId && body.writeId) return writeId === body.writeId;
    const hasSentFields = isCreation || sentFields.every((field) => fields.includes(field));
    return sentAt === body.updatedAt && hasSentFields && !hasAdditions;
  });
}

export function getFormerAssigneeIds(order: Pick<WorkOrder, 'assigneeId' | 'writes'>): string[] {
  const assigneeIds = new Set(order.writes.flatMap((write) => write.assigneeId ?? []));
  assigneeIds.delete(order.assigneeId);
  return [...assigneeIds];
}

/** Returns when the order was last reassigned away from `userId`, if it is a former assignee. */
export function getUnassignedAt(
  { writes, assigneeId }: Pick<WorkOrder, 'assigneeId' | 'writes'>,
  userId: string,
): string | undefined {
  const assignments = writes.filter((write) => write.assigneeId);
  const lastIndex = findLastIndex(assignments, (write) => write.assigneeId === userId);
  if (lastIndex === -1 || userId === assigneeId) return undefined;
  // After a restore, an outdated copy that rebuilt the order can be logged after the reassignment.
  const reassignment =
    assignments[lastIndex + 1] ?? findLast(assignments, (write) => write.assigneeId === assigneeId);
  return reassignment?.at;
}
