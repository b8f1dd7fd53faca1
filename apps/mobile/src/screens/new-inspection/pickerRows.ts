import partition from 'lodash/partition.js';
import {
  NEW_INSPECTION_STRINGS,
  PICKER_STRINGS,
  type PickerKind,
} from '../../constants/strings/newInspection';

/** A string is a section heading. */
type PickerRow<Entry> = Entry | string;

function listRecentFirst<Entry extends { id: string }>(
  entries: readonly Entry[],
  recentIds: readonly string[],
  kind: PickerKind,
): readonly PickerRow<Entry>[] {
  const recentEntries = recentIds.flatMap((id) => entries.filter((entry) => entry.id === id));
  if (recentEntries.length === 0) return entries;
  const otherEntries = entries.filter((entry) => !recentIds.includes(entry.id));
  if (otherEntries.length === 0) return recentEntries;
  return [
    NEW_INSPECTION_STRINGS.recent,
    ...recentEntries,
    PICKER_STRINGS[kind].others,
    ...otherEntries,
  ];
}

/** Lists the recent entries first, and those that match `isDone` last. */
export function createPickerRows<Entry extends { id: string }>(
  entries: readonly Entry[],
  recentIds: readonly string[],
  kind: PickerKind,
  isDone: (entry: Entry) => boolean = () => false,
): readonly PickerRow<Entry>[] {
  const [doneEntries, remainingEntries] = partition(entries, isDone);
  const rows = listRecentFirst(remainingEntries, recentIds, kind);
  if (doneEntries.length === 0) return rows;
  return [...rows, NEW_INSPECTION_STRINGS.doneToday, ...doneEntries];
}
