import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/phone/language';

export const language: Translation<typeof english.language> = {
  label: 'Idioma',
  automatic: 'El de este teléfono',
};
