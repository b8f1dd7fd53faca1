import { Text } from '@mantine/core';
import { getPublicUserLabels, type Invitation, type User } from '@tallywalk/core';
import { useQuery } from '@tanstack/react-query';
import compact from 'lodash/compact.js';
import { useCallback, useState } from 'react';
import { useSetupData } from '../../../api/bootstrap';
import { useCurrentUser } from '../../../api/session';
import { CellDetail, type Column } from '../../../components/DataTable';
import { PageHeader } from '../../../components/PageHeader';
import { QueryContent } from '../../../components/QueryContent';
import { SectionCard } from '../../../components/SectionCard';
import { StatusChip, type Tone } from '../../../components/StatusChip';
import { useI18n } from '../../../hooks/useI18n';
import { AddButton } from '../common/AddButton';
import { createStackingColumns } from '../common/createStackingColumns';
import { ImportLink } from '../common/ImportLink';
import { NextStepNotice } from '../common/NextStepNotice';
import { SearchableTable } from '../common/SearchableTable';
import { DeactivateDialog } from './DeactivateDialog';
import { SignOutDialog } from './SignOutDialog';
import { usePhoneColumn } from './usePhoneColumn';
import { UserDialog } from './UserDialog';
import { type UserAction, UserMenu } from './UserMenu';
import { invitationsQuery } from './userQueries';
import { UserSites } from './UserSites';

const TONE_BY_INVITATION_STATUS: Record<Invitation['status'], Tone> = {
  pending: 'info',
  sent: 'info',
  failed: 'error',
  expired: 'warning',
};

type OpenDialog = { action: 'add' } | { action: UserAction; user: User };

export function UsersPage() {
  const { t } = useI18n();
  const { users, siteById } = useSetupData();
  const currentUser = useCurrentUser();
  const invitations = useQuery(invitationsQuery);
  const phoneColumn = usePhoneColumn();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const closeDialog = () => setDialog(null);
  // Each row shows the address too, so an admin can look up a label from a PDF or an export.
  const publicLabelById = getPublicUserLabels(t, users);
  const getSearchText = useCallback(
    ({ name, email, username, role, siteIds }: User) => {
      const siteNames = siteIds.map((siteId) => siteById.get(siteId)?.name);
      return [name, email, username, t(`common.roles.${role}`), ...siteNames].join(' ');
    },
    [t, siteById],
  );

  function renderStatus(user: User) {
    if (!user.active)
      return (
        <StatusChip>
          {user.orgId
            ? t('console.users.statuses.deactivated')
            : t('console.users.statuses.removed')}
        </StatusChip>
      );
    const invitation = invitations.data?.get(user.id);
    if (!invitation)
      return <StatusChip tone="success">{t('console.users.statuses.active')}</StatusChip>;
    if (invitation.willRetry)
      return <StatusChip tone="warning">{t('console.users.invitation.retrying')}</StatusChip>;
    return (
      <StatusChip tone={TONE_BY_INVITATION_STATUS[invitation.status]}>
        {t(`console.users.invitation.${invitation.status}`)}
      </StatusChip>
    );
  }

  const columns: Column<User>[] = [
    ...createStackingColumns<User>([
      {
        header: t('console.fields.name'),
        renderCell: (user) => (
          <>
            <Text fw={600}>
              {publicLabelById.get(user.id)}
              {user.id === currentUser.id && ` ${t('console.users.ownAccount')}`}
            </Text>
            <CellDetail>{compact([user.email, user.username]).join(' · ')}</CellDetail>
          </>
        ),
      },
      { header: t('console.users.role'), renderCell: (user) => t(`common.roles.${user.role}`) },
      { header: t('console.siteAccess.sites'), renderCell: (user) => <UserSites user={user} /> },
      { header: t('console.fields.status'), renderCell: renderStatus },
      ...phoneColumn,
    ]),
    {
      header: t('console.fields.actions'),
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
        title={t('console.navigation.users')}
        subtitle={t('console.users.subtitle')}
        actions={
          <>
            <ImportLink to="/users/import" />
            <AddButton onClick={() => setDialog({ action: 'add' })}>
              {t('console.users.add')}
            </AddButton>
          </>
        }
      />
      <NextStepNotice />
      <SectionCard>
        <QueryContent query={invitations}>
          {() => (
            <SearchableTable
              label={t('console.navigation.users')}
              searchLabel={t('console.users.search')}
              columns={columns}
              rows={users}
              getSearchText={getSearchText}
              isHidden={(user) => user.orgId === null}
              hiddenKind="removed"
            />
          )}
        </QueryContent>
        {users.length === 1 && (
          <Text c="dimmed" ta="center" py="lg">
            {t('console.users.onlyUser')}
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
