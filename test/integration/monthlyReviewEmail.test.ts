import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@tallywalk/core';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { createRecipientScenario, getPreferencesPath, RATINGS } from '../support/recipientScenario';
import { readPdf } from '../support/reportFixtures';
import { createTestServer } from '../support/testServer';

const email = 'ana@example.org';
const REVIEW_ONLY = [{ email, deliveryMode: 'none', receivesMonthlyReport: true }];
const DUE_TIME = '2027-04-03T07:00-04:00';

let server;
let scenario;

beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.mailer.isOffline = false;
  server.clock.setTime('2027-03-10T10:00-05:00');
  await server.db.$client.query(
    `delete from email_deliveries; update sites set recipient_settings = '[]'`,
  );
  scenario = await createRecipientScenario(server);
});

it("sends one review on the third, with the client's figures for the sites where it is on", async () => {
  const siteOptions = [
    ['Depot', REVIEW_ONLY, false],
    ['Archived site', REVIEW_ONLY, true],
    ['Scores only', [{ email, deliveryMode: 'none' }], false],
    ['Other client', [], false],
  ];
  for (const [name, settings, archived] of siteOptions) {
    const site = await scenario.createSite({ name });
    await scenario.saveSite(settings, { site, archived });
    const area = await scenario.createArea({ siteId: site.id });
    const submittedAt = archived ? '2027-01-10T10:00-05:00' : '2027-03-10T10:00-05:00';
    await scenario.uploadInspection({ area, submittedAt });
  }
  await scenario.saveSite(REVIEW_ONLY);
  await scenario.voidInspection(await scenario.uploadInspection());
  await scenario.uploadInspection({
    template: await scenario.createTemplate({ isInternal: true }),
  });
  expect(await scenario.runJobAt('2027-04-03T06:45-04:00')).toEqual([]);
  await scenario.uploadInspection({ submittedAt: '2027-03-31T23:30-04:00', ratings: RATINGS.fail });
  await scenario.uploadInspection({ submittedAt: '2027-04-01T00:30-04:00' });

  const messages = await scenario.runJobAt(DUE_TIME);

  expect(messages).toMatchObject([
    { to: email, subject: 'Monthly review for 2 sites: March 2027' },
  ]);
  expect(messages[0].text).toContain('The average score was 70.0, over 2 inspections.');
  expect(messages[0].text).toContain('50.0% passed');
  const [{ filename, content }] = messages[0].attachments;
  const { text: pdfText } = await readPdf(content);
  expect(filename).toBe('Review 2 sites March 2027.pdf');
  expect(pdfText).toContain('The average score was 70.0, over 2 inspections.');
  expect(messages[0].text + pdfText).not.toMatch(/Archived site|Scores only|Other client/);
  expect(await scenario.runJobAt('2027-05-02T12:00-04:00')).toEqual([]);
  expect(await scenario.runJobAt('2027-05-03T07:00-04:00')).toHaveLength(1);
  const [emptyReview] = await scenario.runJobAt('2027-06-03T07:00-04:00');
  expect(emptyReview.text).toContain('No inspections were recorded');
});

it("names the client, and shows a skipped site's misses in the message and on the first page", async () => {
  const siteIds = [];
  for (const name of ['Ash', 'Beech', 'Cedar', 'Elm', 'Skipped site']) {
    const site = await scenario.createSite({ name, clientName: 'Northshire' });
    await scenario.saveSite(REVIEW_ONLY, { site });
    const area = await scenario.createArea({ siteId: site.id });
    if (name !== 'Skipped site') await scenario.uploadInspection({ area });
    siteIds.push(site.id);
  }
  await scenario.putRecord(
    `/schedules/${randomUUID()}`,
    scenario.createScheduleBody({
      templateId: scenario.template.id,
      siteIds,
      periodUnit: 'month',
      startDate: '2027-03-01',
    }),
  );

  const [{ subject, text, attachments }] = await scenario.runJobAt(DUE_TIME);

  expect(subject).toBe('Monthly review for Northshire: March 2027');
  expect(text).toContain('Of 5 scheduled, 1 inspection was missed.');
  expect(text).toContain('Coverage: 80.0%');
  expect((await readPdf(attachments[0].content)).text).toMatch(
    /The lowest of 5 sites [A-Za-z ]+ Coverage Skipped site /,
  );
});

it('covers a site that was archived after the month, as the download does', async () => {
  const site = await scenario.createSite({ name: 'Cedar' });
  const area = await scenario.createArea({ siteId: site.id });
  await scenario.saveSite(REVIEW_ONLY);
  await scenario.uploadInspection();
  await scenario.uploadInspection({ area, ratings: RATINGS.critical });
  server.clock.setTime('2027-04-01T10:00-04:00');
  await scenario.saveSite(REVIEW_ONLY, { site, archived: true });

  const [{ text, attachments }] = await scenario.runJobAt(DUE_TIME);

  expect(text).toContain('There was 1 critical fault.');
  const { bytes } = await scenario.request('GET', '/reports/pdf?from=2027-03-01&to=2027-03-31');
  expect(await readPdf(attachments[0].content)).toEqual(await readPdf(bytes));
  const [aprilReview] = await scenario.runJobAt('2027-05-03T07:00-04:00');
  expect(aprilReview.text).toContain('83.4 in March');
});

it.each([
  { activity: 'an inspection', isScheduled: false, isInternal: false, expectedCount: 1 },
  { activity: 'a missed inspection', isScheduled: true, isInternal: false, expectedCount: 1 },
  { activity: 'an internal inspection', isScheduled: false, isInternal: true, expectedCount: 0 },
  { activity: 'an internal schedule', isScheduled: true, isInternal: true, expectedCount: 0 },
])(
  'sends $expectedCount review of an only site that had $activity and was then archived',
  async ({ isScheduled, isInternal, expectedCount }) => {
    const template = await scenario.createTemplate({ isInternal });
    await scenario.uploadInspection({ submittedAt: '2027-02-10T10:00-05:00' });
    if (isScheduled) {
      const body = scenario.createScheduleBody({ templateId: template.id });
      await scenario.putRecord(`/schedules/${randomUUID()}`, body);
    } else {
      await scenario.uploadInspection({ template });
    }
    server.clock.setTime('2027-04-01T10:00-04:00');
    await scenario.saveSite(REVIEW_ONLY, { archived: true });

    expect(await scenario.runJobAt(DUE_TIME)).toHaveLength(expectedCount);
    expect(await scenario.runJobAt('2027-05-03T07:00-04:00')).toEqual([]);
  },
);

it('sends it once after the server is down for two days', async () => {
  await scenario.saveSite(REVIEW_ONLY);
  expect(await scenario.runJobAt('2027-04-02T23:00-04:00')).toEqual([]);
  expect(await scenario.runJobAt('2027-04-05T02:00-04:00')).toHaveLength(1);
  expect(await scenario.runJobAt('2027-04-05T07:00-04:00')).toEqual([]);
});

it('sends each month once after the server is down over several due dates', async () => {
  await scenario.saveSite(REVIEW_ONLY);
  expect(await scenario.runJobAt('2027-04-02T23:00-04:00')).toEqual([]);

  const messages = await scenario.runJobAt('2027-06-03T07:00-04:00');

  expect(messages.map(({ subject }) => subject.split(': ')[1]).sort()).toEqual([
    'April 2027',
    'March 2027',
    'May 2027',
  ]);
  expect(await scenario.runJobAt('2027-06-04T07:00-04:00')).toEqual([]);
});

it('sends it once after the mail server is down for two days', async () => {
  await scenario.saveSite(REVIEW_ONLY);
  await scenario.uploadInspection();
  const messages = [];
  for (let hourCount = 0; hourCount <= 72; hourCount += 6) {
    server.mailer.isOffline = hourCount <= 48;
    messages.push(...(await scenario.runJobAt(Date.parse(DUE_TIME) + hourCount * HOUR_MS)));
  }
  expect(messages).toHaveLength(1);
});

it('stops once the recipient declines it, whatever a later save says', async () => {
  await scenario.saveSite(REVIEW_ONLY);
  await scenario.uploadInspection();
  const [message] = await scenario.runJobAt(DUE_TIME);

  await scenario.postForm(getPreferencesPath(message), {
    deliveryMode: 'failures',
    allowsMonthlyReport: 'false',
    locale: 'en-GB',
  });
  await scenario.saveSite(REVIEW_ONLY);

  expect(await scenario.runJobAt('2027-05-03T07:00-04:00')).toEqual([]);
});
