import { HOUR_MS } from '@tallywalk/core';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { getRecipientLinkPath, sendDueEmails } from '../support/outbox';
import { createRecipientScenario, RATINGS } from '../support/recipientScenario';
import { createTestServer } from '../support/testServer';

const email = 'ana@example.org';
const DAILY = [{ email, deliveryMode: 'daily' }];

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

const listSubjects = (messages) => messages.map(({ subject }) => subject);
const getRecipients = async ({ id }) => (await scenario.getJson(`/inspections/${id}`)).recipients;

it('sends one e-mail for a round of 30 areas, at 07:00 in the organisation’s zone', async () => {
  await scenario.saveSite(DAILY);
  let inspection;
  for (let number = 1; number <= 30; number++) {
    const area = await scenario.createArea({ siteId: scenario.site.id, name: `Room ${number}` });
    inspection = await scenario.uploadInspection({
      area,
      ratings: number === 7 ? RATINGS.fail : RATINGS.pass,
    });
  }
  expect(await scenario.runJobAt('2027-03-11T06:45-05:00')).toEqual([]);
  expect(await getRecipients(inspection)).toEqual([
    { email, status: 'pending', isInSummary: true },
  ]);

  const messages = await scenario.runJobAt('2027-03-11T07:00-05:00');

  expect(listSubjects(messages)).toEqual(['Daily summary for Test site: 30 inspections, 1 failed']);
  const [{ text }] = messages;
  expect(text).toContain('Average score: 98.0');
  expect(text).toContain('Needs attention: Floors; Bins');
  expect(new Set(text.match(/\/r\/\S+/g)).size).toBe(30);
  expect((await server.request('GET', getRecipientLinkPath({ text }))).bytes.toString()).toContain(
    '<h1>Room 7</h1>',
  );
  expect(await getRecipients(inspection)).toEqual([{ email, status: 'sent', isInSummary: true }]);
  expect(await scenario.runJobAt('2027-03-11T07:15-05:00')).toEqual([]);
  expect(await scenario.runJobAt('2027-03-12T07:00-05:00')).toEqual([]);
});

it('gives a person on several sites one summary, which repeats a critical failure', async () => {
  const site = await scenario.createSite({ name: 'Depot' });
  await scenario.saveSite(DAILY);
  await scenario.saveSite(DAILY, { site });
  await scenario.uploadInspection();
  await scenario.uploadInspection({
    area: await scenario.createArea({ siteId: site.id }),
    ratings: RATINGS.critical,
  });

  expect(listSubjects(await sendDueEmails(server))).toEqual([
    'Fail 66.7 (critical): Test area, Depot',
  ]);
  expect(listSubjects(await scenario.runJobAt('2027-03-11T07:00-05:00'))).toEqual([
    'Daily summary for 2 sites: 2 inspections, 1 failed',
  ]);
});

it('puts a late sync in the next summary, also on the day the clocks change', async () => {
  await scenario.saveSite(DAILY);
  await scenario.runJobAt('2027-03-13T07:00-05:00');
  await scenario.uploadInspection({ submittedAt: '2027-03-08T15:00-05:00' });

  expect(await scenario.runJobAt('2027-03-14T06:45-04:00')).toEqual([]);
  const [message] = await scenario.runJobAt('2027-03-14T07:00-04:00');
  expect(message.text).toContain('8 Mar 2027, 15:00');
});

it('loses and repeats nothing when the server is down for two days', async () => {
  await scenario.saveSite(DAILY);
  await scenario.uploadInspection();

  const afterOutage = await scenario.runJobAt('2027-03-12T15:00-05:00');
  await scenario.uploadInspection({ ratings: RATINGS.fail });
  const afterRestart = await scenario.runJobAt('2027-03-12T15:05-05:00');
  const nextMorning = await scenario.runJobAt('2027-03-13T07:00-05:00');

  expect([afterOutage, afterRestart, nextMorning].map(listSubjects)).toEqual([
    ['Daily summary for Test site: 1 inspection, none failed'],
    [],
    ['Daily summary for Test site: 1 inspection, 1 failed'],
  ]);
});

it('sends a summary once after the mail server is down for two days', async () => {
  await scenario.saveSite(DAILY);
  await scenario.uploadInspection();
  const startMs = Date.parse('2027-03-11T07:00-05:00');
  const messages = [];
  for (let hourCount = 0; hourCount <= 72; hourCount += 6) {
    server.mailer.isOffline = hourCount <= 48;
    messages.push(...(await scenario.runJobAt(startMs + hourCount * HOUR_MS)));
  }
  expect(messages).toHaveLength(1);
});

it.each([
  ['removed', [], []],
  ['set to none', [{ email, deliveryMode: 'none' }], []],
  ['set to immediate', [{ email, deliveryMode: 'immediate' }], [email]],
  ['corrected', [{ email: 'anna@example.org', deliveryMode: 'daily' }], ['anna@example.org']],
])('handles a held score whose address is %s', async (_change, settings, expectedAddresses) => {
  await scenario.saveSite(DAILY);
  const inspection = await scenario.uploadInspection();
  await scenario.saveSite(settings);

  const messages = await scenario.runJobAt('2027-03-11T07:00-05:00');
  expect(messages.map(({ to }) => to)).toEqual(expectedAddresses);
  expect((await getRecipients(inspection)).map((entry) => entry.email)).toEqual(expectedAddresses);
});
