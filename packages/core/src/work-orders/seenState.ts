import min from 'lodash/min.js';
import takeRightWhile from 'lodash/takeRightWhile.js';
import { z } from 'zod';
import { timestampSchema } from '../common';
import { isActiveStatus } from './permissions';
import type { WorkOrder } from './workOrderSchemas';

type Assignment = Pick<WorkOrder, 'assigneeId' | 'createdAt' | 'writes'>;

/** `seenAt` is for a phone that was offline, and defaults to now. */
export const seenBodySchema = z.object({ seenAt: timestampSchema.optional() }).nullish();

/** Returns since when the order has been with its present assignee. */
export function getAssignedAt({ assigneeId, createdAt, writes }: Assignment): string {
  const assignments = writes.filter((write) => write.assigneeId);
  return (
    takeRightWhile(assignments, (write) => write.assigneeId === assigneeId)[0]?.at ?? createdAt
  );
}

/** A reassignment clears `seenAt`, and a write by the assignee shows that they have seen the order. */
export function mergeSeenAt(stored: WorkOrder, merged: Assignment): string | null {
  const { assigneeId, writes } = merged;
  const times = writes.filter((write) => write.userId === assigneeId).map((write) => write.at);
  if (stored.seenAt && stored.assigneeId === assigneeId) times.push(stored.seenAt);
  const assignedAt = getAssignedAt(merged);
  return min(times.filter((time) => time >= assignedAt)) ?? null;
}

export function isUnseen({ status, seenAt }: Pick<WorkOrder, 'status' | 'seenAt'>): boolean {
  return seenAt === null && isActiveStatus(status);
}
