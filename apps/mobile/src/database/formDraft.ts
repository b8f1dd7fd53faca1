import {
  noteSchema,
  type Priority,
  type WorkOrder,
  type WorkOrderBody,
  type WorkOrderTransition,
} from '@tallywalk/core';
import differenceBy from 'lodash/differenceBy.js';
import isEqual from 'lodash/isEqual.js';

export interface WorkOrderFields {
  title: string;
  description: string;
  siteId: string | null;
  areaId: string | null;
  priority: Priority;
  assigneeId: string | null;
  dueAt: string;
  photoIds: readonly string[];
}

/** The inspection item that a work order was raised from, if any. */
export interface WorkOrderSource {
  inspectionId: string | null;
  itemId: string | null;
}

export interface WorkOrderDraft {
  kind: 'create' | 'edit';
  workOrderId: string;
  /**
   * For `edit`, the changed fields. For `create`, all of them but a `dueAt` that the user has not
   * chosen: its default counts from the time at which the form is next opened.
   */
  values: Partial<WorkOrderFields & WorkOrderSource>;
}

/** The input that goes with a note or a status change. */
export interface ActionDraft {
  kind: 'action';
  workOrderId: string;
  action: Exclude<WorkOrderTransition, 'start'> | 'note';
  /** The order as it was when the dialog opened. */
  workOrder: WorkOrder;
  values: { note: string; photoIds: readonly string[] };
}

/** What was entered in a work order form or dialog, and is not saved to the queue yet. */
export type FormDraft = WorkOrderDraft | ActionDraft;

/** Each form and dialog of a work order has at most one draft. */
export function getFormDraftId(draft: FormDraft): string {
  return `${draft.workOrderId}.${draft.kind === 'action' ? draft.action : draft.kind}`;
}

/** Whether `body`, a queued write to the draft's order, has the content of `draft`. */
export function isSavedByWrite(draft: FormDraft, body: WorkOrderBody): boolean {
  // Saving an edit twice is harmless, because it then differs from the order in nothing.
  if (draft.kind !== 'action') return draft.kind === 'create';
  const [newEvent] = differenceBy(body.events, draft.workOrder.events, 'id');
  const { note, photoIds } = draft.values;
  return (
    !!newEvent &&
    newEvent.text === noteSchema.safeParse(note).data &&
    isEqual(body.photoIds, photoIds)
  );
}
