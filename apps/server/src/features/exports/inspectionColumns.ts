import { formatBand, getItemWeight, type ItemOutcome } from '@tallywalk/core';
import capitalize from 'lodash/capitalize.js';
import { API_I18N } from '../../i18n';
import type { ReferencedRecords } from './exportLookups';
import { defineColumns, type Cell } from './exportTable';
import type { ExportRow } from './inspectionRows';

export const LIST_SEPARATOR = '; ';

interface ExportedInspection extends ReferencedRecords {
  row: ExportRow;
  timeZone: string;
  toLocalTime: (timeMs: number) => Date;
}

const formatBoolean = (value: boolean) => (value ? 'Yes' : 'No');

/** A reading stays a number, so that a negative one is not escaped as a formula. */
export function getAnswerCell({ item, answer }: ItemOutcome): Cell {
  if (item.type === 'rating' && answer.type === 'rating') {
    return item.ratingLabels?.[answer.rating] ?? answer.rating;
  }
  if (answer.type === 'choice') return answer.value.join(LIST_SEPARATOR);
  return 'value' in answer ? answer.value : null;
}

export const INSPECTION_COLUMNS = defineColumns<ExportedInspection>({
  Submitted: ['time', ({ row, toLocalTime }) => toLocalTime(row.submittedAtMs)],
  Site: ['name', ({ site }) => site.name],
  Area: ['name', ({ area }) => area.name],
  'Area code': ({ area }) => area.code,
  Template: ['name', ({ template }) => template.name],
  Inspector: ['name', ({ inspector }) => inspector.label],
  Score: ['score', ({ row }) => row.scoreTenths / 10],
  Result: ({ row }) => formatBand(API_I18N, row.passed),
  'Pass mark': ({ version }) => version.passThreshold,
  Items: ({ version }) => version.items.length,
  'Items rated': ({ row }) => row.answeredCount,
  'Items failing': ({ row }) => row.failingItemCount,
  Started: ['time', ({ row, toLocalTime }) => toLocalTime(row.startedAtMs)],
  'Time zone': ['name', ({ timeZone }) => timeZone],
  'Template version': ({ row }) => row.templateVersion,
  'Inspection ID': ['text', ({ row }) => row.id],
});

/** Follows `INSPECTION_COLUMNS` in an export by item. */
export const ITEM_COLUMNS = defineColumns<ItemOutcome>({
  Item: ['text', ({ label }) => label],
  Rating: ({ answer }) => (answer.type === 'rating' ? answer.rating : null),
  'Out of': ({ item }) => (item.type === 'rating' ? item.maxRating : null),
  Weight: ({ item }) => getItemWeight(item),
  'Item result': ({ answer, score }) => {
    if (score) return score.isFailing ? 'Failing' : 'OK';
    if (answer.type === 'unanswered') return 'Not rated';
    return answer.type === 'not_applicable' ? 'N/A' : 'Recorded';
  },
  Note: ['text', ({ note }) => note],
  Photos: ({ photoIds }) => photoIds.length,
  Section: ['name', ({ item }) => item.section],
  'Item type': ({ item }) => capitalize(item.type),
  Answer: ['name', getAnswerCell],
  Unit: ({ item }) => (item.type === 'number' ? item.unit : null),
  Minimum: ({ item }) => (item.type === 'number' ? item.minValue : null),
  Maximum: ({ item }) => (item.type === 'number' ? item.maxValue : null),
  Critical: ({ item }) => formatBoolean(item.isCritical),
  Reasons: ['text', ({ reasons }) => reasons.join(LIST_SEPARATOR)],
  Missing: ({ missing }) => missing && capitalize(missing),
});

export const STAFF_ITEM_COLUMNS = [
  ...ITEM_COLUMNS,
  ...defineColumns<ItemOutcome>({ 'Staff note': ['text', ({ staffNote }) => staffNote] }),
];

/** Ends every row, so that the columns of release 1.0 keep their positions in an export by item too. */
export const TRAILING_INSPECTION_COLUMNS = defineColumns<ExportedInspection>({
  'Critical failures': ({ row }) => row.failedCriticalItemCount,
  Partial: ({ row }) => formatBoolean(row.isPartial),
  'Area group': ['name', ({ area }) => area.groupName],
  'Area type': ['name', ({ area }) => area.typeName],
});
