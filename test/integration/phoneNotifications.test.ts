import { DAY_MS, HOUR_MS, MINUTE_MS, parseAppLink } from '@tallywalk/core';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { getTimestamp } from '../../apps/server/src/clock';
import { createFakeClock } from '../support/fakeClock';
import {
  createSkewedClock,
  getTarget,
  injectFault,
  signInPhone,
  submitInspection,
} from '../support/phoneFixtures';
import { openPhone } from '../support/phoneScenario';
import { createErrorResponse, throwNetworkError } from '../support/phoneTransport';
import { createTestServer } from '../support/testServer';
import { createWorkOrderScenario } from '../support/workOrderScenario';

const clock = createFakeClock();
let server;
beforeAll(async () => {
  server = await createTestServer({ clock });
});
afterAll(() => server.close());

async function createFixture(personName: string, phoneClock = clock) {
  const scenario = await createWorkOrderScenario(server);
  const createOrder = (title, dueInMs, fields = {}) =>
    scenario.createOrder({ title, dueAt: getTimestamp(clock, dueInMs), ...fields });
  await createOrder('From before the sign-in', 30 * DAY_MS);
  const phone = await openPhone(server, scenario[personName], phoneClock);
  await clock.waitUntilIdle();

  async function takeTitlesAfter(durationMs: number) {
    await clock.advanceTime(durationMs);
    return phone.notifications.takeShown().map(({ title }) => title);
  }
  return { scenario, phone, createOrder, takeTitlesAfter, target: getTarget(scenario.org) };
}

test('reminds of work unsent for an hour, until a background run in a new process sends it', async () => {
  const { phone, scenario, target } = await createFixture('creator');
  phone.setAirplaneMode(true);
  const id = await submitInspection(phone, target, { photoCount: 1 });
  await clock.advanceTime(59 * MINUTE_MS);
  expect(phone.notifications.getShown()).toEqual([]);

  phone.killApp();
  await clock.advanceTime(MINUTE_MS);
  const [reminder] = phone.notifications.getShown();
  expect(reminder.title).toBe('Your work has not been sent');
  expect(parseAppLink(reminder.url).target).toEqual({ route: 'inspection', id });

  phone.setAirplaneMode(false);
  await phone.wakeApp();
  expect((await scenario.sendRequest(scenario.admin, 'GET', `/inspections/${id}`)).status).toBe(
    200,
  );
  expect([phone.notifications.getCount(), phone.loggedErrors]).toEqual([0, []]);
});

test('plans once for all the changes made while the system answers an earlier call', async () => {
  const { phone, target } = await createFixture('creator');
  phone.setAirplaneMode(true);
  let answerPermission;
  const permission = new Promise((resolve) => (answerPermission = resolve));
  const getPermission = vi.spyOn(phone.notifications, 'getPermission').mockReturnValue(permission);
  for (let index = 0; index < 20; index++) await submitInspection(phone, target);
  answerPermission('granted');
  await clock.waitUntilIdle();
  expect(getPermission).toHaveBeenCalledTimes(2);

  await clock.advanceTime(HOUR_MS);
  expect(phone.notifications.getShown()).toMatchObject([{ body: expect.stringContaining('19') }]);
});

/** Queues three inspections offline, and dismisses the reminder of the first. */
async function createBacklogFixture() {
  const fixture = await createFixture('creator');
  const { phone, target, takeTitlesAfter } = fixture;
  phone.setAirplaneMode(true);
  for (let index = 0; index < 3; index++) await submitInspection(phone, target);
  phone.killApp();
  expect(await takeTitlesAfter(2 * HOUR_MS)).toEqual(['Your work has not been sent']);
  phone.setAirplaneMode(false);
  return fixture;
}

test('shows no reminder for work that a slow background run is sending', async () => {
  const { phone, takeTitlesAfter } = await createBacklogFixture();
  const shown = [];
  phone.interceptRequest = async (request, forward) => {
    await clock.waitForDelay(1000);
    shown.push(...phone.notifications.takeShown());
    return forward(request);
  };

  await Promise.all([phone.wakeApp(), clock.advanceTime(MINUTE_MS)]);

  expect([shown, await takeTitlesAfter(2 * HOUR_MS)]).toEqual([[], []]);
});

test('reminds again when the open app sends only a part of the work', async () => {
  const { phone, takeTitlesAfter } = await createBacklogFixture();
  let uploadCount = 0;
  phone.interceptRequest = (request, forward) => {
    if (request.method === 'PUT' && request.url.includes('/inspections/')) uploadCount++;
    return uploadCount > 2 ? throwNetworkError() : forward(request);
  };

  await phone.launchApp();
  expect(await takeTitlesAfter(MINUTE_MS)).toEqual([]);
  phone.killApp();

  expect(await takeTitlesAfter(HOUR_MS)).toEqual(['Your work has not been sent']);
  await phone.wakeApp();
  expect(await takeTitlesAfter(HOUR_MS)).toEqual([]);
});

test('drops the reminder of sent work while the cache is being rebuilt', async () => {
  const { phone, target, takeTitlesAfter } = await createFixture('creator');
  let pullCount = 0;
  phone.interceptRequest = (request, forward) => {
    if (!request.url.includes('/sync/changes')) return forward(request);
    return pullCount++ === 0 ? createErrorResponse(410, 'cursor_expired') : throwNetworkError();
  };
  await phone.getSync().syncNow();
  expect(phone.getSync().isDownloadComplete).toBe(false);

  await submitInspection(phone, target);
  await clock.advanceTime(MINUTE_MS);
  phone.killApp();

  expect(await takeTitlesAfter(2 * HOUR_MS)).toEqual([]);
});

test('says at once when a background run is refused', async () => {
  const { phone, target, takeTitlesAfter } = await createFixture('creator');
  injectFault(phone, /^PUT/, () => createErrorResponse(422, 'unknown_reference'));
  await submitInspection(phone, target);
  await phone.wakeApp();
  expect(await takeTitlesAfter(0)).toEqual(['Your work needs attention']);
});

test('reminds of a refusal that happened while the app was open', async () => {
  const { phone, target, takeTitlesAfter } = await createFixture('creator');
  injectFault(phone, /^PUT/, () => createErrorResponse(422, 'unknown_reference'));
  await submitInspection(phone, target);
  expect(await takeTitlesAfter(0)).toEqual([]);
  phone.killApp();
  expect(await takeTitlesAfter(HOUR_MS)).toEqual(['Your work needs attention']);
});

test('announces a job from a background pull once, without its text, and again before it is due', async () => {
  const fixture = await createFixture('assignee', createSkewedClock(clock, 5 * HOUR_MS));
  const { phone, scenario, createOrder, takeTitlesAfter } = fixture;
  await createOrder('Seen on the screen', 30 * DAY_MS);
  await phone.getSync().syncNow();
  await clock.waitUntilIdle();
  phone.killApp();
  await createOrder("Omar's", 3 * HOUR_MS, { assigneeId: scenario.otherAssignee.id });
  const { id, number } = await createOrder('Leak', 3 * HOUR_MS, {
    description: 'The door code is Zebra',
  });
  await phone.wakeApp();
  const [notification] = phone.notifications.getShown();
  expect(parseAppLink(notification.url).target).toEqual({ route: 'workOrder', id });
  expect(JSON.stringify(notification)).not.toContain('Zebra');
  expect(notification.body).toContain(`#${number} · Staff kitchen · Harbour Office\nDue `);
  expect(await takeTitlesAfter(0)).toEqual(['Assigned to you: Leak']);

  phone.killApp();
  await phone.wakeApp();
  expect(await takeTitlesAfter(119 * MINUTE_MS)).toEqual([]);
  expect(await takeTitlesAfter(MINUTE_MS)).toEqual(['Due soon: Leak']);
  await createOrder('Flood', 10 * MINUTE_MS);
  await phone.wakeApp();
  expect(await takeTitlesAfter(0)).toEqual(['Assigned to you: Flood']);
});

test('moves a reminder with its due time, and drops it with a reassignment', async () => {
  const { phone, scenario, createOrder, takeTitlesAfter } = await createFixture('assignee');
  const { supervisor, otherAssignee, editOrder } = scenario;
  const movedOrder = await createOrder('Moved', 2 * HOUR_MS);
  const reassignedOrder = await createOrder('Reassigned', 2 * HOUR_MS);
  await phone.getSync().syncNow();
  await editOrder(supervisor, movedOrder, { dueAt: getTimestamp(clock, 5 * HOUR_MS) });
  await editOrder(supervisor, reassignedOrder, { assigneeId: otherAssignee.id });
  await phone.wakeApp();

  expect(await takeTitlesAfter(3 * HOUR_MS)).toEqual([]);
  expect(await takeTitlesAfter(HOUR_MS)).toEqual(['Due soon: Moved']);
});

test('schedules what is ahead once the permission is granted, and nothing that has passed', async () => {
  const { phone, createOrder, takeTitlesAfter } = await createFixture('assignee');
  phone.notifications.permission = 'requestable';
  await createOrder('Leak', 2 * HOUR_MS);
  await phone.wakeApp();
  await phone.getNotifications().requestPermission();

  expect([await takeTitlesAfter(HOUR_MS), phone.loggedErrors]).toEqual([['Due soon: Leak'], []]);
});

test("ends a user's notifications with their session, and the background task at sign-out", async () => {
  const { phone, scenario } = await createFixture('assignee');
  const getState = () => [phone.notifications.getCount(), phone.isBackgroundTaskEnabled];
  await signInPhone(phone, scenario.otherAssignee);
  expect(getState()).toEqual([0, true]);
  await signInPhone(phone, scenario.assignee);
  await clock.waitUntilIdle();
  expect(getState()).toEqual([1, true]);

  await phone.getSession().signOut();
  await clock.waitUntilIdle();
  expect(getState()).toEqual([0, false]);
});

test('starts again after a background start that met a locked keychain', async () => {
  const { phone } = await createFixture('creator');
  phone.killApp();
  phone.disk.isKeychainLocked = true;
  await phone.wakeApp();
  phone.disk.isKeychainLocked = false;
  await phone.wakeApp();

  expect([phone.getSession().phase, phone.isBackgroundTaskEnabled]).toEqual(['signed_in', true]);
});
