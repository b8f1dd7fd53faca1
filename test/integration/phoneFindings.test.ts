import { afterAll, beforeAll, expect, test } from 'vitest';
import { createFakeClock } from '../support/fakeClock';
import { fillDraft } from '../support/phoneFixtures';
import { createPhoneScenario } from '../support/phoneScenario';
import { createTestServer } from '../support/testServer';

const clock = createFakeClock();
let server;
beforeAll(async () => {
  server = await createTestServer({ clock });
});
afterAll(() => server.close());

/** Syncs a finding that a `role` added offline, after `transitions` were applied to its order. */
async function syncLateFinding(role, transitions) {
  const scenario = await createPhoneScenario(server);
  const itemId = scenario.org.template.items[0].id;
  const order = await scenario.createOrder({ inspectionId: crypto.randomUUID(), itemId });
  const phone = await scenario.openPhone(await scenario.org.createUser({ role }));
  phone.setAirplaneMode(true);
  await scenario.applyTransitions(scenario.supervisor, order, ...transitions);
  await clock.advanceTime(1000);

  const inspectionId = await fillDraft(phone, scenario.target, { ratings: [0, 5] });
  const source = { inspectionId, itemId };
  const { addFinding, getDuplicateOrders } = phone.getWorkOrders();
  expect(addFinding(getDuplicateOrders(source)[0], source).ok).toBe(true);
  phone.getDrafts().submitDraft(inspectionId);
  await scenario.syncPhone(phone);
  return { scenario, phone, source };
}

test.each([
  ['inspector', ['cancel']],
  ['inspector', ['start', 'complete']],
  ['supervisor', ['start', 'complete', 'close']],
])('tells the %s of a finding after %j, until its item has an order', async (role, transitions) => {
  const { scenario, phone, source } = await syncLateFinding(role, transitions);
  expect(phone.getWorkOrders().writeConflicts).toMatchObject([
    { findingInspectionId: source.inspectionId },
  ]);

  const { createWorkOrder, prepareWorkOrder } = phone.getWorkOrders();
  createWorkOrder({ ...prepareWorkOrder(source), assigneeId: scenario.assignee.id });
  expect(phone.getWorkOrders().writeConflicts).toEqual([]);
});

test('reports no conflict for a finding on an order that is still active', async () => {
  const { phone } = await syncLateFinding('inspector', ['start']);
  expect([phone.getSync().pendingCount, phone.getWorkOrders().writeConflicts]).toEqual([0, []]);
});
