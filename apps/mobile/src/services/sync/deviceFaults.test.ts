import { MINUTE_MS } from '@tallywalk/core';
import { expect, test } from 'vitest';
import { readDocument } from '../../../../../test/support/memoryStorage';
import {
  createPhoneFixture,
  createWorkOrder,
  fillDraft,
  getInspectionPhotoIds,
  signInPhone,
  submitInspection,
} from '../../../../../test/support/phoneFixtures';
import { STORE_DAMAGES } from '../../../../../test/support/storeDamage';

test('makes one inspection when Submit is tapped twice', async () => {
  const { phone, clock, target, countRequests } = await createPhoneFixture();
  const draftId = await fillDraft(phone, target);
  const { submitDraft } = phone.getDrafts();
  expect([submitDraft(draftId), submitDraft(draftId)]).toEqual([{ ok: true }, { ok: true }]);
  await clock.waitUntilIdle();
  expect(submitDraft(draftId)).toEqual({ ok: true });
  await clock.waitUntilIdle();
  expect(countRequests('PUT')).toBe(1);
});

test('makes one write when any work order action is tapped twice', async () => {
  const fixture = await createPhoneFixture({ role: 'supervisor' });
  const { phone, clock, server, countRequests } = fixture;
  const workOrders = phone.getWorkOrders();
  const orderId = createWorkOrder(phone, fixture);
  createWorkOrder(phone, fixture, { id: orderId });
  for (const saveChange of [
    () => workOrders.editWorkOrder(orderId, { priority: 'high' }),
    () => workOrders.addNote(orderId, 'Part ordered'),
    () => workOrders.changeStatus(orderId, 'in_progress'),
  ]) {
    expect(saveChange()).toEqual({ ok: true });
    await clock.advanceTime(300);
    expect(saveChange()).toEqual({ ok: true });
  }
  await clock.waitUntilIdle();
  expect(countRequests('PUT')).toBe(4);
  const { events } = server.records.workOrders.get(orderId);
  expect(events.map((event) => event.type)).toEqual(['created', 'note', 'status']);
});

/** Returns the steps that the app showed as saved before it was killed. */
async function enterWorkUntilKilled(fixture) {
  const { phone, target, clock } = fixture;
  const saved = { draftId: null, isSubmitted: false, orderId: null, hasNote: false };
  const steps = [
    async () => ({ draftId: await fillDraft(phone, target, { photoCount: 2 }) }),
    () => ({ isSubmitted: phone.getDrafts().submitDraft(saved.draftId).ok }),
    () => ({ orderId: createWorkOrder(phone, fixture) }),
    () => ({ hasNote: phone.getWorkOrders().addNote(saved.orderId, 'Urgent').ok }),
    () => clock.waitUntilIdle(),
  ];
  for (const runStep of steps) {
    try {
      const outcome = await runStep();
      if (phone.isAlive()) Object.assign(saved, outcome);
    } catch (error) {
      if (phone.isAlive()) throw error;
    }
  }
  return saved;
}

test.each(['no damage', ...Object.keys(STORE_DAMAGES)])(
  'keeps and syncs saved work after a kill at any write or call, with %s',
  async (damageName) => {
    let stepCount = 0;
    for (let wasKilled = true; wasKilled; stepCount++) {
      const fixture = await createPhoneFixture();
      const { phone, clock, server } = fixture;
      server.expireAccessTokens();
      phone.scheduleKill(stepCount, (store) => STORE_DAMAGES[damageName]?.(store, 0.5));
      const saved = await enterWorkUntilKilled(fixture);
      wasKilled = !phone.isAlive();

      phone.setAirplaneMode(true);
      await phone.launchApp();
      if (saved.draftId) {
        const isDraft = phone.getDrafts().draftById.has(saved.draftId);
        expect(phone.getInspections().recentInspections).toHaveLength(isDraft ? 0 : 1);
        expect(isDraft && saved.isSubmitted).toBe(false);
        phone.getDrafts().submitDraft(saved.draftId);
      }
      if (saved.orderId) expect(phone.getWorkOrders().getOrderList('createdByMe')).toHaveLength(1);

      phone.setAirplaneMode(false);
      await clock.waitUntilIdle();
      expect(phone.getSync()).toMatchObject({ pendingCount: 0, lastError: null });
      if (saved.draftId) {
        expect([...server.records.inspections.values()]).toMatchObject([{ scorePercent: 80 }]);
        expect([server.records.photos.size, phone.disk.files.size]).toEqual([2, 2]);
      }
      if (saved.orderId) expect([...server.records.workOrders.keys()]).toEqual([saved.orderId]);
      if (saved.hasNote)
        expect(server.records.workOrders.get(saved.orderId).events).toHaveLength(2);
    }
    expect(stepCount).toBeGreaterThan(30);
  },
);

test("keeps one user's work from another user on the same phone", async () => {
  const fixture = await createPhoneFixture();
  const { phone, server, target, user, countRequests } = fixture;
  phone.setAirplaneMode(true);
  const inspectionId = await submitInspection(phone, target, { photoCount: 1 });
  const [photoId] = getInspectionPhotoIds(phone, inspectionId);
  const draftId = await fillDraft(phone, target);
  createWorkOrder(phone, fixture);
  await phone.getSession().signOut();

  phone.setAirplaneMode(false);
  await signInPhone(phone, server.putUser({ role: 'supervisor' }));
  await phone.launchApp();
  expect(phone.getSync().pendingCount).toBe(0);
  expect(phone.getDrafts().draftById.size).toBe(0);
  expect(phone.getInspections().recentInspections).toEqual([]);
  expect(phone.getWorkOrders().getOrderList('allWorkOrders')).toEqual([]);
  expect(phone.getPhotos().getPhotoUri(photoId, 'full')).toBeNull();
  expect(countRequests('PUT') + countRequests('POST /photos')).toBe(0);

  await phone.getSession().signOut();
  await signInPhone(phone, user);
  expect(phone.getDrafts().resumableDraftIds).toEqual([draftId]);
  expect(server.records.inspections.get(inspectionId).inspectorId).toBe(user.id);
  expect([server.records.photos.size, server.records.workOrders.size]).toEqual([1, 1]);
});

test('overwrites nothing while the secure store throws', async () => {
  const { phone, target } = await createPhoneFixture();
  const draftId = await fillDraft(phone, target);
  phone.disk.isKeychainLocked = true;
  const expectedDisk = structuredClone(phone.disk);
  await phone.launchApp();
  expect(phone.getSession().startErrorCode).toBe('unreadable');
  expect(phone.disk).toEqual(expectedDisk);

  phone.disk.isKeychainLocked = false;
  await phone.getSession().retryStorage();
  expect(phone.getDrafts().resumableDraftIds).toEqual([draftId]);
});

test('reports each failed write while the disk is full, and loses nothing', async () => {
  const { phone, clock, server, target, template, site, assignee } = await createPhoneFixture();
  const draftId = await fillDraft(phone, target, { ratings: [5] });
  const itemId = template.items[1].id;
  phone.disk.isFull = true;
  await phone.launchApp();
  const drafts = phone.getDrafts();
  const workOrders = phone.getWorkOrders();
  const order = {
    ...workOrders.prepareWorkOrder(),
    title: 'Leak',
    siteId: site.id,
    assigneeId: assignee.id,
  };
  const expectedFailure = { ok: false, errorCode: 'storage_full' };

  drafts.setRating(draftId, itemId, 1);
  expect(phone.getDrafts().draftById.get(draftId).saveErrorCode).toBe('storage_full');
  expect(await drafts.addPhoto(draftId, itemId)).toEqual(expectedFailure);
  expect(drafts.submitDraft(draftId)).toEqual(expectedFailure);
  expect(workOrders.createWorkOrder(order)).toEqual(expectedFailure);
  await clock.advanceTime(MINUTE_MS);
  expect(phone.getSync()).toMatchObject({ pendingCount: 0, lastError: { kind: 'storage' } });

  phone.disk.isFull = false;
  drafts.retrySave(draftId);
  expect(phone.getDrafts().draftById.get(draftId).saveErrorCode).toBeNull();
  await phone.launchApp();
  phone.getDrafts().submitDraft(draftId);
  await clock.waitUntilIdle();
  expect(server.records.inspections.get(draftId).scorePercent).toBe(60);
});

test('opens and uploads photos after the documents directory moves', async () => {
  const { phone, clock, server, target } = await createPhoneFixture();
  phone.setAirplaneMode(true);
  const inspectionId = await submitInspection(phone, target, { photoCount: 1 });
  phone.disk.documentsUri = 'file:///moved/';
  await phone.launchApp();
  const [photoId] = getInspectionPhotoIds(phone, inspectionId);
  const uri = phone.getPhotos().getPhotoUri(photoId, 'full');
  expect(readDocument(phone.disk, uri)).toEqual(phone.camera.lastImageBytes);

  phone.setAirplaneMode(false);
  await clock.waitUntilIdle();
  expect(server.records.photos.get(photoId).bytes).toEqual(phone.camera.lastImageBytes);
});

test('reports and logs a failed write as unexpected while the disk has space', async () => {
  const { phone, target, template } = await createPhoneFixture();
  const draftId = await fillDraft(phone, target, { ratings: [5] });
  const itemId = template.items[1].id;
  const error = new TypeError('injected by the test');
  phone.onWrite = () => {
    throw error;
  };
  const drafts = phone.getDrafts();
  const expectedFailure = { ok: false, errorCode: 'unexpected' };

  drafts.setRating(draftId, itemId, 1);
  expect(phone.getDrafts().draftById.get(draftId).saveErrorCode).toBe('unexpected');
  expect(await drafts.addPhoto(draftId, itemId)).toEqual(expectedFailure);
  expect(drafts.submitDraft(draftId)).toEqual(expectedFailure);
  expect(phone.loggedErrors).toEqual(Array(3).fill({ code: 'unexpected', error }));
});
