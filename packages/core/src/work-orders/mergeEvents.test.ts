import { randomUUID } from 'node:crypto';
import pick from 'lodash/pick.js';
import { describe, expect, it } from 'vitest';
import {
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
} from '../../../../test/support/workOrderFixtures';
import { getEventText } from './mergeEvents';
import { getWorkOrderTransitions } from './permissions';
import { workOrderBodySchema } from './workOrderSchemas';

const matchCode = (code) => expect.objectContaining({ code });
const createEvent = (fields) => ({ id: randomUUID(), type: 'status', at: getTime(10), ...fields });
const createBody = (order, fields) =>
  workOrderBodySchema.parse({ ...order, updatedAt: getTime(10), ...fields });

describe('transitions', () => {
  it.each([
    ['start', [], [assignee, supervisor]],
    ['cancel', [], [creator, supervisor]],
    ['cancel', ['start'], [creator, supervisor]],
    ['complete', ['start'], [assignee, supervisor]],
    ['close', ['start', 'complete'], [creator, supervisor]],
    ['reopen', ['start', 'complete'], [supervisor]],
  ])('offers and accepts %s after %j for the permitted users only', (name, history, permitted) => {
    const order = createOrder(...history);
    const body = buildTransition(order, name, 10);
    for (const user of [creator, assignee, otherAssignee, supervisor]) {
      const isPermitted = permitted.includes(user);
      expect(getWorkOrderTransitions(user, order).includes(name)).toBe(isPermitted);
      if (isPermitted) expect(applyWrite(order, user, body).status).toBe(body.status);
      else expect(() => applyWrite(order, user, body)).toThrow(matchCode('forbidden'));
    }
  });

  it.each([
    [
      'an illegal transition',
      { events: [createEvent({ fromStatus: 'open', toStatus: 'closed' })] },
    ],
    [
      'a fromStatus that the order never had',
      { events: [createEvent({ fromStatus: 'completed', toStatus: 'closed' })] },
    ],
    ['a new status without an event', { status: 'cancelled' }],
    ['an earlier status without an event', { status: 'open' }],
    [
      'status in changedFields without an event',
      { status: 'open', events: [], changedFields: ['status'] },
    ],
  ])('refuses %s', (_title, fields) => {
    const order = createOrder('start');
    expect(() => applyWrite(order, supervisor, createBody(order, fields))).toThrow(
      matchCode('invalid_transition'),
    );
  });

  it('accepts an edit of an outdated copy without changedFields, and keeps the status', () => {
    const copy = createOrder();
    const started = applyWrite(copy, assignee, buildTransition(copy, 'start', 5));
    const order = applyWrite(started, supervisor, createBody(copy, { priority: 'high' }));
    expect(order).toMatchObject({ status: 'in_progress', priority: 'high' });
  });

  it.each([
    { title: 'Rear fire door' },
    { description: 'First floor' },
    { areaId: randomUUID() },
    { priority: 'urgent' },
    { dueAt: getTime(500) },
  ])(
    "accepts an assignee's completion without changedFields that missed the edit %j",
    (changes) => {
      const copy = createOrder('start');
      const edit = buildEdit(copy, changes, 5);
      const completion = { ...buildTransition(copy, 'complete', 10), changedFields: null };
      const order = applyWrite(applyWrite(copy, supervisor, edit), assignee, completion);
      expect(order).toMatchObject({ ...changes, status: 'completed' });
      expect(order).toEqual(applyWrite(applyWrite(copy, assignee, completion), supervisor, edit));
    },
  );

  it("keeps the optional fields that an assignee's start omits, and refuses new values", () => {
    const fields = { description: 'First floor', areaId: randomUUID() };
    const order = applyWrite(null, creator, buildCreation(fields));
    const applyStart = (changes) =>
      applyWrite(
        order,
        assignee,
        createBody(order, { status: 'in_progress', events: [createEvent({})], ...changes }),
      );
    expect(applyStart({ description: undefined, areaId: undefined })).toMatchObject(fields);
    for (const changes of [{ title: 'New' }, { assigneeId: otherAssignee.id }]) {
      expect(() => applyStart(changes)).toThrow(matchCode('forbidden'));
    }
  });

  it('orders future transitions by their times as sent', () => {
    const copy = createOrder();
    const events = [
      createEvent({ at: getTime(30), fromStatus: 'in_progress', toStatus: 'completed' }),
      createEvent({ at: getTime(20), fromStatus: 'open', toStatus: 'in_progress' }),
    ];
    const body = createBody(copy, { status: 'completed', completionNote: 'Done', events });
    expect(applyWrite(copy, assignee, body, 10).status).toBe('completed');
  });

  it('infers an omitted fromStatus and toStatus', () => {
    const copy = createOrder();
    const events = [createEvent({}), createEvent({})];
    const body = createBody(copy, { status: 'completed', completionNote: 'Done', events });
    expect(applyWrite(copy, assignee, body).events.slice(1)).toMatchObject([
      { fromStatus: 'open', toStatus: 'in_progress' },
      { fromStatus: 'in_progress', toStatus: 'completed' },
    ]);
  });

  it('requires a completion note that is more than white space', () => {
    const order = createOrder('start');
    const events = [createEvent({ text: 'Completed' })];
    const body = createBody(order, { status: 'completed', completionNote: ' \n', events });
    const expectedError = matchCode('completion_note_required');
    expect(() => applyWrite(order, assignee, body)).toThrow(expectedError);
    expect(() => buildTransition(order, 'complete', 5, { note: ' ' })).toThrow(expectedError);
  });
});

it('drops an escalated event from a client, and keeps other false claims as notes', () => {
  const copy = createOrder();
  const events = ['escalated', 'reassigned', 'created'].map((type) => createEvent({ type }));
  const order = applyWrite(copy, assignee, createBody(copy, { events }));
  expect(order.events.map((event) => event.type)).toEqual(['created', 'note', 'note']);
});

it('refuses more than 1,000 new events in one write', () => {
  const order = createOrder();
  const events = Array.from({ length: 1001 }, () => createEvent({ type: 'note' }));
  expect(() => applyWrite(order, assignee, createBody(order, { events }))).toThrow(
    'Add at most 1000 events at once',
  );
});

describe('a former assignee', () => {
  const copy = createOrder();
  const start = buildTransition(copy, 'start', 20);
  const photoIds = [randomUUID()];
  const completion = buildTransition(applyWrite(copy, assignee, start), 'complete', 30, {
    photoIds,
  });

  function applyAfterReassignment(minute, bodies) {
    const reassignment = buildEdit(copy, { assigneeId: otherAssignee.id }, minute);
    const reassigned = applyWrite(copy, supervisor, reassignment);
    return bodies.reduce((order, body) => applyWrite(order, assignee, body), reassigned);
  }

  it('completes the order with transitions dated before the reassignment', () => {
    expect(applyAfterReassignment(40, [start, completion])).toMatchObject({
      status: 'completed',
      assigneeId: otherAssignee.id,
    });
  });

  it('has transitions dated after the reassignment kept as notes, with text and photos', () => {
    const order = applyAfterReassignment(10, [start, completion]);
    expect(order).toMatchObject({ status: 'open', completionNote: null, photoIds });
    expect(order.events.at(-1)).toMatchObject({ type: 'note', text: 'Hinge replaced', photoIds });
  });

  it('loses none of a text and a completion note that together exceed the limit of one', () => {
    const [text, completionNote] = ['a'.repeat(1500), 'b'.repeat(2000)];
    const body = { ...completion, completionNote, events: [{ ...completion.events[0], text }] };
    const order = applyAfterReassignment(10, [start, body]);
    expect(getEventText(order.events.at(-1))).toBe(`${text}\n${completionNote}`);
    expect(workOrderBodySchema.safeParse(order).success).toBe(true);
  });

  it('has whole records without changedFields accepted, and does not take the order back', () => {
    const note = buildNote({ ...copy, status: 'completed' }, { text: 'Key is at reception' }, 35);
    const bodies = [start, completion, note].map((body) => ({ ...body, changedFields: null }));
    const order = applyAfterReassignment(10, bodies);
    expect(order).toMatchObject({ status: 'open', assigneeId: otherAssignee.id });
    expect(order.events.filter((event) => event.type === 'note')).toHaveLength(3);
  });

  it('can add a note, but cannot cancel', () => {
    const note = buildNote(copy, { text: 'Key is at reception' }, 20);
    expect(applyAfterReassignment(10, [note]).events.at(-1).text).toBe('Key is at reception');
    expect(() => applyAfterReassignment(10, [buildTransition(copy, 'cancel', 5)])).toThrow(
      matchCode('forbidden'),
    );
  });
});

describe('a deactivated sender', () => {
  const inactiveSupervisor = { ...supervisor, active: false };

  it.each([
    ['start', []],
    ['cancel', []],
    ['complete', ['start']],
    ['close', ['start', 'complete']],
    ['reopen', ['start', 'complete']],
  ])("has a %s of another user's job kept as history only", (transition, history) => {
    const order = createOrder(...history);
    const input = { note: 'Text', photoIds: [randomUUID()], dueAt: getTime(5000) };
    const body = buildTransition(order, transition, 10, input);
    const mergedOrder = applyWrite(order, inactiveSupervisor, body);
    expect(mergedOrder).toMatchObject(pick(order, 'status', 'completionNote', 'dueAt'));
    expect(mergedOrder.events.at(-1)).toMatchObject({
      text: 'Text',
      photoIds: input.photoIds,
      hasEffect: false,
    });
  });

  it('has an ignored completion left out of later replays', () => {
    const order = createOrder('start');
    const stored = applyWrite(order, inactiveSupervisor, buildTransition(order, 'complete', 10));
    const start = buildTransition({ ...order, status: 'open' }, 'start', 5);
    expect(applyWrite(stored, assignee, start).status).toBe('in_progress');
  });

  it('cannot take a job by an edit in order to start it', () => {
    const order = createOrder();
    const changes = { title: 'Taken', assigneeId: supervisor.id };
    const body = createBody(order, {
      ...changes,
      status: 'in_progress',
      events: [createEvent({})],
    });
    const mergedOrder = applyWrite(order, inactiveSupervisor, body);
    expect(mergedOrder).toMatchObject(pick(order, 'status', 'title', 'assigneeId'));
    expect(mergedOrder.writes.at(-1).ignoredValues).toEqual(changes);
  });

  it('has the start of a job that they tried to take kept as a note, not refused', () => {
    const inactiveCreator = { ...creator, active: false };
    const copy = createOrder();
    const changes = { assigneeId: creator.id };
    const stored = applyWrite(copy, inactiveCreator, buildEdit(copy, changes, 5));
    const start = buildTransition({ ...copy, ...changes }, 'start', 10);
    const mergedOrder = applyWrite(stored, inactiveCreator, start);
    expect(mergedOrder).toMatchObject(pick(copy, 'status', 'assigneeId'));
    expect(mergedOrder.events.at(-1)).toMatchObject({
      type: 'note',
      attemptedStatus: 'in_progress',
    });
  });

  it("does not override an active user's earlier edit that arrives later", () => {
    const copy = createOrder();
    const stored = applyWrite(copy, inactiveSupervisor, buildEdit(copy, { title: 'Later' }, 10));
    expect(applyWrite(stored, creator, buildEdit(copy, { title: 'New' }, 5)).title).toBe('New');
  });

  it('creates an order, and starts and completes their own job, but does not close it', () => {
    const created = applyWrite(
      null,
      inactiveSupervisor,
      buildCreation({ assigneeId: supervisor.id }),
    );
    const order = ['start', 'complete', 'close'].reduce(
      (stored, name) => applyWrite(stored, inactiveSupervisor, buildTransition(stored, name, 10)),
      created,
    );
    expect(order).toMatchObject({ title: 'Fire door', status: 'completed' });
  });
});
