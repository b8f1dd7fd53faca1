import { PRIORITIES, WORK_ORDER_STATUSES, type WorkOrderEvent } from '@tallywalk/core';
import { jsonb, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from './columnTypes';

export const workOrders = pgTable(
  'work_orders',
  {
    orgId: uuid().notNull(),
    id: uuid().notNull(),
    siteId: uuid().notNull(),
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
    completionNote: text(),
    photoIds: uuid().array().notNull(),
    createdAt: isoTimestamp().notNull(),
    updatedAt: isoTimestamp().notNull(),
    events: jsonb().$type<WorkOrderEvent[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.id] })],
);
