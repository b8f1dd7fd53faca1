import {
  formatOrderNumber,
  formatOrderStatus,
  isActiveStatus,
  type ItemOrder,
} from '@tallywalk/core';
import { useCurrentTime, useI18n, useSetup } from '../../hooks';
import { joinDetails } from '../common/joinDetails';

export function useItemOrderText(order: ItemOrder) {
  const { t, formatInlineRelativeTime } = useI18n();
  const { nowMs } = useCurrentTime();
  const { number, status, assigneeId, dueAt } = order;
  const assigneeName = useSetup((state) => state.getUserLabels(t).get(assigneeId));
  const dueText = t('common.workOrders.dueTime', { time: formatInlineRelativeTime(dueAt, nowMs) });
  return {
    name: number === null ? t('common.workOrders.detailTitle') : formatOrderNumber(number),
    /** `In progress · Abel · Due tomorrow 09:00` */
    details: joinDetails(
      formatOrderStatus(order, t),
      assigneeName,
      isActiveStatus(status) && dueText,
    ),
  };
}
