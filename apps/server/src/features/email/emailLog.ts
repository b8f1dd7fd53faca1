import {
  ApiError,
  type EmailDelivery,
  type EmailLogQuery,
  type EmailLogReply,
} from '@tallywalk/core';
import { and, desc, eq, ne, type SQL } from 'drizzle-orm';
import type { AccessScope } from '../../access/accessScope';
import { matchRecords } from '../../access/scopeConditions';
import type { AppContext } from '../../context';
import { recordChanges } from '../../db/changeLog';
import type { Queryable } from '../../db/database';
import { matchAfterCursor, splitPage } from '../../db/keysetPages';
import { emailDeliveries, type EmailDeliveryRow } from '../../db/schema';
import { getStatusChanges, restartDeliveries } from './outbox';
import { redirectScores } from './scoreDeliveries';

/** The reply schema removes the columns that are not for the log, such as `leaseId`. */
function convertToDelivery(row: EmailDeliveryRow): EmailDelivery {
  return { ...row, nextAttemptAt: row.status === 'pending' ? row.nextAttemptAt : null };
}

function matchFailed(scope: AccessScope): SQL | undefined {
  return and(matchRecords(emailDeliveries, scope), eq(emailDeliveries.status, 'failed'));
}

export async function getDelivery(
  db: Queryable,
  scope: AccessScope,
  id: string,
): Promise<EmailDelivery> {
  const [row] = await db
    .select()
    .from(emailDeliveries)
    .where(matchRecords(emailDeliveries, scope, [id]));
  if (!row) throw new ApiError('not_found', `No e-mail delivery has the id ${id}`);
  return convertToDelivery(row);
}

export async function listDeliveries(
  db: Queryable,
  scope: AccessScope,
  { status, cursor, limit }: EmailLogQuery,
): Promise<EmailLogReply> {
  const rows = await db
    .select()
    .from(emailDeliveries)
    .where(
      and(
        matchRecords(emailDeliveries, scope),
        status && eq(emailDeliveries.status, status),
        matchAfterCursor(emailDeliveries.createdAt, emailDeliveries.id, cursor),
      ),
    )
    .orderBy(desc(emailDeliveries.createdAt), desc(emailDeliveries.id))
    .limit(limit + 1);
  const { pageRows, nextCursor } = splitPage(rows, limit, (row) => row.createdAt);
  const failedCount = await db.$count(emailDeliveries, matchFailed(scope));
  return { deliveries: pageRows.map(convertToDelivery), nextCursor, failedCount };
}

/**
 * Sends the unsent delivery `id` again, or all failed ones, and returns the queued count. A score
 * whose address has left the site goes to the site's recipients who do not have it.
 */
export async function retryFailedDeliveries(
  { db, clock }: AppContext,
  scope: AccessScope,
  id?: string,
): Promise<number> {
  const condition =
    id === undefined
      ? matchFailed(scope)
      : and(matchRecords(emailDeliveries, scope, [id]), ne(emailDeliveries.status, 'sent'));
  return db.transaction(async (transaction) => {
    const { skipped, queued } = await redirectScores(transaction, clock, scope.orgId, condition);
    const restarted = await restartDeliveries(transaction, clock, condition);
    const changes = [...skipped, ...queued, ...restarted].flatMap(getStatusChanges);
    await recordChanges(transaction, scope.orgId, changes);
    return queued.length + restarted.length;
  });
}
