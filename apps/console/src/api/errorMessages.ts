import { HISTORY_FULL_MESSAGE } from '@tallywalk/core';
import { RequestError } from './client';

export type MessageByCode = Partial<Record<string, string>>;

const FALLBACK_MESSAGE = 'Something went wrong. Try again in a moment.';

const MESSAGE_BY_CODE: MessageByCode = {
  network_error: 'The server can’t be reached. Check your connection and try again.',
  service_unavailable: 'The server is busy. Try again in a moment.',
  unauthenticated: 'Your session has ended. Sign in, then try again.',
  user_inactive: 'This account has been deactivated. Ask your admin.',
  forbidden: 'Your role doesn’t allow this. Ask your admin.',
  not_found: 'This record wasn’t found in your organisation.',
  conflict: 'This clashes with what is already saved. Reload the page and try again.',
  stale_record: 'Somebody else is changing this too. Try again.',
  unknown_reference: 'Something that you chose no longer exists. Reload the page and try again.',
  history_full: HISTORY_FULL_MESSAGE,
  validation_failed: 'Some of what you entered isn’t valid. Check it and try again.',
  payload_too_large: 'That is too much to send at once. Split it into smaller parts.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
};

/** Returns the text that users see for `error`. `overrides` replaces the text of chosen codes. */
export function getErrorMessage(error: unknown, overrides: MessageByCode = {}): string {
  if (!(error instanceof RequestError)) return FALLBACK_MESSAGE;
  return overrides[error.code] ?? MESSAGE_BY_CODE[error.code] ?? FALLBACK_MESSAGE;
}
