import { ActionIcon, Input, NativeSelect, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { useCallbackRef } from '@mantine/hooks';
import { mdiArrowDown, mdiArrowUp, mdiTrashCanOutline } from '@mdi/js';
import { LIMITS } from '@tallywalk/core';
import { type ChangeEvent, memo, type ReactNode } from 'react';
import { Icon } from '../../../components/Icon';
import classes from './ItemList.module.css';
import type { ItemValues, TemplateValues } from './templateValues';

const RATING_OPTIONS = Array.from({ length: LIMITS.maxRating }, (_, index) => ({
  value: String(index + 1),
  label: `0 to ${index + 1}`,
}));

interface ItemRowProps extends Omit<ItemValues, 'id'> {
  index: number;
  isLast: boolean;
  labelError: ReactNode;
  weightError: ReactNode;
  onChange: (path: string, value: string) => void;
  onMove: (from: number, to: number) => void;
  onRemove: (index: number) => void;
}

// Memoised on primitive props, so that a keystroke renders one row of up to 500.
const ItemRow = memo(function ItemRow(props: ItemRowProps) {
  const { index, isLast, labelError, weightError, onChange, onMove, onRemove } = props;
  const itemName = `item ${index + 1}`;

  function getFieldProps(field: 'label' | 'maxRating' | 'weight', label: string) {
    const path = `items.${index}.${field}`;
    return {
      label,
      'aria-label': `${label} of ${itemName}`,
      'data-path': path,
      className: classes[field],
      value: props[field],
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
        <ActionIcon
          aria-label={`Move ${itemName} up`}
          disabled={index === 0}
          onClick={() => onMove(index, index - 1)}
        >
          <Icon path={mdiArrowUp} />
        </ActionIcon>
        <ActionIcon
          aria-label={`Move ${itemName} down`}
          disabled={isLast}
          onClick={() => onMove(index, index + 1)}
        >
          <Icon path={mdiArrowDown} />
        </ActionIcon>
        <ActionIcon aria-label={`Remove ${itemName}`} color="red" onClick={() => onRemove(index)}>
          <Icon path={mdiTrashCanOutline} />
        </ActionIcon>
      </div>
    </li>
  );
});

export function ItemList({ form }: { form: UseFormReturnType<TemplateValues> }) {
  const { items } = form.values;
  const handlers = {
    onChange: useCallbackRef((path: string, value: string) => form.setFieldValue(path, value)),
    onMove: useCallbackRef((from: number, to: number) =>
      form.reorderListItem('items', { from, to }),
    ),
    onRemove: useCallbackRef((index: number) => form.removeListItem('items', index)),
  };
  return (
    <>
      <ol className={classes.list}>
        {items.map(({ id, ...values }, index) => (
          <ItemRow
            key={id}
            {...values}
            {...handlers}
            index={index}
            isLast={index === items.length - 1}
            labelError={form.errors[`items.${index}.label`]}
            weightError={form.errors[`items.${index}.weight`]}
          />
        ))}
      </ol>
      {form.errors.items && (
        <Input.Error role="alert" size="md">
          {form.errors.items}
        </Input.Error>
      )}
    </>
  );
}
