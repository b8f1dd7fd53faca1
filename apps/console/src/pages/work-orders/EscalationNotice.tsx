import { Alert } from '@mantine/core';
import { mdiClockAlertOutline, mdiClockOutline } from '@mdi/js';
import {
  describeNextEscalation,
  describeOverdue,
  isActiveStatus,
  type WorkOrder,
} from '@tallywalk/core';
import { useSetupData } from '../../api/bootstrap';
import { Icon } from '../../components/Icon';
import { useI18n } from '../../hooks/useI18n';
import { useNames } from '../../hooks/useNames';
import { useNowMs } from '../../hooks/useNowMs';

/** States how late an active order is, how far it has escalated, and what happens next. */
export function EscalationNotice({ order }: { order: WorkOrder }) {
  const i18n = useI18n();
  const { t, formatInlineRelativeTime } = i18n;
  const { users, siteById, escalationRuleById } = useSetupData();
  const { getUserName } = useNames();
  const nowMs = useNowMs();
  if (!isActiveStatus(order.status)) return null;

  const formatTime = (time: string) => formatInlineRelativeTime(time, nowMs);
  const rule = escalationRuleById.get(siteById.get(order.siteId)?.escalationRuleId ?? '');
  const overdueText = describeOverdue(order, nowMs, i18n);
  const dueText = overdueText ?? t('common.workOrders.dueTime', { time: formatTime(order.dueAt) });
  const level = order.escalationLevel;
  const nextText = describeNextEscalation(order, rule, {
    t,
    users,
    nowMs,
    getUserName,
    formatTime,
  });
  const finalText = rule?.levels.length
    ? t('console.workOrders.escalation.lastLevel')
    : t('console.workOrders.escalation.noRule');

  return (
    <Alert
      role="status"
      color={overdueText ? 'orange' : 'blue'}
      icon={<Icon path={overdueText ? mdiClockAlertOutline : mdiClockOutline} />}
      title={level > 0 ? t('console.workOrders.escalation.title', { dueText, level }) : dueText}
    >
      {nextText ?? finalText}.
    </Alert>
  );
}
