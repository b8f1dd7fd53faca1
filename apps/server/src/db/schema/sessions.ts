import { foreignKey, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { isoTimestamp } from './columnTypes';

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid().notNull(),
    userId: uuid().notNull(),
    accessTokenHash: text().notNull(),
    accessExpiresAt: isoTimestamp().notNull(),
    refreshTokenHash: text(),
    previousRefreshTokenHash: text(),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [
    foreignKey({ columns: [table.orgId, table.userId], foreignColumns: [users.orgId, users.id] }),
    index('sessions_user').on(table.orgId, table.userId),
    index('sessions_access_token').on(table.accessTokenHash),
    index('sessions_refresh_token').on(table.refreshTokenHash),
    index('sessions_previous_refresh_token').on(table.previousRefreshTokenHash),
  ],
);
