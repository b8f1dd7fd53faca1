import { randomUUID } from 'node:crypto';
import difference from 'lodash/difference.js';
import { afterAll, afterEach, beforeAll, beforeEach, expect, it, onTestFinished } from 'vitest';
import { createSystemClock } from '../../apps/server/src/clock';
import { waitForBlockedQueries } from '../support/databaseFaults';
import { createEmail, createTestOrganisation } from '../support/factories';
import { createServerBuild } from '../support/serverProcess';
import { startUnresponsiveListener } from '../support/smtpListener';
import { createTestDatabase } from '../support/testDatabase';
import { waitUntil } from '../support/waitUntil';

const APPLICATION_NAME = 'server_under_test';
const SENDER_COUNT = 8;
// On Windows, every signal kills the process.
const HAS_SIGTERM = process.platform !== 'win32';

let database;
let build;
let server;
let organisation;

async function startServer(environment = {}) {
  const url = new URL(database.url);
  url.searchParams.set('application_name', APPLICATION_NAME);
  server = await build.startServer({ DATABASE_URL: url.href, ...environment });
}

beforeAll(async () => {
  database = await createTestDatabase();
  build = await createServerBuild();
});
afterAll(async () => {
  await build?.remove();
  await database.drop();
});
beforeEach(async () => {
  const context = { db: database.db, clock: createSystemClock() };
  const recipientEmails = [createEmail(), createEmail()];
  organisation = await createTestOrganisation(context, { recipientEmails });
});
afterEach(() => server.stop('SIGKILL'));

const putInspection = (id) =>
  server.request('PUT', `/inspections/${id}`, {
    user: organisation.inspector,
    body: organisation.createInspectionBody(),
  });

async function selectIds(tableName, condition = 'true') {
  const statement = `select id from ${tableName} where org_id = $1 and ${condition}`;
  return (await database.db.$client.query(statement, [organisation.id])).rows.map(({ id }) => id);
}

/** Uploads from several connections until `stop` is called. */
function startLoad() {
  const acknowledgedIds = [];
  const statuses = new Set();
  let isStopped = false;
  const senders = Array.from({ length: SENDER_COUNT }, async () => {
    while (!isStopped) {
      const id = randomUUID();
      const { status } = await putInspection(id).catch(() => ({ status: 'network error' }));
      statuses.add(status);
      if (status === 200) acknowledgedIds.push(id);
    }
  });
  return {
    acknowledgedIds,
    statuses,
    waitForUploads(uploadCount) {
      const expectedCount = acknowledgedIds.length + uploadCount;
      return waitUntil(() => acknowledgedIds.length >= expectedCount);
    },
    async stop() {
      isStopped = true;
      await Promise.all(senders);
    },
  };
}

async function expectStoredAndMailed(acknowledgedIds) {
  // Replaces the wait for the leases that a fault has orphaned.
  await database.db.execute(
    'update email_deliveries set lease_expires_at = null where lease_id is not null',
  );
  await waitUntil(
    async () => (await selectIds('email_deliveries', `status <> 'sent'`)).length === 0,
  );
  const storedIds = await selectIds('inspections');
  expect(difference(acknowledgedIds, storedIds)).toEqual([]);
  for (const email of organisation.site.recipientEmails) {
    const messageIds = build.smtpListener.getMessagesTo(email).map(({ messageId }) => messageId);
    expect(new Set(messageIds).size).toBe(storedIds.length);
  }
}

const selectServerConnections = (columns) =>
  database.db.$client.query(
    `select ${columns} from pg_stat_activity
     where datname = current_database() and application_name = $1`,
    [APPLICATION_NAME],
  );

it('loses no acknowledged inspection to SIGKILL, and sends its e-mails after a restart', async () => {
  // A mail server that never greets keeps every e-mail unsent, and some claimed, until the kill.
  const unresponsiveListener = await startUnresponsiveListener();
  onTestFinished(unresponsiveListener.stop);
  await startServer({ SMTP_URL: unresponsiveListener.url });
  const load = startLoad();
  await load.waitForUploads(40);
  await server.stop('SIGKILL');
  await load.stop();
  await waitUntil(async () => (await selectServerConnections('pid')).rowCount === 0);

  await startServer();
  await expectStoredAndMailed(load.acknowledgedIds);
});

it('keeps serving when its database connections are terminated under load', async () => {
  await startServer();
  const load = startLoad();
  for (let roundIndex = 0; roundIndex < 4; roundIndex++) {
    await load.waitForUploads(5);
    expect((await selectServerConnections('pg_terminate_backend(pid)')).rowCount).toBeGreaterThan(
      0,
    );
  }
  await load.waitForUploads(5);
  await load.stop();

  expect(difference([...load.statuses], [200, 503])).toEqual([]);
  await expectStoredAndMailed(load.acknowledgedIds);
  // The pool cannot end, and so the exit code is not 0, if a terminated connection has leaked.
  if (HAS_SIGTERM) expect(await server.stop()).toBe(0);
});

it.runIf(HAS_SIGTERM)('finishes a request after SIGTERM, and exits with code 0', async () => {
  await startServer();
  const lockHolder = await database.db.$client.connect();
  await lockHolder.query('begin; lock table inspections in share mode');
  const upload = putInspection(randomUUID());
  await waitForBlockedQueries(database.db, 1);
  const exit = server.stop();
  await waitUntil(() => server.readLog().includes('shutting down'));
  lockHolder.release(true);

  expect((await upload).status).toBe(200);
  expect(await exit).toBe(0);
});

it('logs every request before an uncaught exception, and exits with code 1', async () => {
  const requestCount = 50;
  const preloadUrl = new URL('../support/crashOnRequest.js', import.meta.url);
  await startServer({ NODE_OPTIONS: `--import=${preloadUrl}`, UV_THREADPOOL_SIZE: '1' });
  await server.request('GET', '/block');
  for (let index = 1; index < requestCount; index++) await server.request('GET', '/unknown');
  await Promise.allSettled([server.request('GET', '/crash')]);

  expect(await server.waitForExit()).toBe(1);
  expect(server.readLog()).toContain('uncaught exception');
  expect(server.readLog().match(/request completed/g)?.length).toBeGreaterThanOrEqual(requestCount);
});
