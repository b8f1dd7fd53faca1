import { randomUUID } from 'node:crypto';
import {
  ApiError,
  createMessage,
  type AreaImportBody,
  type AreaImportReply,
  type RowIssue,
} from '@tallywalk/core';
import { planAreaImport, type AreaImportPlan } from '@tallywalk/core/importing';
import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import uniqBy from 'lodash/uniqBy.js';
import type { AccessScope } from '../../access/accessScope';
import type { DatabaseContext } from '../../context';
import { API_I18N } from '../../i18n';
import { writeLocations } from './locationWrites';
import { readAreaText, type RowNote } from './readAreaText';
import { listAreas, listSites, runSetupTransaction } from './setupQueries';

const SAMPLE_ROW_COUNT = 100;
const PREVIEW_ORDER = ['repeated', 'created', 'updated', 'unchanged'] as const;
const SUMMARISED_ISSUE_COUNT = 5;

function formatRowNotes(rows: RowNote[]): RowIssue[] {
  // Tens of thousands of rows can have the same note.
  const formatMessage = memoize(API_I18N.formatMessage, (message) => JSON.stringify(message));
  return rows.flatMap(({ row, note }) =>
    note ? { row, message: formatMessage(note), ...note } : [],
  );
}

function createRowsError(rows: RowNote[]): ApiError {
  // Every row of a second table has this problem, and its header is the one to correct.
  const issues = formatRowNotes(
    uniqBy(rows, ({ row, note }) =>
      note?.code === 'common.importing.differentHeadings' ? note : row,
    ),
  );
  const summary = issues
    .slice(0, SUMMARISED_ISSUE_COUNT)
    .map(({ row, message }) => `Row ${row}: ${message}.`);
  const message = [
    API_I18N.t('server.areaImport.summary', { count: issues.length }),
    ...summary,
  ].join(' ');
  return new ApiError('invalid_rows', message, issues);
}

function buildReply(plan: AreaImportPlan): AreaImportReply {
  const rowsByOutcome = groupBy(plan.rows, 'outcome');
  const {
    problem,
    created = [],
    updated = [],
    unchanged = [],
    repeated = [],
    excluded = [],
  } = rowsByOutcome;
  if (problem) throw createRowsError(problem);
  const previewRows = PREVIEW_ORDER.flatMap((outcome) =>
    (rowsByOutcome[outcome] ?? [])
      .slice(0, SAMPLE_ROW_COUNT)
      .flatMap(({ row, match }) => (match ? { ...match, row, outcome } : [])),
  );
  const warnings = [
    ...(plan.hasNumericNames ? [createMessage('common.importing.numericNames')] : []),
    ...plan.similarSites
      .slice(0, SAMPLE_ROW_COUNT)
      .map((names) => createMessage('common.importing.similarSite', { ...names })),
  ];
  return {
    createdSiteCount: plan.createdSiteCount,
    createdAreaCount: created.length,
    updatedAreaCount: updated.length,
    unchangedCount: unchanged.length + repeated.length,
    repeatedCount: repeated.length,
    previewRows: previewRows.slice(0, SAMPLE_ROW_COUNT),
    excludedCount: excluded.length,
    excludedRows: formatRowNotes(excluded.slice(0, SAMPLE_ROW_COUNT)),
    warnings: warnings.map((warning) => ({ ...warning, message: API_I18N.formatMessage(warning) })),
  };
}

/** Stores all rows of `text` or none. With `dryRun` it returns the same reply and stores none. */
export async function importAreas(
  { db, clock }: DatabaseContext,
  scope: AccessScope,
  { text, dryRun }: AreaImportBody,
): Promise<AreaImportReply> {
  const table = readAreaText(text);
  if (!('records' in table)) throw createRowsError([table]);
  return runSetupTransaction(db, scope.orgId, async (transaction) => {
    const sites = await listSites(transaction, scope);
    const plan = planAreaImport(
      table,
      { sites, areas: await listAreas(transaction, scope) },
      randomUUID,
    );
    const reply = buildReply(plan);
    if (!dryRun)
      await writeLocations(transaction, clock, { orgId: scope.orgId, storedSites: sites }, plan);
    return reply;
  });
}
