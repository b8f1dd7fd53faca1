import type { Language } from '../common';
import type { Catalogue } from '../i18n';
import * as englishCommon from './en/common';
import * as englishServer from './en/server';
import * as spanishCommon from './es/common';
import * as spanishServer from './es/server';

export const SERVER_CATALOGUES: Record<Language, Catalogue<'server'>> = {
  en: { language: 'en', sections: { common: englishCommon, server: englishServer } },
  es: { language: 'es', sections: { common: spanishCommon, server: spanishServer } },
};
