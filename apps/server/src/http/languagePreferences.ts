import { createI18n, resolveLanguage, type Locale } from '@tallywalk/core';
import { SERVER_CATALOGUES } from '@tallywalk/core/messages/server';
import type { FastifyRequest } from 'fastify';
import type { ReaderPreferences, ServerI18n } from '../i18n';

/** The reader's own choice, then their browser's languages, which it lists in order of preference. */
export function getLanguagePreferences(
  { headers }: FastifyRequest,
  readerLocale: Locale | null = null,
): ReaderPreferences {
  return { readerLocale, deviceLanguageTags: headers['accept-language']?.split(/[,;]\s*/) };
}

/** For the error page of a link. The organisation's language would tell something about the token. */
export function createBrowserI18n(request: FastifyRequest): ServerI18n {
  return createI18n(SERVER_CATALOGUES[resolveLanguage(getLanguagePreferences(request))]);
}
