import { Alert, List, Text, Title } from '@mantine/core';
import { formatCount, type User, type UserResponsibilities } from '@tallywalk/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { requestJson } from '../../../api/client';
import { getErrorMessage } from '../../../api/errorMessages';
import { showSuccess } from '../../../components/notifications';
import { QueryContent } from '../../../components/QueryContent';
import { TextLink } from '../../../components/TextLink';
import { getWorkOrdersUrl } from '../../../filters/workOrderFilters';
import { FormDialog } from '../../../forms/FormDialog';
import { saveChanges } from '../common/staleRecords';
import { useSaveUser } from './userQueries';

const MESSAGE_BY_CODE = {
  conflict: 'This is the only admin who can sign in. Make another active user an admin first.',
};

function Responsibilities({
  userId,
  openWorkOrderCount,
  openWorkOrders,
  escalationLevels,
}: UserResponsibilities & { userId: string }) {
  if (openWorkOrderCount + escalationLevels.length === 0) {
    return <Text c="dimmed">They have no open work orders, and are in no escalation rule.</Text>;
  }
  return (
    <>
      {openWorkOrderCount > 0 && (
        <div>
          <Title order={3}>{formatCount(openWorkOrderCount, 'open work order')} to reassign</Title>
          <List spacing={4} my={4}>
            {openWorkOrders.map(({ id, title }) => (
              <List.Item key={id}>{title}</List.Item>
            ))}
          </List>
          <TextLink to={getWorkOrdersUrl({ assigneeId: userId })}>See their work orders</TextLink>
        </div>
      )}
      {escalationLevels.length > 0 && (
        <div>
          <Title order={3}>Escalations that will no longer reach them</Title>
          <List spacing={4} mt={4}>
            {escalationLevels.map(({ ruleId, ruleName, level, hasOtherActiveUser }) => (
              <List.Item key={`${ruleId}/${level}`}>
                {ruleName}, level {level}
                {!hasOtherActiveUser && ': nobody else is on it, so the admins will be told'}
              </List.Item>
            ))}
          </List>
        </div>
      )}
    </>
  );
}

interface DeactivateDialogProps {
  user: User;
  isRemoval: boolean;
  onClose: () => void;
}

export function DeactivateDialog({ user, isRemoval, onClose }: DeactivateDialogProps) {
  const saveUser = useSaveUser();
  const responsibilitiesQuery = useQuery({
    queryKey: ['responsibilities', user.id],
    queryFn: ({ signal }) =>
      requestJson<UserResponsibilities>(`/admin/users/${user.id}/responsibilities`, { signal }),
    gcTime: 0,
  });
  const deactivate = useMutation({
    mutationFn: () =>
      isRemoval
        ? saveUser(user.id, undefined, 'DELETE')
        : saveChanges(saveUser, user, { active: false }),
    onSuccess: () => {
      showSuccess(`${user.name} is ${isRemoval ? 'removed' : 'deactivated'}`);
      onClose();
    },
  });
  const actionLabel = isRemoval ? 'Remove' : 'Deactivate';

  return (
    <FormDialog
      title={`${actionLabel} ${user.name}?`}
      submitLabel={actionLabel}
      isDestructive
      isSaving={deactivate.isPending}
      onSubmit={() => deactivate.mutate()}
      onClose={onClose}
    >
      <Text>
        {isRemoval
          ? 'They leave your organisation.'
          : 'They can’t sign in until you reactivate them.'}{' '}
        Their phone sends its remaining work, then signs out. Their name stays on their records.
      </Text>
      <QueryContent query={responsibilitiesQuery}>
        {(responsibilities) => <Responsibilities userId={user.id} {...responsibilities} />}
      </QueryContent>
      {deactivate.isError && (
        <Alert color="red">{getErrorMessage(deactivate.error, MESSAGE_BY_CODE)}</Alert>
      )}
    </FormDialog>
  );
}
