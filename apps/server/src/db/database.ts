import type { Socket } from 'node:net';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from '../logger';
import { addCommitEvents, type CommitEventSource } from './commitEvents';
import { isDatabaseOutage } from './errors';

const DEFAULT_POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 10_000;
/** A phone stops waiting for its reply after the same time. */
const DEFAULT_STATEMENT_TIMEOUT_MS = 15_000;
/** Leaves PostgreSQL the time to report a statement timeout before the socket is closed. */
const IDLE_TIMEOUT_RATIO = 4 / 3;

const COLUMN_CASING = 'snake_case';

export type Database = NodePgDatabase & CommitEventSource & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** The pool or a transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

export interface DatabaseOptions {
  poolSize?: number;
  /** 0 disables the statement timeout and the idle timeout. */
  statementTimeoutMs?: number;
}

function getSocket(client: pg.ClientBase): Socket {
  return (client as pg.Client).connection.stream as Socket;
}

function createPool(
  databaseUrl: string,
  logger: Logger,
  {
    poolSize = DEFAULT_POOL_SIZE,
    statementTimeoutMs = DEFAULT_STATEMENT_TIMEOUT_MS,
  }: DatabaseOptions,
): pg.Pool {
  // Both ends close a checked-out connection with no traffic for this long. After a failover or a
  // network partition, that frees its pool slot here and its locks in PostgreSQL.
  const idleTimeoutMs = Math.round(statementTimeoutMs * IDLE_TIMEOUT_RATIO);
  // `isoTimestamp` parses ISO output in UTC. JIT compilation costs more than it saves on reports.
  const sessionSettings = `
    set time zone 'UTC'; set datestyle = 'ISO'; set jit = off;
    set statement_timeout = ${statementTimeoutMs};
    set idle_in_transaction_session_timeout = ${idleTimeoutMs}`;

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
      const socket = getSocket(client);
      socket.on('timeout', () => socket.destroy()).setTimeout(idleTimeoutMs);
      await client.query(sessionSettings);
    },
  });
  pool.on('acquire', (client) => getSocket(client).setTimeout(idleTimeoutMs));
  pool.on('release', (_error, client) => getSocket(client).setTimeout(0));
  // The client's own listener has logged the same error.
  pool.on('error', () => undefined);
  return pool;
}

/** Opens a connection pool. Close it with `db.$client.end()`. */
export function createDatabase(
  databaseUrl: string,
  logger: Logger,
  options: DatabaseOptions = {},
): Database {
  const pool = createPool(databaseUrl, logger, options);
  const db = drizzle({ client: pool, casing: COLUMN_CASING });
  // Drizzle does not release its client when BEGIN fails, so lost connections would exhaust the pool.
  db.transaction = async (operation, config) => {
    const client = await pool.connect();
    try {
      const session = drizzle({ client, casing: COLUMN_CASING });
      const result = await session.transaction(operation, config);
      client.release();
      return result;
    } catch (error) {
      // A connection to a demoted primary stays read-only, so it must not return to the pool.
      client.release(isDatabaseOutage(error));
      throw error;
    }
  };
  return addCommitEvents(db);
}
