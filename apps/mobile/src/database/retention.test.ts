import { DAY_MS, getRecentDateRange } from '@tallywalk/core';
import { expect, test } from 'vitest';
import {
  createPhoneFixture,
  createSkewedClock,
  createWorkOrder,
  fillDraft,
  getInspectionPhotoIds,
  signInPhone,
  submitInspection,
  submitInspections,
} from '../../../../test/support/phoneFixtures';

test('deletes sent work after 30 days and cancelled orders after 90, but never unsent work', async () => {
  const fixture = await createPhoneFixture();
  const { phone, clock, server, target, openPhone } = fixture;
  phone.isForeground.setValue(false);
  async function restartAfter(dayCount) {
    await clock.advanceTime(dayCount * DAY_MS);
    const otherPhone = await openPhone(server.putUser());
    await submitInspection(otherPhone, target);
    await clock.waitUntilIdle();
    otherPhone.killApp();
    await phone.getSync().syncNow();
    await phone.launchApp();
    const allWorkOrders = phone.getWorkOrders().getOrderList('allWorkOrders');
    return { fileCount: phone.disk.files.size, orderCount: allWorkOrders.length };
  }
  server.switches.refusalCode = 'forbidden';
  await submitInspection(phone, target, { photoCount: 1 });
  await clock.waitUntilIdle();
  server.switches.refusalCode = null;
  await submitInspection(phone, target, { photoCount: 1 });
  phone.getWorkOrders().changeStatus(createWorkOrder(phone, fixture), 'cancelled');

  expect(await restartAfter(29)).toEqual({ fileCount: 2, orderCount: 1 });
  expect(await restartAfter(2)).toEqual({ fileCount: 1, orderCount: 1 });
  expect(await restartAfter(60)).toEqual({ fileCount: 1, orderCount: 0 });
  expect([phone.getSync().pendingCount, phone.getSync().getHistory()]).toEqual([1, []]);
});

test.each([
  [0, 365],
  [-365, 0],
])(
  "keeps sent work when the clock's error goes from %i to %i days",
  async (firstDayCount, secondDayCount) => {
    const { clock, user, target, openPhone } = await createPhoneFixture();
    const skewedClock = createSkewedClock(clock, firstDayCount * DAY_MS);
    const phone = await openPhone(user, { clock: skewedClock });
    await submitInspection(phone, target);
    await clock.waitUntilIdle();
    skewedClock.offsetMs = secondDayCount * DAY_MS;
    await phone.launchApp();
    expect(phone.getSync().getHistory()).toHaveLength(1);
  },
);

test('rebuilds the cache whichever of its records is damaged', async () => {
  const { phone, clock, server, target, openPhone } = await createPhoneFixture();
  const inspectionId = await submitInspection(await openPhone(server.putUser()), target);
  await clock.waitUntilIdle();
  await phone.getSync().syncNow();
  const filter = { ...getRecentDateRange(7, clock.getTimeMs(), 'UTC'), templateId: null };
  const readScreens = () => [
    phone.getReports().getReport(filter),
    phone.getInspections().getInspection(inspectionId),
    phone.getInspections().getLastInspection(target.areaId),
    phone.getSetup().templateById,
    phone.getSetup().userById,
  ];
  const expectedScreens = readScreens();

  for (const key of [...phone.getStoredValues('cache').keys()]) {
    phone.getStoredValues('cache').set(key, '{"damaged');
    await phone.launchApp();
    readScreens();
    await phone.getSync().syncNow();
    expect(readScreens(), key).toEqual(expectedScreens);
  }
});

test('keeps the newest 500 MB of sent photos, and every photo of unsent work', async () => {
  const fixture = await createPhoneFixture();
  const { phone, server, target } = fixture;
  const getPhotoId = (inspectionId) => getInspectionPhotoIds(phone, inspectionId)[0];
  const hasFile = (photoId) => [...phone.disk.files.keys()].some((path) => path.includes(photoId));
  server.switches.refusalCode = 'forbidden';
  const unsentId = getPhotoId(await submitInspection(phone, target, { photoCount: 1 }));
  await phone.getSync().syncNow();
  server.switches.refusalCode = null;
  const sentIds = (await submitInspections(phone, target, 5, { photoCount: 1 })).map(getPhotoId);
  await phone.getSync().syncNow();
  const values = { photoIds: [sentIds[0]] };
  phone.getFormDrafts().saveFormDraft({ kind: 'create', workOrderId: crypto.randomUUID(), values });
  for (const path of phone.disk.files.keys()) phone.disk.files.set(path, { length: 250_000_000 });

  await phone.launchApp();
  await phone.getSync().syncNow();
  expect(hasFile(unsentId)).toBe(true);
  expect(sentIds.map(hasFile)).toEqual([true, false, false, true, true]);
  expect(await phone.getPhotos().loadPhotoUri(sentIds[1], 'full')).toMatchObject({ ok: true });
});

test('keeps an unsent photo for 30 days after both replicas lose its draft', async () => {
  const { phone, clock, target, user } = await createPhoneFixture();
  phone.isForeground.setValue(false);
  await fillDraft(phone, target, { photoCount: 1 });
  for (const { values } of phone.getWorkReplicas()) values.clear();
  await phone.launchApp();
  await signInPhone(phone, user);
  async function countFilesAfter(dayCount) {
    await clock.advanceTime(dayCount * DAY_MS);
    await submitInspection(phone, target);
    await phone.getSync().syncNow();
    await phone.launchApp();
    return phone.disk.files.size;
  }

  expect([await countFilesAfter(29), await countFilesAfter(2)]).toEqual([1, 0]);
});
