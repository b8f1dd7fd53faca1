import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { HOUR_MS } from '@tallywalk/core';
import countBy from 'lodash/countBy.js';
import times from 'lodash/times.js';
import pLimit from 'p-limit';
import { beforeAll, beforeEach, expect, it } from 'vitest';
import { sendDueEmails } from '../support/outbox';
import { createRequestScenario } from '../support/requestScenario';
import { createTestServer } from '../support/testServer';

const CONNECTION_COUNT = 20;

let server, secondServer, scenario, org;

/** Posts `count` forms, to the two servers in turn. Returns the number of replies of each status. */
async function postRequests(count, getInput = (_index) => ({})) {
  const runLimited = pLimit(CONNECTION_COUNT);
  function postRequest(index) {
    const { area, address = `198.51.100.${index % 250}`, ...fields } = getInput(index);
    const target = index % 2 === 0 ? server : secondServer;
    return scenario.postRequest(fields, { area, target, headers: { 'x-forwarded-for': address } });
  }
  const replies = await Promise.all(times(count, (index) => runLimited(postRequest, index)));
  return countBy(replies, 'status');
}

const createAreas = (count) =>
  Promise.all(times(count, () => org.createArea({ siteId: org.site.id })));

beforeAll(async () => {
  const settings = { trustedProxies: ['127.0.0.1'] };
  server = await createTestServer({ settings });
  secondServer = await createTestServer({
    settings,
    database: server.database,
    clock: server.clock,
  });
  return () => secondServer.close().then(server.close);
});

beforeEach(async () => {
  scenario = await createRequestScenario(server);
  org = scenario.org;
});

it('makes 10 orders and e-mails of 1,000 requests to one label, then refuses before the body, and leaves other labels open', async () => {
  expect(await postRequests(1000, () => ({ address: '127.0.0.1' }))).toEqual({ 303: 10, 429: 990 });
  expect(await scenario.listOrders()).toHaveLength(10);
  await sendDueEmails(server);
  expect((await scenario.getBody(org.admin, '/admin/emails')).deliveries).toHaveLength(10);

  const upload = createRequest(`${server.url}/a/${org.area.labelToken}`, {
    method: 'POST',
    headers: { 'content-type': 'multipart/form-data; boundary=b' },
  });
  upload.on('error', () => {}).flushHeaders();
  const [response] = await once(upload, 'response');
  upload.destroy();
  expect([response.statusCode, response.headers['retry-after']]).toEqual([429, '3600']);

  const [area] = await createAreas(1);
  expect((await scenario.postRequest({}, { area })).status).toBe(303);
});

it("answers a repeat at a label's limit, and keeps a refused form's text without decoding its photo", async () => {
  await postRequests(9);
  const fields = { submissionId: randomUUID() };
  const { statusPath } = await scenario.postRequest(fields);
  expect(await scenario.postRequest(fields)).toMatchObject({ status: 303, statusPath });

  const { status, page } = await scenario.postRequest({
    description: 'No soap',
    photo: Buffer.from('not an image'),
  });
  expect(status).toBe(429);
  expect(page).toContain('Try again in 1 h');
  expect(page).toContain('No soap</textarea>');
});

it('allows a label 20 requests a day, and starts again with a new token', async () => {
  for (const expectedCounts of [{ 303: 10 }, { 303: 10 }, { 429: 10 }]) {
    expect(await postRequests(10)).toEqual(expectedCounts);
    server.clock.advanceTime(HOUR_MS);
  }
  const { body: area } = await scenario.sendRequest(
    org.admin,
    'POST',
    `/admin/areas/${org.area.id}/label-token`,
  );
  expect((await scenario.postRequest({}, { area })).status).toBe(303);
});

it.each([
  ['site', {}, 60],
  ['network address', { address: '203.0.113.7' }, 40],
  ['e-mail address', { email: 'ana@example.org' }, 20],
])('limits one %s across labels', async (_subject, input, expectedCount) => {
  const areas = await createAreas(7);
  const counts = await postRequests(expectedCount + 3, (index) => ({
    ...input,
    area: areas[index % areas.length],
  }));
  expect(counts).toEqual({ 303: expectedCount, 429: 3 });
});
