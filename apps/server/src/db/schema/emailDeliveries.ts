import { EMAIL_STATUSES } from '@tallywalk/core';
import { index, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from './columnTypes';

/** The transactional outbox: one row for each recipient of each message. */
export const emailDeliveries = pgTable(
  'email_deliveries',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid().notNull(),
    kind: text({
      enum: ['score', 'work_order', 'escalation', 'invitation', 'password_reset', 'test'],
    }).notNull(),
    recipientEmail: text().notNull(),
    userId: uuid(),
    inspectionId: uuid(),
    workOrderId: uuid(),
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
  ],
);
