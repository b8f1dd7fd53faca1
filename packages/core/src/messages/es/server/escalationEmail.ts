import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/server/escalationEmail';

export const escalationEmail: Translation<typeof english.escalationEmail> = {
  toAssignee: {
    notStarted: 'Esta orden de trabajo lleva {{duration}} de retraso. Usted no la ha iniciado.',
    started:
      'Esta orden de trabajo lleva {{duration}} de retraso. Está en curso, y usted no la ha completado.',
  },
  toOthers: {
    notStarted: 'Esta orden de trabajo lleva {{duration}} de retraso. {{name}} no la ha iniciado.',
    started:
      'Esta orden de trabajo lleva {{duration}} de retraso. Está en curso, y {{name}} no la ha completado.',
  },
  outdated: {
    completed: 'Esta orden de trabajo estaba vencida, y después se completó.',
    closed: 'Esta orden de trabajo estaba vencida, y después se cerró.',
    cancelled: 'Esta orden de trabajo estaba vencida, y después se canceló.',
    rescheduled: 'Esta orden de trabajo estaba vencida, y después se cambió su vencimiento.',
  },
  inactiveAssignee:
    'La cuenta de {{name}} está desactivada, así que la orden necesita otro responsable.',
  latestNote: 'Última nota, de {{name}}',
};
