import type { Language } from '../common';
import type { Catalogue } from '../i18n';

const IMPORT_SECTIONS_BY_LANGUAGE: Record<Language, () => Promise<[object, object]>> = {
  en: () => Promise.all([import('./en/common'), import('./en/console')]),
  es: () => Promise.all([import('./es/common'), import('./es/console')]),
};

/** A browser downloads only the language that it shows. */
export async function loadConsoleCatalogue(language: Language): Promise<Catalogue<'console'>> {
  const [common, console] = await IMPORT_SECTIONS_BY_LANGUAGE[language]();
  return { language, sections: { common, console } };
}
