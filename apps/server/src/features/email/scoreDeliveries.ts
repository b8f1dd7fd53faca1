import {
  EMAIL_STATUSES,
  type EmailSkipReason,
  type EmailStatus,
  type SiteRecipients,
} from '@tallywalk/core';
import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import compact from 'lodash/compact.js';
import difference from 'lodash/difference.js';
import { createOrganisationScope } from '../../access/accessScope';
import {
  matchRecords,
  NOT_VOIDED_CONDITION,
  RELEASED_CONDITION,
} from '../../access/scopeConditions';
import { getTimestamp, type Clock } from '../../clock';
import type { Change } from '../../db/changeLog';
import { emitAfterCommit } from '../../db/commitEvents';
import type { Transaction } from '../../db/database';
import { emailDeliveries, inspections } from '../../db/schema';
import { acquireTransactionLock } from '../../db/transactionLock';
import {
  buildDeliveryInsert,
  getStatusChanges,
  restartDeliveries,
  skipDeliveries,
  type DeliveryKey,
} from './outbox';
import { selectSkipReason } from './recipientState';
import { buildSummaryEntryInsert, deleteUnsentEntries } from './summaryEntries';

function matchSkippedScores(skipReason: EmailSkipReason): SQL {
  return sql`(${emailDeliveries.kind} = 'score' and ${selectSkipReason(emailDeliveries)} = ${skipReason})`;
}

/** Matches the score deliveries whose address is no longer on the site's list. */
const REMOVED_RECIPIENT_CONDITION = matchSkippedScores('recipient_removed');

/** Serialises an organisation's changes to existing deliveries, so that none queues a score twice. */
export async function lockScoreDeliveries(transaction: Transaction, orgId: string): Promise<void> {
  await acquireTransactionLock(transaction, `score deliveries ${orgId}`);
}

/** Skips the unsent scores that match `condition` and whose address was removed. */
async function skipRemovedRecipients(
  transaction: Transaction,
  orgId: string,
  condition: SQL | undefined,
): Promise<DeliveryKey[]> {
  await lockScoreDeliveries(transaction, orgId);
  return skipDeliveries(
    transaction,
    and(eq(emailDeliveries.orgId, orgId), condition, REMOVED_RECIPIENT_CONDITION),
    'recipient_removed',
  );
}

/**
 * Selects who gets the score of each row of `inspections` in `source`, with the columns that
 * `buildDeliveryInsert` takes. `kind` is `score` for an e-mail now, or `daily_summary`.
 */
export function selectScoreDeliveries(source: SQL): SQL {
  return sql`
    select inspections.org_id, kind, recipient_email, null::uuid as user_id,
      inspections.id as inspection_id
    from ${source} as inspections
    join sites on sites.org_id = inspections.org_id and sites.id = inspections.site_id
    cross join unnest(sites.recipient_emails) as recipient_email
    left join jsonb_to_recordset(sites.recipient_settings) as setting (email text, "deliveryMode" text)
      on setting.email = recipient_email
    cross join unnest(case
      when "deliveryMode" = 'none' or ("deliveryMode" = 'failures' and passed) then null
      when "deliveryMode" is distinct from 'daily' then array['score']
      when failed_critical_item_ids = '{}' then array['daily_summary']
      else array['score', 'daily_summary']
    end) as kind
    where ${RELEASED_CONDITION}`;
}

/** Queues each score for its site's recipients, except those with a delivery in `exceptStatuses`. */
async function queueScores(
  transaction: Transaction,
  clock: Clock,
  orgId: string,
  inspectionIds: string[],
  exceptStatuses: readonly EmailStatus[],
): Promise<DeliveryKey[]> {
  if (inspectionIds.length === 0) return [];
  const source = sql`(
    select * from inspections
    where ${matchRecords(inspections, createOrganisationScope(orgId), inspectionIds)}
      and ${NOT_VOIDED_CONDITION})`;
  const now = getTimestamp(clock);
  const { rows } = await transaction.execute<DeliveryKey>(sql`
    with scores as (
      select * from (${selectScoreDeliveries(source)}) as score
      where not exists (
        select from email_deliveries
        where (org_id, inspection_id, kind, recipient_email)
            = (score.org_id, score.inspection_id, 'score', score.recipient_email)
          and ${inArray(emailDeliveries.status, exceptStatuses)})
    ),
    queued as (${buildDeliveryInsert(sql`select * from scores where kind = 'score'`, now)}),
    summarised as (${buildSummaryEntryInsert(sql`scores`, now)})
    select kind, "inspectionId" from queued
    union all select 'daily_summary', "inspectionId" from summarised`);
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
    eq(emailDeliveries.kind, 'score'),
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
    queued: await queueScores(transaction, clock, orgId, inspectionIds, EMAIL_STATUSES),
  };
}

function listEmailsWithoutScores({ recipientSettings }: SiteRecipients): string[] {
  return recipientSettings.flatMap(({ email, deliveryMode }) =>
    deliveryMode === 'none' ? email : [],
  );
}

/**
 * Applies a site's stored recipients to its unsent scores, and returns the changes to record.
 * Where one save removes and adds addresses, it is taken as a correction: pending scores go to the
 * new addresses, and failed ones stay failed until they are sent again.
 */
export async function applyRecipientChange(
  transaction: Transaction,
  clock: Clock,
  site: SiteRecipients & { orgId: string; id: string },
  previous: SiteRecipients | undefined,
): Promise<Change[]> {
  if (!previous) return [];
  const { orgId, id, recipientEmails } = site;
  const removedEmails = difference(previous.recipientEmails, recipientEmails);
  const emails = [
    ...removedEmails,
    ...difference(listEmailsWithoutScores(site), listEmailsWithoutScores(previous)),
  ];
  if (emails.length === 0) return [];
  // Unqualified, because both `email_deliveries` and `summary_entries` have these columns.
  const matchAddresses = (addresses: string[]) => sql`org_id = ${orgId}
    and recipient_email = any(${sql.param(addresses)}::text[])
    and inspection_id in (select id from inspections where org_id = ${orgId} and site_id = ${id})`;
  const condition = and(eq(emailDeliveries.kind, 'score'), matchAddresses(emails));

  await lockScoreDeliveries(transaction, orgId);
  const isCorrection = difference(recipientEmails, previous.recipientEmails).length > 0;
  const movedIds = isCorrection
    ? await deleteUnsentEntries(transaction, matchAddresses(removedEmails))
    : [];
  await queueScores(transaction, clock, orgId, movedIds, EMAIL_STATUSES);
  const droppedIds = await deleteUnsentEntries(transaction, matchAddresses(emails));
  const unsubscribed = await skipDeliveries(
    transaction,
    and(condition, matchSkippedScores('unsubscribed')),
    'unsubscribed',
  );
  const removed = isCorrection
    ? (await redirectScores(transaction, clock, orgId, and(condition, sql`status = 'pending'`)))
        .skipped
    : await skipRemovedRecipients(transaction, orgId, condition);
  return [
    ...[...movedIds, ...droppedIds].map((entityId): Change => ({ entity: 'inspection', entityId })),
    ...[...unsubscribed, ...removed].flatMap(getStatusChanges),
  ];
}
