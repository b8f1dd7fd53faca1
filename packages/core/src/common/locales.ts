import { z } from 'zod';

/** Each language by its own name, which is how a language picker lists it. */
export const LANGUAGE_NAMES = { en: 'English', es: 'Español' } as const;
export type Language = keyof typeof LANGUAGE_NAMES;
export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

interface LocaleSettings {
  language: Language;
  dateOrder: 'dayFirst' | 'monthFirst';
  hourCycle: 12 | 24;
  paperSize: 'a4' | 'us-letter';
}

export const LOCALE_SETTINGS = {
  'en-GB': { language: 'en', dateOrder: 'dayFirst', hourCycle: 24, paperSize: 'a4' },
  'en-US': { language: 'en', dateOrder: 'monthFirst', hourCycle: 12, paperSize: 'us-letter' },
  es: { language: 'es', dateOrder: 'dayFirst', hourCycle: 24, paperSize: 'a4' },
} satisfies Record<string, LocaleSettings>;

export type Locale = keyof typeof LOCALE_SETTINGS;
export const LOCALES = Object.keys(LOCALE_SETTINGS) as Locale[];
export const DEFAULT_LOCALE: Locale = 'en-GB';
export const localeSchema = z.enum(LOCALES);

/** Returns the locale to store for a user who chooses `language`. */
export function getLanguageLocale(language: Language): Locale {
  return LOCALES.find((locale) => LOCALE_SETTINGS[locale].language === language) ?? DEFAULT_LOCALE;
}

export interface LanguagePreferences {
  /** The reader's own choice. */
  readerLocale?: Locale | null;
  /** The BCP 47 tags of the reader's device, most preferred first. */
  deviceLanguageTags?: readonly string[];
  organisationLocale?: Locale;
}

/** Returns the first supported language of the reader, their device and their organisation. */
export function resolveLanguage({
  readerLocale,
  deviceLanguageTags = [],
  organisationLocale = DEFAULT_LOCALE,
}: LanguagePreferences): Language {
  if (readerLocale) return LOCALE_SETTINGS[readerLocale].language;
  const [deviceLanguage] = deviceLanguageTags.flatMap((tag) =>
    LANGUAGES.filter((language) => language === tag.toLowerCase().split('-')[0]),
  );
  return deviceLanguage ?? LOCALE_SETTINGS[organisationLocale].language;
}
