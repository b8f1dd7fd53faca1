import { Button, PasswordInput, Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { LIMITS, type PasswordTokenOwner, setPasswordBodySchema } from '@tallywalk/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Link, useLocation } from 'react-router';
import { hasErrorCode, requestJson } from '../../api/client';
import { QueryContent } from '../../components/QueryContent';
import { SignedOutLayout } from '../../components/SignedOutLayout';
import { TextLink } from '../../components/TextLink';
import { createSubmitHandler, showFormError } from '../../forms/formErrors';
import { useSchemaValidator } from '../../forms/useSchemaValidator';
import { useI18n, useLinkOwnerLanguage } from '../../hooks/useI18n';
import { PasswordSavedPage } from './PasswordSavedPage';

const formSchema = setPasswordBodySchema.pick({ password: true });

function InvalidLinkPage() {
  const { t } = useI18n();
  return (
    <SignedOutLayout title={t('console.password.invalidLink.title')}>
      <Text>{t('console.password.invalidLink.text')}</Text>
      <Button component={Link} to="/forgot-password">
        {t('console.password.invalidLink.newLink')}
      </Button>
      <TextLink to="/sign-in" mx="auto">
        {t('console.password.goToSignIn')}
      </TextLink>
    </SignedOutLayout>
  );
}

function SetPasswordForm({ token }: { token: string }) {
  const { t } = useI18n();
  const ownerQuery = useQuery({
    queryKey: ['password-token', token],
    queryFn: () =>
      requestJson<PasswordTokenOwner>('/auth/password-token', { method: 'POST', body: { token } }),
    staleTime: 'static',
    gcTime: 0,
  });
  useLinkOwnerLanguage(ownerQuery.data);
  const form = useForm({
    initialValues: { password: '' },
    validate: useSchemaValidator(formSchema),
  });
  const setPassword = useMutation({
    mutationFn: (password: string) =>
      requestJson('/auth/password', { method: 'POST', body: { token, password } }),
    gcTime: 0,
    onError: (error) => {
      if (!hasErrorCode(error, 'invalid_token')) showFormError(form, error);
    },
  });
  const handleSubmit = createSubmitHandler(form, ({ password }) => setPassword.mutate(password));

  if (setPassword.isSuccess && ownerQuery.data) return <PasswordSavedPage {...ownerQuery.data} />;
  if (
    hasErrorCode(ownerQuery.error, 'invalid_token', 'validation_failed') ||
    hasErrorCode(setPassword.error, 'invalid_token')
  ) {
    return <InvalidLinkPage />;
  }
  return (
    <SignedOutLayout title={t('console.password.choose.title')}>
      <QueryContent query={ownerQuery}>
        {({ email, organisationName }) => (
          <form onSubmit={handleSubmit} noValidate>
            <Stack>
              <Text>{t('console.password.choose.introduction', { organisationName })}</Text>
              <TextInput
                label={t('console.fields.email')}
                variant="filled"
                autoComplete="username"
                value={email}
                readOnly
              />
              <PasswordInput
                label={t('console.password.choose.label')}
                description={t('console.password.choose.hint', {
                  minLength: LIMITS.minPasswordLength,
                })}
                autoComplete="new-password"
                autoFocus
                {...form.getInputProps('password')}
              />
              <Button type="submit" loading={setPassword.isPending}>
                {t('console.password.choose.submit')}
              </Button>
            </Stack>
          </form>
        )}
      </QueryContent>
    </SignedOutLayout>
  );
}

export function SetPasswordPage() {
  const token = new URLSearchParams(useLocation().hash.slice(1)).get('token') ?? '';
  // Opening a second link in the same tab changes the fragment only, without a document load.
  return <SetPasswordForm key={token} token={token} />;
}
