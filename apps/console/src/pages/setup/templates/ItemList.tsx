import { Checkbox, Input } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { createRequirementMarker } from '@tallywalk/core';
import type { KeyboardEvent } from 'react';
import { Pager } from '../../../components/Pager';
import { useI18n } from '../../../hooks/useI18n';
import { HeadingRow } from './HeadingRow';
import classes from './ItemList.module.css';
import { ItemOptions } from './ItemOptions';
import { ItemPreview } from './ItemPreview';
import { ItemRow } from './ItemRow';
import { buildItem } from './itemValues';
import { getRowKind } from './RowControls';
import { groupErrorsByRowId } from './rowErrors';
import { isItemRow, type RowValues } from './rowValues';
import { SortableList } from './SortableList';
import { parsePassThreshold, type TemplateValues } from './templateValues';
import type { ItemEditor } from './useItemEditor';

/** Enter in an input would submit the form, and send an unfinished list to the phones. */
function preventImplicitSubmission(event: KeyboardEvent) {
  if (event.key === 'Enter' && event.target instanceof HTMLInputElement) event.preventDefault();
}

interface ItemListProps {
  form: UseFormReturnType<TemplateValues>;
  editor: ItemEditor;
}

export function ItemList({ form, editor }: ItemListProps) {
  const { t } = useI18n();
  const { rows } = form.values;
  const { selection, rowHandlers: handlers } = editor;
  const errorsByRowId = groupErrorsByRowId(form.errors, rows);
  const passThreshold = parsePassThreshold(form.values.passThreshold);
  const getRequirement = createRequirementMarker(rows.filter(isItemRow));
  const isAllSelected = rows.length > 0 && selection.rowIds.size === rows.length;

  function renderRow(row: RowValues, position: number) {
    const errors = errorsByRowId.get(row.id) ?? {};
    const rowProps = { position, errors, handlers, isSelected: selection.rowIds.has(row.id) };
    if (!isItemRow(row)) return <HeadingRow row={row} {...rowProps} />;
    const isOpen = row.id === editor.openRowId;
    const requirement = getRequirement(row);
    return (
      <>
        <ItemRow row={row} {...rowProps} isOpen={isOpen} requirement={requirement} />
        {isOpen && (
          <div className={classes.options}>
            <ItemOptions
              item={row}
              passThreshold={passThreshold}
              errors={errors}
              onChange={handlers.onChange}
            />
            <ItemPreview
              item={buildItem(row)}
              position={position}
              passThreshold={passThreshold}
              requirement={requirement}
            />
          </div>
        )}
      </>
    );
  }

  const entries = editor.page.rows.map(({ row, position }) => ({
    id: row.id,
    name: row.label || String(position),
    handleLabel: t(`console.templateEditor.${getRowKind(row)}.move`, { position }),
    isHeading: !isItemRow(row),
    content: renderRow(row, position),
  }));

  return (
    <div className={classes.container} onKeyDown={preventImplicitSubmission}>
      <div className={classes.header}>
        <label className={classes.selection}>
          <Checkbox
            aria-label={t('console.templateEditor.bulk.selectAll')}
            checked={isAllSelected}
            indeterminate={!isAllSelected && selection.rowIds.size > 0}
            onChange={isAllSelected ? selection.clearSelection : selection.selectAllRows}
          />
          <span aria-hidden>{t('console.templateEditor.bulk.all')}</span>
        </label>
        {(['label', 'answer', 'weight'] as const).map((field) => (
          <span key={field} className={classes[field]} aria-hidden>
            {t(`console.itemEditor.fields.${field}`)}
          </span>
        ))}
        <span className={classes.actions} aria-hidden>
          {t('console.templateEditor.optionsHeading')}
        </span>
      </div>
      <SortableList entries={entries} onMove={editor.moveRow} />
      <Pager {...editor.page.pagerProps} />
      {form.errors.items && (
        <Input.Error role="alert" size="md" mt="xs" tabIndex={-1} data-path="items">
          {form.errors.items}
        </Input.Error>
      )}
    </div>
  );
}
