import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/language';

export const language: Translation<typeof english.language> = {
  label: 'Idioma',
  automatic: 'El de este navegador',
  downloadFailed: 'No se pudo descargar su idioma.',
};
