import { Menu } from '@mantine/core';
import type { User } from '@tallywalk/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { requestJson } from '../../../api/client';
import { showError, showSuccess } from '../../../components/notifications';
import { useI18n } from '../../../hooks/useI18n';
import { useNames } from '../../../hooks/useNames';
import { RowMenu } from '../common/RowMenu';
import { saveChanges } from '../common/staleRecords';
import { invitationsQuery, useSaveUser } from './userQueries';

/** The actions that open a dialog. */
export type UserAction = 'edit' | 'signOut' | 'deactivate' | 'remove' | 'handOver';

interface UserMenuProps {
  user: User;
  isInvited: boolean;
  onSelect: (action: UserAction) => void;
}

export function UserMenu({ user, isInvited, onSelect }: UserMenuProps) {
  const { t } = useI18n();
  const queryClient = useQueryClient();
  const saveUser = useSaveUser();
  const name = useNames().getUserName(user.id);
  const reactivate = useMutation({
    mutationFn: () => saveChanges(saveUser, user, { active: true }),
    onSuccess: () => showSuccess(t('console.users.reactivated', { name })),
    onError: (error) => showError(error),
  });
  const resendInvitation = useMutation({
    mutationFn: () => requestJson(`/admin/users/${user.id}/invitation`, { method: 'POST' }),
    onSuccess: () => showSuccess(t('console.users.invitationSent', { email: user.email })),
    onError: (error) =>
      showError(error, { conflict: t('console.users.invitationNotNeeded', { name }) }),
    onSettled: () => queryClient.invalidateQueries(invitationsQuery),
  });

  return (
    <RowMenu rowName={name}>
      <Menu.Item onClick={() => onSelect('edit')}>{t('console.actions.edit')}</Menu.Item>
      {isInvited ? (
        <Menu.Item onClick={() => resendInvitation.mutate()}>
          {t('console.users.resendInvitation')}
        </Menu.Item>
      ) : (
        <Menu.Item onClick={() => onSelect('signOut')}>
          {t('console.users.signOut.label')}
        </Menu.Item>
      )}
      {user.active ? (
        <Menu.Item onClick={() => onSelect('deactivate')}>
          {t('console.deactivation.deactivate.label')}
        </Menu.Item>
      ) : (
        <>
          <Menu.Item onClick={() => onSelect('handOver')}>
            {t('console.deactivation.handOver.label')}
          </Menu.Item>
          <Menu.Item onClick={() => reactivate.mutate()}>{t('console.users.reactivate')}</Menu.Item>
        </>
      )}
      {user.orgId !== null && (
        <Menu.Item color="red" onClick={() => onSelect('remove')}>
          {t('console.deactivation.remove.label')}
        </Menu.Item>
      )}
    </RowMenu>
  );
}
