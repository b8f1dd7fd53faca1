import { hasPermission, hasSite, type WorkOrder } from '@tallywalk/core';
import compact from 'lodash/compact.js';
import sortBy from 'lodash/sortBy.js';
import union from 'lodash/union.js';
import { isActiveForOthers, listOrdersOutsideSites } from '../database/orderIndexes';
import type { LocalWorkOrders } from './localWorkOrders';
import type { StoreContext } from './storeContext';
import type { LazyList, LocalWorkOrder } from './workOrdersState';

/** Counts in the index, and corrects the count for pending writes and other sites' orders. */
export function listOverdueAtOwnSites(
  { cache: { workOrders }, getAccount }: StoreContext,
  { pendingIds, selectOrders }: LocalWorkOrders,
  nowMs: number,
): LazyList<LocalWorkOrder> {
  const { user } = getAccount();
  if (!hasPermission(user.role, 'manageAllWorkOrders')) return [];
  const now = new Date(nowMs).toISOString();
  const isOverdue = (order: WorkOrder) => isActiveForOthers(order, user.id) && order.dueAt < now;
  const isListed = (order: WorkOrder) => isOverdue(order) && hasSite(user, order.siteId);
  const excludedCount = union(
    compact(pendingIds.map(workOrders.getRecord)),
    listOrdersOutsideSites(workOrders, user),
  ).filter(isOverdue).length;
  const pendingCount = selectOrders([], isListed).length;

  return {
    length: workOrders.countIdsBelow('othersDueAt', now) - excludedCount + pendingCount,
    slice(startIndex = 0, endIndex = Infinity) {
      const ids = workOrders.findIdsBelow('othersDueAt', now, endIndex + excludedCount);
      return sortBy(selectOrders(ids, isListed), 'dueAt').slice(startIndex, endIndex);
    },
  };
}
