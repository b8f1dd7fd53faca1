import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import {
  admin,
  applyWrite,
  assignee,
  buildCreation,
  buildEdit,
  buildNote,
  buildTransition,
  createOrder,
  creator,
  getTime,
  otherAssignee,
  supervisor,
  users,
} from '../../../../test/support/workOrderFixtures';
import { getWorkOrderHistory } from './history';

function listHistory(order) {
  return getWorkOrderHistory(order, {
    getUserName: (userId) => users.find((user) => user.id === userId).name,
    formatTime: (time) => time.slice(11, 16),
  }).map(({ title, detail }) => [title, detail]);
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
    ['Abel marked it completed after it was reassigned', 'Hinge replaced'],
    ['Cancelled by Ines', 'Duplicate'],
    ['Completed by Omar after it was cancelled', 'Hinge replaced'],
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
