import {
  PRIORITIES,
  WORK_ORDER_STATUSES,
  type AppliedWrite,
  type WorkOrderEvent,
} from '@tallywalk/core';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from './columnTypes';

export const workOrders = pgTable(
  'work_orders',
  {
    orgId: uuid().notNull(),
    id: uuid().notNull(),
    siteId: uuid().notNull(),
    /** The sites that it was moved from, whose people's phones may still hold it. */
    formerSiteIds: uuid().array().notNull().default([]),
    areaId: uuid(),
    /** Not a foreign key: an order can arrive before its inspection, or without it. */
    inspectionId: uuid(),
    itemId: uuid(),
    title: text().notNull(),
    description: text().notNull(),
    priority: text({ enum: PRIORITIES }).notNull(),
    assigneeId: uuid().notNull(),
    createdById: uuid().notNull(),
    status: text({ enum: WORK_ORDER_STATUSES }).notNull(),
    dueAt: isoTimestamp().notNull(),
    escalationLevel: smallint().notNull().default(0),
    escalatedToIds: uuid().array().notNull().default([]),
    completionNote: text(),
    photoIds: uuid().array().notNull(),
    createdAt: isoTimestamp().notNull(),
    updatedAt: isoTimestamp().notNull(),
    events: jsonb().$type<WorkOrderEvent[]>().notNull(),
    writes: jsonb().$type<AppliedWrite[]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.id] }),
    index('work_orders_created').on(table.orgId, table.createdAt, table.id),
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
