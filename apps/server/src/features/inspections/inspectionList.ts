import {
  projectInspectionSummary,
  type InspectionFilter,
  type InspectionListReply,
} from '@tallywalk/core';
import { and, desc, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { matchAfterCursor, splitPage } from '../../db/keysetPages';
import { inspections } from '../../db/schema';
import { addAreaLabels } from '../setup/areaLabels';
import { summaryColumns, toInspectionSummary } from './inspectionQueries';
import { matchFilter, type ReportScope } from './inspectionFilters';
import { addInspectorNames } from './inspectorNames';
import { matchNewestInspections } from './newestInspections';
import { matchRareFailures } from './rareFailures';

const ITEM_COUNT = sql<number>`(
  select jsonb_array_length(items) from template_versions
  where (org_id, template_id, version)
    = (inspections.org_id, inspections.template_id, inspections.template_version))`;

export async function listInspections(
  db: Queryable,
  scope: ReportScope,
  filter: InspectionFilter,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<InspectionListReply> {
  const pageCondition = and(
    matchFilter(filter, scope.timeZone),
    matchAfterCursor(inspections.submittedAt, inspections.id, cursor),
    filter.failingItemId
      ? await matchRareFailures(db, scope.orgId, filter.failingItemId)
      : undefined,
  );
  const rows = await db
    .select({
      ...summaryColumns,
      itemCount: ITEM_COUNT,
      answeredCount: inspections.answeredCount,
      failingItemCount: sql<number>`cardinality(${inspections.failingItemIds})`,
    })
    .from(inspections)
    .where(matchNewestInspections(scope, limit + 1, pageCondition))
    .orderBy(desc(inspections.submittedAt), desc(inspections.id))
    .limit(limit + 1);
  const { pageRows, nextCursor } = splitPage(rows, limit, (row) => row.submittedAt);
  const entries = pageRows.map((row) => ({
    ...projectInspectionSummary(scope, toInspectionSummary(row)),
    itemCount: row.itemCount,
    answeredCount: row.answeredCount,
    failingItemCount: row.failingItemCount,
  }));
  const namedEntries = await addInspectorNames(db, scope, entries);
  return { inspections: await addAreaLabels(db, scope, namedEntries), nextCursor };
}
