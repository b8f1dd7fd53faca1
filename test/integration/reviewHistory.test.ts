import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { createRecipientScenario, RATINGS } from '../support/recipientScenario';
import { readPdf } from '../support/reportFixtures';
import { createTestServer } from '../support/testServer';

let server;
let scenario;

beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.setTime('2027-03-20T10:00-04:00');
  scenario = await createRecipientScenario(server);
});

async function readMarchReview() {
  const { bytes } = await scenario.request('GET', '/reports/pdf?from=2027-03-01&to=2027-03-31');
  return (await readPdf(bytes)).text;
}

it.each([
  {
    days: ['02-10', '03-10'],
    expectedTile: '1 critical 1 still open 1 older one open',
    expectedRow: '10 Feb and 1 more time',
  },
  {
    days: ['03-08', '03-09', '03-10'],
    expectedTile: '3 critical 3 still open Fixed on time',
    expectedRow: '8 Mar and 2 more times',
  },
])('counts each open fault of an item that failed on $days', async (testCase) => {
  for (const day of testCase.days) {
    const { id, results } = await scenario.uploadInspection({
      ratings: RATINGS.critical,
      submittedAt: `2027-${day}T10:00-05:00`,
    });
    const body = scenario.createWorkOrderBody({ inspectionId: id, itemId: results[2].itemId });
    await scenario.putRecord(`/workorders/${randomUUID()}`, body);
  }

  const text = await readMarchReview();

  expect(text).toContain(testCase.expectedTile);
  expect(text).toContain(testCase.expectedRow);
});

it('says that the uninspected areas of an ended period can include later ones', async () => {
  const caveat = 'Areas added since the period ended count as not inspected.';
  await scenario.uploadInspection();
  await scenario.createArea({ siteId: scenario.site.id, name: 'Ward' });
  expect(await readMarchReview()).not.toContain(caveat);
  server.clock.setTime('2027-04-02T10:00-04:00');
  await scenario.createArea({ siteId: scenario.site.id, name: 'New room' });

  expect(await readMarchReview()).toContain(
    `Of those now in use, 2 areas were not inspected. ${caveat}`,
  );
});

it.each(['area', 'site'])('accounts for a missed area whose %s was archived', async (entity) => {
  const site = await scenario.createSite({ name: 'Depot' });
  const { id, name } = await scenario.createArea({ siteId: site.id, name: 'Ward' });
  const inspectedArea = await scenario.createArea({ siteId: site.id, name: 'Lobby' });
  const body = scenario.createScheduleBody({
    templateId: scenario.template.id,
    siteIds: [site.id],
    periodUnit: 'month',
    startDate: '2027-03-01',
  });
  await scenario.putRecord(`/schedules/${randomUUID()}`, body);
  await scenario.uploadInspection({ area: inspectedArea });
  server.clock.setTime('2027-04-01T10:00-04:00');
  expect(await readMarchReview()).not.toContain('since archived');
  if (entity === 'site') await scenario.saveSite([], { site, archived: true });
  else await scenario.putRecord(`/admin/areas/${id}`, { siteId: site.id, name, archived: true });

  const text = await readMarchReview();

  expect(text).toContain('1 of 1 50.0%');
  expect(text).toContain('1 scheduled area, since archived, had no inspection');
});
