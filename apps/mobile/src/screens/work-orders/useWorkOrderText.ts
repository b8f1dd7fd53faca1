import { describeOverdue, formatInlineRelativeTime, type WorkOrder } from '@tallywalk/core';
import upperFirst from 'lodash/upperFirst.js';
import { joinDetails } from '../../constants/strings/common';
import { WORK_ORDER_STRINGS } from '../../constants/strings/workOrders';
import { useCurrentTime, useLocationNames, useSetup } from '../../hooks';

/** The formatters that core's history and escalation descriptions take. */
export function useWorkOrderFormatters() {
  const { nowMs, timeZone } = useCurrentTime();
  const userLabelById = useSetup((state) => state.userLabelById);
  return {
    nowMs,
    formatTime: (time: string) => formatInlineRelativeTime(time, nowMs, timeZone),
    getUserName: (userId: string) => userLabelById.get(userId) ?? WORK_ORDER_STRINGS.unknownUser,
  };
}

export function useWorkOrderText(workOrder: WorkOrder) {
  const { nowMs, formatTime, getUserName } = useWorkOrderFormatters();
  const { siteId, areaId, assigneeId, dueAt } = workOrder;
  const { siteName, areaName } = useLocationNames({ siteId, areaId: areaId ?? '' });
  const isAssignedToUser = useSetup((state) => state.currentUser.id === assigneeId);
  return {
    location: joinDetails(siteName, areaId && areaName),
    /** `null` when the order is assigned to the signed-in user. */
    otherAssigneeName: isAssignedToUser ? null : getUserName(assigneeId),
    due: WORK_ORDER_STRINGS.formatDue(formatTime(dueAt)),
    /** Empty unless the order is overdue. */
    overdue: upperFirst(describeOverdue(workOrder, nowMs) ?? ''),
  };
}
