import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/server/workOrderEmail';

export const workOrderEmail: Translation<typeof english.workOrderEmail> = {
  subject: '{{title}}: {{heading}}',
  outdatedSubject: '{{title}} ({{laterChange}}): {{heading}}',
  laterChanges: {
    completed: 'ya completada',
    closed: 'ya cerrada',
    cancelled: 'ya cancelada',
    reopened: 'luego reabierta',
    assignedAgain: 'de nuevo asignada a usted',
    reassigned: 'ya reasignada a {{assigneeName}}',
    rescheduled: 'ya con nuevo vencimiento',
  },
  outdated: {
    completed: 'Después se completó.',
    closed: 'Después se cerró.',
    cancelled: 'Después se canceló.',
    reopened: 'Después se reabrió.',
    assignedAgain: 'Después se le volvió a asignar a usted.',
    reassigned: 'Después se reasignó a {{assigneeName}}.',
  },
  reasons: {
    assigned: {
      title: 'Asignada a usted',
      text: '{{authorName}} le asignó esta orden de trabajo.',
    },
    unassigned: {
      title: 'Reasignada',
      text: '{{authorName}} reasignó a {{assigneeName}} esta orden de trabajo, que era de usted.',
    },
    completed: {
      title: 'Completada',
      text: '{{authorName}} completó el trabajo.',
    },
    completedAfterCancellation: {
      title: 'Trabajo hecho en una orden cancelada',
      text: '{{authorName}} completó el trabajo antes de saber que se había cancelado. La orden de trabajo sigue cancelada.',
    },
    cancelled: {
      title: 'Cancelada',
      text: '{{authorName}} canceló esta orden de trabajo. No hace falta hacer nada más.',
    },
    reopened: {
      title: 'Reabierta',
      text: '{{authorName}} reabrió esta orden de trabajo. Aún queda trabajo por hacer.',
    },
    priority: {
      title: 'Ahora con prioridad {{priority}}',
      text: '{{authorName}} cambió la prioridad a {{priority}}.',
    },
    dueAt: {
      title: 'Nuevo vencimiento',
      text: '{{authorName}} cambió el vencimiento al {{dueTime}}.',
    },
    note: {
      title: 'Nueva nota',
      text: '{{authorName}} agregó una nota.',
    },
  },
  urgentAssignment: 'Urgente, asignada a usted',
  attemptedStatus:
    '{{authorName}} la marcó como {{status}} después de que se reasignó. Eso no cambió su estado.',
  unknownUser: 'Alguien',
  otherUser: 'otra persona',
  open: 'Abrir la orden de trabajo',
  fields: {
    location: 'Dónde',
    assignee: 'Asignada a',
    photos: 'Fotos',
  },
  photos_one: '{{count, number}} foto en Tallywalk',
  photos_other: '{{count, number}} fotos en Tallywalk',
  footers: {
    assignee: 'Recibe este correo porque esta orden de trabajo está asignada a usted.',
    formerAssignee: 'Recibe este correo porque esta orden de trabajo estaba asignada a usted.',
    creator: 'Recibe este correo porque usted creó esta orden de trabajo.',
    request: 'Recibe este correo porque supervisa el sitio del que vino esta solicitud.',
    inactive_creator:
      'Recibe este correo porque usted es administrador y la cuenta de quien creó esta orden de trabajo está desactivada.',
    escalated: 'Recibe este correo porque esta orden de trabajo se escaló a usted.',
    level:
      'Recibe este correo porque usted está en el nivel {{level}} de la regla de escalamiento de {{siteName}}.',
    admin:
      'Recibe este correo porque usted es administrador y el nivel {{level}} de la regla de escalamiento de {{siteName}} no tiene usuarios activos con correo.',
  },
};
