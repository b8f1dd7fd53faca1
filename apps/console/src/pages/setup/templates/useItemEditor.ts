import { arrayMove } from '@dnd-kit/sortable';
import type { UseFormReturnType } from '@mantine/form';
import { useCallbackRef } from '@mantine/hooks';
import dropRightWhile from 'lodash/dropRightWhile.js';
import keyBy from 'lodash/keyBy.js';
import { useState } from 'react';
import { flushSync } from 'react-dom';
import { useI18n } from '../../../hooks/useI18n';
import { usePage } from '../../../hooks/usePage';
import { revertBulkChanges } from './bulkChanges';
import { createItemValues, type ItemFields, type ItemValues } from './itemValues';
import { createErrorLocator, reindexErrors } from './rowErrors';
import {
  appendItems,
  createHeadingValues,
  getItemDefaults,
  isBlankItem,
  isItemRow,
  listCoveredRows,
  moveRows,
  numberRows,
  restoreRows,
  type RowValues,
} from './rowValues';
import type { TemplateValues } from './templateValues';
import { useRowSelection } from './useRowSelection';

const PAGE_SIZE = 50;

/** The fields that show while an item's options are folded away. */
export const ROW_FIELDS = ['label', 'weight'];

interface UndoEntry {
  description: string;
  firstRowId: string | undefined;
  revertRows: (rows: RowValues[]) => RowValues[];
}

/** The `data-path` of a control in a row. */
export const getControlPath = (rowId: string, control: string) => `rows.${rowId}.${control}`;

/** Pages the rows of `form`. The page and the keyboard focus follow each edit of the list. */
export function useItemEditor(form: UseFormReturnType<TemplateValues>) {
  const { t } = useI18n();
  const { rows } = form.values;
  const [pageIndex, setPageIndex] = useState(0);
  const [openRowId, setOpenRowId] = useState<string | null>(null);
  const [undoStack, setUndoStack] = useState<UndoEntry[]>([]);
  const selection = useRowSelection(rows);
  const findRowIndex = (rowId: string) => form.getValues().rows.findIndex(({ id }) => id === rowId);

  function setRows(nextRows: RowValues[]) {
    const errors = reindexErrors(form.errors, rows, nextRows);
    // `setFieldValue` would clone every row at each keystroke.
    form.setValues({ rows: nextRows });
    form.setErrors(errors);
  }

  function focusControl(rowId: string | undefined, control: string) {
    if (!rowId) return;
    // This also renders a pending change of the list.
    flushSync(() => setPageIndex(Math.max(0, Math.floor(findRowIndex(rowId) / PAGE_SIZE))));
    form.getInputNode(getControlPath(rowId, control))?.focus();
  }

  function replaceRows(changedRows: RowValues[]) {
    const changedRowById = keyBy(changedRows, 'id');
    setRows(rows.map((row) => changedRowById[row.id] ?? row));
  }

  function insertItem(index: number) {
    const { isRequired, scale } = getItemDefaults(rows, index);
    const item = createItemValues({ label: '', isRequired, ...scale });
    setRows(rows.toSpliced(index, 0, item));
    focusControl(item.id, 'label');
  }

  function insertHeading(index: number) {
    const heading = createHeadingValues();
    setRows(rows.toSpliced(index, 0, heading));
    selection.clearSelection();
    focusControl(heading.id, 'label');
  }

  function pushUndoEntry(entry: UndoEntry) {
    setUndoStack([...undoStack, entry]);
    selection.clearSelection();
  }

  function removeRows(rowIds: ReadonlySet<string>) {
    const removedRows = rows.filter(({ id }) => rowIds.has(id));
    const nextRows = rows.filter(({ id }) => !rowIds.has(id));
    const [firstRow] = removedRows;
    if (!firstRow) return;
    const count = removedRows.filter(isItemRow).length;
    if (removedRows.some((row) => (isItemRow(row) ? !isBlankItem(row) : row.label))) {
      pushUndoEntry({
        description:
          removedRows.length === 1 && firstRow.label
            ? t('console.templateEditor.removed', { label: firstRow.label })
            : t('console.templateEditor.bulk.removed', { count }),
        firstRowId: firstRow.id,
        revertRows: (currentRows) => restoreRows(currentRows, rowIds, rows),
      });
    }
    setRows(nextRows);
    focusControl((nextRows[rows.indexOf(firstRow)] ?? nextRows.at(-1))?.id, 'remove');
  }

  const [firstSelectedId] = selection.rowIds;
  const bulkActions = {
    changeItems(changedItems: ItemValues[]) {
      pushUndoEntry({
        description: t('console.templateEditor.bulk.changed', { count: changedItems.length }),
        firstRowId: firstSelectedId,
        revertRows: (currentRows) => revertBulkChanges(currentRows, selection.items, changedItems),
      });
      replaceRows(changedItems);
      focusControl(firstSelectedId, 'label');
    },
    moveRowsAfter(precedingRowId: string) {
      pushUndoEntry({
        description: t('console.templateEditor.bulk.moved', { count: selection.items.length }),
        firstRowId: firstSelectedId,
        revertRows: (currentRows) => restoreRows(currentRows, selection.rowIds, rows),
      });
      setRows(moveRows(rows, selection.rowIds, precedingRowId));
      focusControl(firstSelectedId, 'label');
    },
    addHeading: () => insertHeading(findRowIndex(firstSelectedId ?? '')),
    removeRows: () => removeRows(selection.rowIds),
  };

  function undoLastAction() {
    const entry = undoStack.at(-1);
    if (!entry) return;
    setUndoStack(undoStack.slice(0, -1));
    setRows(entry.revertRows(rows));
    focusControl(entry.firstRowId, 'label');
  }

  function revealError(path: string) {
    const location = createErrorLocator(rows)(path);
    if (!location) return;
    if (!ROW_FIELDS.includes(location.field)) setOpenRowId(location.row.id);
    focusControl(location.row.id, location.field);
  }

  const rowHandlers = {
    onChange: useCallbackRef((row: RowValues) => replaceRows([row])),
    onNext: useCallbackRef((row: RowValues) => {
      const nextRow = rows[findRowIndex(row.id) + 1];
      if (nextRow) focusControl(nextRow.id, 'label');
      else if (row.label.trim()) insertItem(rows.length);
    }),
    onAddToSection: useCallbackRef((headingId: string) =>
      insertItem(findRowIndex(headingId) + listCoveredRows(rows, headingId).length),
    ),
    onRemove: useCallbackRef((rowId: string) => removeRows(new Set([rowId]))),
    onSelect: selection.toggleRow,
    onOpen: setOpenRowId,
  };

  return {
    page: usePage(numberRows(rows), PAGE_SIZE, pageIndex, setPageIndex),
    openRowId,
    selection,
    rowHandlers,
    bulkActions,
    addItem: () => insertItem(rows.length),
    addItems: (items: readonly ItemFields[]) => setRows(appendItems(rows, items)),
    addSection: () => insertHeading(dropRightWhile(rows, isBlankItem).length),
    moveRow: (rowId: string, targetRowId: string) =>
      setRows(arrayMove(rows, findRowIndex(rowId), findRowIndex(targetRowId))),
    revealError,
    undoDescription: undoStack.at(-1)?.description,
    undoLastAction,
  };
}

export type ItemEditor = ReturnType<typeof useItemEditor>;
