import { NativeSelect, TextInput } from '@mantine/core';
import {
  findSignInIssue,
  resolveSiteAccess,
  type Role,
  ROLES,
  type User,
  userBodySchema,
} from '@tallywalk/core';
import { useCurrentUser } from '../../../api/session';
import { FormDialog } from '../../../forms/FormDialog';
import { listLanguageOptions } from '../../../forms/languageOptions';
import { useI18n } from '../../../hooks/useI18n';
import { createValueMerger, mergeList } from '../common/mergeEdits';
import { MergeNotice } from '../common/MergeNotice';
import { useSetupForm } from '../common/useSetupForm';
import { SignInFields } from './SignInFields';
import { SiteAccessFields } from './SiteAccessFields';
import { useSaveUser } from './userQueries';
import { buildUserBody, createUserValues, getSignInChanges } from './userValues';

interface UserDialogProps {
  user?: User;
  /** The user has no password yet, so a new address always gets an invitation. */
  isInvited?: boolean;
  onClose: () => void;
}

export function UserDialog({ user, isInvited, onClose }: UserDialogProps) {
  const { t, formatIssue } = useI18n();
  const isOwnAccount = useCurrentUser().id === user?.id;
  const languageOptions = listLanguageOptions(t('console.users.dialog.automaticLanguage'));
  const { form, handleSubmit, isSaving, conflicts } = useSetupForm({
    record: user,
    createValues: createUserValues,
    bodySchema: userBodySchema,
    buildBody: buildUserBody,
    validateValues: (values) => {
      const issue = findSignInIssue({ ...values, hasPassword: true });
      return issue ? { [issue.path]: formatIssue(issue.message) } : {};
    },
    fieldMergers: {
      name: createValueMerger(t, t('console.fields.name')),
      email: createValueMerger(t, t('console.fields.email')),
      username: createValueMerger(t, t('console.accounts.username'), (username) => username ?? ''),
      role: createValueMerger(t, t('console.users.role'), (role) => t(`common.roles.${role}`)),
      hasAllSites: createValueMerger(t, t('console.siteAccess.allSites')),
      siteIds: (edits) => ({ ...mergeList(t, edits, String), conflicts: [] }),
      locale: createValueMerger(
        t,
        t('console.language.label'),
        (locale) => languageOptions.find(({ value }) => value === locale)?.label ?? locale,
      ),
      setsPassword: null,
      password: null,
      sendsInvitation: null,
    },
    saveRecord: useSaveUser(),
    getSuccessMessage: ({ name, email, active }, values) => {
      const { setsPassword, replacesAddress } = getSignInChanges(values, user);
      const isInvitable = !user || (replacesAddress && !isOwnAccount && values.sendsInvitation);
      return active && isInvitable && !setsPassword
        ? t('console.users.invitationSent', { email })
        : t('console.users.saved', { name });
    },
    onSaved: onClose,
  });

  /** Applies the new role's default, unless sites have been chosen. */
  function changeRole(role: Role) {
    const { hasAllSites, siteIds } = form.values;
    const keepsSiteIds = siteIds.length > 0 && (!hasAllSites || form.values.role === 'admin');
    const access = resolveSiteAccess(user, { role, siteIds: keepsSiteIds ? siteIds : undefined });
    form.setFieldValue('role', role);
    form.setFieldValue('hasAllSites', access.hasAllSites);
  }

  return (
    <FormDialog
      title={user ? t('console.users.dialog.editTitle') : t('console.users.add')}
      submitLabel={
        user || getSignInChanges(form.values, user).setsPassword
          ? t('console.actions.save')
          : t('console.users.dialog.invite')
      }
      isSaving={isSaving}
      isDirty={form.isDirty()}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <MergeNotice conflicts={conflicts} />
      <TextInput
        label={t('console.fields.name')}
        autoComplete="off"
        data-autofocus
        {...form.getInputProps('name')}
      />
      <SignInFields form={form} user={user} isInvited={isInvited} />
      <NativeSelect
        label={t('console.users.role')}
        description={t(`console.users.roleDescriptions.${form.values.role}`)}
        inputWrapperOrder={['label', 'input', 'error', 'description']}
        data={ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
        {...form.getInputProps('role')}
        onChange={(event) => changeRole(event.currentTarget.value as Role)}
      />
      <SiteAccessFields values={form.values} onChange={form.setValues} />
      <NativeSelect
        label={t('console.language.label')}
        description={t('console.users.dialog.languageHint')}
        inputWrapperOrder={['label', 'input', 'error', 'description']}
        data={languageOptions}
        {...form.getInputProps('locale')}
      />
    </FormDialog>
  );
}
