import { sql } from 'drizzle-orm';
import type { Transaction } from './database';

/** Holds an advisory lock on `key`, across all server processes, until `transaction` ends. */
export async function acquireTransactionLock(transaction: Transaction, key: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}
