import type { ConsoleTranslate } from '../hooks/useI18n';
import { RequestError } from './client';

export type MessageByCode = Partial<Record<string, string>>;

const WORDED_CODES = [
  'network_error',
  'service_unavailable',
  'unauthenticated',
  'user_inactive',
  'forbidden',
  'not_found',
  'conflict',
  'stale_record',
  'unknown_reference',
  'validation_failed',
  'payload_too_large',
  'too_many_rows',
  'rate_limited',
] as const;

/** Returns the text that users see for `error`. `overrides` replaces the text of chosen codes. */
export function getErrorMessage(
  t: ConsoleTranslate,
  error: unknown,
  overrides: MessageByCode = {},
): string {
  const code = error instanceof RequestError ? error.code : 'unknown';
  if (overrides[code]) return overrides[code];
  if (code === 'history_full') return t('common.workOrders.historyFull');
  const wordedCode = WORDED_CODES.find((candidate) => candidate === code) ?? 'unknown';
  return t(`console.errors.${wordedCode}`);
}

/** Returns `overrides` that give `text` for each refusal of an uploaded image. */
export function createImageErrorMessages(text: string): MessageByCode {
  return { payload_too_large: text, unsupported_media_type: text, validation_failed: text };
}
