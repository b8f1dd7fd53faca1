import { DAY_MS } from '@tallywalk/core';
import { expect, onTestFinished, test } from 'vitest';
import { createFakeClock } from '../support/fakeClock';
import { createSkewedClock } from '../support/phoneFixtures';
import { createPhoneScenario, openPhone } from '../support/phoneScenario';
import { OFFICE_TERMS } from '../support/serviceLevelFixtures';
import { createTestServer } from '../support/testServer';

const FRIDAY_EVENING = '2027-03-12T18:00:00.000Z';
/** Three working days later, with a holiday on the Monday. */
const EXPECTED_DUE_AT = '2027-03-18T17:00:00.000Z';

/** Returns an offline phone with one site, to which the feed has brought a new default rule. */
async function createFixture() {
  const server = await createTestServer({ clock: createFakeClock(Date.parse(FRIDAY_EVENING)) });
  onTestFinished(server.close);
  const scenario = await createPhoneScenario(server);
  const { org, admin, assignee } = scenario;
  const rule = await org.createEscalationRule(OFFICE_TERMS);
  const inspector = await org.createUser({ siteIds: [org.site.id] });
  const deviceClock = createSkewedClock(server.clock, 0);
  const phone = await openPhone(server, inspector, deviceClock);

  const body = { name: org.name, timeZone: org.timeZone, defaultEscalationRuleId: rule.id };
  await scenario.sendRequest(admin, 'PUT', '/admin/organisation', body);
  await scenario.syncPhone(phone);
  phone.setAirplaneMode(true);

  function createOrder() {
    const { dueAt, ...values } = phone.getWorkOrders().prepareWorkOrder();
    phone
      .getWorkOrders()
      .createWorkOrder({ ...values, title: 'Leak', siteId: org.site.id, assigneeId: assignee.id });
    return phone.getWorkOrders().workOrderById.get(values.id);
  }
  return { ...scenario, phone, deviceClock, createOrder };
}

test('calculates the due time of the default rule offline', async () => {
  const { createOrder } = await createFixture();
  expect(createOrder()).toMatchObject({ dueAt: EXPECTED_DUE_AT, isUnsent: true });
});

test('calculates it again in working time when a wrong clock dated the order', async () => {
  const { phone, deviceClock, createOrder, syncPhone, getOrder } = await createFixture();
  deviceClock.offsetMs = -3 * DAY_MS;
  const order = createOrder();
  await syncPhone(phone);
  expect(await getOrder(order)).toMatchObject({
    createdAt: FRIDAY_EVENING,
    dueAt: EXPECTED_DUE_AT,
  });
});
