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
