import dropRightWhile from 'lodash/dropRightWhile.js';
import partition from 'lodash/partition.js';
import takeWhile from 'lodash/takeWhile.js';
import { v4 as createId } from 'uuid';
import { createItemValues, getRatingScale, type ItemFields, type ItemValues } from './itemValues';

/** Starts a section. With an empty `label`, the items that follow are in none. */
export interface HeadingValues {
  id: string;
  type: 'heading';
  label: string;
}

export type RowValues = ItemValues | HeadingValues;

export const isItemRow = (row: RowValues): row is ItemValues => row.type !== 'heading';

export function createHeadingValues(label = '', id: string = createId()): HeadingValues {
  return { id, type: 'heading', label };
}

/** A heading's id derives from its first item's, so that two edits of a template agree on it. */
export function createRows(items: readonly ItemFields[], precedingSection = ''): RowValues[] {
  return items.flatMap((fields, index) => {
    const item = createItemValues(fields);
    const section = fields.section ?? '';
    const previousSection = index > 0 ? (items[index - 1]?.section ?? '') : precedingSection;
    return section === previousSection
      ? [item]
      : [createHeadingValues(section, `heading-${item.id}`), item];
  });
}

/** Whether the row is still as "Add item" made it. */
export function isBlankItem(row: RowValues): boolean {
  return (
    row.type === 'rating' &&
    !row.isCritical &&
    (row.label + row.guidance + row.failureReasons).trim() === ''
  );
}

/** Returns the defaults of a new item at `index`: the scale above it, and required unless none is. */
export function getItemDefaults(rows: readonly RowValues[], index = rows.length) {
  const items = rows.filter(isItemRow);
  const previousRating = rows
    .slice(0, index)
    .filter(isItemRow)
    .findLast(({ type }) => type === 'rating');
  const scale = previousRating && getRatingScale(previousRating);
  return {
    isRequired: items.length === 0 || items.some(({ isRequired }) => isRequired),
    // Without labels, a chosen failing rating belongs to its item and not to the scale.
    scale: scale?.ratingLabels ? scale : { maxRating: scale?.maxRating },
  };
}

/** Items that name no `section` at all continue the last one. */
export function appendItems(rows: readonly RowValues[], items: readonly ItemFields[]): RowValues[] {
  const { isRequired, scale } = getItemDefaults(rows);
  const section = rows.findLast((row) => !isItemRow(row))?.label;
  const newItems = items.map((item) => ({
    isRequired,
    section,
    ...(!item.maxRating && !item.ratingLabels && scale),
    ...item,
  }));
  return [...dropRightWhile(rows, isBlankItem), ...createRows(newItems, section)];
}

/** Returns the row with `rowId`, followed by its items if it is a heading. */
export function listCoveredRows(rows: readonly RowValues[], rowId: string): RowValues[] {
  const index = rows.findIndex(({ id }) => id === rowId);
  const row = rows[index];
  if (!row) return [];
  return isItemRow(row) ? [row] : [row, ...takeWhile(rows.slice(index + 1), isItemRow)];
}

/** A `precedingRowId` that is not among the other rows means the top of the list. */
export function moveRows(
  rows: readonly RowValues[],
  rowIds: ReadonlySet<string>,
  precedingRowId: string,
): RowValues[] {
  const [movedRows, otherRows] = partition(rows, ({ id }) => rowIds.has(id));
  const index = otherRows.findIndex(({ id }) => id === precedingRowId) + 1;
  return otherRows.toSpliced(index, 0, ...movedRows);
}

/** Puts moved or removed rows back at their indexes in `previousRows`, keeping later edits. */
export function restoreRows(
  rows: readonly RowValues[],
  rowIds: ReadonlySet<string>,
  previousRows: readonly RowValues[],
): RowValues[] {
  const rowById = new Map(rows.map((row) => [row.id, row]));
  const restoredRows = rows.filter(({ id }) => !rowIds.has(id));
  for (const [index, row] of previousRows.entries()) {
    if (rowIds.has(row.id)) restoredRows.splice(index, 0, rowById.get(row.id) ?? row);
  }
  return restoredRows;
}

/** Numbers the items from 1, and the headings apart from them. */
export function numberRows(rows: readonly RowValues[]): { row: RowValues; position: number }[] {
  let itemCount = 0;
  let headingCount = 0;
  return rows.map((row) => ({ row, position: isItemRow(row) ? ++itemCount : ++headingCount }));
}
