import { randomUUID } from 'node:crypto';
import { ne } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { createSystemClock } from '../../apps/server/src/clock';
import { emailDeliveries, workOrders } from '../../apps/server/src/db/schema';
import { signIn } from '../support/factories';
import { createServerBuild } from '../support/serverProcess';
import { startUnresponsiveListener } from '../support/smtpListener';
import { createTestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';
import { createWorkOrderScenario } from '../support/workOrderScenario';

const ORDER_COUNT = 20;

// `server` runs no jobs. It writes the records, and child processes escalate and send.
let build, server, environment;
beforeAll(async () => {
  build = await createServerBuild();
  server = await createTestServer({ clock: createSystemClock() });
  environment = { DATABASE_URL: server.database.url };
});
afterAll(async () => {
  await build.remove();
  await server.close();
});

async function startServerProcess(overrides = {}) {
  const serverProcess = await build.startServer({ ...environment, ...overrides });
  onTestFinished(() => serverProcess.stop());
  return serverProcess;
}

const waitForEmptyOutbox = () =>
  waitUntil(
    async () => (await server.db.$count(emailDeliveries, ne(emailDeliveries.status, 'sent'))) === 0,
  );

it('raises each level once and sends each e-mail once with two server processes', async () => {
  const { createOverdueOrder, supervisor, creator, assignee } =
    await createWorkOrderScenario(server);
  const createOrders = (prefix) =>
    Promise.all(
      Array.from({ length: ORDER_COUNT }, (_, index) =>
        createOverdueOrder(11, { title: `${prefix} ${index}` }),
      ),
    );

  await createOrders('At start-up');
  await Promise.all([startServerProcess(), startServerProcess()]);
  await createOrders('By command');
  const results = await Promise.all(
    [1, 2].map(() => build.runAdminCommand(['run-escalations'], environment)),
  );
  expect(results.map((result) => result.exitCode)).toEqual([0, 0]);
  await waitForEmptyOutbox();

  expect(await server.db.select().from(workOrders)).toMatchObject(
    Array(2 * ORDER_COUNT).fill({
      escalationLevel: 1,
      events: [{ type: 'created' }, { type: 'escalated' }],
    }),
  );
  for (const { email } of [supervisor, creator, assignee]) {
    const subjects = build.smtpListener
      .getMessagesTo(email)
      .map((message) => message.subject)
      .filter((subject) => subject.startsWith('Escalated to level 1: '));
    expect([subjects.length, new Set(subjects).size]).toEqual([2 * ORDER_COUNT, 2 * ORDER_COUNT]);
  }
});

it('sends the message that a killed process had claimed, once its lease has expired', async () => {
  const unresponsiveListener = await startUnresponsiveListener();
  onTestFinished(unresponsiveListener.stop);
  const { createOrder, assignee } = await createWorkOrderScenario(server);
  const stalledProcess = await startServerProcess({ SMTP_URL: unresponsiveListener.url });
  await Promise.all([unresponsiveListener.waitForConnection(), createOrder()]);

  await startServerProcess();
  expect(build.smtpListener.getMessagesTo(assignee.email)).toEqual([]);
  await stalledProcess.stop('SIGKILL');
  await server.db.execute(
    `update email_deliveries set lease_expires_at = lease_expires_at - interval '1 minute'`,
  );
  await waitForEmptyOutbox();
  expect(build.smtpListener.getMessagesTo(assignee.email)).toHaveLength(1);
});

it('numbers concurrent orders without a gap or a repeat on two server processes', async () => {
  const scenario = await createWorkOrderScenario(server);
  const user = await signIn(server, scenario.creator);
  const serverProcesses = await Promise.all([startServerProcess(), startServerProcess()]);
  const expectedNumbers = Array.from({ length: ORDER_COUNT }, (_, index) => index + 1);
  const replies = await Promise.all(
    expectedNumbers.map((index) =>
      serverProcesses[index % 2].request('PUT', `/workorders/${randomUUID()}`, {
        user,
        body: scenario.buildCreation(),
      }),
    ),
  );
  expect(new Set(replies.map((reply) => reply.body.number))).toEqual(new Set(expectedNumbers));
});
