import { randomUUID } from 'node:crypto';
import omit from 'lodash/omit.js';
import { expect, it } from 'vitest';
import {
  admin,
  applyWrite,
  assignee,
  buildCreation,
  buildEdit,
  buildNote,
  buildTransition,
  createFormatters,
  createOrder,
  creator,
  getTime,
  otherAssignee,
  supervisor,
} from '../../../../test/support/workOrderFixtures';
import { getWorkOrderHistory } from './history';
import { WORK_ORDER_TRANSITIONS } from './permissions';

const FORMATTERS = createFormatters('en');

function listHistory(order, formatters = FORMATTERS) {
  return getWorkOrderHistory(order, formatters).map(({ title, notice, detail }) =>
    notice ? [title, notice, detail] : [title, detail],
  );
}

it('describes events and edits, oldest first', () => {
  const copy = createOrder('start');
  const order = [
    [supervisor, buildEdit(copy, { priority: 'urgent', dueAt: getTime(90) }, 2)],
    [assignee, buildNote(copy, { text: '', photoIds: [randomUUID()] }, 3)],
    [supervisor, buildEdit(copy, { assigneeId: otherAssignee.id }, 4)],
    [assignee, buildTransition(copy, 'complete', 5)],
    [creator, buildTransition(copy, 'cancel', 6, { note: 'Duplicate' })],
    [otherAssignee, buildTransition(copy, 'complete', 7)],
  ].reduce((stored, [sender, body]) => applyWrite(stored, sender, body), copy);
  expect(listHistory(order)).toEqual([
    ['Created by Ines', ''],
    ['Started by Sara', ''],
    ['Edited by Sara', 'Priority set to Urgent; now due 10:30'],
    ['1 photo from Abel', ''],
    ['Reassigned to Omar by Sara', ''],
    [
      'Abel marked it completed after it was reassigned',
      'No effect: it had been given to someone else.',
      'Hinge replaced',
    ],
    ['Cancelled by Ines', 'Duplicate'],
    [
      'Omar tried to complete it',
      'No effect: it was already cancelled when this arrived.',
      'Hinge replaced',
    ],
  ]);
});

it('lists the photos that an edit added', () => {
  const copy = createOrder();
  const photoIds = [randomUUID(), randomUUID()];
  const order = applyWrite(copy, creator, buildEdit(copy, { photoIds }, 5));
  expect(getWorkOrderHistory(order, FORMATTERS).at(-1)).toMatchObject({
    title: 'Edited by Ines',
    detail: '2 photos added',
    photoIds,
  });
});

it.each([
  ['start', ['start'], 'it was already in progress'],
  ['cancel', ['start', 'complete'], 'it was already completed when this arrived'],
  ['start', ['start', 'complete'], 'it was already completed'],
  ['close', ['start', 'complete', 'reopen'], 'it had been reopened'],
  ['reopen', ['start', 'complete', 'close'], 'it was already closed when this arrived'],
])('says why a %s after %j had no effect', (transition, history, expectedCause) => {
  const order = createOrder(...history);
  const [status] = WORK_ORDER_TRANSITIONS[transition].fromStatuses;
  const body = buildTransition({ ...order, status }, transition, 10);
  expect(listHistory(applyWrite(order, admin, body)).at(-1)).toEqual([
    `Ada tried to ${transition} it`,
    `No effect: ${expectedCause}.`,
    '',
  ]);
});

it("shows a deactivated user's edit once, with its text", () => {
  const copy = createOrder();
  const body = buildEdit(copy, { description: 'Rear door', assigneeId: otherAssignee.id }, 5);
  expect(listHistory(applyWrite(copy, { ...supervisor, active: false }, body)).slice(1)).toEqual([
    [
      'Sara tried to edit it',
      'No effect: the account had been deactivated.',
      'Description changed; assigned to Omar\nRear door',
    ],
  ]);
});

it('marks a transition that release 1.0 stored after the final one', () => {
  const copy = createOrder('start');
  const cancelled = applyWrite(copy, creator, buildTransition(copy, 'cancel', 5));
  const order = applyWrite(cancelled, assignee, buildTransition(copy, 'complete', 6));
  const events = order.events.map((event) => omit(event, 'hasEffect', 'statusBefore'));
  expect(listHistory({ ...order, events }).slice(1)).toEqual([
    ['Started by Sara', ''],
    ['Cancelled by Ines', ''],
    [
      'Abel tried to complete it',
      'No effect: it was already cancelled when this arrived.',
      'Hinge replaced',
    ],
  ]);
});

it('shows a creation and a reassignment that were sent without events', () => {
  const copy = applyWrite(null, creator, { ...buildCreation(), events: [] });
  const body = { ...buildEdit(copy, { assigneeId: otherAssignee.id }, 4), events: [] };
  expect(listHistory(applyWrite(copy, supervisor, body))).toEqual([
    ['Created by Ines', ''],
    ['Edited by Sara', 'Assigned to Omar'],
  ]);
});

it('says "Notified" only of recipients whose e-mail was sent', () => {
  const order = createOrder();
  const recipients = [
    { userId: supervisor.id, status: 'sent' },
    { userId: admin.id, status: 'sent' },
    { userId: assignee.id, status: 'pending' },
    { userId: creator.id, status: 'failed' },
  ];
  order.events.push({
    ...order.events[0],
    type: 'escalated',
    byUserId: null,
    text: 'Escalated to level 1',
    escalation: { level: 1, recipients },
  });
  expect(listHistory(order).at(-1)).toEqual([
    'Escalated to level 1',
    'Notified Sara, Ada\nSending e-mail to Abel\nCould not e-mail Ines',
  ]);
});

it("words the server's events in the reader's language, although their text is English", () => {
  const copy = { ...createOrder(), escalationLevel: 2 };
  copy.events.push({
    ...copy.events[0],
    type: 'escalated',
    byUserId: null,
    text: 'Escalated to level 2',
    escalation: { level: 2, recipients: [{ userId: admin.id, status: 'sent' }] },
  });
  const order = applyWrite(copy, supervisor, buildEdit(copy, { dueAt: getTime(1500) }, 5));
  expect(order.events.at(-1).text).toBe('Escalation was reset because the due time moved');
  expect(listHistory(order, createFormatters('es'))).toEqual([
    ['Creada por Ines', ''],
    ['Escalada al nivel 2', 'Se avisó a Ada'],
    ['Editada por Sara', 'Ahora vence: 10:00'],
    ['El escalamiento se reinició porque cambió el vencimiento', ''],
  ]);
});
