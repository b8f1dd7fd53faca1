import { and, eq, isNull, lt, lte, or, sql, type SQL } from 'drizzle-orm';
import { getTimestamp } from '../../clock';
import type { DatabaseContext } from '../../context';
import { recordChanges } from '../../db/changeLog';
import type { Database } from '../../db/database';
import { emailDeliveries, type EmailDeliveryRow } from '../../db/schema';
import type { DeliveryUpdate } from './deliveryAttempt';
import { getStatusChanges } from './outbox';

/** The highest `queueRank` of account e-mails and escalations. */
const MAX_URGENT_QUEUE_RANK = 1;

interface ClaimOptions {
  leaseDurationMs: number;
  isUrgentOnly?: boolean;
  skipsExpiredLeases?: boolean;
}

export function isUrgentDelivery({ queueRank }: EmailDeliveryRow): boolean {
  return queueRank !== null && queueRank <= MAX_URGENT_QUEUE_RANK;
}

/** Leases use PostgreSQL's clock, because the clocks of two server hosts can differ. */
function buildLeaseExpiry(leaseDurationMs: number): SQL {
  return sql`now() + ${leaseDurationMs} * interval '1 millisecond'`;
}

function matchLease({ leaseId }: EmailDeliveryRow): SQL {
  return sql`${emailDeliveries.leaseId} = ${leaseId}`;
}

/** Leases the first due delivery. No transaction or connection is held while it is being sent. */
export async function claimDelivery(
  { db, clock }: DatabaseContext,
  { leaseDurationMs, isUrgentOnly, skipsExpiredLeases }: ClaimOptions,
): Promise<EmailDeliveryRow | undefined> {
  const { id, queueRank, nextAttemptAt, leaseExpiresAt } = emailDeliveries;
  const firstDueId = db
    .select({ id })
    .from(emailDeliveries)
    .where(
      and(
        sql`status = 'pending'`,
        lte(nextAttemptAt, getTimestamp(clock)),
        isUrgentOnly ? lte(queueRank, MAX_URGENT_QUEUE_RANK) : undefined,
        or(isNull(leaseExpiresAt), skipsExpiredLeases ? undefined : lt(leaseExpiresAt, sql`now()`)),
      ),
    )
    .orderBy(queueRank, nextAttemptAt)
    .limit(1)
    .for('update', { skipLocked: true });
  const [delivery] = await db
    .update(emailDeliveries)
    .set({ leaseId: sql`gen_random_uuid()`, leaseExpiresAt: buildLeaseExpiry(leaseDurationMs) })
    .where(eq(id, firstDueId))
    .returning();
  return delivery;
}

export async function renewLease(
  db: Database,
  delivery: EmailDeliveryRow,
  leaseDurationMs: number,
): Promise<void> {
  await db
    .update(emailDeliveries)
    .set({ leaseExpiresAt: buildLeaseExpiry(leaseDurationMs) })
    .where(and(eq(emailDeliveries.id, delivery.id), matchLease(delivery)));
}

/** Stores `update` and ends the lease. Once a lease is lost, only an acceptance is still stored. */
export function releaseDelivery(
  db: Database,
  delivery: EmailDeliveryRow,
  update: DeliveryUpdate,
): Promise<void> {
  const leaseCondition = update.status === 'sent' ? undefined : matchLease(delivery);
  const isFirstError = update.errorCode && !delivery.errorCode;
  return db.transaction(async (transaction) => {
    await transaction
      .update(emailDeliveries)
      .set({ ...update, leaseId: null, leaseExpiresAt: null })
      .where(and(eq(emailDeliveries.id, delivery.id), leaseCondition));
    if (update.status || isFirstError) {
      await recordChanges(transaction, delivery.orgId, getStatusChanges(delivery));
    }
  });
}
