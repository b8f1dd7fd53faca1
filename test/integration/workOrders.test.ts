import { randomUUID } from 'node:crypto';
import { buildNoteWrite, DAY_MS } from '@tallywalk/core';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { expectError } from '../support/expectError';
import { createWriteContext, signIn } from '../support/factories';
import { createFeedReader } from '../support/feedReader';
import { uploadPhoto } from '../support/testImages';
import { createTestServer } from '../support/testServer';
import { createWorkOrderScenario } from '../support/workOrderScenario';

let server, scenario, otherScenario;
beforeAll(async () => {
  server = await createTestServer();
  scenario = await createWorkOrderScenario(server);
  otherScenario = await createWorkOrderScenario(server);
});
afterAll(() => server.close());

const putOrder = (user, id, body) => scenario.sendRequest(user, 'PUT', `/workorders/${id}`, body);
const getPath = (user, path) => scenario.sendRequest(user, 'GET', path);

const createReader = async (user) => createFeedReader(server, await signIn(server, user));

async function readOrderIds(reader) {
  const pages = await reader.readPages();
  return {
    ids: pages.flatMap((page) => page.workOrders.map((order) => order.id)),
    removedIds: pages.flatMap((page) => page.removedWorkOrderIds),
  };
}

describe('PUT /workorders/:id', () => {
  it('stores a body with no optional field, and sets the fields that belong to the server', async () => {
    const { creator, assignee, supervisor, site } = scenario;
    const now = server.clock.getTimestamp();
    const id = randomUUID();
    const { body: order } = await putOrder(creator, id, {
      ...{ siteId: site.id, title: 'Leak', priority: 'high', assigneeId: assignee.id },
      ...{ status: 'open', dueAt: '2030-01-01T12:00:00+02:00', createdAt: now, updatedAt: now },
      ...{ orgId: otherScenario.org.id, createdById: supervisor.id, escalationLevel: 3 },
      events: [{ id: randomUUID(), type: 'note', text: 'A\0B', at: now, byUserId: supervisor.id }],
    });
    expect(order).toMatchObject({
      orgId: scenario.org.id,
      createdById: creator.id,
      escalationLevel: 0,
      dueAt: '2030-01-01T10:00:00.000Z',
      events: [{ text: 'AB', byUserId: creator.id, workOrderId: id }],
    });
    expect((await putOrder(assignee, id, order)).body).toEqual(order);
    expect(await scenario.getOrder(order)).toEqual(order);
  });

  it('stores one order for concurrent creations, and every concurrent note', async () => {
    const { creator, assignee, supervisor, admin } = scenario;
    const [id, body] = [randomUUID(), scenario.buildCreation()];
    const replies = await Promise.all([1, 2, 3, 4].map(() => putOrder(creator, id, body)));
    expect(replies.map((reply) => reply.status)).toEqual([200, 200, 200, 200]);
    await Promise.all(
      [creator, assignee, supervisor, admin].map((user) =>
        scenario.addNote(user, replies[0].body, { text: user.name }),
      ),
    );
    expect((await scenario.getOrder({ id })).events).toHaveLength(5);
  });

  it.each([
    ['a site of another organisation', () => ({ siteId: otherScenario.site.id, areaId: null })],
    ['an area of another site', () => ({ areaId: scenario.org.area.id })],
    ['an assignee of another organisation', () => ({ assigneeId: otherScenario.assignee.id })],
  ])('returns 422 and stores nothing for %s', async (_title, getFields) => {
    const id = randomUUID();
    const reply = await putOrder(scenario.creator, id, scenario.buildCreation(getFields()));
    expectError(reply, 422, 'unknown_reference');
    expect((await getPath(scenario.admin, `/workorders/${id}`)).status).toBe(404);
  });

  it('accepts an inspection that has not arrived, and an assignee who is inactive', async () => {
    const inactiveUser = await scenario.org.createUser({ role: 'assignee', active: false });
    const fields = {
      inspectionId: randomUUID(),
      itemId: randomUUID(),
      assigneeId: inactiveUser.id,
    };
    const order = await scenario.createOrder(fields);
    expect(order).toMatchObject(fields);
    expect(await scenario.applyTransitions(inactiveUser, order, 'start')).toEqual({ id: order.id });
    expect((await scenario.getOrder(order)).status).toBe('in_progress');
  });

  it('attaches only photos that exist and that the sender may read', async () => {
    const { creator, assignee, otherAssignee } = scenario;
    const order = await scenario.createOrder();
    const addPhoto = (photoId) =>
      putOrder(
        assignee,
        order.id,
        buildNoteWrite(order, { text: '', photoIds: [photoId] }, createWriteContext(server)),
      );
    const missingId = randomUUID();
    expect((await addPhoto(missingId)).body.error).toMatchObject({
      code: 'photo_missing',
      details: { photoIds: [missingId] },
    });
    expect((await addPhoto(await uploadPhoto(server, otherAssignee))).status).toBe(403);

    const photoId = await uploadPhoto(server, assignee);
    expect((await addPhoto(photoId)).body.photoIds).toEqual([photoId]);
    expect((await getPath(creator, `/photos/${photoId}`)).status).toBe(200);
  });

  it('stores the same id in two organisations as two records', async () => {
    const order = await scenario.createOrder();
    expect((await getPath(otherScenario.admin, `/workorders/${order.id}`)).status).toBe(404);
    await putOrder(otherScenario.admin, order.id, otherScenario.buildCreation({ title: 'Other' }));
    expect((await otherScenario.getOrder(order)).title).toBe('Other');
    expect(await scenario.getOrder(order)).toEqual(order);
  });
});

describe('change feed', () => {
  it('moves a reassigned order from the former assignee to the new one', async () => {
    const { assignee, otherAssignee, supervisor, org } = scenario;
    const order = await scenario.createOrder();
    const readers = await Promise.all([assignee, otherAssignee, org.inspector].map(createReader));
    const firstPulls = await Promise.all(readers.map(readOrderIds));
    expect(firstPulls.map(({ ids }) => ids.includes(order.id))).toEqual([true, false, false]);

    await scenario.editOrder(supervisor, order, { assigneeId: otherAssignee.id });
    expect(await Promise.all(readers.map(readOrderIds))).toMatchObject([
      { ids: [], removedIds: [order.id] },
      { ids: [order.id], removedIds: [] },
      { ids: [], removedIds: [] },
    ]);
    expect((await getPath(assignee, `/workorders/${order.id}`)).status).toBe(403);
    expect(await scenario.addNote(assignee, order, { text: 'Late' })).toEqual({ id: order.id });
  });

  it('gives a new phone no order that ended over 90 days ago', async () => {
    const { creator } = scenario;
    const openOrder = await scenario.createOrder();
    const endedOrder = await scenario.applyTransitions(
      creator,
      await scenario.createOrder(),
      'cancel',
    );
    expect((await readOrderIds(await createReader(creator))).ids).toContain(endedOrder.id);
    server.clock.advanceTime(91 * DAY_MS);
    const { ids } = await readOrderIds(await createReader(creator));
    expect([ids.includes(openOrder.id), ids.includes(endedOrder.id)]).toEqual([true, false]);
  });
});
