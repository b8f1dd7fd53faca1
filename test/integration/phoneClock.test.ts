import { DAY_MS, getRecentDateRange, HOUR_MS, MINUTE_MS } from '@tallywalk/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { getTimestamp } from '../../apps/server/src/clock';
import { runEscalations } from '../../apps/server/src/features/escalation/escalationJob';
import { createFakeClock } from '../support/fakeClock';
import {
  createSkewedClock,
  createWorkOrder,
  fillDraft,
  getInspectionPhotoIds,
  getTarget,
  injectFault,
  submitInspection,
} from '../support/phoneFixtures';
import { openPhone } from '../support/phoneScenario';
import { throwNetworkError } from '../support/phoneTransport';
import { createTestServer } from '../support/testServer';
import { createWorkOrderScenario } from '../support/workOrderScenario';

const YEAR_MS = 365 * DAY_MS;

const clock = createFakeClock();
let server;
beforeAll(async () => {
  server = await createTestServer({ clock });
});
afterAll(() => server.close());

async function createFixture(initialErrorMs = 0) {
  const scenario = await createWorkOrderScenario(server);
  const deviceClock = createSkewedClock(clock, initialErrorMs);
  const phone = await openPhone(server, scenario.creator, deviceClock);
  const getJson = async (path) => (await scenario.sendRequest(scenario.admin, 'GET', path)).body;

  async function reconnectPhone() {
    phone.setAirplaneMode(false);
    await clock.waitUntilIdle();
  }

  const target = getTarget(scenario.org);
  return { scenario, deviceClock, phone, target, getJson, reconnectPhone };
}

const getExpectedOrderTimes = () => ({
  createdAt: getTimestamp(clock),
  dueAt: getTimestamp(clock, 3 * DAY_MS),
});

describe.each([
  ['a day behind', -DAY_MS],
  ['a year behind', -YEAR_MS],
  ['a year ahead', YEAR_MS],
])('a clock that is %s', (_description, errorMs) => {
  test("puts an inspection in today's report, and leaves a new order unescalated", async () => {
    const { scenario, phone, target, getJson } = await createFixture(errorMs);
    await submitInspection(phone, target);
    const id = createWorkOrder(phone, scenario);
    await clock.waitUntilIdle();
    await runEscalations(server.context);

    const { from, to } = getRecentDateRange(1, clock.getTimeMs(), 'UTC');
    expect((await getJson(`/reports?from=${from}&to=${to}`)).inspectionCount).toBe(1);
    const { report } = phone.getReports().getReport({ from, to, templateId: null });
    expect(report.inspectionCount).toBe(1);
    expect(await scenario.getOrder({ id })).toMatchObject({
      ...getExpectedOrderTimes(),
      escalationLevel: 0,
    });
    expect(phone.getSession().clockOffsetMs).toBe(-errorMs);
  });

  test('dates work correctly after an offline restart, and keeps it when the clock is put right', async () => {
    const { scenario, deviceClock, phone, reconnectPhone } = await createFixture(errorMs);
    phone.setAirplaneMode(true);
    await phone.launchApp();
    const id = createWorkOrder(phone, scenario);
    const expectedTimes = getExpectedOrderTimes();
    expect(phone.getWorkOrders().workOrderById.get(id)).toMatchObject(expectedTimes);

    await clock.advanceTime(10 * MINUTE_MS);
    deviceClock.offsetMs = 0;
    await reconnectPhone();
    expect(await scenario.getOrder({ id })).toMatchObject(expectedTimes);
    expect(phone.getSession().clockOffsetMs).toBe(0);
  });

  test('is noticed before the next upload when it is set while online', async () => {
    const { scenario, deviceClock, phone } = await createFixture();
    deviceClock.offsetMs = errorMs;
    const id = createWorkOrder(phone, scenario);
    await clock.waitUntilIdle();
    expect(await scenario.getOrder({ id })).toMatchObject(getExpectedOrderTimes());
  });

  test('corrects the unsent work that followed its change, and nothing else', async () => {
    const { scenario, deviceClock, phone, target, getJson, reconnectPhone } = await createFixture();
    phone.setAirplaneMode(true);
    const earlierAt = getTimestamp(clock);
    const earlierId = await submitInspection(phone, target);
    await clock.advanceTime(10 * MINUTE_MS);
    deviceClock.offsetMs = errorMs;
    const laterAt = getTimestamp(clock);
    const laterId = await submitInspection(phone, target, { photoCount: 1 });
    const expectedTimes = getExpectedOrderTimes();
    const defaultId = createWorkOrder(phone, scenario);
    const dueAt = '2031-05-06T07:30:00.000Z';
    const pickedId = createWorkOrder(phone, scenario, { dueAt });
    const draftId = await fillDraft(phone, target);
    await clock.advanceTime(10 * MINUTE_MS);
    await reconnectPhone();
    phone.getDrafts().submitDraft(draftId);
    await clock.waitUntilIdle();

    for (const [id, startedAt, submittedAt] of [
      [earlierId, earlierAt, earlierAt],
      [laterId, laterAt, laterAt],
      [draftId, laterAt, getTimestamp(clock)],
    ]) {
      expect(await getJson(`/inspections/${id}`)).toMatchObject({ startedAt, submittedAt });
    }
    expect(await scenario.getOrder({ id: defaultId })).toMatchObject(expectedTimes);
    expect(await scenario.getOrder({ id: pickedId })).toMatchObject({ createdAt: laterAt, dueAt });
    const { rows } = await server.db.$client.query(
      'select taken_at from photos where id = $1',
      getInspectionPhotoIds(phone, laterId),
    );
    expect(new Date(rows[0].taken_at).toISOString()).toBe(laterAt);
  });

  test('keeps the order of the writes when it is set and put right while offline', async () => {
    const { scenario, deviceClock, phone, reconnectPhone } = await createFixture();
    phone.setAirplaneMode(true);
    deviceClock.offsetMs = errorMs;
    const id = createWorkOrder(phone, scenario, { assigneeId: scenario.creator.id });
    phone.getWorkOrders().changeStatus(id, 'in_progress');
    await clock.advanceTime(2 * MINUTE_MS);
    deviceClock.offsetMs = 0;
    phone.getWorkOrders().changeStatus(id, 'completed', { note: 'Hinge replaced' });
    const expectedTimes = getExpectedOrderTimes();
    await clock.advanceTime(10 * MINUTE_MS);
    await reconnectPhone();

    const order = await scenario.getOrder({ id });
    expect(order).toMatchObject({ ...expectedTimes, status: 'completed' });
    expect(order.events.map((event) => event.toStatus)).toEqual([null, 'in_progress', 'completed']);
  });
});

test('corrects a time once, wherever a kill interrupts the correction', async () => {
  const { scenario, deviceClock, phone, reconnectPhone } = await createFixture();
  for (let stepCount = 0; stepCount < 6; stepCount++) {
    phone.setAirplaneMode(true);
    deviceClock.offsetMs -= HOUR_MS / 2;
    const id = createWorkOrder(phone, scenario);
    await clock.waitUntilIdle();
    phone.scheduleKill(stepCount);
    await reconnectPhone();
    expect(phone.isAlive()).toBe(false);
    await phone.launchApp();
    await clock.waitUntilIdle();
    expect(await scenario.getOrder({ id })).toMatchObject(getExpectedOrderTimes());
  }
});

test('stores one inspection when its time is corrected between a lost reply and the retry', async () => {
  const { deviceClock, phone, target, getJson } = await createFixture();
  const sentBodies = [];
  injectFault(phone, /^PUT/, async (request, forward) => {
    const response = await forward(request);
    return sentBodies.push(request.body) === 1 ? throwNetworkError() : response;
  });
  // This error is within the last check's lifetime, so only the retry measures it.
  deviceClock.offsetMs = 3 * MINUTE_MS;
  const id = await submitInspection(phone, target);
  await clock.waitUntilIdle();
  await phone.getSync().syncNow();
  expect(phone.getSync().getRecordState(id)).toBe('sent');
  expect(new Set(sentBodies).size).toBe(2);
  expect((await getJson('/inspections')).inspections).toMatchObject([{ id }]);
});

test('sends an inspection with no request before it while the clock has not changed', async () => {
  const { phone, target } = await createFixture(DAY_MS);
  await clock.advanceTime(MINUTE_MS / 2);
  const methods = [];
  injectFault(phone, /^/, (request, forward) => {
    methods.push(request.method);
    return forward(request);
  });
  await submitInspection(phone, target);
  await clock.waitUntilIdle();
  expect(methods[0]).toBe('PUT');
});

test("corrects the copy of a new order's times that its later writes carry", async () => {
  const { scenario, deviceClock, phone, reconnectPhone } = await createFixture();
  phone.setAirplaneMode(true);
  deviceClock.offsetMs = YEAR_MS;
  const expectedTimes = getExpectedOrderTimes();
  const id = createWorkOrder(phone, scenario);
  await clock.advanceTime(MINUTE_MS);
  phone.getWorkOrders().addNote(id, 'Part ordered', []);
  const sentBodies = [];
  injectFault(phone, /^PUT .*workorders/, (request, forward) => {
    sentBodies.push(JSON.parse(request.body));
    return forward(request);
  });
  await reconnectPhone();

  // A restored server rebuilds the order from whichever of them arrives first.
  expect(sentBodies).toMatchObject([expectedTimes, expectedTimes]);
});
