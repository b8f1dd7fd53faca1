import { ActionIcon, Input, NativeSelect, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { mdiArrowDown, mdiArrowUp, mdiTrashCanOutline } from '@mdi/js';
import { LIMITS } from '@tallywalk/core';
import { type ChangeEvent, type KeyboardEvent, memo, type ReactNode } from 'react';
import { Icon } from '../../../components/Icon';
import { Pager } from '../../../components/Pager';
import classes from './ItemList.module.css';
import type { ItemValues, TemplateValues } from './templateValues';
import type { ItemEditor } from './useItemEditor';

const RATING_OPTIONS = Array.from({ length: LIMITS.maxRating }, (_, index) => ({
  value: String(index + 1),
  label: `0 to ${index + 1}`,
}));

type RowHandlers = ItemEditor['rowHandlers'];

interface ItemRowProps extends Omit<ItemValues, 'id'>, RowHandlers {
  index: number;
  isLast: boolean;
  labelError: ReactNode;
  weightError: ReactNode;
}

// Memoised on primitive props, so that a keystroke renders one row.
const ItemRow = memo(function ItemRow(props: ItemRowProps) {
  const { index, isLast, labelError, weightError, onChange, onNext, onMove, onRemove } = props;
  const itemName = `item ${index + 1}`;
  const moveButtons = [
    { direction: 'up', icon: mdiArrowUp, offset: -1, isDisabled: index === 0 },
    { direction: 'down', icon: mdiArrowDown, offset: 1, isDisabled: isLast },
  ];

  // Enter would otherwise submit the form, and send an unfinished list to the phones.
  function handleKeyDown(event: KeyboardEvent) {
    if (event.key !== 'Enter' || event.nativeEvent.isComposing) return;
    event.preventDefault();
    onNext(index);
  }

  function getFieldProps(field: 'label' | 'maxRating' | 'weight', label: string) {
    const path = `items.${index}.${field}`;
    return {
      label,
      'aria-label': `${label} of ${itemName}`,
      'data-path': path,
      className: classes[field],
      value: props[field],
      onKeyDown: field === 'maxRating' ? undefined : handleKeyDown,
      onChange: (event: ChangeEvent<HTMLInputElement | HTMLSelectElement>) =>
        onChange(path, event.currentTarget.value),
    };
  }

  return (
    <li className={classes.row}>
      <span className={classes.position} aria-hidden>
        {index + 1}
      </span>
      <TextInput {...getFieldProps('label', 'Label')} error={labelError} />
      <NativeSelect
        {...getFieldProps('maxRating', 'Ratings')}
        data={RATING_OPTIONS}
        rightSectionWidth={28}
      />
      <TextInput {...getFieldProps('weight', 'Weight')} inputMode="decimal" error={weightError} />
      <div className={classes.actions}>
        {moveButtons.map(({ direction, icon, offset, isDisabled }) => (
          <ActionIcon
            key={direction}
            aria-label={`Move ${itemName} ${direction}`}
            data-path={`items.${index}.${direction}`}
            aria-disabled={isDisabled}
            data-disabled={isDisabled}
            onClick={() => onMove(index, index + offset)}
          >
            <Icon path={icon} />
          </ActionIcon>
        ))}
        <ActionIcon
          aria-label={`Remove ${itemName}`}
          data-path={`items.${index}.remove`}
          color="red"
          onClick={() => onRemove(index)}
        >
          <Icon path={mdiTrashCanOutline} />
        </ActionIcon>
      </div>
    </li>
  );
});

export function ItemList({
  form,
  editor,
}: {
  form: UseFormReturnType<TemplateValues>;
  editor: ItemEditor;
}) {
  return (
    <div>
      <ol className={classes.list}>
        {editor.page.rows.map(([index, { id, ...values }]) => (
          <ItemRow
            key={id}
            {...values}
            {...editor.rowHandlers}
            index={index}
            isLast={index === form.values.items.length - 1}
            labelError={form.errors[`items.${index}.label`]}
            weightError={form.errors[`items.${index}.weight`]}
          />
        ))}
      </ol>
      <Pager {...editor.page.pagerProps} />
      {form.errors.items && (
        <Input.Error role="alert" size="md">
          {form.errors.items}
        </Input.Error>
      )}
    </div>
  );
}
