import type { FormErrors } from '@mantine/form';
import { mdiAlertCircleOutline } from '@mdi/js';
import type { RequirementMark } from '@tallywalk/core';
import compact from 'lodash/compact.js';
import { CriticalChip } from '../../../components/CriticalChip';
import { StatusChip } from '../../../components/StatusChip';
import { useI18n } from '../../../hooks/useI18n';
import classes from './ItemList.module.css';
import { listItemDemands } from './listItemDemands';
import { buildItem, isScorableType, type ItemValues } from './itemValues';
import { ROW_FIELDS } from './useItemEditor';

interface ItemSummaryProps {
  values: ItemValues;
  errors: FormErrors;
  requirement: RequirementMark;
}

/** One line on the options that are folded away. A plain item has none. */
export function ItemSummary({ values, errors, requirement }: ItemSummaryProps) {
  const { t } = useI18n();
  const item = buildItem(values);
  const hasFoldedError = Object.keys(errors).some((field) => !ROW_FIELDS.includes(field));
  const reasonCount = isScorableType(item.type) ? item.failureReasons.length : 0;
  const details = compact([
    item.type === 'choice' &&
      t('console.itemEditor.summary.options', { count: item.options.length }),
    ...listItemDemands(t, item, requirement),
    reasonCount > 0 && t('console.itemEditor.summary.reasons', { count: reasonCount }),
    item.guidance && t('console.itemEditor.fields.guidance'),
  ]);
  if (!hasFoldedError && !item.isCritical && details.length === 0) return null;
  return (
    <div className={classes.summary}>
      {hasFoldedError && (
        <StatusChip tone="warning" icon={mdiAlertCircleOutline}>
          {t('console.itemEditor.summary.invalid')}
        </StatusChip>
      )}
      {item.isCritical && <CriticalChip />}
      {details.join(' · ')}
    </div>
  );
}
