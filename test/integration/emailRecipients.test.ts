import { DAY_MS } from '@tallywalk/core';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { runEscalations } from '../../apps/server/src/features/escalation/escalationJob';
import { getSubjectsByName, sendDueEmails } from '../support/outbox';
import { createTestServer } from '../support/testServer';
import { createWorkOrderScenario } from '../support/workOrderScenario';

let server, scenario;
beforeAll(async () => {
  server = await createTestServer();
  scenario = await createWorkOrderScenario(server);
});
afterAll(() => server.close());

const createOrder = (fields = {}) => scenario.createOrder({ title: 'Leak', ...fields });

async function collectSubjects(operation) {
  await sendDueEmails(server);
  await operation();
  return getSubjectsByName(await sendDueEmails(server), scenario.users);
}

it('notifies the assignee of a new order once, however often it is sent', async () => {
  const subjects = await collectSubjects(async () => {
    const order = await createOrder();
    await scenario.sendRequest(scenario.creator, 'PUT', `/workorders/${order.id}`, order);
  });
  expect(subjects).toEqual({ Abel: 'Assigned to you: Leak' });
});

it('notifies neither the author nor an inactive user', async () => {
  const inactiveUser = await scenario.org.createUser({ active: false });
  expect(await collectSubjects(() => createOrder({ assigneeId: scenario.creator.id }))).toEqual({});
  expect(await collectSubjects(() => createOrder({ assigneeId: inactiveUser.id }))).toEqual({
    [scenario.admin.name]: 'Needs reassigning: Leak',
  });
});

it.each([
  ['the title', () => ({ title: 'Drip' }), {}],
  ['the priority', () => ({ priority: 'urgent' }), { Abel: 'Priority now Urgent: Leak' }],
  [
    'the due time',
    () => ({ dueAt: server.clock.getTimestamp(DAY_MS) }),
    { Abel: 'New due time: Leak' },
  ],
  [
    'the assignee and the priority',
    () => ({ assigneeId: scenario.otherAssignee.id, priority: 'urgent' }),
    { Omar: 'Urgent, assigned to you: Leak', Abel: 'Reassigned: Leak' },
  ],
])(
  'sends the expected messages for an edit of %s',
  async (_title, getChanges, expectedSubjects) => {
    const order = await createOrder();
    expect(
      await collectSubjects(() => scenario.editOrder(scenario.supervisor, order, getChanges())),
    ).toEqual(expectedSubjects);
  },
);

it.each([
  ['supervisor', { Ines: 'New note: Leak', Abel: 'New note: Leak' }],
  ['assignee', { Ines: 'New note: Leak' }],
])('notifies the other parties of a note by the %s', async (authorKey, expectedSubjects) => {
  const order = await createOrder();
  expect(
    await collectSubjects(() =>
      scenario.addNote(scenario[authorKey], order, { text: 'Part ordered' }),
    ),
  ).toEqual(expectedSubjects);
});

it.each([
  ['start', [], {}],
  [
    'complete',
    ['start'],
    { Ines: 'Completed: Leak', Abel: 'Completed: Leak', Sara: 'Completed: Leak' },
  ],
  ['cancel', [], { Ines: 'Cancelled: Leak', Abel: 'Cancelled: Leak', Sara: 'Cancelled: Leak' }],
  ['reopen', ['start', 'complete'], { Abel: 'Reopened: Leak' }],
  ['close', ['start', 'complete'], {}],
])(
  'sends the expected messages for %s on an escalated order',
  async (transition, history, expectedSubjects) => {
    const { admin } = scenario;
    const overdueOrder = await scenario.createOverdueOrder(11, { title: 'Leak' });
    await runEscalations(server.context);
    const order = await scenario.applyTransitions(admin, overdueOrder, ...history);
    expect(
      await collectSubjects(() => scenario.applyTransitions(admin, order, transition)),
    ).toEqual(expectedSubjects);
  },
);

it('notifies the creator of a completion that arrives after a cancellation', async () => {
  const { assignee, creator } = scenario;
  const order = await scenario.applyTransitions(assignee, await createOrder(), 'start');
  await scenario.applyTransitions(creator, order, 'cancel');
  expect(
    await collectSubjects(() => scenario.applyTransitions(assignee, order, 'complete')),
  ).toEqual({ Ines: 'Work done on a cancelled order: Leak' });
});

it.each([
  [
    'Assigned to you (since cancelled)',
    (order) => scenario.applyTransitions(scenario.admin, order, 'cancel'),
  ],
  [
    'Assigned to you (since reassigned to Omar)',
    (order) => scenario.editOrder(scenario.admin, order, { assigneeId: scenario.otherAssignee.id }),
  ],
  [
    'Completed (since reopened)',
    (order) => scenario.applyTransitions(scenario.admin, order, 'start', 'complete', 'reopen'),
  ],
])('gives a delayed message the subject %s', async (expectedTitle, changeOrder) => {
  await changeOrder(await createOrder());
  const subjects = (await sendDueEmails(server)).map((message) => message.subject);
  expect(subjects).toContainEqual(expect.stringContaining(`${expectedTitle}: Leak (#`));
});
