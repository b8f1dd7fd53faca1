import { Button, PasswordInput, Stack } from '@mantine/core';
import { useForm } from '@mantine/form';
import {
  getSignInName,
  LIMITS,
  type PasswordChangeBody,
  passwordChangeBodySchema,
} from '@tallywalk/core';
import { useMutation } from '@tanstack/react-query';
import { useSetupData } from '../../api/bootstrap';
import { requestJson } from '../../api/client';
import { useCurrentUser } from '../../api/session';
import { showSuccess } from '../../components/notifications';
import { PageHeader } from '../../components/PageHeader';
import { SectionCard } from '../../components/SectionCard';
import { createSubmitHandler, showFormError } from '../../forms/formErrors';
import { useSchemaValidator } from '../../forms/useSchemaValidator';
import { useI18n } from '../../hooks/useI18n';
import { MorningEmailCard } from './MorningEmailCard';

export function OwnAccountPage() {
  const { t } = useI18n();
  const user = useCurrentUser();
  const { schedules } = useSetupData();
  const signInName = getSignInName(user);
  const form = useForm({
    initialValues: { currentPassword: '', newPassword: '' },
    validate: useSchemaValidator(passwordChangeBodySchema),
  });
  const changePassword = useMutation({
    mutationFn: (body: PasswordChangeBody) =>
      requestJson('/account/password', { method: 'POST', body }),
    // The mutation's variables hold the passwords.
    gcTime: 0,
    onSuccess: () => {
      form.reset();
      showSuccess(t('common.accounts.passwordChange.success'));
    },
    onError: (error) => showFormError(form, error),
  });
  const handleSubmit = createSubmitHandler(form, (values) => changePassword.mutate(values));

  return (
    <>
      <PageHeader
        title={t('console.accounts.ownAccount')}
        subtitle={`${user.name} · ${signInName}`}
      />
      {user.role === 'supervisor' && user.hasEmail && schedules.length > 0 && <MorningEmailCard />}
      <SectionCard
        title={t('common.accounts.passwordChange.title')}
        description={t('common.accounts.passwordChange.introduction')}
      >
        <form onSubmit={handleSubmit} noValidate>
          {/* A password manager needs it to update the right entry. */}
          <input hidden readOnly autoComplete="username" value={signInName} />
          <Stack maw="26rem">
            <PasswordInput
              label={t('common.accounts.passwordChange.currentPassword')}
              autoComplete="current-password"
              {...form.getInputProps('currentPassword')}
            />
            <PasswordInput
              label={t('common.accounts.passwordChange.newPassword')}
              description={t('common.accounts.passwordChange.hint', {
                minLength: LIMITS.minPasswordLength,
              })}
              autoComplete="new-password"
              {...form.getInputProps('newPassword')}
            />
            <Button type="submit" loading={changePassword.isPending} mr="auto">
              {t('common.accounts.passwordChange.save')}
            </Button>
          </Stack>
        </form>
      </SectionCard>
    </>
  );
}
