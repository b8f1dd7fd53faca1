import findLast from 'lodash/findLast.js';
import type { UserAccess } from '../accounts';
import { ApiError } from '../common';
import { canAddFinding } from './findings';
import { findTransition, hasWorkOrderRight } from './permissions';
import { getReplayedStatus } from './statusReplay';
import {
  type AppliedWrite,
  COMPLETION_NOTE_MESSAGE,
  type WorkOrder,
  type WorkOrderBody,
  type WorkOrderEvent,
  type WorkOrderStatus,
} from './workOrderSchemas';
import { getUnassignedAt, type WorkOrderWrite } from './writeLog';

const NEXT_STATUS: Partial<Record<WorkOrderStatus, WorkOrderStatus>> = {
  open: 'in_progress',
  in_progress: 'completed',
  completed: 'in_progress',
};

/** Joins the text that the user entered for an event, without repeating it. */
export function getEventText({ text, completionNote = '' }: WorkOrderEvent): string {
  return text.includes(completionNote) ? text : `${text}\n${completionNote}`.trim();
}

/** Refuses a write that sets `status` and has no `status` event for it. */
function assertStatusUnchanged(order: WorkOrder, sender: UserAccess, body: WorkOrderBody): void {
  if (body.status === order.status || body.changedFields?.includes('status') === false) return;
  if (body.changedFields === null) {
    // An outdated copy has the status of the events that it carries, or that of its own time.
    const sentEventIds = new Set(body.events.map((event) => event.id));
    const outdatedHistories = [
      order.events.filter((event) => sentEventIds.has(event.id)),
      order.events.filter((event) => event.at <= body.updatedAt),
    ];
    if (outdatedHistories.some((events) => getReplayedStatus(events) === body.status)) return;
    // The sender's copy can also have the status of their own transition that had no effect.
    const isIgnoredAttempt = ({ byUserId, hasEffect, toStatus, attemptedStatus }: WorkOrderEvent) =>
      byUserId === sender.id && (hasEffect === false ? toStatus : attemptedStatus) === body.status;
    if (order.events.some(isIgnoredAttempt)) return;
  }
  throw new ApiError(
    'invalid_transition',
    `status can change from ${order.status} to ${body.status} only through a status event`,
  );
}

/** Fills in an omitted `fromStatus` or `toStatus` from the order's status and the body's. */
function inferTransitions(
  order: WorkOrder,
  body: WorkOrderBody,
  events: readonly WorkOrderEvent[],
): WorkOrderEvent[] {
  const lastStatusEvent = findLast(events, (event) => event.type === 'status');
  let currentStatus = order.status;
  return events.map((event) => {
    if (event.type !== 'status') return { ...event, fromStatus: null, toStatus: null };
    const fromStatus = event.fromStatus ?? currentStatus;
    const intermediateStatus = event === lastStatusEvent ? undefined : NEXT_STATUS[fromStatus];
    currentStatus = event.toStatus ?? intermediateStatus ?? body.status;
    return { ...event, fromStatus, toStatus: currentStatus };
  });
}

function convertToNote(event: WorkOrderEvent): WorkOrderEvent {
  return {
    ...event,
    type: 'note',
    // `completionNote` stays on the event, so `getEventText` gives both texts in full.
    text: event.text || getEventText(event),
    fromStatus: null,
    toStatus: null,
    attemptedStatus: event.toStatus ?? undefined,
  };
}

/**
 * Validates the new events of one write, and returns them as they are stored.
 * `order` has the write's fields applied, as its log `entry` says, but not yet its events.
 */
export function acceptEvents(
  order: WorkOrder,
  { sender, body }: WorkOrderWrite,
  entry: AppliedWrite,
  newEvents: readonly WorkOrderEvent[],
): WorkOrderEvent[] {
  if (!newEvents.some((event) => event.type === 'status')) {
    assertStatusUnchanged(order, sender, body);
  }

  const pastStatuses = new Set<WorkOrderStatus | null | undefined>(['open']);
  for (const event of order.events) {
    pastStatuses.add(event.toStatus);
    // On its sender's phone, a transition that the server kept as a note did change the status.
    if (event.byUserId === sender.id) pastStatuses.add(event.attemptedStatus);
  }
  const unassignedAt = getUnassignedAt(order, sender.id);
  // Likewise, an ignored reassignment to its sender made them the assignee there.
  const hasIgnoredAssignment = order.writes.some(
    ({ userId, ignoredValues }) => userId === sender.id && ignoredValues?.assigneeId === userId,
  );

  function acceptTransition(event: WorkOrderEvent): WorkOrderEvent {
    const { fromStatus, toStatus } = event;
    const transition = findTransition(fromStatus, toStatus);
    if (!transition) {
      throw new ApiError(
        'invalid_transition',
        `status cannot go from ${fromStatus} to ${toStatus}`,
      );
    }
    if (!pastStatuses.has(fromStatus)) {
      throw new ApiError('invalid_transition', `The work order has never been ${fromStatus}`);
    }
    const hasRight = hasWorkOrderRight(sender, order, transition);
    const hadRight =
      (unassignedAt !== undefined || hasIgnoredAssignment) &&
      hasWorkOrderRight(sender, { ...order, assigneeId: sender.id }, transition);
    if (!hasRight && !hadRight) {
      throw new ApiError('forbidden', `You are not allowed to ${transition} this work order`);
    }
    const acceptedEvent = { ...event };
    if (transition === 'complete') {
      if (!body.completionNote) {
        throw new ApiError('completion_note_required', COMPLETION_NOTE_MESSAGE);
      }
      acceptedEvent.completionNote = body.completionNote;
    }
    pastStatuses.add(toStatus);
    const isOwnJob =
      order.assigneeId === sender.id || (unassignedAt !== undefined && event.at <= unassignedAt);
    if (!hasRight && !isOwnJob) return convertToNote(acceptedEvent);
    const isOwnWork = isOwnJob && (transition === 'start' || transition === 'complete');
    return sender.active || isOwnWork
      ? acceptedEvent
      : { ...acceptedEvent, isSenderInactive: true };
  }

  return inferTransitions(order, body, newEvents).map((event) => {
    if (event.findingInspectionId && !canAddFinding(sender, order)) {
      delete event.findingInspectionId;
    }
    if (event.type === 'status') return acceptTransition(event);
    if (event.type === 'reassigned' && hasWorkOrderRight(sender, order, 'edit')) {
      return sender.active && !entry.ignoredValues?.assigneeId
        ? { ...event, assigneeId: body.assigneeId }
        : { ...event, type: 'note', isSenderInactive: true };
    }
    if (event.type === 'created' && sender.id === order.createdById) return event;
    // An event that claims what its sender cannot have done is kept as that sender's note.
    return { ...event, type: 'note' };
  });
}
