import { HOUR_MS, type WorkOrderBody } from '@tallywalk/core';
import isEqual from 'lodash/isEqual.js';
import type { Databases } from '../../database/partition';
import type { InspectionPayload, SyncItem } from '../../database/syncItem';
import { calculateDueAt } from '../dueTimes';
import {
  type CheckInterval,
  correctTimestamp,
  estimateActionTimesMs,
  isWithinInterval,
} from './timeEstimates';

/** A default due time is calculated when its form opens, at most this long before the save. */
const MAX_FORM_DURATION_MS = HOUR_MS;

function hasDefaultDueAt(databases: Databases, body: WorkOrderBody, recordedMs: number): boolean {
  const getDefaultMs = (startMs: number) => Date.parse(calculateDueAt(databases, body, startMs));
  return isWithinInterval(
    Date.parse(body.dueAt),
    getDefaultMs(recordedMs - MAX_FORM_DURATION_MS),
    getDefaultMs(recordedMs),
  );
}

/** A default due time moves with the write. One that the user picked stays. */
function redateWrite(
  databases: Databases,
  body: WorkOrderBody,
  recordedMs: number,
  timeMs: number,
): WorkOrderBody {
  const at = new Date(timeMs).toISOString();
  const isCreation = body.events.some((event) => event.type === 'created');
  const setsDueAt = isCreation || body.changedFields?.includes('dueAt');
  const movesDueAt = setsDueAt && hasDefaultDueAt(databases, body, recordedMs);
  return {
    ...body,
    createdAt: isCreation ? at : body.createdAt,
    updatedAt: at,
    dueAt: movesDueAt ? calculateDueAt(databases, body, timeMs) : body.dueAt,
    events: body.events.map((event) => ({ ...event, at })),
  };
}

/**
 * Every write carries a copy of the whole order, from which a restored server can rebuild it. So
 * the times that `body` does not set must be those of the corrected `previous` write.
 */
function inheritTimes(body: WorkOrderBody, previous: WorkOrderBody | undefined): WorkOrderBody {
  if (!previous || !body.changedFields) return body;
  const dueAt = body.changedFields.includes('dueAt') ? body.dueAt : previous.dueAt;
  return { ...body, createdAt: previous.createdAt, dueAt };
}

function redateInspection(item: SyncItem, payload: InspectionPayload, interval: CheckInterval) {
  const submittedAt = new Date(interval.endMs).toISOString();
  const startedAt = correctTimestamp(payload.body.startedAt, interval);
  const times = { submittedAt, startedAt: startedAt < submittedAt ? startedAt : submittedAt };
  return {
    payload: { ...payload, body: { ...payload.body, ...times } },
    inspection: item.inspection && { ...item.inspection, ...times, updatedAt: submittedAt },
  };
}

/** An item is written after its payload, so a crash between the two repeats the correction. */
function redateQueue(databases: Databases, interval: CheckInterval): void {
  const { queue } = databases.work;
  const pendingItems = queue.getPendingItems();
  const uncheckedItems = pendingItems.filter((item) => item.isTimeUnchecked);
  const recordedTimesMs = uncheckedItems.map((item) => Date.parse(item.createdAt));
  const estimatesMs = estimateActionTimesMs(recordedTimesMs, interval);
  const estimateMsByItem = new Map(uncheckedItems.map((item, index) => [item, estimatesMs[index]]));
  const lastBodyByOrderId = new Map<string, WorkOrderBody>();

  for (const item of pendingItems) {
    const payload = queue.getPayload(item.id);
    const recordedMs = Date.parse(item.createdAt);
    const timeMs = estimateMsByItem.get(item) ?? recordedMs;
    let { inspection } = item;

    if (payload.entity === 'workOrder') {
      let { body } = payload;
      const previous = lastBodyByOrderId.get(item.entityId);
      // A write is dated after the order's previous one, so it can inherit that one's error.
      const earliestMs = previous ? Date.parse(previous.updatedAt) + 1 : -Infinity;
      const writeMs = Date.parse(body.updatedAt);
      const isPossible = writeMs >= earliestMs && isWithinInterval(writeMs, timeMs, interval.endMs);
      if (item.isTimeUnchecked && (timeMs !== recordedMs || !isPossible)) {
        const stored = databases.cache.workOrders.getRecord(item.entityId);
        const newMs = Math.max(timeMs, earliestMs, stored ? Date.parse(stored.updatedAt) + 1 : 0);
        body = redateWrite(databases, body, recordedMs, newMs);
      }
      if (item.isTimeUnchecked) body = inheritTimes(body, previous);
      if (!isEqual(body, payload.body)) queue.putPayload(item.id, { ...payload, body });
      lastBodyByOrderId.set(item.entityId, body);
    } else if (timeMs !== recordedMs) {
      const runInterval = { ...interval, endMs: timeMs, shiftMs: timeMs - recordedMs };
      const redated = redateInspection(item, payload, runInterval);
      queue.putPayload(item.id, redated.payload);
      inspection = redated.inspection;
    }
    if (!item.isTimeUnchecked) continue;
    const createdAt = new Date(timeMs).toISOString();
    queue.updateItem(item.id, { createdAt, inspection, isTimeUnchecked: undefined });
  }
}

/** Corrects the times that a wrong clock gave to unsent work during `interval`. */
export function redateUnsentWork({ work, cache }: Databases, interval: CheckInterval): void {
  redateQueue({ work, cache }, interval);
  if (interval.shiftMs === 0) return;
  const correctTime = (timestamp: string) => correctTimestamp(timestamp, interval);
  work.drafts.redateDrafts(correctTime);
  work.photos.redateUnsentPhotos(correctTime);
}
