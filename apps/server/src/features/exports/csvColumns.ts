import {
  formatBand,
  formatAnswer,
  formatScore,
  getItemWeight,
  type ItemOutcome,
  type StoredItemResult,
} from '@tallywalk/core';
import { API_I18N } from '../../i18n';
import type { ReferencedRecords, References } from './exportLookups';

type Cell = string | number | null;
type Columns<Source> = Record<string, (source: Source) => Cell>;

export type ExportRow = References & {
  id: string;
  startedAtMs: number;
  submittedAtMs: number;
  scoreTenths: number;
  passed: boolean;
  answeredCount: number;
  failingItemCount: number;
  /** `null` unless the export is by item. */
  results: StoredItemResult[] | null;
};

interface ExportedInspection extends ReferencedRecords {
  row: ExportRow;
  timeZone: string;
  formatTime: (timeMs: number) => string;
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
  'Item result': (outcome) => {
    if (!outcome.score) return formatAnswer(API_I18N, outcome);
    return outcome.isFailing ? 'Failing' : 'OK';
  },
  Note: ({ note }) => note,
  Photos: ({ photoIds }) => photoIds.length,
};

export function getCells<Source>(columns: Columns<Source>, source: Source): Cell[] {
  return Object.values(columns).map((getCell) => getCell(source));
}
