import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, expect, it } from 'vitest';
import { createEmail } from '../support/factories';
import { sendDueEmails } from '../support/outbox';
import { createRequestForm, createRequestScenario } from '../support/requestScenario';
import { uploadPhoto } from '../support/testImages';
import { createTestServer } from '../support/testServer';

let server, scenario, org, client;

const postRequest = (fields = {}) =>
  scenario.sendRequest(
    client,
    'POST',
    '/requests',
    createRequestForm({ siteId: org.site.id, ...fields }),
  );
const listRequests = async (user) => (await scenario.getBody(user, '/requests')).requests;

beforeAll(async () => {
  server = await createTestServer();
  return server.close;
});

beforeEach(async () => {
  scenario = await createRequestScenario(server);
  org = scenario.org;
  client = await org.createUser({ role: 'client', siteIds: [org.site.id] });
});

it("makes one order of a client's repeated request, and shows its fix to that client alone", async () => {
  const fields = { submissionId: randomUUID(), areaId: org.area.id };
  const { body: request } = await postRequest(fields);
  expect(request).toMatchObject({ number: 1, status: 'received', areaName: org.area.name });
  expect((await postRequest(fields)).body).toEqual(request);
  const orders = await scenario.listOrders();
  expect(orders).toMatchObject([{ requester: { name: client.name, email: client.email } }]);

  const [notePhotoId, afterPhotoId] = [
    await uploadPhoto(server, org.assignee),
    await uploadPhoto(server, org.assignee),
  ];
  const note = await scenario.addNote(org.assignee, orders[0], {
    text: '',
    photoIds: [notePhotoId],
  });
  const order = await scenario.completeOrder(note.body, {
    photoIds: [afterPhotoId],
    isProof: true,
  });
  await sendDueEmails(server);

  expect(await listRequests(client)).toEqual([
    { ...request, status: 'fixed', fixedAt: order.completedAt, photoIds: [afterPhotoId] },
  ]);
  expect(server.mailer.getMessagesTo(client.email)).toHaveLength(1);
  expect(await scenario.getStatus(client, `/photos/${afterPhotoId}`)).toBe(200);
  expect(await scenario.getStatus(client, `/photos/${notePhotoId}`)).toBe(404);
  expect(await scenario.getStatus(client, `/workorders/${order.id}`)).toBe(403);

  await scenario.updateUser(client, { siteIds: [] });
  for (const user of [client, await org.createUser({ role: 'client', siteIds: [org.site.id] })]) {
    expect(await listRequests(user)).toEqual([]);
    expect(await scenario.getStatus(user, `/photos/${afterPhotoId}`)).toBe(404);
  }
});

it("refuses another site, another site's area, and a site that accepts no requests", async () => {
  const site = await org.createSite({ acceptsRequests: true, defaultAssigneeId: org.assignee.id });
  const area = await org.createArea({ siteId: site.id });
  expect((await postRequest({ siteId: site.id })).status).toBe(422);
  expect((await postRequest({ areaId: area.id })).status).toBe(422);
  await scenario.updateSite({ acceptsRequests: false });
  expect((await postRequest()).status).toBe(403);
  expect(await scenario.listOrders()).toEqual([]);
});

async function completeRequest() {
  await postRequest();
  const [order] = await scenario.listOrders();
  await scenario.completeOrder(order, {});
}

it.each([{ siteIds: [] }, { active: false }])(
  "ends a client's status link, and sends no waiting e-mail, after %o",
  async (changes) => {
    await completeRequest();
    await sendDueEmails(server);
    const [statusPath] = /\/s\/[\w-]+/.exec(server.mailer.getMessagesTo(client.email)[0].text);
    expect((await server.request('GET', statusPath)).status).toBe(200);
    server.clock.advanceTime(1000);
    await completeRequest();

    await scenario.updateUser(client, changes);
    await sendDueEmails(server);

    expect(server.mailer.getMessagesTo(client.email)).toHaveLength(1);
    expect((await server.request('GET', statusPath)).status).toBe(404);
  },
);

it("sends a waiting completion e-mail to a client's current address", async () => {
  await completeRequest();
  const email = createEmail();
  await scenario.updateUser(client, { email, keepsPassword: true });
  await sendDueEmails(server);
  expect(server.mailer.getMessagesTo(client.email)).toEqual([]);
  expect(server.mailer.getMessagesTo(email)).toMatchObject([
    { text: expect.stringContaining('/s/') },
  ]);
});
