import { sql } from 'drizzle-orm';
import {
  DEFAULT_DUE_MINUTES_BY_PRIORITY,
  type EscalationRule,
  type RecipientSetting,
  type WorkingHours,
} from '@tallywalk/core';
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

/** 22 base64url characters: a longer token would make the QR code denser. */
export const RANDOM_LABEL_TOKEN = sql<string>`translate(encode(uuid_send(gen_random_uuid()), 'base64'), '+/=', '-_')`;

const namedRecordColumns = {
  orgId: uuid()
    .notNull()
    .references(() => organisations.id),
  id: uuid().notNull(),
  name: text().notNull(),
};

export const escalationRules = pgTable(
  'escalation_rules',
  {
    ...namedRecordColumns,
    levels: jsonb().$type<EscalationRule['levels']>().notNull(),
    dueMinutesByPriority: jsonb()
      .$type<EscalationRule['dueMinutesByPriority']>()
      .notNull()
      .default(DEFAULT_DUE_MINUTES_BY_PRIORITY),
    workingHours: jsonb().$type<WorkingHours>(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.id] })],
);

export const sites = pgTable(
  'sites',
  {
    ...namedRecordColumns,
    clientName: text(),
    recipientEmails: text().array().notNull(),
    /** With each address's row of `recipient_choices` applied, so that an upload reads only this. */
    recipientSettings: jsonb().$type<RecipientSetting[]>().notNull().default([]),
    escalationRuleId: uuid(),
    defaultAssigneeId: uuid(),
    acceptsRequests: boolean().notNull().default(false),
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
    /** Printed on the area's door, so it is no secret and is stored unhashed. */
    labelToken: text().notNull().default(RANDOM_LABEL_TOKEN).unique('areas_label_token_unique'),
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
    isInternal: boolean().notNull().default(false),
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
