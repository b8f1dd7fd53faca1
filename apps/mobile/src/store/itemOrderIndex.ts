import { getLinkedInspectionIds, type ItemOrder } from '@tallywalk/core';
import attempt from 'lodash/attempt.js';
import compact from 'lodash/compact.js';
import groupBy from 'lodash/groupBy.js';
import once from 'lodash/once.js';
import union from 'lodash/union.js';
import type { StoreContext } from './storeContext';

/** Returns the orders that the user may not read, with the findings that this phone has added. */
function listOtherOrders({ cache, work }: StoreContext, readableIds: ReadonlyMap<string, unknown>) {
  const itemsByOrderId = groupBy(work.queue.getAllItems(), 'entityId');
  const orders = cache.itemOrders.getRecords().filter((order) => !readableIds.has(order.id));
  return orders.map((order): ItemOrder => {
    const events = (itemsByOrderId[order.id] ?? []).flatMap(({ id }) => {
      const body = attempt(() => work.queue.getPayload(id).body);
      return 'events' in body ? body.events : [];
    });
    if (events.length === 0) return order;
    const addedIds = getLinkedInspectionIds({ ...order, events });
    return { ...order, linkedInspectionIds: union(order.linkedInspectionIds, addedIds) };
  });
}

/** Finds the orders that came from inspection items, a colleague's too. Indexes on first use. */
export function createItemOrderIndex(
  context: StoreContext,
  workOrderById: ReadonlyMap<string, ItemOrder>,
) {
  const getIndexes = once(() => {
    const orders = [...workOrderById.values(), ...listOtherOrders(context, workOrderById)].filter(
      (order) => order.itemId !== null && order.status !== 'cancelled',
    );
    const newestByFinding = new Map<string, ItemOrder>();
    for (const order of orders) {
      for (const inspectionId of compact([order.inspectionId, ...order.linkedInspectionIds])) {
        const key = `${inspectionId} ${order.itemId}`;
        const isNewest = order.createdAt >= (newestByFinding.get(key)?.createdAt ?? '');
        if (isNewest) newestByFinding.set(key, order);
      }
    }
    return { newestByFinding, ordersByAreaId: groupBy(orders, 'areaId') };
  });

  return {
    getAreaItemOrders: (areaId: string) => getIndexes().ordersByAreaId[areaId] ?? [],
    getItemWorkOrder: (inspectionId: string, itemId: string) =>
      getIndexes().newestByFinding.get(`${inspectionId} ${itemId}`) ?? null,
  };
}
