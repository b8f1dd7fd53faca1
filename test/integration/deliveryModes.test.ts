import { DELIVERY_MODES, listScoreRecipients } from '@tallywalk/core';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { sendDueEmails } from '../support/outbox';
import { createRecipientScenario, RATINGS } from '../support/recipientScenario';
import { createTestServer } from '../support/testServer';

const SETTINGS = DELIVERY_MODES.toSorted().map((deliveryMode) => ({
  email: `${deliveryMode}@example.org`,
  deliveryMode,
}));

let server;
let scenario;

beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.mailer.isOffline = false;
  server.clock.setTime('2027-03-10T10:00-05:00');
  await server.db.$client.query('delete from email_deliveries; delete from summary_entries');
  scenario = await createRecipientScenario(server);
});

it.each([
  ['pass', ['immediate']],
  ['fail', ['failures', 'immediate']],
  ['critical', ['daily', 'failures', 'immediate']],
])('sends a %s result at once to %j, as the screens predict', async (result, expectedModes) => {
  const site = await scenario.saveSite(SETTINGS);
  const inspection = await scenario.uploadInspection({ ratings: RATINGS[result] });
  const listModes = (messages) => messages.map(({ to }) => to.split('@')[0]).sort();

  expect(inspection.recipients).toEqual(listScoreRecipients(site, inspection));
  expect(listModes(await sendDueEmails(server))).toEqual(expectedModes);
  expect((await scenario.getJson(`/inspections/${inspection.id}`)).emailStatus).toBe('sent');

  await scenario.request('POST', `/inspections/${inspection.id}/send-score`);
  expect(listModes(await sendDueEmails(server))).toEqual(expectedModes);
});

it('keeps the settings and fields that a write omits, and drops those of a removed address', async () => {
  const email = 'ana@example.org';
  const stored = { email, deliveryMode: 'daily', receivesMonthlyReport: true, locale: 'es' };
  const saveSettings = async (settings, recipientEmails = [email]) =>
    (await scenario.saveSite(settings, { recipientEmails })).recipientSettings;

  expect(await saveSettings(undefined)).toEqual([]);
  expect(await saveSettings([{ ...stored, email: ' Ana@Example.org' }])).toEqual([stored]);
  expect(await saveSettings(undefined)).toEqual([stored]);
  expect(await saveSettings([{ email, locale: null }])).toEqual([{ ...stored, locale: null }]);
  expect(await saveSettings(null)).toEqual([]);
  expect(await saveSettings([stored], ['other@example.org'])).toEqual([]);
});

it("writes in the language of the recipient's setting", async () => {
  await scenario.saveSite([{ email: 'ana@example.org', locale: 'es' }]);
  await scenario.uploadInspection();
  expect(await sendDueEmails(server)).toMatchObject([
    { subject: 'Aprobada 100.0: Test area, Test site' },
  ]);
});

it('ends a queued score when its recipient is set to none', async () => {
  const email = 'ana@example.org';
  await scenario.saveSite([{ email }]);
  await scenario.uploadInspection();
  await scenario.saveSite([{ email, deliveryMode: 'none' }]);

  expect((await scenario.getJson('/admin/emails')).deliveries).toMatchObject([
    { status: 'skipped', skipReason: 'unsubscribed' },
  ]);
  expect(await sendDueEmails(server)).toEqual([]);
});

it('shows no setting to a client or an assignee', async () => {
  await scenario.saveSite(SETTINGS);
  const client = await scenario.createUser({ role: 'client', siteIds: [scenario.site.id] });
  for (const user of [client, scenario.assignee]) {
    expect((await scenario.getJson('/sync/bootstrap', user)).sites[0].recipientSettings).toEqual(
      [],
    );
  }
});
