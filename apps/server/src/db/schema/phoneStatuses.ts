import { foreignKey, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { isoTimestamp } from './columnTypes';

/** Apart from `users`, so that a pull never waits for a lock on that row. */
export const phoneStatuses = pgTable(
  'phone_statuses',
  {
    orgId: uuid().notNull(),
    userId: uuid().notNull(),
    lastSyncAt: isoTimestamp().notNull(),
    appVersion: text(),
    pendingCount: integer(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.userId] }),
    foreignKey({ columns: [table.orgId, table.userId], foreignColumns: [users.orgId, users.id] }),
  ],
);
