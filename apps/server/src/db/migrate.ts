import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Logger } from '../logger';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { ConfigurationError } from '../settings';
import { createDatabase, type Database } from './database';

/** Applies pending migrations. An advisory lock serialises processes that start together. */
export async function migrateDatabase(db: Database): Promise<void> {
  const client = await db.$client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtextextended('tallywalk migrations', 0))`);
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}

/** Opens the database of an entry point, with its migrations applied. */
export async function openMigratedDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const db = createDatabase(databaseUrl, logger);
  const { rows } = await db.$client
    .query<{ server_encoding: string }>('show server_encoding')
    .catch((error: NodeJS.ErrnoException) => {
      throw new ConfigurationError(`DATABASE_URL does not connect: ${error.message || error.code}`);
    });
  // SQL_ASCII stores bytes unchanged. Any other encoding would refuse some of the users' text.
  const encoding = rows[0]?.server_encoding;
  if (encoding !== 'UTF8' && encoding !== 'SQL_ASCII') {
    throw new ConfigurationError(`DATABASE_URL must name a UTF8 database, got ${encoding}`);
  }
  await migrateDatabase(db);
  return db;
}
