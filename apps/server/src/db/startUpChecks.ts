import type pg from 'pg';
import { ConfigurationError } from '../settings';
import type { Database } from './database';

async function selectBackendPid(client: pg.PoolClient): Promise<number | undefined> {
  return (await client.query<{ pid: number }>('select pg_backend_pid() as pid')).rows[0]?.pid;
}

/** A transaction pooler gives two clients the same backend, or one client several. */
async function hasDedicatedBackends(pool: pg.Pool): Promise<boolean> {
  const clients = [await pool.connect(), await pool.connect()];
  try {
    const backendPids = new Set<number | undefined>();
    for (const client of clients) {
      const backendPid = await selectBackendPid(client);
      if (backendPid !== (await selectBackendPid(client))) return false;
      backendPids.add(backendPid);
    }
    return backendPids.size === clients.length;
  } finally {
    for (const client of clients) client.release();
  }
}

async function selectEncoding(pool: pg.Pool): Promise<string | undefined> {
  try {
    const { rows } = await pool.query<{ server_encoding: string }>('show server_encoding');
    return rows[0]?.server_encoding;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new ConfigurationError(`DATABASE_URL does not connect: ${message || code}`);
  }
}

/** Throws `ConfigurationError` when the server cannot work with `db`. */
export async function assertDatabaseUsable({ $client: pool }: Database): Promise<void> {
  // SQL_ASCII stores bytes unchanged. Any other encoding would refuse some of the users' text.
  const encoding = await selectEncoding(pool);
  if (encoding !== 'UTF8' && encoding !== 'SQL_ASCII') {
    throw new ConfigurationError(`DATABASE_URL must name a UTF8 database, got ${encoding}`);
  }
  // Prepared statements, the timeouts and the migration lock are all session state.
  if (!(await hasDedicatedBackends(pool))) {
    throw new ConfigurationError(
      'DATABASE_URL names a connection pooler in transaction mode, such as PgBouncer with ' +
        'pool_mode=transaction. Connect to PostgreSQL directly, or use session mode.',
    );
  }
}
