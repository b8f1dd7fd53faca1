import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/reports';

export const reports: Translation<typeof english.reports> = {
  empty: {
    title: 'No hay inspecciones en este periodo',
    description:
      'Elija un periodo más largo o menos filtros. El trabajo hecho sin conexión aparece cuando el teléfono se sincroniza.',
  },
  noSites: {
    title: 'Aún no hay sitios',
    admin: 'Aún no hay sitios. Las puntuaciones aparecen aquí en cuanto un teléfono sincroniza.',
    supervisor:
      'Pida a su administrador que los agregue. Las puntuaciones aparecerán aquí en cuanto un teléfono se sincronice.',
  },
  change: {
    none: 'Sin cambio',
    points: {
      increase: 'sube {{points}}',
      decrease: 'baja {{points}}',
    },
    count: {
      increase: '{{count, number}} más',
      decrease: '{{count, number}} menos',
    },
  },
  workOrders: {
    overdue_one: '{{count, number}} vencida',
    overdue_other: '{{count, number}} vencidas',
    escalated_one: '{{count, number}} escalada',
    escalated_other: '{{count, number}} escaladas',
    active: '{{count, number}} por hacer',
    none: 'No hay órdenes abiertas',
    noneOverdue: 'ninguna vencida',
  },
  metrics: {
    averageScore: 'Promedio',
    overdue: 'Órdenes vencidas',
    previous: 'Periodo anterior: {{value}}',
    noPrevious: 'Periodo anterior: sin datos',
    active: '{{count, number}} por hacer ahora',
    activeInAnyTemplate: '{{count, number}} por hacer ahora, de toda plantilla',
  },
  passRate: 'Aprobadas',
  declining: {
    title: 'Sitios que van a la baja',
    description: 'Mayor caída frente al periodo anterior',
    lowestArea: 'Más baja: {{name}} ({{score}})',
    failingItem: 'Falla más: {{label}}',
    noComparison: {
      title: 'Aún no hay con qué comparar',
      description: 'Ningún sitio se inspeccionó en ambos periodos.',
    },
    empty: {
      title: 'Nada va a la baja',
      description: 'El promedio de ningún sitio bajó un punto o más.',
    },
  },
  failingItems: {
    title: 'Puntos que más fallan',
    description: 'De las inspecciones que incluyen el punto',
    item: 'Punto',
    failed: 'Fallas',
    ratio: '{{failedCount}} de {{inspectionCount, number}}',
    fewer: 'Menos puntos',
    more: 'Más puntos',
    empty: 'Ningún punto falló',
  },
  sites: {
    groupedDescription: 'Primero el sitio más bajo, con sus pisos en orden de recorrido',
    noGroup: 'Otras áreas',
    loadFailed: 'No cargó',
    title: 'Por sitio y área',
    description: 'Primero el promedio más bajo',
    search: 'Buscar un sitio',
    noMatches: 'Ningún sitio coincide',
    uninspectedOnly: 'Sin inspeccionar ({{count, number}})',
    inspectionCount_one: '{{count, number}} inspección',
    inspectionCount_other: '{{count, number}} inspecciones',
    latestDay: 'Última: {{day}}',
    moreAreas: 'Más áreas ({{count, number}})',
    change: 'Cambio',
    latest: 'Última',
    overdue: 'Vencidas',
    uninspected: 'Sin inspección',
    openInspections_one: 'Abrir {{count, number}} inspección de {{name}}',
    openInspections_other: 'Abrir {{count, number}} inspecciones de {{name}}',
    overdueLink_one: '{{count, number}} orden de trabajo vencida en {{name}}',
    overdueLink_other: '{{count, number}} órdenes de trabajo vencidas en {{name}}',
  },
  average: 'Promedio',
  trend: {
    title: 'Puntuación promedio por día',
    day: 'Día',
    previous: 'La línea punteada es el periodo anterior, con {{score}}',
    showChart: 'Ver como gráfico',
    showTable: 'Ver como tabla',
    chart: 'Gráfico',
    table: 'Tabla',
    chartLabel: 'Puntuación promedio por día. Las flechas del teclado cambian de día.',
    daySummary_one: '{{count, number}} inspección, {{passRate}} de aprobación',
    daySummary_other: '{{count, number}} inspecciones, {{passRate}} de aprobación',
  },
};
