import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/bulkChange';

export const bulkChange: Translation<typeof english.bulkChange> = {
  sites: {
    title_one: 'Cambiar {{count, number}} sitio',
    title_other: 'Cambiar {{count, number}} sitios',
    saved_one: 'Se cambió {{count, number}} sitio',
    saved_other: 'Se cambiaron {{count, number}} sitios',
  },
  areas: {
    title_one: 'Cambiar {{count, number}} área',
    title_other: 'Cambiar {{count, number}} áreas',
    saved_one: 'Se cambió {{count, number}} área',
    saved_other: 'Se cambiaron {{count, number}} áreas',
  },
  selection: 'Selección',
  select: 'Seleccionar {{name}}',
  selectAll: 'Seleccionar todo ({{total, number}})',
  operation: 'Qué cambiar',
  operations: {
    add: 'Agregar destinatarios',
    remove: 'Quitar destinatarios',
    replace: 'Reemplazar todos los destinatarios',
  },
  clearHint: 'Déjelo vacío para borrarlo',
};
