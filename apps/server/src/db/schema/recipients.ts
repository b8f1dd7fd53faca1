import { DELIVERY_MODES, type Locale } from '@tallywalk/core';
import { sql } from 'drizzle-orm';
import { boolean, date, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from './columnTypes';

/** What the owner of an address chose. A row outlives the address's place on any site's list. */
export const recipientChoices = pgTable(
  'recipient_choices',
  {
    orgId: uuid().notNull(),
    /** With its domain in ASCII. */
    email: text().notNull(),
    deliveryMode: text({ enum: DELIVERY_MODES }),
    declinesMonthlyReport: boolean().notNull().default(false),
    locale: text().$type<Locale>(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.email] })],
);

/** One row for each inspection in each recipient's daily summary. */
export const summaryEntries = pgTable(
  'summary_entries',
  {
    orgId: uuid().notNull(),
    inspectionId: uuid().notNull(),
    recipientEmail: text().notNull(),
    createdAt: isoTimestamp().notNull(),
    /** `null` until the summary is queued. */
    deliveryId: uuid(),
  },
  (table) => [
    primaryKey({
      name: 'summary_entries_pk',
      columns: [table.orgId, table.inspectionId, table.recipientEmail],
    }),
    index('summary_entries_unqueued')
      .on(table.orgId, table.recipientEmail)
      .where(sql`delivery_id is null`),
    index('summary_entries_delivery')
      .on(table.deliveryId)
      .where(sql`delivery_id is not null`),
  ],
);

/** The latest day for which each organisation's periodic e-mails of each kind were queued. */
export const recipientEmailRuns = pgTable(
  'recipient_email_runs',
  {
    orgId: uuid().notNull(),
    kind: text({ enum: ['daily_summary', 'monthly_review', 'morning'] }).notNull(),
    date: date().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.kind] })],
);
