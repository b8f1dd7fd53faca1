import { APP_VERSION_HEADER, MIN_APP_VERSION } from '@tallywalk/core';
import map from 'lodash/map.js';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { createFakeClock } from '../support/fakeClock';
import { createWorkOrder, injectFault, submitInspection } from '../support/phoneFixtures';
import { createPhoneScenario } from '../support/phoneScenario';
import { createTestServer } from '../support/testServer';

const OLD_VERSION = '1.9.0';
const LATER_VERSION = '10.0.0';

const clock = createFakeClock();
let server;
let scenario;

beforeAll(async () => {
  server = await createTestServer({ clock });
});
afterAll(() => server.close());
beforeEach(async () => {
  scenario = await createPhoneScenario(server);
});

async function installVersion(phone, appVersion) {
  phone.appVersion = appVersion;
  await phone.launchApp();
  await scenario.syncPhone(phone);
}

it.each([
  [undefined, 200],
  [OLD_VERSION, 426],
  [MIN_APP_VERSION, 200],
  [LATER_VERSION, 200],
])('answers a bootstrap from version %s with %i', async (version, expectedStatus) => {
  const options = { user: scenario.creator, headers: version && { [APP_VERSION_HEADER]: version } };
  expect((await server.request('GET', '/sync/bootstrap', options)).status).toBe(expectedStatus);
});

it('captures and uploads with an unsupported version, and catches up after the update', async () => {
  const phone = await scenario.openPhone(scenario.supervisor);
  const { id: missedId } = await scenario.createOrder();
  await installVersion(phone, OLD_VERSION);
  const inspectionId = await submitInspection(phone, scenario.target, { photoCount: 1 });
  const ownId = createWorkOrder(phone, scenario);
  await scenario.syncPhone(phone);
  expect(phone.getSync()).toMatchObject({
    needsUpdate: true,
    pendingCount: 0,
    connection: 'online',
  });
  expect(map(phone.getWorkOrders().getOrderList('allWorkOrders'), 'id')).toEqual([ownId]);
  const reply = await scenario.sendRequest(scenario.admin, 'GET', `/inspections/${inspectionId}`);
  expect(reply.status).toBe(200);

  await installVersion(phone, LATER_VERSION);
  expect(phone.getSync()).toMatchObject({ needsUpdate: false, lastError: null });
  expect(phone.getWorkOrders().workOrderById.has(missedId)).toBe(true);
});

it('skips the records that it cannot parse, and gets them after an update', async () => {
  const phone = await scenario.openPhone(scenario.supervisor);
  const removeFault = injectFault(phone, /\/sync\//, async (request, forward) => {
    const response = await forward(request);
    return {
      ...response,
      body: response.body.replace(/"(priority|role)":"(urgent|admin)"/g, '"$1":"later"'),
    };
  });
  const skipped = await scenario.createOrder({ priority: 'urgent' });
  const parsed = await scenario.createOrder();
  await scenario.syncPhone(phone);
  expect(map(phone.getWorkOrders().getOrderList('allWorkOrders'), 'id')).toEqual([parsed.id]);
  expect(phone.getSync()).toMatchObject({ hasSkippedRecords: true, lastError: null });
  expect(map(phone.loggedErrors, 'code')).toEqual(['record_skipped']);

  await installVersion(phone, '9.0.0');
  const { userById } = phone.getSetup();
  expect([userById.has(scenario.admin.id), userById.has(scenario.creator.id)]).toEqual([
    false,
    true,
  ]);

  removeFault();
  await installVersion(phone, LATER_VERSION);
  expect(phone.getWorkOrders().workOrderById.has(skipped.id)).toBe(true);
  expect(phone.getSync().hasSkippedRecords).toBe(false);
});
