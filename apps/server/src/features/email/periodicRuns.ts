import { getCalendarDay } from '@tallywalk/core';
import { and, eq, lt } from 'drizzle-orm';
import type { Clock } from '../../clock';
import type { AppContext } from '../../context';
import type { Transaction } from '../../db/database';
import { organisations, recipientEmailRuns } from '../../db/schema';

export interface PeriodicRun {
  orgId: string;
  timeZone: string;
  dueTimeMs: number;
  /** The calendar day of `dueTimeMs`. */
  date: string;
  lastRunDate: string | null;
}

interface PeriodicEmail {
  kind: typeof recipientEmailRuns.$inferSelect.kind;
  /** Returns when the latest run was due, or `null` if none is to be queued now. */
  getDueTimeMs: (nowMs: number, timeZone: string) => number | null;
  queueRun: (transaction: Transaction, clock: Clock, run: PeriodicRun) => Promise<void>;
}

/** Calls `queueRun` once for each organisation and due day. */
export async function queueDueRuns(
  { db, clock, logger }: AppContext,
  { kind, getDueTimeMs, queueRun }: PeriodicEmail,
): Promise<void> {
  const runs = recipientEmailRuns;
  const rows = await db
    .select({ orgId: organisations.id, timeZone: organisations.timeZone, lastRunDate: runs.date })
    .from(organisations)
    .leftJoin(runs, and(eq(runs.orgId, organisations.id), eq(runs.kind, kind)));
  for (const row of rows) {
    const { orgId, timeZone, lastRunDate } = row;
    const dueTimeMs = getDueTimeMs(clock.getTimeMs(), timeZone);
    if (dueTimeMs === null) continue;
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
        logger.error({ err: error, orgId, kind }, 'queueing periodic e-mails failed'),
      );
  }
}
