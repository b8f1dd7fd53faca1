import { Menu, Text } from '@mantine/core';
import { getSignInName, type Site, type User } from '@tallywalk/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import without from 'lodash/without.js';
import { useState } from 'react';
import { useSetupData } from '../../../api/bootstrap';
import { CellDetail, type Column } from '../../../components/DataTable';
import { showError, showSuccess } from '../../../components/notifications';
import { PagedTable } from '../../../components/PagedTable';
import { SectionCard } from '../../../components/SectionCard';
import { useI18n } from '../../../hooks/useI18n';
import { useNames } from '../../../hooks/useNames';
import { AddButton } from '../common/AddButton';
import { formatNameSample } from '../common/formatNameSample';
import { RowMenu } from '../common/RowMenu';
import { saveChanges } from '../common/staleRecords';
import { UserDialog } from '../users/UserDialog';
import { invitationsQuery, useSaveUser } from '../users/userQueries';
import { AddPeopleDialog } from './AddPeopleDialog';

const PAGE_SIZE = 8;
const LISTED_NAME_COUNT = 10;

type OpenDialog = { action: 'add' } | { action: 'edit'; user: User };

export function PeopleCard({ site }: { site: Site }) {
  const i18n = useI18n();
  const { t } = i18n;
  const { getUserName } = useNames();
  const saveUser = useSaveUser();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const closeDialog = () => setDialog(null);
  const invitations = useQuery({ ...invitationsQuery, enabled: dialog?.action === 'edit' });
  const activeUsers = useSetupData().users.filter((user) => user.active);
  const members = activeUsers.filter((user) => user.siteIds.includes(site.id));
  const allSitesNames = activeUsers.filter((user) => user.hasAllSites).map(({ label }) => label);
  const removeMember = useMutation({
    mutationFn: (user: User) =>
      saveChanges(saveUser, user, ({ siteIds }) => ({ siteIds: without(siteIds, site.id) })),
    onSuccess: ({ id, hasAllSites }) => {
      // Another admin can have given them all sites meanwhile.
      if (!hasAllSites)
        showSuccess(t('console.siteAccess.people.removed', { name: getUserName(id) }));
    },
    onError: (error) => showError(error),
  });

  const columns: Column<User>[] = [
    {
      header: t('console.fields.name'),
      renderCell: (user) => (
        <>
          <Text fw={600}>{user.name}</Text>
          <CellDetail>
            {t(`common.roles.${user.role}`)} · {getSignInName(user)}
          </CellDetail>
        </>
      ),
    },
    {
      header: t('console.fields.actions'),
      isHeaderHidden: true,
      width: 52,
      renderCell: (user) => (
        <RowMenu rowName={getUserName(user.id)}>
          <Menu.Item onClick={() => setDialog({ action: 'edit', user })}>
            {t('console.actions.edit')}
          </Menu.Item>
          <Menu.Item onClick={() => removeMember.mutate(user)}>
            {t('console.siteAccess.people.remove')}
          </Menu.Item>
        </RowMenu>
      ),
    },
  ];

  return (
    <SectionCard
      title={t('console.siteAccess.people.title')}
      description={t('console.siteAccess.people.description')}
    >
      {members.length > 0 && (
        <PagedTable
          label={t('console.siteAccess.people.title')}
          columns={columns}
          rows={members}
          getRowKey={({ id }) => id}
          pageSize={PAGE_SIZE}
        />
      )}
      <Text c="dimmed" mt={members.length > 0 ? 'xs' : 0}>
        {members.length === 0 && `${t('console.siteAccess.people.empty')} `}
        {t('console.siteAccess.people.withAllSites', {
          names: formatNameSample(i18n, allSitesNames, LISTED_NAME_COUNT),
        })}
      </Text>
      <AddButton variant="outline" mt="sm" onClick={() => setDialog({ action: 'add' })}>
        {t('console.siteAccess.people.add')}
      </AddButton>
      {dialog?.action === 'add' && <AddPeopleDialog site={site} onClose={closeDialog} />}
      {dialog?.action === 'edit' && (
        <UserDialog
          user={dialog.user}
          isInvited={invitations.data?.has(dialog.user.id)}
          onClose={closeDialog}
        />
      )}
    </SectionCard>
  );
}
