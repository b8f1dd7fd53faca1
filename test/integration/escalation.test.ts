import { DAY_MS, MINUTE_MS } from '@tallywalk/core';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { runWithJobLock } from '../../apps/server/src/db/jobLock';
import { runEscalations } from '../../apps/server/src/features/escalation/escalationJob';
import { startJobs } from '../../apps/server/src/jobs';
import { waitForBlockedQueries } from '../support/databaseFaults';
import { createFeedReader } from '../support/feedReader';
import { getSubjectsByName, sendDueEmails } from '../support/outbox';
import { createTestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';
import { createWorkOrderScenario } from '../support/workOrderScenario';

let server, scenario;
beforeAll(async () => {
  server = await createTestServer();
});
beforeEach(async () => {
  // The job covers every organisation, so earlier tests' orders must not stay.
  await server.db.execute(sql`delete from work_orders; delete from email_deliveries`);
  scenario = await createWorkOrderScenario(server);
});
afterAll(() => server.close());

const getLevel = async (order) => (await scenario.getOrder(order)).escalationLevel;

/** Runs the job, and returns the sorted names of those who got an escalation e-mail. */
async function runJobAndSend() {
  await sendDueEmails(server);
  await runEscalations(server.context);
  return Object.keys(getSubjectsByName(await sendDueEmails(server), scenario.users)).sort();
}

/** Starts each operation once the one before it waits for the orders' locks, then frees the locks. */
async function runInLockOrder(...operations) {
  const results = [];
  await server.db.transaction(async (transaction) => {
    await transaction.execute(sql`select from work_orders for update`);
    for (const operation of operations)
      await waitForBlockedQueries(server.db, results.push(operation()));
  });
  return Promise.all(results);
}

it('escalates just past the threshold, and not exactly at it', async () => {
  const order = await scenario.createOverdueOrder(10);
  expect(await runJobAndSend()).toEqual([]);
  server.clock.advanceTime(1);
  expect(await runJobAndSend()).toEqual(['Abel', 'Ines', 'Sara']);
  expect(await runJobAndSend()).toEqual([]);
  expect(await scenario.getOrder(order)).toMatchObject({
    escalationLevel: 1,
    updatedAt: order.updatedAt,
    events: [{ type: 'created' }, { type: 'escalated', byUserId: null, escalation: { level: 1 } }],
  });
});

it('raises levels 1 to 3 at their own times from dueAt, and no further', async () => {
  const order = await scenario.createOverdueOrder(0);
  const levels = [];
  for (const minuteCount of [11, 60, 61, 240, 241, 10_000]) {
    server.clock.setTime(Date.parse(order.dueAt) + minuteCount * MINUTE_MS);
    await runEscalations(server.context);
    levels.push(await getLevel(order));
  }
  expect(levels).toEqual([1, 1, 2, 2, 3, 3]);
});

it('raises one level a run after the job was down for a day', async () => {
  await scenario.createOrder();
  server.clock.advanceTime(DAY_MS);
  expect(await runJobAndSend()).toEqual(['Abel', 'Ines', 'Sara']);
  expect(await runJobAndSend()).toEqual(['Abel', 'Ines', 'Mark']);
  expect(await runJobAndSend()).toEqual(['Abel', 'Dora', 'Ines']);
  expect(await runJobAndSend()).toEqual([]);
});

it('starts again from level 1 after the due time moves into the future', async () => {
  const order = await scenario.createOverdueOrder(11);
  await runJobAndSend();
  const dueAt = server.clock.getTimestamp(30 * MINUTE_MS);
  expect((await scenario.editOrder(scenario.supervisor, order, { dueAt })).escalationLevel).toBe(0);
  expect(await runJobAndSend()).toEqual([]);
  server.clock.advanceTime(41 * MINUTE_MS);
  expect(await runJobAndSend()).toEqual(['Abel', 'Ines', 'Sara']);
  expect(await getLevel(order)).toBe(1);
});

it('keeps the level when an offline edit from before the escalation arrives', async () => {
  const order = await scenario.createOverdueOrder(11);
  await runJobAndSend();
  const edited = await scenario.editOrder(scenario.creator, order, { title: 'Edited' });
  expect(edited).toMatchObject({ title: 'Edited', escalationLevel: 1 });
  const path = `/workorders/${order.id}`;
  expect((await scenario.sendRequest(scenario.assignee, 'PUT', path, edited)).body).toEqual(edited);
});

it('skips deactivated users, and notifies the admins when the level has nobody active', async () => {
  await scenario.createOverdueOrder(11);
  await scenario.updateUser(scenario.supervisor, { active: false });
  await scenario.updateUser(scenario.assignee, { active: false });
  await sendDueEmails(server);
  expect(await runJobAndSend()).toEqual(['Ines', scenario.admin.name]);
});

it('sends one message to a user who is on the level, the assignee and the creator', async () => {
  const { supervisor } = scenario;
  const dueAt = server.clock.getTimestamp(-11 * MINUTE_MS);
  await scenario.createOrder({ dueAt, assigneeId: supervisor.id }, supervisor);
  expect(await runJobAndSend()).toEqual(['Sara']);
});

it('escalates active orders only, and none at a site with no rule', async () => {
  const { supervisor, org } = scenario;
  const orders = [await scenario.createOverdueOrder(500, { siteId: org.site.id, areaId: null })];
  for (const transitions of [
    ['cancel'],
    ['start', 'complete'],
    ['start', 'complete', 'close'],
    ['start'],
  ]) {
    const order = await scenario.createOverdueOrder(500);
    orders.push(await scenario.applyTransitions(supervisor, order, ...transitions));
  }
  await runEscalations(server.context);
  expect(await Promise.all(orders.map(getLevel))).toEqual([0, 0, 0, 0, 1]);
});

it('does not escalate an order whose completion commits while the job waits for it', async () => {
  const { assignee } = scenario;
  const order = await scenario.applyTransitions(
    assignee,
    await scenario.createOverdueOrder(11),
    'start',
  );
  await runInLockOrder(
    () => scenario.applyTransitions(assignee, order, 'complete'),
    () => runEscalations(server.context),
  );
  expect(await scenario.getOrder(order)).toMatchObject({ status: 'completed', escalationLevel: 0 });
});

it('keeps both the level and the completion when the job commits first', async () => {
  const { assignee } = scenario;
  const order = await scenario.applyTransitions(
    assignee,
    await scenario.createOverdueOrder(11),
    'start',
  );
  const [, completed] = await runInLockOrder(
    () => runEscalations(server.context),
    () => scenario.applyTransitions(assignee, order, 'complete'),
  );
  expect(completed).toMatchObject({ status: 'completed', escalationLevel: 1 });
  expect(completed.events).toHaveLength(4);
});

it('raises one level when two runs overlap', async () => {
  const order = await scenario.createOverdueOrder(500);
  const runJob = () => runEscalations(server.context);
  expect(await runInLockOrder(runJob, runJob)).toEqual([1, 0]);
  expect(await getLevel(order)).toBe(1);
});

it('raises one level when two servers start the same scheduled run one after the other', async () => {
  const order = await scenario.createOverdueOrder(500);
  for (const expectedLevel of [1, 2]) {
    server.clock.advanceTime(5 * MINUTE_MS);
    const scheduledAt = new Date(server.clock.getTimeMs()).toISOString();
    for (let serverIndex = 0; serverIndex < 2; serverIndex++) {
      await runWithJobLock(server.db, { jobName: 'escalation', scheduledAt }, () =>
        runEscalations(server.context),
      );
    }
    expect(await getLevel(order)).toBe(expectedLevel);
  }
});

it('shows the delivery status of each recipient in the history', async () => {
  const { supervisor, assignee, creator } = scenario;
  const order = await scenario.createOverdueOrder(11);
  await runEscalations(server.context);
  server.mailer.refusedAddresses.add(assignee.email);
  await scenario.updateUser(creator, { active: false });
  await sendDueEmails(server);
  expect((await scenario.getOrder(order)).events.at(-1).escalation.recipients).toEqual([
    { userId: supervisor.id, status: 'sent' },
    { userId: assignee.id, status: 'pending', willRetry: true },
    { userId: creator.id, status: 'failed' },
  ]);
  expect(server.mailer.getMessagesTo(creator.email)).toEqual([]);
});

it('adds the order to the change feed when a retry finds its recipient deactivated', async () => {
  const { admin, assignee } = scenario;
  await scenario.createOverdueOrder(11);
  server.mailer.refusedAddresses.add(assignee.email);
  await runJobAndSend();
  await scenario.updateUser(assignee, { active: false });
  const reader = await createFeedReader(server, admin);
  await reader.readPages();

  server.clock.advanceTime(5 * MINUTE_MS);
  await sendDueEmails(server);

  const [{ workOrders }] = await reader.readPages();
  expect(workOrders.flatMap((order) => order.events.at(-1).escalation.recipients)).toContainEqual({
    userId: assignee.id,
    status: 'failed',
  });
});

it('runs at start-up, and then from the schedule at the next multiple of 5 minutes', async () => {
  const countEscalationEmails = () => server.mailer.getMessagesTo(scenario.supervisor.email).length;
  await scenario.createOverdueOrder(11);
  vi.useFakeTimers({ toFake: ['Date'], now: new Date('2027-03-01T09:04:59.950Z') });
  const jobs = startJobs(server.context);
  onTestFinished(async () => {
    vi.useRealTimers();
    await jobs.stop();
  });
  await waitUntil(() => countEscalationEmails() === 1);

  const laterOrder = await scenario.createOverdueOrder(11);
  expect(await getLevel(laterOrder)).toBe(0);
  vi.setSystemTime('2027-03-01T09:05:00Z');
  await waitUntil(() => countEscalationEmails() === 2);
  expect(await getLevel(laterOrder)).toBe(1);
});
