import type { Locale } from '@tallywalk/core';
import type { FastifyRequest } from 'fastify';
import type { ReaderPreferences } from '../i18n';

/** The reader's own choice, then their browser's languages, which it lists in order of preference. */
export function getLanguagePreferences(
  { headers }: FastifyRequest,
  readerLocale: Locale | null = null,
): ReaderPreferences {
  return { readerLocale, deviceLanguageTags: headers['accept-language']?.split(/[,;]\s*/) };
}
