import {
  isActiveStatus,
  isLateCompletion,
  type Area,
  type Site,
  type WorkOrderSummary,
} from '@tallywalk/core';
import { API_I18N } from '../../i18n';
import { defineColumns } from './exportTable';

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

export const WORK_ORDER_COLUMNS = defineColumns<ExportedWorkOrder>({
  Number: ({ order }) => order.number,
  Title: ['text', ({ order }) => order.title],
  Status: ({ order }) => t(`common.workOrders.statuses.${order.status}`),
  Priority: ({ order }) => t(`common.workOrders.priorities.${order.priority}`),
  Client: ['name', ({ site }) => site?.clientName],
  Site: ['name', ({ site }) => site?.name],
  Area: ['name', ({ area }) => area?.name],
  'Area code': ({ area }) => area?.code,
  Assignee: ['name', ({ order, getUserName }) => getUserName(order.assigneeId)],
  'Created by': ['name', ({ order, getUserName }) => getUserName(order.createdById)],
  Requester: ['name', ({ order }) => order.requester?.name],
  'Requester e-mail': ['name', ({ order }) => order.requester?.email],
  Created: ['time', ({ order, toLocalTime }) => toLocalTime(order.createdAt)],
  Seen: ['time', ({ order, toLocalTime }) => toLocalTime(order.seenAt)],
  Due: ['time', ({ order, toLocalTime }) => toLocalTime(order.dueAt)],
  Completed: ['time', ({ order, toLocalTime }) => toLocalTime(order.completedAt)],
  'On time': formatOnTime,
  'Escalation level': ({ order }) => order.escalationLevel,
  Description: ['text', ({ order }) => order.description],
  'Work done': [
    'text',
    ({ order }) => (isActiveStatus(order.status) ? null : order.completionNote),
  ],
  Photos: ({ order }) => order.photoIds.length,
  'Time zone': ['name', ({ timeZone }) => timeZone],
  'Inspection ID': ['text', ({ order }) => order.inspectionId],
  'Work order ID': ['text', ({ order }) => order.id],
});
