import {
  hasSite,
  isActiveStatus,
  isFinalStatus,
  type ItemOrder,
  type SiteAccess,
  type WorkOrder,
} from '@tallywalk/core';
import compact from 'lodash/compact.js';
import uniq from 'lodash/uniq.js';
import { createIndexedTable, type IndexDefinition } from './indexedTable';
import type { RecordStore, Table } from './recordStore';

const DAY_LENGTH = 'YYYY-MM-DD'.length;
/** Gives 256 buckets for UUIDs. */
const ID_PREFIX_LENGTH = 2;

const OWN_LIST_PREDICATES = {
  assignedToMe: (order, userId) => order.assigneeId === userId,
  createdByMe: (order, userId) => order.createdById === userId,
  myOpenWorkOrders: (order, userId) => order.assigneeId === userId && isActiveStatus(order.status),
  ordersToClose: (order, userId) => order.createdById === userId && order.status === 'completed',
} satisfies Record<string, (order: WorkOrder, userId: string) => boolean>;

export type OwnListName = keyof typeof OWN_LIST_PREDICATES;
export type WorkOrderTable = ReturnType<typeof indexWorkOrders>;

const OWN_LIST_NAMES = Object.keys(OWN_LIST_PREDICATES) as OwnListName[];

export function isInOwnList(listName: OwnListName, order: WorkOrder, userId: string): boolean {
  return OWN_LIST_PREDICATES[listName](order, userId);
}

export function isActiveForOthers(order: WorkOrder, userId: string): boolean {
  return order.assigneeId !== userId && isActiveStatus(order.status);
}

export function isLinkedToItem({ itemId, status }: ItemOrder): boolean {
  return itemId !== null && status !== 'cancelled';
}

export function listSourceInspectionIds(order: ItemOrder): string[] {
  if (!isLinkedToItem(order)) return [];
  return uniq(compact([order.inspectionId, ...order.linkedInspectionIds]));
}

const ITEM_ORDER_INDEXES = {
  finalisedAt: {
    getValues: (order) => (isFinalStatus(order.status) ? [order.updatedAt] : []),
    prefixLength: DAY_LENGTH,
  },
  itemAreaId: {
    getValues: (order) => (isLinkedToItem(order) && order.areaId ? [order.areaId] : []),
    prefixLength: ID_PREFIX_LENGTH,
  },
  inspectionId: { getValues: listSourceInspectionIds, prefixLength: ID_PREFIX_LENGTH },
} satisfies Record<string, IndexDefinition<ItemOrder>>;

export function indexItemOrders(records: RecordStore, table: Table<ItemOrder>) {
  return createIndexedTable(records, 'itemOrderIndex', table, ITEM_ORDER_INDEXES);
}

/** No index depends on the user's role or sites, which can change while the orders stay. */
export function indexWorkOrders(records: RecordStore, table: Table<WorkOrder>, userId: string) {
  return createIndexedTable(records, 'workOrderIndex', table, {
    ...ITEM_ORDER_INDEXES,
    siteId: { getValues: (order: WorkOrder) => [order.siteId] },
    ownList: {
      getValues: (order: WorkOrder) =>
        OWN_LIST_NAMES.filter((listName) => isInOwnList(listName, order, userId)),
    },
    othersDueAt: {
      getValues: (order: WorkOrder) => (isActiveForOthers(order, userId) ? [order.dueAt] : []),
      prefixLength: DAY_LENGTH,
    },
  });
}

/** Returns the orders that `user` holds only as their creator, assignee or escalation contact. */
export function listOrdersOutsideSites(workOrders: WorkOrderTable, user: SiteAccess): WorkOrder[] {
  const siteIds = workOrders.listPrefixes('siteId').filter((siteId) => !hasSite(user, siteId));
  const ids = siteIds.flatMap((siteId) => workOrders.findIds('siteId', siteId));
  return compact(ids.map(workOrders.getRecord));
}
