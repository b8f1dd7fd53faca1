import { DAY_MS, isPhoneSilent, MINUTE_MS } from '@tallywalk/core';
import { expect, onTestFinished, test } from 'vitest';
import { getTimestamp } from '../../apps/server/src/clock';
import { createTestOrganisation } from '../support/factories';
import { createFakeClock } from '../support/fakeClock';
import { getTarget, injectFault, submitInspections } from '../support/phoneFixtures';
import { openPhone } from '../support/phoneScenario';
import { createErrorResponse } from '../support/phoneTransport';
import { createTestServer } from '../support/testServer';

test("shows an admin each phone's version, last sync and pending count", async () => {
  const clock = createFakeClock();
  const server = await createTestServer({ clock });
  onTestFinished(server.close);
  const organisation = await createTestOrganisation(server);
  const { admin, inspector, assignee } = organisation;
  const getJson = async (user, path) => (await server.request('GET', path, { user })).body;
  const getStatus = async ({ id }) =>
    (await getJson(admin, '/admin/phones')).phones.find(({ userId }) => userId === id);
  const phone = await openPhone(server, inspector);

  const removeFault = injectFault(phone, /^PUT/, () => createErrorResponse(500, 'internal_error'));
  await submitInspections(phone, getTarget(organisation), 2);
  await phone.getSync().syncNow();
  expect(await getStatus(inspector)).toMatchObject({
    appVersion: phone.appVersion,
    pendingCount: 2,
  });

  removeFault();
  await phone.getSync().syncNow();
  await clock.advanceTime(5 * MINUTE_MS + 31_000);
  const status = await getStatus(inspector);
  expect(status.pendingCount).toBe(0);
  expect(status.lastSyncAt > getTimestamp(clock, -MINUTE_MS)).toBe(true);
  const isSilentAfter = (dayCount) => isPhoneSilent(status, clock.getTimeMs() + dayCount * DAY_MS);
  expect([2.5, 3.5].map(isSilentAfter)).toEqual([false, true]);

  // Version 1.0 of the app sends neither value.
  const { cursor } = await getJson(assignee, '/sync/bootstrap');
  await getJson(assignee, `/sync/changes?since=${cursor}`);
  expect(await getStatus(assignee)).toMatchObject({ appVersion: null, pendingCount: null });
  const otherOrganisation = await createTestOrganisation(server);
  expect(await getJson(otherOrganisation.admin, '/admin/phones')).toEqual({ phones: [] });
});
