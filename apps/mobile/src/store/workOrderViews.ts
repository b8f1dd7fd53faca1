import { isActiveStatus } from '@tallywalk/core';
import maxBy from 'lodash/maxBy.js';
import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';
import orderBy from 'lodash/orderBy.js';
import partition from 'lodash/partition.js';
import { isInOwnList } from '../database/orderIndexes';
import { createItemOrderIndex } from './itemOrderIndex';
import { createLocalWorkOrders } from './localWorkOrders';
import { listOverdueAtOwnSites } from './overdueOrders';
import type { StoreContext } from './storeContext';
import { createWorkOrderSearch, type SearchTextCache } from './workOrderSearch';
import type { LocalWorkOrder, OrderListName } from './workOrdersState';
import { getWriteConflicts } from './writeConflicts';

function sortOrders(orders: LocalWorkOrder[]): LocalWorkOrder[] {
  const [active, finished] = partition(orders, (order) => isActiveStatus(order.status));
  return [...orderBy(active, 'dueAt'), ...orderBy(finished, 'updatedAt', 'desc')];
}

/** Derives the lists and queries of the work orders store. Each reads only the orders that it needs. */
export function deriveWorkOrderViews(
  context: StoreContext,
  getSearchTextCache: () => SearchTextCache,
) {
  const { cache } = context;
  const userId = context.getAccount().user.id;
  const localOrders = createLocalWorkOrders(context);
  const { getOrder, selectOrders } = localOrders;

  const getOrderList = memoize((listName: OrderListName) =>
    sortOrders(
      listName === 'allWorkOrders'
        ? selectOrders(cache.workOrders.getIds(), () => true)
        : selectOrders(cache.workOrders.findIds('ownList', listName), (order) =>
            isInOwnList(listName, order, userId),
          ),
    ),
  );
  const getSearch = once(() =>
    createWorkOrderSearch(context, getOrderList('allWorkOrders'), getSearchTextCache()),
  );

  function getDefaultAssigneeId(siteId: string): string | null {
    const isActive = (assigneeId: string) => !!cache.users.getRecord(assigneeId)?.active;
    const defaultAssigneeId = cache.sites.getRecord(siteId)?.defaultAssigneeId;
    if (defaultAssigneeId && isActive(defaultAssigneeId)) return defaultAssigneeId;
    const orders = selectOrders(
      cache.workOrders.findIds('siteId', siteId),
      (order) => order.siteId === siteId && isActive(order.assigneeId),
    );
    const ownOrders = orders.filter((order) => order.createdById === userId);
    return (maxBy(ownOrders, 'createdAt') ?? maxBy(orders, 'createdAt'))?.assigneeId ?? null;
  }

  const itemOrderIndex = createItemOrderIndex(context, localOrders);
  return {
    workOrderById: { get: getOrder, has: (id: string) => getOrder(id) !== undefined },
    getOrderList,
    myOpenWorkOrders: getOrderList('myOpenWorkOrders'),
    ordersToClose: getOrderList('ordersToClose'),
    writeConflicts: getWriteConflicts(context, getOrder, itemOrderIndex.getItemWorkOrder),
    ...itemOrderIndex,
    searchWorkOrders: (query: string) => getSearch()(query),
    getOverdueAtMySites: (nowMs: number) => listOverdueAtOwnSites(context, localOrders, nowMs),
    getDefaultAssigneeId,
  };
}
