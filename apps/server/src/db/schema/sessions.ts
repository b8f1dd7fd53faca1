import { foreignKey, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { isoTimestamp } from './columnTypes';

/** One row for each sign-in. A console sign-in has no refresh token. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    orgId: uuid().notNull(),
    userId: uuid().notNull(),
    refreshTokenHash: text(),
    previousRefreshTokenHash: text(),
    /** Derives the current refresh token from the previous one. Replaced at each rotation. */
    rotationSalt: text(),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [
    foreignKey({ columns: [table.orgId, table.userId], foreignColumns: [users.orgId, users.id] }),
    index('sessions_user').on(table.orgId, table.userId),
    index('sessions_refresh_token').on(table.refreshTokenHash),
    index('sessions_previous_refresh_token').on(table.previousRefreshTokenHash),
  ],
);

export const accessTokens = pgTable(
  'access_tokens',
  {
    tokenHash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [index('access_tokens_session').on(table.sessionId)],
);
