import { getRecentDateRange } from '@tallywalk/core';
import map from 'lodash/map.js';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { resetSyncEpochs } from '../../apps/server/src/features/sync/resetSyncEpochs';
import { createBackup } from '../support/databaseBackup';
import { createFakeClock } from '../support/fakeClock';
import { readDiskText } from '../support/memoryStorage';
import {
  createWorkOrder,
  fillDraft,
  getInspectionPhotoIds,
  getTarget,
  injectFault,
  signInPhone,
  submitInspection,
} from '../support/phoneFixtures';
import { createPhoneScenario } from '../support/phoneScenario';
import { throwNetworkError } from '../support/phoneTransport';
import { createTestPhone } from '../support/testPhone';
import { createTestServer } from '../support/testServer';

const MARKER = 'zqxmarker';

const clock = createFakeClock();
let server;
let scenario;
let org;

beforeAll(async () => {
  server = await createTestServer({ clock });
});
afterAll(() => server.close());
beforeEach(async () => {
  scenario = await createPhoneScenario(server);
  ({ org } = scenario);
});

async function openPhoneAs(role, siteIds) {
  const user = await org.createUser({ role, siteIds });
  return { user, phone: await scenario.openPhone(user) };
}

const getRecord = async (path) => (await scenario.sendRequest(org.admin, 'GET', path)).body;

function listReportedIds(phone) {
  const range = getRecentDateRange(7, clock.getTimeMs(), 'UTC');
  return map(phone.getReports().getReport({ ...range, templateId: null }).inspections, 'id');
}

async function createMarkedSite() {
  const rule = await org.createEscalationRule({ name: MARKER });
  const site = await org.createSite({
    name: MARKER,
    clientName: MARKER,
    recipientEmails: [`${MARKER}@example.org`],
    escalationRuleId: rule.id,
  });
  const area = await org.createArea({
    siteId: site.id,
    name: MARKER,
    code: MARKER,
    groupName: MARKER,
  });
  return { site, area, target: getTarget({ ...org, area }) };
}

/** Sends an inspection and an order from its first item, each with the marker and a photo. */
async function sendMarkedWork(phone, target, assignee = scenario.assignee) {
  const itemId = org.template.items[0].id;
  const inspectionId = await fillDraft(phone, target, { ratings: [1, 5], photoCount: 1 });
  phone.getDrafts().setNote(inspectionId, itemId, MARKER);
  const { photoId } = await phone.getPhotos().capturePhoto();
  const { siteId, areaId } = target;
  const fields = {
    areaId,
    inspectionId,
    itemId,
    title: MARKER,
    description: MARKER,
    photoIds: [photoId],
  };
  const orderId = createWorkOrder(phone, { site: { id: siteId }, assignee }, fields);
  phone.getWorkOrders().addNote(orderId, MARKER, []);
  phone.getDrafts().submitDraft(inspectionId);
  await scenario.syncPhone(phone);
  return {
    inspectionId,
    orderId,
    photoIds: [photoId, ...getInspectionPhotoIds(phone, inspectionId)],
  };
}

describe('a change of sites', () => {
  it.each([
    ['signed in', false],
    ['signed out', true],
  ])('leaves nothing of a lost site on a phone that was %s', async (_name, signsOut) => {
    const { site, target } = await createMarkedSite();
    const colleague = await scenario.openPhone(scenario.creator);
    const { orderId, photoIds } = await sendMarkedWork(colleague, target);
    const gainedId = await submitInspection(colleague, scenario.target);
    await scenario.syncPhone(colleague);

    const { user, phone } = await openPhoneAs('supervisor', [site.id]);
    for (const photoId of photoIds) await phone.getPhotos().loadPhotoUri(photoId, 'full');
    await submitInspection(phone, target, { photoCount: 1 });
    phone
      .getWorkOrders()
      .addNote(orderId, MARKER, [(await phone.getPhotos().capturePhoto()).photoId]);
    await scenario.syncPhone(phone);
    expect(readDiskText(phone.disk)).toContain(MARKER);
    expect(phone.disk.files.size).toBe(4);

    let uploadCount = 0;
    injectFault(phone, /^PUT /, (request, forward) => (uploadCount++, forward(request)));
    if (signsOut) await phone.getSession().signOut();
    await scenario.updateUser(user, { siteIds: [scenario.site.id] });
    await (signsOut ? signInPhone(phone, user) : scenario.syncPhone(phone));
    expect(readDiskText(phone.disk)).not.toMatch(new RegExp(`${MARKER}|${site.id}`));
    expect([phone.disk.files.size, uploadCount]).toEqual([0, 0]);
    expect(listReportedIds(phone)).toEqual([gainedId]);
  });

  it.each(['inspector', 'assignee', 'supervisor'])(
    'gives a phone of the role %s nothing of a site that it never had',
    async (role) => {
      const { user, phone } = await openPhoneAs(role, [scenario.site.id]);
      const { site, target } = await createMarkedSite();
      await sendMarkedWork((await openPhoneAs('inspector', [site.id])).phone, target);
      await scenario.syncPhone(phone);
      for (const { disk } of [phone, await scenario.openPhone(user)]) {
        expect(readDiskText(disk)).not.toMatch(new RegExp(`${MARKER}|${site.id}`));
      }
    },
  );

  it('leaves no gap and no surplus when it is undone between two pulls', async () => {
    const { site, target } = await createMarkedSite();
    const colleague = await scenario.openPhone(scenario.creator);
    const keptOrder = await scenario.createOrder();
    const movedOrder = await scenario.createOrder();
    const { user, phone } = await openPhoneAs('supervisor', [scenario.site.id]);
    const removeFault = injectFault(phone, /sync\/changes/, throwNetworkError);

    await scenario.updateUser(user, { siteIds: [site.id] });
    await sendMarkedWork(colleague, target);
    await scenario.editOrder(org.admin, movedOrder, {
      title: MARKER,
      siteId: site.id,
      areaId: null,
    });
    const newOrder = await scenario.createOrder();
    // The replies to these uploads follow the other access: `keptOrder` is withheld, and `movedOrder` is not.
    for (const { id } of [keptOrder, movedOrder]) phone.getWorkOrders().addNote(id, 'Seen', []);
    const inspectionIds = [];
    for (const device of [colleague, phone]) {
      inspectionIds.push(await submitInspection(device, scenario.target));
      await scenario.syncPhone(device);
    }
    expect(phone.getWorkOrders().workOrderById.get(movedOrder.id).title).toBe(MARKER);

    await scenario.updateUser(user, { siteIds: [scenario.site.id] });
    removeFault();
    await scenario.syncPhone(phone);
    const { getOrderList, workOrderById } = phone.getWorkOrders();
    expect(listReportedIds(phone).sort()).toEqual(inspectionIds.sort());
    expect(map(getOrderList('allWorkOrders'), 'id').sort()).toEqual(
      [keptOrder.id, newOrder.id].sort(),
    );
    expect(map(workOrderById.get(keptOrder.id).events, 'text')).toContain('Seen');
    expect(readDiskText(phone.disk)).not.toMatch(new RegExp(`${MARKER}|${site.id}`));
  });

  it('sends an inspection by itself once access that a restore undid is given again', async () => {
    const { user, phone } = await openPhoneAs('inspector', []);
    const restoreBackup = await createBackup(server);
    async function grantSite() {
      await scenario.updateUser(user, { siteIds: [scenario.site.id] });
      await scenario.syncPhone(phone);
    }
    await grantSite();
    const id = await submitInspection(phone, scenario.target);
    await scenario.syncPhone(phone);
    await restoreBackup();
    await resetSyncEpochs(server);
    await scenario.syncPhone(phone);
    expect(phone.getSync().pendingCount).toBe(1);

    await grantSite();
    expect(phone.getSync().pendingCount).toBe(0);
    expect(await getRecord(`/inspections/${id}`)).toMatchObject({ scorePercent: 80 });
  });

  it('deletes a photo whose download was in flight', async () => {
    const { photoIds } = await sendMarkedWork(await scenario.openPhone(org.admin), scenario.target);
    const { user, phone } = await openPhoneAs('inspector', [scenario.site.id]);
    const removeFault = injectFault(phone, /^GET .*photos/, async (request, forward) => {
      removeFault();
      const response = await forward(request);
      await scenario.updateUser(user, { siteIds: [] });
      await phone.getSync().syncNow();
      return response;
    });
    expect((await phone.getPhotos().loadPhotoUri(photoIds[1], 'full')).ok).toBe(false);
    expect(phone.disk.files.size).toBe(0);
  });

  it('keeps readable orders while the pull is interrupted, and drops one reassigned meanwhile', async () => {
    const { user, phone } = await openPhoneAs('assignee', []);
    const kept = await scenario.createOrder({ assigneeId: user.id });
    const reassigned = await scenario.createOrder({ assigneeId: user.id });
    await scenario.syncPhone(phone);
    await scenario.editOrder(org.admin, reassigned, { assigneeId: scenario.assignee.id });
    await scenario.updateUser(user, { siteIds: [org.site.id] });
    let pullCount = 0;
    const removeFault = injectFault(phone, /sync\/changes/, (request, forward) =>
      pullCount++ === 0 ? forward(request) : throwNetworkError(),
    );
    await scenario.syncPhone(phone);
    expect(phone.getSetup().currentUser.siteIds).toEqual([org.site.id]);
    expect(phone.getWorkOrders().workOrderById.has(kept.id)).toBe(true);

    removeFault();
    await scenario.syncPhone(phone);
    expect(map(phone.getWorkOrders().getOrderList('allWorkOrders'), 'id')).toEqual([kept.id]);
  });
});

describe('work at a lost site', () => {
  it('is sent from the queue, and takes effect', async () => {
    const order = await scenario.createOrder();
    const { user, phone } = await openPhoneAs('supervisor', [scenario.site.id]);
    phone.setAirplaneMode(true);
    await scenario.updateUser(user, { siteIds: [] });
    const inspectionId = await submitInspection(phone, scenario.target, { photoCount: 1 });
    const ownOrderId = createWorkOrder(phone, scenario);
    phone.getWorkOrders().changeStatus(order.id, 'cancelled');

    await scenario.syncPhone(phone);
    expect((await getRecord(`/inspections/${inspectionId}`)).results[0].photoIds).toHaveLength(1);
    expect((await scenario.getOrder(order)).status).toBe('cancelled');
    expect(phone.getSync().pendingCount).toBe(0);
    const { getOrderList, writeConflicts } = phone.getWorkOrders();
    expect(getOrderList('allWorkOrders')).toMatchObject([{ id: ownOrderId }]);
    expect(writeConflicts).toEqual([]);
    expect(readDiskText(phone.disk)).not.toMatch(new RegExp(`${inspectionId}|${order.id}`));
  });

  it('keeps its names as a draft, also over a sign-out, until it is submitted', async () => {
    const { site, area, target } = await createMarkedSite();
    const { user, phone } = await openPhoneAs('inspector', [site.id]);
    const draftId = await fillDraft(phone, target, { photoCount: 1 });
    await phone.getSession().signOut();
    await scenario.updateUser(user, { siteIds: [] });
    await signInPhone(phone, user);

    const { siteById, areaById, searchWorkOrderSites } = phone.getSetup();
    expect(siteById.get(site.id)).toMatchObject({
      name: MARKER,
      clientName: null,
      recipientEmails: [],
    });
    expect(areaById.get(area.id).name).toBe(MARKER);
    expect(searchWorkOrderSites('')).toEqual([]);
    expect(phone.getDrafts().startDraft(target)).toMatchObject({ ok: true, draftId });

    phone.getDrafts().submitDraft(draftId);
    await scenario.syncPhone(phone);
    expect((await getRecord(`/inspections/${draftId}`)).id).toBe(draftId);
    expect(readDiskText(phone.disk)).not.toContain(MARKER);
  });
});

describe('an assignee with no sites', () => {
  it("holds an order's site, area, item and photos only until it is reassigned", async () => {
    const { user, phone } = await openPhoneAs('assignee', []);
    const { site, target } = await createMarkedSite();
    const colleague = await scenario.openPhone(scenario.creator);
    const { orderId } = await sendMarkedWork(colleague, target, user);
    await scenario.syncPhone(phone);
    phone.getWorkOrders().changeStatus(orderId, 'in_progress');
    await scenario.syncPhone(phone);
    const { searchSites, searchWorkOrderSites } = phone.getSetup();
    expect([searchSites(''), map(searchWorkOrderSites(''), 'id')]).toEqual([[], [site.id]]);
    expect(phone.getWorkOrders().getOrderList('allWorkOrders')[0].sourceItem.results).toMatchObject(
      [{ rating: 1, note: MARKER }],
    );
    expect([phone.disk.files.size, listReportedIds(phone)]).toEqual([2, []]);

    const order = await scenario.getOrder({ id: orderId });
    await scenario.editOrder(org.admin, order, { assigneeId: scenario.assignee.id });
    await scenario.syncPhone(phone);
    expect(readDiskText(phone.disk)).not.toContain(MARKER);
    expect(phone.disk.files.size).toBe(0);
  });

  it('reports a fault where they had an order, and learns that their start had no effect', async () => {
    const { user, phone } = await openPhoneAs('assignee', []);
    const order = await scenario.createOrder({ assigneeId: user.id });
    await scenario.syncPhone(phone);
    phone.setAirplaneMode(true);
    await clock.advanceTime(1000);
    await scenario.editOrder(org.admin, order, { assigneeId: scenario.assignee.id });
    await clock.advanceTime(1000);
    phone.getWorkOrders().changeStatus(order.id, 'in_progress');
    const faultId = createWorkOrder(phone, scenario, { areaId: scenario.area.id });

    await scenario.syncPhone(phone);
    expect((await scenario.getOrder({ id: faultId })).createdById).toBe(user.id);
    expect(phone.getWorkOrders().writeConflicts).toMatchObject([{ workOrderId: order.id }]);
    phone.getWorkOrders().dismissWriteConflict(order.id);
    await scenario.syncPhone(phone);
    expect(readDiskText(phone.disk)).not.toContain(order.id);
  });

  it("sends a note again after a restore, once the order's creation has arrived again", async () => {
    const { user, phone } = await openPhoneAs('assignee', []);
    const colleague = await scenario.openPhone(scenario.creator);
    const restoreBackup = await createBackup(server);
    const orderId = createWorkOrder(colleague, { site: scenario.site, assignee: user });
    for (const device of [colleague, phone]) await scenario.syncPhone(device);
    phone.getWorkOrders().addNote(orderId, 'Part ordered', []);
    await scenario.syncPhone(phone);

    await restoreBackup();
    await resetSyncEpochs(server);
    for (const device of [phone, colleague, phone]) await scenario.syncPhone(device);
    expect(map((await scenario.getOrder({ id: orderId })).events, 'text')).toContain(
      'Part ordered',
    );
    expect(phone.getSync().pendingCount).toBe(0);
  });
});

describe('a client', () => {
  const signedOutState = { phase: 'signed_out', signOutReason: 'console_only' };

  it('is told to use the console, and nothing is stored', async () => {
    const client = await org.createUser({ role: 'client', siteIds: [org.site.id] });
    const phone = createTestPhone({ clock, serverUrl: server.url });
    await phone.launchApp();
    expect(await phone.getSession().signIn(client)).toEqual({
      ok: false,
      errorCode: 'console_only',
    });
    expect(phone.getSession()).toMatchObject(signedOutState);
    expect([phone.disk.stores.size, phone.disk.secrets.size]).toEqual([0, 0]);
  });

  it.each([
    ['signed in', false],
    ['signed out', true],
  ])('who was staff and %s sends their queue, and is then signed out', async (_name, signsOut) => {
    const { user, phone } = await openPhoneAs('inspector', [scenario.site.id]);
    phone.setAirplaneMode(true);
    const inspectionId = await submitInspection(phone, scenario.target, { photoCount: 1 });
    if (signsOut) await phone.getSession().signOut();
    await scenario.updateUser(user, { role: 'client' });
    phone.setAirplaneMode(false);
    if (signsOut) await phone.getSession().signIn(user);
    await clock.waitUntilIdle();

    expect((await getRecord(`/inspections/${inspectionId}`)).id).toBe(inspectionId);
    expect(phone.getSession()).toMatchObject(signedOutState);
    expect(readDiskText(phone.disk)).not.toContain(inspectionId);
  });
});
