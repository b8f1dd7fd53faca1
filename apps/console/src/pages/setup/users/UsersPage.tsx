import { Text } from '@mantine/core';
import { getPublicUserLabels, type Invitation, ROLE_LABELS, type User } from '@tallywalk/core';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useSetupData } from '../../../api/bootstrap';
import { useCurrentUser } from '../../../api/session';
import { CellDetail, type Column } from '../../../components/DataTable';
import { PageHeader } from '../../../components/PageHeader';
import { QueryContent } from '../../../components/QueryContent';
import { SectionCard } from '../../../components/SectionCard';
import { StatusChip } from '../../../components/StatusChip';
import { AddButton } from '../common/AddButton';
import { createStackingColumns } from '../common/createStackingColumns';
import { NextStepNotice } from '../common/NextStepNotice';
import { SearchableTable } from '../common/SearchableTable';
import { DeactivateDialog } from './DeactivateDialog';
import { SignOutDialog } from './SignOutDialog';
import { UserDialog } from './UserDialog';
import { type UserAction, UserMenu } from './UserMenu';
import { invitationsQuery } from './userQueries';

const CHIP_BY_INVITATION_STATUS: Record<Invitation['status'], ReactNode> = {
  pending: <StatusChip tone="info">Sending invite</StatusChip>,
  sent: <StatusChip tone="info">Invited</StatusChip>,
  failed: <StatusChip tone="error">Invite failed</StatusChip>,
  expired: <StatusChip tone="warning">Invite expired</StatusChip>,
};

const getSearchText = (user: User) => `${user.name} ${user.email} ${ROLE_LABELS[user.role]}`;

type OpenDialog = { action: 'add' } | { action: UserAction; user: User };

export function UsersPage() {
  const { users } = useSetupData();
  const currentUser = useCurrentUser();
  const invitations = useQuery(invitationsQuery);
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const closeDialog = () => setDialog(null);
  // Each row shows the address too, so an admin can look up a label from a PDF or an export.
  const publicLabelById = getPublicUserLabels(users);

  function renderStatus(user: User) {
    if (!user.active) return <StatusChip>{user.orgId ? 'Deactivated' : 'Removed'}</StatusChip>;
    const invitation = invitations.data?.get(user.id);
    if (!invitation) return <StatusChip tone="success">Active</StatusChip>;
    if (invitation.willRetry) return <StatusChip tone="warning">Will retry invite</StatusChip>;
    return CHIP_BY_INVITATION_STATUS[invitation.status];
  }

  const columns: Column<User>[] = [
    ...createStackingColumns<User>([
      {
        header: 'Name',
        renderCell: (user) => (
          <>
            <Text fw={600}>
              {publicLabelById.get(user.id)}
              {user.id === currentUser.id && ' (you)'}
            </Text>
            <CellDetail>{user.email}</CellDetail>
          </>
        ),
      },
      { header: 'Role', renderCell: (user) => ROLE_LABELS[user.role] },
      { header: 'Status', renderCell: renderStatus },
    ]),
    {
      header: 'Actions',
      isHeaderHidden: true,
      width: 52,
      renderCell: (user) => (
        <UserMenu
          user={user}
          isInvited={invitations.data?.has(user.id) === true}
          onSelect={(action) => setDialog({ action, user })}
        />
      ),
    },
  ];

  return (
    <>
      <PageHeader
        title="Users"
        subtitle="Who can sign in, and what they may do"
        actions={<AddButton onClick={() => setDialog({ action: 'add' })}>Add user</AddButton>}
      />
      <NextStepNotice />
      <SectionCard>
        <QueryContent query={invitations}>
          {() => (
            <SearchableTable
              label="Users"
              columns={columns}
              rows={users}
              getSearchText={getSearchText}
              isHidden={(user) => user.orgId === null}
              hiddenLabel="removed"
            />
          )}
        </QueryContent>
        {users.length === 1 && (
          <Text c="dimmed" ta="center" py="lg">
            It’s only you so far. Add your inspectors, and the people who fix what they find.
          </Text>
        )}
      </SectionCard>
      {dialog?.action === 'add' && <UserDialog onClose={closeDialog} />}
      {dialog?.action === 'edit' && (
        <UserDialog
          user={dialog.user}
          isInvited={invitations.data?.has(dialog.user.id)}
          onClose={closeDialog}
        />
      )}
      {dialog?.action === 'signOut' && <SignOutDialog user={dialog.user} onClose={closeDialog} />}
      {(dialog?.action === 'deactivate' ||
        dialog?.action === 'remove' ||
        dialog?.action === 'handOver') && (
        <DeactivateDialog user={dialog.user} action={dialog.action} onClose={closeDialog} />
      )}
    </>
  );
}
