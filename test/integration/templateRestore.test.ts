import { HOUR_MS } from '@tallywalk/core';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { resetSyncEpochs } from '../../apps/server/src/features/sync/resetSyncEpochs';
import { createBackup } from '../support/databaseBackup';
import { createEmail, createTestOrganisation, signIn } from '../support/factories';
import { createFakeClock } from '../support/fakeClock';
import { sendDueEmails } from '../support/outbox';
import { createSignedInPhone, getTarget, submitInspection } from '../support/phoneFixtures';
import { createTestServer } from '../support/testServer';

const clock = createFakeClock();
let server;
beforeAll(async () => {
  server = await createTestServer({ clock });
});
afterAll(() => server.close());

async function saveWeights({ admin, template }, weights) {
  const items = template.items.map((item, index) => ({ ...item, weight: weights[index] }));
  const options = { user: await signIn(server, admin), body: { ...template, items } };
  return (await server.request('PUT', `/admin/templates/${template.id}`, options)).body.version;
}

async function restoreServer(restoreBackup) {
  await restoreBackup();
  await resetSyncEpochs(server);
  await server.restartApp();
}

test('never scores an inspection on other content after a restore', async () => {
  const organisation = await createTestOrganisation(server, { recipientEmails: [createEmail()] });
  const phone = await createSignedInPhone({ clock, serverUrl: server.url }, organisation.inspector);
  onTestFinished(phone.killApp);
  async function inspectArea() {
    await phone.getSync().syncNow();
    const id = await submitInspection(phone, getTarget(organisation), { ratings: [5, 3] });
    await clock.waitUntilIdle();
    return id;
  }

  const restoreBackup = await createBackup(server);
  const ids = [await inspectArea()];
  expect(await saveWeights(organisation, [2, 2])).toBe(2);
  ids.push(await inspectArea());
  await restoreServer(restoreBackup);
  await saveWeights(organisation, [1, 9]);
  ids.push(await inspectArea());

  expect(ids.map((id) => phone.getInspections().getInspection(id))).toMatchObject([
    { scorePercent: 80, passed: true, status: 'synced' },
    { scorePercent: 80, passed: true, status: 'submitted' },
    { scorePercent: 64, passed: false, status: 'synced' },
  ]);
  expect(phone.getSync().getPendingRecords()).toMatchObject([
    { id: ids[1], lastError: { code: 'unknown_reference' } },
  ]);
  expect(await sendDueEmails(server)).toHaveLength(2);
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
