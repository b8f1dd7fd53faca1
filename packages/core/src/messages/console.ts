import type { Language } from '../common';
import type { Catalogue } from '../i18n';
import * as englishPageError from './en/console/pageError';
import * as spanishPageError from './es/console/pageError';

const IMPORT_SECTIONS_BY_LANGUAGE: Record<Language, () => Promise<[object, object]>> = {
  en: () => Promise.all([import('./en/common'), import('./en/console')]),
  es: () => Promise.all([import('./es/common'), import('./es/console')]),
};

/** A browser downloads only the language that it shows. */
export async function loadConsoleCatalogue(language: Language): Promise<Catalogue<'console'>> {
  const [common, console] = await IMPORT_SECTIONS_BY_LANGUAGE[language]();
  return { language, sections: { common, console } };
}

/** Only the error page, for when `loadConsoleCatalogue` fails. */
export const FALLBACK_CONSOLE_CATALOGUES: Record<Language, Catalogue<'console'>> = {
  en: { language: 'en', sections: { common: {}, console: englishPageError } },
  es: { language: 'es', sections: { common: {}, console: spanishPageError } },
};
