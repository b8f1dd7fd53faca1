import { getAreaLabel } from '@tallywalk/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTestOrganisation } from '../support/factories';
import { createFakeClock } from '../support/fakeClock';
import {
  createWorkOrder,
  fillDraft,
  getTarget,
  injectFault,
  signInPhone,
  submitInspection,
} from '../support/phoneFixtures';
import { openPhone } from '../support/phoneScenario';
import { createErrorResponse, throwNetworkError } from '../support/phoneTransport';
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

test.each([
  ['after a sign-out', (phone) => phone.getSession().signOut()],
  ['with no sign-out', () => {}],
])('tells the next user whose work is unsent %s, until it is sent', async (_, endSession) => {
  const { phone, target, user, organisation } = await createFixture();
  const removeFault = injectFault(phone, /^PUT/, throwNetworkError);
  await submitInspection(phone, target);
  createWorkOrder(phone, organisation);
  const draftId = await fillDraft(phone, target);
  await endSession(phone);
  await signInPhone(phone, organisation.supervisor);
  const expectedEntries = [{ userName: user.name, pendingCount: 2, draftCount: 1 }];
  expect(phone.getSession().retainedWork).toMatchObject(expectedEntries);
  await phone.getSession().signOut();
  await phone.launchApp();
  expect(phone.getSession().retainedWork).toMatchObject(expectedEntries);

  removeFault();
  await signInPhone(phone, user);
  expect(phone.getSession().retainedWork).toEqual([]);
  phone.getDrafts().submitDraft(draftId);
  await phone.getSync().syncNow();
  await phone.getSession().signOut();
  expect([phone.getSession().retainedWork, phone.loggedErrors]).toEqual([[], []]);
});

test('names the drafts and refused records that a deactivation leaves on the phone', async () => {
  const { phone, target, user, organisation } = await createFixture();
  injectFault(phone, /^PUT .*workorders/, () => createErrorResponse(422, 'unknown_reference'));
  phone.setAirplaneMode(true);
  await submitInspection(phone, target);
  createWorkOrder(phone, organisation, { title: 'Leak' });
  await fillDraft(phone, target);
  const body = { name: user.name, email: user.email, role: user.role, active: false };
  await server.request('PUT', `/admin/users/${user.id}`, { user: organisation.admin, body });
  phone.setAirplaneMode(false);
  await clock.waitUntilIdle();

  expect(phone.getSession().signOutReason).toBe('deactivated');
  expect(phone.getSession().unsentWorkAtSignOut.entries).toMatchObject([
    { type: 'workOrder', name: 'Leak' },
    { type: 'draft', name: getAreaLabel(organisation.area) },
  ]);
});

test('signs out although a full disk prevents recording the unsent work', async () => {
  const { phone, target } = await createFixture();
  await fillDraft(phone, target);
  phone.disk.isFull = true;
  expect(await phone.getSession().signOut()).toEqual({ ok: true });
  expect(phone.getSession().phase).toBe('signed_out');
});
