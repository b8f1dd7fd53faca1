import {
  calculateMetrics,
  type InspectionTotals,
  type InspectorReport,
  type ReportQuery,
} from '@tallywalk/core';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { matchInspections, type ReportScope } from '../inspections/inspectionFilters';
import { LAST_INSPECTED_AT, TOTALS } from './reportQueries';

type InspectorTotals = InspectionTotals &
  Pick<InspectorReport, 'userId' | 'lastInspectedAt' | 'medianDurationSeconds'>;

export async function loadInspectorReports(
  db: Queryable,
  scope: ReportScope,
  query: ReportQuery,
): Promise<InspectorReport[]> {
  // A correction of the phone's clock can date the start after the submission.
  const { rows } = await db.execute<InspectorTotals>(sql`
    select inspector_id as "userId", ${TOTALS}, ${LAST_INSPECTED_AT},
      floor(0.5 + percentile_cont(0.5) within group (
        order by greatest(date_part('epoch', submitted_at - started_at), 0)
      )) as "medianDurationSeconds"
    from inspections where ${matchInspections(scope, query)}
    group by 1 order by "inspectionCount" desc, 1`);
  return rows.map(({ userId, lastInspectedAt, medianDurationSeconds, ...totals }) => ({
    userId,
    lastInspectedAt,
    medianDurationSeconds,
    ...calculateMetrics(totals),
  }));
}
