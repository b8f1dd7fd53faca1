import {
  describeAttemptedStatus,
  formatFullTime,
  isActiveStatus,
  PRIORITY_LABELS,
  type NotificationReason,
} from '@tallywalk/core';
import compact from 'lodash/compact.js';
import { renderEmail, type EmailBlock } from '../email/layout';
import type { EmailRenderer } from '../email/outbox';
import {
  buildActionBlock,
  buildDetailBlocks,
  buildNoteBlock,
  INACTIVE_CREATOR_RELATION,
  loadWorkOrderView,
  type WorkOrderView,
} from './workOrderView';

type Banner = Omit<Extract<EmailBlock, { type: 'banner' }>, 'type'>;

function describeReason(
  reason: NotificationReason,
  { order, quotedEvents, organisation, recipient, getUserName }: WorkOrderView,
  authorName: string,
): Banner {
  const priorityLabel = PRIORITY_LABELS[order.priority];
  const tone = order.priority === 'urgent' ? 'error' : 'primary';
  switch (reason) {
    case 'assigned':
      return {
        tone,
        title: order.priority === 'urgent' ? 'Urgent, assigned to you' : 'Assigned to you',
        text: `${authorName} has assigned this work order to you.`,
      };
    case 'unassigned':
      return {
        tone: 'primary',
        title: 'Reassigned',
        text: `${authorName} has reassigned this work order from you to ${recipient.id === order.assigneeId ? 'someone else' : getUserName(order.assigneeId)}.`,
      };
    case 'completed':
      return { tone: 'success', title: 'Completed', text: `${authorName} has completed the work.` };
    case 'completedAfterCancellation':
      return {
        tone: 'warning',
        title: 'Work done on a cancelled order',
        text: `${authorName} completed the work before learning that it was cancelled. The work order stays cancelled.`,
      };
    case 'cancelled':
      return {
        tone: 'warning',
        title: 'Cancelled',
        text: `${authorName} has cancelled this work order. No more work is needed.`,
      };
    case 'reopened':
      return {
        tone: 'warning',
        title: 'Reopened',
        text: `${authorName} has reopened this work order. It needs more work.`,
      };
    case 'priority':
      return {
        tone,
        title: `Priority now ${priorityLabel}`,
        text: `${authorName} has changed the priority to ${priorityLabel}.`,
      };
    case 'dueAt':
      return {
        tone: 'primary',
        title: 'New due time',
        text: `${authorName} has moved the due time to ${formatFullTime(order.dueAt, organisation.timeZone)}.`,
      };
    case 'note': {
      const attemptedStatus = quotedEvents.at(-1)?.attemptedStatus;
      const text = attemptedStatus
        ? `${describeAttemptedStatus(authorName, attemptedStatus)}. That has not changed its status.`
        : `${authorName} has added a note.`;
      return { tone: 'primary', title: 'New note', text };
    }
  }
}

/** A retried message can be sent after a later change has reversed what it announces. */
function describeLaterChange(
  reason: NotificationReason,
  { order, recipient, getUserName }: WorkOrderView,
): string | null {
  const isAssignee = recipient.id === order.assigneeId;
  if (['cancelled', 'completedAfterCancellation', 'note'].includes(reason)) return null;
  if (reason === 'completed') return isActiveStatus(order.status) ? 'reopened' : null;
  if (reason === 'unassigned') return isAssignee ? 'assigned to you again' : null;
  if (!isActiveStatus(order.status)) return order.status;
  return isAssignee ? null : `reassigned to ${getUserName(order.assigneeId)}`;
}

function describeRelation(
  { order, recipient }: WorkOrderView,
  reasons: NotificationReason[],
): string {
  if (recipient.id === order.assigneeId) return 'this work order is assigned to you';
  if (recipient.id === order.createdById) return 'you created this work order';
  return reasons.includes('completed') || reasons.includes('cancelled')
    ? 'this work order was escalated to you'
    : 'this work order was assigned to you';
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

  const [laterChange] = reasons.map((reason) => describeLaterChange(reason, view));
  const lines = [
    ...banners.map(({ text }) => text),
    laterChange && `It has since been ${laterChange}.`,
  ];
  const title = mainBanner.title + (laterChange ? ` (since ${laterChange})` : '');
  return renderEmail({
    to: view.recipient.email,
    subject: `${title}: ${order.title}`,
    organisationName: view.organisation.name,
    heading: order.title,
    blocks: [
      { type: 'banner', ...mainBanner, text: compact(lines).join('\n') },
      ...quotedEvents.map((event) => buildNoteBlock(event, view)),
      buildActionBlock(view),
      ...buildDetailBlocks(view),
    ],
    footer: `You get this e-mail because ${isForInactiveCreator ? INACTIVE_CREATOR_RELATION : describeRelation(view, reasons)}.`,
  });
};
