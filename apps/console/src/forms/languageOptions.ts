import {
  getLanguageLocale,
  LANGUAGE_NAMES,
  LANGUAGES,
  LOCALE_SETTINGS,
  type User,
} from '@tallywalk/core';

/** The option that stands for a `locale` of `null`. */
const AUTOMATIC_LOCALE = 'automatic';

export function listLanguageOptions(automaticLabel: string) {
  return [
    { value: AUTOMATIC_LOCALE, label: automaticLabel },
    ...LANGUAGES.map((language) => ({
      value: getLanguageLocale(language),
      label: LANGUAGE_NAMES[language],
    })),
  ];
}

/** The locales of one language share an option. */
export function getLanguageOptionValue(user: Pick<User, 'locale'> | undefined): string {
  return user?.locale ? getLanguageLocale(LOCALE_SETTINGS[user.locale].language) : AUTOMATIC_LOCALE;
}

export function getOptionLocale(value: string): string | null {
  return value === AUTOMATIC_LOCALE ? null : value;
}
