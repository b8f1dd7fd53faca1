import { ActionIcon, Checkbox, TextInput, type TextInputProps } from '@mantine/core';
import type { FormErrors } from '@mantine/form';
import { mdiTrashCanOutline } from '@mdi/js';
import { Icon } from '../../../components/Icon';
import { useI18n } from '../../../hooks/useI18n';
import classes from './ItemList.module.css';
import { isItemRow, type RowValues } from './rowValues';
import { getControlPath, type ItemEditor } from './useItemEditor';

export interface RowProps<Row extends RowValues = RowValues> {
  row: Row;
  position: number;
  isSelected: boolean;
  errors: FormErrors;
  handlers: ItemEditor['rowHandlers'];
}

export const getRowKind = (row: RowValues) => (isItemRow(row) ? 'item' : 'heading');

export function RowCheckbox({ row, position, isSelected, handlers }: RowProps) {
  const { t } = useI18n();
  return (
    <label className={classes.selection}>
      <Checkbox
        aria-label={t(`console.templateEditor.${getRowKind(row)}.select`, { position })}
        checked={isSelected}
        onChange={({ nativeEvent }) =>
          handlers.onSelect(row.id, nativeEvent instanceof MouseEvent && nativeEvent.shiftKey)
        }
      />
      {isItemRow(row) && <span aria-hidden>{position}</span>}
    </label>
  );
}

export function RowLabelInput({
  rowProps: { row, position, errors, handlers },
  ...inputProps
}: TextInputProps & { rowProps: RowProps }) {
  const { t } = useI18n();
  return (
    <TextInput
      className={classes.label}
      aria-label={t(`console.templateEditor.${getRowKind(row)}.label`, { position })}
      data-path={getControlPath(row.id, 'label')}
      value={row.label}
      error={errors.label}
      onChange={(event) => handlers.onChange({ ...row, label: event.currentTarget.value })}
      onKeyDown={({ key, nativeEvent }) => {
        if (key === 'Enter' && !nativeEvent.isComposing) handlers.onNext(row);
      }}
      {...inputProps}
    />
  );
}

export function RemoveRowButton({ row, position, handlers }: RowProps) {
  const { t } = useI18n();
  return (
    <ActionIcon
      aria-label={t(`console.templateEditor.${getRowKind(row)}.remove`, { position })}
      data-path={getControlPath(row.id, 'remove')}
      color="red"
      onClick={() => handlers.onRemove(row.id)}
    >
      <Icon path={mdiTrashCanOutline} />
    </ActionIcon>
  );
}
