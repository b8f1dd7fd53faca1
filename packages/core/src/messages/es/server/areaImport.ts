import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/server/areaImport';

export const areaImport: Translation<typeof english.areaImport> = {
  noHeader:
    'No se encontró el encabezado. Agregue una fila con los nombres de las columnas Sitio y Área',
  noRows: 'No hay filas debajo del encabezado',
  summary_one: 'El texto tiene {{count}} fila no válida.',
  summary_other: 'El texto tiene {{count}} filas no válidas.',
};
