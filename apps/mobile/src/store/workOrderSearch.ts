import { createSearch, parseOrderNumber } from '@tallywalk/core';
import union from 'lodash/union.js';
import type { StoreContext } from './storeContext';
import type { LocalWorkOrder } from './workOrdersState';

/** The folded text of each order. It is valid while no site or area changes. */
export type SearchTextCache = WeakMap<LocalWorkOrder, string>;

/** Searches as `GET /workorders` does. The order with the typed number comes first. */
export function createWorkOrderSearch(
  { cache }: StoreContext,
  orders: readonly LocalWorkOrder[],
  textCache: SearchTextCache,
) {
  function getText({ title, description, requester, siteId, areaId }: LocalWorkOrder): string {
    const area = areaId ? cache.areas.getRecord(areaId) : undefined;
    const site = cache.sites.getRecord(siteId);
    return [title, description, requester?.name, site?.name, area?.name, area?.code].join(' ');
  }
  const searchText = createSearch(orders, getText, textCache);

  return (query: string): readonly LocalWorkOrder[] => {
    const number = parseOrderNumber(query);
    if (number === null) return searchText(query);
    const numberMatches = orders.filter((order) => order.number === number);
    return query.includes('#') ? numberMatches : union(numberMatches, searchText(query));
  };
}
