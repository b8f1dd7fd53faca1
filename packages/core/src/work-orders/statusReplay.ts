import findLast from 'lodash/findLast.js';
import findLastIndex from 'lodash/findLastIndex.js';
import sortBy from 'lodash/sortBy.js';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy.js';
import { findTransition, isFinalStatus } from './permissions';
import type { WorkOrder, WorkOrderEvent, WorkOrderStatus } from './workOrderSchemas';

type StatusState = Pick<WorkOrder, 'status' | 'completionNote' | 'events'>;
type TransitionEvent = WorkOrderEvent & { toStatus: WorkOrderStatus };

function cloneEvents(events: readonly WorkOrderEvent[]): WorkOrderEvent[] {
  return events.map((event) => ({ ...event }));
}

/** The first start precedes every completion and reopening, even one that a slow clock dated earlier. */
function getReplaySequence(events: readonly WorkOrderEvent[]): TransitionEvent[] {
  const transitions = events.filter(
    (event): event is TransitionEvent =>
      !!event.toStatus && !isFinalStatus(event.toStatus) && !event.isSenderInactive,
  );
  const firstStart = transitions.find((event) => event.fromStatus === 'open');
  return sortBy(transitions, (event) => event !== firstStart);
}

/**
 * Replays each start, completion and reopening of the time-ordered `events`, sets its `hasEffect`
 * and `statusBefore` in place, and returns the resulting status.
 */
function replayEvents(events: readonly WorkOrderEvent[]): WorkOrderStatus {
  const baselineIndex = findLastIndex(events, (event) => event.baselineStatus !== undefined);
  let status = events[baselineIndex]?.baselineStatus ?? 'open';
  for (const event of getReplaySequence(events.slice(baselineIndex + 1))) {
    event.statusBefore = status;
    event.hasEffect = event.fromStatus === status;
    if (event.hasEffect) status = event.toStatus;
  }
  return status;
}

/** Returns the status that `events` alone give, disregarding a close or a cancellation. */
export function getReplayedStatus(events: readonly WorkOrderEvent[]): WorkOrderStatus {
  return replayEvents(cloneEvents(events));
}

function getCompletionNote(events: readonly WorkOrderEvent[]): string | null {
  const isCompletion = ({ hasEffect = false, toStatus }: WorkOrderEvent) =>
    hasEffect && toStatus === 'completed';
  return findLast(events, isCompletion)?.completionNote ?? null;
}

/**
 * Returns a copy of the order's events in which each `status` event has `hasEffect`, which release
 * 1.0 did not store. Where a replay contradicts the stored order, the last gets `baselineStatus`.
 */
export function upgradeEvents(order: StatusState): WorkOrderEvent[] {
  const events = cloneEvents(order.events);
  const statusEvents = events.filter((event) => event.type === 'status');
  const legacyEvents = statusEvents.filter((event) => event.hasEffect === undefined);
  const lastStatusEvent = statusEvents.at(-1);
  if (!lastStatusEvent || legacyEvents.length === 0) return events;

  let isEnded = false;
  for (const event of legacyEvents) {
    const isFinal = isFinalStatus(event.toStatus);
    event.hasEffect = !isEnded && (!isFinal || event.toStatus === order.status);
    if (event.hasEffect) isEnded = isFinal;
    else event.statusBefore = order.status;
  }

  const replayedEvents = cloneEvents(statusEvents);
  const isConsistent =
    isFinalStatus(order.status) ||
    (replayEvents(replayedEvents) === order.status &&
      getCompletionNote(replayedEvents) === order.completionNote);
  if (!isConsistent) lastStatusEvent.baselineStatus = order.status;
  return events;
}

/**
 * Adds the events of one write, one by one, and sets their `hasEffect` and `statusBefore` in place.
 * A close or a cancellation is judged on arrival and is final; other transitions are replayed.
 */
export function applyEvents(
  order: StatusState,
  addedEvents: readonly WorkOrderEvent[],
): StatusState {
  const events = upgradeEvents(order);
  let { status, completionNote } = order;
  for (const event of addedEvents) {
    events.splice(sortedLastIndexBy(events, event, 'at'), 0, event);
    if (!event.toStatus) continue;
    event.statusBefore = status;
    event.hasEffect = false;
    if (isFinalStatus(status) || event.isSenderInactive) continue;

    if (!isFinalStatus(event.toStatus)) {
      status = replayEvents(events);
      completionNote = getCompletionNote(events);
    } else if (findTransition(status, event.toStatus)) {
      event.hasEffect = true;
      status = event.toStatus;
    }
  }
  return { status, completionNote, events };
}
