import { randomUUID } from 'node:crypto';
import { buildTransitionWrite } from '@tallywalk/core';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { inspections } from '../../apps/server/src/db/schema';
import { createWriteContext } from '../support/factories';
import { createTestServer } from '../support/testServer';
import { createWorkOrderScenario } from '../support/workOrderScenario';

/** A time in Toronto in February 2027. Orders are created on the 1st at 08:00, and due at 21:00. */
const getTime = (day, clockTime) => new Date(`2027-02-0${day}T${clockTime}:00-05:00`).toISOString();

let server, scenario;
beforeAll(async () => {
  server = await createTestServer();
});
beforeEach(async () => {
  setTime(1, '08:00');
  scenario = await createWorkOrderScenario(server, { timeZone: 'America/Toronto' });
});
afterAll(() => server.close());

const setTime = (day, clockTime) => server.clock.setTime(getTime(day, clockTime));
const createOrder = (fields = {}) =>
  scenario.createOrder({ dueAt: getTime(1, '21:00'), ...fields });
const applyTransitions = (order, ...names) =>
  scenario.applyTransitions(scenario.supervisor, order, ...names);
const createStartedOrder = async (fields?) => applyTransitions(await createOrder(fields), 'start');

async function getReport({
  user = scenario.supervisor,
  days: [from, to] = [1, 1],
  ...filter
} = {}) {
  const query = new URLSearchParams({ from: `2027-02-0${from}`, to: `2027-02-0${to}`, ...filter });
  return (await scenario.sendRequest(user, 'GET', `/reports/workorders?${query}`)).body;
}

it('gives the figures in total, and by site, priority and assignee', async () => {
  const { org, site, assignee, otherAssignee } = scenario;
  const [early, exact, late] = [
    await createStartedOrder(),
    await createStartedOrder(),
    await createStartedOrder(),
  ];
  await createOrder({
    siteId: org.site.id,
    areaId: null,
    priority: 'urgent',
    assigneeId: otherAssignee.id,
  });
  for (const [order, day, clockTime] of [
    [early, 1, '09:00'],
    [exact, 1, '21:00'],
    [late, 4, '21:00'],
  ]) {
    setTime(day, clockTime);
    await applyTransitions(order, 'complete');
  }

  const completedMetrics = {
    onTimeCount: 2,
    lateCount: 1,
    onTimePercent: 66.7,
    medianMinutesToComplete: 780,
    reopenedCount: 0,
  };
  const openMetrics = {
    onTimeCount: 0,
    lateCount: 1,
    onTimePercent: 0,
    medianMinutesToComplete: null,
    reopenedCount: 0,
  };
  expect(await getReport()).toEqual({
    ...completedMetrics,
    lateCount: 2,
    onTimePercent: 50,
    sites: [
      { siteId: org.site.id, ...openMetrics },
      { siteId: site.id, ...completedMetrics },
    ],
    priorities: [
      { priority: 'urgent', ...openMetrics },
      { priority: 'normal', ...completedMetrics },
    ],
    assignees: [
      { assigneeId: otherAssignee.id, ...openMetrics },
      { assigneeId: assignee.id, ...completedMetrics },
    ],
  });
  expect(await getReport({ siteId: site.id })).toMatchObject(completedMetrics);
  expect(await getReport({ days: [2, 9] })).toMatchObject({
    lateCount: 0,
    onTimePercent: null,
    sites: [],
  });
});

it('leaves out only the orders cancelled before they were due, and active ones not yet due', async () => {
  await applyTransitions(await createOrder(), 'cancel');
  await applyTransitions(await createStartedOrder(), 'complete');
  const order = await createOrder();
  setTime(1, '21:00');
  expect(await getReport()).toMatchObject({ onTimeCount: 1, lateCount: 0 });
  setTime(1, '21:01');
  expect(await getReport()).toMatchObject({ onTimeCount: 1, lateCount: 1 });
  await applyTransitions(order, 'cancel');
  expect(await getReport()).toMatchObject({ onTimeCount: 1, lateCount: 1 });
});

it('keeps a missed order late on its day, against its assignee then, after it is moved and completed', async () => {
  const { supervisor, assignee, otherAssignee } = scenario;
  const order = await createStartedOrder();
  await createOrder({ dueAt: getTime(8, '12:00') });
  setTime(2, '08:00');
  const changes = { dueAt: getTime(5, '12:00'), assigneeId: otherAssignee.id, priority: 'low' };
  await applyTransitions(await scenario.editOrder(supervisor, order, changes), 'complete');

  expect(await getReport()).toMatchObject({
    priorities: [{ priority: 'normal', lateCount: 1 }],
    assignees: [{ assigneeId: assignee.id, lateCount: 1 }],
  });
  expect(await getReport({ days: [2, 9] })).toMatchObject({ onTimeCount: 0, lateCount: 0 });
  expect(
    (
      await scenario.sendRequest(
        supervisor,
        'GET',
        '/workorders?late=true&from=2027-02-01&to=2027-02-01',
      )
    ).body.workOrders,
  ).toMatchObject([{ countedDueAt: getTime(1, '21:00') }]);
});

it('filters by client', async () => {
  const site = await scenario.org.createSite({ clientName: 'Elm Practice' });
  await createOrder({ siteId: site.id, areaId: null });
  await createOrder();
  setTime(2, '08:00');
  expect(await getReport({ clientName: 'Elm Practice' })).toMatchObject({
    lateCount: 1,
    sites: [{ siteId: site.id }],
  });
});

it('takes a completion at the time of the phone, however late it syncs', async () => {
  const order = await createStartedOrder();
  setTime(1, '10:00');
  const write = buildTransitionWrite(
    order,
    { transition: 'complete', note: 'Oiled' },
    createWriteContext(server),
  );
  setTime(3, '08:00');
  expect(await getReport()).toMatchObject({ onTimeCount: 0, lateCount: 1 });
  await scenario.sendRequest(scenario.assignee, 'PUT', `/workorders/${order.id}`, write);
  expect(await getReport()).toMatchObject({
    onTimeCount: 1,
    lateCount: 0,
    medianMinutesToComplete: 120,
  });
});

it('judges a reopened order by its last completion, and counts it as reopened once', async () => {
  const order = await applyTransitions(
    await createStartedOrder(),
    'complete',
    'reopen',
    'complete',
    'reopen',
  );
  setTime(2, '08:00');
  await applyTransitions(order, 'complete');
  expect(await getReport()).toMatchObject({
    onTimeCount: 0,
    lateCount: 1,
    reopenedCount: 1,
    medianMinutesToComplete: 1440,
  });
});

it('counts a reopened order before it is due, as neither on time nor late', async () => {
  await applyTransitions(await createStartedOrder(), 'complete', 'reopen');
  const expectedMetrics = { onTimeCount: 0, lateCount: 0, onTimePercent: null, reopenedCount: 1 };
  expect(await getReport()).toMatchObject({ ...expectedMetrics, sites: [expectedMetrics] });
});

it("gives a client their sites' figures, without assignees or the orders of a withheld inspection", async () => {
  const { org, site, area } = scenario;
  const inspectionId = randomUUID();
  await scenario.sendRequest(
    org.inspector,
    'PUT',
    `/inspections/${inspectionId}`,
    org.createInspectionBody({ area }),
  );
  await createOrder({ inspectionId });
  await createOrder();
  await createOrder({ siteId: org.site.id, areaId: null });
  const user = await org.createUser({ role: 'client', siteIds: [site.id] });
  setTime(2, '08:00');
  expect(await getReport({ user })).toMatchObject({
    lateCount: 2,
    sites: [{ siteId: site.id }],
    assignees: [],
  });

  await server.db
    .update(inspections)
    .set({ isScoreWithheld: true })
    .where(eq(inspections.id, inspectionId));
  expect(await getReport({ user })).toMatchObject({ lateCount: 1 });
  expect(await getReport()).toMatchObject({ lateCount: 3 });
});
