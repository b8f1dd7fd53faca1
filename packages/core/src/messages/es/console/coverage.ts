import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/coverage';

export const coverage: Translation<typeof english.coverage> = {
  export: 'Exportar CSV',
  allSchedules: 'Programación',
  areaRatio_one: '{{inspectedAreaCount, number}} de {{count, number}} área',
  areaRatio_other: '{{inspectedAreaCount, number}} de {{count, number}} áreas',
  noSchedules: {
    title: 'Aún no hay nada programado',
    description:
      'Cuando un sitio tenga una programación, esta página mostrará lo hecho y lo omitido.',
  },
  noMatches: {
    title: 'Aquí no hay nada programado',
    description: 'Elija otras fechas o menos filtros.',
  },
  counts: {
    missed: 'Omitidas',
    due: 'Pendientes ahora',
  },
  states: {
    due: 'Pendiente',
    missed: 'Omitida',
    excused: 'Justificada',
  },
  metrics: {
    noEndedPeriod: 'No hay periodos terminados que contar',
    noRunningPeriod: 'No hay un periodo en curso',
    running: 'En curso: {{progress}}',
    required_one: 'De {{count, number}} requerida en periodos terminados',
    required_other: 'De {{count, number}} requeridas en periodos terminados',
    dueToday: { all: 'Para hoy', some: '{{count, number}} para hoy' },
    dueBy: { all: 'Para el {{date}}', some: '{{count, number}} para el {{date}}' },
  },
  sites: {
    title: 'Por sitio',
    description: 'Primero la cobertura más baja',
    running: 'Periodo en curso',
  },
  grid: {
    search: 'Buscar un área',
    missedOnly: 'Solo con omisiones',
    now: 'Ahora',
    ratio: '{{completedCount, number}} de {{requiredCount, number}}',
    otherAreas: 'Otras áreas',
    empty: 'Esta programación no pide nada en estas fechas.',
    truncated:
      'La tabla muestra los últimos {{periodCount}} periodos. Los totales y la exportación los incluyen todos.',
  },
};
