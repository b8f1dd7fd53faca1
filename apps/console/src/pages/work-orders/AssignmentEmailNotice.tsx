import { Alert } from '@mantine/core';
import { mdiEmailAlertOutline } from '@mdi/js';
import { describeAssignmentEmailFailure, hasPermission, type WorkOrder } from '@tallywalk/core';
import { useSetupData } from '../../api/bootstrap';
import { useCurrentUser } from '../../api/session';
import { Icon } from '../../components/Icon';
import { TextLink } from '../../components/TextLink';
import { useI18n } from '../../hooks/useI18n';
import { useNames } from '../../hooks/useNames';

const COLOUR_BY_STATE = { noAddress: 'blue', retrying: 'orange', failed: 'red' };

export function AssignmentEmailNotice({ order }: { order: WorkOrder }) {
  const { t } = useI18n();
  const user = useCurrentUser();
  const assignee = useSetupData().userById.get(order.assigneeId);
  const { getUserName } = useNames();
  const failure = describeAssignmentEmailFailure(order, { t, getUserName }, assignee);
  if (!failure) return null;
  const { state } = failure;
  if (state === 'noAddress' && user.id === order.assigneeId) return null;
  const colour = COLOUR_BY_STATE[state];
  return (
    <Alert color={colour} icon={<Icon path={mdiEmailAlertOutline} />} title={failure.title}>
      {failure.message}{' '}
      {state !== 'noAddress' && hasPermission(user.role, 'manageSetup') && (
        <TextLink
          to={state === 'retrying' ? '/emails' : '/emails?status=failed'}
          c={colour}
          underline="always"
        >
          {t('console.workOrders.openEmailLog')}
        </TextLink>
      )}
    </Alert>
  );
}
