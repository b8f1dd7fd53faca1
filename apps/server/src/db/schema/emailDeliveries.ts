import {
  DELIVERY_STATUSES,
  EMAIL_ERROR_CODES,
  EMAIL_KINDS,
  EMAIL_SKIP_REASONS,
  type DateRange,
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

/** Matches "Assigned to you". Literal SQL, so that the planner can match it with its partial index. */
export const ASSIGNMENT_CONDITION = sql`notification -> 'reasons' @> '["assigned"]'`;

/** Literal SQL, like `ASSIGNMENT_CONDITION`. */
export const REQUESTER_CONDITION = sql`kind = 'request_fixed'`;

/** The transactional outbox: one row for each recipient of each message. */
export const emailDeliveries = pgTable(
  'email_deliveries',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid().notNull(),
    kind: text({ enum: EMAIL_KINDS }).notNull(),
    /** Lower values are sent first. */
    queueRank: smallint().generatedAlwaysAs(
      sql`case kind when 'monthly_review' then 5 when 'daily_summary' then 4 when 'void_notice' then 3 when 'score' then 3 when 'work_order' then 2 when 'escalation' then 1 else 0 end`,
    ),
    /** The address of the latest attempt. */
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
    /** Set when `kind` is `morning`: the last days of the periods that it reports, up to its own day. */
    morningRange: jsonb().$type<DateRange>(),
    /** Set when `kind` is `daily_summary`. */
    summary: jsonb().$type<{ date: string; inspectionIds: string[] }>(),
    /** Set when `kind` is `monthly_review`. */
    reviewRange: jsonb().$type<DateRange>(),
    /** Set at the first attempt. */
    subject: text(),
    status: text({ enum: DELIVERY_STATUSES }).notNull().default('pending'),
    skipReason: text({ enum: EMAIL_SKIP_REASONS }),
    attemptCount: smallint().notNull().default(0),
    /** Throttled sends since the delivery was last delayed. They are not attempts. */
    throttleCount: smallint().notNull().default(0),
    firstAttemptAt: isoTimestamp(),
    nextAttemptAt: isoTimestamp().notNull(),
    /** Set while a process is sending the delivery. */
    leaseId: uuid(),
    leaseExpiresAt: isoTimestamp(),
    errorCode: text({ enum: EMAIL_ERROR_CODES }),
    lastError: text(),
    sentAt: isoTimestamp(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [
    index('email_deliveries_inspection').on(table.orgId, table.inspectionId),
    index('email_deliveries_assignment')
      .on(table.orgId, table.workOrderId)
      .where(ASSIGNMENT_CONDITION),
    index('email_deliveries_escalation')
      .on(table.orgId, table.workOrderId)
      .where(sql`kind = 'escalation'`),
    index('email_deliveries_requester')
      .on(table.orgId, table.workOrderId)
      .where(REQUESTER_CONDITION),
    index('email_deliveries_queue')
      .on(table.queueRank, table.nextAttemptAt)
      .where(sql`status = 'pending'`),
    index('email_deliveries_account')
      .on(table.orgId, table.userId, table.kind, table.createdAt)
      .where(sql`user_id is not null`),
    index('email_deliveries_log').on(table.orgId, table.createdAt, table.id),
    index('email_deliveries_sent')
      .on(table.sentAt)
      .where(sql`sent_at is not null`),
    index('email_deliveries_failed')
      .on(table.orgId, table.createdAt, table.id)
      .where(sql`status = 'failed'`),
  ],
);

export type EmailDeliveryRow = typeof emailDeliveries.$inferSelect;

/** One for each attempt, because an attempt that seemed to fail may still have been delivered. */
export const emailLinkTokens = pgTable('email_link_tokens', {
  tokenHash: text().primaryKey(),
  orgId: uuid().notNull(),
  deliveryId: uuid().notNull(),
  /** Separate tokens, so that a report's link can be shared without the right to unsubscribe. */
  purpose: text({ enum: ['report', 'preferences'] })
    .notNull()
    .default('report'),
  /** The report that it opens. Where it is `null`, that is the delivery's inspection. */
  inspectionId: uuid(),
  createdAt: isoTimestamp().notNull(),
});
