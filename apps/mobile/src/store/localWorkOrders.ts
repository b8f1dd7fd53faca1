import { applyPendingWrites, type WorkOrder, type WorkOrderWrite } from '@tallywalk/core';
import attempt from 'lodash/attempt.js';
import compact from 'lodash/compact.js';
import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import union from 'lodash/union.js';
import type { StoreContext } from './storeContext';
import type { LocalWorkOrder } from './workOrdersState';

export type LocalWorkOrders = ReturnType<typeof createLocalWorkOrders>;

/** An order that has not changed keeps its identity, and so its search text. */
const localCopyByStoredOrder = new WeakMap<WorkOrder, LocalWorkOrder>();

function getLocalCopy(stored: WorkOrder): LocalWorkOrder {
  const order = localCopyByStoredOrder.get(stored) ?? { ...stored, isUnsent: false };
  localCopyByStoredOrder.set(stored, order);
  return order;
}

export function getWriteSender({ getAccount }: StoreContext): WorkOrderWrite['sender'] {
  const { user, organisation } = getAccount();
  return { ...user, orgId: organisation.id };
}

function getPendingWrites(context: StoreContext): WorkOrderWrite[] {
  const { work } = context;
  const sender = getWriteSender(context);
  return work.queue.getPendingItems().flatMap(({ id, entityId }) => {
    const payload = attempt(() => work.queue.getPayload(id));
    return payload instanceof Error || payload.entity !== 'workOrder'
      ? []
      : { workOrderId: entityId, sender, body: payload.body };
  });
}

/**
 * The cached orders with the pending writes applied. An order is read on first use, and stays as
 * it was then, so that an action applies to the displayed copy.
 */
export function createLocalWorkOrders(context: StoreContext) {
  const { work, cache, adapters } = context;
  const userId = context.getAccount().user.id;
  const writesById = new Map(Object.entries(groupBy(getPendingWrites(context), 'workOrderId')));
  const seenTimeById = new Map(Object.entries(work.pendingSeenTimes.getValue()));
  const pendingIds = [...writesById.keys()];

  function applyWrites(id: string): LocalWorkOrder | undefined {
    const stored = cache.workOrders.getRecord(id);
    const writes = writesById.get(id);
    const order = writes && applyPendingWrites(stored ?? null, writes, adapters.clock.getTimeMs());
    // Without a stored copy or a pending creation, the user may no longer read the order.
    if (order && (stored || order.writes.some((write) => write.isCreation))) {
      return { ...order, isUnsent: !stored };
    }
    return stored && getLocalCopy(stored);
  }

  const getOrder = memoize((id: string): LocalWorkOrder | undefined => {
    const order = applyWrites(id);
    const seenAt = seenTimeById.get(id);
    return seenAt && order?.assigneeId === userId && !order.seenAt ? { ...order, seenAt } : order;
  });
  // A later read could apply a write to a stored copy that has it already.
  for (const id of pendingIds) getOrder(id);

  return {
    pendingIds,
    getOrder,
    /** `storedIds` come from an index, which knows no pending write, so `isMatch` decides. */
    selectOrders: (storedIds: string[], isMatch: (order: LocalWorkOrder) => boolean) =>
      compact(union(storedIds, pendingIds).map((id) => getOrder(id))).filter(isMatch),
  };
}
