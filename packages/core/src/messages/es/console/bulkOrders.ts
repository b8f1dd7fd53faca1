import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/bulkOrders';

export const bulkOrders: Translation<typeof english.bulkOrders> = {
  column: 'Selección',
  select: 'Seleccionar {{label}}',
  selectAll: 'Seleccionar toda la página',
  selected_one: '{{count}} seleccionada',
  selected_other: '{{count}} seleccionadas',
  skipped_one: '{{count}} orden quedó como estaba. Ábrala para ver qué cambió.',
  skipped_other: '{{count}} órdenes quedaron como estaban. Ábralas para ver qué cambió.',
  reassign: {
    action: 'Reasignar ({{orderCount}})',
    title_one: 'Reasignar {{count}} orden de trabajo',
    title_other: 'Reasignar {{count}} órdenes de trabajo',
    submit: 'Reasignar',
    done_one: 'Se reasignó {{count}} orden',
    done_other: 'Se reasignaron {{count}} órdenes',
  },
  close: {
    action: 'Cerrar ({{orderCount}})',
    title_one: '¿Cerrar {{count}} orden completada?',
    title_other: '¿Cerrar {{count}} órdenes completadas?',
    warning: 'Es definitivo: una orden cerrada no se puede reabrir.',
    done_one: 'Se cerró {{count}} orden',
    done_other: 'Se cerraron {{count}} órdenes',
  },
};
