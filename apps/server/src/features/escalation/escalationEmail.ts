import {
  formatTimeOverdue,
  getWorkOrderLabel,
  isActiveStatus,
  isOverdue,
  type ServiceLevel,
} from '@tallywalk/core';
import { renderEmail, type EmailBlock } from '../email/layout';
import type { EmailRenderer } from '../email/outbox';
import { loadServiceLevel } from '../setup/serviceLevels';
import {
  buildActionBlock,
  buildDetailBlocks,
  buildNoteBlock,
  buildSubject,
  loadWorkOrderView,
  type WorkOrderView,
} from '../work-orders/workOrderView';

/** A delayed message can be rendered when the order is no longer overdue. */
function findLaterChange(order: WorkOrderView['order'], nowMs: number) {
  if (isOverdue(order, nowMs)) return null;
  return isActiveStatus(order.status) ? 'rescheduled' : order.status;
}

function describeLateness(
  { order, recipient, i18n, getUserName }: WorkOrderView,
  nowMs: number,
  serviceLevel: ServiceLevel,
): string {
  const { t } = i18n;
  const duration =
    formatTimeOverdue(order, nowMs, serviceLevel, i18n) ?? t('common.time.lessThanMinute');
  const name = getUserName(order.assigneeId);
  const progress = order.status === 'open' ? 'notStarted' : 'started';
  return recipient.id === order.assigneeId
    ? t(`server.escalationEmail.toAssignee.${progress}`, { duration })
    : t(`server.escalationEmail.toOthers.${progress}`, { duration, name });
}

function buildInactiveAssigneeBlock({ order, i18n, getUserName }: WorkOrderView): EmailBlock {
  const name = getUserName(order.assigneeId);
  return { type: 'paragraph', text: i18n.t('server.escalationEmail.inactiveAssignee', { name }) };
}

export const renderEscalationEmail: EmailRenderer = async (context, delivery) => {
  const view = await loadWorkOrderView(context, delivery);
  if (typeof view === 'string') return view;
  if (!delivery.escalation) return 'obsolete';
  const { order, recipient, siteName } = view;
  const { t } = view.i18n;
  const { level, reason } = delivery.escalation;
  const [latestNote] = view.quotedEvents;
  const nowMs = context.clock.getTimeMs();
  const laterChange = findLaterChange(order, nowMs);
  const title = t('common.workOrders.escalated', { level });
  const text = laterChange
    ? t(`server.escalationEmail.outdated.${laterChange}`)
    : describeLateness(view, nowMs, await loadServiceLevel(context.db, order.orgId, order.siteId));
  return renderEmail(view.i18n, {
    to: recipient.email,
    subject: buildSubject(view, title, laterChange),
    organisationName: view.organisation.name,
    heading: getWorkOrderLabel(order),
    blocks: [
      { type: 'banner', tone: laterChange ? 'primary' : 'error', title, text },
      view.needsReassignment && buildInactiveAssigneeBlock(view),
      buildActionBlock(view),
      ...buildDetailBlocks(view),
      latestNote && buildNoteBlock(latestNote, view, 'server.escalationEmail.latestNote'),
    ],
    footer: t(`server.workOrderEmail.footers.${reason}`, { level, siteName }),
  });
};
