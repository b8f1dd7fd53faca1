import { getLinkedInspectionIds, type ItemOrder } from '@tallywalk/core';
import attempt from 'lodash/attempt.js';
import compact from 'lodash/compact.js';
import findLast from 'lodash/findLast.js';
import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';
import sortBy from 'lodash/sortBy.js';
import union from 'lodash/union.js';
import { isLinkedToItem, listSourceInspectionIds } from '../database/orderIndexes';
import type { LocalWorkOrders } from './localWorkOrders';
import type { StoreContext } from './storeContext';

/** Finds the orders that came from inspection items, a colleague's too. */
export function createItemOrderIndex({ cache, work }: StoreContext, { getOrder }: LocalWorkOrders) {
  const getItemsByOrderId = once(() => {
    const items = work.queue.getAllItems().filter((item) => item.entity === 'workOrder');
    return new Map(Object.entries(groupBy(items, 'entityId')));
  });

  /** Returns an order that the user may not read, with the findings that this phone has added. */
  function getOtherOrder(orderId: string): ItemOrder | undefined {
    const order = cache.itemOrders.getRecord(orderId);
    if (!order) return undefined;
    const events = (getItemsByOrderId().get(orderId) ?? []).flatMap(({ id }) => {
      const body = attempt(() => work.queue.getPayload(id).body);
      return 'events' in body ? body.events : [];
    });
    if (events.length === 0) return order;
    const addedIds = getLinkedInspectionIds({ ...order, events });
    return { ...order, linkedInspectionIds: union(order.linkedInspectionIds, addedIds) };
  }

  /** Includes every order that this phone has written to, which the indexes may not reflect. */
  function listCandidates(indexName: 'itemAreaId' | 'inspectionId', value: string): ItemOrder[] {
    const ids = union(
      cache.workOrders.findIds(indexName, value),
      cache.itemOrders.findIds(indexName, value),
      [...getItemsByOrderId().keys()],
    );
    return compact(ids.map((id) => getOrder(id) ?? getOtherOrder(id))).filter(isLinkedToItem);
  }

  const listInspectionOrders = memoize((inspectionId: string) =>
    sortBy(listCandidates('inspectionId', inspectionId), 'createdAt').filter((order) =>
      listSourceInspectionIds(order).includes(inspectionId),
    ),
  );

  return {
    getAreaItemOrders: (areaId: string) =>
      listCandidates('itemAreaId', areaId).filter((order) => order.areaId === areaId),
    getItemWorkOrder: (inspectionId: string, itemId: string) =>
      findLast(listInspectionOrders(inspectionId), (order) => order.itemId === itemId) ?? null,
  };
}
