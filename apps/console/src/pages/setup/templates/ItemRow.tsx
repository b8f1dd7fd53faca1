import { ActionIcon, NativeSelect, TextInput } from '@mantine/core';
import { mdiChevronUp, mdiTuneVariant } from '@mdi/js';
import type { RequirementMark } from '@tallywalk/core';
import isEqual from 'lodash/isEqual.js';
import { memo } from 'react';
import { Icon } from '../../../components/Icon';
import { useI18n } from '../../../hooks/useI18n';
import {
  applyAnswerKind,
  CUSTOM_LABELS_KIND,
  getAnswerKind,
  listAnswerOptions,
} from './answerKinds';
import classes from './ItemList.module.css';
import { ItemSummary } from './ItemSummary';
import { isScorableType, type ItemValues } from './itemValues';
import { RemoveRowButton, RowCheckbox, RowLabelInput, type RowProps } from './RowControls';
import { getControlPath } from './useItemEditor';

/** Choosing one of these opens the item's options, where it is set up. */
const KINDS_WITH_SETTINGS = [CUSTOM_LABELS_KIND, 'number', 'choice'];

interface ItemRowProps extends RowProps<ItemValues> {
  isOpen: boolean;
  requirement: RequirementMark;
}

// Memoised by value, because the form clones its values. A keystroke renders one row.
export const ItemRow = memo(function ItemRow({ isOpen, requirement, ...props }: ItemRowProps) {
  const { t } = useI18n();
  const { row: item, position, errors, handlers } = props;
  const optionsLabel = t('console.templateEditor.item.options', { position });

  function changeAnswerKind(kind: string) {
    handlers.onChange(applyAnswerKind(t, item, kind));
    if (KINDS_WITH_SETTINGS.includes(kind)) handlers.onOpen(item.id);
  }

  return (
    <>
      <RowCheckbox {...props} />
      <RowLabelInput rowProps={props} placeholder={t('console.templateEditor.item.empty')} />
      <NativeSelect
        className={classes.answer}
        label={t('console.itemEditor.fields.answer')}
        aria-label={t('console.templateEditor.item.answer', { position })}
        data={listAnswerOptions(t)}
        rightSectionWidth={28}
        value={getAnswerKind(t, item)}
        onChange={(event) => changeAnswerKind(event.currentTarget.value)}
      />
      {isScorableType(item.type) && (
        <TextInput
          className={classes.weight}
          label={t('console.itemEditor.fields.weight')}
          aria-label={t('console.templateEditor.item.weight', { position })}
          data-path={getControlPath(item.id, 'weight')}
          inputMode="decimal"
          value={item.weight}
          error={errors.weight}
          onChange={(event) => handlers.onChange({ ...item, weight: event.currentTarget.value })}
          onKeyDown={({ key }) => key === 'Enter' && handlers.onNext(item)}
        />
      )}
      <div className={classes.actions}>
        <ActionIcon
          variant={isOpen ? 'light' : 'subtle'}
          aria-label={optionsLabel}
          title={optionsLabel}
          aria-expanded={isOpen}
          onClick={() => handlers.onOpen(isOpen ? null : item.id)}
        >
          <Icon path={isOpen ? mdiChevronUp : mdiTuneVariant} />
        </ActionIcon>
        <RemoveRowButton {...props} />
      </div>
      {!isOpen && <ItemSummary values={item} errors={errors} requirement={requirement} />}
    </>
  );
}, isEqual);
