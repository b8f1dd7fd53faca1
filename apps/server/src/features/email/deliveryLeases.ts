import { and, eq, lte, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { getTimestamp } from '../../clock';
import type { DatabaseContext } from '../../context';
import { buildChangeListCtes } from '../../db/changeLog';
import type { Database } from '../../db/database';
import { cacheStatement } from '../../db/preparedStatement';
import { emailDeliveries, type EmailDeliveryRow } from '../../db/schema';
import type { DeliveryUpdate } from './deliveryAttempt';
import { getStatusChanges } from './outbox';

/** The highest `queueRank` of account e-mails and escalations. */
const MAX_URGENT_QUEUE_RANK = 1;
const MAX_SMALLINT = 32_767;

interface ClaimOptions {
  leaseDurationMs: number;
  isUrgentOnly?: boolean;
  skipsExpiredLeases?: boolean;
}

export function isUrgentDelivery({ queueRank }: EmailDeliveryRow): boolean {
  return queueRank !== null && queueRank <= MAX_URGENT_QUEUE_RANK;
}

/** Leases use PostgreSQL's clock, because the clocks of two server hosts can differ. */
function buildLeaseExpiry(leaseDurationMs: number | Placeholder): SQL {
  return sql`now() + ${leaseDurationMs} * interval '1 millisecond'`;
}

function matchLease({ leaseId }: EmailDeliveryRow): SQL {
  return sql`${emailDeliveries.leaseId} = ${leaseId}`;
}

const getClaimStatement = cacheStatement((db: Database) => {
  const { id, queueRank, nextAttemptAt, leaseExpiresAt } = emailDeliveries;
  const firstDueId = db
    .select({ id })
    .from(emailDeliveries)
    .where(
      and(
        sql`status = 'pending'`,
        lte(nextAttemptAt, sql.placeholder('now')),
        lte(queueRank, sql.placeholder('maxQueueRank')),
        sql`(${leaseExpiresAt} is null
          or (${leaseExpiresAt} < now() and not ${sql.placeholder('skipsExpiredLeases')}))`,
      ),
    )
    .orderBy(queueRank, nextAttemptAt)
    .limit(1)
    .for('update', { skipLocked: true });
  return db
    .update(emailDeliveries)
    .set({
      leaseId: sql`gen_random_uuid()`,
      leaseExpiresAt: buildLeaseExpiry(sql.placeholder('leaseDurationMs')),
    })
    .where(eq(id, firstDueId))
    .returning()
    .prepare('claim_delivery');
});

/** Leases the first due delivery. No transaction or connection is held while it is being sent. */
export async function claimDelivery(
  { db, clock }: DatabaseContext,
  { leaseDurationMs, isUrgentOnly, skipsExpiredLeases = false }: ClaimOptions,
): Promise<EmailDeliveryRow | undefined> {
  const [delivery] = await getClaimStatement(db).execute({
    now: getTimestamp(clock),
    maxQueueRank: isUrgentOnly ? MAX_URGENT_QUEUE_RANK : MAX_SMALLINT,
    skipsExpiredLeases,
    leaseDurationMs,
  });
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
export async function releaseDelivery(
  db: Database,
  delivery: EmailDeliveryRow,
  update: DeliveryUpdate,
): Promise<void> {
  const leaseCondition = update.status === 'sent' ? undefined : matchLease(delivery);
  const isFirstError = update.errorCode && !delivery.errorCode;
  const changes = update.status || isFirstError ? getStatusChanges(delivery) : [];
  const release = db
    .update(emailDeliveries)
    .set({ ...update, leaseId: null, leaseExpiresAt: null })
    .where(and(eq(emailDeliveries.id, delivery.id), leaseCondition))
    .returning({ id: emailDeliveries.id });
  // The count makes the update run before the counter is locked.
  await db.execute(sql`
    with released as (${release.getSQL()}), ${buildChangeListCtes(delivery.orgId, changes)}
    select count(*) from released`);
}
