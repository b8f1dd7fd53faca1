import { DEFAULT_LOCALE, ROLES, type Locale } from '@tallywalk/core';
import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from './columnTypes';

export const organisations = pgTable('organisations', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  timeZone: text().notNull(),
  locale: text().$type<Locale>().notNull().default(DEFAULT_LOCALE),
  /** Checked when it is saved. Rules are never deleted. */
  defaultEscalationRuleId: uuid(),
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
    email: text().unique(),
    /** Lower case. */
    username: text().unique(),
    role: text({ enum: ROLES }).notNull(),
    hasAllSites: boolean().notNull().default(false),
    /** In the user's row, so that authentication needs no further join. Sites are never deleted. */
    siteIds: uuid().array().notNull().default([]),
    locale: text().$type<Locale>(),
    receivesMorningEmail: boolean().notNull().default(true),
    /** `null` until an invited user sets a password. */
    passwordHash: text(),
    /** Whether the password was chosen through a link, and so by whoever reads the address. */
    isPasswordFromLink: boolean().notNull().default(false),
    /** When a change of role last took the `runInspections` permission away. */
    inspectorRoleEndedAt: isoTimestamp(),
    /** When the user last changed from a staff role to `client`. */
    staffRoleEndedAt: isoTimestamp(),
    /** `null` while the user is active. */
    deactivatedAt: isoTimestamp(),
    /** A removed user has no organisation. The row stays so that their records keep a name. */
    removed: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.id] })],
);

/** When each site was last taken from a user, whose phone may still hold work for it. */
export const siteRevocations = pgTable(
  'site_revocations',
  {
    orgId: uuid().notNull(),
    userId: uuid().notNull(),
    siteId: uuid().notNull(),
    revokedAt: isoTimestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.userId, table.siteId] })],
);

/** The token of an invitation or a password reset. */
export const passwordTokens = pgTable(
  'password_tokens',
  {
    tokenHash: text().primaryKey(),
    orgId: uuid().notNull(),
    userId: uuid().notNull(),
    /** The address that received the token, which is valid only while the user has that address. */
    email: text().notNull(),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [index('password_tokens_user').on(table.orgId, table.userId)],
);
