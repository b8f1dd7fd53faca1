import {
  PRIORITIES,
  WORK_ORDER_STATUSES,
  type AppliedWrite,
  type WorkOrder,
  type WorkOrderEvent,
} from '@tallywalk/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { isoTimestamp } from './columnTypes';

export const workOrders = pgTable(
  'work_orders',
  {
    orgId: uuid().notNull(),
    id: uuid().notNull(),
    number: integer().notNull(),
    siteId: uuid().notNull(),
    /** The sites that it was moved from, whose people's phones may still hold it. */
    formerSiteIds: uuid().array().notNull().default([]),
    areaId: uuid(),
    /** Not a foreign key: an order can arrive before its inspection, or without it. */
    inspectionId: uuid(),
    itemId: uuid(),
    /** As its creation stated. It applies only while the inspection is not stored. */
    isInspectionInternal: boolean().notNull().default(false),
    linkedInspectionIds: uuid().array().notNull().default([]),
    requester: jsonb().$type<WorkOrder['requester']>(),
    title: text().notNull(),
    description: text().notNull(),
    priority: text({ enum: PRIORITIES }).notNull(),
    assigneeId: uuid().notNull(),
    createdById: uuid().notNull(),
    status: text({ enum: WORK_ORDER_STATUSES }).notNull(),
    dueAt: isoTimestamp().notNull(),
    // These four are core's `getTimeliness`, stored so that the on-time report reads no history.
    countedDueAt: isoTimestamp(),
    countedAssigneeId: uuid().notNull(),
    countedPriority: text({ enum: PRIORITIES }).notNull(),
    wasReopened: boolean().notNull().default(false),
    escalationLevel: smallint().notNull().default(0),
    escalatedToIds: uuid().array().notNull().default([]),
    seenAt: isoTimestamp(),
    completedAt: isoTimestamp(),
    completionNote: text(),
    photoIds: uuid().array().notNull(),
    proofPhotoIds: uuid().array().notNull().default([]),
    createdAt: isoTimestamp().notNull(),
    updatedAt: isoTimestamp().notNull(),
    events: jsonb().$type<WorkOrderEvent[]>().notNull(),
    writes: jsonb().$type<AppliedWrite[]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.id] }),
    index('work_orders_created').on(table.orgId, table.createdAt, table.id),
    uniqueIndex('work_orders_number').on(table.orgId, table.number),
    index('work_orders_due').on(table.orgId, table.dueAt, table.id),
    index('work_orders_counted_due').on(table.orgId, table.countedDueAt),
    index('work_orders_linked').using('gin', table.linkedInspectionIds),
    index('work_orders_inspection').on(table.orgId, table.inspectionId),
    index('work_orders_assignee').on(table.orgId, table.assigneeId),
    index('work_orders_creator').on(table.orgId, table.createdById),
    index('work_orders_site').on(table.orgId, table.siteId),
    index('work_orders_escalated_to').using('gin', table.escalatedToIds),
    index('work_orders_active')
      .on(table.dueAt)
      .where(sql`status in ('open', 'in_progress')`),
  ],
);

/** The last work order number that each organisation has used. */
export const workOrderCounters = pgTable('work_order_counters', {
  orgId: uuid().primaryKey(),
  value: integer().notNull(),
});
