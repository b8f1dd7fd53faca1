import type { ChangeEntity } from '@tallywalk/core';
import { bigint, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { organisations } from './accounts';

export const changeCounters = pgTable('change_counters', {
  orgId: uuid()
    .primaryKey()
    .references(() => organisations.id),
  value: bigint({ mode: 'number' }).notNull().default(0),
  epoch: uuid().notNull().defaultRandom(),
});

/** One row for each record, holding the counter value of its latest change. */
export const changes = pgTable(
  'changes',
  {
    orgId: uuid().notNull(),
    entity: text().$type<ChangeEntity>().notNull(),
    entityId: uuid().notNull(),
    sequence: bigint({ mode: 'number' }).notNull(),
    /** Set by an inspection's upload, so that other sites' readers skip it. `null` hides nothing. */
    siteId: uuid(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.entity, table.entityId] }),
    index('changes_sequence').on(table.orgId, table.sequence),
    index('changes_site').on(table.orgId, table.siteId, table.sequence),
  ],
);
