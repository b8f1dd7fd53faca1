import type { DeactivationQuery } from '@tallywalk/core';
import type { Clock } from '../../clock';
import type { Change } from '../../db/changeLog';
import type { Transaction } from '../../db/database';
import type { AuthenticatedUser } from '../auth/authenticator';
import { revokeUserSessions } from '../auth/sessions';
import { replaceDefaultAssignee } from '../setup/requestSettings';
import { removeSiteRecipient } from '../setup/siteRecipients';
import { reassignWorkOrders, reportRemainingWorkOrders } from '../work-orders/handOverWorkOrders';
import { assertActiveStaff, type UserRow } from '../users/userQueries';

export interface DeactivationOptions extends DeactivationQuery {
  /** The admin who makes the call. */
  sender: AuthenticatedUser;
}

/**
 * Hands on what a user is responsible for, once their inactive `row` has replaced `stored`.
 * Returns the changes for the caller to record.
 */
export async function applyDeactivation(
  transaction: Transaction,
  clock: Clock,
  { stored, row }: { stored: UserRow; row: UserRow },
  options?: DeactivationOptions,
): Promise<Change[]> {
  // By default, an edit of a user who is already inactive leaves the recipient lists as they are.
  const isNewState = stored.deactivatedAt === null || row.removed !== stored.removed;
  const keepsScoreEmails = options?.keepsScoreEmails ?? !isNewState;
  if (options?.signsOut) await revokeUserSessions(transaction, row.orgId, row.id);
  const changes = keepsScoreEmails ? [] : await removeSiteRecipient(transaction, clock, stored);

  if (options?.reassignToId) {
    const { reassignToId: assigneeId, sender } = options;
    await assertActiveStaff(transaction, { orgId: row.orgId, id: assigneeId }, 'reassignToId');
    changes.push(...(await replaceDefaultAssignee(transaction, row, assigneeId)));
    changes.push(...(await reassignWorkOrders(transaction, clock, row, { assigneeId, sender })));
  }
  if (stored.deactivatedAt === null) await reportRemainingWorkOrders(transaction, clock, row);
  return changes;
}
