import { formatFullTime, PRIORITY_LABELS, type NotificationReason } from '@tallywalk/core';
import { renderEmail, type EmailBlock } from '../email/layout';
import type { EmailRenderer } from '../email/outbox';
import {
  buildActionBlock,
  buildDetailBlocks,
  buildNoteBlock,
  loadWorkOrderView,
  type WorkOrderView,
} from './workOrderView';

type Banner = Omit<Extract<EmailBlock, { type: 'banner' }>, 'type'>;

function describeReason(
  reason: NotificationReason,
  { order, organisation, getUserName }: WorkOrderView,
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
        text: `${authorName} has reassigned this work order from you to ${getUserName(order.assigneeId)}.`,
      };
    case 'completed':
      return { tone: 'success', title: 'Completed', text: `${authorName} has completed the work.` };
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
    case 'note':
      return { tone: 'primary', title: 'New note', text: `${authorName} has added a note.` };
  }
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
  if (!view || !delivery.notification) return null;
  const { order } = view;
  const { authorId, reasons, eventIds } = delivery.notification;
  const banners = reasons.map((reason) => describeReason(reason, view, view.getUserName(authorId)));
  const [mainBanner] = banners;
  if (!mainBanner) return null;

  const addedEventIds = new Set(eventIds);
  return renderEmail({
    subject: `${mainBanner.title}: ${order.title}`,
    organisationName: view.organisation.name,
    heading: order.title,
    blocks: [
      { type: 'banner', ...mainBanner, text: banners.map(({ text }) => text).join('\n') },
      ...order.events
        .filter((event) => addedEventIds.has(event.id))
        .map((event) => buildNoteBlock(event, view)),
      buildActionBlock(view),
      ...buildDetailBlocks(view),
    ],
    footer: `You get this e-mail because ${describeRelation(view, reasons)}.`,
  });
};
