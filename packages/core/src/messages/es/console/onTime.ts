import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/onTime';

export const onTime: Translation<typeof english.onTime> = {
  title: 'Órdenes de trabajo a tiempo',
  link: 'Cifras de puntualidad',
  definition:
    'Una orden cuenta el día de su vencimiento. Si no se cumple, queda con retraso aunque después se aplace o se cancele.',
  onTime: 'A tiempo',
  ratio_one: '{{onTimeCount, number}} de {{count, number}} orden de trabajo',
  ratio_other: '{{onTimeCount, number}} de {{count, number}} órdenes de trabajo',
  lateCount_one: '{{count, number}} con retraso',
  lateCount_other: '{{count, number}} con retraso',
  total: 'Órdenes',
  late: 'Con retraso',
  median: 'Mediana para completar',
  medianCaption: 'Desde su creación, con noches y fines de semana',
  reopened: 'Reabiertas',
  reopenedCaption: 'Devueltas tras completarse',
  rowSummary:
    'Con retraso: {{lateCount, number}} de {{totalCount, number}} · Mediana: {{median}} · Reabiertas: {{reopenedCount, number}}',
  bySite: 'Por sitio',
  byPriority: 'Por prioridad',
  byAssignee: 'Por responsable',
  lateOrders: {
    title: 'Órdenes con retraso',
    description:
      'Tal como están ahora. Las cifras de arriba usan el responsable y la prioridad que tenían al vencer.',
  },
  empty: {
    title: 'Ninguna orden de trabajo vencía en este periodo',
    description: 'Elija un periodo más largo u otro sitio. El trabajo abierto cuenta cuando vence.',
  },
};
