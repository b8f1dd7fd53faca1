import type { InspectionFilter, InspectionListReply } from '@tallywalk/core';
import { and, desc, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { matchAfterCursor, splitPage } from '../../db/keysetPages';
import { inspections } from '../../db/schema';
import { summaryColumns, toInspectionSummary } from '../inspections/inspectionQueries';
import { matchInspections, type ReportScope } from './inspectionFilters';

export async function listInspections(
  db: Queryable,
  scope: ReportScope,
  filter: InspectionFilter,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<InspectionListReply> {
  const rows = await db
    .select({
      ...summaryColumns,
      failingItemCount: sql<number>`cardinality(${inspections.failingItemIds})`,
    })
    .from(inspections)
    .where(
      and(
        matchInspections(scope, filter),
        matchAfterCursor(inspections.submittedAt, inspections.id, cursor),
      ),
    )
    .orderBy(desc(inspections.submittedAt), desc(inspections.id))
    .limit(limit + 1);
  const { pageRows, nextCursor } = splitPage(rows, limit, (row) => row.submittedAt);
  return {
    inspections: pageRows.map((row) => ({
      ...toInspectionSummary(row),
      failingItemCount: row.failingItemCount,
    })),
    nextCursor,
  };
}
