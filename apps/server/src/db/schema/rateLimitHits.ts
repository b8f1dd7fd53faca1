import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from './columnTypes';

/** One row for each use of a rate limit, until it leaves the limit's window. */
export const rateLimitHits = pgTable(
  'rate_limit_hits',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Digest of the limit's name and subject. */
    limitKey: text().notNull(),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [index('rate_limit_hits_limit_key').on(table.limitKey, table.expiresAt)],
);
