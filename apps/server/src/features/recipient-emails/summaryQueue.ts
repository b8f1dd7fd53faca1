import { sql } from 'drizzle-orm';
import { getTimestamp, type Clock } from '../../clock';
import { emitAfterCommit } from '../../db/commitEvents';
import type { Transaction } from '../../db/database';
import type { PeriodicRun } from '../email/periodicRuns';
import { lockScoreDeliveries } from '../email/scoreDeliveries';

/** Queues one summary for each address, with all of its entries from before `dueTimeMs`. */
export async function queueSummaries(
  transaction: Transaction,
  clock: Clock,
  { orgId, date, dueTimeMs }: PeriodicRun,
): Promise<void> {
  const now = getTimestamp(clock);
  const dueCondition = sql`entry.org_id = ${orgId} and entry.delivery_id is null
    and entry.created_at < ${new Date(dueTimeMs).toISOString()}`;
  await lockScoreDeliveries(transaction, orgId);
  const { rowCount } = await transaction.execute(sql`
    with queued as (
      insert into email_deliveries (org_id, kind, recipient_email, summary, created_at, next_attempt_at)
      select org_id, 'daily_summary', recipient_email,
        jsonb_build_object('date', ${date}::text, 'inspectionIds', jsonb_agg(inspection_id)), ${now}, ${now}
      from summary_entries entry where ${dueCondition}
      group by org_id, recipient_email
      returning id, recipient_email
    )
    update summary_entries entry set delivery_id = queued.id
    from queued where entry.recipient_email = queued.recipient_email and ${dueCondition}`);
  if (rowCount) emitAfterCommit(transaction, 'emailQueued');
}
