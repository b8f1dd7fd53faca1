import { createIssueText, DAY_MS, MINUTE_MS } from '@tallywalk/core';
import { expect, test } from 'vitest';
import {
  createPhoneFixture,
  createSkewedClock,
  createWorkOrder,
  fillDraft,
  injectFault,
} from '../../../../test/support/phoneFixtures';

test('prefills an order from a draft item, and keeps its photos when the draft is deleted', async () => {
  const fixture = await createPhoneFixture();
  const { phone, clock, server, target, template, assignee } = fixture;
  phone.setAirplaneMode(true);
  createWorkOrder(phone, fixture);
  const inspectionId = await fillDraft(phone, target, { ratings: [1], photoCount: 1 });
  const itemId = template.items[0].id;
  const input = phone.getWorkOrders().prepareWorkOrder({ inspectionId, itemId });
  expect(input).toMatchObject({ title: 'Item 1', areaId: target.areaId, assigneeId: assignee.id });
  phone.getWorkOrders().createWorkOrder(input);
  expect(phone.getWorkOrders().getItemWorkOrder(inspectionId, itemId)).toMatchObject({
    id: input.id,
    isUnsent: true,
  });

  phone.getDrafts().deleteDraft(inspectionId);
  phone.setAirplaneMode(false);
  server.putUser({ id: assignee.id, active: false });
  await clock.waitUntilIdle();
  expect(server.records.workOrders.get(input.id).photoIds).toHaveLength(1);
  expect(phone.getWorkOrders().getDefaultAssigneeId(target.siteId)).toBeNull();
});

test('adds a later photo of an item to its order, unless the order is finished', async () => {
  const fixture = await createPhoneFixture();
  const { phone, clock, server, target, template, user } = fixture;
  phone.setAirplaneMode(true);
  const inspectionId = await fillDraft(phone, target, { ratings: [1, 1], photoCount: 1 });
  const [itemId, otherItemId] = template.items.map((item) => item.id);
  const input = phone.getWorkOrders().prepareWorkOrder({ inspectionId, itemId });
  phone.getWorkOrders().createWorkOrder({ ...input, assigneeId: user.id });
  const { addPhoto } = phone.getDrafts();

  expect(await addPhoto(inspectionId, itemId)).toEqual({ ok: true });
  const expectedPhotoIds = phone.getDrafts().draftById.get(inspectionId).results[0].photoIds;
  await addPhoto(inspectionId, otherItemId);
  phone.getWorkOrders().changeStatus(input.id, 'in_progress');
  phone.getWorkOrders().changeStatus(input.id, 'completed', { note: 'Wiped' });
  expect(await addPhoto(inspectionId, itemId)).toEqual({ ok: true });

  phone.setAirplaneMode(false);
  await clock.waitUntilIdle();
  expect(expectedPhotoIds).toHaveLength(2);
  expect(server.records.workOrders.get(input.id).photoIds).toEqual(expectedPhotoIds);
});

test('gives each field its error and queues nothing', async () => {
  const { phone } = await createPhoneFixture();
  const { prepareWorkOrder, createWorkOrder: saveOrder } = phone.getWorkOrders();
  const photoIds = Array.from({ length: 21 }, () => crypto.randomUUID());
  expect(saveOrder({ ...prepareWorkOrder(), title: '  ', photoIds }).fieldErrors).toEqual({
    title: createIssueText('common.validation.titleRequired'),
    siteId: createIssueText('common.validation.siteRequired'),
    assigneeId: createIssueText('common.validation.assigneeRequired'),
    photoIds: createIssueText('common.validation.tooManyAddedPhotos', { maxCount: 20 }),
  });
  expect(phone.getSync().pendingCount).toBe(0);
});

test("merges an assignee's offline completion with the creator's later edit", async () => {
  const fixture = await createPhoneFixture();
  const { phone, clock, assignee, openPhone } = fixture;
  const orderId = createWorkOrder(phone, fixture);
  await clock.advanceTime(MINUTE_MS);
  const assigneePhone = await openPhone(assignee);
  assigneePhone.setAirplaneMode(true);
  const { changeStatus, myOpenWorkOrders } = assigneePhone.getWorkOrders();
  expect(myOpenWorkOrders).toHaveLength(1);
  expect(changeStatus(orderId, 'cancelled')).toMatchObject({ errorCode: 'not_allowed' });
  changeStatus(orderId, 'in_progress');
  expect(changeStatus(orderId, 'completed', { note: ' ' })).toMatchObject({
    errorCode: 'completion_note_required',
  });
  changeStatus(orderId, 'completed', { note: 'Hinge replaced' });
  await clock.advanceTime(MINUTE_MS);
  phone.getWorkOrders().editWorkOrder(orderId, { priority: 'urgent' });
  await clock.advanceTime(MINUTE_MS);

  assigneePhone.setAirplaneMode(false);
  await clock.advanceTime(MINUTE_MS);
  for (const reader of [phone, assigneePhone]) {
    expect(reader.getWorkOrders().getOrderList('allWorkOrders')).toMatchObject([
      { status: 'completed', priority: 'urgent' },
    ]);
  }
});

test("removes a reassigned order from its former assignee's phone, after their note", async () => {
  const fixture = await createPhoneFixture();
  const { phone, clock, server, user, assignee, openPhone } = fixture;
  const orderId = createWorkOrder(phone, fixture);
  await clock.waitUntilIdle();
  const assigneePhone = await openPhone(assignee);
  phone.getWorkOrders().editWorkOrder(orderId, { assigneeId: user.id });
  await clock.advanceTime(1000);
  assigneePhone.getWorkOrders().addNote(orderId, 'Part ordered');
  await clock.waitUntilIdle();
  expect(assigneePhone.getWorkOrders().getOrderList('allWorkOrders')).toEqual([]);
  expect(server.records.workOrders.get(orderId).events.at(-1).text).toBe('Part ordered');
});

test('keeps both of two writes when the clock is set back between them', async () => {
  const fixture = await createPhoneFixture();
  const { clock, server, user, openPhone } = fixture;
  const skewedClock = createSkewedClock(clock, DAY_MS);
  const phone = await openPhone(user, { clock: skewedClock });
  const orderId = createWorkOrder(phone, fixture);
  await clock.advanceTime(MINUTE_MS);
  skewedClock.offsetMs -= MINUTE_MS;
  phone.getWorkOrders().addNote(orderId, 'Part ordered');
  await clock.waitUntilIdle();
  expect(server.records.workOrders.get(orderId).events).toHaveLength(2);
});

test("downloads the photos of the user's open orders before they go offline", async () => {
  const fixture = await createPhoneFixture();
  const { phone, clock, assignee, openPhone, countRequests } = fixture;
  const capturePhotoId = async () => (await phone.getPhotos().capturePhoto()).photoId;
  const photoId = await capturePhotoId();
  createWorkOrder(phone, fixture, { photoIds: [photoId] });
  const cancelledId = createWorkOrder(phone, fixture, { photoIds: [await capturePhotoId()] });
  phone.getWorkOrders().changeStatus(cancelledId, 'cancelled');
  await clock.waitUntilIdle();

  const assigneePhone = await openPhone(assignee);
  await clock.advanceTime(3 * MINUTE_MS);
  expect(assigneePhone.getPhotos().getPhotoUri(photoId, 'thumbnail')).not.toBeNull();
  expect(countRequests('GET /photos')).toBe(1);
});

test('accepts an action on the displayed copy while a pull has not yet refreshed it', async () => {
  const fixture = await createPhoneFixture({ pageSize: 1 });
  const { phone, clock, server, assignee, openPhone } = fixture;
  const orderId = createWorkOrder(phone, fixture);
  await clock.waitUntilIdle();
  const assigneePhone = await openPhone(assignee);
  phone.getWorkOrders().changeStatus(orderId, 'cancelled');
  await clock.advanceTime(1000);
  server.putSite();
  injectFault(assigneePhone, /changes/, async (request, forward) => {
    await clock.waitForDelay(1000);
    return forward(request);
  });

  void assigneePhone.getSync().syncNow();
  await clock.advanceTime(1001);
  const { workOrderById, changeStatus } = assigneePhone.getWorkOrders();
  expect(workOrderById.get(orderId).status).toBe('open');
  expect(changeStatus(orderId, 'in_progress')).toEqual({ ok: true });

  await clock.advanceTime(MINUTE_MS);
  const { status, events } = server.records.workOrders.get(orderId);
  expect([status, events.at(-1).toStatus]).toEqual(['cancelled', 'in_progress']);
});
