import { useCallbackRef } from '@mantine/hooks';
import { useState } from 'react';
import { isItemRow, listCoveredRows, type RowValues } from './rowValues';

/** The rows that a bulk action applies to, on any page. */
export function useRowSelection(rows: readonly RowValues[]) {
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string>>(new Set());
  const [anchorRowId, setAnchorRowId] = useState<string | null>(null);
  const selectedRows = rows.filter(({ id }) => checkedIds.has(id));

  /** A heading takes its items along. `isRange` extends from the row that was toggled last. */
  const toggleRow = useCallbackRef((rowId: string, isRange: boolean) => {
    const indexes = [anchorRowId, rowId].map((id) => rows.findIndex((row) => row.id === id));
    const toggledRows =
      isRange && !indexes.includes(-1)
        ? rows.slice(Math.min(...indexes), Math.max(...indexes) + 1)
        : listCoveredRows(rows, rowId);
    const nextIds = new Set(checkedIds);
    for (const { id } of toggledRows) {
      if (checkedIds.has(rowId)) nextIds.delete(id);
      else nextIds.add(id);
    }
    setCheckedIds(nextIds);
    setAnchorRowId(rowId);
  });

  return {
    rowIds: new Set(selectedRows.map(({ id }) => id)),
    items: selectedRows.filter(isItemRow),
    toggleRow,
    selectAllRows: () => setCheckedIds(new Set(rows.map(({ id }) => id))),
    clearSelection: () => setCheckedIds(new Set()),
  };
}
