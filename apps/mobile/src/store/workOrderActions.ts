import {
  ApiError,
  buildCreateWrite,
  buildEditWrite,
  buildFindingWrite,
  buildNoteWrite,
  buildTransitionWrite,
  canEditWorkOrder,
  createIssueText,
  type Finding,
  findTransition,
  hasWorkOrderRight,
  isUnseen,
  type ItemOrder,
  LIMITS,
  mergeWorkOrder,
  noteSchema,
  timestampSchema,
  type WorkOrderBody,
  workOrderFormSchema,
  type WriteContext,
} from '@tallywalk/core';
import attempt from 'lodash/attempt.js';
import difference from 'lodash/difference.js';
import { z } from 'zod';
import type { WorkOrderFields } from '../database/formDraft';
import { calculateDueAt } from '../services/dueTimes';
import { createId } from '../services/identifiers';
import { getTimestamp } from '../services/timestamps';
import { getInputFailure } from './actionFailures';
import { getWriteSender } from './localWorkOrders';
import { runWrite, type StoreContext, tryWrite } from './storeContext';
import type { LocalWorkOrder, WorkOrderResult, WorkOrdersState } from './workOrdersState';

const DOUBLE_TAP_INTERVAL_MS = 5000;
const MAX_PHOTO_COUNT = LIMITS.workOrderAddedPhotoCount;

const photoIdsSchema = z
  .array(z.string())
  .max(
    MAX_PHOTO_COUNT,
    createIssueText('common.validation.tooManyAddedPhotos', { maxCount: MAX_PHOTO_COUNT }),
  )
  .default([]);
const formSchema = workOrderFormSchema.extend({ photoIds: photoIdsSchema });
const detailsSchema = z.object({
  note: noteSchema.default(''),
  photoIds: photoIdsSchema,
  dueAt: timestampSchema.optional(),
  isProof: z.boolean().optional(),
});
const noteFormSchema = detailsSchema.refine(({ note, photoIds }) => note || photoIds.length > 0, {
  path: ['note'],
  error: createIssueText('common.validation.noteOrPhotoRequired'),
});

type WorkOrderActions = Pick<
  WorkOrdersState,
  'createWorkOrder' | 'editWorkOrder' | 'changeStatus' | 'addNote' | 'markSeen'
> & { enqueueFinding: (order: ItemOrder, finding: Finding) => WorkOrderResult };

/** An action queues at most one immutable write, and queues nothing when it is repeated. */
export function createWorkOrderActions(
  context: StoreContext,
  findOrder: (workOrderId: string) => LocalWorkOrder | undefined,
): WorkOrderActions {
  const { adapters, work, engine, getAccount } = context;
  let lastNote = { key: '', timeMs: 0 };

  function getWriteContext(): WriteContext {
    return { nowMs: adapters.clock.getTimeMs(), createId: () => createId(adapters) };
  }

  function exceedsHistoryLimit(workOrderId: string, body: WorkOrderBody): boolean {
    const write = { workOrderId, sender: getWriteSender(context), body };
    const order = findOrder(workOrderId) ?? null;
    const result = attempt(() => mergeWorkOrder(order, write, adapters.clock.getTimeMs()));
    return result instanceof ApiError && result.code === 'history_full';
  }

  /** A pull can move the order while its form is open, so a chosen area or site sets both fields. */
  function getLocationChanges(order: LocalWorkOrder, { siteId, areaId }: Partial<WorkOrderFields>) {
    const area = areaId ? context.cache.areas.getRecord(areaId) : undefined;
    if (area) return { siteId: area.siteId };
    return siteId !== undefined && siteId !== order.siteId ? { areaId: null } : {};
  }

  /** Looks at this phone's own work only, since the server knows the rest. */
  function isInternalInspection(inspectionId: string): boolean | undefined {
    const submitted = work.queue.getItem(inspectionId)?.inspection;
    return (submitted ?? work.drafts.getHeader(inspectionId)?.template)?.isInternal;
  }

  function enqueueWrite(entityId: string, body: WorkOrderBody): WorkOrderResult {
    if (!getAccount().user.active) return { ok: false, errorCode: 'not_allowed' };
    if (exceedsHistoryLimit(entityId, body)) return { ok: false, errorCode: 'history_full' };
    return runWrite(context, () => {
      const createdAt = getTimestamp(adapters.clock);
      const item = {
        id: createId(adapters),
        entityId,
        name: body.title,
        createdAt,
        inspection: null,
      };
      work.queue.enqueueItem(item, { entity: 'workOrder', body });
      void engine.requestRun();
      return { ok: true };
    });
  }

  return {
    createWorkOrder: ({ id, inspectionId, itemId, ...fields }) => {
      if (findOrder(id)) return { ok: true };
      const writeContext = getWriteContext();
      const dueAt = fields.dueAt ?? calculateDueAt(context, fields, writeContext.nowMs);
      const { data, error } = formSchema.safeParse({ ...fields, dueAt });
      if (error) return getInputFailure(error);
      const isInspectionInternal = inspectionId ? isInternalInspection(inspectionId) : undefined;
      const body = buildCreateWrite(
        { ...data, inspectionId, itemId, isInspectionInternal },
        writeContext,
      );
      return enqueueWrite(id, body);
    },

    editWorkOrder: (id, changes) => {
      const order = findOrder(id);
      if (!order) return { ok: false, errorCode: 'unavailable' };
      const photoIds = difference(changes.photoIds, order.photoIds);
      const values = { ...order, ...changes, ...getLocationChanges(order, changes), photoIds };
      const { data, error } = formSchema.safeParse(values);
      if (error) return getInputFailure(error);
      const body = buildEditWrite(order, data, getWriteContext());
      if (!body) return { ok: true };
      const isAllowed = canEditWorkOrder(getAccount().user, order);
      return isAllowed ? enqueueWrite(id, body) : { ok: false, errorCode: 'not_allowed' };
    },

    changeStatus: (id, toStatus, details = {}) => {
      const order = findOrder(id);
      if (!order) return { ok: false, errorCode: 'unavailable' };
      const { user } = getAccount();
      const lastTransition = order.events.filter((event) => event.type === 'status').pop();
      if (order.status === toStatus && lastTransition?.byUserId === user.id) return { ok: true };
      const transition = findTransition(order.status, toStatus);
      if (!transition || !hasWorkOrderRight(user, order, transition)) {
        return { ok: false, errorCode: 'not_allowed' };
      }
      const { data, error } = detailsSchema.safeParse(details);
      if (error) return getInputFailure(error);
      if (transition === 'complete' && data.note === '') {
        const fieldErrors = { note: createIssueText('common.validation.completionNoteRequired') };
        return { ok: false, errorCode: 'completion_note_required', fieldErrors };
      }
      const body = buildTransitionWrite(order, { transition, ...data }, getWriteContext());
      return enqueueWrite(id, body);
    },

    enqueueFinding: (order, finding) =>
      enqueueWrite(order.id, buildFindingWrite(order, finding, getWriteContext())),

    markSeen: (id) => {
      const order = findOrder(id);
      if (order?.assigneeId !== getAccount().user.id || !isUnseen(order)) return;
      const seenTimes = { ...work.pendingSeenTimes.getValue(), [id]: getTimestamp(adapters.clock) };
      if (tryWrite(context, () => work.pendingSeenTimes.setValue(seenTimes)) !== null) return;
      context.refreshStores();
      void engine.requestRun();
    },

    addNote: (id, note, photoIds, lastCopy) => {
      const order = findOrder(id) ?? lastCopy;
      if (!order) return { ok: false, errorCode: 'unavailable' };
      const { data, error } = noteFormSchema.safeParse({ note, photoIds });
      if (error) return getInputFailure(error);
      const thisNote = { key: JSON.stringify([id, data]), timeMs: adapters.clock.getTimeMs() };
      const intervalMs = Math.abs(thisNote.timeMs - lastNote.timeMs);
      if (thisNote.key === lastNote.key && intervalMs < DOUBLE_TAP_INTERVAL_MS) return { ok: true };

      const input = { text: data.note, photoIds: data.photoIds };
      const result = enqueueWrite(id, buildNoteWrite(order, input, getWriteContext()));
      if (result.ok) lastNote = thisNote;
      return result;
    },
  };
}
