import { findIgnoredTransition, type WorkOrder } from '@tallywalk/core';
import uniqBy from 'lodash/uniqBy.js';
import { isLostAssignment } from '../services/sync/lostAssignments';
import { runWrite, type StoreContext } from './storeContext';
import type { WriteConflict } from './workOrdersState';

function getConflictItems({ work }: StoreContext) {
  return work.queue.getAllItems().filter((item) => item.conflict);
}

export function getWriteConflicts(
  context: StoreContext,
  getOrder: (workOrderId: string) => WorkOrder | undefined,
): WriteConflict[] {
  const userId = context.getAccount().user.id;
  return uniqBy(getConflictItems(context), 'entityId').flatMap((item): WriteConflict[] => {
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
