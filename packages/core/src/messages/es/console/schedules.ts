import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/schedules';

export const schedules: Translation<typeof english.schedules> = {
  schedule: 'Programación',
  subtitle: 'Qué se debe inspeccionar y con qué frecuencia',
  add: 'Agregar programación',
  search: 'Buscar una programación o un sitio',
  inspector: 'Inspector',
  anyInspector: 'Cualquier inspector',
  siteCount_one: '{{count, number}} sitio',
  siteCount_other: '{{count, number}} sitios',
  showCoverage: 'Ver cobertura',
  workload: {
    title: 'Pide',
    none: 'Sin áreas',
    month_one: 'Cerca de {{count, number}} inspección al mes',
    month_other: 'Cerca de {{count, number}} inspecciones al mes',
    year_one: 'Cerca de {{count, number}} inspección al año',
    year_other: 'Cerca de {{count, number}} inspecciones al año',
  },
  empty: {
    title: 'Aún no hay programaciones',
    description:
      'Indique con qué frecuencia se inspeccionan las áreas. Los inspectores verán lo pendiente y los informes mostrarán lo omitido.',
  },
  deletion: {
    action: 'Eliminar',
    title: '¿Eliminar {{name}}?',
    effect:
      'Su cobertura desaparece de todos los informes, también de los anteriores. Las inspecciones se conservan. No se puede deshacer.',
    alternative: 'Para detenerla y conservar su historial, archívela.',
    done: 'Se eliminó {{name}}',
  },
};
