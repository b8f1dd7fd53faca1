import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/phone/discard';

export const discard: Translation<typeof english.discard> = {
  recordTitle: '¿Descartar “{{name}}”?',
  inspectionMessage:
    'Esta inspección se eliminará de su teléfono y nadie la recibirá. No se puede deshacer.',
  workOrderMessage:
    'Esta orden de trabajo se eliminará de su teléfono, con todo lo que le agregó. No se puede deshacer.',
  changeTitle: '¿Descartar un cambio en “{{name}}”?',
  changeMessage: 'Este cambio se eliminará de su teléfono. No se puede deshacer.',
  laterChanges_one: 'Luego se enviará su cambio posterior, con los correos habituales.',
  laterChanges_other:
    'Luego se enviarán sus {{count}} cambios posteriores, con los correos habituales.',
  note: 'Nota',
  statuses: {
    open: 'Marcada como abierta',
    in_progress: 'Marcada en curso',
    completed: 'Marcada como completada',
    closed: 'Marcada como cerrada',
    cancelled: 'Marcada como cancelada',
  },
  edit: 'Cambio de {{fields}}',
  fields: {
    title: 'título',
    description: 'descripción',
    siteId: 'sitio',
    areaId: 'área',
    priority: 'prioridad',
    assigneeId: 'responsable',
    dueAt: 'vencimiento',
  },
};
