import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@tallywalk/core';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { resetSyncEpochs } from '../../apps/server/src/features/sync/resetSyncEpochs';
import { createBackup } from '../support/databaseBackup';
import { createEmail, createTestOrganisation, signIn } from '../support/factories';
import { createFakeClock } from '../support/fakeClock';
import { sendDueEmails } from '../support/outbox';
import {
  createSignedInPhone,
  getTarget,
  signInPhone,
  submitInspection,
} from '../support/phoneFixtures';
import { createTestServer } from '../support/testServer';

const clock = createFakeClock();
let server;
beforeAll(async () => {
  server = await createTestServer({ clock });
});
afterAll(() => server.close());

async function saveWeights({ admin, template }, weights, fields = {}) {
  const items = template.items.map((item, index) => ({ ...item, weight: weights[index] }));
  const options = { user: await signIn(server, admin), body: { ...template, items, ...fields } };
  return (await server.request('PUT', `/admin/templates/${template.id}`, options)).body.version;
}

async function restoreServer(restoreBackup) {
  await restoreBackup();
  await resetSyncEpochs(server);
  await server.restartApp();
}

async function createPhoneOrganisation() {
  const organisation = await createTestOrganisation(server, { recipientEmails: [createEmail()] });
  const phone = await createSignedInPhone({ clock, serverUrl: server.url }, organisation.inspector);
  onTestFinished(phone.killApp);
  async function inspectArea() {
    await phone.getSync().syncNow();
    const id = await submitInspection(phone, getTarget(organisation), { ratings: [5, 3] });
    await clock.waitUntilIdle();
    return id;
  }
  return { organisation, phone, inspectArea };
}

test('scores each inspection on its own version after a restore, also on a lost one', async () => {
  const { organisation, phone, inspectArea } = await createPhoneOrganisation();
  const restoreBackup = await createBackup(server);
  const ids = [await inspectArea()];
  expect(await saveWeights(organisation, [2, 2])).toBe(2);
  ids.push(await inspectArea());
  await restoreServer(restoreBackup);
  await saveWeights(organisation, [1, 9]);
  ids.push(await inspectArea());

  expect(ids.map((id) => phone.getInspections().getInspection(id))).toMatchObject([
    { scorePercent: 80, passed: true, status: 'synced' },
    { scorePercent: 80, passed: true, status: 'synced' },
    { scorePercent: 64, passed: false, status: 'synced' },
  ]);
  expect(phone.getSync().pendingCount).toBe(0);
  expect(await sendDueEmails(server)).toHaveLength(3);
});

test('keeps an inspection of a lost internal version from the recipients', async () => {
  const { organisation, phone, inspectArea } = await createPhoneOrganisation();
  const restoreBackup = await createBackup(server);
  await saveWeights(organisation, [1, 1], { isInternal: true });
  const id = await inspectArea();
  await restoreServer(restoreBackup);
  await phone.getSync().syncNow();

  const user = await signIn(server, organisation.admin);
  const { body } = await server.request('GET', `/inspections/${id}`, { user });
  expect(body).toMatchObject({ isInternal: true, recipients: [] });
});

test("takes a version's content only for a lost version, and only from current staff", async () => {
  const organisation = await createTestOrganisation(server);
  const { inspector, template } = organisation;
  const formerInspector = await organisation.createUser({ active: false });
  async function getStoredThreshold(user, templateVersion, passThreshold) {
    const templateContent = { items: template.items, passThreshold };
    const body = { ...organisation.createInspectionBody(), templateVersion, templateContent };
    const reply = await server.request('PUT', `/inspections/${randomUUID()}`, { user, body });
    return reply.body.passThreshold ?? reply.body.error.details.reason;
  }

  expect(await getStoredThreshold(inspector, 1, 10)).toBe(template.passThreshold);
  for (const version of [0, 2]) {
    expect(await getStoredThreshold(inspector, version, 10)).toBe('template_version_missing');
  }
  await restoreServer(await createBackup(server));
  expect(await getStoredThreshold(formerInspector, 2, 10)).toBe('template_version_missing');
  expect(await getStoredThreshold(inspector, 2, 20)).toBe(20);
  expect(await getStoredThreshold(inspector, 2, 30)).toBe(20);
  const { body } = await server.request('GET', '/sync/bootstrap', { user: inspector });
  expect(body.templates).toMatchObject([{ passThreshold: template.passThreshold }]);
});

test('takes the work on set-up that a restore lost, once that is created with its former ids', async () => {
  const organisation = await createTestOrganisation(server);
  const restoreBackup = await createBackup(server);
  const inspector = await organisation.createUser();
  const site = await organisation.createSite();
  const area = await organisation.createArea({ siteId: site.id });
  const template = await organisation.createTemplate();
  const phone = await createSignedInPhone({ clock, serverUrl: server.url }, inspector);
  onTestFinished(phone.killApp);
  const id = await submitInspection(phone, getTarget({ area, template }), { ratings: [5, 3] });
  await clock.waitUntilIdle();
  await restoreServer(restoreBackup);
  const user = await signIn(server, organisation.admin);
  async function putRecord(path, body) {
    expect((await server.request('PUT', `/admin/${path}`, { user, body })).status).toBe(200);
  }
  const getRefusalDetail = () => phone.getSync().getPendingRecords()[0].lastError.detail;

  await phone.getSync().syncNow();
  const { name, email, role, password } = inspector;
  await putRecord(`users/${inspector.id}`, { name, email, role, password, active: true });
  await signInPhone(phone, inspector);
  expect(getRefusalDetail()).toContain(`templateId ${template.id} has no version 1`);

  await putRecord(`templates/${template.id}`, {
    name: 'Recreated',
    passThreshold: 90,
    items: [{ id: randomUUID(), label: 'Floor', maxRating: 1, weight: 1, order: 0 }],
    firstVersion: 100,
  });
  await phone.getSync().retryRecord(id);
  expect(getRefusalDetail()).toContain(`siteId ${site.id} has no areaId ${area.id}`);

  await putRecord(`sites/${site.id}`, { name: 'Depot', recipientEmails: [] });
  await putRecord(`areas/${area.id}`, { name: 'Yard', siteId: site.id });
  await phone.getSync().retryRecord(id);
  expect(phone.getSync().pendingCount).toBe(0);
  expect((await server.request('GET', `/inspections/${id}`, { user })).body).toMatchObject({
    scorePercent: 80,
    passed: true,
    inspectorId: inspector.id,
  });
});

test('raises versions by 1, and repeats none when one backup is restored twice', async () => {
  const organisation = await createTestOrganisation(server);
  const restoreBackup = await createBackup(server);
  let highestVersion = await saveWeights(organisation, [1, 2]);

  for (const weight of [3, 4]) {
    await clock.advanceTime(HOUR_MS);
    await restoreServer(restoreBackup);
    const user = await signIn(server, organisation.admin);
    const [template] = (await server.request('GET', '/sync/bootstrap', { user })).body.templates;
    expect(template.version).toBeGreaterThan(highestVersion);
    expect(template.items).toEqual(organisation.template.items);

    highestVersion = await saveWeights(organisation, [1, weight]);
    expect(highestVersion).toBe(template.version + 1);
  }
});
