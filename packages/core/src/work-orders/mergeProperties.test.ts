import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import differenceBy from 'lodash/differenceBy.js';
import sortBy from 'lodash/sortBy.js';
import { expect, it } from 'vitest';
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
  otherAssignee,
  supervisor,
} from '../../../../test/support/workOrderFixtures';
import {
  canEditWorkOrder,
  getWorkOrderTransitions,
  isFinalStatus,
  WORK_ORDER_TRANSITIONS,
} from './permissions';
import { PRIORITIES, workOrderBodySchema } from './workOrderSchemas';

const PARAMETERS = { seed: 20270301, numRuns: 300 };
const SENDERS = [creator, assignee, supervisor, admin];

const actionArbitrary = fc.record({
  kind: fc.constantFrom('edit', 'transition', 'transition', 'note'),
  // A narrow range makes ties between users common.
  minute: fc.integer({ min: 3, max: 8 }),
  choice: fc.nat(11),
  hasPhoto: fc.boolean(),
});
const scheduleArbitrary = fc.array(fc.nat(), { minLength: 20, maxLength: 20 });
const scenarioArbitrary = fc.record({
  history: fc.constantFrom([], ['start'], ['start', 'complete']),
  actionLists: fc.tuple(...SENDERS.map(() => fc.array(actionArbitrary, { maxLength: 5 }))),
  schedule: scheduleArbitrary,
});

function buildWrite(copy, sender, { kind, minute, choice, hasPhoto }, { canReassign, canEnd }) {
  const text = `${sender.name} ${minute} ${choice}`;
  const photoIds = hasPhoto ? [randomUUID()] : [];
  const transitions = getWorkOrderTransitions(sender, copy).filter(
    (name) => canEnd || !isFinalStatus(WORK_ORDER_TRANSITIONS[name].toStatus),
  );
  if (kind === 'transition' && transitions.length > 0) {
    const transition = transitions[choice % transitions.length];
    return buildTransition(copy, transition, minute, { note: text, photoIds });
  }
  const edits = [
    { title: text },
    { description: text, priority: PRIORITIES[minute % PRIORITIES.length] },
    { dueAt: getTime(100 + choice) },
    { siteId: randomUUID(), areaId: null },
    { areaId: randomUUID() },
    canReassign ? { assigneeId: [assignee, otherAssignee, admin][minute % 3].id } : {},
  ];
  const changes = { ...edits[choice % edits.length], photoIds };
  const edit =
    kind === 'edit' && canEditWorkOrder(sender, copy) && buildEdit(copy, changes, minute);
  return edit || buildNote(copy, { text, photoIds }, minute);
}

/** Each sender works offline on their own copy. Returns the stored order and each one's queue. */
function buildQueues({ history, actionLists }, options = { canReassign: true, canEnd: true }) {
  const stored = createOrder(...history);
  const queues = SENDERS.map((sender, senderIndex) => {
    let copy = stored;
    return actionLists[senderIndex].map((action) => {
      const body = buildWrite(copy, sender, action, options);
      copy = applyWrite(copy, sender, body);
      return { sender, body };
    });
  });
  return { stored, queues };
}

/** Interleaves the queues as `schedule` says, and returns every state that the order passes. */
function uploadQueues({ stored, queues }, schedule) {
  const remainingQueues = queues.map((queue) => [...queue]);
  const states = [stored];
  for (const choice of schedule) {
    const readyQueues = remainingQueues.filter((queue) => queue.length > 0);
    if (readyQueues.length === 0) break;
    const { sender, body } = readyQueues[choice % readyQueues.length].shift();
    states.push(applyWrite(states.at(-1), sender, body));
  }
  return states;
}

it('merges to the same record however the uploads interleave, if none ends the order', () => {
  // Events with the same time keep their order of arrival, so they are compared by id.
  const normaliseOrder = (order) => ({ ...order, events: sortBy(order.events, ['at', 'id']) });
  fc.assert(
    fc.property(
      scenarioArbitrary,
      scheduleArbitrary,
      fc.boolean(),
      (scenario, otherSchedule, canReassign) => {
        const uploads = buildQueues(scenario, { canReassign, canEnd: false });
        // The property holds among senders who keep their rights, which a former assignee does not.
        if (canReassign) uploads.queues[SENDERS.indexOf(assignee)] = [];
        // Tied transitions are replayed in their order of arrival.
        const transitionTimes = uploads.queues
          .flat()
          .flatMap(({ body }) => (body.changedFields.includes('status') ? body.updatedAt : []));
        fc.pre(new Set(transitionTimes).size === transitionTimes.length);
        expect(normaliseOrder(uploadQueues(uploads, otherSchedule).at(-1))).toEqual(
          normaliseOrder(uploadQueues(uploads, scenario.schedule).at(-1)),
        );
      },
    ),
    PARAMETERS,
  );
});

it('changes nothing on a re-sent write, or on a stored record sent as a body', () => {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const uploads = buildQueues(scenario);
      const order = uploadQueues(uploads, scenario.schedule).at(-1);
      const storedCopies = SENDERS.map((sender) => ({
        sender,
        body: workOrderBodySchema.parse(order),
      }));
      for (const { sender, body } of [...uploads.queues.flat(), ...storedCopies]) {
        expect(applyWrite(order, sender, body)).toBe(order);
      }
    }),
    PARAMETERS,
  );
});

it('loses no event, text or photo', () => {
  const listEvents = (events) => events.map(({ id, text }) => `${id} ${text}`).sort();
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const uploads = buildQueues(scenario);
      const order = uploadQueues(uploads, scenario.schedule).at(-1);
      const sources = [uploads.stored, ...uploads.queues.flat().map(({ body }) => body)];
      expect(listEvents(order.events)).toEqual(listEvents(sources.flatMap(({ events }) => events)));
      expect(order.photoIds.toSorted()).toEqual(sources.flatMap(({ photoIds }) => photoIds).sort());
      expect(order.events).toEqual(sortBy(order.events, 'at'));
    }),
    PARAMETERS,
  );
});

it('never changes a final status', () => {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const states = uploadQueues(buildQueues(scenario), scenario.schedule);
      const finalIndex = states.findIndex((order) => isFinalStatus(order.status));
      fc.pre(finalIndex !== -1);
      expect(new Set(states.slice(finalIndex).map((order) => order.status)).size).toBe(1);
    }),
    PARAMETERS,
  );
});

it('changes the status of a completed order only by a reopening or a close', () => {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const states = uploadQueues(buildQueues(scenario), scenario.schedule);
      for (const [index, order] of states.slice(1).entries()) {
        if (states[index].status !== 'completed' || order.status === 'completed') continue;
        expect(differenceBy(order.events, states[index].events, 'id')).toMatchObject([
          { fromStatus: 'completed', toStatus: order.status },
        ]);
      }
    }),
    PARAMETERS,
  );
});
