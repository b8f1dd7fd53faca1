import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Logger } from '../logger';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { createDatabase, type Database } from './database';
import { assertDatabaseUsable } from './startUpChecks';

/** Applies pending migrations. An advisory lock serialises processes that start together. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  // A migration of a large table, or the wait for another process's, can exceed any timeout.
  const db = createDatabase(databaseUrl, logger, { statementTimeoutMs: 0 });
  try {
    await assertDatabaseUsable(db);
    const client = await db.$client.connect();
    try {
      await client.query(`select pg_advisory_lock(hashtextextended('tallywalk migrations', 0))`);
      await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
    } finally {
      client.release();
    }
  } finally {
    // Closing the connection releases the lock.
    await db.$client.end();
  }
}

/** Opens the database of an entry point, with its migrations applied. */
export async function openMigratedDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  await migrateDatabase(databaseUrl, logger);
  return createDatabase(databaseUrl, logger);
}
