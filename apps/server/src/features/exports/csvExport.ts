import {
  applyResultDefaults,
  getItemOutcomes,
  getLocalTimeMs,
  getZonedRange,
  isStaff,
  type ExportGranularity,
  type InspectionFilter,
} from '@tallywalk/core';
import { and, sql, type SQL } from 'drizzle-orm';
import Papa from 'papaparse';
import type { Database } from '../../db/database';
import { matchAfterCursor, splitPage } from '../../db/keysetPages';
import { inspections } from '../../db/schema';
import { matchInspections, type ReportScope } from '../inspections/inspectionFilters';
import { formatCells } from './csvCells';
import {
  getCells,
  INSPECTION_COLUMNS,
  ITEM_COLUMNS,
  STAFF_ITEM_COLUMNS,
  TRAILING_INSPECTION_COLUMNS,
  type ExportRow,
} from './csvColumns';
import { createExportLookup } from './exportLookups';

const BATCH_SIZES: Record<ExportGranularity, number> = { inspection: 500, item: 50 };
export const WIDEST_RANGE = { from: '1899-12-31', to: '9999-01-01' };
const LINE_END = '\r\n';

async function loadBatch(
  db: Database,
  condition: SQL | undefined,
  granularity: ExportGranularity,
  cursor: string | undefined,
) {
  const batchSize = BATCH_SIZES[granularity];
  const { rows } = await db.execute<ExportRow>(sql`
    select id, site_id as "siteId", area_id as "areaId", inspector_id as "inspectorId",
      template_id as "templateId", template_version as "templateVersion",
      round(date_part('epoch', started_at) * 1000) as "startedAtMs",
      round(date_part('epoch', submitted_at) * 1000) as "submittedAtMs",
      score_tenths as "scoreTenths", passed, answered_count as "answeredCount",
      cardinality(failing_item_ids) as "failingItemCount",
      cardinality(failed_critical_item_ids) as "failedCriticalItemCount", is_partial as "isPartial",
      ${granularity === 'item' ? inspections.results : sql`null`} as results
    from inspections
    where ${and(condition, matchAfterCursor(inspections.submittedAt, inspections.id, cursor))}
    order by submitted_at desc, id desc
    limit ${batchSize + 1}`);
  return splitPage(rows, batchSize, (row) => new Date(row.submittedAtMs).toISOString());
}

/**
 * Yields the CSV text of the matching inspections, newest first. Each batch is a query of its own,
 * so a slow or aborted download holds no database connection.
 */
export async function* generateCsv(
  db: Database,
  scope: ReportScope,
  filter: InspectionFilter,
  granularity: ExportGranularity,
): AsyncGenerator<string> {
  const { timeZone } = scope;
  const lookup = createExportLookup(db, scope);
  const itemColumns = isStaff(scope.role) ? STAFF_ITEM_COLUMNS : ITEM_COLUMNS;
  const zonedRange = getZonedRange(WIDEST_RANGE, timeZone);
  const formatTime = (timeMs: number) =>
    new Date(getLocalTimeMs(timeMs, zonedRange)).toISOString().slice(0, 19).replace('T', ' ');

  function formatLines(row: ExportRow): string {
    const records = lookup.getRecords(row);
    const inspection = { row, timeZone, formatTime, ...records };
    const leadingCells = getCells(INSPECTION_COLUMNS, inspection);
    const trailingCells = getCells(TRAILING_INSPECTION_COLUMNS, inspection);
    if (!row.results) return formatCells([...leadingCells, ...trailingCells]) + LINE_END;
    const lineStart = formatCells(leadingCells);
    const lineEnd = formatCells(trailingCells) + LINE_END;
    return getItemOutcomes(records.version, row.results.map(applyResultDefaults))
      .map((outcome) => `${lineStart},${formatCells(getCells(itemColumns, outcome))},${lineEnd}`)
      .join('');
  }

  const columns = {
    ...INSPECTION_COLUMNS,
    ...(granularity === 'item' && itemColumns),
    ...TRAILING_INSPECTION_COLUMNS,
  };
  yield Papa.BYTE_ORDER_MARK + formatCells(Object.keys(columns)) + LINE_END;

  const condition = matchInspections(scope, filter);
  let cursor: string | undefined;
  do {
    const { pageRows, nextCursor } = await loadBatch(db, condition, granularity, cursor);
    await lookup.loadRecords(pageRows);
    yield pageRows.map(formatLines).join('');
    cursor = nextCursor ?? undefined;
  } while (cursor);
}
