import {
  ApiError,
  type EmailDelivery,
  type EmailLogQuery,
  type EmailLogReply,
} from '@tallywalk/core';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { getTimestamp } from '../../clock';
import type { AppContext } from '../../context';
import { recordChanges } from '../../db/changeLog';
import type { Queryable } from '../../db/database';
import { matchAfterCursor, splitPage } from '../../db/keysetPages';
import { emailDeliveries, type EmailDeliveryRow } from '../../db/schema';
import { getStatusChanges } from './outbox';

/** The reply schema removes the columns that are not for the log, such as `linkToken`. */
function convertToDelivery(row: EmailDeliveryRow): EmailDelivery {
  return { ...row, nextAttemptAt: row.status === 'pending' ? row.nextAttemptAt : null };
}

function matchFailed(orgId: string): SQL | undefined {
  return and(eq(emailDeliveries.orgId, orgId), eq(emailDeliveries.status, 'failed'));
}

export async function getDelivery(
  db: Queryable,
  orgId: string,
  id: string,
): Promise<EmailDelivery> {
  const [row] = await db
    .select()
    .from(emailDeliveries)
    .where(and(eq(emailDeliveries.orgId, orgId), eq(emailDeliveries.id, id)));
  if (!row) throw new ApiError('not_found', `No e-mail delivery has the id ${id}`);
  return convertToDelivery(row);
}

export async function listDeliveries(
  db: Queryable,
  orgId: string,
  { status, cursor, limit }: EmailLogQuery,
): Promise<EmailLogReply> {
  const rows = await db
    .select()
    .from(emailDeliveries)
    .where(
      and(
        eq(emailDeliveries.orgId, orgId),
        status && eq(emailDeliveries.status, status),
        matchAfterCursor(emailDeliveries.createdAt, emailDeliveries.id, cursor),
      ),
    )
    .orderBy(desc(emailDeliveries.createdAt), desc(emailDeliveries.id))
    .limit(limit + 1);
  const { pageRows, nextCursor } = splitPage(rows, limit, (row) => row.createdAt);
  const failedCount = await db.$count(emailDeliveries, matchFailed(orgId));
  return { deliveries: pageRows.map(convertToDelivery), nextCursor, failedCount };
}

/** Restarts the retry schedule of the failed delivery `id`, or of all. Returns their count. */
export async function retryFailedDeliveries(
  { db, clock, events }: AppContext,
  orgId: string,
  id?: string,
): Promise<number> {
  const { kind, inspectionId, workOrderId } = emailDeliveries;
  const queuedCount = await db.transaction(async (transaction) => {
    const rows = await transaction
      .update(emailDeliveries)
      .set({
        status: 'pending',
        attemptCount: 0,
        firstAttemptAt: null,
        nextAttemptAt: getTimestamp(clock),
        // The admin may have corrected the user's address since the failure.
        recipientEmail: sql`coalesce(
          (select email from users
           where users.org_id = ${orgId} and users.id = user_id and work_order_id is not null),
          recipient_email)`,
      })
      .where(and(matchFailed(orgId), id === undefined ? undefined : eq(emailDeliveries.id, id)))
      .returning({ kind, inspectionId, workOrderId });
    await recordChanges(transaction, orgId, rows.flatMap(getStatusChanges));
    return rows.length;
  });
  events.emit('emailQueued');
  return queuedCount;
}
