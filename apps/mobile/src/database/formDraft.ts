import type { Priority, WorkOrder, WorkOrderTransition } from '@tallywalk/core';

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
