import {
  createI18n,
  resolveLanguage,
  type I18n,
  type LanguagePreferences,
  type RegionalSettings,
} from '@tallywalk/core';
import { SERVER_CATALOGUES } from '@tallywalk/core/messages/server';

export type ServerI18n = I18n<'server'>;
export type ReaderPreferences = Omit<LanguagePreferences, 'organisationLocale'>;

/** For the text that programs read: API messages, an event's `text` and the CSV. */
export const API_I18N = createI18n(SERVER_CATALOGUES.en);

/** Words an e-mail, a page or a PDF of `organisation` for one reader. */
export function createReaderI18n(
  organisation: RegionalSettings,
  reader: ReaderPreferences,
): ServerI18n {
  const language = resolveLanguage({ ...reader, organisationLocale: organisation.locale });
  return createI18n(SERVER_CATALOGUES[language], organisation);
}
