import { Alert } from '@mantine/core';
import { mdiEmailAlertOutline } from '@mdi/js';
import { describeAssignmentEmailFailure, hasPermission, type WorkOrder } from '@tallywalk/core';
import { useCurrentUser } from '../../api/session';
import { Icon } from '../../components/Icon';
import { TextLink } from '../../components/TextLink';
import { useI18n } from '../../hooks/useI18n';
import { useNames } from '../../hooks/useNames';

export function AssignmentEmailNotice({ order }: { order: WorkOrder }) {
  const { t } = useI18n();
  const isAdmin = hasPermission(useCurrentUser().role, 'manageSetup');
  const { getUserName } = useNames();
  const failure = describeAssignmentEmailFailure(order, { t, getUserName });
  if (!failure) return null;
  const colour = failure.willRetry ? 'orange' : 'red';
  return (
    <Alert color={colour} icon={<Icon path={mdiEmailAlertOutline} />} title={failure.title}>
      {failure.message}{' '}
      {isAdmin && (
        <TextLink
          to={failure.willRetry ? '/emails' : '/emails?status=failed'}
          c={colour}
          underline="always"
        >
          {t('console.workOrders.openEmailLog')}
        </TextLink>
      )}
    </Alert>
  );
}
