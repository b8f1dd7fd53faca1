import { setImmediate } from 'node:timers/promises';
import type { ScoringTemplate } from '@tallywalk/core';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import noop from 'lodash/noop.js';
import sumBy from 'lodash/sumBy.js';
import type { Queryable } from '../../db/database';
import { matchAfterCursor, splitPage } from '../../db/keysetPages';
import { inspections, templateVersions } from '../../db/schema';
import type { References } from './exportLookups';

export type ExportRow = References & {
  id: string;
  startedAtMs: number;
  submittedAtMs: number;
  scoreTenths: number;
  passed: boolean;
  answeredCount: number;
  failingItemCount: number;
  failedCriticalItemCount: number;
  isPartial: boolean;
  /**
   * `null` unless `includesResults` is set. It stays text until its row is formatted, since the garbage
   * collector would copy the objects of a whole batch.
   */
  resultsJson: string | null;
};

export interface RowSelection {
  condition: SQL | undefined;
  batchSize: number;
  includesResults: boolean;
}

async function loadBatch(db: Queryable, selection: RowSelection, cursor?: string) {
  const { condition, batchSize, includesResults } = selection;
  const { rows } = await db.execute<ExportRow>(sql`
    select id, site_id as "siteId", area_id as "areaId", inspector_id as "inspectorId",
      template_id as "templateId", template_version as "templateVersion",
      round(date_part('epoch', started_at) * 1000) as "startedAtMs",
      round(date_part('epoch', submitted_at) * 1000) as "submittedAtMs",
      score_tenths as "scoreTenths", passed, answered_count as "answeredCount",
      cardinality(failing_item_ids) as "failingItemCount",
      cardinality(failed_critical_item_ids) as "failedCriticalItemCount", is_partial as "isPartial",
      ${includesResults ? inspections.results : sql`null`}::text as "resultsJson"
    from inspections
    where ${and(condition, matchAfterCursor(inspections.submittedAt, inspections.id, cursor))}
    order by submitted_at desc, id desc
    limit ${batchSize + 1}`);
  return splitPage(rows, batchSize, (row) => new Date(row.submittedAtMs).toISOString());
}

/**
 * Yields the selected inspections, newest first. Each batch is a query of its own, so a slow or
 * aborted download holds no database connection. PostgreSQL reads one while the caller formats the last.
 */
export async function* generateInspectionBatches(
  db: Queryable,
  selection: RowSelection,
): AsyncGenerator<ExportRow[]> {
  let batch = await loadBatch(db, selection);
  while (batch.nextCursor) {
    const nextBatch = loadBatch(db, selection, batch.nextCursor);
    // Nothing awaits it while the download is paused, or after an abort.
    nextBatch.catch(noop);
    // The pool sends a query on a later tick.
    await setImmediate();
    yield batch.pageRows;
    batch = await nextBatch;
  }
  yield batch.pageRows;
}

/** Returns the template versions of the matching inspections, newest first. */
export function listUsedVersions(
  db: Queryable,
  orgId: string,
  condition: SQL | undefined,
): Promise<(ScoringTemplate & { version: number })[]> {
  const { templateId, version, items, passThreshold } = templateVersions;
  const isUsed = sql`(${templateId}, ${version}) in (
    select distinct template_id, template_version from inspections where ${condition})`;
  return db
    .select({ version, items, passThreshold })
    .from(templateVersions)
    .where(and(eq(templateVersions.orgId, orgId), isUsed))
    .orderBy(desc(version));
}

/** Counts at most `limit` matching inspections, and their items. */
export async function countInspections(
  db: Queryable,
  condition: SQL | undefined,
  limit: number,
): Promise<{ inspectionCount: number; itemCount: number }> {
  const { rows } = await db.execute<{ inspectionCount: number; itemCount: number }>(sql`
    select count::float8 as "inspectionCount", count::float8 * jsonb_array_length(items) as "itemCount"
    from (
      select org_id, template_id, template_version as version, count(*)
      from (
        select org_id, template_id, template_version from inspections where ${condition} limit ${limit}
      ) as matches
      group by 1, 2, 3
    ) as counts
    join template_versions using (org_id, template_id, version)`);
  return { inspectionCount: sumBy(rows, 'inspectionCount'), itemCount: sumBy(rows, 'itemCount') };
}
