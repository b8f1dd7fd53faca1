import { useForm } from '@mantine/form';
import { hasSite, type Site } from '@tallywalk/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useSetupData } from '../../../api/bootstrap';
import { showError, showSuccess } from '../../../components/notifications';
import { SearchableMultiSelect } from '../../../components/SearchableSelect';
import { FormDialog } from '../../../forms/FormDialog';
import { useI18n } from '../../../hooks/useI18n';
import { saveChanges } from '../common/staleRecords';
import { useSaveUser } from '../users/userQueries';

export function AddPeopleDialog({ site, onClose }: { site: Site; onClose: () => void }) {
  const { t } = useI18n();
  const { users } = useSetupData();
  const saveUser = useSaveUser();
  // Fixed at opening, so that a selected user keeps their option while the others are saved.
  const [candidates] = useState(() =>
    users.filter((user) => user.active && !hasSite(user, site.id)),
  );
  const form = useForm<{ userIds: string[] }>({
    initialValues: { userIds: [] },
    validate: {
      userIds: (ids) => (ids.length > 0 ? null : t('console.siteAccess.people.required')),
    },
  });
  const addPeople = useMutation({
    mutationFn: async (userIds: string[]) => {
      for (const user of candidates.filter(({ id }) => userIds.includes(id))) {
        await saveChanges(saveUser, user, ({ siteIds }) => ({ siteIds: [...siteIds, site.id] }));
      }
    },
    onSuccess: (_, userIds) => {
      showSuccess(t('console.siteAccess.people.added', { count: userIds.length }));
      onClose();
    },
    onError: (error) => showError(error),
  });

  return (
    <FormDialog
      title={t('console.siteAccess.people.addTitle', { siteName: site.name })}
      submitLabel={t('console.siteAccess.people.submit')}
      isSaving={addPeople.isPending}
      isDirty={form.isDirty()}
      onSubmit={form.onSubmit(({ userIds }) => addPeople.mutate(userIds))}
      onClose={onClose}
    >
      <SearchableMultiSelect
        label={t('console.siteAccess.people.title')}
        description={t('console.siteAccess.people.hint')}
        selectFirstOptionOnChange
        // Below the input, the list would cover the dialog's buttons.
        comboboxProps={{ position: 'top' }}
        data={candidates.map(({ id, label, role }) => ({
          value: id,
          label: `${label} · ${t(`common.roles.${role}`)}`,
        }))}
        {...form.getInputProps('userIds')}
      />
    </FormDialog>
  );
}
