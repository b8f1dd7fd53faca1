import {
  getItemOutcomes,
  getLocalTimeMs,
  getZonedRange,
  type ExportGranularity,
  type InspectionFilter,
} from '@tallywalk/core';
import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import Papa from 'papaparse';
import type { Database } from '../../db/database';
import { matchAfterCursor, splitPage } from '../../db/keysetPages';
import { inspections } from '../../db/schema';
import { matchInspections, NEWEST_FIRST, type ReportScope } from '../reports/inspectionFilters';
import { getCells, INSPECTION_COLUMNS, ITEM_COLUMNS } from './csvColumns';
import { createExportLookup } from './exportLookups';

const BATCH_SIZES: Record<ExportGranularity, number> = { inspection: 500, item: 50 };
const WIDEST_RANGE = { from: '1899-12-31', to: '9999-01-01' };
const LINE_END = '\r\n';
// Spreadsheets skip leading white space, and some read the full-width signs as operators too.
const FORMULA_START = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

function formatLines(rows: unknown[][]): string {
  return Papa.unparse(rows, { escapeFormulae: FORMULA_START, newline: LINE_END }) + LINE_END;
}

function selectEpochMs(column: SQLWrapper) {
  return sql<number>`round(date_part('epoch', ${column}) * 1000)`;
}

async function loadBatch(
  db: Database,
  condition: SQL | undefined,
  granularity: ExportGranularity,
  cursor: string | undefined,
) {
  const rows = await db
    .select({
      id: inspections.id,
      siteId: inspections.siteId,
      areaId: inspections.areaId,
      inspectorId: inspections.inspectorId,
      templateId: inspections.templateId,
      templateVersion: inspections.templateVersion,
      startedAtMs: selectEpochMs(inspections.startedAt),
      submittedAtMs: selectEpochMs(inspections.submittedAt),
      scoreTenths: inspections.scoreTenths,
      passed: inspections.passed,
      answeredCount: inspections.answeredCount,
      failingItemCount: sql<number>`cardinality(${inspections.failingItemIds})`,
      results: granularity === 'item' ? inspections.results : sql<null>`null`,
    })
    .from(inspections)
    .where(and(condition, matchAfterCursor(inspections.submittedAt, inspections.id, cursor)))
    .orderBy(...NEWEST_FIRST)
    .limit(BATCH_SIZES[granularity] + 1);
  return splitPage(rows, BATCH_SIZES[granularity], (row) =>
    new Date(row.submittedAtMs).toISOString(),
  );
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
  const lookup = createExportLookup(db, scope.orgId);
  const zonedRange = getZonedRange(WIDEST_RANGE, scope.timeZone);
  const formatLocalTime = (timeMs: number) =>
    new Date(getLocalTimeMs(timeMs, zonedRange)).toISOString().slice(0, 19).replace('T', ' ');

  const columns = { ...INSPECTION_COLUMNS, ...(granularity === 'item' && ITEM_COLUMNS) };
  yield Papa.BYTE_ORDER_MARK + formatLines([Object.keys(columns)]);

  const condition = matchInspections(scope, filter);
  let cursor: string | undefined;
  do {
    const { pageRows: rows, nextCursor } = await loadBatch(db, condition, granularity, cursor);
    if (rows.length === 0) return;
    cursor = nextCursor ?? undefined;

    await lookup.loadRecords(rows);
    yield formatLines(
      rows.flatMap((row) => {
        const records = lookup.getRecords(row);
        const cells = getCells(INSPECTION_COLUMNS, {
          row,
          localStartedAt: formatLocalTime(row.startedAtMs),
          localSubmittedAt: formatLocalTime(row.submittedAtMs),
          timeZone: scope.timeZone,
          ...records,
        });
        if (!row.results) return [cells];
        return getItemOutcomes(records.version, row.results).map((outcome) =>
          cells.concat(getCells(ITEM_COLUMNS, outcome)),
        );
      }),
    );
  } while (cursor);
}
