import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytea, isoTimestamp, itemResults } from './columnTypes';

/** Only `isScoreWithheld` and the void change. `emailStatus` is derived from `email_deliveries`. */
export const inspections = pgTable(
  'inspections',
  {
    orgId: uuid().notNull(),
    id: uuid().notNull(),
    siteId: uuid().notNull(),
    areaId: uuid().notNull(),
    templateId: uuid().notNull(),
    templateVersion: integer().notNull(),
    inspectorId: uuid().notNull(),
    startedAt: isoTimestamp().notNull(),
    submittedAt: isoTimestamp().notNull(),
    receivedAt: isoTimestamp().notNull(),
    scoreTenths: smallint().notNull(),
    passed: boolean().notNull(),
    answeredCount: smallint().notNull(),
    failingItemIds: uuid().array().notNull(),
    failedCriticalItemIds: uuid().array().notNull().default([]),
    isPartial: boolean().notNull().default(false),
    /** The reasons of the failing answers, so that reports count them without reading `results`. */
    failureReasons: jsonb().$type<{ itemId: string; reason: string }[]>().notNull().default([]),
    results: itemResults().notNull(),
    /** It is dated after its inspector lost the right to inspect, and no admin has sent its score. */
    isScoreWithheld: boolean().notNull().default(false),
    /** A copy of its template version's, so that the report indexes can hold it. */
    isInternal: boolean().notNull().default(false),
    voidedAt: isoTimestamp(),
    voidedById: uuid(),
    voidReason: text(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.id] }),
    // Serves keyset pages, and answers reports with an index-only scan.
    index('inspections_submitted').on(
      table.orgId,
      table.submittedAt,
      table.id,
      table.siteId,
      table.areaId,
      table.templateId,
      table.scoreTenths,
      table.passed,
      table.isScoreWithheld,
      table.isInternal,
      table.voidedAt,
    ),
    // The same for one site, or for a user who has few.
    index('inspections_site').on(
      table.orgId,
      table.siteId,
      table.submittedAt,
      table.id,
      table.areaId,
      table.templateId,
      table.scoreTenths,
      table.passed,
      table.isScoreWithheld,
      table.isInternal,
      table.voidedAt,
    ),
    // One for each filter of the list, so that a filter with few matches reads few rows.
    index('inspections_area').on(table.orgId, table.areaId, table.submittedAt),
    index('inspections_template').on(table.orgId, table.templateId, table.submittedAt),
    index('inspections_inspector').on(table.orgId, table.inspectorId, table.submittedAt),
    index('inspections_band').on(table.orgId, table.passed, table.submittedAt),
    // An upload only appends to the pending list, which every search reads whole. The limit is in kB.
    index('inspections_failing_items')
      .using('gin', table.failingItemIds)
      .with({ gin_pending_list_limit: 256 })
      .where(sql`${table.failingItemIds} <> '{}'`),
  ],
);

export const photos = pgTable(
  'photos',
  {
    orgId: uuid().notNull(),
    id: uuid().notNull(),
    uploaderId: uuid().notNull(),
    /** Digest of the bytes received, which `image` need not equal. */
    sha256: text().notNull(),
    takenAt: isoTimestamp().notNull(),
    /** An upright JPEG without metadata. A migration turns off the column's compression. */
    image: bytea().notNull(),
    /** `null` until it is first read. */
    thumbnail: bytea(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.id] })],
);

/** The records that hold each photo, which decide who may read it. */
export const photoAttachments = pgTable(
  'photo_attachments',
  {
    orgId: uuid().notNull(),
    photoId: uuid().notNull(),
    entity: text({ enum: ['inspection', 'work_order'] }).notNull(),
    entityId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.photoId, table.entity, table.entityId] })],
);
