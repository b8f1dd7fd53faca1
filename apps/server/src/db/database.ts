import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from '../logger';
import { addCommitEvents, type CommitEventSource } from './commitEvents';

const DEFAULT_POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 10_000;
// `isoTimestamp` parses ISO output in UTC. JIT compilation costs more than it saves on reports.
const SESSION_SETTINGS = `set time zone 'UTC'; set datestyle = 'ISO'; set jit = off`;

const COLUMN_CASING = 'snake_case';

export type Database = NodePgDatabase & CommitEventSource & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** The pool or a transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

/** Opens a connection pool. Close it with `db.$client.end()`. */
export function createDatabase(
  databaseUrl: string,
  logger: Logger,
  poolSize = DEFAULT_POOL_SIZE,
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: 'tallywalk',
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg awaits it; its types omit that
    onConnect: async (client) => {
      // An `error` event with no listener ends the process, and the pool listens to idle clients only.
      client.on('error', (error) => logger.warn({ err: error }, 'database connection lost'));
      await client.query(SESSION_SETTINGS);
    },
  });
  // The client's own listener has logged the same error.
  pool.on('error', () => undefined);

  const db = drizzle({ client: pool, casing: COLUMN_CASING });
  // Drizzle does not release its client when BEGIN fails, so lost connections would exhaust the pool.
  db.transaction = async (operation, config) => {
    const client = await pool.connect();
    try {
      return await drizzle({ client, casing: COLUMN_CASING }).transaction(operation, config);
    } finally {
      client.release();
    }
  };
  return addCommitEvents(db);
}
