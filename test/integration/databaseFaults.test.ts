import { randomUUID } from 'node:crypto';
import { expect, it, onTestFinished } from 'vitest';
import { createDatabase } from '../../apps/server/src/db/database';
import { runWithJobLock } from '../../apps/server/src/db/jobLock';
import { openMigratedDatabase } from '../../apps/server/src/db/migrate';
import { createLogger } from '../../apps/server/src/logger';
import { runStatement } from '../../dev/postgres';
import { waitForBlockedQueries } from '../support/databaseFaults';
import { startFailoverProxy, startTransactionPooler } from '../support/databaseProxy';
import { createTestOrganisation } from '../support/factories';
import { createTestDatabase } from '../support/testDatabase';
import { createTestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

const POOL_SIZE = 4;
const UNAVAILABLE = { status: 503, body: { error: { code: 'service_unavailable' } } };
const logger = createLogger('fatal');

async function startDatabase() {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  return database;
}

/** The server reaches `database` through `proxy`, on a pool of its own with short timeouts. */
async function startProxiedServer() {
  const database = await startDatabase();
  const proxy = await startFailoverProxy(database.url);
  const db = createDatabase(proxy.url, logger, { poolSize: POOL_SIZE, statementTimeoutMs: 3000 });
  onTestFinished(() => db.$client.end());
  const server = await createTestServer({ database: { ...database, db }, logger });
  onTestFinished(server.close);
  const organisation = await createTestOrganisation(server);
  return {
    database,
    proxy,
    server,
    getHealth: () => server.request('GET', '/health'),
    putInspection: () =>
      server.request('PUT', `/inspections/${randomUUID()}`, {
        user: organisation.inspector,
        body: organisation.createInspectionBody(),
      }),
    putSite: () =>
      server.request('PUT', `/admin/sites/${randomUUID()}`, {
        user: organisation.admin,
        body: { name: randomUUID(), recipientEmails: [] },
      }),
  };
}

/** Returns a function that releases the lock. */
async function lockTable(database, tableName) {
  const client = await database.db.$client.connect();
  await client.query(`begin; lock table ${tableName} in share mode`);
  return () => client.release(true);
}

it('answers 503 on silent connections, then uses new ones and frees the old locks', async () => {
  const { database, proxy, putSite, putInspection } = await startProxiedServer();
  const releaseLock = await lockTable(database, 'changes');
  const requests = Array.from({ length: POOL_SIZE }, putSite);
  await waitForBlockedQueries(database.db, POOL_SIZE);
  proxy.silenceConnections();
  // A backend now takes the organisation's change counter, and never receives its commit.
  releaseLock();

  expect(await Promise.all(requests)).toMatchObject(Array(POOL_SIZE).fill(UNAVAILABLE));
  await expect.poll(async () => (await putInspection()).status, { timeout: 30_000 }).toBe(200);
});

it('cancels a query at the statement timeout, and stores nothing', async () => {
  const { database, putInspection } = await startProxiedServer();
  const releaseLock = await lockTable(database, 'inspections');
  expect(await putInspection()).toMatchObject(UNAVAILABLE);
  await waitForBlockedQueries(database.db, 0);
  releaseLock();

  expect((await putInspection()).status).toBe(200);
  expect((await database.db.$client.query('select from inspections')).rowCount).toBe(1);
});

it('answers 503 to /health and to writes while the database is read-only', async () => {
  const { database, server, getHealth, putInspection, putSite } = await startProxiedServer();
  const setReadOnly = (isReadOnly) =>
    runStatement(
      database.maintenanceUrl,
      `alter database ${database.name} set default_transaction_read_only = ${isReadOnly}`,
    );
  expect((await getHealth()).status).toBe(200);
  await setReadOnly(true);
  await runStatement(
    database.maintenanceUrl,
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${database.name}'`,
  );
  await waitUntil(() => server.db.$client.totalCount === 0);
  const replies = [await getHealth(), await putInspection(), await putSite()];
  expect(replies).toMatchObject(Array(3).fill(UNAVAILABLE));

  // The read-only connections stay open, as those to a demoted primary do.
  await setReadOnly(false);
  expect([(await putSite()).status, (await getHealth()).status]).toEqual([200, 200]);
});

it('answers 503 to /health while the database cannot allocate a file', async () => {
  const { database, server, getHealth } = await startProxiedServer();
  expect((await getHealth()).status).toBe(200);
  // A test cannot fill the disk, so the pool fails each statement that needs a new file.
  const diskFullError = Object.assign(new Error('No space left on device'), { code: '53100' });
  const pool = server.db.$client;
  pool.query = (statement) =>
    /^create /.test(statement)
      ? Promise.reject(diskFullError)
      : database.db.$client.query(statement);
  server.clock.advanceTime(2000);
  expect([await getHealth(), await getHealth()]).toMatchObject([UNAVAILABLE, UNAVAILABLE]);

  delete pool.query;
  expect((await getHealth()).status).toBe(200);
});

it('refuses to start behind a transaction pooler, and takes no migration lock', async () => {
  const database = await startDatabase();
  const poolerUrl = await startTransactionPooler(database.url);
  await expect(openMigratedDatabase(poolerUrl, logger)).rejects.toThrow(
    /^DATABASE_URL names a connection pooler in transaction mode/,
  );
  const locks = await database.db.$client.query(
    `select from pg_locks join pg_database on oid = database
     where locktype = 'advisory' and datname = current_database()`,
  );
  expect(locks.rowCount).toBe(0);
});

it('runs a job in one process at a time, and repeats a run only after its failure', async () => {
  const { db } = await startDatabase();
  const runNames = [];
  const runJob = (jobName, minute, operation = async () => undefined) =>
    runWithJobLock(db, { jobName, scheduledAt: `2027-01-01T10:0${minute}:00Z` }, () => {
      runNames.push(`${jobName} ${minute}`);
      return operation();
    });

  await runJob('first', 0, async () => {
    await runJob('first', 1);
    await runJob('second', 0);
  });
  await runJob('first', 0);
  await expect(runJob('first', 5, () => Promise.reject(new Error('Failed')))).rejects.toThrow();
  await runJob('first', 5);
  expect(runNames).toEqual(['first 0', 'second 0', 'first 5', 'first 5']);
});
