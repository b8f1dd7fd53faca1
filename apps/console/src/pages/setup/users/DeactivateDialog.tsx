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
import { useNames } from '../../../hooks/useNames';
import { saveChanges } from '../common/staleRecords';
import { ResponsibilityFields } from './ResponsibilityFields';
import { INACTIVE_SIGN_OUT_TEXT } from './SignOutDialog';
import { useSaveUser } from './userQueries';

const MESSAGE_BY_CODE = {
  conflict: 'This is the only admin who can sign in. Make another active user an admin first.',
  unknown_reference: 'The new assignee has been deactivated. Choose somebody else.',
};

const TEXT_BY_ACTION = {
  deactivate: {
    formatTitle: (name: string) => `Deactivate ${name}?`,
    introduction:
      'They can’t sign in until you reactivate them. Their name stays on their records.',
    submitLabel: 'Deactivate',
    formatSuccess: (name: string) => `${name} is deactivated`,
  },
  remove: {
    formatTitle: (name: string) => `Remove ${name}?`,
    introduction: 'They leave your organisation. Their name stays on their records.',
    submitLabel: 'Remove',
    formatSuccess: (name: string) => `${name} is removed`,
  },
  // For a user who is already inactive.
  handOver: {
    formatTitle: (name: string) => `Hand over from ${name}`,
    introduction: 'They can no longer sign in.',
    submitLabel: 'Hand over',
    formatSuccess: (name: string) => `The handover from ${name} is saved`,
  },
};

interface DeactivateDialogProps {
  user: User;
  action: keyof typeof TEXT_BY_ACTION;
  onClose: () => void;
}

export function DeactivateDialog({ user, action, onClose }: DeactivateDialogProps) {
  const queryClient = useQueryClient();
  const saveUser = useSaveUser();
  const refreshSetupData = useRefreshSetupData();
  const userName = useNames().getUserName(user.id);
  const text = TEXT_BY_ACTION[action];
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
      showSuccess(text.formatSuccess(userName));
      void queryClient.invalidateQueries({ queryKey: ['workOrders'] });
      onClose();
    },
    onSettled: () => void refreshSetupData(),
  });

  return (
    <FormDialog
      title={text.formatTitle(userName)}
      submitLabel={text.submitLabel}
      isDestructive={action !== 'handOver'}
      isSaving={deactivate.isPending}
      isDirty={Object.values(query).some(Boolean)}
      onSubmit={() => deactivate.mutate()}
      onClose={onClose}
    >
      <Text>{text.introduction}</Text>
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
        label="Sign out everywhere"
        description={INACTIVE_SIGN_OUT_TEXT}
        checked={query.signsOut}
        onChange={(event) => updateQuery({ signsOut: event.currentTarget.checked })}
      />
      {deactivate.isError && (
        <Alert color="red">{getErrorMessage(deactivate.error, MESSAGE_BY_CODE)}</Alert>
      )}
    </FormDialog>
  );
}
