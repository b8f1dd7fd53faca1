import type { Translate } from '@tallywalk/core';
import partition from 'lodash/partition.js';

export const PICKER_KINDS = ['site', 'area', 'template'] as const;
export type PickerKind = (typeof PICKER_KINDS)[number];

/** A string is a section heading. */
type PickerRow<Entry> = Entry | string;

function listRecentFirst<Entry extends { id: string }>(
  t: Translate<'phone'>,
  entries: readonly Entry[],
  recentIds: readonly string[],
  kind: PickerKind,
): readonly PickerRow<Entry>[] {
  const recentEntries = recentIds.flatMap((id) => entries.filter((entry) => entry.id === id));
  if (recentEntries.length === 0) return entries;
  const otherEntries = entries.filter((entry) => !recentIds.includes(entry.id));
  if (otherEntries.length === 0) return recentEntries;
  return [
    t('phone.newInspection.recent'),
    ...recentEntries,
    t(`phone.newInspection.pickers.${kind}.others`),
    ...otherEntries,
  ];
}

/** Lists the recent entries first, and those that match `isDone` last. */
export function createPickerRows<Entry extends { id: string }>(
  t: Translate<'phone'>,
  entries: readonly Entry[],
  recentIds: readonly string[],
  kind: PickerKind,
  isDone: (entry: Entry) => boolean = () => false,
): readonly PickerRow<Entry>[] {
  const [doneEntries, remainingEntries] = partition(entries, isDone);
  const rows = listRecentFirst(t, remainingEntries, recentIds, kind);
  if (doneEntries.length === 0) return rows;
  return [...rows, t('phone.newInspection.doneToday'), ...doneEntries];
}
