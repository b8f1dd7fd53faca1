import { onTestFinished } from 'vitest';
import type { Database } from '../../apps/server/src/db/database';
import { waitUntil } from './waitUntil';

/** Waits until `queryCount` connections to this database are waiting for a lock. */
export function waitForBlockedQueries(db: Database, queryCount: number) {
  return waitUntil(async () => {
    const { rowCount } = await db.$client.query(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rowCount === queryCount;
  });
}

/**
 * Runs the PL/pgSQL `statement` for each row inserted into `tableName`, at once or at commit.
 * Returns a function that removes the trigger, as the end of the test does too.
 */
export async function addInsertTrigger(
  db: Database,
  tableName: string,
  timing: 'immediate' | 'deferred',
  statement: string,
) {
  await db.$client.query(`
    create function inject_fault() returns trigger language plpgsql
      as $$ begin ${statement}; return null; end $$;
    create constraint trigger fault after insert on ${tableName}
      deferrable initially ${timing} for each row execute function inject_fault()`);
  async function removeTrigger() {
    await db.$client.query('drop function if exists inject_fault cascade');
  }
  onTestFinished(removeTrigger);
  return removeTrigger;
}
