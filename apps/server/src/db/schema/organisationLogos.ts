import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { organisations } from './accounts';
import { bytea } from './columnTypes';

/** Apart from `organisations`, whose row most requests read whole. */
export const organisationLogos = pgTable('organisation_logos', {
  orgId: uuid()
    .primaryKey()
    .references(() => organisations.id),
  /** A PNG without metadata. */
  image: bytea().notNull(),
});
