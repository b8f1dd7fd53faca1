import { Alert } from '@mantine/core';
import { mdiClockAlertOutline, mdiClockOutline } from '@mdi/js';
import {
  describeNextEscalation,
  describeOverdue,
  formatInlineRelativeTime,
  isActiveStatus,
  type WorkOrder,
} from '@tallywalk/core';
import { useSetupData } from '../../api/bootstrap';
import { Icon } from '../../components/Icon';
import { useNames } from '../../hooks/useNames';
import { useNowMs } from '../../hooks/useNowMs';

/** States how late an active order is, how far it has escalated, and what happens next. */
export function EscalationNotice({ order }: { order: WorkOrder }) {
  const { organisation, users, siteById, escalationRuleById } = useSetupData();
  const { getUserName } = useNames();
  const nowMs = useNowMs();
  if (!isActiveStatus(order.status)) return null;

  const formatTime = (time: string) => formatInlineRelativeTime(time, nowMs, organisation.timeZone);
  const rule = escalationRuleById.get(siteById.get(order.siteId)?.escalationRuleId ?? '');
  const overdueText = describeOverdue(order, nowMs);
  const dueText = overdueText ?? `Due ${formatTime(order.dueAt)}`;
  const levelText =
    order.escalationLevel > 0 ? `, escalated to level ${order.escalationLevel}` : '';
  const finalText = rule?.levels.length
    ? 'This is the last level, so nobody else will be told'
    : 'This site has no escalation rule, so nobody is told when work is late';

  return (
    <Alert
      role="status"
      color={overdueText ? 'orange' : 'blue'}
      icon={<Icon path={overdueText ? mdiClockAlertOutline : mdiClockOutline} />}
      title={dueText + levelText}
    >
      {describeNextEscalation(order, rule, { users, nowMs, getUserName, formatTime }) ?? finalText}.
    </Alert>
  );
}
