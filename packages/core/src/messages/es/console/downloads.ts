import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/downloads';

export const downloads: Translation<typeof english.downloads> = {
  preparing: 'Preparando la descarga',
  failed: 'La descarga falló. {{reason}}',
  export: 'Exportar',
  formats: {
    xlsx: { label: 'Excel', description: 'Listo para ordenar y filtrar' },
    csv: { label: 'CSV', description: 'Texto simple, para otros programas' },
  },
  inspection: {
    xlsx: 'Excel: una fila por inspección',
    csv: 'CSV: una fila por inspección',
    description: 'Lugar, inspector, puntuación y resultado',
  },
  answers: {
    xlsx: 'Excel: una columna por punto',
    csv: 'CSV: una columna por punto',
    description: 'Cada inspección con todas sus respuestas',
  },
  item: {
    xlsx: 'Excel: una fila por punto',
    csv: 'CSV: una fila por punto',
    description: 'Cada respuesta y nota, con su resultado',
  },
  needsTemplate: 'Primero elija una plantilla',
  pdf: 'Descargar PDF',
};
