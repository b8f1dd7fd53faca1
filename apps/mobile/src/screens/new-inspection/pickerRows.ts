export const PICKER_KINDS = ['site', 'area', 'template'] as const;
export type PickerKind = (typeof PICKER_KINDS)[number];

/** A string is a section heading. */
export type PickerRow<Entry> = Entry | string;

/** Returns the entries that `ids` names, in that order, and then the others. */
export function splitByIds<Entry extends { id: string }>(
  entries: readonly Entry[],
  ids: readonly string[],
): [Entry[], Entry[]] {
  return [
    ids.flatMap((id) => entries.filter((entry) => entry.id === id)),
    entries.filter((entry) => !ids.includes(entry.id)),
  ];
}

export function createSection<Entry>(
  heading: string,
  entries: readonly Entry[],
): PickerRow<Entry>[] {
  return entries.length > 0 ? [heading, ...entries] : [];
}

/** The headings are left out unless both lists have entries. */
export function joinSections<Entry>(
  [firstEntries, otherEntries]: readonly [Entry[], Entry[]],
  firstHeading: string,
  otherHeading: string,
): PickerRow<Entry>[] {
  return firstEntries.length > 0 && otherEntries.length > 0
    ? [firstHeading, ...firstEntries, otherHeading, ...otherEntries]
    : [...firstEntries, ...otherEntries];
}
