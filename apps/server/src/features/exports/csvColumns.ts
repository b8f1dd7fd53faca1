import {
  formatBand,
  formatScore,
  getItemWeight,
  type ItemOutcome,
  type StoredItemResult,
} from '@tallywalk/core';
import capitalize from 'lodash/capitalize.js';
import { API_I18N } from '../../i18n';
import type { ReferencedRecords, References } from './exportLookups';

type Cell = string | number | null;
type Columns<Source> = Record<string, (source: Source) => Cell>;

const LIST_SEPARATOR = '; ';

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
  /** `null` unless the export is by item. */
  results: StoredItemResult[] | null;
};

interface ExportedInspection extends ReferencedRecords {
  row: ExportRow;
  timeZone: string;
  formatTime: (timeMs: number) => string;
}

const formatBoolean = (value: boolean) => (value ? 'Yes' : 'No');

/** A reading stays a number, so that a negative one is not escaped as a formula. */
function getAnswerCell({ item, answer }: ItemOutcome): Cell {
  if (item.type === 'rating' && answer.type === 'rating') {
    return item.ratingLabels?.[answer.rating] ?? answer.rating;
  }
  if (answer.type === 'choice') return answer.value.join(LIST_SEPARATOR);
  return 'value' in answer ? answer.value : null;
}

export const INSPECTION_COLUMNS: Columns<ExportedInspection> = {
  Submitted: ({ row, formatTime }) => formatTime(row.submittedAtMs),
  Site: ({ site }) => site.name,
  Area: ({ area }) => area.name,
  'Area code': ({ area }) => area.code,
  Template: ({ template }) => template.name,
  Inspector: ({ inspector }) => inspector.label,
  Score: ({ row }) => formatScore(row.scoreTenths / 10),
  Result: ({ row }) => formatBand(API_I18N, row.passed),
  'Pass mark': ({ version }) => version.passThreshold,
  Items: ({ version }) => version.items.length,
  'Items rated': ({ row }) => row.answeredCount,
  'Items failing': ({ row }) => row.failingItemCount,
  Started: ({ row, formatTime }) => formatTime(row.startedAtMs),
  'Time zone': ({ timeZone }) => timeZone,
  'Template version': ({ row }) => row.templateVersion,
  'Inspection ID': ({ row }) => row.id,
};

/** Follows `INSPECTION_COLUMNS` in an export by item. */
export const ITEM_COLUMNS: Columns<ItemOutcome> = {
  Item: ({ label }) => label,
  Rating: ({ answer }) => (answer.type === 'rating' ? answer.rating : null),
  'Out of': ({ item }) => (item.type === 'rating' ? item.maxRating : null),
  Weight: ({ item }) => getItemWeight(item),
  'Item result': ({ answer, score }) => {
    if (score) return score.isFailing ? 'Failing' : 'OK';
    if (answer.type === 'unanswered') return 'Not rated';
    return answer.type === 'not_applicable' ? 'N/A' : 'Recorded';
  },
  Note: ({ note }) => note,
  Photos: ({ photoIds }) => photoIds.length,
  Section: ({ item }) => item.section,
  'Item type': ({ item }) => capitalize(item.type),
  Answer: getAnswerCell,
  Unit: ({ item }) => (item.type === 'number' ? item.unit : null),
  Minimum: ({ item }) => (item.type === 'number' ? item.minValue : null),
  Maximum: ({ item }) => (item.type === 'number' ? item.maxValue : null),
  Critical: ({ item }) => formatBoolean(item.isCritical),
  Reasons: ({ reasons }) => reasons.join(LIST_SEPARATOR),
  Missing: ({ missing }) => missing && capitalize(missing),
};

export const STAFF_ITEM_COLUMNS: Columns<ItemOutcome> = {
  ...ITEM_COLUMNS,
  'Staff note': ({ staffNote }) => staffNote,
};

/** Ends every row, so that the columns of release 1.0 keep their positions in an export by item too. */
export const TRAILING_INSPECTION_COLUMNS: Columns<ExportedInspection> = {
  'Critical failures': ({ row }) => row.failedCriticalItemCount,
  Partial: ({ row }) => formatBoolean(row.isPartial),
  'Area group': ({ area }) => area.groupName,
  'Area type': ({ area }) => area.typeName,
};

export function getCells<Source>(columns: Columns<Source>, source: Source): Cell[] {
  return Object.values(columns).map((getCell) => getCell(source));
}
