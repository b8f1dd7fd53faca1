import { Alert, Anchor, Button, PasswordInput, Stack, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { loginBodySchema } from '@tallywalk/core';
import { Link } from 'react-router';
import { hasErrorCode } from '../../api/client';
import { getErrorMessage } from '../../api/errorMessages';
import { useSignIn } from '../../api/session';
import { createSubmitHandler } from '../../forms/formErrors';
import { useSchemaValidator } from '../../forms/useSchemaValidator';
import { useI18n } from '../../hooks/useI18n';

interface SignInFormProps {
  initialEmail?: string;
  onSignedIn?: () => void;
}

export function SignInForm({ initialEmail = '', onSignedIn }: SignInFormProps) {
  const { t } = useI18n();
  const signIn = useSignIn();
  const form = useForm({
    initialValues: { email: initialEmail, password: '' },
    validate: useSchemaValidator(loginBodySchema),
  });
  const handleSubmit = createSubmitHandler(form, (values) =>
    signIn.mutate(values, { onSuccess: onSignedIn }),
  );

  return (
    <form onSubmit={handleSubmit} noValidate>
      <Stack>
        {signIn.isError && (
          <Alert color={hasErrorCode(signIn.error, 'forbidden') ? 'blue' : 'red'}>
            {getErrorMessage(t, signIn.error, {
              invalid_credentials: t('console.signIn.invalidCredentials'),
              no_organisation: t('console.signIn.noOrganisation'),
              forbidden: t('console.signIn.phoneOnly'),
            })}
          </Alert>
        )}
        <TextInput
          label={t('common.accounts.signInName')}
          inputMode="email"
          autoCapitalize="none"
          spellCheck={false}
          autoComplete="username"
          autoFocus={!initialEmail}
          {...form.getInputProps('email')}
        />
        <PasswordInput
          label={t('console.fields.password')}
          autoComplete="current-password"
          data-autofocus
          {...form.getInputProps('password')}
        />
        <Button type="submit" loading={signIn.isPending} mt={4}>
          {t('console.signIn.submit')}
        </Button>
        <Anchor
          component={Link}
          to="/forgot-password"
          // A second tab leaves the page of an expired session mounted.
          target={initialEmail ? '_blank' : undefined}
          fw={600}
          mx="auto"
        >
          {t('console.signIn.forgotPassword')}
        </Anchor>
      </Stack>
    </form>
  );
}
