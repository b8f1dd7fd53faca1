import { PERIOD_UNITS, type Schedule } from '@tallywalk/core';
import {
  boolean,
  date,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { organisations } from './accounts';

export const schedules = pgTable(
  'schedules',
  {
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    id: uuid().notNull(),
    name: text().notNull(),
    templateId: uuid().notNull(),
    siteIds: uuid().array().notNull(),
    areaIds: uuid().array().notNull(),
    periodUnit: text({ enum: PERIOD_UNITS }).notNull(),
    periodLength: smallint().notNull(),
    weekdays: smallint().array().notNull(),
    startDate: date().notNull(),
    endDate: date(),
    inspectionsPerArea: smallint().notNull(),
    sampleSize: integer(),
    inspectorId: uuid(),
    pauses: jsonb().$type<Schedule['pauses']>().notNull(),
    archived: boolean().notNull(),
    isInternal: boolean().notNull().default(false),
    createdOn: date().notNull(),
    pastTerms: jsonb().$type<Schedule['pastTerms']>().notNull(),
    memberships: jsonb().$type<Schedule['memberships']>().notNull(),
    excusals: jsonb().$type<Schedule['excusals']>().notNull(),
    /** The result of `listReportedSiteIds`. A user with one of them may read the schedule. */
    reportedSiteIds: uuid().array().notNull(),
    /** Every site that it has had. The feed tells them of a removal, and its name may refer to them. */
    feedSiteIds: uuid().array().notNull(),
    /** The row stays for the feed alone. */
    isDeleted: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.id] })],
);
