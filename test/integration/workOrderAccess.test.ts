import { randomUUID } from 'node:crypto';
import { DAY_MS, getWorkOrderHistory, HOUR_MS } from '@tallywalk/core';
import map from 'lodash/map.js';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { runEscalations } from '../../apps/server/src/features/escalation/escalationJob';
import { API_I18N } from '../../apps/server/src/i18n';
import { expectError } from '../support/expectError';
import { createFeedReader } from '../support/feedReader';
import { sendDueEmails } from '../support/outbox';
import { createSiteScenario } from '../support/siteScenario';
import { createTestServer } from '../support/testServer';

let server, scenario, org, contractor, secondSite;
beforeAll(async () => {
  server = await createTestServer();
  return server.close;
});
beforeEach(async () => {
  scenario = await createSiteScenario(server);
  org = scenario.org;
  contractor = await org.createUser({ role: 'assignee', siteIds: [] });
  secondSite = await org.createSite({ name: 'Second site' });
});

const createOrder = async (fields = {}) => (await scenario.createOrder(org.inspector, fields)).body;
const getSecondLocation = () => ({ siteId: secondSite.id, areaId: null });
const putRecord = (path, body) => scenario.sendRequest(org.admin, 'PUT', `/admin/${path}`, body);

async function receiveEmails({ email }) {
  await sendDueEmails(server);
  return server.mailer.getMessagesTo(email);
}

describe('an assignee without the site', () => {
  it("gets the names of the order's site and area, and of no other", async () => {
    await putRecord(`sites/${org.site.id}`, { ...org.site, clientName: 'Acme Health' });
    await org.createArea({ siteId: org.site.id, name: 'Server room' });
    await createOrder({ assigneeId: contractor.id });
    const { sites, areas } = await scenario.getBody(contractor, '/sync/bootstrap');
    expect(sites).toMatchObject([{ name: org.site.name, clientName: null, recipientEmails: [] }]);
    expect(areas).toMatchObject([{ name: org.area.name }]);
  });

  it('gets the one item that the order came from, when its inspection arrives', async () => {
    const inspectionId = randomUUID();
    const item = org.template.items[1];
    await createOrder({ assigneeId: contractor.id, inspectionId, itemId: item.id });
    const feed = await createFeedReader(server, contractor);
    await feed.readPages();
    const { results } = (await scenario.uploadFindings(org.inspector, { id: inspectionId })).body;

    const [{ workOrders, inspections }] = await feed.readPages();
    expect(workOrders).toMatchObject([{ sourceItem: { items: [item], results: [results[1]] } }]);
    expect(inspections).toEqual([]);
    expect(await scenario.getStatus(contractor, `/inspections/${inspectionId}`)).toBe(404);
    expect(await scenario.getStatus(contractor, `/photos/${results[0].photoIds[0]}`)).toBe(404);
    expect(await scenario.getStatus(contractor, `/photos/${results[1].photoIds[0]}`)).toBe(200);
  });

  it('reports a fault where they have an order, and nowhere else', async () => {
    expectError(await scenario.createOrder(contractor), 422, 'unknown_reference');
    await createOrder({ assigneeId: contractor.id });
    const { body: order } = await scenario.createOrder(contractor);
    expect(order).toMatchObject({ siteId: org.site.id, createdById: contractor.id });
    expectError(
      await scenario.createOrder(contractor, getSecondLocation()),
      422,
      'unknown_reference',
    );
    expectError(
      await scenario.editOrder(contractor, order, getSecondLocation()),
      422,
      'unknown_reference',
    );
  });

  it.each([
    ['reassigned', 29, 200],
    ['moved', 29, 200],
    ['reassigned', 31, 422],
  ])(
    'uploads a fault where their order was %s %i days ago, with status %i',
    async (change, dayCount, expectedStatus) => {
      const order = await createOrder({ assigneeId: contractor.id });
      await scenario.editOrder(
        org.admin,
        order,
        change === 'moved' ? getSecondLocation() : { assigneeId: org.assignee.id },
      );
      server.clock.advanceTime(dayCount * DAY_MS);
      expect((await scenario.createOrder(contractor)).status).toBe(expectedStatus);
    },
  );

  it('is not e-mailed the new details of an order that was taken from them', async () => {
    const order = await createOrder({ assigneeId: contractor.id });
    const changes = {
      ...getSecondLocation(),
      assigneeId: org.assignee.id,
      description: 'Door code',
    };
    await scenario.editOrder(org.admin, order, changes);
    const messages = await receiveEmails(contractor);
    expect(messages).toHaveLength(2);
    expect(JSON.stringify(messages)).not.toMatch(/Second site|Door code/);
  });
});

describe("a reference to another site's records", () => {
  let inspector;
  beforeEach(async () => {
    inspector = await org.createUser({ siteIds: [secondSite.id] });
  });

  it('gets the reply of a reference to nothing', async () => {
    const [photoId] = (await scenario.uploadFindings(org.inspector)).body.results[0].photoIds;
    const client = await org.createUser({ role: 'client', siteIds: [org.site.id] });
    for (const [id, createFields] of [
      [org.site.id, (siteId) => ({ siteId })],
      [org.area.id, (areaId) => ({ areaId })],
      [client.id, (assigneeId) => ({ assigneeId })],
      [photoId, (id) => ({ photoIds: [id] })],
    ]) {
      async function getRefusal(referencedId) {
        const fields = { ...getSecondLocation(), ...createFields(referencedId) };
        const { status, bytes } = await scenario.createOrder(inspector, fields);
        expect(status).toBe(422);
        return bytes.toString().replaceAll(referencedId, '');
      }
      expect(await getRefusal(id)).toBe(await getRefusal(randomUUID()));
    }
  });

  it('opens no item of an inspection, before or after its upload', async () => {
    const source = { inspectionId: randomUUID(), itemId: org.template.items[0].id };
    await createOrder({ assigneeId: inspector.id });
    expectError(await scenario.createOrder(inspector, source), 422, 'unknown_reference');
    const ownSiteFields = { ...source, ...getSecondLocation() };
    const { body: order } = await scenario.createOrder(inspector, ownSiteFields);

    const { results } = (await scenario.uploadFindings(org.inspector, { id: source.inspectionId }))
      .body;
    expectError(await scenario.createOrder(inspector, ownSiteFields), 422, 'unknown_reference');
    const { body: movedOrder } = await scenario.editOrder(inspector, order, {
      siteId: org.site.id,
    });
    expect(movedOrder.siteId).toBe(org.site.id);
    expect(movedOrder).not.toHaveProperty('sourceItem');
    expect(await scenario.getStatus(inspector, `/photos/${results[0].photoIds[0]}`)).toBe(404);
  });
});

describe('a supervisor without the site', () => {
  it("lists their own order with an assignee's rights, and cannot touch another", async () => {
    const supervisor = await org.createUser({ role: 'supervisor', siteIds: [secondSite.id] });
    const [ownOrder, otherOrder] = [
      await createOrder({ assigneeId: supervisor.id }),
      await createOrder(),
    ];
    expect(map((await scenario.getBody(supervisor, '/workorders')).workOrders, 'id')).toEqual([
      ownOrder.id,
    ]);
    expect((await scenario.getBody(supervisor, '/workorders/counts')).activeCount).toBe(1);

    const cancelOrder = (order) =>
      scenario.applyTransition(supervisor, order, { transition: 'cancel' });
    expectError(await cancelOrder(ownOrder), 403, 'forbidden');
    expectError(await cancelOrder(otherOrder), 422, 'unknown_reference');
    expectError(
      await scenario.createOrder(supervisor, getSecondLocation(), otherOrder.id),
      422,
      'unknown_reference',
    );
    const { body } = await scenario.applyTransition(supervisor, ownOrder, { transition: 'start' });
    expect(body.status).toBe('in_progress');
  });

  it('uploads queued changes for 30 days after the site was taken', async () => {
    const order = await createOrder();
    const { id: inspectionId, results } = (await scenario.uploadFindings(org.inspector)).body;
    await scenario.updateUser(org.supervisor, { siteIds: [secondSite.id] });

    const edit = await scenario.editOrder(org.supervisor, order, { priority: 'urgent' });
    expect(edit.body).toEqual({ id: order.id });
    expect((await scenario.getBody(org.admin, `/workorders/${order.id}`)).priority).toBe('urgent');
    const id = randomUUID();
    const creation = await scenario.createOrder(
      org.supervisor,
      { inspectionId, ...results[0] },
      id,
    );
    expect(creation.body).toEqual({ id });

    server.clock.advanceTime(30 * DAY_MS);
    expectError(
      await scenario.addNote(org.supervisor, order, { text: 'Late' }),
      422,
      'unknown_reference',
    );
  });

  it.each([
    ['Assigned to Sam', () => ({ assigneeId: org.supervisor.id })],
    ['Location changed', getSecondLocation],
  ])(
    'gains no access by a queued edit, which the history keeps: %s',
    async (detail, getChanges) => {
      const order = await createOrder();
      const { id, assigneeId, siteId } = order;
      await scenario.updateUser(org.supervisor, { siteIds: [secondSite.id] });

      const changes = { ...getChanges(), priority: 'urgent' };
      expect((await scenario.editOrder(org.supervisor, order, changes)).body).toEqual({ id });

      expect(await scenario.getStatus(org.supervisor, `/workorders/${id}`)).toBe(404);
      expect(await receiveEmails(org.supervisor)).toEqual([]);
      const stored = await scenario.getBody(org.admin, `/workorders/${id}`);
      expect(stored).toMatchObject({ assigneeId, siteId, priority: 'urgent' });
      expect(getWorkOrderHistory(stored, { ...API_I18N, getUserName: () => 'Sam' })).toMatchObject([
        { type: 'created' },
        { title: 'Edited by Sam', detail: 'Priority set to Urgent' },
        {
          title: 'Sam tried to edit it',
          detail,
          notice: 'No effect: they no longer had this site.',
        },
      ]);
    },
  );

  it('uploads the queued completion of a job that they took after the site was taken', async () => {
    const order = await createOrder();
    await scenario.updateUser(org.supervisor, { siteIds: [] });
    const assigneeId = org.supervisor.id;
    await scenario.editOrder(org.supervisor, order, { assigneeId });
    for (const [status, transition] of [
      ['open', 'start'],
      ['in_progress', 'complete'],
    ]) {
      server.clock.advanceTime(1000);
      const phoneCopy = { ...order, assigneeId, status };
      await scenario.applyTransition(org.supervisor, phoneCopy, { transition, note: 'Fixed' });
    }
    expect(await scenario.getBody(org.admin, `/workorders/${order.id}`)).toMatchObject({
      status: 'completed',
      assigneeId: order.assigneeId,
    });
  });
});

describe('escalation', () => {
  async function escalateTo(notifyUserIds, fields = {}) {
    const rule = await org.createEscalationRule({
      levels: [{ afterMinutesOverdue: 0, notifyUserIds }],
    });
    await putRecord(`sites/${org.site.id}`, { ...org.site, escalationRuleId: rule.id });
    const order = await createOrder({ dueAt: server.clock.getTimestamp(-HOUR_MS), ...fields });
    await runEscalations(server.context);
    return order;
  }

  it.each(['supervisor', 'assignee'])(
    'opens the order, and no other, to a named %s',
    async (role) => {
      const user = await org.createUser({ role, siteIds: [] });
      const [order, otherOrder] = [await escalateTo([user.id]), await createOrder()];
      expect(await receiveEmails(user)).toMatchObject([
        { text: expect.stringContaining(org.site.name) },
      ]);
      expect(await scenario.getStatus(user, `/workorders/${order.id}`)).toBe(200);
      expect(await scenario.getStatus(user, `/workorders/${otherOrder.id}`)).toBe(404);
      expect((await scenario.addNote(user, order, { text: 'Any news?' })).status).toBe(200);
      expect(await scenario.getBody(user, '/sync/bootstrap')).toMatchObject({
        sites: [{ name: org.site.name }],
        escalationRules: [{ name: '' }],
      });
    },
  );

  it('does not keep the order open to a former assignee', async () => {
    const order = await escalateTo([org.supervisor.id], { assigneeId: contractor.id });
    await scenario.editOrder(org.admin, order, { assigneeId: org.assignee.id });
    expect(await scenario.getStatus(contractor, `/workorders/${order.id}`)).toBe(404);
    const { length: messageCount } = await receiveEmails(contractor);
    await scenario.applyTransition(org.admin, order, {
      transition: 'cancel',
      note: 'Contract ended',
    });
    expect(await receiveEmails(contractor)).toHaveLength(messageCount);
  });

  it('refuses a client on a level', async () => {
    const { id } = await org.createUser({ role: 'client' });
    const rule = { name: 'Rule', levels: [{ afterMinutesOverdue: 0, notifyUserIds: [id] }] };
    expectError(
      await putRecord(`escalation-rules/${randomUUID()}`, rule),
      422,
      'unknown_reference',
    );
  });

  it('treats a user who became a client as one who has left', async () => {
    await createOrder({ assigneeId: org.supervisor.id });
    await scenario.updateUser(org.supervisor, { role: 'client', siteIds: [org.site.id] });
    const order = await escalateTo([org.supervisor.id]);

    expect(await receiveEmails(org.supervisor)).toEqual([]);
    expect(map(await receiveEmails(org.admin), 'subject').sort()).toEqual([
      expect.stringContaining('Escalated to level 1: Test order (#'),
      expect.stringContaining('Needs reassigning: Test order (#'),
    ]);
    expect(await scenario.getStatus(org.supervisor, `/workorders/${order.id}`)).toBe(403);
    const { users } = await scenario.getBody(org.inspector, '/sync/bootstrap');
    expect(users.find(({ id }) => id === org.supervisor.id).active).toBe(false);
  });
});
