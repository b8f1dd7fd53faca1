import { bigint, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { organisations } from './accounts';

const CHANGE_ENTITIES = [
  'site',
  'area',
  'template',
  'user',
  'escalation_rule',
  'inspection',
  'work_order',
] as const;
export type ChangeEntity = (typeof CHANGE_ENTITIES)[number];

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
    entity: text({ enum: CHANGE_ENTITIES }).notNull(),
    entityId: uuid().notNull(),
    sequence: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.entity, table.entityId] }),
    index('changes_sequence').on(table.orgId, table.sequence),
  ],
);
