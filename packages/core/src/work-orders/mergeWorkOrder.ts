import difference from 'lodash/difference.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import without from 'lodash/without.js';
import { ApiError, clampTimestamp, LIMITS } from '../common';
import { ESCALATION_RESET_TEXT } from './escalation';
import { canAddFinding, getLinkedInspectionIds, isFindingWrite } from './findings';
import { assertHistoryLength } from './historyLimit';
import { acceptEvents } from './mergeEvents';
import { mergeFields } from './mergeFields';
import { findTransition, hasWorkOrderRight } from './permissions';
import { getCompletionState } from './proof';
import { mergeSeenAt } from './seenState';
import { applyEvents } from './statusReplay';
import { getTimeliness } from './timeliness';
import {
  EDITABLE_WORK_ORDER_FIELDS,
  type EditableWorkOrderField,
  type WorkOrder,
  type WorkOrderBody,
  type WorkOrderEvent,
} from './workOrderSchemas';
import { getUnassignedAt, isRepeatedWrite, type WorkOrderWrite } from './writeLog';

export interface WorkOrderMergeResult {
  /** The stored object itself when the write is a repeat. */
  workOrder: WorkOrder;
  addedEvents: WorkOrderEvent[];
  addedPhotoIds: string[];
  /** The fields that the write set, including those that a later write overrides. */
  writtenFields: EditableWorkOrderField[];
}

const MAX_ADDED_EVENT_COUNT = 1000;
const REQUIRED_FIELDS = ['title', 'siteId', 'assigneeId'];
const UUID_NODE_LENGTH = 12;

function createEmptyOrder({ workOrderId, sender, body }: WorkOrderWrite, now: string): WorkOrder {
  if (isFindingWrite(body)) {
    throw new ApiError('unknown_reference', `No work order has the id ${workOrderId}`);
  }
  return {
    ...pick(body, ...EDITABLE_WORK_ORDER_FIELDS, 'inspectionId', 'itemId', 'requester'),
    id: workOrderId,
    orgId: sender.orgId,
    number: null,
    linkedInspectionIds: [],
    createdById: sender.id,
    status: 'open',
    escalationLevel: 0,
    escalatedToIds: [],
    seenAt: null,
    completedAt: null,
    countedDueAt: body.dueAt,
    completionNote: null,
    photoIds: [],
    proofPhotoIds: [],
    createdAt: clampTimestamp(body.createdAt, now),
    updatedAt: clampTimestamp(body.updatedAt, now),
    events: [],
    writes: [],
  };
}

/**
 * After a database restore, another user's write can arrive before the creator's. It rebuilds the
 * order, and the creation is recognised when it follows.
 */
function isCreationWrite(stored: WorkOrder | null, body: WorkOrderBody): boolean {
  const isDatedAtCreation = body.updatedAt === body.createdAt;
  const hasCreatedEvent = body.events.some((event) => event.type === 'created');
  if (stored) {
    return isDatedAtCreation && hasCreatedEvent && !stored.writes.some((write) => write.isCreation);
  }
  const isUpdate =
    body.changedFields !== null &&
    body.changedFields.length + body.events.length > 0 &&
    difference(REQUIRED_FIELDS, body.changedFields).length > 0;
  return isDatedAtCreation || hasCreatedEvent || !isUpdate;
}

function createEscalationResetEvent(order: WorkOrder, now: string): WorkOrderEvent {
  // The event count only grows, so it makes a unique id without a source of randomness.
  const idSuffix = order.events.length.toString(16).padStart(UUID_NODE_LENGTH, '0');
  return {
    id: order.id.slice(0, -UUID_NODE_LENGTH) + idSuffix,
    workOrderId: order.id,
    type: 'note',
    byUserId: null,
    text: ESCALATION_RESET_TEXT,
    at: now,
    fromStatus: null,
    toStatus: null,
  };
}

function isIgnoredReopening({ hasEffect, fromStatus, toStatus }: WorkOrderEvent): boolean {
  return !hasEffect && findTransition(fromStatus, toStatus) === 'reopen';
}

/** Returns a write like `body` that leaves the order's due time unchanged. */
export function omitDueTime(
  body: Omit<WorkOrderBody, 'dueAt'>,
  { dueAt }: WorkOrder,
): WorkOrderBody {
  return {
    ...body,
    dueAt,
    changedFields: body.changedFields && without(body.changedFields, 'dueAt'),
  };
}

function assertMayWrite(order: WorkOrder, { sender, body }: WorkOrderWrite): void {
  if (isFindingWrite(body) && canAddFinding(sender, order)) return;
  if (!hasWorkOrderRight(sender, order, 'note') && !getUnassignedAt(order, sender.id)) {
    throw new ApiError('forbidden', 'You do not have access to this work order');
  }
}

function assertAddedCount(path: string, noun: string, count: number, maxCount: number): void {
  if (count <= maxCount) return;
  const message = `Add at most ${maxCount} ${noun} at once`;
  throw new ApiError('validation_failed', message, [{ path, message }]);
}

/** Returns the photos and events of the write that `order` lacks. */
function getAdditions(order: WorkOrder, { sender, body }: WorkOrderWrite, now: string) {
  const addedPhotoIds = difference(body.photoIds, order.photoIds);
  assertAddedCount('photoIds', 'photos', addedPhotoIds.length, LIMITS.workOrderAddedPhotoCount);

  const storedEventIds = new Set(order.events.map((event) => event.id));
  // Sorted before clamping, which gives all future events the same time.
  const newEvents = sortBy(uniqBy(body.events, 'id'), 'at')
    .filter((event) => event.type !== 'escalated' && !storedEventIds.has(event.id))
    .map((event) => ({
      ...event,
      at: clampTimestamp(event.at, now),
      workOrderId: order.id,
      byUserId: sender.id,
    }));
  assertAddedCount('events', 'events', newEvents.length, MAX_ADDED_EVENT_COUNT);
  return { addedPhotoIds, newEvents };
}

/** Sets the fields of `merged` that follow from its history. */
function deriveFields(stored: WorkOrder, merged: WorkOrder): WorkOrder {
  const order = { ...merged, ...getCompletionState(merged), seenAt: mergeSeenAt(stored, merged) };
  const { countedDueAt } = getTimeliness(order);
  return { ...order, countedDueAt, linkedInspectionIds: getLinkedInspectionIds(order) };
}

/**
 * Merges one write into the stored order, or creates the order when `stored` is `null`.
 * Throws `ApiError` when the write is refused. The caller checks that the site, area, assignee and
 * added photos exist.
 */
export function mergeWorkOrder(
  stored: WorkOrder | null,
  write: WorkOrderWrite,
  nowMs: number,
): WorkOrderMergeResult {
  const { sender, body } = write;
  // A write may always follow the stored copy, even when this clock is behind the one that dated it.
  const now = new Date(
    stored ? Math.max(nowMs, Date.parse(stored.updatedAt) + 1) : nowMs,
  ).toISOString();
  const isCreation = isCreationWrite(stored, body);
  const baseOrder = stored ?? createEmptyOrder(write, now);
  const unchangedResult = {
    workOrder: baseOrder,
    addedEvents: [],
    addedPhotoIds: [],
    writtenFields: [],
  };
  const { addedPhotoIds, newEvents } = getAdditions(baseOrder, write, now);
  const hasAdditions = newEvents.length + addedPhotoIds.length > 0;
  if (isRepeatedWrite(baseOrder.writes, write, hasAdditions)) return unchangedResult;

  const order = isCreation
    ? { ...baseOrder, createdById: sender.id, requester: body.requester }
    : baseOrder;
  assertMayWrite(order, write);

  const version = {
    ...(body.writeId && { writeId: body.writeId }),
    userId: sender.id,
    sentAt: body.updatedAt,
    at: clampTimestamp(body.updatedAt, now),
    isCreation,
    photoIds: addedPhotoIds,
  };
  const mergeBody = (mergedBody: WorkOrderBody) =>
    mergeFields(order, { ...write, body: mergedBody }, version, hasAdditions);
  const fieldMerge = mergeBody(body);
  const addedEvents = acceptEvents(fieldMerge.edited, write, fieldMerge.entry, newEvents);
  const lastEvent = addedEvents.at(-1);
  if (lastEvent && addedPhotoIds.length > 0) lastEvent.photoIds = addedPhotoIds;
  const statusState = applyEvents(order, addedEvents);
  // The new due time of a reopening applies only if the reopening does.
  const { edited, entry } = addedEvents.some(isIgnoredReopening)
    ? mergeBody(omitDueTime(body, order))
    : fieldMerge;

  const isEmptyWrite = !hasAdditions && entry.fields.length === 0 && !entry.ignoredValues;
  const isStoredCopy = isEmptyWrite && order.writes.some(({ at }) => at === body.updatedAt);
  if (isStoredCopy) return unchangedResult;

  let workOrder = deriveFields(order, { ...edited, ...statusState });
  if (order.escalationLevel > 0 && edited.dueAt !== order.dueAt && edited.dueAt > now) {
    const resetEvent = createEscalationResetEvent(order, now);
    addedEvents.push(resetEvent);
    workOrder = { ...workOrder, ...applyEvents(workOrder, [resetEvent]), escalationLevel: 0 };
  }
  assertHistoryLength(order, workOrder, sender);
  return { workOrder, addedEvents, addedPhotoIds, writtenFields: entry.fields };
}

/** Returns the server's copy with unsent writes applied. A write that it would refuse is skipped. */
export function applyPendingWrites(
  stored: WorkOrder | null,
  writes: readonly WorkOrderWrite[],
  nowMs: number,
): WorkOrder | null {
  return writes.reduce((order, write) => {
    try {
      // Unsent writes keep their own time, so that the next write is dated after all of them.
      const writeTimeMs = Math.max(nowMs, Date.parse(write.body.updatedAt));
      return mergeWorkOrder(order, write, writeTimeMs).workOrder;
    } catch (error) {
      if (error instanceof ApiError) return order;
      throw error;
    }
  }, stored);
}
