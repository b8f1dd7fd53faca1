import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/workOrders';

export const workOrders: Translation<typeof english.workOrders> = {
  counts:
    'Por hacer: {{activeCount, number}}, vencidas: {{overdueCount, number}}, escaladas: {{escalatedCount, number}}',
  level: 'Nivel {{level}}',
  views: {
    label: 'Vista',
    active: 'Por hacer',
    overdue: 'Vencidas',
    escalated: 'Escaladas',
    all: 'Todas',
  },
  filters: {
    allAssignees: 'Responsable',
    anyDate: 'Todo',
    anyPriority: 'Prioridad',
  },
  noMatches: {
    title: 'Ninguna orden de trabajo coincide',
    description: 'Elija otra vista o quite los filtros.',
  },
  empty: {
    title: 'Nada por hacer',
    description: 'Cree una orden de trabajo, o elija Todas para ver las terminadas.',
  },
  reassignment: {
    summary_one: '{{count, number}} orden de trabajo es de un usuario desactivado',
    summary_other: '{{count, number}} órdenes de trabajo son de un usuario desactivado',
    filter: 'Ver solo las que hay que reasignar',
    advice: 'Esta cuenta está desactivada, así que nadie hace este trabajo. Elija a otra persona.',
  },
  job: {
    title: 'El trabajo',
    created: 'Creada',
    source: 'Origen',
    inspection: 'Una inspección',
    workDone: 'Trabajo realizado',
  },
  assignment: {
    title: 'Quién y cuándo',
    resetsEscalation: 'El escalamiento se reinicia a partir del nuevo vencimiento.',
    save: 'Guardar cambios',
    discard: 'Descartar',
    saved: 'Se guardó la orden de trabajo',
  },
  incompleteDueTime: 'Ingrese la fecha y la hora completas',
  openEmailLog: 'Abrir el registro de correos',
  escalation: {
    title: '{{dueText}}, escalada al nivel {{level}}',
    lastLevel: 'Este es el último nivel, así que no se avisará a nadie más',
    noRule:
      'Este sitio no tiene regla de escalamiento, así que no se avisa a nadie si el trabajo se retrasa',
  },
  historyOrder: 'Lo más antiguo primero · {{timeZone}}',
  note: {
    label: 'Nueva nota',
    description: 'Se envía al responsable y a quien creó la orden de trabajo, si tienen correo.',
    requestDescription:
      'Se envía al responsable y a los supervisores del sitio. Quien hizo la solicitud no la ve.',
    required: 'Primero escriba una nota',
    added: 'Se agregó la nota',
  },
  newStatus: 'La orden de trabajo está {{status}}',
  statusConflict: 'Otra persona cambió el estado antes.',
  transitions: {
    complete: {
      title: '¿Completar esta orden de trabajo?',
      submit: 'Completar la orden',
    },
    close: {
      title: '¿Cerrar esta orden de trabajo?',
      submit: 'Cerrar la orden',
    },
    reopen: {
      title: '¿Reabrir esta orden de trabajo?',
      submit: 'Reabrir la orden',
    },
    cancel: {
      title: '¿Cancelar esta orden de trabajo?',
      submit: 'Cancelar la orden',
    },
  },
  transitionDialog: {
    back: 'Volver',
    finalWarning: 'Es definitivo: la orden de trabajo no se podrá reabrir.',
    completionNote: 'Qué se hizo',
    optionalNote: 'Nota (opcional)',
  },
};
