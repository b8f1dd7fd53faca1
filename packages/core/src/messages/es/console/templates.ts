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
  areaTypes: 'Tipos de área',
  everyArea: 'Todas las áreas',
  starters: {
    open: 'Usar un modelo',
    title: 'Modelos de plantilla',
    label: 'Elija uno para editarlo y guardarlo',
    hint: 'Compare sus puntos y límites con su contrato y las normas locales.',
    submit: 'Usar este',
    itemCount_one: '{{count, number}} punto',
    itemCount_other: '{{count, number}} puntos',
  },
};
