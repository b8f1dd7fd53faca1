import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { getRecipientLinkPath, sendDueEmails } from '../support/outbox';
import { createRecipientScenario, getPreferencesPath, RATINGS } from '../support/recipientScenario';
import { readPdf } from '../support/reportFixtures';
import { createTestServer } from '../support/testServer';

const RANGE = 'from=2027-03-01&to=2027-03-31';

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

it('leaves every figure as it was before the upload, and stays in the list', async () => {
  const { id: scheduleId } = await scenario.putRecord(
    `/schedules/${crypto.randomUUID()}`,
    scenario.createScheduleBody({ templateId: scenario.template.id }),
  );
  await scenario.uploadInspection({ submittedAt: '2027-03-09T10:00-05:00' });
  const paths = [
    ...['', '/overview', '/failing-items', '/coverage', '/export'].map(
      (path) => `/reports${path}?${RANGE}`,
    ),
    `/reports/coverage/grid?${RANGE}&scheduleId=${scheduleId}`,
    `/reports/last-inspected?to=2027-03-31&siteId=${scenario.site.id}`,
    `/schedules/${scheduleId}/progress`,
    '/inspections?band=fail',
  ];
  const readFigures = () =>
    Promise.all(paths.map(async (path) => (await scenario.request('GET', path)).bytes.toString()));
  const expectedFigures = await readFigures();
  const inspection = await scenario.uploadInspection({ ratings: RATINGS.fail });
  for (const figure of await readFigures()) expect(expectedFigures).not.toContain(figure);

  const { body } = await scenario.voidInspection(inspection, ' Wrong\nroom ');

  const expectedMark = {
    voidedAt: server.clock.getTimestamp(),
    voidedById: scenario.supervisor.id,
    voidReason: 'Wrong room',
  };
  expect(body).toMatchObject({ ...expectedMark, scorePercent: 40 });
  expect(await readFigures()).toEqual(expectedFigures);
  const client = await scenario.createUser({ role: 'client', siteIds: [scenario.site.id] });
  expect((await scenario.getJson('/inspections', client)).inspections).toMatchObject([
    { ...expectedMark, voidedByName: 'Test supervisor' },
    { voidedAt: null, voidReason: null },
  ]);
});

it('needs a reason, keeps the first one, and is not revived by a re-send', async () => {
  await scenario.saveSite([{ email: 'ana@example.org' }]);
  const inspection = await scenario.uploadInspection();
  expect((await scenario.voidInspection(inspection, ' ')).status).toBe(400);
  const { body: voided } = await scenario.voidInspection(inspection);

  expect((await scenario.voidInspection(inspection, 'Another reason')).body).toEqual(voided);
  expect(await scenario.uploadInspection({ id: inspection.id })).toEqual(voided);
  expect((await scenario.request('POST', `/inspections/${inspection.id}/send-score`)).status).toBe(
    409,
  );
  expect(await sendDueEmails(server)).toEqual([]);
});

it('tells once those who were e-mailed it, and withdraws its link', async () => {
  await scenario.saveSite([
    { email: 'daily@example.org', deliveryMode: 'daily', locale: 'es' },
    { email: 'failures@example.org', deliveryMode: 'failures' },
    { email: 'immediate@example.org' },
    { email: 'unsubscribed@example.org' },
  ]);
  const inspection = await scenario.uploadInspection();
  const score = (await sendDueEmails(server)).find(({ to }) => to.startsWith('unsubscribed'));
  await scenario.postForm(`${getPreferencesPath(score)}/unsubscribe`, {
    'List-Unsubscribe': 'One-Click',
  });
  await scenario.runJobAt('2027-03-11T07:00-05:00');

  await Promise.all([scenario.voidInspection(inspection), scenario.voidInspection(inspection)]);

  expect((await sendDueEmails(server)).map(({ to, subject }) => `${to} ${subject}`).sort()).toEqual(
    [
      'daily@example.org Retirada: Test area, Test site',
      'immediate@example.org Withdrawn: Test area, Test site',
    ],
  );
  const path = getRecipientLinkPath(score);
  const page = (await server.request('GET', path)).bytes.toString();
  expect(page).toMatch(/This inspection was withdrawn.*Wrong room/s);
  expect(page).not.toContain('100.0');
  expect((await server.request('GET', `${path}/pdf`)).status).toBe(410);
  const pdf = await readPdf(
    (await scenario.request('GET', `/inspections/${inspection.id}/pdf`)).bytes,
  );
  expect(pdf.text).toMatch(/Voided by Test supervisor.*Wrong room/s);
});

it('leaves it out of a summary that has not gone out, with no notice', async () => {
  await scenario.saveSite([{ email: 'daily@example.org', deliveryMode: 'daily' }]);
  await scenario.uploadInspection();
  const inspection = await scenario.uploadInspection({ ratings: RATINGS.fail });
  server.mailer.isOffline = true;
  await scenario.runJobAt('2027-03-11T07:00-05:00');
  server.mailer.isOffline = false;

  expect((await scenario.voidInspection(inspection)).body.recipients).toEqual([]);
  expect(await scenario.runJobAt('2027-03-11T07:15-05:00')).toMatchObject([
    { subject: 'Daily summary for Test site: 1 inspection, none failed' },
  ]);
});
