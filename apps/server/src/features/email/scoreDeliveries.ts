import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import compact from 'lodash/compact.js';
import difference from 'lodash/difference.js';
import { createOrganisationScope } from '../../access/accessScope';
import { matchRecords, RELEASED_CONDITION } from '../../access/scopeConditions';
import { getTimestamp, type Clock } from '../../clock';
import type { Change } from '../../db/changeLog';
import { emitAfterCommit } from '../../db/commitEvents';
import type { Queryable, Transaction } from '../../db/database';
import { emailDeliveries, inspections } from '../../db/schema';
import {
  buildDeliveryInsert,
  getStatusChanges,
  restartDeliveries,
  skipDeliveries,
  type DeliveryKey,
} from './outbox';

/** Matches the score deliveries whose address is no longer on the site's list. */
const REMOVED_RECIPIENT_CONDITION = sql`(${emailDeliveries.kind} = 'score' and exists (
  select from inspections
  join sites on sites.org_id = inspections.org_id and sites.id = inspections.site_id
  where inspections.org_id = email_deliveries.org_id
    and inspections.id = email_deliveries.inspection_id
    and email_deliveries.recipient_email <> all (sites.recipient_emails)))`;

export async function isRecipientRemoved(db: Queryable, deliveryId: string): Promise<boolean> {
  const condition = and(eq(emailDeliveries.id, deliveryId), REMOVED_RECIPIENT_CONDITION);
  return (await db.$count(emailDeliveries, condition)) > 0;
}

/** Serialises an organisation's changes to existing deliveries, so that none queues a score twice. */
async function lockScoreDeliveries(transaction: Transaction, orgId: string): Promise<void> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${`score deliveries ${orgId}`}, 0))`,
  );
}

/** Skips the unsent scores that match `condition` and whose address was removed. Returns the changes. */
async function skipRemovedRecipients(
  transaction: Transaction,
  orgId: string,
  condition: SQL | undefined,
): Promise<Change[]> {
  await lockScoreDeliveries(transaction, orgId);
  const skipped = await skipDeliveries(
    transaction,
    and(eq(emailDeliveries.orgId, orgId), condition, REMOVED_RECIPIENT_CONDITION),
    'recipient_removed',
  );
  return skipped.flatMap(getStatusChanges);
}

/** Selects, for `buildDeliveryInsert`, who gets the score of each row of `inspections` in `source`. */
export function selectScoreDeliveries(source: SQL): SQL {
  return sql`
    select inspections.org_id, 'score' as kind, recipient_email, null::uuid as user_id,
      inspections.id as inspection_id
    from ${source} as inspections
    join sites on sites.org_id = inspections.org_id and sites.id = inspections.site_id,
    unnest(sites.recipient_emails) as recipient_email
    where ${RELEASED_CONDITION}`;
}

/** Queues each score for its site's recipients, except those with a delivery in `exceptStatuses`. */
async function queueScores(
  transaction: Transaction,
  clock: Clock,
  orgId: string,
  inspectionIds: string[],
  exceptStatuses: (typeof emailDeliveries.$inferSelect.status)[],
): Promise<DeliveryKey[]> {
  if (inspectionIds.length === 0) return [];
  const source = sql`(
    select * from inspections
    where ${matchRecords(inspections, createOrganisationScope(orgId), inspectionIds)})`;
  const deliveries = sql`
    select * from (${selectScoreDeliveries(source)}) as score
    where not exists (
      select from email_deliveries
      where (org_id, inspection_id, kind, recipient_email)
          = (score.org_id, score.inspection_id, score.kind, score.recipient_email)
        and ${inArray(emailDeliveries.status, exceptStatuses)})`;
  const { rows } = await transaction.execute<DeliveryKey>(
    buildDeliveryInsert(deliveries, getTimestamp(clock)),
  );
  if (rows.length > 0) emitAfterCommit(transaction, 'emailQueued');
  return rows;
}

/** Queues a score for every current recipient to whom it is not already pending. Returns their count. */
export async function queueScoreForRecipients(
  transaction: Transaction,
  clock: Clock,
  orgId: string,
  inspectionId: string,
): Promise<number> {
  const condition = and(
    eq(emailDeliveries.orgId, orgId),
    eq(emailDeliveries.inspectionId, inspectionId),
    eq(emailDeliveries.kind, 'score'),
  );
  await skipRemovedRecipients(transaction, orgId, condition);
  const restarted = await restartDeliveries(transaction, clock, condition);
  const added = await queueScores(transaction, clock, orgId, [inspectionId], ['pending']);
  return restarted.length + added.length;
}

/**
 * Skips the deliveries that match `condition` and whose address was removed, and queues their scores
 * for the current recipients who have no delivery of them.
 */
export async function redirectScores(
  transaction: Transaction,
  clock: Clock,
  orgId: string,
  condition: SQL | undefined,
): Promise<{ skipped: DeliveryKey[]; queued: DeliveryKey[] }> {
  const removedCondition = and(
    eq(emailDeliveries.orgId, orgId),
    condition,
    // The address of a skipped delivery can be back on the list.
    or(REMOVED_RECIPIENT_CONDITION, eq(emailDeliveries.skipReason, 'recipient_removed')),
  );
  await lockScoreDeliveries(transaction, orgId);
  const rows = await transaction
    .selectDistinct({ inspectionId: emailDeliveries.inspectionId })
    .from(emailDeliveries)
    .where(removedCondition);
  const inspectionIds = compact(rows.map((row) => row.inspectionId));
  return {
    skipped: await skipDeliveries(transaction, removedCondition, 'recipient_removed'),
    queued: await queueScores(transaction, clock, orgId, inspectionIds, [
      'pending',
      'sent',
      'failed',
    ]),
  };
}

/**
 * Applies a site's stored recipient list to its unsent scores, and returns the changes to record.
 * Where one save removes and adds addresses, it is taken as a correction: pending scores go to the
 * new addresses, and failed ones stay failed until they are sent again.
 */
export async function applyRecipientChange(
  transaction: Transaction,
  clock: Clock,
  { orgId, id, recipientEmails }: { orgId: string; id: string; recipientEmails: string[] },
  previousEmails: string[],
): Promise<Change[]> {
  const removedEmails = difference(previousEmails, recipientEmails);
  if (removedEmails.length === 0) return [];
  const condition = and(
    eq(emailDeliveries.orgId, orgId),
    eq(emailDeliveries.kind, 'score'),
    inArray(emailDeliveries.recipientEmail, removedEmails),
    sql`inspection_id in (select id from inspections where org_id = ${orgId} and site_id = ${id})`,
  );
  if (difference(recipientEmails, previousEmails).length > 0) {
    const pendingCondition = and(condition, sql`status = 'pending'`);
    const { skipped } = await redirectScores(transaction, clock, orgId, pendingCondition);
    return skipped.flatMap(getStatusChanges);
  }
  return skipRemovedRecipients(transaction, orgId, condition);
}
