import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/phone/reports';

export const reports: Translation<typeof english.reports> = {
  title: 'Informes',
  range: 'Periodo',
  customRange: 'Otro',
  calendarPeriod: 'Mes o trimestre',
  from: 'Desde',
  to: 'Hasta',
  site: 'Sitio',
  allSites: 'Todos los sitios',
  runningPeriods: 'Programación en curso: {{progress}}',
  endedPeriodsOmitted:
    'El historial de este teléfono no alcanza para la cobertura de los periodos terminados. Está en la consola.',
  template: 'Plantilla',
  allTemplates: 'Todas las plantillas',
  archivedTemplate: '{{name}} (archivada)',
  localData: 'Se muestran los datos de este dispositivo',
  averageScore: 'Promedio',
  passRate: 'Aprobadas',
  inspections: 'Inspecciones',
  inspectionCount_one: '{{count, number}} inspección',
  inspectionCount_other: '{{count, number}} inspecciones',
  bySite: 'Por sitio y área',
  reasons: 'Motivos de las fallas',
  uncountedReasons_one:
    'No incluye {{count, number}} inspección cuyas respuestas no están en este teléfono.',
  uncountedReasons_other:
    'No incluye {{count, number}} inspecciones cuyas respuestas no están en este teléfono.',
  notInspected: 'Sin inspeccionar',
  noneOnPhone: 'Ninguna en este teléfono',
  emptyOnPhone: 'Este teléfono no tiene inspecciones de estos días.',
  empty: 'No hay inspecciones en estos días. Pruebe un periodo más largo u otra plantilla.',
  downloading:
    'Falta descargar inspecciones anteriores, así que estas cifras pueden estar incompletas.',
  completeFrom:
    'Este teléfono tiene todas las inspecciones desde el {{date}}. Los días anteriores pueden estar incompletos.',
};
