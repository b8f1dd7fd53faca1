import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@tallywalk/core';
import Papa from 'papaparse';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { runEscalations } from '../../apps/server/src/features/escalation/escalationJob';
import { createTestServer } from '../support/testServer';
import { createWorkOrderScenario } from '../support/workOrderScenario';

const inspectionId = randomUUID();
let server, scenario;

beforeAll(async () => {
  server = await createTestServer();
  scenario = await createWorkOrderScenario(server, { timeZone: 'UTC' });
  const { org, otherAssignee, supervisor } = scenario;
  await (await createWorkOrderScenario(server)).createOverdueOrder(30, { title: 'foreign' });
  await scenario.createOrder({
    title: 'future',
    inspectionId,
    priority: 'urgent',
    description: 'Café boiler WD-7 is 100% cold',
    requester: { name: 'Ms O’Neil' },
  });
  await scenario.createOverdueOrder(30, { title: 'escalated', assigneeId: otherAssignee.id });
  await scenario.createOverdueOrder(30, { title: 'overdue', siteId: org.site.id, areaId: null });
  server.clock.advanceTime(1);
  const order = await scenario.createOverdueOrder(30, { title: 'completed' });
  await runEscalations(server.context);
  await scenario.applyTransitions(supervisor, order, 'start', 'complete');
});
afterAll(() => server.close());

const getPath = (path) => scenario.sendRequest(scenario.supervisor, 'GET', path);
const getDay = (offset) => server.clock.getTimestamp(offset * DAY_MS).slice(0, 10);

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
  ['a number', () => 'search=2', 'escalated'],
  ['a number alone', () => 'search=%237', ''],
  ['a number in the text', () => 'search=7', 'future'],
  ['words in any case and order', () => 'search=+BOILER++cafe', 'future'],
  ['a code without its hyphen', () => 'search=wd7', 'future'],
  ['a requester', () => "search=o'neil", 'future'],
  ['an area', () => 'search=kitchen&status=active', 'escalated future'],
  ['a wildcard as text', () => 'search=%25', 'future'],
  ['a number past any integer', () => 'search=99999999999999', ''],
  ['the day of creation', () => `from=${getDay(0)}&to=${getDay(0)}&status=completed`, 'completed'],
  ['a later first day', () => `from=${getDay(1)}`, ''],
  ['an earlier last day', () => `to=${getDay(-1)}`, ''],
])('filters by %s', async (_title, getQuery, expectedTitles) => {
  const { body } = await getPath(`/workorders?${getQuery()}`);
  expect(
    body.workOrders
      .map((order) => order.title)
      .sort()
      .join(' '),
  ).toBe(expectedTitles);
});

it('pages newest first through orders that share a creation time', async () => {
  const firstPage = (await getPath('/workorders?limit=2')).body;
  const lastPage = (await getPath(`/workorders?limit=2&cursor=${firstPage.nextCursor}`)).body;
  const titles = [...firstPage.workOrders, ...lastPage.workOrders].map((order) => order.title);
  expect([titles[0], new Set(titles).size, lastPage.nextCursor]).toEqual(['completed', 4, null]);
  expect((await getPath('/workorders?cursor=invalid')).status).toBe(400);
});

it.each(['/workorders', '/workorders/export'])('refuses a reversed range for %s', async (path) => {
  const { status, body } = await getPath(`${path}?from=2027-01-09&to=2027-01-01`);
  expect([status, body.error.details[0].path]).toEqual([400, 'to']);
});

it('pages by due time, soonest first', async () => {
  const firstPage = (await getPath('/workorders?sort=due&limit=2')).body;
  const lastPage = (await getPath(`/workorders?sort=due&cursor=${firstPage.nextCursor}`)).body;
  const titles = [...firstPage.workOrders, ...lastPage.workOrders].map((order) => order.title);
  expect(titles.slice(0, 2).sort()).toEqual(['escalated', 'overdue']);
  expect(titles.slice(2)).toEqual(['completed', 'future']);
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

it('exports what a filter lists, in local time and with text that is no formula', async () => {
  const { createOrder, sendRequest, supervisor } = await createWorkOrderScenario(server, {
    timeZone: 'Asia/Tokyo',
  });
  const requester = { name: '=1+1', email: 'pat@example.org' };
  await createOrder({ title: 'Leak, "bad"', requester, dueAt: '2099-01-01T20:00:00Z' });
  await createOrder({ title: 'Door' });
  const { bytes } = await sendRequest(supervisor, 'GET', '/workorders/export?search=leak');
  expect(Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true }).data).toMatchObject([
    {
      Number: '1',
      Title: 'Leak, "bad"',
      Area: 'Staff kitchen',
      Assignee: 'Abel',
      Requester: "'=1+1",
      Due: '2099-01-02 05:00:00',
      Seen: '',
    },
  ]);
});
