import {
  actsAsCreator,
  formatInlineStatus,
  getWorkOrderLabel,
  isActiveStatus,
  isRequest,
  REQUEST_AUTHOR_ID,
  type NotificationReason,
} from '@tallywalk/core';
import compact from 'lodash/compact.js';
import { renderEmail, type EmailBlock } from '../email/layout';
import type { EmailRenderer } from '../email/outbox';
import {
  buildActionBlock,
  buildDetailBlocks,
  buildNoteBlock,
  buildSubject,
  loadWorkOrderView,
  type WorkOrderView,
} from './workOrderView';

type Banner = Omit<Extract<EmailBlock, { type: 'banner' }>, 'type'>;

const TONE_BY_REASON: Partial<Record<NotificationReason, Banner['tone']>> = {
  completed: 'success',
  completedAfterCancellation: 'warning',
  cancelled: 'warning',
  reopened: 'warning',
};

function describeReason(
  reason: NotificationReason,
  { order, quotedEvents, recipient, i18n, getUserName }: WorkOrderView,
  authorName: string,
): Banner {
  const { t, formatFullTime } = i18n;
  const params = {
    authorName,
    assigneeName:
      recipient.id === order.assigneeId
        ? t('server.workOrderEmail.otherUser')
        : getUserName(order.assigneeId),
    priority: t(`common.workOrders.priorities.${order.priority}`),
    dueTime: formatFullTime(order.dueAt),
  };
  const banner = {
    tone: TONE_BY_REASON[reason] ?? 'primary',
    title: t(`server.workOrderEmail.reasons.${reason}.title`, params),
    text: t(`server.workOrderEmail.reasons.${reason}.text`, params),
  };
  const isUrgent = order.priority === 'urgent';
  if (isUrgent && reason === 'priority') return { ...banner, tone: 'error' };
  if (isUrgent && reason === 'assigned') {
    return { ...banner, tone: 'error', title: t('server.workOrderEmail.urgentAssignment') };
  }
  const attemptedStatus = reason === 'note' && quotedEvents.at(-1)?.attemptedStatus;
  if (!attemptedStatus) return banner;
  const status = formatInlineStatus(attemptedStatus, t);
  return { ...banner, text: t('server.workOrderEmail.attemptedStatus', { authorName, status }) };
}

/** A retried message can be sent after a later change has reversed what it announces. */
function findLaterChange(reason: NotificationReason, { order, recipient }: WorkOrderView) {
  const isAssignee = recipient.id === order.assigneeId;
  if (['cancelled', 'completedAfterCancellation', 'note'].includes(reason)) return null;
  if (reason === 'completed') return isActiveStatus(order.status) ? 'reopened' : null;
  if (reason === 'unassigned') return isAssignee ? 'assignedAgain' : null;
  if (!isActiveStatus(order.status)) return order.status;
  return isAssignee ? null : 'reassigned';
}

function getRelation({ order, recipient }: WorkOrderView, reasons: NotificationReason[]) {
  if (recipient.id === order.assigneeId) return 'assignee';
  if (actsAsCreator(recipient, order)) return isRequest(order) ? 'request' : 'creator';
  return reasons.includes('completed') || reasons.includes('cancelled')
    ? 'escalated'
    : 'formerAssignee';
}

export const renderNotificationEmail: EmailRenderer = async (context, delivery) => {
  const view = await loadWorkOrderView(context, delivery);
  if (typeof view === 'string') return view;
  if (!delivery.notification) return 'obsolete';
  const { order, quotedEvents } = view;
  const { authorId, reasons, isForInactiveCreator } = delivery.notification;
  const banners = reasons.map((reason) => describeReason(reason, view, view.getUserName(authorId)));
  const [mainBanner] = banners;
  if (!mainBanner) return 'obsolete';

  const { t } = view.i18n;
  const [laterChange = null] = reasons.map((reason) => findLaterChange(reason, view));
  const assigneeName = view.getUserName(order.assigneeId);
  const lines = [
    ...banners.map(({ text }) =>
      authorId === REQUEST_AUTHOR_ID ? t('server.requestEmail.assigned') : text,
    ),
    laterChange && t(`server.workOrderEmail.outdated.${laterChange}`, { assigneeName }),
  ];
  const relation = isForInactiveCreator ? 'inactive_creator' : getRelation(view, reasons);
  return renderEmail(view.i18n, {
    to: view.recipient.email,
    subject: buildSubject(view, mainBanner.title, laterChange),
    organisationName: view.organisation.name,
    heading: getWorkOrderLabel(order),
    blocks: [
      { type: 'banner', ...mainBanner, text: compact(lines).join('\n') },
      ...quotedEvents.map((event) => buildNoteBlock(event, view, 'common.workOrderHistory.note')),
      buildActionBlock(view),
      ...buildDetailBlocks(view),
    ],
    footer: t(`server.workOrderEmail.footers.${relation}`),
  });
};
