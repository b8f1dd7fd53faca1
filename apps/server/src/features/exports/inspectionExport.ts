import {
  applyResultDefaults,
  getItemOutcomes,
  isStaff,
  type ExportGranularity,
  type InspectionFilter,
  type ItemOutcome,
  type ItemResult,
  type StoredItemResult,
} from '@tallywalk/core';
import { and, inArray, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { inspections } from '../../db/schema';
import { matchInspections, type ReportScope } from '../inspections/inspectionFilters';
import { createAnswerColumns } from './answerColumns';
import { createExportLookup } from './exportLookups';
import {
  createTimeConverter,
  getCells,
  type Cell,
  type Column,
  type ExportTable,
} from './exportTable';
import {
  INSPECTION_COLUMNS,
  ITEM_COLUMNS,
  STAFF_ITEM_COLUMNS,
  TRAILING_INSPECTION_COLUMNS,
} from './inspectionColumns';
import {
  countInspections,
  generateInspectionBatches,
  listUsedVersions,
  type RowSelection,
} from './inspectionRows';

const ANSWER_BATCH_CELL_COUNT = 5000;

/** What a granularity puts between the leading and the trailing columns of an inspection. */
interface Layout extends RowSelection {
  name: string;
  columns: Column[];
  /** Returns those cells for each row of one inspection. */
  getRows: (outcomes: ItemOutcome[]) => Cell[][];
}

function createInspectionLayout(condition: SQL | undefined): Layout {
  const selection = { condition, batchSize: 500, includesResults: false };
  return { ...selection, name: 'Inspections', columns: [], getRows: () => [[]] };
}

function createItemLayout(condition: SQL | undefined, { role }: ReportScope): Layout {
  const columns = isStaff(role) ? STAFF_ITEM_COLUMNS : ITEM_COLUMNS;
  return {
    condition,
    batchSize: 50,
    includesResults: true,
    name: 'Inspection items',
    columns,
    getRows: (outcomes) => outcomes.map((outcome) => getCells(columns, outcome)),
  };
}

async function loadAnswerLayout(
  condition: SQL | undefined,
  { orgId, role }: ReportScope,
  db: Queryable,
): Promise<Layout> {
  const versions = await listUsedVersions(db, orgId, condition);
  const answers = createAnswerColumns(versions, {
    includesStaffNotes: isStaff(role),
    otherColumns: [...INSPECTION_COLUMNS, ...TRAILING_INSPECTION_COLUMNS],
  });
  const versionNumbers = versions.map(({ version }) => version);
  return {
    // An inspection of another version that syncs during the download has no columns.
    condition: and(condition, inArray(inspections.templateVersion, versionNumbers)),
    batchSize: Math.ceil(ANSWER_BATCH_CELL_COUNT / Math.max(answers.columns.length, 10)),
    includesResults: true,
    name: 'Inspection answers',
    columns: answers.columns,
    getRows: (outcomes) => [answers.getCells(outcomes)],
  };
}

const LAYOUT_FACTORIES = {
  inspection: createInspectionLayout,
  item: createItemLayout,
  answers: loadAnswerLayout,
};

function parseResults(json: string): ItemResult[] {
  return (JSON.parse(json) as StoredItemResult[]).map(applyResultDefaults);
}

/** Returns the table of the matching inspections, newest first. */
export async function createInspectionTable(
  db: Queryable,
  scope: ReportScope,
  filter: InspectionFilter,
  granularity: ExportGranularity,
): Promise<ExportTable> {
  const layout = await LAYOUT_FACTORIES[granularity](matchInspections(scope, filter), scope, db);
  const { timeZone } = scope;
  const toLocalTime = createTimeConverter(timeZone);

  async function* generateRowBatches(): AsyncGenerator<Cell[][]> {
    const lookup = createExportLookup(db, scope);
    for await (const rows of generateInspectionBatches(db, layout)) {
      await lookup.loadRecords(rows);
      yield rows.flatMap((row) => {
        const { site, area, inspector, template, version } = lookup.getRecords(row);
        const inspection = { row, timeZone, toLocalTime, site, area, inspector, template, version };
        const leadingCells = getCells(INSPECTION_COLUMNS, inspection);
        const trailingCells = getCells(TRAILING_INSPECTION_COLUMNS, inspection);
        return layout
          .getRows(row.resultsJson ? getItemOutcomes(version, parseResults(row.resultsJson)) : [])
          .map((cells) => leadingCells.concat(cells, trailingCells));
      });
    }
  }

  return {
    name: layout.name,
    columns: [...INSPECTION_COLUMNS, ...layout.columns, ...TRAILING_INSPECTION_COLUMNS],
    rowBatches: generateRowBatches(),
    async countRows(maxCount) {
      const counts = await countInspections(db, layout.condition, maxCount + 1);
      return granularity === 'item' ? counts.itemCount : counts.inspectionCount;
    },
  };
}
