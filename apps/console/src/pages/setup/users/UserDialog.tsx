import { Checkbox, NativeSelect, PasswordInput, TextInput } from '@mantine/core';
import { LIMITS, ROLES, type User, userBodySchema } from '@tallywalk/core';
import { useCurrentUser } from '../../../api/session';
import { FormDialog } from '../../../forms/FormDialog';
import {
  getLanguageOptionValue,
  getOptionLocale,
  listLanguageOptions,
} from '../../../forms/languageOptions';
import { useI18n } from '../../../hooks/useI18n';
import { createValueMerger } from '../common/mergeEdits';
import { MergeNotice } from '../common/MergeNotice';
import { useSetupForm } from '../common/useSetupForm';
import { useSaveUser } from './userQueries';

interface UserDialogProps {
  user?: User;
  /** The user has no password yet, so a new address always gets an invitation. */
  isInvited?: boolean;
  onClose: () => void;
}

export function UserDialog({ user, isInvited, onClose }: UserDialogProps) {
  const { t } = useI18n();
  const isOwnAccount = useCurrentUser().id === user?.id;
  const isNewAddress = (email: string) =>
    !isOwnAccount && email.trim().toLowerCase() !== user?.email;
  const languageOptions = listLanguageOptions(t('console.users.dialog.automaticLanguage'));
  const { form, handleSubmit, isSaving, conflicts } = useSetupForm({
    record: user,
    createValues: (record) => ({
      name: record?.name ?? '',
      email: record?.email ?? '',
      role: record?.role ?? 'inspector',
      locale: getLanguageOptionValue(record),
      setsPassword: false,
      password: '',
      sendsInvitation: true,
    }),
    bodySchema: userBodySchema,
    buildBody: ({ setsPassword, password, sendsInvitation, ...profile }, base) => ({
      ...profile,
      locale: getOptionLocale(profile.locale),
      active: base?.active ?? true,
      password: setsPassword ? password : null,
      keepsPassword: !sendsInvitation,
    }),
    fieldMergers: {
      name: createValueMerger(t, t('console.fields.name')),
      email: createValueMerger(t, t('console.fields.email')),
      role: createValueMerger(t, t('console.users.role'), (role) => t(`common.roles.${role}`)),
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
    getSuccessMessage: ({ name, email, active }, { setsPassword, sendsInvitation }) =>
      active && isNewAddress(email) && sendsInvitation && !setsPassword
        ? t('console.users.invitationSent', { email })
        : t('console.users.saved', { name }),
    onSaved: onClose,
  });
  const { email, role, setsPassword } = form.values;

  return (
    <FormDialog
      title={user ? t('console.users.dialog.editTitle') : t('console.users.add')}
      submitLabel={
        user || setsPassword ? t('console.actions.save') : t('console.users.dialog.invite')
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
      <TextInput
        label={t('console.fields.email')}
        inputMode="email"
        autoComplete="off"
        {...form.getInputProps('email')}
      />
      {user && isNewAddress(email) && !isInvited && !setsPassword && (
        <Checkbox
          label={
            user.active
              ? t('console.users.dialog.invitesNewAddress')
              : t('console.users.dialog.clearsPassword')
          }
          description={t('console.users.dialog.newAddressHint')}
          {...form.getInputProps('sendsInvitation', { type: 'checkbox' })}
        />
      )}
      <NativeSelect
        label={t('console.users.role')}
        description={t(`console.users.roleDescriptions.${role}`)}
        inputWrapperOrder={['label', 'input', 'error', 'description']}
        data={ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
        {...form.getInputProps('role')}
      />
      <NativeSelect
        label={t('console.language.label')}
        description={t('console.users.dialog.languageHint')}
        inputWrapperOrder={['label', 'input', 'error', 'description']}
        data={languageOptions}
        {...form.getInputProps('locale')}
      />
      <Checkbox
        label={
          user
            ? t('console.users.dialog.setsNewPassword')
            : t('console.users.dialog.setsFirstPassword')
        }
        py={4}
        {...form.getInputProps('setsPassword', { type: 'checkbox' })}
      />
      {setsPassword && (
        <PasswordInput
          label={t('console.fields.password')}
          description={t(
            user
              ? 'console.users.dialog.newPasswordHint'
              : 'console.users.dialog.firstPasswordHint',
            { minLength: LIMITS.minPasswordLength },
          )}
          autoComplete="new-password"
          {...form.getInputProps('password')}
        />
      )}
    </FormDialog>
  );
}
