import { Alert, Checkbox, Divider, Text } from '@mantine/core';
import { useSetState } from '@mantine/hooks';
import type { DeactivationQuery, User, UserResponsibilities } from '@tallywalk/core';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useRefreshSetupData } from '../../../api/bootstrap';
import { requestJson } from '../../../api/client';
import { getErrorMessage } from '../../../api/errorMessages';
import { showSuccess } from '../../../components/notifications';
import { QueryContent } from '../../../components/QueryContent';
import { FormDialog } from '../../../forms/FormDialog';
import { useI18n } from '../../../hooks/useI18n';
import { useNames } from '../../../hooks/useNames';
import { saveChanges } from '../common/staleRecords';
import { ResponsibilityFields } from './ResponsibilityFields';
import { useSaveUser } from './userQueries';

interface DeactivateDialogProps {
  user: User;
  /** `handOver` is for a user who is already inactive. */
  action: 'deactivate' | 'remove' | 'handOver';
  onClose: () => void;
}

export function DeactivateDialog({ user, action, onClose }: DeactivateDialogProps) {
  const { t } = useI18n();
  const queryClient = useQueryClient();
  const saveUser = useSaveUser();
  const refreshSetupData = useRefreshSetupData();
  const name = useNames().getUserName(user.id);
  const [query, updateQuery] = useSetState<DeactivationQuery>({
    keepsScoreEmails: false,
    signsOut: false,
  });
  const responsibilitiesQuery = useQuery({
    queryKey: ['responsibilities', user.id],
    queryFn: ({ signal }) =>
      requestJson<UserResponsibilities>(`/admin/users/${user.id}/responsibilities`, { signal }),
    gcTime: 0,
  });
  const deactivate = useMutation({
    mutationFn: () =>
      action === 'remove'
        ? saveUser(user.id, undefined, { method: 'DELETE', query })
        : saveChanges((id, body) => saveUser(id, body, { query }), user, { active: false }),
    onSuccess: () => {
      showSuccess(t(`console.deactivation.${action}.success`, { name }));
      void queryClient.invalidateQueries({ queryKey: ['workOrders'] });
      onClose();
    },
    onSettled: () => void refreshSetupData(),
  });

  return (
    <FormDialog
      title={t(`console.deactivation.${action}.title`, { name })}
      submitLabel={t(`console.deactivation.${action}.label`)}
      isDestructive={action !== 'handOver'}
      isSaving={deactivate.isPending}
      isDirty={Object.values(query).some(Boolean)}
      onSubmit={() => deactivate.mutate()}
      onClose={onClose}
    >
      <Text>{t(`console.deactivation.${action}.introduction`)}</Text>
      <QueryContent query={responsibilitiesQuery}>
        {(responsibilities) => (
          <ResponsibilityFields
            userId={user.id}
            responsibilities={responsibilities}
            values={query}
            onChange={updateQuery}
          />
        )}
      </QueryContent>
      <Divider />
      <Checkbox
        label={t('console.users.signOut.label')}
        description={t('console.users.signOut.inactiveText')}
        checked={query.signsOut}
        onChange={(event) => updateQuery({ signsOut: event.currentTarget.checked })}
      />
      {deactivate.isError && (
        <Alert color="red">
          {getErrorMessage(t, deactivate.error, {
            conflict: t('console.deactivation.onlyAdmin'),
            unknown_reference: t('console.deactivation.inactiveAssignee'),
          })}
        </Alert>
      )}
    </FormDialog>
  );
}
