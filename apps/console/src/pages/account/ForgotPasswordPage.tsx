import { Button, Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { isUsername, passwordResetBodySchema } from '@tallywalk/core';
import { useMutation } from '@tanstack/react-query';
import { requestJson } from '../../api/client';
import { ELEMENT_PLACEHOLDER, embedElement } from '../../components/embedElement';
import { SignedOutLayout } from '../../components/SignedOutLayout';
import { TextLink } from '../../components/TextLink';
import { createSubmitHandler, showFormError } from '../../forms/formErrors';
import { useSchemaValidator } from '../../forms/useSchemaValidator';
import { useI18n } from '../../hooks/useI18n';

export function ForgotPasswordPage() {
  const { t } = useI18n();
  const form = useForm({
    initialValues: { email: '' },
    validate: useSchemaValidator(passwordResetBodySchema),
  });
  const requestReset = useMutation({
    mutationFn: (body: { email: string }) =>
      requestJson('/auth/password-reset', { method: 'POST', body }),
    onError: (error) => showFormError(form, error),
  });
  const handleSubmit = createSubmitHandler(form, (values) => requestReset.mutate(values));
  const outcome = isUsername(form.values.email)
    ? {
        title: t('console.accounts.usernameReset.title'),
        text: t('console.accounts.usernameReset.text', { username: ELEMENT_PLACEHOLDER }),
      }
    : {
        title: t('console.password.reset.sentTitle'),
        text: t('console.password.reset.sent', { email: ELEMENT_PLACEHOLDER }),
      };

  return (
    <SignedOutLayout
      title={requestReset.isSuccess ? outcome.title : t('console.signIn.forgotPassword')}
    >
      {requestReset.isSuccess ? (
        <>
          <Text role="status">
            {embedElement(outcome.text, <strong>{requestReset.variables.email}</strong>)}
          </Text>
          <Button variant="outline" onClick={requestReset.reset}>
            {t('console.password.reset.otherAddress')}
          </Button>
        </>
      ) : (
        <form onSubmit={handleSubmit} noValidate>
          <Stack>
            <Text>{t('console.password.reset.introduction')}</Text>
            <TextInput
              label={t('common.accounts.signInName')}
              inputMode="email"
              autoCapitalize="none"
              spellCheck={false}
              autoComplete="username"
              autoFocus
              {...form.getInputProps('email')}
            />
            <Button type="submit" loading={requestReset.isPending}>
              {t('console.password.reset.submit')}
            </Button>
          </Stack>
        </form>
      )}
      <TextLink to="/sign-in" mx="auto">
        {t('console.password.reset.back')}
      </TextLink>
    </SignedOutLayout>
  );
}
