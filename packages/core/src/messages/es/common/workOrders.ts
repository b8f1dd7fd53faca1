import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/common/workOrders';

export const workOrders: Translation<typeof english.workOrders> = {
  listTitle: 'Órdenes de trabajo',
  detailTitle: 'Orden de trabajo',
  priorities: {
    low: 'Baja',
    normal: 'Normal',
    high: 'Alta',
    urgent: 'Urgente',
  },
  statuses: {
    open: 'Abierta',
    in_progress: 'En curso',
    completed: 'Completada',
    closed: 'Cerrada',
    cancelled: 'Cancelada',
  },
  transitions: {
    start: 'Iniciar',
    complete: 'Completar',
    close: 'Cerrar',
    reopen: 'Reabrir',
    cancel: 'Cancelar la orden',
  },
  fields: {
    title: 'Título',
    description: 'Descripción',
    site: 'Sitio',
    area: 'Área',
    priority: 'Prioridad',
    assignee: 'Responsable',
    due: 'Vence',
    newDue: 'Nuevo vencimiento',
    status: 'Estado',
    creator: 'Creada por',
    requester: 'Solicitada por',
  },
  tabs: {
    assignedToMe: 'Para mí',
    createdByMe: 'Creadas por mí',
    allWorkOrders: 'Todas',
  },
  search: 'Buscar número o texto',
  unseen: 'Aún sin ver',
  addNote: 'Agregar nota',
  needsReassigning: 'Por reasignar',
  inactiveUser: '{{name}} (cuenta desactivada)',
  dueTime: 'Vence: {{time}}',
  overdue: '{{duration}} de retraso',
  escalated: 'Escalada al nivel {{level}}',
  nextEscalation: {
    imminent: 'Pasa al nivel {{level}} ({{names}}) en los próximos minutos',
    scheduled: 'Pasa al nivel {{level}} ({{names}}): {{time}}',
  },
  emailStates: {
    sent: 'Se avisó a {{names}}',
    pending: 'Enviando correo a {{names}}',
    retrying: 'Se reintentará el correo a {{names}}',
    failed: 'No se pudo enviar el correo a {{names}}',
    noAddress: 'No hay dirección de correo para {{names}}',
  },
  assignmentEmail: {
    retrying: 'Es posible que aún no sepa de esta orden de trabajo.',
    failed: 'Es posible que no sepa de esta orden de trabajo. Avísele por otro medio.',
    noAddress:
      'Verá esta orden de trabajo en la aplicación. Si no puede esperar, avísele por otro medio.',
  },
  historyFull:
    'El historial de esta orden de trabajo está lleno. Aún se puede completar, cerrar o cancelar.',
};
