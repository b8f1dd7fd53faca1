import { describeLateness, isOverdue, type WorkOrder } from '@tallywalk/core';
import upperFirst from 'lodash/upperFirst.js';
import { joinDetails } from '../../components';
import { useCurrentTime, useI18n, useLocationNames, useServiceLevel, useSetup } from '../../hooks';

/** The formatters that core's history and escalation descriptions take. */
export function useWorkOrderFormatters() {
  const { t, formatInlineRelativeTime } = useI18n();
  const { nowMs } = useCurrentTime();
  const userLabelById = useSetup((state) => state.getUserLabels(t));
  return {
    t,
    nowMs,
    formatTime: (time: string) => formatInlineRelativeTime(time, nowMs),
    getUserName: (userId: string) => userLabelById.get(userId) ?? t('phone.workOrders.unknownUser'),
  };
}

export function useWorkOrderText(workOrder: WorkOrder) {
  const i18n = useI18n();
  const { t, nowMs, formatTime, getUserName } = useWorkOrderFormatters();
  const { siteId, areaId, assigneeId, dueAt } = workOrder;
  const { siteName, areaName } = useLocationNames({ siteId, areaId: areaId ?? '' });
  const groupName = useSetup((state) => state.areaById.get(areaId ?? '')?.groupName);
  const serviceLevel = useServiceLevel(siteId);
  const isAssignedToUser = useSetup((state) => state.currentUser.id === assigneeId);
  return {
    location: joinDetails(siteName, areaId && areaName),
    fullLocation: joinDetails(siteName, groupName, areaId && areaName),
    /** `null` when the order is assigned to the signed-in user. */
    otherAssigneeName: isAssignedToUser ? null : getUserName(assigneeId),
    due: t('common.workOrders.dueTime', { time: formatTime(dueAt) }),
    /** Empty unless the order is overdue, or was completed late. */
    lateness: upperFirst(describeLateness(workOrder, nowMs, serviceLevel, i18n) ?? ''),
    isOverdue: isOverdue(workOrder, nowMs),
  };
}
