import { Alert } from '@mantine/core';
import { mdiClockAlertOutline, mdiClockOutline } from '@mdi/js';
import {
  describeLateness,
  describeNextEscalation,
  getServiceLevel,
  isActiveStatus,
  isLateCompletion,
  type WorkOrder,
} from '@tallywalk/core';
import { useSetupData } from '../../api/bootstrap';
import { Icon } from '../../components/Icon';
import { useI18n } from '../../hooks/useI18n';
import { useNames } from '../../hooks/useNames';
import { useNowMs } from '../../hooks/useNowMs';

/** States how late an order is, how far it has escalated, and what happens next. */
export function EscalationNotice({ order }: { order: WorkOrder }) {
  const i18n = useI18n();
  const { t, formatInlineRelativeTime } = i18n;
  const setupData = useSetupData();
  const { getUserName } = useNames();
  const nowMs = useNowMs();
  const serviceLevel = getServiceLevel(setupData, order.siteId);
  const overdueText = describeLateness(order, nowMs, serviceLevel, i18n);
  if (isLateCompletion(order) && overdueText) {
    return (
      <Alert
        role="status"
        color="orange"
        icon={<Icon path={mdiClockAlertOutline} />}
        title={overdueText}
      />
    );
  }
  if (!isActiveStatus(order.status)) return null;

  const formatTime = (time: string) => formatInlineRelativeTime(time, nowMs);
  const dueText = overdueText ?? t('common.workOrders.dueTime', { time: formatTime(order.dueAt) });
  const level = order.escalationLevel;
  const nextText = describeNextEscalation(order, serviceLevel, {
    t,
    users: setupData.users,
    nowMs,
    getUserName,
    formatTime,
  });
  const finalText =
    serviceLevel.levels.length > 0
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
