import {
  createSiteCell,
  getCalendarDay,
  type Area,
  type CoverageQuery,
  type GridCell,
  type PeriodTally,
  type Schedule,
  type SchedulePeriods,
} from '@tallywalk/core';
import chunk from 'lodash/chunk.js';
import uniq from 'lodash/uniq.js';
import type { DatabaseContext } from '../../context';
import type { Queryable } from '../../db/database';
import { defineColumns, getCells, type Cell, type ExportTable } from '../exports/exportTable';
import type { ReportScope } from '../inspections/inspectionFilters';
import { loadGridCells, loadGridRows, type GridRow } from './coverageGrid';
import { loadSchedulePeriods } from './coverageQueries';

const BATCH_CELL_COUNT = 5000;

interface ExportRow {
  schedule: Schedule;
  site: GridRow['site'];
  /** Absent for a sample, which is counted by site. */
  area?: Area;
  tally: PeriodTally;
  cell: GridCell;
}

function countOutstanding({ cell }: ExportRow, state: GridCell['state']): number {
  return cell.state === state ? cell.requiredCount - cell.completedCount : 0;
}

const COLUMNS = defineColumns<ExportRow>({
  Schedule: ({ schedule }) => schedule.name,
  Site: ({ site }) => site.name,
  Area: ({ area }) => area?.name,
  'Area code': ({ area }) => area?.code,
  'First day': ({ tally }) => tally.period.from,
  'Last day': ({ tally }) => tally.period.to,
  Required: ({ cell }) => cell.requiredCount,
  Done: ({ cell }) => cell.completedCount,
  Missed: (row) => countOutstanding(row, 'missed'),
  Due: (row) => countOutstanding(row, 'due'),
  Excused: (row) => countOutstanding(row, 'excused'),
  Reason: ({ cell, tally }) => (cell.state === 'excused' ? tally.excusal?.reason : null),
});

function createRows(
  location: Pick<ExportRow, 'schedule' | 'site' | 'area'>,
  cells: (GridCell | null)[],
): Cell[][] {
  return location.site.periods.flatMap((tally, periodIndex) => {
    const cell = cells[periodIndex];
    return cell?.requiredCount ? [getCells(COLUMNS, { ...location, tally, cell })] : [];
  });
}

function createSampleCell(tally: PeriodTally): GridCell | null {
  return tally.period.terms.sampleSize === null ? null : createSiteCell(tally);
}

async function* generateRowBatches(
  db: Queryable,
  scope: ReportScope,
  selection: SchedulePeriods[],
  today: string,
): AsyncGenerator<Cell[][]> {
  for (const { schedule, periods } of selection) {
    const rows = await loadGridRows(db, scope, { schedule, periods }, today);
    for (const site of uniq(rows.map((row) => row.site))) {
      yield createRows({ schedule, site }, site.periods.map(createSampleCell));
    }
    for (const batch of chunk(rows, Math.ceil(BATCH_CELL_COUNT / periods.length))) {
      yield (await loadGridCells(db, scope, periods, batch)).flatMap(({ site, area, cells }) =>
        createRows({ schedule, site, area }, cells),
      );
    }
  }
}

/** Returns a table with a row for each area and period. Its columns add up to the coverage report. */
export async function loadCoverageTable(
  { db, clock }: DatabaseContext,
  scope: ReportScope,
  query: CoverageQuery,
): Promise<ExportTable> {
  const today = getCalendarDay(clock.getTimeMs(), scope.timeZone);
  const selection = await loadSchedulePeriods(db, scope, query, today);
  const rowBatches = generateRowBatches(db, scope, selection, today);
  return { name: 'Coverage', columns: COLUMNS, rowBatches };
}
