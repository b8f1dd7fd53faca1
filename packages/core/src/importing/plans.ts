import { createMessage, type Message } from '../common';
import type { I18n } from '../i18n';
import type { ImportField } from './sheets/importFields';
import type { SourceRecord, SourceTable } from './sheets/records';

export const ROW_OUTCOMES = [
  'problem',
  'created',
  'updated',
  'unchanged',
  'repeated',
  'section',
  'excluded',
] as const;
export type RowOutcome = (typeof ROW_OUTCOMES)[number];

/** A user's own text, or a message to word. */
export type PreviewText = string | Message;

export interface FieldChange {
  field: ImportField;
  /** Empty where the field had no value. */
  from: PreviewText;
  to: PreviewText;
}

export interface PlannedRow {
  row: number;
  outcome: RowOutcome;
  title: string;
  details: PreviewText[];
  changes: FieldChange[];
  /** The cause of a problem or an exclusion, or a remark on another outcome. */
  note?: Message;
  /** The field that `note` is about, where its text does not say. */
  noteField?: ImportField;
}

/** What an import would do, with one entry in `rows` for each record, in the sheet's order. */
export interface ImportPlan {
  rows: PlannedRow[];
}

export function formatPreviewText(
  { formatMessage }: Pick<I18n, 'formatMessage'>,
  text: PreviewText,
): string {
  return typeof text === 'string' ? text : formatMessage(text);
}

const MAX_SHOWN_CELL_COUNT = 8;

/** Describes a row that is not imported by its cells, since its fields may be the fault. */
export function createSkippedRow(
  { row, cells }: SourceRecord,
  outcome: 'problem' | 'excluded',
  note: Message,
): PlannedRow {
  const title = [...new Set(cells)].filter(Boolean).slice(0, MAX_SHOWN_CELL_COUNT).join(' · ');
  return { row, outcome, title, details: [], changes: [], note };
}

/** Returns the row of a record that is left out, is unreadable or lacks one of `requiredFields`. */
export function findSkippedRow(
  { getColumnName }: SourceTable,
  record: SourceRecord,
  requiredFields: ImportField[],
): PlannedRow | undefined {
  if (record.exclusion) return createSkippedRow(record, 'excluded', record.exclusion);
  const emptyField = requiredFields.find((field) => !record.values[field]);
  const problem =
    record.problem ??
    (emptyField &&
      createMessage('common.importing.empty', { column: getColumnName(emptyField, record.row) }));
  return problem && createSkippedRow(record, 'problem', problem);
}

/** Whether the row is a title, a heading or a total, and not data that the admin left out. */
export function isLeftOutByDefault({ exclusion }: SourceRecord): boolean {
  return exclusion !== undefined && exclusion.code !== 'common.importing.exclusions.chosen';
}

export function appendToGroup<Key, Entry>(groups: Map<Key, Entry[]>, key: Key, entry: Entry): void {
  const group = groups.get(key);
  if (group) group.push(entry);
  else groups.set(key, [entry]);
}

/** Unlike an object's keys, a map's keep their order and can be any text. */
export function groupEntries<Entry>(entries: readonly Entry[], getKey: (entry: Entry) => string) {
  const groups = new Map<string, Entry[]>();
  for (const entry of entries) appendToGroup(groups, getKey(entry), entry);
  return groups;
}
