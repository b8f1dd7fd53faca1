import { Button, Checkbox } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { type ReactNode, useState } from 'react';
import type { Column } from '../../../components/DataTable';
import { useI18n } from '../../../hooks/useI18n';
import { RowCheckbox } from './RowCheckbox';

export interface BulkDialogProps<Row> {
  rows: Row[];
  onSaved: () => void;
  onClose: () => void;
}

export interface BulkChange<Row> {
  listName: 'sites' | 'areas';
  getRowName: (row: Row) => string;
  renderDialog: (props: BulkDialogProps<Row>) => ReactNode;
}

/** Returns a table's selection column and controls. A selection outlasts a search, so it can span several. */
export function useBulkSelection<Row extends { id: string }>(
  rows: Row[],
  visibleRows: readonly Row[],
  bulkChange: BulkChange<Row> | undefined,
) {
  const { t } = useI18n();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const [isDialogOpen, dialog] = useDisclosure();
  if (!bulkChange || rows.length < 2) return { columns: [], controls: null };

  function setSelection(changedRows: readonly Row[], isSelected: boolean) {
    const ids = new Set(selectedIds);
    for (const { id } of changedRows) {
      if (isSelected) ids.add(id);
      else ids.delete(id);
    }
    setSelectedIds(ids);
  }

  function handleSaved() {
    dialog.close();
    setSelectedIds(new Set());
  }

  const isSelected = ({ id }: Row) => selectedIds.has(id);
  const isAllSelected = visibleRows.length > 0 && visibleRows.every(isSelected);
  const column: Column<Row> = {
    header: t('console.bulkChange.selection'),
    isHeaderHidden: true,
    width: 1,
    renderCell: (row) => (
      <RowCheckbox
        label={t('console.bulkChange.select', { name: bulkChange.getRowName(row) })}
        isChecked={isSelected(row)}
        onChange={(isChecked) => setSelection([row], isChecked)}
      />
    ),
  };
  const controls = (
    <>
      {selectedIds.size > 0 && (
        <Button onClick={dialog.open}>
          {t(`console.bulkChange.${bulkChange.listName}.title`, { count: selectedIds.size })}
        </Button>
      )}
      <Checkbox
        label={t('console.bulkChange.selectAll', { total: visibleRows.length })}
        py="sm"
        checked={isAllSelected}
        indeterminate={!isAllSelected && visibleRows.some(isSelected)}
        onChange={() => setSelection(isAllSelected ? rows : visibleRows, !isAllSelected)}
      />
      {isDialogOpen &&
        bulkChange.renderDialog({
          rows: rows.filter(isSelected),
          onSaved: handleSaved,
          onClose: dialog.close,
        })}
    </>
  );
  return { columns: [column], controls };
}
