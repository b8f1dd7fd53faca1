import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { runEscalations } from '../../apps/server/src/features/escalation/escalationJob';
import { createTestServer } from '../support/testServer';
import { createWorkOrderScenario } from '../support/workOrderScenario';

const inspectionId = randomUUID();
let server, scenario;

beforeAll(async () => {
  server = await createTestServer();
  scenario = await createWorkOrderScenario(server);
  const { org, otherAssignee, supervisor } = scenario;
  await (await createWorkOrderScenario(server)).createOverdueOrder(30, { title: 'foreign' });
  await scenario.createOrder({ title: 'future', inspectionId, priority: 'urgent' });
  await scenario.createOverdueOrder(30, { title: 'escalated', assigneeId: otherAssignee.id });
  await scenario.createOverdueOrder(30, { title: 'overdue', siteId: org.site.id, areaId: null });
  server.clock.advanceTime(1);
  const order = await scenario.createOverdueOrder(30, { title: 'completed' });
  await runEscalations(server.context);
  await scenario.applyTransitions(supervisor, order, 'start', 'complete');
});
afterAll(() => server.close());

const getPath = (path) => scenario.sendRequest(scenario.supervisor, 'GET', path);

it.each([
  [
    'empty values',
    () => 'status=&siteId=&overdue=false&limit=',
    'completed escalated future overdue',
  ],
  ['status=active', () => 'status=active', 'escalated future overdue'],
  ['status=completed', () => 'status=completed', 'completed'],
  ['overdue', () => 'overdue=true', 'escalated overdue'],
  ['escalated', () => 'escalated=true', 'escalated'],
  ['priority', () => 'priority=urgent', 'future'],
  ['siteId', () => `siteId=${scenario.org.site.id}`, 'overdue'],
  ['assigneeId', () => `assigneeId=${scenario.otherAssignee.id}`, 'escalated'],
  ['inspectionId', () => `inspectionId=${inspectionId}`, 'future'],
])('filters by %s', async (_title, getQuery, expectedTitles) => {
  const { body } = await getPath(`/workorders?${getQuery()}`);
  expect(body.workOrders.map((order) => order.title).sort()).toEqual(expectedTitles.split(' '));
});

it('pages newest first through orders that share a creation time', async () => {
  const firstPage = (await getPath('/workorders?limit=2')).body;
  const lastPage = (await getPath(`/workorders?limit=2&cursor=${firstPage.nextCursor}`)).body;
  const titles = [...firstPage.workOrders, ...lastPage.workOrders].map((order) => order.title);
  expect([titles[0], new Set(titles).size, lastPage.nextCursor]).toEqual(['completed', 4, null]);
  expect((await getPath('/workorders?cursor=invalid')).status).toBe(400);
});

it('counts what the filters list, by site', async () => {
  const siteCounts = {
    activeCount: 2,
    overdueCount: 1,
    escalatedCount: 1,
    inactiveAssigneeCount: 0,
  };
  const siteId = scenario.site.id;
  expect((await getPath('/workorders/counts')).body).toMatchObject({
    activeCount: 3,
    overdueCount: 2,
    escalatedCount: 1,
  });
  expect((await getPath(`/workorders/counts?siteId=${siteId}`)).body).toEqual({
    ...siteCounts,
    sites: [{ siteId, ...siteCounts }],
  });
});
