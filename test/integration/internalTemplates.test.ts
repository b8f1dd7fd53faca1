import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { sendDueEmails } from '../support/outbox';
import { createRecipientScenario, RATINGS } from '../support/recipientScenario';
import { createTestServer } from '../support/testServer';

const RANGE = 'from=2027-03-01&to=2027-03-31';

let server;
let scenario;
let client;

beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.mailer.isOffline = false;
  server.clock.setTime('2027-03-10T10:00-05:00');
  await server.db.$client.query('delete from email_deliveries; delete from summary_entries');
  scenario = await createRecipientScenario(server);
  client = await scenario.createUser({ role: 'client', siteIds: [scenario.site.id] });
});

const saveTemplate = (isInternal) =>
  scenario.putRecord(`/admin/templates/${scenario.template.id}`, {
    ...scenario.template,
    isInternal,
  });
const saveSchedule = () =>
  scenario.putRecord(
    `/schedules/${randomUUID()}`,
    scenario.createScheduleBody({ templateId: scenario.template.id }),
  );

it('keeps an inspection and its schedule from recipients and clients, but not from staff', async () => {
  await scenario.saveSite([
    { email: 'ana@example.org' },
    { email: 'daily@example.org', deliveryMode: 'daily' },
  ]);
  const template = await saveTemplate(true);
  const schedule = await saveSchedule();
  const inspection = await scenario.uploadInspection({ template, ratings: RATINGS.critical });
  const path = `/inspections/${inspection.id}`;

  expect(inspection).toMatchObject({ isInternal: true, recipients: [] });
  expect((await scenario.request('POST', `${path}/send-score`)).status).toBe(409);
  expect(await scenario.runJobAt('2027-03-11T07:00-05:00')).toEqual([]);
  expect((await scenario.getJson(`/reports?${RANGE}`)).inspectionCount).toBe(1);
  expect((await scenario.getJson(`/reports?${RANGE}`, client)).inspectionCount).toBe(0);
  expect(await scenario.getJson(`/reports/coverage?${RANGE}`, client)).toMatchObject({
    completedCount: 0,
    missedCount: 0,
    dueCount: 0,
  });
  for (const hiddenPath of [path, `${path}/pdf`]) {
    expect((await scenario.request('GET', hiddenPath, undefined, client)).status).toBe(404);
  }
  const { cursor } = await scenario.getJson('/sync/bootstrap', client);
  for (const listPath of [
    '/sync/bootstrap',
    `/sync/changes?since=${cursor}`,
    '/inspections',
    '/reports/export',
    `/reports/failing-items?${RANGE}`,
  ]) {
    const { status, bytes } = await scenario.request('GET', listPath, undefined, client);
    expect(status).toBe(200);
    expect(bytes.toString()).not.toMatch(
      new RegExp([inspection.id, schedule.id, template.id].join('|')),
    );
  }
});

it('decides by the version that was inspected, so a later change hides and reveals nothing', async () => {
  await scenario.saveSite([{ email: 'ana@example.org' }]);
  const template = await saveTemplate(true);
  expect([template.version, (await saveTemplate(undefined)).isInternal]).toEqual([2, true]);
  const lateUpload = await scenario.uploadInspection();
  await scenario.uploadInspection({ template });
  expect((await scenario.getJson('/sync/bootstrap', client)).templates).toMatchObject([
    { version: 1, isInternal: false },
  ]);

  expect((await saveTemplate(null)).version).toBe(3);

  expect(await sendDueEmails(server)).toHaveLength(1);
  expect((await scenario.getJson('/inspections', client)).inspections).toMatchObject([
    { id: lateUpload.id },
  ]);
});

it("counts for a client only the periods in which a schedule's template was not internal", async () => {
  await saveSchedule();
  await saveTemplate(true);
  const getCoverage = (user?) => scenario.getJson(`/reports/coverage?${RANGE}`, user);
  server.clock.setTime('2027-03-13T10:00-05:00');
  expect(await getCoverage(client)).toMatchObject({ missedCount: 2, dueCount: 0 });

  await saveTemplate(false);

  expect(await getCoverage()).toMatchObject({ missedCount: 5, dueCount: 1 });
  expect(await getCoverage(client)).toMatchObject({ missedCount: 2, dueCount: 1 });
});

it("leaves its orders out of a client's figures, also before the inspection arrives", async () => {
  const released = await scenario.uploadInspection();
  const internal = await scenario.uploadInspection({ template: await saveTemplate(true) });
  for (const source of [
    { inspectionId: internal.id },
    { inspectionId: randomUUID(), isInspectionInternal: true },
    { inspectionId: released.id, isInspectionInternal: true },
  ]) {
    await scenario.putRecord(`/workorders/${randomUUID()}`, scenario.createWorkOrderBody(source));
  }
  server.clock.setTime('2027-03-13T10:00-05:00');

  expect((await scenario.getJson(`/reports/workorders?${RANGE}`)).lateCount).toBe(3);
  expect((await scenario.getJson(`/reports/workorders?${RANGE}`, client)).lateCount).toBe(1);
});
