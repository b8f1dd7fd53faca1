import { randomUUID } from 'node:crypto';
import omit from 'lodash/omit.js';
import { describe, expect, it } from 'vitest';
import {
  admin,
  applyWrite,
  assignee,
  buildEdit,
  buildNote,
  buildTransition,
  createOrder,
  creator,
  getTime,
  supervisor,
} from '../../../../test/support/workOrderFixtures';
import { findIgnoredTransition, hasIgnoredTransition } from './ignoredActions';
import { WORK_ORDER_TRANSITIONS } from './permissions';
import { workOrderBodySchema } from './workOrderSchemas';

/** Sends each of `steps`, such as `start@5 complete@6`, from a copy on which it was legal. */
function applySteps(order, steps) {
  return steps.split(' ').reduce((stored, step) => {
    const [transition, minute] = step.split('@');
    const [status] = WORK_ORDER_TRANSITIONS[transition].fromStatuses;
    const copy = { ...stored, status, updatedAt: stored.createdAt };
    const body = buildTransition(copy, transition, Number(minute), { note: step });
    return applyWrite(stored, supervisor, body);
  }, order);
}

const listIgnoredSteps = (order) =>
  order.events.filter((event) => event.hasEffect === false).map((event) => event.text);

it.each([
  ['start@9 start@1 complete@2', 'completed', ['start@9']],
  ['start@1 complete@2 start@9', 'completed', ['start@9']],
  ['start@1 complete@2 cancel@9', 'completed', ['cancel@9']],
  ['start@2 complete@3 cancel@1', 'completed', ['cancel@1']],
  ['start@1 complete@2 reopen@4 close@3', 'in_progress', ['close@3']],
  ['start@1 complete@2 reopen@3 close@4', 'in_progress', ['close@4']],
  ['start@1 complete@2 reopen@3 close@9 complete@4', 'completed', ['close@9']],
  ['start@1 complete@2 cancel@9 reopen@3', 'in_progress', ['cancel@9']],
  ['start@2 complete@3 close@4 cancel@1', 'closed', ['cancel@1']],
  ['start@1 complete@2 close@4 reopen@3', 'closed', ['reopen@3']],
  ['start@2 cancel@1', 'cancelled', []],
  ['cancel@9 start@1 complete@2', 'cancelled', ['start@1', 'complete@2']],
  ['start@1 complete@3 reopen@4 complete@2', 'in_progress', ['complete@3']],
  ['start@1 complete@2 complete@4 reopen@3', 'completed', []],
  ['start@5 complete@2', 'completed', []],
  ['start@5 start@6 complete@2', 'completed', ['start@6']],
  ['start@5 complete@2 reopen@7', 'in_progress', []],
])('resolves the arrival order %s to %s', (steps, expectedStatus, expectedIgnoredSteps) => {
  const order = applySteps(createOrder(), steps);
  expect(order.status).toBe(expectedStatus);
  expect(listIgnoredSteps(order)).toEqual(expectedIgnoredSteps);
});

it('applies the events of one write one by one, with ties in their sent order', () => {
  const copy = createOrder();
  const statuses = ['in_progress', 'completed', 'in_progress', 'completed', 'closed'];
  const at = getTime(5);
  const body = workOrderBodySchema.parse({
    ...copy,
    ...{ status: 'closed', completionNote: 'Done', updatedAt: at },
    events: statuses.map((toStatus) => ({ id: randomUUID(), type: 'status', at, toStatus })),
  });
  const order = applyWrite(copy, supervisor, body);
  expect(order.status).toBe('closed');
  expect(order.events.slice(1)).toMatchObject(
    statuses.map((toStatus) => ({ toStatus, hasEffect: true })),
  );
});

it.each([
  ['start@1 complete@2 complete@3', 'complete@2'],
  ['start@1 complete@3 complete@2', 'complete@2'],
  ['start@1 complete@2 reopen@3 complete@4', 'complete@4'],
  ['start@1 cancel@2 complete@3', null],
])('takes completionNote from the last completion with an effect in %s', (steps, expectedNote) => {
  expect(applySteps(createOrder(), steps).completionNote).toBe(expectedNote);
});

it('keeps the due time and the escalation level when a reopening has no effect', () => {
  const copy = { ...createOrder('start', 'complete'), escalationLevel: 1 };
  const closed = applyWrite(copy, creator, buildTransition(copy, 'close', 100));
  const reopening = buildTransition(copy, 'reopen', 101, { dueAt: getTime(5000) });
  expect(applyWrite(closed, supervisor, reopening)).toMatchObject({
    status: 'closed',
    dueAt: copy.dueAt,
    escalationLevel: 1,
  });
});

it('reports an ignored transition to its author until their next one has an effect', () => {
  const copy = createOrder();
  const body = buildTransition(copy, 'cancel', 5);
  const order = applyWrite(applySteps(copy, 'start@1 complete@2'), admin, body);
  expect(hasIgnoredTransition(order, body)).toBe(true);
  expect(findIgnoredTransition(order, admin.id).id).toBe(body.events[0].id);
  expect(findIgnoredTransition(order, supervisor.id)).toBeUndefined();

  const closeBody = buildTransition(order, 'close', 6);
  const closed = applyWrite(order, admin, closeBody);
  expect(hasIgnoredTransition(closed, closeBody)).toBe(false);
  expect(findIgnoredTransition(closed, admin.id)).toBeUndefined();
});

describe('an order without the fields that were added after release 1.0', () => {
  function createLegacyOrder(steps, status, completionNote) {
    const order = applySteps(createOrder(), steps);
    return {
      ...order,
      status,
      completionNote,
      events: order.events.map((event) => omit(event, 'hasEffect', 'statusBefore')),
      writes: order.writes.map((write) => omit(write, 'writeId')),
    };
  }

  it.each([
    ['start@1 complete@2 start@3', 'in_progress', 'complete@2'],
    ['start@1 complete@2 start@3 complete@4', 'completed', 'complete@4'],
    ['start@1 complete@2 cancel@3', 'cancelled', 'complete@2'],
    ['start@1 complete@2 reopen@3 close@4', 'closed', 'complete@2'],
    ['start@2 complete@3 close@4 cancel@1', 'cancelled', 'complete@3'],
    // A 1.0 phone caches a later server's order without those fields.
    ['start@1 complete@2 start@3 cancel@4', 'completed', 'complete@2'],
  ])('keeps %s as %s after a note, an edit or a start', (steps, status, completionNote) => {
    const order = createLegacyOrder(steps, status, completionNote);
    const noted = applyWrite(order, assignee, buildNote(order, { text: 'Note' }, 10));
    for (const mergedOrder of [
      noted,
      applyWrite(order, creator, buildEdit(order, { priority: 'low' }, 10)),
      applySteps(order, 'start@0.5'),
      applySteps(noted, 'start@11'),
    ]) {
      expect(mergedOrder).toMatchObject({ status, completionNote });
    }
  });

  it.each([
    ['complete@10', 'completed'],
    ['complete@10 close@11', 'closed'],
    ['cancel@10', 'cancelled'],
  ])(
    'continues with %s from a stored status that a replay contradicts',
    (steps, expectedStatus) => {
      const order = createLegacyOrder('start@1 complete@2 start@3', 'in_progress', 'complete@2');
      const mergedOrder = applySteps(order, steps);
      expect(mergedOrder.status).toBe(expectedStatus);
      expect(listIgnoredSteps(mergedOrder)).toEqual([]);
    },
  );
});
