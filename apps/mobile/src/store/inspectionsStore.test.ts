import { getRecentDateRange, MINUTE_MS } from '@tallywalk/core';
import { expect, test } from 'vitest';
import { readDocument } from '../../../../test/support/memoryStorage';
import {
  createPhoneFixture,
  fillDraft,
  getInspectionPhotoIds,
  injectFault,
  submitInspection,
} from '../../../../test/support/phoneFixtures';
import { createHtmlResponse } from '../../../../test/support/phoneTransport';
import { MAX_DOWNLOAD_COUNT } from '../database/downloadIndex';

function rewriteChanges(phone, getFields) {
  injectFault(phone, /changes/, async (request, forward) => {
    const page = JSON.parse((await forward(request)).body);
    return { status: 200, body: JSON.stringify({ ...page, ...getFields(page) }) };
  });
}

test('searches areas by any words of the name or code, in walking order', async () => {
  const { phone, server, site } = await createPhoneFixture();
  for (const name of ['Room 10', 'room 2', 'Café room'])
    server.putArea({ siteId: site.id, name, code: `B.${name.length}` });
  server.putArea({ siteId: site.id, name: 'Room 3', archived: true });
  server.putArea({ siteId: server.putSite().id, name: 'Room 4' });
  await phone.getSync().syncNow();
  const searchNames = (query) =>
    phone
      .getSetup()
      .searchAreas(site.id, query)
      .map((area) => area.name);
  expect(searchNames('ROOM')).toEqual(['room 2', 'Room 10', 'Café room']);
  expect(searchNames(' room  cafe ')).toEqual(['Café room']);
  expect(searchNames('b.7')).toEqual(['Room 10']);
});

test("offers the user's recent choices on any of their phones, without archived ones", async () => {
  const { phone, clock, server, site, target, user, openPhone } = await createPhoneFixture();
  const otherTarget = {
    ...target,
    areaId: server.putArea({ siteId: site.id }).id,
    templateId: server.putTemplate().id,
  };
  for (const visitedTarget of [target, target, otherTarget]) {
    await submitInspection(phone, visitedTarget);
    await clock.advanceTime(MINUTE_MS);
  }
  for (const reader of [phone, await openPhone(user)]) {
    const inspections = reader.getInspections();
    expect(inspections.recentTargets).toEqual([otherTarget, target]);
    expect(inspections.getRecentAreaIds(site.id)).toEqual([otherTarget.areaId, target.areaId]);
    expect(inspections.getRecentTemplateIds(target.areaId)).toEqual([
      target.templateId,
      otherTarget.templateId,
    ]);
  }
  expect((await openPhone(server.putUser())).getInspections().recentTargets).toEqual([]);

  server.putTemplate({ id: target.templateId, archived: true });
  await phone.getSync().syncNow();
  const { recentTargets, getRecentTemplateIds } = phone.getInspections();
  expect(recentTargets).toEqual([otherTarget]);
  expect(getRecentTemplateIds(target.areaId)).toEqual([otherTarget.templateId]);
});

test("shows an area's latest inspection, and loads its item results on first open", async () => {
  const { phone, clock, server, target, template, openPhone } = await createPhoneFixture();
  rewriteChanges(phone, (page) => ({
    inspections: page.inspections.map(({ results, ...summary }) => summary),
  }));
  const id = await submitInspection(await openPhone(server.putUser()), target, { ratings: [5, 1] });
  await clock.advanceTime(MINUTE_MS);
  expect(phone.getInspections().getLastInspection(target.areaId)).toMatchObject({
    id,
    scorePercent: 60,
  });
  expect(phone.getInspections().getInspection(id)).toBeNull();

  server.switches.isOffline = true;
  expect(await phone.getInspections().loadInspection(id)).toEqual({
    ok: false,
    errorCode: 'unreachable',
  });
  server.switches.isOffline = false;
  expect(await phone.getInspections().loadInspection(id)).toEqual({ ok: true });
  expect(phone.getInspections().getPreviousFailingItemIds(target.areaId, template.id)).toEqual(
    new Set([template.items[1].id]),
  );
});

test('reports synced and unsent inspections once each, and no draft', async () => {
  const { phone, clock, server, target } = await createPhoneFixture();
  // At 09:00 UTC it is still the previous day there.
  server.organisation.timeZone = 'Pacific/Honolulu';
  await submitInspection(phone, target, { ratings: [4, 3] });
  await submitInspection(phone, target, { ratings: [4, 4] });
  const range = getRecentDateRange(1, clock.getTimeMs(), 'Pacific/Honolulu');
  rewriteChanges(phone, () => ({ historyCompleteFrom: range.from }));
  await phone.getSync().syncNow();
  phone.setAirplaneMode(true);
  await submitInspection(phone, target, { ratings: [4, 5] });
  await fillDraft(phone, target, { ratings: [0] });

  const { getReport } = phone.getReports();
  expect(getReport({ ...range, templateId: null })).toMatchObject({
    report: { inspectionCount: 3, sites: [{ averageScore: 80 }] },
    coverage: { type: 'complete' },
  });
  expect(
    getReport({ ...range, from: '2026-01-01', templateId: crypto.randomUUID() }),
  ).toMatchObject({
    inspections: [],
    coverage: { type: 'truncated', completeFrom: range.from },
  });
});

test("downloads another user's photo once, into a bounded cache that sign-out clears", async () => {
  const { phone, clock, server, target, openPhone, countRequests } = await createPhoneFixture();
  const sender = await openPhone(server.putUser());
  const [photoId] = getInspectionPhotoIds(
    sender,
    await submitInspection(sender, target, { photoCount: 1 }),
  );
  await clock.waitUntilIdle();
  const { loadPhotoUri, getPhotoUri } = phone.getPhotos();
  const removeFault = injectFault(phone, /photos/, () => createHtmlResponse(200));
  expect(await loadPhotoUri(photoId, 'full')).toEqual({ ok: false, errorCode: 'unreachable' });
  removeFault();

  await Promise.all([loadPhotoUri(photoId, 'full'), loadPhotoUri(photoId, 'full')]);
  const { uri } = await loadPhotoUri(photoId, 'full');
  expect(readDocument(phone.disk, uri)).toEqual(sender.camera.lastImageBytes);
  expect(countRequests('GET /photos')).toBe(1);

  for (let index = 0; index < MAX_DOWNLOAD_COUNT; index++) {
    const copyId = crypto.randomUUID();
    server.records.photos.set(copyId, server.records.photos.get(photoId));
    await loadPhotoUri(copyId, 'thumbnail');
  }
  expect([phone.disk.files.size, getPhotoUri(photoId, 'full')]).toEqual([MAX_DOWNLOAD_COUNT, null]);
  await phone.getSession().signOut();
  expect(phone.disk.files.size).toBe(0);
});
