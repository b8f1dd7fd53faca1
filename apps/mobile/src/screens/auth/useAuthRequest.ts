import { useI18n, useSession, type PhoneI18n } from '../../hooks';
import type { AuthErrorCode } from '../../store/sessionState';
import { useFormRequest, type FormErrors } from './useFormRequest';

export function useShowsServerUrl(): boolean {
  return useSession((state) => state.isServerUrlEditable && !state.userStores);
}

function getErrors(
  { t }: PhoneI18n,
  errorCode: AuthErrorCode,
  showsServerUrl: boolean,
): FormErrors {
  // Sign-in shows this as a notice, from `signOutReason`.
  if (errorCode === 'console_only') return {};
  if (showsServerUrl && (errorCode === 'unreachable' || errorCode === 'server_error')) {
    return { serverUrl: t('phone.auth.serverUrlFailed') };
  }
  const isAboutServerUrl =
    errorCode === 'invalid_server_url' || errorCode === 'insecure_server_url';
  return { [isAboutServerUrl ? 'serverUrl' : 'form']: t(`phone.auth.errors.${errorCode}`) };
}

/** `useFormRequest` for a sign-in or a password reset. */
export function useAuthRequest(onSuccess: () => void) {
  const i18n = useI18n();
  const showsServerUrl = useShowsServerUrl();
  return useFormRequest(
    (errorCode: AuthErrorCode) => getErrors(i18n, errorCode, showsServerUrl),
    onSuccess,
  );
}
