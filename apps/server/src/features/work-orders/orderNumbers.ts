import { sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { workOrderCounters } from '../../db/schema';

const MIN_SKIPPED_COUNT = 1000;
/** Multiplies the square root of a backup's age in seconds: 1,500 for an hour, 7,349 for a day. */
const MIN_AGE_FACTOR = 25;

/** The counter's row stays locked until commit, and a rollback returns the number. */
export async function takeOrderNumber(transaction: Transaction, orgId: string): Promise<number> {
  const [counter] = await transaction
    .insert(workOrderCounters)
    .values({ orgId, value: 1 })
    .onConflictDoUpdate({
      target: workOrderCounters.orgId,
      set: { value: sql`${workOrderCounters.value} + 1` },
    })
    .returning();
  if (!counter) throw new Error(`Organisation ${orgId} has no work order counter`);
  return counter.value;
}

/**
 * Moves each counter past the numbers that a restore has lost: by the organisation's last 30 days
 * of orders, and by a term that grows with the backup's age, so that restoring one backup twice
 * repeats none. That term is a square root, which keeps numbers short. With its factor of two days'
 * orders, it passes the orders that return after a day-old backup's first restore within 5 minutes.
 */
export async function skipOrderNumbers(transaction: Transaction, now: string): Promise<void> {
  await transaction.execute(sql`
    insert into work_order_counters (org_id, value)
    select organisations.id, greatest(${MIN_SKIPPED_COUNT}, recent.order_count)
      + ceil(greatest(${MIN_AGE_FACTOR}, recent.order_count / 15)
        * sqrt(greatest(0, extract(epoch from ${now}::timestamptz - latest.at))))
    from organisations,
      lateral (
        select coalesce(max(created_at), (select max(scheduled_at) from job_runs)) as at
        from work_orders where org_id = organisations.id
      ) as latest,
      lateral (
        select count(*) as order_count from work_orders
        where org_id = organisations.id and created_at > latest.at - interval '30 days'
      ) as recent
    on conflict (org_id) do update set value = work_order_counters.value + excluded.value`);
}
