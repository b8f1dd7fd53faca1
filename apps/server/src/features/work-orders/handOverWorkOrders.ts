import { randomUUID } from 'node:crypto';
import { ApiError, buildEditWrite } from '@tallywalk/core';
import type { Clock } from '../../clock';
import type { Change } from '../../db/changeLog';
import type { Transaction } from '../../db/database';
import { workOrders } from '../../db/schema';
import type { UserKey } from '../users/userQueries';
import type { AuthenticatedUser } from '../auth/authenticator';
import { reportInactiveAssignee } from './inactiveAssigneeEmail';
import { getOrderChanges } from './itemOrders';
import { applyWorkOrderWrite, lockStoredWorkOrder } from './saveWorkOrder';
import { matchActiveAssignments } from './workOrderQueries';

function selectActiveOrderIds(transaction: Transaction, assignee: UserKey) {
  return transaction
    .select({ id: workOrders.id, itemId: workOrders.itemId })
    .from(workOrders)
    .where(matchActiveAssignments(assignee))
    .orderBy(workOrders.id);
}

/** Gives the active orders of `formerAssignee` to `assigneeId`, as edits by `sender`. */
export async function reassignWorkOrders(
  transaction: Transaction,
  clock: Clock,
  formerAssignee: UserKey,
  { assigneeId, sender }: { assigneeId: string; sender: AuthenticatedUser },
): Promise<Change[]> {
  // Locked in id order, as the escalation job does. Histories are then read one at a time.
  const rows = await selectActiveOrderIds(transaction, formerAssignee).for('update');
  for (const { id } of rows) {
    const stored = await lockStoredWorkOrder(transaction, formerAssignee.orgId, id);
    const writeContext = { nowMs: clock.getTimeMs(), createId: randomUUID };
    const body = stored && buildEditWrite(stored, { assigneeId }, writeContext);
    if (!body) continue;
    try {
      await applyWorkOrderWrite(transaction, clock, stored, { workOrderId: id, sender, body });
    } catch (error) {
      // One order that can take no more edits must not prevent the deactivation.
      if (!(error instanceof ApiError && error.code === 'history_full')) throw error;
    }
  }
  return rows.flatMap(getOrderChanges);
}

/** Tells the admins of the active orders that stay with `assignee`, if there are any. */
export async function reportRemainingWorkOrders(
  transaction: Transaction,
  clock: Clock,
  assignee: UserKey,
): Promise<void> {
  const ids = (await selectActiveOrderIds(transaction, assignee)).map(({ id }) => id);
  if (ids.length > 0) await reportInactiveAssignee(transaction, clock, assignee.orgId, ids);
}
