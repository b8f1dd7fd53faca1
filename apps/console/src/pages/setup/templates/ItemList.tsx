import { ActionIcon, Input, NativeSelect, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { mdiArrowDown, mdiArrowUp, mdiTrashCanOutline } from '@mdi/js';
import { LIMITS } from '@tallywalk/core';
import range from 'lodash/range.js';
import { type ChangeEvent, type KeyboardEvent, memo, type ReactNode } from 'react';
import { Icon } from '../../../components/Icon';
import { Pager } from '../../../components/Pager';
import { useI18n } from '../../../hooks/useI18n';
import classes from './ItemList.module.css';
import type { ItemValues, TemplateValues } from './templateValues';
import type { ItemEditor } from './useItemEditor';

type RowHandlers = ItemEditor['rowHandlers'];

interface ItemRowProps extends Omit<ItemValues, 'id'>, RowHandlers {
  index: number;
  isLast: boolean;
  labelError: ReactNode;
  weightError: ReactNode;
}

// Memoised on primitive props, so that a keystroke renders one row.
const ItemRow = memo(function ItemRow(props: ItemRowProps) {
  const { t } = useI18n();
  const { index, isLast, labelError, weightError, onChange, onNext, onMove, onRemove } = props;
  const position = index + 1;
  const ratingOptions = range(1, LIMITS.maxRating + 1).map((maxRating) => ({
    value: String(maxRating),
    label: t('console.templateEditor.item.scale', { maxRating }),
  }));
  const moveButtons = [
    { direction: 'up', icon: mdiArrowUp, offset: -1, isDisabled: index === 0 },
    { direction: 'down', icon: mdiArrowDown, offset: 1, isDisabled: isLast },
  ] as const;

  // Enter would otherwise submit the form, and send an unfinished list to the phones.
  function handleKeyDown(event: KeyboardEvent) {
    if (event.key !== 'Enter' || event.nativeEvent.isComposing) return;
    event.preventDefault();
    onNext(index);
  }

  function getFieldProps(field: 'label' | 'maxRating' | 'weight') {
    const path = `items.${index}.${field}`;
    return {
      label: t(`console.templateEditor.item.${field}.heading`),
      'aria-label': t(`console.templateEditor.item.${field}.name`, { position }),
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
      <TextInput {...getFieldProps('label')} error={labelError} />
      <NativeSelect {...getFieldProps('maxRating')} data={ratingOptions} rightSectionWidth={28} />
      <TextInput {...getFieldProps('weight')} inputMode="decimal" error={weightError} />
      <div className={classes.actions}>
        {moveButtons.map(({ direction, icon, offset, isDisabled }) => (
          <ActionIcon
            key={direction}
            aria-label={t(`console.templateEditor.item.move.${direction}`, { position })}
            data-path={`items.${index}.${direction}`}
            aria-disabled={isDisabled}
            data-disabled={isDisabled}
            onClick={() => onMove(index, index + offset)}
          >
            <Icon path={icon} />
          </ActionIcon>
        ))}
        <ActionIcon
          aria-label={t('console.templateEditor.item.remove', { position })}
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
