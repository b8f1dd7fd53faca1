import { formatLimits, type ItemOrder } from '@tallywalk/core';
import compact from 'lodash/compact.js';
import { memo } from 'react';
import {
  AppText,
  Chip,
  ChipRow,
  ItemOrderChip,
  joinDetails,
  type ChipProps,
} from '../../components';
import { useI18n } from '../../hooks';
import { useStyles } from './itemCardStyles';
import type { ItemRow } from './itemSelection';

interface ItemTagsProps extends Pick<ItemRow, 'item' | 'requirement'> {
  hasFailedPreviously: boolean;
  existingOrder: ItemOrder | undefined;
}

/** What the template demands of an item. It does not depend on the answer, so neither does its height. */
export const ItemTags = memo(function ItemTags({
  item,
  requirement,
  hasFailedPreviously,
  existingOrder,
}: ItemTagsProps) {
  const { t } = useI18n();
  const styles = useStyles();
  const chips = compact<ChipProps>([
    item.isCritical && {
      tone: 'error',
      icon: 'alert-octagon-outline',
      label: t('common.items.critical'),
    },
    hasFailedPreviously &&
      !existingOrder && {
        tone: 'warning',
        icon: 'history',
        label: t('phone.inspectionRun.failedPreviously'),
      },
  ]);
  const details = joinDetails(
    item.type === 'number' && formatLimits({ t }, item),
    item.type === 'choice' && item.allowsMultiple && t('phone.items.chooseAny'),
    requirement && t(`phone.items.requirements.${requirement}`),
    item.photoRequirement !== 'none' && t(`phone.items.photoRequirements.${item.photoRequirement}`),
  );
  if (chips.length === 0 && !details && !existingOrder) return null;
  return (
    <ChipRow>
      {chips.map((chip) => (
        <Chip key={chip.label} {...chip} />
      ))}
      {existingOrder && <ItemOrderChip order={existingOrder} />}
      {details !== '' && (
        <AppText variant="caption" style={styles.details}>
          {details}
        </AppText>
      )}
    </ChipRow>
  );
});
