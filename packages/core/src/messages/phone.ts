import type { Language } from '../common';
import type { Catalogue } from '../i18n';
import * as englishCommon from './en/common';
import * as englishPhone from './en/phone';
import * as spanishCommon from './es/common';
import * as spanishPhone from './es/phone';

export const PHONE_CATALOGUES: Record<Language, Catalogue<'phone'>> = {
  en: { language: 'en', sections: { common: englishCommon, phone: englishPhone } },
  es: { language: 'es', sections: { common: spanishCommon, phone: spanishPhone } },
};
