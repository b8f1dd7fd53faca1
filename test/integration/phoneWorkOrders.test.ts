import { randomUUID } from 'node:crypto';
import { buildNoteWrite, MINUTE_MS } from '@tallywalk/core';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { resetSyncEpochs } from '../../apps/server/src/features/sync/resetSyncEpochs';
import { createBackup } from '../support/databaseBackup';
import { createWriteContext } from '../support/factories';
import { createFakeClock } from '../support/fakeClock';
import { injectFault } from '../support/phoneFixtures';
import { openPhone } from '../support/phoneScenario';
import { createTestServer } from '../support/testServer';
import { createWorkOrderScenario } from '../support/workOrderScenario';

const clock = createFakeClock();
let server, scenario, order;
beforeAll(async () => {
  server = await createTestServer({ clock });
  scenario = await createWorkOrderScenario(server);
});
beforeEach(async () => {
  order = await scenario.createOrder({ areaId: null });
});
afterAll(() => server.close());

const getLocalOrder = (phone) => phone.getWorkOrders().workOrderById.get(order.id);

async function changeStatuses(phone, ...statuses) {
  for (const status of statuses) {
    expect(phone.getWorkOrders().changeStatus(order.id, status, { note: 'Text' }).ok).toBe(true);
    await clock.advanceTime(1000);
  }
}

test('reports a completion with no effect until it is dismissed, also after a restart', async () => {
  const phone = await openPhone(server, scenario.assignee);
  await scenario.applyTransitions(scenario.creator, order, 'cancel');
  phone.setAirplaneMode(true);
  await changeStatuses(phone, 'in_progress', 'completed');
  phone.setAirplaneMode(false);
  await clock.waitUntilIdle();

  await phone.launchApp();
  expect(phone.getSync().pendingCount).toBe(0);
  expect(getLocalOrder(phone).status).toBe('cancelled');
  expect(phone.getWorkOrders().writeConflicts).toMatchObject([
    { workOrderId: order.id, ignoredEvent: { toStatus: 'completed', statusBefore: 'cancelled' } },
  ]);
  phone.getWorkOrders().dismissWriteConflict(order.id);
  expect(phone.getWorkOrders().writeConflicts).toEqual([]);
});

test('gives the number of an order in the pending list and the history', async () => {
  const phone = await openPhone(server, scenario.assignee);
  const expectedRecords = [{ name: `#${order.number} ${order.title}` }];
  phone.setAirplaneMode(true);
  await changeStatuses(phone, 'in_progress');
  expect(phone.getSync().getPendingRecords()).toMatchObject(expectedRecords);
  phone.setAirplaneMode(false);
  await clock.waitUntilIdle();
  expect(phone.getSync().getHistory()).toMatchObject(expectedRecords);
});

test('tells a former assignee that their start reached a reassigned order', async () => {
  const phone = await openPhone(server, scenario.assignee);
  await scenario.editOrder(scenario.creator, order, { assigneeId: scenario.otherAssignee.id });
  await clock.advanceTime(1000);
  await changeStatuses(phone, 'in_progress');
  expect((await scenario.getOrder(order)).status).toBe('open');
  expect(phone.getWorkOrders().writeConflicts).toEqual([
    { workOrderId: order.id, title: order.title, ignoredEvent: null },
  ]);
});

test.each([
  ['an effective', []],
  ['a redundant', ['start']],
])(
  'reports no conflict for %s start and a completion before a reassignment',
  async (_, earlierTransitions) => {
    const phone = await openPhone(server, scenario.assignee);
    phone.setAirplaneMode(true);
    await scenario.applyTransitions(scenario.supervisor, order, ...earlierTransitions);
    await clock.advanceTime(1000);
    await changeStatuses(phone, 'in_progress', 'completed');
    await scenario.editOrder(scenario.creator, order, { assigneeId: scenario.otherAssignee.id });
    phone.setAirplaneMode(false);
    await clock.waitUntilIdle();
    expect((await scenario.getOrder(order)).status).toBe('completed');
    expect(phone.getWorkOrders().writeConflicts).toEqual([]);
  },
);

test('reports no conflict when the order gets the status that the user chose', async () => {
  const phone = await openPhone(server, scenario.assignee);
  await scenario.applyTransitions(scenario.supervisor, order, 'start');
  for (const status of ['in_progress', 'completed']) {
    await changeStatuses(phone, status);
    expect(getLocalOrder(phone).status).toBe(status);
    expect(phone.getWorkOrders().writeConflicts).toEqual([]);
  }
});

test.each(['area', 'site'])(
  'saves a matching site and area when the form changes the %s and a pull changes the other',
  async (formField) => {
    const { area, org, creator, supervisor } = scenario;
    const [formChanges, pulledChanges, expectedLocation] =
      formField === 'area'
        ? [{ areaId: area.id }, { siteId: org.site.id }, { siteId: area.siteId, areaId: area.id }]
        : [{ siteId: org.site.id }, { areaId: area.id }, { siteId: org.site.id, areaId: null }];
    const phone = await openPhone(server, creator);
    await scenario.editOrder(supervisor, order, pulledChanges);
    await phone.getSync().syncNow();

    phone.getWorkOrders().editWorkOrder(order.id, formChanges);
    phone.getWorkOrders().addNote(order.id, 'By the window');
    await clock.waitUntilIdle();
    const storedOrder = await scenario.getOrder(order);
    expect(storedOrder).toMatchObject(expectedLocation);
    expect(storedOrder.events.at(-1).text).toBe('By the window');
  },
);

test('retries refused writes when phones sync in the reverse order after a restore', async () => {
  const { supervisor, otherAssignee, creator } = scenario;
  const phones = [
    await openPhone(server, supervisor),
    await openPhone(server, otherAssignee),
    await openPhone(server, creator),
  ];
  const [supervisorPhone, assigneePhone, creatorPhone] = phones;
  const restoreBackup = await createBackup(server);
  supervisorPhone.getWorkOrders().editWorkOrder(order.id, { assigneeId: otherAssignee.id });
  await clock.advanceTime(MINUTE_MS);
  await changeStatuses(assigneePhone, 'in_progress', 'completed');
  await creatorPhone.getSync().syncNow();
  await changeStatuses(creatorPhone, 'closed');

  for (const phone of phones) phone.setAirplaneMode(true);
  await clock.waitUntilIdle();
  await restoreBackup();
  await resetSyncEpochs(server);
  for (const phone of [creatorPhone, assigneePhone]) {
    phone.setAirplaneMode(false);
    await clock.waitUntilIdle();
    expect(phone.getSync().pendingCount).toBe(1);
  }

  // A refused write is not sent again while its order is unchanged.
  let requestCount = 0;
  injectFault(creatorPhone, /^PUT/, (request, forward) => {
    requestCount++;
    return forward(request);
  });
  await clock.advanceTime(2 * MINUTE_MS);
  expect(requestCount).toBe(0);

  supervisorPhone.setAirplaneMode(false);
  await clock.advanceTime(3 * MINUTE_MS);
  for (const phone of phones) {
    expect(phone.getSync()).toMatchObject({ pendingCount: 0, lastError: null });
    expect(getLocalOrder(phone)).toMatchObject({ status: 'closed', assigneeId: otherAssignee.id });
  }
});

function sendLongNotes(noteCount) {
  const body = buildNoteWrite(order, { text: 'x'.repeat(2000) }, createWriteContext(server));
  body.events = Array.from({ length: noteCount }, () => ({ ...body.events[0], id: randomUUID() }));
  return scenario.sendRequest(scenario.creator, 'PUT', `/workorders/${order.id}`, body);
}

test('sends a completion that is queued behind a note that a full history refuses', async () => {
  const phone = await openPhone(server, scenario.assignee);
  phone.setAirplaneMode(true);
  const note = 'y'.repeat(2000);
  phone.getWorkOrders().addNote(order.id, note);
  await changeStatuses(phone, 'in_progress');
  let reply = await sendLongNotes(440);
  while (reply.status === 200) reply = await sendLongNotes(1);

  phone.setAirplaneMode(false);
  await clock.waitUntilIdle();
  expect((await scenario.getOrder(order)).status).toBe('in_progress');
  await changeStatuses(phone, 'completed');
  expect((await scenario.getOrder(order)).status).toBe('completed');
  expect(phone.getSync().getRecordState(order.id)).toBe('refused');
  expect(phone.getSync().getPendingChanges(order.id)).toMatchObject([{ note }]);
});

test('refuses a note that a full history has no room for, and queues a cancellation', async () => {
  await sendLongNotes(440);
  const phone = await openPhone(server, scenario.creator);
  phone.setAirplaneMode(true);

  const results = [...'0123456789'].map((digit) =>
    phone.getWorkOrders().addNote(order.id, digit.repeat(2000)),
  );
  expect(results.at(-1)).toEqual({ ok: false, errorCode: 'history_full' });
  await changeStatuses(phone, 'cancelled');
  phone.setAirplaneMode(false);
  await clock.waitUntilIdle();
  expect((await scenario.getOrder(order)).status).toBe('cancelled');
});
