import { Menu } from '@mantine/core';
import type { User } from '@tallywalk/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { requestJson } from '../../../api/client';
import { showError, showSuccess } from '../../../components/notifications';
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
  const queryClient = useQueryClient();
  const saveUser = useSaveUser();
  const reactivate = useMutation({
    mutationFn: () => saveChanges(saveUser, user, { active: true }),
    onSuccess: () => showSuccess(`${user.name} is active again`),
    onError: (error) => showError(error),
  });
  const resendInvitation = useMutation({
    mutationFn: () => requestJson(`/admin/users/${user.id}/invitation`, { method: 'POST' }),
    onSuccess: () => showSuccess(`An invitation is on its way to ${user.email}`),
    onError: (error) =>
      showError(error, { conflict: `${user.name} no longer needs an invitation.` }),
    onSettled: () => queryClient.invalidateQueries(invitationsQuery),
  });

  return (
    <RowMenu rowName={user.name}>
      <Menu.Item onClick={() => onSelect('edit')}>Edit</Menu.Item>
      {isInvited ? (
        <Menu.Item onClick={() => resendInvitation.mutate()}>Send the invitation again</Menu.Item>
      ) : (
        <Menu.Item onClick={() => onSelect('signOut')}>Sign out everywhere</Menu.Item>
      )}
      {user.active ? (
        <Menu.Item onClick={() => onSelect('deactivate')}>Deactivate</Menu.Item>
      ) : (
        <>
          <Menu.Item onClick={() => onSelect('handOver')}>Hand over</Menu.Item>
          <Menu.Item onClick={() => reactivate.mutate()}>Reactivate</Menu.Item>
        </>
      )}
      {user.orgId !== null && (
        <Menu.Item color="red" onClick={() => onSelect('remove')}>
          Remove
        </Menu.Item>
      )}
    </RowMenu>
  );
}
