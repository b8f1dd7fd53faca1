import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/areaImport';

export const areaImport: Translation<typeof english.areaImport> = {
  createdSites_one: '{{count, number}} sitio nuevo',
  createdSites_other: '{{count, number}} sitios nuevos',
  createdAreas_one: '{{count, number}} área nueva',
  createdAreas_other: '{{count, number}} áreas nuevas',
  updatedRows_one: '{{count, number}} fila con cambios',
  updatedRows_other: '{{count, number}} filas con cambios',
  useStoredSite: 'Sí, es el mismo sitio',
};
