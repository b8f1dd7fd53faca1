import { createSearch, parseOrderNumber } from '@tallywalk/core';
import compact from 'lodash/compact.js';
import once from 'lodash/once.js';
import union from 'lodash/union.js';
import type { StoreContext } from './storeContext';
import type { LocalWorkOrder } from './workOrdersState';

/** Searches as `GET /workorders` does. The order with the typed number comes first. */
export function createWorkOrderSearch({ cache }: StoreContext, orders: readonly LocalWorkOrder[]) {
  const getOrderByNumber = once(() => new Map(orders.map((order) => [order.number, order])));
  const searchText = createSearch(orders, ({ title, description, requester, siteId, areaId }) => {
    const area = areaId ? cache.areas.getRecord(areaId) : undefined;
    const site = cache.sites.getRecord(siteId);
    return [title, description, requester?.name, site?.name, area?.name, area?.code].join(' ');
  });

  return (query: string): readonly LocalWorkOrder[] => {
    const number = parseOrderNumber(query);
    if (number === null) return searchText(query);
    const numberMatches = compact([getOrderByNumber().get(number)]);
    return query.includes('#') ? numberMatches : union(numberMatches, searchText(query));
  };
}
