import {
  isActiveStatus,
  isLateCompletion,
  type Area,
  type Site,
  type WorkOrderSummary,
} from '@tallywalk/core';
import { API_I18N } from '../../i18n';

/** A `Date` holds the organisation's local time in its UTC fields. */
export type WorkOrderCell = string | number | Date | null | undefined;

export interface ExportedWorkOrder {
  order: WorkOrderSummary;
  site: Site | undefined;
  area: Area | undefined;
  now: string;
  timeZone: string;
  getUserName: (userId: string) => string | undefined;
  toLocalTime: (time: string | null) => Date | null;
}

const { t } = API_I18N;

/** As the on-time figures count it: empty until the order is completed, or its due time has passed. */
function formatOnTime({ order, now }: ExportedWorkOrder): string | null {
  if (order.completedAt) return isLateCompletion(order) ? 'No' : 'Yes';
  return order.countedDueAt && order.countedDueAt < now ? 'No' : null;
}

export const WORK_ORDER_COLUMNS: Record<string, (source: ExportedWorkOrder) => WorkOrderCell> = {
  Number: ({ order }) => order.number,
  Title: ({ order }) => order.title,
  Status: ({ order }) => t(`common.workOrders.statuses.${order.status}`),
  Priority: ({ order }) => t(`common.workOrders.priorities.${order.priority}`),
  Client: ({ site }) => site?.clientName,
  Site: ({ site }) => site?.name,
  Area: ({ area }) => area?.name,
  'Area code': ({ area }) => area?.code,
  Assignee: ({ order, getUserName }) => getUserName(order.assigneeId),
  'Created by': ({ order, getUserName }) => getUserName(order.createdById),
  Requester: ({ order }) => order.requester?.name,
  'Requester e-mail': ({ order }) => order.requester?.email,
  Created: ({ order, toLocalTime }) => toLocalTime(order.createdAt),
  Seen: ({ order, toLocalTime }) => toLocalTime(order.seenAt),
  Due: ({ order, toLocalTime }) => toLocalTime(order.dueAt),
  Completed: ({ order, toLocalTime }) => toLocalTime(order.completedAt),
  'On time': formatOnTime,
  'Escalation level': ({ order }) => order.escalationLevel,
  Description: ({ order }) => order.description,
  'Work done': ({ order }) => (isActiveStatus(order.status) ? null : order.completionNote),
  Photos: ({ order }) => order.photoIds.length,
  'Time zone': ({ timeZone }) => timeZone,
  'Inspection ID': ({ order }) => order.inspectionId,
  'Work order ID': ({ order }) => order.id,
};
