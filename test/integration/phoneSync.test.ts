import { DAY_MS, MINUTE_MS } from '@tallywalk/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { resetSyncEpochs } from '../../apps/server/src/features/sync/resetSyncEpochs';
import { createBackup } from '../support/databaseBackup';
import { createEmail, createTestOrganisation, signIn } from '../support/factories';
import { createFakeClock } from '../support/fakeClock';
import { sendDueEmails } from '../support/outbox';
import {
  createWorkOrder,
  fillDraft,
  getInspectionPhotoIds,
  getTarget,
  injectFault,
  signInPhone,
  submitInspection,
  submitInspections,
} from '../support/phoneFixtures';
import { openPhone } from '../support/phoneScenario';
import { createErrorResponse, throwNetworkError } from '../support/phoneTransport';
import { createTestServer } from '../support/testServer';

const clock = createFakeClock();
let server;
beforeAll(async () => {
  server = await createTestServer({ clock });
});
afterAll(() => server.close());

const runQuery = async (text, values?) => (await server.db.$client.query(text, values)).rows;

async function getIds(tableName, organisation) {
  const rows = await runQuery(`select id from ${tableName} where org_id = $1`, [organisation.id]);
  return new Set(rows.map((row) => row.id));
}

async function updateUser({ admin }, { id, name, email, role }, changes) {
  const body = { name, email, role, active: true, ...changes };
  const user = await signIn(server, admin);
  expect((await server.request('PUT', `/admin/users/${id}`, { user, body })).status).toBe(200);
}

test('stores one inspection and mails each recipient once when the reply is lost', async () => {
  const recipientEmails = [createEmail(), createEmail()];
  const organisation = await createTestOrganisation(server, { recipientEmails });
  const phone = await openPhone(server, organisation.inspector);
  const removeFault = injectFault(phone, /^PUT/, (request, forward) =>
    forward(request).then(throwNetworkError),
  );
  const inspectionId = await submitInspection(phone, getTarget(organisation));
  await clock.advanceTime(MINUTE_MS);
  await sendDueEmails(server);
  expect(phone.getSync().getPendingRecords()).toMatchObject([{ attempts: 2 }]);

  removeFault();
  await clock.advanceTime(2 * MINUTE_MS);
  await sendDueEmails(server);
  expect(await getIds('inspections', organisation)).toEqual(new Set([inspectionId]));
  expect(recipientEmails.map((email) => server.mailer.getMessagesTo(email).length)).toEqual([1, 1]);
  expect(phone.getInspections().recentInspections).toMatchObject([
    { status: 'synced', emailStatus: 'sent' },
  ]);
});

test("sends a deactivated user's 50 items, then signs out", async () => {
  const organisation = await createTestOrganisation(server);
  const target = getTarget(organisation);
  const phone = await openPhone(server, organisation.inspector);
  phone.setAirplaneMode(true);
  const delayedId = await submitInspection(phone, target, { photoCount: 1 });
  await submitInspections(phone, target, 48);
  createWorkOrder(phone, organisation);
  await clock.advanceTime(20 * MINUTE_MS);
  await updateUser(organisation, organisation.inspector, { active: false });

  const removeFault = injectFault(phone, new RegExp(delayedId), () =>
    createErrorResponse(500, 'internal_error'),
  );
  phone.setAirplaneMode(false);
  await clock.waitUntilIdle();
  expect(phone.getSession()).toMatchObject({ phase: 'signed_in', isDeactivated: true });
  expect(phone.getDrafts().startDraft(target)).toEqual({ ok: false, errorCode: 'not_allowed' });

  removeFault();
  await clock.advanceTime(2 * MINUTE_MS);
  expect((await getIds('inspections', organisation)).size).toBe(49);
  expect((await getIds('work_orders', organisation)).size).toBe(1);
  expect(phone.getSession()).toMatchObject({ phase: 'signed_out', signOutReason: 'deactivated' });
});

test('shows a deactivation at once, although another run follows', async () => {
  const organisation = await createTestOrganisation(server);
  const phone = await openPhone(server, organisation.inspector);
  await updateUser(organisation, organisation.inspector, { active: false });
  let sessionAtUpload;
  injectFault(phone, /^PUT /, (request, forward) => {
    sessionAtUpload = phone.getSession();
    return forward(request);
  });
  const removeFault = injectFault(phone, /sync\/changes/, async (request, forward) => {
    removeFault();
    await submitInspection(phone, getTarget(organisation));
    return forward(request);
  });
  await phone.getSync().syncNow();
  expect(sessionAtUpload.isDeactivated).toBe(true);
});

test("sends today's work again, with its photos, after a restore", async () => {
  const organisation = await createTestOrganisation(server);
  const target = getTarget(organisation);
  const phone = await openPhone(server, organisation.inspector);
  const earlierId = await submitInspection(phone, target, { photoCount: 1 });
  phone.isForeground.setValue(false);
  await clock.waitUntilIdle();
  const restoreBackup = await createBackup(server);
  await clock.advanceTime(DAY_MS);

  const laterId = await submitInspection(phone, target, { photoCount: 2 });
  const laterPhotoIds = getInspectionPhotoIds(phone, laterId);
  const orderId = createWorkOrder(phone, organisation);
  await clock.advanceTime(MINUTE_MS);
  // This sign-in is not in the backup.
  const assigneePhone = await openPhone(server, organisation.assignee);
  assigneePhone.getWorkOrders().changeStatus(orderId, 'in_progress');
  await clock.waitUntilIdle();

  await restoreBackup();
  await resetSyncEpochs(server);
  expect(await getIds('inspections', organisation)).toEqual(new Set([earlierId]));
  await assigneePhone.getSync().syncNow();
  expect(assigneePhone.getSession().needsSignIn).toBe(true);
  await assigneePhone.getSession().signOut();
  await signInPhone(assigneePhone, organisation.assignee);
  const uploadedIds = [];
  injectFault(phone, /^POST .*photos/, (request, forward) => {
    uploadedIds.push(request.url.split('/').pop());
    return forward(request);
  });
  phone.isForeground.setValue(true);
  await clock.waitUntilIdle();
  // The tokens have rotated since the backup.
  expect(phone.getSession().needsSignIn).toBe(true);
  await signInPhone(phone, organisation.inspector);
  await clock.advanceTime(MINUTE_MS);

  expect(await getIds('inspections', organisation)).toEqual(new Set([earlierId, laterId]));
  expect(uploadedIds).toEqual(laterPhotoIds);
  for (const reader of [phone, assigneePhone]) {
    expect(reader.getSync().pendingCount).toBe(0);
    expect(reader.getWorkOrders().getOrderList('allWorkOrders')).toMatchObject([
      { id: orderId, status: 'in_progress', createdById: organisation.inspector.id },
    ]);
    expect((await reader.getPhotos().loadPhotoUri(laterPhotoIds[0], 'thumbnail')).ok).toBe(true);
  }
});

test('sends work again after a restore that kept the epoch and the sign-in', async () => {
  const organisation = await createTestOrganisation(server);
  const phone = await openPhone(server, organisation.inspector);
  const restoreBackup = await createBackup(server);
  const inspectionId = await submitInspection(phone, getTarget(organisation), { photoCount: 1 });
  await clock.waitUntilIdle();

  await restoreBackup();
  await phone.getSync().syncNow();
  expect(await getIds('inspections', organisation)).toEqual(new Set([inspectionId]));
  expect(phone.getSync()).toMatchObject({ pendingCount: 0, lastError: null });
});

test('sends what a restore lost although the user may no longer inspect', async () => {
  const organisation = await createTestOrganisation(server);
  const target = getTarget(organisation);
  const phone = await openPhone(server, organisation.inspector);
  const earlierId = await submitInspection(phone, target);
  await clock.waitUntilIdle();
  const restoreBackup = await createBackup(server);
  const laterId = await submitInspection(phone, target, { photoCount: 1 });
  const draftId = await fillDraft(phone, target);
  await clock.waitUntilIdle();

  await restoreBackup();
  await resetSyncEpochs(server);
  await updateUser(organisation, organisation.inspector, { role: 'assignee' });
  await phone.getSync().syncNow();
  expect(phone.getSync().getPendingRecords()).toEqual([]);
  expect(await getIds('inspections', organisation)).toEqual(new Set([earlierId, laterId]));
  expect(phone.getDrafts().resumableDraftIds).toEqual([draftId]);
});

test('keeps an upload with its user when another user signs in during it', async () => {
  const organisation = await createTestOrganisation(server);
  const phone = await openPhone(server, organisation.inspector);
  const removeFault = injectFault(phone, /^POST .*photos/, (request, forward) =>
    clock.waitForDelay(1000).then(() => forward(request)),
  );
  const inspectionId = await submitInspection(phone, getTarget(organisation), { photoCount: 2 });
  await clock.waitUntilIdle();
  removeFault();
  await signInPhone(phone, organisation.supervisor);
  await clock.advanceTime(MINUTE_MS);
  expect(await getIds('inspections', organisation)).toEqual(new Set());

  await signInPhone(phone, organisation.inspector);
  expect(phone.getInspections().recentInspections).toMatchObject([
    { id: inspectionId, status: 'synced', inspectorId: organisation.inspector.id },
  ]);
  expect((await getIds('photos', organisation)).size).toBe(2);
});

test('rebuilds the cache when the role changes', async () => {
  const organisation = await createTestOrganisation(server);
  const phone = await openPhone(server, organisation.inspector);
  createWorkOrder(await openPhone(server, organisation.supervisor), organisation);

  for (const [role, expectedCount] of [
    ['inspector', 0],
    ['supervisor', 1],
    ['assignee', 0],
  ]) {
    await updateUser(organisation, organisation.inspector, { role });
    await clock.advanceTime(MINUTE_MS);
    expect(phone.getSetup().currentUser.role).toBe(role);
    expect(phone.getWorkOrders().getOrderList('allWorkOrders')).toHaveLength(expectedCount);
  }
});
