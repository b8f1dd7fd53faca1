import { getRecentDateRange, MINUTE_MS } from '@tallywalk/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createTestOrganisation } from '../support/factories';
import { createFakeClock } from '../support/fakeClock';
import {
  createWorkOrder,
  getTarget,
  injectFault,
  signInPhone,
  submitInspection,
  submitInspections,
} from '../support/phoneFixtures';
import { openPhone } from '../support/phoneScenario';
import {
  createErrorResponse,
  createHtmlResponse,
  throwNetworkError,
} from '../support/phoneTransport';
import { createTestServer } from '../support/testServer';

const clock = createFakeClock();
let server;
beforeAll(async () => {
  server = await createTestServer({ clock });
});
afterAll(() => server.close());

async function createFixture(role = 'inspector') {
  const organisation = await createTestOrganisation(server);
  const user = organisation[role];
  const phone = await openPhone(server, user);
  return { organisation, user, phone, target: getTarget(organisation) };
}

const refuseWrites = (phone) =>
  injectFault(phone, /^PUT/, () => createErrorResponse(422, 'unknown_reference'));

describe("a record's sync state", () => {
  const signOutEverywhere = ({ organisation, user }) =>
    server.request('POST', `/admin/users/${user.id}/sign-out`, { user: organisation.admin });

  test.each([
    ['airplane mode', 'waiting_for_signal', 'offline', ({ phone }) => phone.setAirplaneMode(true)],
    [
      'a server that is down',
      'waiting_for_server',
      'unreachable',
      ({ phone }) => injectFault(phone, /./, throwNetworkError),
    ],
    [
      "a proxy's 502",
      'waiting_for_server',
      'unreachable',
      ({ phone }) => injectFault(phone, /./, () => createHtmlResponse(502)),
    ],
    [
      'a 500 for the upload alone',
      'waiting_for_server',
      'online',
      ({ phone }) => injectFault(phone, /^PUT/, () => createHtmlResponse(500)),
    ],
    ['a revoked session', 'waiting_for_sign_in', 'online', signOutEverywhere],
    ['a 422', 'refused', 'online', ({ phone }) => refuseWrites(phone)],
  ])('after %s is %s', async (_, expectedState, expectedConnection, causeFault) => {
    const fixture = await createFixture();
    const { phone, target, organisation } = fixture;
    const sentId = await submitInspection(phone, target);
    await phone.getSync().syncNow();
    await causeFault(fixture);
    const recordIds = [await submitInspection(phone, target), createWorkOrder(phone, organisation)];
    await phone.getSync().syncNow();

    const { getRecordState, connection } = phone.getSync();
    expect([sentId, ...recordIds].map(getRecordState)).toEqual([
      'sent',
      expectedState,
      expectedState,
    ]);
    expect(connection).toBe(expectedConnection);
  });

  test.each([
    ['refused', ({ phone }) => refuseWrites(phone)],
    ['waiting_for_sign_in', signOutEverywhere],
  ])('stays %s when the signal is lost too', async (expectedState, causeFault) => {
    const fixture = await createFixture();
    const { phone, target } = fixture;
    await causeFault(fixture);
    const inspectionId = await submitInspection(phone, target);
    await phone.getSync().syncNow();
    phone.setAirplaneMode(true);
    expect(phone.getSync().getRecordState(inspectionId)).toBe(expectedState);
  });

  test('changes at once when the signal is lost during an outage', async () => {
    const { phone, target } = await createFixture();
    injectFault(phone, /./, throwNetworkError);
    const inspectionId = await submitInspection(phone, target);
    await phone.getSync().syncNow();
    phone.setAirplaneMode(true);
    expect(phone.getSync().getRecordState(inspectionId)).toBe('waiting_for_signal');
  });

  test('does not blame the server or the disk for an unexpected error', async () => {
    const { phone, target } = await createFixture();
    phone.setAirplaneMode(true);
    const inspectionId = await submitInspection(phone, target, { photoCount: 1 });
    phone.onWrite = (key) => {
      if (key.startsWith('photo/')) throw new TypeError('injected by the test');
    };
    phone.setAirplaneMode(false);
    await phone.getSync().syncNow();
    expect(phone.getSync().getPendingRecords()).toMatchObject([
      { state: 'waiting_for_retry', lastError: { kind: 'unexpected' } },
    ]);
    expect(phone.loggedErrors[0]).toEqual({ code: 'unexpected', error: expect.any(TypeError) });

    phone.onWrite = () => {};
    await clock.advanceTime(8 * MINUTE_MS);
    expect(phone.getSync().getRecordState(inspectionId)).toBe('sent');
  });
});

test('a failed download names a missing signal only when there is none', async () => {
  const { phone } = await createFixture();
  const loadInspection = () => phone.getInspections().loadInspection(crypto.randomUUID());
  injectFault(phone, /./, throwNetworkError);
  expect(await loadInspection()).toMatchObject({ errorCode: 'unreachable' });
  phone.setAirplaneMode(true);
  expect(await loadInspection()).toMatchObject({ errorCode: 'offline' });
});

describe('a refused work order change', () => {
  async function createOrderFixture() {
    const { phone, organisation, user } = await createFixture('supervisor');
    const orderId = createWorkOrder(phone, organisation);
    await phone.getSync().syncNow();
    const getServerOrder = async () =>
      (await server.request('GET', `/workorders/${orderId}`, { user })).body;
    return { phone, orderId, getServerOrder, workOrders: phone.getWorkOrders() };
  }

  test('is named with the later ones, and Discard deletes it alone', async () => {
    const { phone, orderId, workOrders, getServerOrder } = await createOrderFixture();
    const removeFault = refuseWrites(phone);
    workOrders.editWorkOrder(orderId, { priority: 'urgent' });
    workOrders.addNote(orderId, 'Part ordered');
    workOrders.changeStatus(orderId, 'in_progress');
    await phone.getSync().syncNow();
    expect(phone.getSync().getPendingChanges(orderId)).toMatchObject([
      { isCreation: false, editedFields: ['priority'] },
      { note: 'Part ordered' },
      { toStatus: 'in_progress' },
    ]);

    removeFault();
    phone.getSync().discardRecord(orderId);
    await phone.getSync().syncNow();
    expect(await getServerOrder()).toMatchObject({
      priority: 'normal',
      status: 'in_progress',
      events: [{ type: 'created' }, { text: 'Part ordered' }, { type: 'status' }],
    });
  });

  test.each([
    ['a note with text', true, (actions, id, photoIds) => actions.addNote(id, 'Leak', photoIds)],
    ['a note without text', false, (actions, id, photoIds) => actions.addNote(id, '', photoIds)],
    [
      'an edit of no field',
      false,
      (actions, id, photoIds) => actions.editWorkOrder(id, { photoIds }),
    ],
  ])('%s can be sent without its only photo: %s', async (_, isAllowed, saveChange) => {
    const { phone, orderId, workOrders, getServerOrder } = await createOrderFixture();
    injectFault(phone, /^POST .*photos/, () => createHtmlResponse(413));
    const { photoId } = await phone.getPhotos().capturePhoto();
    saveChange(workOrders, orderId, [photoId]);
    await phone.getSync().syncNow();
    expect(phone.getSync().getPendingRecords()).toMatchObject([
      { state: 'refused', canOmitPhotos: isAllowed },
    ]);

    expect(phone.getSync().sendWithoutFailedPhotos(orderId).ok).toBe(isAllowed);
    await phone.getSync().syncNow();
    expect((await getServerOrder()).events).toHaveLength(isAllowed ? 2 : 1);
  });
});

test('Home lists all of 22 pending inspections', async () => {
  const { phone, target } = await createFixture();
  phone.setAirplaneMode(true);
  await submitInspections(phone, target, 22);
  expect([phone.getSync().pendingCount, phone.getInspections().recentInspections.length]).toEqual([
    22, 22,
  ]);
});

test('claims no complete day of history until it has downloaded', async () => {
  const { phone, target, organisation } = await createFixture();
  const range = getRecentDateRange(7, clock.getTimeMs(), phone.getSetup().organisation.timeZone);
  const getReport = () => phone.getReports().getReport({ ...range, templateId: null });
  await submitInspection(phone, target);
  await phone.getSync().syncNow();
  await phone.getSession().signOut();
  const removeFault = injectFault(phone, /sync\/changes/, throwNetworkError);
  await signInPhone(phone, organisation.supervisor);
  const expectedCoverage = { type: 'downloading', completeFrom: null };
  expect(phone.getReports().historyCoverage).toEqual(expectedCoverage);
  expect(getReport()).toMatchObject({ inspections: [], coverage: expectedCoverage });
  expect(phone.getSync().isDownloadComplete).toBe(false);

  removeFault();
  await phone.getSync().syncNow();
  expect(getReport()).toMatchObject({
    report: { inspectionCount: 1 },
    coverage: { type: 'complete' },
  });
  expect(phone.getSync().isDownloadComplete).toBe(true);
});
