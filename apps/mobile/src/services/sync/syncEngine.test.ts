import { HOUR_MS, MINUTE_MS } from '@tallywalk/core';
import { describe, expect, test } from 'vitest';
import {
  createPhoneFixture,
  createWorkOrder,
  getInspectionPhotoIds,
  injectFault,
  submitInspection,
  submitInspections,
} from '../../../../../test/support/phoneFixtures';
import {
  createErrorResponse,
  createHtmlResponse,
} from '../../../../../test/support/phoneTransport';

describe('retries', () => {
  test.each([
    [500, 'internal_error'],
    [408, 'timeout'],
    [429, 'rate_limited'],
  ])('backs off 1, 2, 4 and 8 minutes after %i, then flags and goes on', async (status, code) => {
    const { phone, clock, target } = await createPhoneFixture();
    const startMs = clock.getTimeMs();
    const attemptMinutes = [];
    injectFault(phone, /^PUT/, () => {
      attemptMinutes.push((clock.getTimeMs() - startMs) / MINUTE_MS);
      return createErrorResponse(status, code);
    });
    await submitInspection(phone, target);
    await clock.advanceTime(14 * MINUTE_MS);
    const nextAttemptAt = new Date(startMs + 15 * MINUTE_MS).toISOString();
    expect(phone.getSync().getPendingRecords()).toMatchObject([
      { state: 'waiting_for_server', isFlagged: false, nextAttemptAt },
    ]);

    await clock.advanceTime(MINUTE_MS);
    expect(phone.getSync().getPendingRecords()).toMatchObject([
      { state: 'waiting_for_server', isFlagged: true },
    ]);
    await clock.advanceTime(16 * MINUTE_MS);
    expect(attemptMinutes).toEqual([0, 1, 3, 7, 15, 23, 31]);
  });

  test.each([
    ['a manual sync', (phone) => phone.getSync().syncNow()],
    ['the foreground', (phone) => [false, true].forEach(phone.isForeground.setValue)],
    ['a reconnect', (phone) => [true, false].forEach(phone.setAirplaneMode)],
  ])('skips the backoff on %s', async (_, triggerRun) => {
    const { phone, clock, target } = await createPhoneFixture();
    const removeFault = injectFault(phone, /^PUT/, () =>
      createErrorResponse(500, 'internal_error'),
    );
    await submitInspection(phone, target);
    await clock.waitUntilIdle();
    removeFault();
    triggerRun(phone);
    await clock.waitUntilIdle();
    expect(phone.getSync().pendingCount).toBe(0);
  });

  test('counts no attempt while offline, then sends oldest first and photos first', async () => {
    const { phone, clock, server, target } = await createPhoneFixture();
    phone.setAirplaneMode(true);
    const inspectionIds = await submitInspections(phone, target, 3, { photoCount: 1 });
    await phone.launchApp();
    await clock.advanceTime(10 * MINUTE_MS);
    expect(phone.getSync()).toMatchObject({ pendingCount: 3, connection: 'offline' });
    expect(phone.getSync().getPendingRecords()[0]).toMatchObject({
      state: 'waiting_for_signal',
      attempts: 0,
    });

    phone.setAirplaneMode(false);
    await clock.waitUntilIdle();
    expect(server.requestLog.filter((line) => /photos|inspections/.test(line))).toEqual(
      inspectionIds.flatMap((id) => [
        `POST /photos/${getInspectionPhotoIds(phone, id)}`,
        `PUT /inspections/${id}`,
      ]),
    );
    expect(
      phone
        .getSync()
        .getHistory()
        .map((record) => record.id),
    ).toEqual(inspectionIds.toReversed());
  });
});

describe('photos', () => {
  test('lets a slow upload finish while it makes progress', async () => {
    const { phone, clock, target, countRequests } = await createPhoneFixture();
    injectFault(phone, /^POST/, async (request, forward) => {
      for (let chunkIndex = 0; chunkIndex < 5; chunkIndex++) {
        await clock.waitForDelay(10_000);
        request.onProgress();
      }
      return forward(request);
    });
    await submitInspection(phone, target, { photoCount: 1 });
    await clock.advanceTime(50_000);
    expect([phone.getSync().pendingCount, countRequests('POST /photos')]).toEqual([0, 1]);
  });

  test("waits for a slow link to drain the system's send buffer, but not for ever", async () => {
    const { phone, clock, target } = await createPhoneFixture();
    const drainTimesMs = [60_000, Infinity];
    injectFault(phone, /^POST/, async (request, forward) => {
      request.onProgress(300_000);
      await clock.waitForDelay(drainTimesMs.shift());
      return forward(request);
    });
    await submitInspection(phone, target, { photoCount: 2 });
    await clock.advanceTime(150_000);
    expect(phone.getSync().getPendingRecords()).toMatchObject([
      { uploadedPhotoCount: 1, lastError: { kind: 'timeout' } },
    ]);
  });

  test('flags a record whose photo a proxy refuses as too large, and sends it on Retry', async () => {
    const { phone, clock, server, target } = await createPhoneFixture();
    const removeFault = injectFault(phone, /^POST/, () => createHtmlResponse(413));
    const inspectionId = await submitInspection(phone, target, { photoCount: 1 });
    await clock.waitUntilIdle();
    expect(phone.getSync().getPendingRecords()).toMatchObject([
      { state: 'refused', canOmitPhotos: true, lastError: { code: 'payload_too_large' } },
    ]);
    removeFault();
    await phone.getSync().retryRecord(inspectionId);
    expect([phone.getSync().pendingCount, server.records.photos.size]).toEqual([0, 1]);
  });

  test('does not accept an acknowledgement with another hash', async () => {
    const { phone, clock, target, countRequests } = await createPhoneFixture();
    injectFault(phone, /^POST/, (request, forward) =>
      forward({ ...request, file: Buffer.concat([request.file, request.file]) }),
    );
    await submitInspection(phone, target, { photoCount: 1 });
    await clock.waitUntilIdle();
    expect(phone.getSync().getPendingRecords()).toMatchObject([{ uploadedPhotoCount: 0 }]);
    expect(countRequests('PUT')).toBe(0);
  });

  test('sends a record without a photo whose file is gone only when asked', async () => {
    const { phone, clock, server, target } = await createPhoneFixture();
    phone.setAirplaneMode(true);
    const inspectionId = await submitInspection(phone, target, { photoCount: 2 });
    const [, remainingId] = getInspectionPhotoIds(phone, inspectionId);
    phone.disk.files.delete([...phone.disk.files.keys()][0]);
    phone.setAirplaneMode(false);
    await clock.advanceTime(HOUR_MS);
    expect(phone.getSync().getPendingRecords()).toMatchObject([
      { state: 'refused', canOmitPhotos: true },
    ]);

    expect(phone.getSync().sendWithoutFailedPhotos(inspectionId)).toEqual({ ok: true });
    await clock.waitUntilIdle();
    expect(server.records.inspections.get(inspectionId).results[0].photoIds).toEqual([remainingId]);
  });
});

describe('discarding', () => {
  test('discards only a refused record, with its photos', async () => {
    const { phone, clock, server, target } = await createPhoneFixture();
    server.switches.refusalCode = 'service_unavailable';
    const inspectionId = await submitInspection(phone, target, { photoCount: 1 });
    await clock.waitUntilIdle();
    expect(phone.getSync().discardRecord(inspectionId)).toEqual({
      ok: false,
      errorCode: 'not_allowed',
    });

    server.switches.refusalCode = 'forbidden';
    await phone.getSync().syncNow();
    expect(phone.getSync().discardRecord(inspectionId)).toEqual({ ok: true });
    expect(phone.getInspections().recentInspections).toEqual([]);
    expect(phone.disk.files.size).toBe(0);
  });

  test("blocks an order's later writes behind a refused one, and keeps them when it is discarded", async () => {
    const fixture = await createPhoneFixture();
    const { phone, clock, server } = fixture;
    const orderId = createWorkOrder(phone, fixture);
    phone.getWorkOrders().editWorkOrder(orderId, { assigneeId: crypto.randomUUID() });
    phone.getWorkOrders().addNote(orderId, 'Key at reception');
    createWorkOrder(phone, fixture);
    await clock.waitUntilIdle();
    expect(server.records.workOrders.size).toBe(2);
    expect(server.records.workOrders.get(orderId).events).toHaveLength(1);
    expect(phone.getSync()).toMatchObject({ pendingCount: 1, flaggedCount: 1 });

    phone.getSync().discardRecord(orderId);
    await clock.waitUntilIdle();
    expect(server.records.workOrders.get(orderId).events[1].text).toBe('Key at reception');
  });
});

describe('pulling', () => {
  test('pulls every minute in the foreground only', async () => {
    const { phone, clock, countRequests } = await createPhoneFixture();
    const initialCount = countRequests('GET /sync/changes');
    await clock.advanceTime(3 * MINUTE_MS);
    phone.isForeground.setValue(false);
    await clock.advanceTime(HOUR_MS);
    expect(countRequests('GET /sync/changes') - initialCount).toBe(3);
  });

  test('shows the e-mail status within seconds of an upload', async () => {
    const { phone, clock, server, target } = await createPhoneFixture();
    const inspectionId = await submitInspection(phone, target);
    await clock.advanceTime(2000);
    server.finishDeliveries('sent');
    await clock.advanceTime(2000);
    expect(phone.getInspections().getInspection(inspectionId)).toMatchObject({
      emailStatus: 'sent',
      recipients: [{ email: 'client@example.org', status: 'sent' }],
    });
  });

  test('uploads new work between pages of history', async () => {
    const { phone, clock, server, target, user } = await createPhoneFixture({ pageSize: 2 });
    await submitInspections(phone, target, 20);
    await clock.waitUntilIdle();
    await phone.getSession().signOut();
    injectFault(phone, /changes/, (request, forward) =>
      clock.waitForDelay(1000).then(() => forward(request)),
    );
    await phone.getSession().signIn(user);
    await clock.advanceTime(1500);

    const inspectionId = await submitInspection(phone, target);
    await clock.advanceTime(1000);
    expect(server.records.inspections.has(inspectionId)).toBe(true);
    expect(phone.getSync()).toMatchObject({ isSyncing: true, lastSyncAt: null });
  });
});
