import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/filters';

export const filters: Translation<typeof english.filters> = {
  label: 'Filtros',
  clearAll: 'Quitar filtros',
  clear: 'Quitar el filtro de {{filterName}}',
  archivedOption: '{{name}} (en archivo)',
  allClients: 'Cliente',
  allSites: 'Sitio',
  allTemplates: 'Plantilla',
  range: {
    label: 'Fechas',
    all: 'Todo',
    periods: 'Periodos del calendario',
    custom: 'Otro',
    from: 'Primer día',
    to: 'Último día',
    fromRequired: 'Elija el primer día',
    toRequired: 'Elija el último día',
    apply: 'Aplicar',
  },
};
