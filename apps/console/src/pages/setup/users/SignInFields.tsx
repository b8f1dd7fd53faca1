import { Checkbox, PasswordInput, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { LIMITS, type User } from '@tallywalk/core';
import { useCurrentUser } from '../../../api/session';
import { useI18n } from '../../../hooks/useI18n';
import { getSignInChanges, type UserValues } from './userValues';

interface SignInFieldsProps {
  form: UseFormReturnType<UserValues>;
  user?: User;
  isInvited?: boolean;
}

/** A user's address, username and password. */
export function SignInFields({ form, user, isInvited }: SignInFieldsProps) {
  const { t } = useI18n();
  const isOwnAccount = useCurrentUser().id === user?.id;
  const { needsPassword, setsPassword, replacesAddress } = getSignInChanges(form.values, user);
  const hasUsername = form.values.username !== null;
  return (
    <>
      <TextInput
        label={t('console.fields.email')}
        description={
          hasUsername && form.values.role !== 'admin' && t('console.accounts.optionalEmailHint')
        }
        inputMode="email"
        autoComplete="off"
        {...form.getInputProps('email')}
      />
      {user && replacesAddress && !isOwnAccount && !isInvited && !setsPassword && (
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
      <Checkbox
        label={t('console.accounts.hasUsername')}
        py={4}
        checked={hasUsername}
        onChange={() => {
          form.setFieldValue('username', hasUsername ? null : (user?.username ?? ''));
          form.clearFieldError('email');
        }}
      />
      {hasUsername && (
        <TextInput
          label={t('console.accounts.username')}
          description={t('console.accounts.usernameHint', { address: window.location.origin })}
          autoComplete="off"
          autoCapitalize="none"
          spellCheck={false}
          {...form.getInputProps('username')}
        />
      )}
      {!needsPassword && (
        <Checkbox
          label={
            user
              ? t('console.users.dialog.setsNewPassword')
              : t('console.users.dialog.setsFirstPassword')
          }
          py={4}
          {...form.getInputProps('setsPassword', { type: 'checkbox' })}
        />
      )}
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
    </>
  );
}
