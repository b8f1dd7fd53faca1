import { ROLES } from '@tallywalk/core';
import { boolean, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from './columnTypes';

export const organisations = pgTable('organisations', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  timeZone: text().notNull(),
});

export const users = pgTable(
  'users',
  {
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    id: uuid().notNull(),
    name: text().notNull(),
    /** Lower case. */
    email: text().notNull().unique(),
    role: text({ enum: ROLES }).notNull(),
    /** `null` until an invited user sets a password. */
    passwordHash: text(),
    /** `null` while the user is active. */
    deactivatedAt: isoTimestamp(),
    /** A removed user has no organisation. The row stays so that their records keep a name. */
    removed: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.id] })],
);
