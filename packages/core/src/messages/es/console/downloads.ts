import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/downloads';

export const downloads: Translation<typeof english.downloads> = {
  preparing: 'Preparando la descarga',
  failed: 'La descarga falló. {{reason}}',
  exportCsv: 'Exportar CSV',
  inspection: {
    label: 'Una fila por inspección',
    description: 'Lugar, inspector, puntuación y resultado',
  },
  item: {
    label: 'Una fila por punto',
    description: 'Todas las calificaciones y notas',
  },
  pdf: 'Descargar PDF',
};
