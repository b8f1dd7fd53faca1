import { randomUUID } from 'node:crypto';
import omit from 'lodash/omit.js';
import { describe, expect, it } from 'vitest';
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
  getTimeMs,
  otherAssignee,
  supervisor,
  workOrderId,
} from '../../../../test/support/workOrderFixtures';
import { applyPendingWrites } from './mergeWorkOrder';
import { canEditWorkOrder, getWorkOrderTransitions } from './permissions';
import { workOrderBodySchema } from './workOrderSchemas';

const matchCode = (code) => expect.objectContaining({ code });

describe('fields', () => {
  it('keeps an offline completion that arrives after a later priority change', () => {
    const copy = createOrder('start');
    const raised = applyWrite(copy, supervisor, buildEdit(copy, { priority: 'urgent' }, 65));
    expect(applyWrite(raised, assignee, buildTransition(copy, 'complete', 60))).toMatchObject({
      priority: 'urgent',
      status: 'completed',
      completionNote: 'Hinge replaced',
      updatedAt: getTime(65),
    });
  });

  it('gives a field to the later write, and a tie to the greater user id', () => {
    const copy = createOrder();
    let order = applyWrite(copy, admin, buildEdit(copy, { title: 'Admin' }, 10));
    order = applyWrite(order, supervisor, buildEdit(copy, { title: 'Tie' }, 10));
    order = applyWrite(order, creator, buildEdit(copy, { title: 'Older', priority: 'low' }, 5));
    expect(order).toMatchObject({ title: 'Admin', priority: 'low' });
  });

  it('takes the fields that differ when changedFields is omitted', () => {
    const copy = createOrder();
    const body = { ...buildEdit(copy, { title: 'New' }, 10), changedFields: null };
    const order = applyWrite(copy, creator, body);
    expect(applyWrite(order, supervisor, buildEdit(copy, { priority: 'low' }, 5))).toMatchObject({
      title: 'New',
      priority: 'low',
    });
  });

  it('merges the site and the area as one value', () => {
    const copy = createOrder();
    const areaId = randomUUID();
    const moved = applyWrite(copy, supervisor, buildEdit(copy, { siteId: randomUUID() }, 5));
    const order = applyWrite(moved, creator, buildEdit(copy, { areaId }, 10));
    expect(order).toMatchObject({ siteId: copy.siteId, areaId });
  });

  it('refuses an edit by the assignee, and any write by an unrelated user', () => {
    const order = createOrder();
    const edit = buildEdit(order, { dueAt: getTime(500) }, 5);
    for (const body of [edit, { ...edit, changedFields: null }]) {
      expect(() => applyWrite(order, assignee, body)).toThrow(matchCode('forbidden'));
    }
    for (const body of [buildNote(order, { text: 'Hello' }, 5), buildCreation()]) {
      expect(() => applyWrite(order, otherAssignee, body)).toThrow(matchCode('forbidden'));
    }
  });

  it('limits the photos of one write, not those of the order', () => {
    const createPhotoIds = (length) => Array.from({ length }, () => randomUUID());
    const addPhotos = (order, count, minute) =>
      applyWrite(
        order,
        assignee,
        buildNote(order, { text: '', photoIds: createPhotoIds(count) }, minute),
      );
    const order = addPhotos(addPhotos(createOrder(), 20, 1), 20, 2);
    expect(applyWrite(order, creator, workOrderBodySchema.parse(order)).photoIds).toHaveLength(40);
    expect(() => addPhotos(order, 21, 3)).toThrow(matchCode('validation_failed'));
  });

  it('builds no write when an edit changes nothing', () => {
    expect(buildEdit(createOrder(), { title: ' Fire  door ' }, 5)).toBeNull();
  });
});

describe('clocks', () => {
  it('clamps a future time, so that later edits apply and its repeat is ignored', () => {
    const copy = createOrder();
    const futureWrite = buildEdit(copy, { title: 'Future' }, 500_000);
    const clamped = applyWrite(copy, creator, futureWrite, 10);
    expect(clamped.updatedAt).toBe(getTime(10));
    const order = applyWrite(clamped, supervisor, buildEdit(copy, { title: 'Later' }, 11), 12);
    expect(applyWrite(order, creator, futureWrite, 13).title).toBe('Later');
  });

  it('applies the edit of a phone whose clock is behind', () => {
    const copy = createOrder();
    expect(applyWrite(copy, creator, buildEdit(copy, { title: 'Slow' }, -5000)).title).toBe('Slow');
  });

  it('keeps the order of writes that are clamped within one millisecond', () => {
    let order = createOrder('start');
    order = applyWrite(order, admin, buildTransition(order, 'complete', 900), 10);
    order = applyWrite(order, supervisor, buildTransition(order, 'reopen', 900), 10);
    expect(order.status).toBe('in_progress');
  });
});

describe('repeats', () => {
  const copy = createOrder();
  const firstNote = buildNote(copy, { text: 'From the phone' }, -60);
  const secondNote = buildNote(copy, { text: 'From the tablet' }, -30);
  const stored = applyWrite(copy, creator, firstNote);

  it('keeps two writes of one user that have the same updatedAt', () => {
    expect(secondNote.updatedAt).toBe(firstNote.updatedAt);
    const { events } = applyWrite(stored, creator, secondNote);
    expect(events.map((event) => event.text)).toEqual(['', 'From the phone', 'From the tablet']);
  });

  it("ignores a writeId of the same user, but not another user's", () => {
    const body = { ...secondNote, writeId: firstNote.writeId, updatedAt: getTime(5) };
    expect(applyWrite(stored, creator, body)).toBe(stored);
    expect(applyWrite(stored, assignee, body).events).toHaveLength(3);
  });

  it('tells a repeat from a new write where release 1.0 logged no writeId', () => {
    const order = { ...stored, writes: stored.writes.map((write) => omit(write, 'writeId')) };
    expect(applyWrite(order, creator, firstNote)).toBe(order);
    expect(applyWrite(order, creator, secondNote).events).toHaveLength(3);
    expect(applyWrite(order, creator, buildEdit(copy, { title: 'New' }, -30)).title).toBe('New');
  });
});

it('accepts the writes of a former assignee whose outdated copy rebuilt the order', () => {
  const creation = buildCreation();
  const copy = applyWrite(null, creator, creation);
  const order = [
    [assignee, buildNote(copy, { text: 'On my way' }, 10)],
    [creator, creation],
    [creator, buildEdit(copy, { assigneeId: otherAssignee.id }, 5)],
    [assignee, buildNote(copy, { text: 'Part ordered' }, 20)],
  ].reduce((stored, [sender, body]) => applyWrite(stored, sender, body), null);
  expect(order.assigneeId).toBe(otherAssignee.id);
  expect(order.events.at(-1).text).toBe('Part ordered');
});

describe('escalation level', () => {
  const escalated = { ...createOrder('start'), escalationLevel: 2 };

  it('resets to 0 with a history line when the due time moves into the future', () => {
    const body = buildEdit(escalated, { dueAt: getTime(300) }, 200);
    const order = applyWrite(escalated, supervisor, body, 200);
    expect(order.escalationLevel).toBe(0);
    expect(order.events.at(-1)).toMatchObject({
      byUserId: null,
      text: expect.stringMatching(/reset/),
    });
    expect(workOrderBodySchema.safeParse(order).success).toBe(true);
  });

  it('stays when the due time moves within the past, or the order is reopened', () => {
    let order = applyWrite(escalated, creator, buildEdit(escalated, { dueAt: getTime(90) }, 200));
    order = applyWrite(order, assignee, buildTransition(order, 'complete', 201));
    order = applyWrite(order, supervisor, buildTransition(order, 'reopen', 202));
    expect(order.escalationLevel).toBe(2);
  });
});

it('restores the creator when the assignee re-sends first after a database restore', () => {
  const creation = buildCreation();
  const start = buildTransition(applyWrite(null, creator, creation), 'start', 5);
  const order = applyWrite(applyWrite(null, assignee, start), creator, creation);
  expect(order).toMatchObject({ createdById: creator.id, status: 'in_progress' });
  expect(order.events.map((event) => event.type)).toEqual(['created', 'status']);
});

it("offers none of a creator's actions to an assignee whose write rebuilt the order", () => {
  const order = applyWrite(null, assignee, buildTransition(createOrder(), 'start', 5));
  expect(getWorkOrderTransitions(assignee, order)).toEqual(['complete']);
  expect(canEditWorkOrder(assignee, order)).toBe(false);
  expect(getWorkOrderTransitions(supervisor, order)).toEqual(['complete', 'cancel']);
  expect(canEditWorkOrder(supervisor, order)).toBe(true);
});

it.each([[null], [[]], [['title', 'siteId', 'assigneeId']]])(
  'lets nobody claim an order created without an event and with changedFields %j',
  (changedFields) => {
    const creation = buildCreation();
    const body = { ...creation, updatedAt: getTime(1), events: [], changedFields };
    const order = applyWrite(applyWrite(null, creator, body), assignee, creation);
    expect(order.createdById).toBe(creator.id);
  },
);

it('applies pending writes once, and skips those that the server would refuse', () => {
  const copy = createOrder();
  const start = buildTransition(copy, 'start', 5);
  const stored = applyWrite(copy, assignee, start);
  const bodies = [
    start,
    buildEdit(stored, { title: 'No' }, 6),
    buildTransition(stored, 'complete', 7),
  ];
  const writes = bodies.map((body) => ({ workOrderId, sender: assignee, body }));
  const order = applyPendingWrites(stored, writes, getTimeMs(0));
  expect(order).toMatchObject({ title: 'Fire door', status: 'completed', updatedAt: getTime(7) });
  expect(order.events).toHaveLength(3);
});
