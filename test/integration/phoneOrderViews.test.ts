import { randomUUID } from 'node:crypto';
import { chooseShownOrders, MINUTE_MS } from '@tallywalk/core';
import map from 'lodash/map.js';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { createFakeClock } from '../support/fakeClock';
import { openPhone } from '../support/phoneScenario';
import { createTestServer } from '../support/testServer';
import { createWorkOrderScenario } from '../support/workOrderScenario';

const clock = createFakeClock();
let server, scenario;
beforeAll(async () => {
  server = await createTestServer({ clock });
  return server.close;
});
beforeEach(async () => {
  scenario = await createWorkOrderScenario(server);
});

test('reports an offline opening with its time after a restart, and never as pending work', async () => {
  const [reassignedOrder, order] = [await scenario.createOrder(), await scenario.createOrder()];
  const phone = await openPhone(server, scenario.assignee);
  phone.setAirplaneMode(true);
  const seenAt = new Date(clock.getTimeMs()).toISOString();
  for (const { id } of [reassignedOrder, order]) phone.getWorkOrders().markSeen(id);
  expect(phone.getSync().pendingCount).toBe(0);

  await clock.advanceTime(MINUTE_MS);
  await scenario.editOrder(scenario.creator, reassignedOrder, {
    assigneeId: scenario.otherAssignee.id,
  });
  await phone.launchApp();
  phone.setAirplaneMode(false);
  await clock.waitUntilIdle();
  expect((await scenario.getOrder(order)).seenAt).toBe(seenAt);
  expect((await scenario.getOrder(reassignedOrder)).seenAt).toBeNull();
});

test('searches by number and text, and lists what is overdue for a supervisor only', async () => {
  await scenario.createOverdueOrder(1, { title: 'Lamp 2' });
  await scenario.createOrder({ title: 'Café door' });
  await scenario.createOverdueOrder(5, { title: 'Leak' });
  const store = (await openPhone(server, scenario.supervisor)).getWorkOrders();
  const searchNumbers = (query) => map(store.searchWorkOrders(query), 'number');
  expect(['2', '#2', 'KITCHEN cafe', '#9'].map(searchNumbers)).toEqual([[2, 1], [2], [2], []]);

  expect(map(store.getOverdueAtMySites(clock.getTimeMs()).slice(), 'title')).toEqual([
    'Leak',
    'Lamp 2',
  ]);
  const creatorStore = (await openPhone(server, scenario.creator)).getWorkOrders();
  expect(creatorStore.getOverdueAtMySites(clock.getTimeMs())).toEqual([]);
});

test('counts overdue orders after a restart, with unsent changes, and without other sites', async () => {
  const { org, site, assignee } = scenario;
  const supervisor = await org.createUser({
    role: 'supervisor',
    hasAllSites: false,
    siteIds: [site.id],
  });
  const otherSite = await org.createSite({ name: 'Depot' });
  const dueAt = new Date(clock.getTimeMs() - 9 * MINUTE_MS).toISOString();
  const movedOrder = await scenario.createOrder({ title: 'Moved', dueAt }, supervisor);
  await scenario.editOrder(scenario.admin, movedOrder, { siteId: otherSite.id, areaId: null });
  await scenario.createOverdueOrder(8, { title: 'Own', assigneeId: supervisor.id });
  const cancelledOrder = await scenario.createOverdueOrder(7, { title: 'Cancelled' });
  const delegatedOrder = await scenario.createOverdueOrder(6, {
    title: 'Delegated',
    assigneeId: supervisor.id,
  });
  const notedOrder = await scenario.createOverdueOrder(4, { title: 'Noted' });
  await scenario.createOverdueOrder(5, { title: 'Leak' });
  const phone = await openPhone(server, supervisor);
  phone.setAirplaneMode(true);
  phone.getWorkOrders().changeStatus(cancelledOrder.id, 'cancelled');
  phone.getWorkOrders().editWorkOrder(delegatedOrder.id, { assigneeId: assignee.id });
  phone.getWorkOrders().addNote(notedOrder.id, 'Parts ordered');
  await phone.launchApp();

  const orders = phone.getWorkOrders().getOverdueAtMySites(clock.getTimeMs());
  expect(phone.getWorkOrders().workOrderById.get(movedOrder.id).siteId).toBe(otherSite.id);
  expect(orders.length).toBe(3);
  expect(map(orders.slice(0, 2), 'title')).toEqual(['Delegated', 'Leak']);
  expect(map(orders.slice(), 'title')).toEqual(['Delegated', 'Leak', 'Noted']);
});

test("asks for a check of a colleague's fix at the next inspection only", async () => {
  const source = { inspectionId: randomUUID(), itemId: randomUUID() };
  const order = await scenario.applyTransitions(
    scenario.assignee,
    await scenario.createOrder(source),
    'start',
    'complete',
  );
  const phone = await openPhone(server, scenario.org.inspector);
  const orders = phone.getWorkOrders().getAreaItemOrders(scenario.area.id);
  function isShownAfter(id, offsetMs) {
    const submittedAt = new Date(Date.parse(order.completedAt) + offsetMs).toISOString();
    return chooseShownOrders(orders, { id, submittedAt }).has(source.itemId);
  }
  expect(isShownAfter(randomUUID(), -MINUTE_MS)).toBe(true);
  expect(isShownAfter(source.inspectionId, MINUTE_MS)).toBe(true);
  expect(isShownAfter(randomUUID(), MINUTE_MS)).toBe(false);
});
