import { MINUTE_MS } from '@tallywalk/core';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { runEscalations } from '../../apps/server/src/features/escalation/escalationJob';
import { expectError } from '../support/expectError';
import { createEmptyOrganisation } from '../support/factories';
import { createFeedReader } from '../support/feedReader';
import { getSubjectsByName, sendDueEmails } from '../support/outbox';
import { createTestServer } from '../support/testServer';
import { createWorkOrderScenario } from '../support/workOrderScenario';

let server;
let scenario;
beforeAll(async () => void (server = await createTestServer()));
afterAll(() => server.close());
beforeEach(async () => void (scenario = await createWorkOrderScenario(server)));

const requestAsAdmin = (...request) => scenario.sendRequest(scenario.admin, ...request);
const removeUser = ({ id }, query = '') => requestAsAdmin('DELETE', `/admin/users/${id}?${query}`);
const deactivateUser = (user, query = '') =>
  requestAsAdmin('PUT', `/admin/users/${user.id}?${query}`, {
    ...user,
    password: null,
    active: false,
  });
const createOrder = (fields = {}) => scenario.createOrder({ title: 'Leak', ...fields });

async function collectMessages(action) {
  await sendDueEmails(server);
  await action();
  return sendDueEmails(server);
}

const collectSubjects = async (action) =>
  getSubjectsByName(await collectMessages(action), scenario.users);

async function listTitlesToReassign() {
  const { body } = await requestAsAdmin('GET', '/workorders?inactiveAssignee=true');
  return body.workOrders.map(({ title }) => title).sort();
}

describe.each([
  ['a deactivation', deactivateUser],
  ['a removal', removeUser],
])('%s', (_, endAccess) => {
  it('gives the active orders to reassignToId, and leaves the finished ones', async () => {
    const { admin, assignee, otherAssignee, applyTransitions, getOrder } = scenario;
    const started = await applyTransitions(assignee, await createOrder(), 'start');
    const completed = await applyTransitions(assignee, await createOrder(), 'start', 'complete');
    const reader = await createFeedReader(server, otherAssignee);
    await reader.readPages();
    const reassignOrders = () => endAccess(assignee, `reassignToId=${otherAssignee.id}`);

    expect(await collectSubjects(reassignOrders)).toEqual({ Omar: 'Assigned to you: Leak' });
    expect(await collectSubjects(reassignOrders)).toEqual({});
    const [{ workOrders }] = await reader.readPages();
    expect(workOrders).toMatchObject([
      { id: started.id, status: 'in_progress', assigneeId: otherAssignee.id },
    ]);
    expect(workOrders[0].events.at(-1)).toMatchObject({ type: 'reassigned', byUserId: admin.id });
    expect((await getOrder(completed)).assigneeId).toBe(assignee.id);
    expect(await listTitlesToReassign()).toEqual([]);
  });

  it('reports an order whose history has no room for the reassignment, and moves the rest', async () => {
    const { admin, assignee, otherAssignee } = scenario;
    await createOrder();
    const { id, events } = await scenario.createOrder({ title: 'Long' });
    // Release 1.0 had no limit.
    const note = { ...events[0], type: 'note', text: 'x'.repeat(2000) };
    await server.db.$client.query('update work_orders set events = events || $1 where id = $2', [
      JSON.stringify(Array(700).fill(note)),
      id,
    ]);
    expect(
      await collectSubjects(() => endAccess(assignee, `reassignToId=${otherAssignee.id}`)),
    ).toEqual({
      Omar: 'Assigned to you: Leak',
      [admin.name]: 'Needs reassigning: Long',
    });
  });

  it('changes nothing unless reassignToId is another active user of the organisation', async () => {
    const { assignee, org } = scenario;
    const outsider = (await createEmptyOrganisation(server)).assignee;
    for (const { id } of [assignee, await org.createUser({ active: false }), outsider]) {
      expectError(await endAccess(assignee, `reassignToId=${id}`), 422, 'unknown_reference');
    }
    expect((await scenario.sendRequest(assignee, 'GET', '/auth/session')).status).toBe(200);
  });

  it('lists the orders that stay behind, and reports them to the admins in one message', async () => {
    const { admin, assignee, supervisor } = scenario;
    await createOrder();
    await createOrder({ title: 'Broken lamp' });
    await createOrder({ title: 'Other work', assigneeId: supervisor.id });
    await scenario.applyTransitions(supervisor, await createOrder({ title: 'Old work' }), 'cancel');

    const messages = await collectMessages(() => endAccess(assignee));
    expect(messages).toMatchObject([
      { to: admin.email, subject: 'Needs reassigning: 2 work orders of Abel' },
    ]);
    expect(messages[0].text).toContain('- #2 Broken lamp\n  Harbour Office');
    expect(await collectMessages(() => removeUser(assignee))).toEqual([]);
    expect(await listTitlesToReassign()).toEqual(['Broken lamp', 'Leak']);
    expect((await requestAsAdmin('GET', '/workorders/counts')).body).toMatchObject({
      activeCount: 3,
      inactiveAssigneeCount: 2,
    });

    await scenario.updateUser(assignee, { active: true });
    expect(await listTitlesToReassign()).toEqual([]);
  });
});

describe('an order that reaches an inactive assignee', () => {
  const expectedSubjects = { 'Test admin': 'Needs reassigning: Leak' };

  it('is reported once when an offline phone has raised it', async () => {
    await removeUser(scenario.assignee);
    let order;
    expect(await collectSubjects(async () => (order = await createOrder()))).toEqual(
      expectedSubjects,
    );
    expect(
      await collectSubjects(() => scenario.addNote(scenario.creator, order, { text: 'Worse' })),
    ).toEqual({});
    expect(await listTitlesToReassign()).toEqual(['Leak']);
  });

  it('is reported when an offline phone has reassigned it', async () => {
    const { creator, assignee } = scenario;
    const order = await createOrder({ assigneeId: creator.id });
    await deactivateUser(assignee);
    expect(
      await collectSubjects(() => scenario.editOrder(creator, order, { assigneeId: assignee.id })),
    ).toEqual(expectedSubjects);
  });

  it('is reported when it is reopened', async () => {
    const { assignee, supervisor, applyTransitions } = scenario;
    const order = await applyTransitions(assignee, await createOrder(), 'start', 'complete');
    await deactivateUser(assignee);
    expect(await collectSubjects(() => applyTransitions(supervisor, order, 'reopen'))).toEqual(
      expectedSubjects,
    );
  });

  it('is not reported if it has been reassigned by the time of sending', async () => {
    const { creator, assignee } = scenario;
    await deactivateUser(assignee);
    expect(
      await collectSubjects(async () =>
        scenario.editOrder(creator, await createOrder(), { assigneeId: creator.id }),
      ),
    ).toEqual({});
  });

  it('is reported exactly once when it arrives during the deactivation', async () => {
    const titles = [...'ABCDEFGH'].map((letter) => `Leak ${letter}`);
    const messages = await collectMessages(() =>
      Promise.all([
        removeUser(scenario.assignee),
        ...titles.map((title) => createOrder({ title })),
      ]),
    );
    const adminMessages = messages.filter(({ to }) => to === scenario.admin.email);
    expect(
      adminMessages.flatMap(({ text }) => text.match(/(?<=^- #\d+ )Leak .$/gm)).sort(),
    ).toEqual(titles);
  });

  it('says so when it escalates', async () => {
    await scenario.createOverdueOrder(11);
    await removeUser(scenario.assignee);
    await collectMessages(() => runEscalations(server.context));
    expect(server.mailer.getMessagesTo(scenario.supervisor.email)[0].text).toContain(
      'Abel is deactivated, so it needs a new assignee.',
    );
  });
});

describe('the admins stand in for an inactive creator', () => {
  const expectedFooter = 'you are an admin, and the creator of this work order is deactivated';

  it('at a note and at the completion', async () => {
    const { admin, assignee, creator } = scenario;
    const order = await scenario.applyTransitions(assignee, await createOrder(), 'start');
    await removeUser(creator);
    expect(
      await collectSubjects(() => scenario.addNote(assignee, order, { text: 'Part ordered' })),
    ).toEqual({ [admin.name]: 'New note: Leak' });
    server.clock.advanceTime(MINUTE_MS);
    expect(
      await collectMessages(() => scenario.applyTransitions(assignee, order, 'complete')),
    ).toMatchObject([
      {
        to: admin.email,
        subject: expect.stringContaining('Completed: Leak (#'),
        text: expect.stringContaining(expectedFooter),
      },
    ]);
  });

  it('at an escalation', async () => {
    await scenario.createOverdueOrder(11);
    await removeUser(scenario.creator);
    await collectMessages(() => runEscalations(server.context));
    expect(server.mailer.getMessagesTo(scenario.admin.email)).toMatchObject([
      {
        subject: expect.stringContaining('level 1'),
        text: expect.stringContaining(expectedFooter),
      },
    ]);
  });
});
