import type { ItemOrder, WorkOrder, WorkOrderEvent, WorkOrderStatus } from '@tallywalk/core';
import type { WorkOrderFields, WorkOrderSource } from '../database/formDraft';
import type { OwnListName } from '../database/orderIndexes';
import type { DeviceErrorCode } from '../services/deviceErrors';
import type { FormResult } from './actionResult';

/** The server's copy with the pending writes applied. */
export interface LocalWorkOrder extends WorkOrder {
  /** The server does not have the order yet, so nobody has been told. */
  isUnsent: boolean;
}

export interface NewWorkOrder extends WorkOrderFields, WorkOrderSource {
  /** Assigned when the form opens, so a second Save creates nothing. */
  id: string;
}

export interface InspectionItemReference {
  /** The id of a draft, or of an inspection whose item results the phone holds. */
  inspectionId: string;
  itemId: string;
}

/** A sent status change whose outcome the user has to be told. */
export interface WriteConflict {
  workOrderId: string;
  title: string;
  /** `null` for a finding, and for an order that was reassigned, which the user can no longer read. */
  ignoredEvent: WorkOrderEvent | null;
  /** Set for a finding whose order had ended, while its item has no other. */
  findingInspectionId?: string;
}

export type WorkOrderResult = FormResult<
  'not_allowed' | 'unavailable' | 'completion_note_required' | 'history_full' | DeviceErrorCode,
  keyof WorkOrderFields | 'note'
>;

export type OrderListName = OwnListName | 'allWorkOrders';

/** Reads only the entries that `slice` returns. Its indexes must not be negative. */
export type LazyList<Entry> = Pick<readonly Entry[], 'length' | 'slice'>;

export interface WorkOrdersState {
  workOrderById: Pick<ReadonlyMap<string, LocalWorkOrder>, 'get' | 'has'>;
  /** Each list has the unfinished orders first, soonest due first; then the rest, newest first. */
  getOrderList: (listName: OrderListName) => readonly LocalWorkOrder[];
  /** Assigned to the user, and `open` or `in_progress`. */
  myOpenWorkOrders: readonly LocalWorkOrder[];
  /** Created by the user, and `completed`. */
  ordersToClose: readonly LocalWorkOrder[];
  /** For a supervisor or an admin: other people's overdue orders, the longest overdue first. */
  getOverdueAtMySites: (nowMs: number) => LazyList<LocalWorkOrder>;
  searchWorkOrders: (query: string) => readonly LocalWorkOrder[];
  /** At most one for each order, until it is dismissed. */
  writeConflicts: readonly WriteConflict[];
  dismissWriteConflict: (workOrderId: string) => void;
  /** The newest order linked to that item that is not cancelled. Usable inside a selector. */
  getItemWorkOrder: (inspectionId: string, itemId: string) => ItemOrder | null;
  /** The orders that came from the area's items, except cancelled ones. */
  getAreaItemOrders: (areaId: string) => readonly ItemOrder[];
  /** The active orders that a new one for that item would duplicate, soonest due first. */
  getDuplicateOrders: (source: InspectionItemReference) => readonly ItemOrder[];
  /** Adds the item's reasons, note and photos to one of those, and links the item to it. */
  addFinding: (order: ItemOrder, source: InspectionItemReference) => WorkOrderResult;
  /** Adds a photo of the item to its order. Does nothing unless that order is active. */
  addItemPhoto: (source: InspectionItemReference, photoId: string) => WorkOrderResult;
  /** Does nothing unless the user is the order's assignee, and has not opened it before. */
  markSeen: (workOrderId: string) => void;
  /** The site's default assignee, else that of the user's newest order there, else of anyone's. Active users only. */
  getDefaultAssigneeId: (siteId: string) => string | null;
  /** Returns a new form's initial values, prefilled from `source` if given. */
  prepareWorkOrder: (source?: InspectionItemReference) => NewWorkOrder;
  /** Without `dueAt`, the order gets the time that its site's rule allows from now. */
  createWorkOrder: (input: Omit<NewWorkOrder, 'dueAt'> & { dueAt?: string }) => WorkOrderResult;
  /** Pass only the fields that the user changed. `photoIds` are added; none is removed. */
  editWorkOrder: (workOrderId: string, changes: Partial<WorkOrderFields>) => WorkOrderResult;
  changeStatus: (
    workOrderId: string,
    toStatus: WorkOrderStatus,
    details?: { note?: string; photoIds?: readonly string[]; dueAt?: string; isProof?: boolean },
  ) => WorkOrderResult;
  /** Needs a note or a photo. `lastCopy` is used when a reassignment has removed the order. */
  addNote: (
    workOrderId: string,
    note: string,
    photoIds?: readonly string[],
    lastCopy?: WorkOrder,
  ) => WorkOrderResult;
}
