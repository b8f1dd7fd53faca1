// A fixture is never edited. If a test here fails after a change of format, add a migration.
import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@tallywalk/core';
import omitBy from 'lodash/omitBy.js';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { users } from '../../apps/server/src/db/schema';
import { hashPassword } from '../../apps/server/src/features/auth/passwords';
import { runEscalations } from '../../apps/server/src/features/escalation/escalationJob';
import { runRecipientEmailJob } from '../../apps/server/src/features/recipient-emails/recipientEmailJob';
import { runMorningEmailJob } from '../../apps/server/src/features/schedules/morningEmailJob';
import { signIn } from '../support/factories';
import { createFakeClock } from '../support/fakeClock';
import { sendDueEmails } from '../support/outbox';
import { signInPhone } from '../support/phoneFixtures';
import { createRequestForm } from '../support/requestScenario';
import {
  expectNoCredentials,
  expectStoredReplies,
  launchStoredPhone,
  readFixture,
  restoreFixture,
} from '../support/storedFixtures';

/** The dump has one user of each role. The phone's fixture is its inspector's, at the same time. */
async function restoreRelease() {
  const { server, replies } = await restoreFixture('2.0.0', '', createFakeClock);
  const setup = replies['/sync/bootstrap'];
  const signInAs = (role) => signIn(server, { ...setup.users.find((user) => user.role === role) });
  const sendRequest = async (role, method, path, body?) =>
    server.request(method, path, { user: await signInAs(role), body });
  const getBody = async (role, path) => (await sendRequest(role, 'GET', path)).body;
  return { server, replies, setup, signInAs, sendRequest, getBody };
}

test('reads a database written by release 2.0.0', async () => {
  const { server, replies, signInAs, sendRequest, getBody } = await restoreRelease();
  await expectNoCredentials(server);
  expect((await getBody('admin', '/admin/phones')).phones).toMatchObject(
    Array(3).fill({ appVersion: '2.0.0' }),
  );
  await expectStoredReplies(server, await signInAs('admin'), replies);

  expect((await getBody('client', '/inspections')).inspections).toMatchObject([
    { voidReason: 'Wrong room' },
    { passed: false },
  ]);
  expect((await getBody('client', '/requests')).requests).toMatchObject([
    { description: 'The lobby light flickers' },
  ]);
  const [photoId] = replies['/workorders'].workOrders.flatMap((order) => order.proofPhotoIds);
  const { bytes } = await sendRequest('admin', 'GET', `/photos/${photoId}?size=thumbnail`);
  expect(await sharp(bytes).metadata()).toMatchObject({ width: 8, height: 8 });
});

test('sends the outbox of release 2.0.0, and continues its jobs with no repeat', async () => {
  const { server } = await restoreRelease();
  await runRecipientEmailJob(server.context);
  await runMorningEmailJob(server.context);
  expect(await runEscalations(server.context)).toBe(0);

  const messages = await sendDueEmails(server);
  const expectedPatterns = [
    /^daily@.* Daily summary.*: 1 inspection, 1 failed/,
    /^inspector@.* Assigned to you.*#3/,
    /^inspector@.* Escalated to level 1.*#1/,
    /^scores@.* Monthly review.*May 2026/,
    /^scores@.* Withdrawn: Pantry/,
    /^supervisor@.* 3 inspections missed/,
    /^supervisor@.* Completed.*#2/,
    /^supervisor@.* Escalated to level 1.*#1/,
    /^visitor@.* Fixed.*#2/,
  ];
  expect(messages.map(({ to, subject }) => `${to} ${subject}`).sort()).toEqual(
    expectedPatterns.map((pattern) => expect.stringMatching(pattern)),
  );
  await server.clock.advanceTime(DAY_MS);
  expect(await runEscalations(server.context)).toBe(2);
});

test("continues the labels, order numbers and recipients' choices of release 2.0.0", async () => {
  const { server, setup, sendRequest, getBody } = await restoreRelease();
  const [area] = setup.areas;
  await server.request('POST', `/a/${area.labelToken}`, { body: createRequestForm() });
  const [order] = (await getBody('admin', '/workorders')).workOrders;
  expect(order).toMatchObject({ number: 4, areaId: area.id, dueAt: '2026-06-03T16:00:00.000Z' });

  const site = { name: 'Annex', recipientEmails: ['scores@example.org'] };
  const { body } = await sendRequest('admin', 'PUT', `/admin/sites/${randomUUID()}`, site);
  expect(body.recipientSettings).toMatchObject([{ deliveryMode: 'failures', locale: 'en-US' }]);
});

test.each([
  ['both replicas', null],
  ['the first replica alone', 'mirror'],
  ['the second replica alone', 'work'],
])('opens and sends the work that version 2.0.0 stored, from %s', async (_, lostReplicaName) => {
  const { server, getBody } = await restoreRelease();
  const { ids, ...storage } = JSON.parse(await readFixture('phone-2.0.0.json'));
  const stores = omitBy(storage.stores, (_, storeId) => storeId.split('.')[0] === lostReplicaName);
  const phone = await launchStoredPhone(server, { ...storage, stores });

  expect(phone.getSession().retainedWork).toHaveLength(1);
  expect(phone.getInspections().getInspection(ids.sentId).results).toHaveLength(5);
  expect(phone.getWorkOrders().myOpenWorkOrders).toMatchObject([{ number: 1 }, { number: 3 }]);
  expect(phone.getDrafts().resumableDraftIds).toEqual([ids.draftId]);
  expect([...phone.getFormDrafts().formDraftById.values()]).toMatchObject([
    { kind: 'create', values: { title: 'Loose hinge' } },
    { kind: 'edit', values: { title: 'Fridge is warm' } },
    { kind: 'action', values: { note: 'Seal ordered' } },
  ]);
  expect(await phone.getPhotos().recoverCapture()).toMatchObject({
    location: { draftId: ids.draftId, itemIndex: 0 },
  });
  expect(phone.getRounds().submitDraft(ids.draftId)).toEqual({ ok: true });
  expect(phone.getRounds().stopRound().outcome).toMatchObject({
    inspectionIds: [ids.unsentId, ids.draftId],
    skippedAreaIds: [expect.any(String)],
  });

  const password = randomUUID();
  await server.db.update(users).set({ passwordHash: await hashPassword(password) });
  phone.setAirplaneMode(false);
  await server.clock.waitUntilIdle();
  expect(phone.getSession().needsSignIn).toBe(true);
  await signInPhone(phone, { email: 'inspector@example.org', password });
  await server.clock.waitUntilIdle();

  expect(phone.getSync().pendingCount).toBe(0);
  expect(phone.loggedErrors).toMatchObject(lostReplicaName ? [{ code: 'replica_repaired' }] : []);
  expect((await getBody('admin', `/inspections/${ids.unsentId}`)).results).toMatchObject([
    { rating: 0, reasons: ['Grease'], note: 'By the hob', staffNote: 'Night shift' },
    { value: 9.5, photoIds: [expect.any(String)] },
    { value: ['Soap'] },
    { value: 'Quiet day' },
    { value: 'Ana Reis', signaturePath: expect.any(String) },
  ]);
  const { results } = await getBody('admin', `/inspections/${ids.draftId}`);
  expect(results.slice(0, 2)).toMatchObject([{ rating: 2 }, { value: 3.5 }]);
  expect((await getBody('admin', '/workorders')).workOrders).toMatchObject([
    { number: 4, inspectionId: ids.unsentId },
    { number: 3, seenAt: '2026-06-03T06:31:00.000Z' },
    { number: 2 },
    { number: 1, linkedInspectionIds: [ids.unsentId] },
  ]);
  expect(await getBody('inspector', '/account/preferences')).toMatchObject({ locale: 'en-US' });
});
