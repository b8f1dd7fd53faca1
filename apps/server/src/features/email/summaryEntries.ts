import { and, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { summaryEntries } from '../../db/schema';

/** Matches the deliveries that the mail server has accepted, or may be accepting now. */
export const DISPATCHED_CONDITION = sql`(email_deliveries.status = 'sent' or email_deliveries.lease_id is not null)`;

/** Holds for the next summary each row of `scores`, from `selectScoreDeliveries`, that has that kind. */
export function buildSummaryEntryInsert(scores: SQL, now: string | Placeholder): SQL {
  return sql`
    insert into summary_entries (org_id, inspection_id, recipient_email, created_at)
    select org_id, inspection_id, recipient_email, ${now} from ${scores} where kind = 'daily_summary'
    on conflict do nothing
    returning recipient_email as "recipientEmail", inspection_id as "inspectionId"`;
}

/** Deletes the entries that match `condition` and have not gone out. Returns their inspections' ids. */
export async function deleteUnsentEntries(
  db: Queryable,
  condition: SQL | undefined,
): Promise<string[]> {
  const unsentCondition = sql`not exists (
    select from email_deliveries where id = summary_entries.delivery_id and ${DISPATCHED_CONDITION})`;
  const rows = await db
    .delete(summaryEntries)
    .where(and(condition, unsentCondition))
    .returning({ inspectionId: summaryEntries.inspectionId });
  return rows.map((row) => row.inspectionId);
}
