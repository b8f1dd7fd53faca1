import mapValues from 'lodash/mapValues.js';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useI18n, useSession, type PhoneI18n } from '../../hooks';
import type { AuthResult } from '../../store/sessionState';

export type AuthErrors = Partial<Record<'serverUrl' | 'email' | 'password' | 'form', string>>;

export function useShowsServerUrl(): boolean {
  return useSession((state) => state.isServerUrlEditable && !state.userStores);
}

function getErrors(
  { t, formatIssue }: PhoneI18n,
  result: AuthResult,
  showsServerUrl: boolean,
): AuthErrors {
  if (result.ok) return {};
  const { errorCode, fieldErrors = {} } = result;
  // Sign-in shows this as a notice, from `signOutReason`.
  if (errorCode === 'console_only') return {};
  if (errorCode === 'invalid_input') return mapValues(fieldErrors, formatIssue);
  if (showsServerUrl && (errorCode === 'unreachable' || errorCode === 'server_error')) {
    return { serverUrl: t('phone.auth.serverUrlFailed') };
  }
  const isAboutServerUrl =
    errorCode === 'invalid_server_url' || errorCode === 'insecure_server_url';
  return { [isAboutServerUrl ? 'serverUrl' : 'form']: t(`phone.auth.errors.${errorCode}`) };
}

/** Runs one sign-in or reset request at a time, and keeps its errors by field. */
export function useAuthRequest(onSuccess: () => void) {
  const i18n = useI18n();
  const showsServerUrl = useShowsServerUrl();
  const [isPending, setIsPending] = useState(false);
  const [errors, setErrors] = useState<AuthErrors>({});

  async function sendRequest(request: () => Promise<AuthResult>) {
    if (isPending) return;
    Keyboard.dismiss();
    setIsPending(true);
    setErrors({});
    const result = await request();
    setIsPending(false);
    setErrors(getErrors(i18n, result, showsServerUrl));
    if (result.ok) onSuccess();
  }

  return { isPending, errors, sendRequest };
}
