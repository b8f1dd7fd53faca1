import { NativeSelect } from '@mantine/core';
import { useState } from 'react';
import { FormDialog } from '../../../forms/FormDialog';
import { useI18n } from '../../../hooks/useI18n';
import { isItemRow, numberRows, type RowValues } from './rowValues';

interface MoveRowsDialogProps {
  rows: RowValues[];
  movedRowIds: ReadonlySet<string>;
  onMove: (precedingRowId: string) => void;
  onClose: () => void;
}

/** Moves rows without dragging, also to another page. */
export function MoveRowsDialog({ rows, movedRowIds, onMove, onClose }: MoveRowsDialogProps) {
  const { t } = useI18n();
  const [precedingRowId, setPrecedingRowId] = useState('');
  const options = numberRows(rows)
    .filter(({ row }) => !movedRowIds.has(row.id))
    .map(({ row, position }) => ({
      value: row.id,
      label: isItemRow(row)
        ? t('console.templateEditor.bulk.afterItem', { position, label: row.label })
        : t('console.templateEditor.bulk.afterHeading', {
            label: row.label || t('console.templateEditor.heading.empty'),
          }),
    }));
  return (
    <FormDialog
      title={t('console.templateEditor.bulk.moveTitle')}
      submitLabel={t('console.templateEditor.bulk.move')}
      onSubmit={() => onMove(precedingRowId)}
      onClose={onClose}
    >
      <NativeSelect
        label={t('console.templateEditor.bulk.destination')}
        data={[{ value: '', label: t('console.templateEditor.bulk.top') }, ...options]}
        data-autofocus
        value={precedingRowId}
        onChange={(event) => setPrecedingRowId(event.currentTarget.value)}
      />
    </FormDialog>
  );
}
