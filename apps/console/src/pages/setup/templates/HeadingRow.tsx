import { ActionIcon } from '@mantine/core';
import { mdiPlus } from '@mdi/js';
import isEqual from 'lodash/isEqual.js';
import { memo } from 'react';
import { Icon } from '../../../components/Icon';
import { useI18n } from '../../../hooks/useI18n';
import classes from './ItemList.module.css';
import { RemoveRowButton, RowCheckbox, RowLabelInput, type RowProps } from './RowControls';
import type { HeadingValues } from './rowValues';

export const HeadingRow = memo(function HeadingRow(props: RowProps<HeadingValues>) {
  const { t } = useI18n();
  const { row, position, handlers } = props;
  const addLabel = t('console.templateEditor.heading.addItem', { position });
  return (
    <>
      <RowCheckbox {...props} />
      <RowLabelInput rowProps={props} placeholder={t('console.templateEditor.heading.empty')} />
      <div className={classes.actions}>
        <ActionIcon
          aria-label={addLabel}
          title={addLabel}
          onClick={() => handlers.onAddToSection(row.id)}
        >
          <Icon path={mdiPlus} />
        </ActionIcon>
        <RemoveRowButton {...props} />
      </div>
    </>
  );
}, isEqual);
