import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/search';

export const search: Translation<typeof english.search> = {
  noMatches: 'Sin coincidencias',
  moreMatches: 'Escriba para ver más',
  spellingHint: 'Revise la ortografía o use menos palabras.',
  archived: {
    show: 'Mostrar lo archivado ({{count, number}})',
    all: 'Todo está archivado',
    hint: 'Marque “Mostrar lo archivado” para ver más.',
  },
  removed: {
    show: 'Mostrar retirados ({{count, number}})',
    all: 'Todos están retirados',
    hint: 'Marque “Mostrar retirados” para ver más.',
  },
};
