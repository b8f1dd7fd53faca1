import { Button, Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { passwordResetBodySchema } from '@tallywalk/core';
import { useMutation } from '@tanstack/react-query';
import { requestJson } from '../../api/client';
import { SignedOutLayout } from '../../components/SignedOutLayout';
import { TextLink } from '../../components/TextLink';
import { focusFirstError, showFormError } from '../../forms/formErrors';
import { useSchemaValidator } from '../../forms/useSchemaValidator';

export function ForgotPasswordPage() {
  const form = useForm({
    initialValues: { email: '' },
    validate: useSchemaValidator(passwordResetBodySchema),
  });
  const requestReset = useMutation({
    mutationFn: (body: { email: string }) =>
      requestJson('/auth/password-reset', { method: 'POST', body }),
    onError: (error) => showFormError(form, error),
  });
  const handleSubmit = form.onSubmit(
    (values) => requestReset.mutate(values),
    (errors) => focusFirstError(form, errors),
  );

  return (
    <SignedOutLayout title={requestReset.isSuccess ? 'Check your e-mail' : 'Forgot your password?'}>
      {requestReset.isSuccess ? (
        <>
          <Text role="status">
            If <strong>{requestReset.variables.email}</strong> has an account, a link to choose a
            new password is on its way. If nothing arrives, look in your spam folder or ask your
            admin.
          </Text>
          <Button variant="outline" onClick={requestReset.reset}>
            Use another address
          </Button>
        </>
      ) : (
        <form onSubmit={handleSubmit} noValidate>
          <Stack>
            <Text>Enter your e-mail address to get a link for choosing a new one.</Text>
            <TextInput
              label="E-mail"
              type="email"
              autoComplete="username"
              autoFocus
              {...form.getInputProps('email')}
            />
            <Button type="submit" loading={requestReset.isPending}>
              Send the link
            </Button>
          </Stack>
        </form>
      )}
      <TextLink to="/sign-in" mx="auto">
        Back to sign-in
      </TextLink>
    </SignedOutLayout>
  );
}
