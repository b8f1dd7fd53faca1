import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/common/workOrderHistory';

export const workOrderHistory: Translation<typeof english.workOrderHistory> = {
  title: 'Historial',
  created: 'Creada por {{name}}',
  edited: 'Editada por {{name}}',
  reassigned: '{{name}} la reasignó a {{assigneeName}}',
  note: 'Nota de {{name}}',
  photos_one: '{{count}} foto de {{name}}',
  photos_other: '{{count}} fotos de {{name}}',
  escalationReset: 'El escalamiento se reinició porque cambió el vencimiento',
  transitions: {
    start: 'Iniciada por {{name}}',
    complete: 'Completada por {{name}}',
    close: 'Cerrada por {{name}}',
    reopen: 'Reabierta por {{name}}',
    cancel: 'Cancelada por {{name}}',
  },
  attempts: {
    start: '{{name}} intentó iniciarla',
    complete: '{{name}} intentó completarla',
    close: '{{name}} intentó cerrarla',
    reopen: '{{name}} intentó reabrirla',
    cancel: '{{name}} intentó cancelarla',
    edit: '{{name}} intentó editarla',
  },
  attemptedStatus: '{{name}} la marcó como {{status}} después de que se reasignó',
  noEffect: {
    open: 'Sin efecto: no se había iniciado.',
    in_progress: 'Sin efecto: ya estaba en curso.',
    completed: 'Sin efecto: ya estaba completada.',
    closed: 'Sin efecto: ya estaba cerrada.',
    cancelled: 'Sin efecto: ya estaba cancelada.',
    reopened: 'Sin efecto: se había reabierto.',
    reassigned: 'Sin efecto: se había asignado a otra persona.',
    inactiveSender: 'Sin efecto: la cuenta estaba desactivada.',
  },
  edits: {
    title: 'cambió el título',
    description: 'cambió la descripción',
    location: 'cambió la ubicación',
    priority: 'nueva prioridad: {{priority}}',
    assignee: 'asignada a {{name}}',
    due: 'ahora vence: {{time}}',
    photos_one: '{{count}} foto agregada',
    photos_other: '{{count}} fotos agregadas',
  },
};
