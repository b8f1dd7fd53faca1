import {
  createI18n,
  type I18n,
  type Language,
  type RegionalSettings,
  resolveLanguage,
} from '@tallywalk/core';
import { PHONE_CATALOGUES } from '@tallywalk/core/messages/phone';
import memoize from 'lodash/memoize.js';
import type { PlatformAdapters } from '../platform/adapters';
import type { SessionState } from './sessionState';

export type PhoneI18n = I18n<'phone'>;

/** Returns the same object for equal arguments. */
export const getPhoneI18n = memoize(
  (language: Language, settings?: RegionalSettings) =>
    createI18n(PHONE_CATALOGUES[language], settings),
  (language, settings) => `${language} ${settings?.locale} ${settings?.timeZone}`,
);

export function getSessionI18n(
  adapters: Pick<PlatformAdapters, 'getLanguageTags'>,
  { locale, userStores }: Pick<SessionState, 'locale' | 'userStores'>,
): PhoneI18n {
  const organisation = userStores?.setup.getState().organisation;
  const language = resolveLanguage({
    readerLocale: locale,
    deviceLanguageTags: adapters.getLanguageTags(),
    organisationLocale: organisation?.locale,
  });
  return getPhoneI18n(language, organisation);
}
