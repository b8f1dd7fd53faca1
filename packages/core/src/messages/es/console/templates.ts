import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/templates';

export const templates: Translation<typeof english.templates> = {
  subtitle: 'Qué califican los inspectores y con qué puntuación se aprueba',
  search: 'Buscar plantillas',
  add: 'Agregar plantilla',
  items: 'Puntos',
  passMark: 'Mínimo',
  version: 'Versión',
  copy: 'Hacer una copia',
  empty: {
    title: 'Aún no hay plantillas',
    description:
      'Una plantilla es la lista de verificación de un tipo de inspección. Escriba sus puntos o pegue una lista que ya tenga.',
  },
};
