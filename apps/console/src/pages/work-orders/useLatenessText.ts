import {
  describeLateness,
  describeMissedDueTime,
  getServiceLevel,
  type WorkOrderSummary,
} from '@tallywalk/core';
import { useSetupData } from '../../api/bootstrap';
import { useI18n } from '../../hooks/useI18n';
import { useNowMs } from '../../hooks/useNowMs';

/** Returns a function that says how overdue or late an order is, or which due time it missed. */
export function useLatenessText() {
  const i18n = useI18n();
  const setupData = useSetupData();
  const nowMs = useNowMs();
  return (order: WorkOrderSummary) =>
    describeLateness(order, nowMs, getServiceLevel(setupData, order.siteId), i18n) ??
    describeMissedDueTime(order, nowMs, i18n);
}
