import { Button, PasswordInput, Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { LIMITS, type PasswordTokenOwner, setPasswordBodySchema } from '@tallywalk/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Link, useLocation } from 'react-router';
import { hasErrorCode, requestJson } from '../../api/client';
import { QueryContent } from '../../components/QueryContent';
import { SignedOutLayout } from '../../components/SignedOutLayout';
import { TextLink } from '../../components/TextLink';
import { focusFirstError, showFormError } from '../../forms/formErrors';
import { useSchemaValidator } from '../../forms/useSchemaValidator';
import { PasswordSavedPage } from './PasswordSavedPage';

const formSchema = setPasswordBodySchema.pick({ password: true });

function InvalidLinkPage() {
  return (
    <SignedOutLayout title="This link no longer works">
      <Text>
        It has expired, has been used already, or wasn’t copied whole. If you have chosen a
        password, sign in with it.
      </Text>
      <Button component={Link} to="/forgot-password">
        Get a new link
      </Button>
      <TextLink to="/sign-in" mx="auto">
        Go to sign-in
      </TextLink>
    </SignedOutLayout>
  );
}

function SetPasswordForm({ token }: { token: string }) {
  const ownerQuery = useQuery({
    queryKey: ['password-token', token],
    queryFn: () =>
      requestJson<PasswordTokenOwner>('/auth/password-token', { method: 'POST', body: { token } }),
    staleTime: 'static',
    gcTime: 0,
  });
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
  const handleSubmit = form.onSubmit(
    ({ password }) => setPassword.mutate(password),
    (errors) => focusFirstError(form, errors),
  );

  if (setPassword.isSuccess && ownerQuery.data) return <PasswordSavedPage {...ownerQuery.data} />;
  if (
    hasErrorCode(ownerQuery.error, 'invalid_token', 'validation_failed') ||
    hasErrorCode(setPassword.error, 'invalid_token')
  ) {
    return <InvalidLinkPage />;
  }
  return (
    <SignedOutLayout title="Choose a password">
      <QueryContent query={ownerQuery}>
        {({ email, organisationName }) => (
          <form onSubmit={handleSubmit} noValidate>
            <Stack>
              <Text>For your account with {organisationName}.</Text>
              <TextInput
                label="E-mail"
                variant="filled"
                autoComplete="username"
                value={email}
                readOnly
              />
              <PasswordInput
                label="New password"
                description={`At least ${LIMITS.minPasswordLength} characters`}
                autoComplete="new-password"
                autoFocus
                {...form.getInputProps('password')}
              />
              <Button type="submit" loading={setPassword.isPending}>
                Save password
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
