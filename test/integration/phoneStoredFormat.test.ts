import { expect, onTestFinished, test } from 'vitest';
import { WORK_MIGRATIONS } from '../../apps/mobile/src/database/migrations';
import { createTestOrganisation } from '../support/factories';
import { createFakeClock } from '../support/fakeClock';
import { getTarget, signInPhone } from '../support/phoneFixtures';
import { launchStoredPhone, readFixture } from '../support/storedFixtures';
import { createTestServer } from '../support/testServer';

/** Returns the fixture with the set-up ids of `organisation`. */
async function loadFixture(organisation) {
  let text = await readFixture('phone-1.0.0.json');
  const { ids } = JSON.parse(text);
  const setupIds = {
    ...getTarget(organisation),
    orgId: organisation.id,
    inspectorId: organisation.inspector.id,
    assigneeId: organisation.assignee.id,
  };
  for (const [name, id] of Object.entries(setupIds)) text = text.replaceAll(ids[name], id);
  for (const [index, { id }] of organisation.template.items.entries()) {
    text = text.replaceAll(ids.itemIds[index], id);
  }
  return JSON.parse(text);
}

// A fixture is never edited. If this test fails after a change of format, add a migration.
test('opens and sends the work that version 1.0.0 stored', async () => {
  const clock = createFakeClock(Date.UTC(2026, 2, 11));
  const server = await createTestServer({ clock });
  onTestFinished(server.close);
  const organisation = await createTestOrganisation(server, { itemCount: 3 });
  const { ids, ...storage } = await loadFixture(organisation);

  const phone = await launchStoredPhone(server, storage);
  const { currentUser, siteById, templateById } = phone.getSetup();
  expect(currentUser).toMatchObject({ hasAllSites: true, siteIds: [], locale: null });
  expect(siteById.get(organisation.site.id).clientName).toBeNull();
  expect(templateById.get(organisation.template.id).items[0].type).toBe('rating');
  expect(phone.getDrafts().resumableDraftIds).toEqual([ids.draftId]);
  expect(phone.getSync().getPendingRecords()).toMatchObject([
    { id: ids.unsentId },
    { id: ids.workOrderId },
  ]);
  expect(phone.getSync().getHistory()).toMatchObject([{ id: ids.sentId }]);
  expect(phone.getDrafts().submitDraft(ids.draftId)).toEqual({ ok: true });
  expect(phone.getDrafts().startDraft(getTarget(organisation)).ok).toBe(true);

  phone.setAirplaneMode(false);
  await clock.waitUntilIdle();
  expect(phone.getSession().needsSignIn).toBe(true);
  await signInPhone(phone, organisation.inspector);
  const getRecord = async (path) =>
    (await server.request('GET', path, { user: organisation.admin })).body;
  const photoIds = [expect.any(String)];
  expect(phone.getSync().pendingCount).toBe(0);
  expect((await getRecord(`/inspections/${ids.unsentId}`)).results).toMatchObject([
    { rating: 2, note: 'Tap drips', photoIds },
    { rating: 4 },
    { rating: null, answered: true },
  ]);
  expect((await getRecord(`/inspections/${ids.draftId}`)).results).toMatchObject([
    { rating: 1, note: 'Bin is full', photoIds },
    { rating: 3 },
    { rating: null, answered: false },
  ]);
  expect(await getRecord(`/workorders/${ids.workOrderId}`)).toMatchObject({
    title: 'Fix the door',
    events: [{ type: 'created' }, { text: 'Part ordered' }],
  });
});

test('lists the work of version 1.0.0 after a failed migration and a sign-out', async () => {
  const server = await createTestServer({ clock: createFakeClock(Date.UTC(2026, 2, 11)) });
  onTestFinished(server.close);
  WORK_MIGRATIONS.push(() => {
    throw new TypeError('injected by the test');
  });
  onTestFinished(() => void WORK_MIGRATIONS.pop());

  const phone = await launchStoredPhone(server, JSON.parse(await readFixture('phone-1.0.0.json')));
  expect(phone.getSession().startErrorCode).toBe('migration_failed');
  await phone.getSession().signOut();
  expect(phone.getSession().retainedWork).toMatchObject([{ userName: '', isUncounted: true }]);
});
