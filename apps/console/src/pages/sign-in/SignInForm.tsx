import { Alert, Anchor, Button, PasswordInput, Stack, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { loginBodySchema } from '@tallywalk/core';
import { Link } from 'react-router';
import { hasErrorCode } from '../../api/client';
import { getErrorMessage } from '../../api/errorMessages';
import { useSignIn } from '../../api/session';
import { focusFirstError } from '../../forms/formErrors';
import { useSchemaValidator } from '../../forms/useSchemaValidator';

const MESSAGE_BY_CODE = {
  invalid_credentials: 'The e-mail address or password is wrong.',
  no_organisation: 'No organisation linked to this account',
  forbidden:
    'This site is for supervisors and admins. Sign in to the Tallywalk app on your phone with the same details.',
};

interface SignInFormProps {
  initialEmail?: string;
  onSignedIn?: () => void;
}

export function SignInForm({ initialEmail = '', onSignedIn }: SignInFormProps) {
  const signIn = useSignIn();
  const form = useForm({
    initialValues: { email: initialEmail, password: '' },
    validate: useSchemaValidator(loginBodySchema),
  });
  const handleSubmit = form.onSubmit(
    (values) => signIn.mutate(values, { onSuccess: onSignedIn }),
    (errors) => focusFirstError(form, errors),
  );

  return (
    <form onSubmit={handleSubmit} noValidate>
      <Stack>
        {signIn.isError && (
          <Alert color={hasErrorCode(signIn.error, 'forbidden') ? 'blue' : 'red'}>
            {getErrorMessage(signIn.error, MESSAGE_BY_CODE)}
          </Alert>
        )}
        <TextInput
          label="E-mail"
          type="email"
          autoComplete="username"
          autoFocus={!initialEmail}
          {...form.getInputProps('email')}
        />
        <PasswordInput
          label="Password"
          autoComplete="current-password"
          data-autofocus
          {...form.getInputProps('password')}
        />
        <Button type="submit" loading={signIn.isPending} mt={4}>
          Sign in
        </Button>
        <Anchor
          component={Link}
          to="/forgot-password"
          // A second tab leaves the page of an expired session mounted.
          target={initialEmail ? '_blank' : undefined}
          fw={600}
          mx="auto"
        >
          Forgot your password?
        </Anchor>
      </Stack>
    </form>
  );
}
