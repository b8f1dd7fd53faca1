import { getCalendarDay, getLatestReviewTimeMs, getLatestSummaryTimeMs } from '@tallywalk/core';
import { and, eq, lt } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { organisations, recipientEmailRuns } from '../../db/schema';
import { queueReviews } from './reviewQueue';
import { queueSummaries } from './summaryQueue';

const PERIODIC_EMAILS = [
  { kind: 'daily_summary', getDueTimeMs: getLatestSummaryTimeMs, queueRun: queueSummaries },
  { kind: 'monthly_review', getDueTimeMs: getLatestReviewTimeMs, queueRun: queueReviews },
] as const;

async function queueDueRuns(
  { db, clock, logger }: AppContext,
  { kind, getDueTimeMs, queueRun }: (typeof PERIODIC_EMAILS)[number],
): Promise<void> {
  const runs = recipientEmailRuns;
  const rows = await db
    .select({ orgId: organisations.id, timeZone: organisations.timeZone, lastRunDate: runs.date })
    .from(organisations)
    .leftJoin(runs, and(eq(runs.orgId, organisations.id), eq(runs.kind, kind)));
  for (const row of rows) {
    const { orgId, timeZone, lastRunDate } = row;
    const dueTimeMs = getDueTimeMs(clock.getTimeMs(), timeZone);
    const date = getCalendarDay(dueTimeMs, timeZone);
    if (lastRunDate !== null && lastRunDate >= date) continue;
    // The run and its e-mails commit together, so no restart or second process repeats or loses one.
    await db
      .transaction(async (transaction) => {
        const { rowCount } = await transaction
          .insert(runs)
          .values({ orgId, kind, date })
          .onConflictDoUpdate({
            target: [runs.orgId, runs.kind],
            set: { date },
            setWhere: lt(runs.date, date),
          });
        if (rowCount) await queueRun(transaction, clock, { ...row, date, dueTimeMs });
      })
      .catch((error: unknown) =>
        logger.error({ err: error, orgId, kind }, 'queueing recipient e-mails failed'),
      );
  }
}

/** Queues each organisation's summaries and reviews once, at the first run after they are due. */
export async function runRecipientEmailJob(context: AppContext): Promise<void> {
  for (const periodicEmail of PERIODIC_EMAILS) await queueDueRuns(context, periodicEmail);
}
