import type { FormErrors } from '@mantine/form';
import { isItemRow, type RowValues } from './rowValues';

// The form's errors have the paths of the API's body, `items.<index>.<field>`, which has no headings.

/** Returns a function that finds the row and the field of an error. A `section` is its heading's. */
export function createErrorLocator(rows: readonly RowValues[]) {
  const itemRows = rows.filter(isItemRow);
  return (path: string) => {
    const [listName, index, field] = path.split('.');
    const item = itemRows[Number(index)];
    if (listName !== 'items' || !item || !field) return null;
    const heading =
      field === 'section' && rows.slice(0, rows.indexOf(item)).findLast((row) => !isItemRow(row));
    return heading ? { item, row: heading, field: 'label' } : { item, row: item, field };
  };
}

export function groupErrorsByRowId(errors: FormErrors, rows: readonly RowValues[]) {
  const locateError = createErrorLocator(rows);
  const errorsByRowId = new Map<string, FormErrors>();
  for (const [path, message] of Object.entries(errors)) {
    const location = locateError(path);
    if (!location) continue;
    const { row, field } = location;
    errorsByRowId.set(row.id, { ...errorsByRowId.get(row.id), [field]: message });
  }
  return errorsByRowId;
}

/** An error follows its row to a new index, and ends when the row is changed or removed. */
export function reindexErrors(
  errors: FormErrors,
  rows: readonly RowValues[],
  nextRows: readonly RowValues[],
): FormErrors {
  const locateError = createErrorLocator(rows);
  const unchangedRows = new Set(nextRows);
  const nextIndexById = new Map(nextRows.filter(isItemRow).map(({ id }, index) => [id, index]));
  const nextErrors: FormErrors = {};
  for (const [path, message] of Object.entries(errors)) {
    const location = locateError(path);
    const nextIndex = location && nextIndexById.get(location.item.id);
    if (!path.startsWith('items')) nextErrors[path] = message;
    else if (location && unchangedRows.has(location.row) && nextIndex !== undefined)
      nextErrors[path.replace(/\d+/, String(nextIndex))] = message;
  }
  return nextErrors;
}
