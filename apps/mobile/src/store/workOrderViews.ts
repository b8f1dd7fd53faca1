import {
  actsAsCreator,
  applyPendingWrites,
  hasPermission,
  hasSite,
  isActiveStatus,
  type WorkOrderWrite,
} from '@tallywalk/core';
import attempt from 'lodash/attempt.js';
import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import orderBy from 'lodash/orderBy.js';
import partition from 'lodash/partition.js';
import sortedIndexBy from 'lodash/sortedIndexBy.js';
import { createItemOrderIndex } from './itemOrderIndex';
import type { StoreContext } from './storeContext';
import { createWorkOrderSearch } from './workOrderSearch';
import type { LocalWorkOrder } from './workOrdersState';
import { getWriteConflicts } from './writeConflicts';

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

function getWorkOrderById(context: StoreContext): Map<string, LocalWorkOrder> {
  const { work, cache, adapters } = context;
  const workOrderById = new Map<string, LocalWorkOrder>();
  for (const order of cache.workOrders.getRecords()) {
    workOrderById.set(order.id, { ...order, isUnsent: false });
  }
  for (const [id, writes] of Object.entries(groupBy(getPendingWrites(context), 'workOrderId'))) {
    const stored = cache.workOrders.getRecord(id) ?? null;
    const order = applyPendingWrites(stored, writes, adapters.clock.getTimeMs());
    // Without a stored copy or a pending creation, the user may no longer read the order.
    if (order && (stored || order.writes.some((write) => write.isCreation))) {
      workOrderById.set(id, { ...order, isUnsent: !stored });
    }
  }
  for (const [id, seenAt] of Object.entries(work.pendingSeenTimes.getValue())) {
    const order = workOrderById.get(id);
    if (order?.assigneeId === context.getAccount().user.id) order.seenAt ??= seenAt;
  }
  return workOrderById;
}

/** Derives the lists and queries of the work orders store. */
export function deriveWorkOrderViews(context: StoreContext) {
  const { user } = context.getAccount();
  const userId = user.id;
  const workOrderById = getWorkOrderById(context);
  const [active, finished] = partition([...workOrderById.values()], (order) =>
    isActiveStatus(order.status),
  );
  const activeByDueTime = orderBy(active, 'dueAt');
  const allWorkOrders = [...activeByDueTime, ...orderBy(finished, 'updatedAt', 'desc')];
  const assignedToMe = allWorkOrders.filter((order) => order.assigneeId === userId);
  const createdByMe = allWorkOrders.filter((order) => order.createdById === userId);
  const supervisedOrders = hasPermission(user.role, 'manageAllWorkOrders')
    ? activeByDueTime.filter((order) => order.assigneeId !== userId && hasSite(user, order.siteId))
    : [];

  function getOverdueAtMySites(nowMs: number): LocalWorkOrder[] {
    const now = { dueAt: new Date(nowMs).toISOString() };
    return supervisedOrders.slice(0, sortedIndexBy<typeof now>(supervisedOrders, now, 'dueAt'));
  }

  function getDefaultAssigneeId(siteId: string): string | null {
    const isActive = (userId: string) => context.cache.users.getRecord(userId)?.active;
    const defaultAssigneeId = context.cache.sites.getRecord(siteId)?.defaultAssigneeId;
    if (defaultAssigneeId && isActive(defaultAssigneeId)) return defaultAssigneeId;
    const isCandidate = (order: LocalWorkOrder) =>
      order.siteId === siteId && isActive(order.assigneeId);
    const findNewest = (orders: LocalWorkOrder[]) => maxBy(orders.filter(isCandidate), 'createdAt');
    return (findNewest(createdByMe) ?? findNewest(allWorkOrders))?.assigneeId ?? null;
  }

  return {
    workOrderById,
    allWorkOrders,
    assignedToMe,
    createdByMe,
    myOpenWorkOrders: assignedToMe.filter((order) => isActiveStatus(order.status)),
    writeConflicts: getWriteConflicts(context, workOrderById),
    ordersToClose: allWorkOrders.filter(
      (order) => order.status === 'completed' && actsAsCreator(user, order),
    ),
    ...createItemOrderIndex(context, workOrderById),
    searchWorkOrders: createWorkOrderSearch(context, allWorkOrders),
    getOverdueAtMySites,
    getDefaultAssigneeId,
  };
}
