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
import { emitAfterCommit } from '../../db/commitEvents';
import { matchRecords } from '../../db/conditions';
import type { Queryable } from '../../db/database';
import { matchAfterCursor, splitPage } from '../../db/keysetPages';
import { emailDeliveries, type EmailDeliveryRow } from '../../db/schema';
import { getStatusChanges } from './outbox';

const REMOVED_RECIPIENT_CONDITION = sql`exists (
  select from inspections
  join sites on sites.org_id = inspections.org_id and sites.id = inspections.site_id
  where inspections.org_id = ${emailDeliveries.orgId}
    and inspections.id = ${emailDeliveries.inspectionId}
    and ${emailDeliveries.recipientEmail} <> all (sites.recipient_emails))`;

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
    .where(matchRecords(emailDeliveries, orgId, [id]));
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

/**
 * Restarts the retry schedule of the failed delivery `id`, or of all, and returns their count.
 * A score e-mail to an address that has since been taken off the site is deleted instead.
 */
export async function retryFailedDeliveries(
  { db, clock }: AppContext,
  orgId: string,
  id?: string,
): Promise<number> {
  const { kind, inspectionId, workOrderId } = emailDeliveries;
  const condition = and(
    matchFailed(orgId),
    id === undefined ? undefined : eq(emailDeliveries.id, id),
  );
  return db.transaction(async (transaction) => {
    const deletedRows = await transaction
      .delete(emailDeliveries)
      .where(and(condition, REMOVED_RECIPIENT_CONDITION))
      .returning({ kind, inspectionId, workOrderId });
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
      .where(condition)
      .returning({ kind, inspectionId, workOrderId });
    await recordChanges(transaction, orgId, [...deletedRows, ...rows].flatMap(getStatusChanges));
    emitAfterCommit(transaction, 'emailQueued');
    return rows.length;
  });
}
