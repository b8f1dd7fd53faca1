import { findIgnoredTransition, type WorkOrder } from '@tallywalk/core';
import attempt from 'lodash/attempt.js';
import uniqBy from 'lodash/uniqBy.js';
import type { SyncItem } from '../database/syncItem';
import { isLostAssignment } from '../services/sync/lostAssignments';
import { runWrite, type StoreContext } from './storeContext';
import type { WorkOrdersState, WriteConflict } from './workOrdersState';

function getConflictItems({ work }: StoreContext) {
  return work.queue.getAllItems().filter((item) => item.conflict);
}

type GetItemWorkOrder = WorkOrdersState['getItemWorkOrder'];

function getFindingConflict(
  { work }: StoreContext,
  item: SyncItem,
  getItemWorkOrder: GetItemWorkOrder,
): WriteConflict[] {
  const body = attempt(() => work.queue.getPayload(item.id).body);
  if (!('events' in body) || !body.itemId) return [];
  const findingInspectionId = body.events[0]?.findingInspectionId;
  if (!findingInspectionId || getItemWorkOrder(findingInspectionId, body.itemId)) return [];
  return [
    { workOrderId: item.entityId, title: item.name, ignoredEvent: null, findingInspectionId },
  ];
}

export function getWriteConflicts(
  context: StoreContext,
  getOrder: (workOrderId: string) => WorkOrder | undefined,
  getItemWorkOrder: GetItemWorkOrder,
): WriteConflict[] {
  const userId = context.getAccount().user.id;
  return uniqBy(getConflictItems(context), 'entityId').flatMap((item): WriteConflict[] => {
    if (item.conflict === 'unlinked') return getFindingConflict(context, item, getItemWorkOrder);
    const { entityId: workOrderId, name } = item;
    const order = getOrder(workOrderId);
    if (!order) {
      return isLostAssignment(context.work.queue, item, userId)
        ? [{ workOrderId, title: name, ignoredEvent: null }]
        : [];
    }
    const ignoredEvent = findIgnoredTransition(order, userId);
    // An order that has the requested status anyway needs no attention.
    if (!ignoredEvent || ignoredEvent.toStatus === order.status) return [];
    return [{ workOrderId, title: order.title, ignoredEvent }];
  });
}

export function dismissWriteConflict(context: StoreContext, workOrderId: string): void {
  runWrite(context, () => {
    for (const { id, entityId } of getConflictItems(context)) {
      if (entityId === workOrderId) context.work.queue.updateItem(id, { conflict: undefined });
    }
    return { ok: true };
  });
}
