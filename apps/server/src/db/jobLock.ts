import { and, eq, sql } from 'drizzle-orm';
import type { Database } from './database';
import { jobRuns } from './schema';

/** Shorter than the idle timeout, which would end the transaction that holds the lock. */
const HEARTBEAT_INTERVAL_MS = 5000;

/**
 * Calls `runJob`, unless another process is running the job or has completed the run with the same
 * `scheduledAt`. The lock ends with its connection, so a killed process blocks no other.
 */
export function runWithJobLock(
  db: Database,
  { jobName, scheduledAt }: typeof jobRuns.$inferInsert,
  runJob: () => Promise<unknown>,
): Promise<void> {
  return db.transaction(async (transaction) => {
    const { rowCount } = await transaction.execute(
      sql`select where pg_try_advisory_xact_lock(hashtextextended(${`job ${jobName}`}, 0))`,
    );
    const isSameRun = and(eq(jobRuns.jobName, jobName), eq(jobRuns.scheduledAt, scheduledAt));
    if (rowCount === 0 || (await transaction.$count(jobRuns, isSameRun)) > 0) return;

    // If the connection is lost, the insert below reports it.
    const sendHeartbeat = () => void transaction.execute(sql`select`).catch(() => undefined);
    const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    await runJob().finally(() => clearInterval(heartbeatTimer));
    await transaction
      .insert(jobRuns)
      .values({ jobName, scheduledAt })
      .onConflictDoUpdate({ target: jobRuns.jobName, set: { scheduledAt } });
  });
}
