import type { EscalationRule } from '@tallywalk/core';
import {
  boolean,
  doublePrecision,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { organisations } from './accounts';
import { templateItems } from './columnTypes';

const namedRecordColumns = {
  orgId: uuid()
    .notNull()
    .references(() => organisations.id),
  id: uuid().notNull(),
  name: text().notNull(),
};

export const escalationRules = pgTable(
  'escalation_rules',
  { ...namedRecordColumns, levels: jsonb().$type<EscalationRule['levels']>().notNull() },
  (table) => [primaryKey({ columns: [table.orgId, table.id] })],
);

export const sites = pgTable(
  'sites',
  {
    ...namedRecordColumns,
    clientName: text(),
    recipientEmails: text().array().notNull(),
    escalationRuleId: uuid(),
    archived: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.id] }),
    foreignKey({
      name: 'sites_escalation_rule_fk',
      columns: [table.orgId, table.escalationRuleId],
      foreignColumns: [escalationRules.orgId, escalationRules.id],
    }),
  ],
);

export const areas = pgTable(
  'areas',
  {
    ...namedRecordColumns,
    siteId: uuid().notNull(),
    code: text(),
    groupName: text(),
    typeName: text(),
    archived: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.id] }),
    foreignKey({
      name: 'areas_site_fk',
      columns: [table.orgId, table.siteId],
      foreignColumns: [sites.orgId, sites.id],
    }),
    index('areas_site').on(table.orgId, table.siteId),
  ],
);

export const templates = pgTable(
  'templates',
  {
    ...namedRecordColumns,
    /** The latest row of `template_versions`. */
    version: integer().notNull(),
    areaTypes: text().array().notNull().default([]),
    archived: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.id] })],
);

/** Rows are immutable. */
export const templateVersions = pgTable(
  'template_versions',
  {
    orgId: uuid().notNull(),
    templateId: uuid().notNull(),
    version: integer().notNull(),
    passThreshold: doublePrecision().notNull(),
    items: templateItems().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.templateId, table.version] }),
    foreignKey({
      name: 'template_versions_template_fk',
      columns: [table.orgId, table.templateId],
      foreignColumns: [templates.orgId, templates.id],
    }),
  ],
);
