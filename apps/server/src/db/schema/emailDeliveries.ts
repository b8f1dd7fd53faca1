import {
  EMAIL_KINDS,
  EMAIL_STATUSES,
  type EscalationReason,
  type NotificationReason,
} from '@tallywalk/core';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from './columnTypes';

export interface NotificationPayload {
  authorId: string;
  reasons: NotificationReason[];
  /** The events that the write added. */
  eventIds: string[];
  /** Set for an admin who gets the message in place of the order's inactive creator. */
  isForInactiveCreator?: boolean;
}

export interface EscalationPayload {
  eventId: string;
  level: number;
  reason: EscalationReason;
}

/** The transactional outbox: one row for each recipient of each message. */
export const emailDeliveries = pgTable(
  'email_deliveries',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid().notNull(),
    kind: text({ enum: EMAIL_KINDS }).notNull(),
    /** Lower values are sent first. */
    queueRank: smallint().generatedAlwaysAs(
      sql`case kind when 'score' then 3 when 'work_order' then 2 when 'escalation' then 1 else 0 end`,
    ),
    recipientEmail: text().notNull(),
    userId: uuid(),
    inspectionId: uuid(),
    workOrderId: uuid(),
    /** Set when `kind` is `inactive_assignee`: the orders that the message reports. */
    workOrderIds: uuid().array(),
    /** Set when `kind` is `work_order`. */
    notification: jsonb().$type<NotificationPayload>(),
    /** Set when `kind` is `escalation`. */
    escalation: jsonb().$type<EscalationPayload>(),
    /** Ends the recipient's link in a score e-mail. */
    linkToken: text(),
    /** Set at the first attempt. */
    subject: text(),
    status: text({ enum: EMAIL_STATUSES }).notNull().default('pending'),
    attemptCount: smallint().notNull().default(0),
    firstAttemptAt: isoTimestamp(),
    nextAttemptAt: isoTimestamp().notNull(),
    lastError: text(),
    sentAt: isoTimestamp(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [
    index('email_deliveries_inspection').on(table.orgId, table.inspectionId),
    index('email_deliveries_link_token').on(table.linkToken),
    index('email_deliveries_escalation')
      .on(table.orgId, table.workOrderId)
      .where(sql`kind = 'escalation'`),
    index('email_deliveries_queue')
      .on(table.queueRank, table.nextAttemptAt)
      .where(sql`status = 'pending'`),
    index('email_deliveries_account')
      .on(table.orgId, table.userId, table.kind, table.createdAt)
      .where(sql`user_id is not null`),
    index('email_deliveries_log').on(table.orgId, table.createdAt, table.id),
    index('email_deliveries_failed')
      .on(table.orgId, table.createdAt, table.id)
      .where(sql`status = 'failed'`),
  ],
);

export type EmailDeliveryRow = typeof emailDeliveries.$inferSelect;
