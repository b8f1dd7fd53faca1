import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/phone/workOrders';

export const workOrders: Translation<typeof english.workOrders> = {
  newTitle: 'Nueva orden de trabajo',
  editTitle: 'Editar orden de trabajo',
  emptyTabs: {
    assignedToMe: 'No tiene nada asignado.',
    createdByMe: 'Aún no ha creado órdenes de trabajo. Toque + para agregar una.',
    allWorkOrders: 'Aún no hay órdenes de trabajo. Toque + para agregar una.',
  },
  wholeSite: 'Todo el sitio',
  pastDueHint: 'Esta hora ya pasó.',
  save: 'Guardar',
  numberedTitle: 'Orden {{number}}',
  noMatch: 'Ninguna orden de este teléfono coincide. Pruebe con su número o con menos palabras.',
  overdueAtSites: 'Vencidas en sus sitios ({{orderCount, number}})',
  waitingToClose: 'Por cerrar ({{orderCount, number}})',
  onTime: 'A tiempo, en {{duration}}',
  notDownloaded:
    'Esta orden de trabajo aún no está aquí. A este teléfono le faltan datos por descargar.',
  unavailable: 'Esta orden de trabajo ya no está en su teléfono. Quizá se asignó a otra persona.',
  reassigned: 'Esta orden de trabajo se asignó a otra persona.',
  newStatus: 'Esta orden de trabajo ahora está {{status}}.',
  saveAsNote: 'Aún puede guardar lo que escribió como una nota.',
  noteSaved: 'Se guardó su nota.',
  assignedToYou: 'Asignada a usted',
  assignedTo: 'Asignada a {{name}}',
  unknownUser: 'alguien',
  escalationLevel: 'Escalada · nivel {{level}}',
  sourceInspection: 'De una inspección',
  sourceItem: 'De una inspección: {{label}}, {{rating}}',
  errors: {
    not_allowed: 'Ya no puede hacer eso con esta orden de trabajo.',
    unavailable: 'Esta orden de trabajo ya no está en su teléfono.',
  },
  actions: {
    note: {
      title: 'Agregar una nota',
      noteLabel: 'Nota',
      confirm: 'Guardar',
    },
    complete: {
      title: 'Completar esta orden de trabajo',
      noteLabel: 'Qué se hizo',
      confirm: 'Completar',
    },
    close: {
      title: '¿Cerrar esta orden de forma definitiva?',
      noteLabel: 'Nota (opcional)',
      confirm: 'Cerrar la orden',
    },
    reopen: {
      title: '¿Reabrir esta orden de trabajo?',
      noteLabel: 'Nota (opcional)',
      confirm: 'Reabrir',
    },
    cancel: {
      title: '¿Cancelar esta orden de forma definitiva?',
      noteLabel: 'Motivo (opcional)',
      confirm: 'Cancelar la orden',
    },
  },
  reassignment: {
    summary_one: '{{count, number}} orden de trabajo es de un usuario desactivado.',
    summary_other: '{{count, number}} órdenes de trabajo son de un usuario desactivado.',
    showFiltered: 'Ver solo por reasignar',
    showAll: 'Ver todas las órdenes',
    advice:
      'La cuenta de {{name}} está desactivada, así que nadie hace este trabajo. Edite la orden y elija otro responsable.',
  },
  conflict: {
    title: 'Su cambio en “{{title}}”',
    lastChange: 'Su último cambio de estado',
    reassigned: 'Se asignó a otra persona. Su cambio no tuvo efecto, pero queda en el historial.',
    unlinkedFinding:
      'Esa orden de trabajo ya terminó, así que nadie está arreglando lo que usted encontró. Cree otra desde la inspección.',
    open: 'Ver la orden de trabajo',
    openInspection: 'Ver la inspección',
    dismiss: 'Entendido',
  },
};
