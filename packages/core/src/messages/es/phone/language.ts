import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/phone/language';

export const language: Translation<typeof english.language> = {
  label: 'Idioma',
  automatic: 'El de este teléfono',
  automaticHint: 'Elija un idioma para recibir también sus correos en ese idioma.',
  chosenHint: 'Sus correos usan este idioma una vez que se sincroniza.',
};
