import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import {
  applyWrite,
  assignee,
  buildEdit,
  buildNote,
  buildTransition,
  createOrder,
  creator,
  otherAssignee,
  supervisor,
} from '../../../../test/support/workOrderFixtures';

const LONG_TEXT = 'x'.repeat(2000);
const HISTORY_FULL_ERROR = expect.objectContaining({ code: 'history_full' });

/** Adds the notes directly, as release 1.0 did without a limit. */
function createOrderWithNotes(noteCount, ...transitions) {
  const order = createOrder(...transitions);
  const note = { ...order.events[0], type: 'note', text: LONG_TEXT, at: order.updatedAt };
  const notes = Array.from({ length: noteCount }, () => ({ ...note, id: randomUUID() }));
  return { ...order, events: [...order.events, ...notes] };
}

it('accepts a note after 400 of the greatest length, and refuses it after 460', () => {
  const addNote = (order) => applyWrite(order, supervisor, buildNote(order, { text: 'Note' }, 10));
  expect(addNote(createOrderWithNotes(400)).events).toHaveLength(402);
  expect(() => addNote(createOrderWithNotes(460))).toThrow(HISTORY_FULL_ERROR);
});

it.each([
  [['start', 'complete', 'close'], 'closed'],
  [['start', 'cancel'], 'cancelled'],
])('accepts %j however long the history is', (transitions, expectedStatus) => {
  const order = transitions.reduce(
    (stored, transition) =>
      applyWrite(stored, supervisor, buildTransition(stored, transition, 10, { note: LONG_TEXT })),
    createOrderWithNotes(4000),
  );
  expect(order.status).toBe(expectedStatus);
});

it('refuses a start with no effect, or with many notes, when the history is full', () => {
  const order = createOrderWithNotes(460);
  const started = applyWrite(order, assignee, buildTransition(order, 'start', 10));
  const body = buildTransition(order, 'start', 5);
  expect(() => applyWrite(started, assignee, body)).toThrow(HISTORY_FULL_ERROR);

  const events = [...body.events, ...createOrderWithNotes(20).events];
  expect(() => applyWrite(order, assignee, { ...body, events })).toThrow(HISTORY_FULL_ERROR);
});

it.each([
  ['reassignment', (order) => buildEdit(order, { assigneeId: otherAssignee.id }, 10)],
  ['reopening', (order) => buildTransition(order, 'reopen', 10)],
])("reserves a limited length for a supervisor's %s", (_title, buildWrite) => {
  const applyTo = (order) => applyWrite(order, supervisor, buildWrite(order));
  expect(applyTo(createOrderWithNotes(460, 'start', 'complete')).events).toHaveLength(464);
  expect(() => applyTo(createOrderWithNotes(600, 'start', 'complete'))).toThrow(HISTORY_FULL_ERROR);
});

it('does not let the creator use the reserved length', () => {
  const order = createOrderWithNotes(460);
  const body = buildEdit(order, { title: 'New' }, 10);
  expect(() => applyWrite(order, creator, body)).toThrow(HISTORY_FULL_ERROR);
});
