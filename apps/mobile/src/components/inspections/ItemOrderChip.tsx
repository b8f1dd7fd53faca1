import type { ItemOrder } from '@tallywalk/core';
import { useCurrentTime, useI18n } from '../../hooks';
import { Chip } from '../common/Chip';
import { joinDetails } from '../common/joinDetails';
import { useItemOrderText } from './useItemOrderText';

/** Says that an item's fault is already reported, or asks for a check of its fix. */
export function ItemOrderChip({ order }: { order: ItemOrder }) {
  const { t, formatDaysAgo } = useI18n();
  const { nowMs } = useCurrentTime();
  const { name, details } = useItemOrderText(order);
  if (order.completedAt === null) {
    return <Chip icon="wrench-outline" label={joinDetails(name, details)} />;
  }
  const day = formatDaysAgo(order.completedAt, nowMs, true);
  return (
    <Chip
      tone="warning"
      icon="wrench-outline"
      label={t('phone.itemOrders.checkFix', { name, day })}
    />
  );
}
