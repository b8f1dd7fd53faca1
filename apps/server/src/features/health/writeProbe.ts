import type { AppContext } from '../../context';

const DISK_PROBE_INTERVAL_MS = 2000;
/** Fails on a read-only database, and writes nothing. */
const READ_ONLY_PROBE = 'delete from job_runs where false';
/** Allocates 1 MB and frees it. On a full disk, an update within an existing page still succeeds. */
const DISK_PROBE =
  "create temporary table disk_probe on commit drop as select repeat('x', 1000) from generate_series(1, 1000)";

/**
 * Returns a function that rejects when the database cannot store an upload. Concurrent calls share
 * one query, so any number of callers take one connection.
 */
export function createWriteProbe({ db, clock }: AppContext): () => Promise<void> {
  let diskProbedAtMs = -Infinity;
  let pendingProbe: Promise<void> | null = null;

  async function runProbe(): Promise<void> {
    const nowMs = clock.getTimeMs();
    const isDiskProbeDue = Math.abs(nowMs - diskProbedAtMs) >= DISK_PROBE_INTERVAL_MS;
    await db.$client.query(isDiskProbeDue ? DISK_PROBE : READ_ONLY_PROBE);
    if (isDiskProbeDue) diskProbedAtMs = nowMs;
  }

  return () => (pendingProbe ??= runProbe().finally(() => (pendingProbe = null)));
}
