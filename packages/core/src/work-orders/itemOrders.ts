import orderBy from 'lodash/orderBy.js';
import type { z } from 'zod';
import { isActiveStatus } from './permissions';
import { workOrderSummarySchema } from './workOrderSchemas';

/** What an inspector is told of any order that came from an item at their sites. It has no text. */
export const itemOrderSchema = workOrderSummarySchema.pick({
  id: true,
  number: true,
  siteId: true,
  areaId: true,
  itemId: true,
  inspectionId: true,
  linkedInspectionIds: true,
  status: true,
  assigneeId: true,
  dueAt: true,
  countedDueAt: true,
  completedAt: true,
  createdAt: true,
  updatedAt: true,
});
export type ItemOrder = z.infer<typeof itemOrderSchema>;

/** Whether the order came from that inspection, or took a finding of it. */
function isLinkedToInspection(order: ItemOrder, inspectionId: string): boolean {
  return order.inspectionId === inspectionId || order.linkedInspectionIds.includes(inspectionId);
}

/**
 * Chooses, from an area's orders, the one that each item of a new inspection shows: the active one
 * that is due first, or else the latest fix that `lastInspection` cannot have checked.
 */
export function chooseShownOrders(
  orders: readonly ItemOrder[],
  lastInspection: { id: string; submittedAt: string } | null,
): Map<string | null, ItemOrder> {
  const isUncheckedFix = (order: ItemOrder) =>
    order.completedAt !== null &&
    (!lastInspection ||
      order.completedAt > lastInspection.submittedAt ||
      isLinkedToInspection(order, lastInspection.id));
  const activeOrders = orders.filter((order) => isActiveStatus(order.status));
  // A later entry of the map replaces an earlier one.
  const candidates = [
    ...orderBy(orders.filter(isUncheckedFix), 'completedAt'),
    ...orderBy(activeOrders, 'dueAt', 'desc'),
  ];
  return new Map(candidates.map((order) => [order.itemId, order]));
}
