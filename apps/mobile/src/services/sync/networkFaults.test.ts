import { DAY_MS, getRecentDateRange, HOUR_MS, MINUTE_MS } from '@tallywalk/core';
import { expect, test } from 'vitest';
import { hashBytes, readDocument } from '../../../../../test/support/memoryStorage';
import {
  createPhoneFixture,
  createSkewedClock,
  createWorkOrder,
  fillDraft,
  getInspectionPhotoIds,
  injectFault,
  signInPhone,
  submitInspection,
  submitInspections,
} from '../../../../../test/support/phoneFixtures';
import {
  createErrorResponse,
  createHtmlResponse,
  throwNetworkError,
} from '../../../../../test/support/phoneTransport';

async function truncateReply(request, forward) {
  const response = await forward(request);
  return { ...response, body: response.body.slice(0, response.body.length / 2) };
}

test.each([
  ['200 with HTML', () => createHtmlResponse(200), 'invalid_reply'],
  ['401 with HTML', () => createHtmlResponse(401), 'invalid_reply'],
  ['502', () => createHtmlResponse(502), 'server_error'],
  ['half a body', truncateReply, 'invalid_reply'],
  ['JSON with another id', () => ({ status: 200, body: '{"id":"other"}' }), 'invalid_reply'],
])('stays pending when a proxy answers %s', async (_, handleRequest, expectedKind) => {
  const { phone, clock, server, target } = await createPhoneFixture();
  const removeFault = injectFault(phone, /./, handleRequest);
  await submitInspection(phone, target);
  await clock.waitUntilIdle();
  expect(phone.getSync()).toMatchObject({ pendingCount: 1, lastError: { kind: expectedKind } });
  expect(phone.getSession().needsSignIn).toBe(false);

  removeFault();
  await clock.advanceTime(15_000);
  expect(phone.getSync()).toMatchObject({ pendingCount: 0, lastError: null, connection: 'online' });
  expect(server.records.inspections.size).toBe(1);
});

test.each([
  ['refuses connections', throwNetworkError],
  ['is behind a proxy that answers 502', () => createHtmlResponse(502)],
])('drains with no tap after two hours in which the server %s', async (_, handleRequest) => {
  const { phone, clock, server, target } = await createPhoneFixture();
  const removeFault = injectFault(phone, /./, handleRequest);
  await submitInspections(phone, target, 5);
  await clock.advanceTime(2 * HOUR_MS);
  expect(phone.getSync()).toMatchObject({ pendingCount: 5, connection: 'unreachable' });

  removeFault();
  await clock.advanceTime(MINUTE_MS);
  expect(phone.getSync().pendingCount).toBe(0);
  expect(server.records.inspections.size).toBe(5);
});

test('sends 60 photos over a link that drops, and no confirmed photo twice', async () => {
  const { phone, clock, server, target } = await createPhoneFixture({ itemCount: 20 });
  const confirmedUrls = [];
  const isLinkDown = () => clock.getTimeMs() % 7000 >= 5000;
  injectFault(phone, /./, async (request, forward) => {
    await clock.waitForDelay(400);
    if (isLinkDown()) throwNetworkError();
    const response = await forward(request);
    await clock.waitForDelay(400);
    if (isLinkDown()) throwNetworkError();
    if (request.file && response.status === 200) confirmedUrls.push(request.url);
    return response;
  });
  const inspectionId = await submitInspection(phone, target, { photoCount: 60 });
  await clock.advanceTime(MINUTE_MS);
  const [record] = phone.getSync().getPendingRecords();
  expect(record).toMatchObject({ name: 'Main lobby', photoCount: 60 });
  expect(record.uploadedPhotoCount).toBeGreaterThan(0);
  expect(phone.getSync().pendingCount).toBe(1);

  await clock.advanceTime(20 * MINUTE_MS);
  expect(phone.getSync().pendingCount).toBe(0);
  expect(confirmedUrls).toHaveLength(60);
  for (const photoId of getInspectionPhotoIds(phone, inspectionId)) {
    const bytes = readDocument(phone.disk, phone.getPhotos().getPhotoUri(photoId, 'full'));
    expect(server.records.photos.get(photoId).sha256).toBe(hashBytes(bytes));
  }
});

test('reports include an inspection from a clock that is a year ahead', async () => {
  const { phone, clock, server, target, openPhone } = await createPhoneFixture();
  const skewedClock = createSkewedClock(clock, 365 * DAY_MS);
  const skewedPhone = await openPhone(server.putUser(), { clock: skewedClock });
  await submitInspection(skewedPhone, target);
  await clock.advanceTime(MINUTE_MS);

  const filter = { ...getRecentDateRange(7, clock.getTimeMs(), 'UTC'), templateId: null };
  for (const reader of [phone, skewedPhone]) {
    expect(reader.getReports().getReport(filter).report.inspectionCount).toBe(1);
    expect(reader.getInspections().recentInspections).toHaveLength(1);
  }
});

test("others' edits apply to a work order from a clock that is a year ahead", async () => {
  const fixture = await createPhoneFixture({ role: 'supervisor' });
  const { phone, clock, server, openPhone } = fixture;
  const skewedClock = createSkewedClock(clock, 365 * DAY_MS);
  const skewedPhone = await openPhone(server.putUser(), { clock: skewedClock });
  const orderId = createWorkOrder(skewedPhone, fixture);
  await clock.advanceTime(MINUTE_MS);
  phone.getWorkOrders().editWorkOrder(orderId, { title: 'Replace the door' });
  await clock.advanceTime(MINUTE_MS);
  expect(skewedPhone.getWorkOrders().workOrderById.get(orderId).title).toBe('Replace the door');

  skewedClock.offsetMs = -365 * DAY_MS;
  skewedPhone.getWorkOrders().editWorkOrder(orderId, { title: 'Replace the frame' });
  await clock.advanceTime(MINUTE_MS);
  expect(phone.getWorkOrders().workOrderById.get(orderId).title).toBe('Replace the frame');
});

test('retries when the clock jumps back during a backoff', async () => {
  const { clock, server, target, openPhone } = await createPhoneFixture();
  const skewedClock = createSkewedClock(clock);
  const phone = await openPhone(server.putUser(), { clock: skewedClock });
  const removeFault = injectFault(phone, /^PUT/, () => createErrorResponse(500, 'internal_error'));
  await submitInspection(phone, target);
  await clock.waitUntilIdle();
  expect(phone.getSync().getPendingRecords()[0].state).toBe('waiting_for_server');

  removeFault();
  skewedClock.offsetMs = -365 * DAY_MS;
  await clock.advanceTime(MINUTE_MS);
  expect(server.records.inspections.size).toBe(1);
});

test('syncs while the system reports offline', async () => {
  const { phone, clock, server, target } = await createPhoneFixture();
  phone.isConnected.setValue(false);
  await phone.launchApp();
  await submitInspection(phone, target);
  await clock.waitUntilIdle();
  expect(server.records.inspections.size).toBe(1);
  expect(phone.getSync()).toMatchObject({ pendingCount: 0, connection: 'online' });
});

test('times out a request that never completes, and sends the next item', async () => {
  const { phone, clock, server, target } = await createPhoneFixture();
  const blockedId = await fillDraft(phone, target);
  let signal;
  injectFault(phone, new RegExp(blockedId), (request) => new Promise(() => ({ signal } = request)));
  phone.getDrafts().submitDraft(blockedId);
  const nextId = await submitInspection(phone, target);
  await clock.advanceTime(14_999);
  expect(phone.getSync().getPendingRecords()).toMatchObject([
    { state: 'sending' },
    { state: 'queued' },
  ]);

  await clock.advanceTime(1);
  expect(signal.aborted).toBe(true);
  expect([...server.records.inspections.keys()]).toEqual([nextId]);
  expect(phone.getSync().getPendingRecords()).toMatchObject([
    { id: blockedId, attempts: 1, lastError: { kind: 'timeout' } },
  ]);
});

test('keeps working after the tokens expire, and sends 50 items after sign-in', async () => {
  const { phone, clock, server, target, user } = await createPhoneFixture();
  server.revokeSessions();
  await submitInspections(phone, target, 25);
  await clock.advanceTime(HOUR_MS);
  const { userStores, phase, needsSignIn } = phone.getSession();
  expect({ phase, needsSignIn }).toEqual({ phase: 'signed_in', needsSignIn: true });
  await submitInspections(phone, target, 25);
  expect(phone.getSync()).toMatchObject({ pendingCount: 50, flaggedCount: 0 });

  await signInPhone(phone, user);
  expect(server.records.inspections.size).toBe(50);
  expect(phone.getSession().needsSignIn).toBe(false);
  expect(phone.getSession().userStores).toBe(userStores);
});

test('flags an item that gets a 422, and sends the rest', async () => {
  const { phone, clock, server, target } = await createPhoneFixture();
  phone.setAirplaneMode(true);
  const [, refusedId] = await submitInspections(phone, target, 3);
  const removeFault = injectFault(phone, new RegExp(refusedId), () =>
    createErrorResponse(422, 'unknown_reference'),
  );
  phone.setAirplaneMode(false);
  await clock.waitUntilIdle();
  removeFault();
  await phone.launchApp();
  await clock.advanceTime(HOUR_MS);
  expect(server.records.inspections.size).toBe(2);
  expect(phone.getSync().getPendingRecords()).toMatchObject([
    {
      id: refusedId,
      state: 'refused',
      nextAttemptAt: null,
      lastError: { code: 'unknown_reference' },
    },
  ]);

  await phone.getSync().retryRecord(refusedId);
  expect(server.records.inspections.size).toBe(3);
});

test('sends an edit made while the upload of its work order is in flight', async () => {
  const fixture = await createPhoneFixture();
  const { phone, clock, server } = fixture;
  injectFault(phone, /^PUT/, async (request, forward) => {
    const response = await forward(request);
    await clock.waitForDelay(1000);
    return response;
  });
  const orderId = createWorkOrder(phone, fixture);
  await clock.advanceTime(500);
  phone.getWorkOrders().editWorkOrder(orderId, { priority: 'urgent' });
  await clock.advanceTime(1000);
  const getOrder = () => phone.getWorkOrders().workOrderById.get(orderId);
  expect(getOrder()).toMatchObject({ priority: 'urgent', isUnsent: false });
  expect(phone.getSync().pendingCount).toBe(1);

  await clock.advanceTime(1000);
  expect(server.records.workOrders.get(orderId).priority).toBe('urgent');
  expect([getOrder().priority, phone.getSync().pendingCount]).toEqual(['urgent', 0]);
});
