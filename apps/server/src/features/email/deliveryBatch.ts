import { and, lte, sql } from 'drizzle-orm';
import compact from 'lodash/compact.js';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { getTimestamp } from '../../clock';
import type { AppContext } from '../../context';
import { recordChanges } from '../../db/changeLog';
import { matchAnyId } from '../../db/conditions';
import type { Transaction } from '../../db/database';
import { emailDeliveries, type EmailDeliveryRow } from '../../db/schema';
import { attemptDelivery } from './deliveryAttempt';
import { getStatusChanges, type EmailRenderers } from './outbox';

const BATCH_SIZE = 5;
/** The highest `queueRank` of account e-mails and escalations. */
const MAX_URGENT_QUEUE_RANK = 1;

interface BatchOptions {
  /** Claims account e-mails and escalations only. */
  isUrgentOnly?: boolean;
  /** Called before sending, and told whether more rows may be due. */
  onClaim?: (isFullBatch: boolean) => void;
}

async function storeAttempts(transaction: Transaction, attempts: EmailDeliveryRow[]) {
  const attemptIds = attempts.map((attempt) => attempt.id);
  await transaction.execute(sql`
    update email_deliveries
    set (subject, status, attempt_count, first_attempt_at, next_attempt_at, last_error, sent_at) =
      (attempt.subject, attempt.status, "attemptCount", "firstAttemptAt", "nextAttemptAt",
       "lastError", "sentAt")
    from jsonb_to_recordset(${JSON.stringify(attempts)}::jsonb) as attempt (
      id uuid, subject text, status text, "attemptCount" smallint, "firstAttemptAt" timestamptz,
      "nextAttemptAt" timestamptz, "lastError" text, "sentAt" timestamptz)
    where ${matchAnyId(emailDeliveries.id, attemptIds)} and email_deliveries.id = attempt.id`);
}

/** Locks the counters after all SMTP work, and in one order, so that batches cannot deadlock. */
async function recordStatusChanges(transaction: Transaction, deliveries: EmailDeliveryRow[]) {
  const deliveriesByOrgId = groupBy(sortBy(deliveries, 'orgId'), 'orgId');
  for (const [orgId, orgDeliveries] of Object.entries(deliveriesByOrgId)) {
    await recordChanges(transaction, orgId, orgDeliveries.flatMap(getStatusChanges));
  }
}

/**
 * Claims due deliveries, attempts them and stores the outcomes. Returns their count.
 * The claim is the row lock itself, so the rows of a killed process are free again at once.
 */
export function sendDeliveryBatch(
  context: AppContext,
  renderers: EmailRenderers,
  { isUrgentOnly, onClaim }: BatchOptions = {},
): Promise<number> {
  return context.db.transaction(async (transaction) => {
    const deliveries = await transaction
      .select()
      .from(emailDeliveries)
      .where(
        and(
          sql`status = 'pending'`,
          lte(emailDeliveries.nextAttemptAt, getTimestamp(context.clock)),
          isUrgentOnly ? lte(emailDeliveries.queueRank, MAX_URGENT_QUEUE_RANK) : undefined,
        ),
      )
      .orderBy(emailDeliveries.queueRank, emailDeliveries.nextAttemptAt)
      .limit(BATCH_SIZE)
      .for('update', { skipLocked: true });
    if (deliveries.length === 0) return 0;
    onClaim?.(deliveries.length === BATCH_SIZE);
    // Releases the row locks of a host that fails without closing its connection.
    await transaction.execute(sql`set local idle_in_transaction_session_timeout = '5min'`);

    const attempts = await Promise.all(
      deliveries.map((delivery) => attemptDelivery(context, renderers, delivery)),
    );
    const obsoleteIds = deliveries.filter((_, index) => !attempts[index]).map(({ id }) => id);
    if (obsoleteIds.length > 0) {
      await transaction.delete(emailDeliveries).where(matchAnyId(emailDeliveries.id, obsoleteIds));
    }
    await storeAttempts(transaction, compact(attempts));
    const finishedDeliveries = deliveries.filter(
      (_, index) => attempts[index]?.status !== 'pending',
    );
    await recordStatusChanges(transaction, finishedDeliveries);
    return deliveries.length;
  });
}
