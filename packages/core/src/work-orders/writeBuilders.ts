import difference from 'lodash/difference.js';
import { ApiError, LIMITS, truncateText } from '../common';
import type { ItemOrder } from './itemOrders';
import { WORK_ORDER_TRANSITIONS, type WorkOrderTransition } from './permissions';
import {
  COMPLETION_NOTE_MESSAGE,
  EDITABLE_WORK_ORDER_FIELDS,
  type WorkOrderBody,
  workOrderBodySchema,
  type WorkOrderEventBody,
  type WorkOrderForm,
  workOrderFormSchema,
  type WorkOrderSummary,
} from './workOrderSchemas';

// Each builder parses its result, so a client cannot queue a body that fails validation.

export interface WriteContext {
  nowMs: number;
  createId: () => string;
}

export type NewWorkOrder = WorkOrderForm &
  Partial<Pick<WorkOrderBody, 'inspectionId' | 'itemId' | 'isInspectionInternal' | 'requester'>>;

export interface TransitionInput {
  transition: WorkOrderTransition;
  /** Required for `complete`. */
  note?: string;
  photoIds?: string[];
  /** For `complete`: the user was told who will see the photos. */
  isProof?: boolean;
  /** A new due time, offered when an overdue order is reopened. */
  dueAt?: string;
}

type EventInput = Pick<WorkOrderEventBody, 'type'> & Partial<Omit<WorkOrderEventBody, 'id' | 'at'>>;

export function buildCreateWrite(input: NewWorkOrder, context: WriteContext): WorkOrderBody {
  const at = new Date(context.nowMs).toISOString();
  return workOrderBodySchema.parse({
    ...input,
    writeId: context.createId(),
    status: 'open',
    createdAt: at,
    updatedAt: at,
    changedFields: [],
    events: [{ id: context.createId(), type: 'created', at }],
  });
}

/** A clock that is behind must not make the write lose to the copy that it edits. */
function getWriteTime(
  { updatedAt }: Pick<ItemOrder, 'updatedAt'>,
  { nowMs }: WriteContext,
): string {
  return new Date(Math.max(nowMs, Date.parse(updatedAt) + 1)).toISOString();
}

function buildUpdateWrite(
  order: WorkOrderSummary,
  values: Partial<WorkOrderBody>,
  events: EventInput[],
  context: WriteContext,
): WorkOrderBody {
  const at = getWriteTime(order, context);
  const body = workOrderBodySchema.parse({
    ...order,
    ...values,
    writeId: context.createId(),
    photoIds: difference(values.photoIds, order.photoIds),
    updatedAt: at,
    events: events.map((event) => ({ ...event, id: context.createId(), at })),
  });
  const changedFields = ([...EDITABLE_WORK_ORDER_FIELDS, 'status'] as const).filter(
    (field) => body[field] !== order[field],
  );
  return { ...body, changedFields };
}

/**
 * Returns `null` when nothing differs from `order`. Pass only the values that the user changed,
 * so that another user's edit of the rest is kept.
 */
export function buildEditWrite(
  order: WorkOrderSummary,
  changes: Partial<WorkOrderForm>,
  context: WriteContext,
): WorkOrderBody | null {
  const values = workOrderFormSchema.parse({ ...order, ...changes });
  const events: EventInput[] =
    values.assigneeId === order.assigneeId ? [] : [{ type: 'reassigned' }];
  const body = buildUpdateWrite(order, values, events, context);
  return body.changedFields?.length || body.photoIds.length ? body : null;
}

export function buildTransitionWrite(
  order: WorkOrderSummary,
  { transition, note = '', photoIds, isProof, dueAt = order.dueAt }: TransitionInput,
  context: WriteContext,
): WorkOrderBody {
  const { toStatus } = WORK_ORDER_TRANSITIONS[transition];
  const isCompletion = transition === 'complete';
  const body = buildUpdateWrite(
    order,
    { status: toStatus, dueAt, photoIds, ...(isCompletion && { completionNote: note }) },
    [
      {
        type: 'status',
        text: note,
        fromStatus: order.status,
        toStatus,
        ...(isProof && { isProof }),
      },
    ],
    context,
  );
  if (isCompletion && !body.completionNote) {
    throw new ApiError('completion_note_required', COMPLETION_NOTE_MESSAGE);
  }
  return body;
}

export function buildNoteWrite(
  order: WorkOrderSummary,
  { text, photoIds }: { text: string; photoIds?: string[] },
  context: WriteContext,
): WorkOrderBody {
  return buildUpdateWrite(order, { photoIds }, [{ type: 'note', text }], context);
}

export type Finding = Pick<WorkOrderForm, 'title' | 'description' | 'priority' | 'photoIds'> & {
  inspectionId: string;
};

/** Adds what would have been a new order to `order`, as a note. It needs none of the order's text. */
export function buildFindingWrite(
  order: ItemOrder,
  { inspectionId, title, description, priority, photoIds }: Finding,
  context: WriteContext,
): WorkOrderBody {
  const at = getWriteTime(order, context);
  const text = truncateText(`${title}\n${description}`, LIMITS.noteLength);
  return workOrderBodySchema.parse({
    ...order,
    title,
    priority,
    photoIds,
    writeId: context.createId(),
    updatedAt: at,
    changedFields: [],
    events: [{ id: context.createId(), type: 'note', text, at, findingInspectionId: inspectionId }],
  });
}
