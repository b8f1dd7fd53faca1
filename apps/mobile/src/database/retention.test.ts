import { DAY_MS, getRecentDateRange } from '@tallywalk/core';
import { expect, test } from 'vitest';
import {
  createPhoneFixture,
  createSkewedClock,
  createWorkOrder,
  submitInspection,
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
    const { allWorkOrders } = phone.getWorkOrders();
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
