import { Button, CloseButton, Group, Menu } from '@mantine/core';
import { mdiChevronUp } from '@mdi/js';
import { useState } from 'react';
import { Icon } from '../../../components/Icon';
import { useI18n } from '../../../hooks/useI18n';
import { BulkChangeDialog } from './BulkChangeDialog';
import { MoveRowsDialog } from './MoveRowsDialog';
import type { RowValues } from './rowValues';
import type { ItemEditor } from './useItemEditor';

/** Mounted while rows are selected. Each action clears the selection, which also closes its dialog. */
export function BulkActions({ rows, editor }: { rows: RowValues[]; editor: ItemEditor }) {
  const { t } = useI18n();
  const { selection, bulkActions } = editor;
  const [dialogName, setDialogName] = useState<'change' | 'move' | null>(null);
  const closeDialog = () => setDialogName(null);
  return (
    <Group flex="1 1 14rem" miw={0} gap={4} wrap="nowrap">
      <Menu position="top-start">
        <Menu.Target>
          <Button variant="outline" bg="white" rightSection={<Icon path={mdiChevronUp} />}>
            {t('console.templateEditor.bulk.menu', { count: selection.items.length })}
          </Button>
        </Menu.Target>
        <Menu.Dropdown miw={200}>
          <Menu.Item onClick={() => setDialogName('change')}>
            {t('console.templateEditor.bulk.change')}
          </Menu.Item>
          <Menu.Item onClick={() => setDialogName('move')}>
            {t('console.templateEditor.bulk.move')}
          </Menu.Item>
          <Menu.Item onClick={bulkActions.addHeading}>
            {t('console.templateEditor.bulk.addHeading')}
          </Menu.Item>
          <Menu.Item color="red" onClick={bulkActions.removeRows}>
            {t('console.templateEditor.bulk.remove')}
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
      <CloseButton
        size={44}
        iconSize={20}
        aria-label={t('console.templateEditor.bulk.clear')}
        onClick={selection.clearSelection}
      />
      {dialogName === 'change' && (
        <BulkChangeDialog
          items={selection.items}
          onApply={(items) => bulkActions.changeItems(items)}
          onClose={closeDialog}
        />
      )}
      {dialogName === 'move' && (
        <MoveRowsDialog
          rows={rows}
          movedRowIds={selection.rowIds}
          onMove={(rowId) => bulkActions.moveRowsAfter(rowId)}
          onClose={closeDialog}
        />
      )}
    </Group>
  );
}
