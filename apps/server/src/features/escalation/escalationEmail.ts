import { formatDuration, isActiveStatus, isOverdue, type EscalationReason } from '@tallywalk/core';
import { renderEmail, type EmailBlock } from '../email/layout';
import type { EmailRenderer } from '../email/outbox';
import {
  buildActionBlock,
  buildDetailBlocks,
  buildInactiveAssigneeBlock,
  buildNoteBlock,
  INACTIVE_CREATOR_RELATION,
  loadWorkOrderView,
  type WorkOrderView,
} from '../work-orders/workOrderView';

function describeReason(reason: EscalationReason, level: number, siteName: string): string {
  return {
    level: `you are on level ${level} of the escalation rule for ${siteName}`,
    admin: `you are an admin, and level ${level} of the escalation rule for ${siteName} has no active user`,
    assignee: 'this work order is assigned to you',
    creator: 'you created this work order',
    inactive_creator: INACTIVE_CREATOR_RELATION,
  }[reason];
}

/** A delayed message can be rendered when the order is no longer overdue. */
function describeLaterChange(order: WorkOrderView['order'], nowMs: number): string | null {
  if (isOverdue(order, nowMs)) return null;
  return isActiveStatus(order.status) ? 'given a new due time' : order.status;
}

function buildBanner(view: WorkOrderView, level: number, nowMs: number): EmailBlock {
  const { order, recipient } = view;
  const title = `Escalated to level ${level}`;
  const laterChange = describeLaterChange(order, nowMs);
  if (laterChange) {
    const text = `This work order was overdue, and has since been ${laterChange}.`;
    return { type: 'banner', tone: 'primary', title, text };
  }
  const lateness = formatDuration(nowMs - Date.parse(order.dueAt));
  const subject =
    recipient.id === order.assigneeId ? 'You have' : `${view.getUserName(order.assigneeId)} has`;
  const progress = order.status === 'open' ? 'not started it' : 'started it, but not completed it';
  const text = `This work order is ${lateness} overdue. ${subject} ${progress}.`;
  return { type: 'banner', tone: 'error', title, text };
}

export const renderEscalationEmail: EmailRenderer = async (context, delivery) => {
  const view = await loadWorkOrderView(context, delivery);
  if (typeof view === 'string') return view;
  if (!delivery.escalation) return 'obsolete';
  const { order, recipient } = view;
  const { level, reason } = delivery.escalation;
  const [latestNote] = view.quotedEvents;
  const nowMs = context.clock.getTimeMs();
  const laterChange = describeLaterChange(order, nowMs);
  return renderEmail({
    to: recipient.email,
    subject: `Escalated to level ${level}${laterChange ? ` (since ${laterChange})` : ''}: ${order.title}`,
    organisationName: view.organisation.name,
    heading: order.title,
    blocks: [
      buildBanner(view, level, nowMs),
      buildInactiveAssigneeBlock(view),
      buildActionBlock(view),
      ...buildDetailBlocks(view),
      latestNote && buildNoteBlock(latestNote, view, 'Latest note'),
    ],
    footer: `You get this e-mail because ${describeReason(reason, level, view.siteName)}.`,
  });
};
