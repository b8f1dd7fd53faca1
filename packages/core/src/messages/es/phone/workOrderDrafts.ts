import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/phone/workOrderDrafts';

export const workOrderDrafts: Translation<typeof english.workOrderDrafts> = {
  heading: 'Borradores de órdenes',
  untitled: 'Aún sin título',
  notSent: 'Borrador, sin enviar',
  kinds: {
    create: 'Nueva orden de trabajo',
    edit: 'Edición',
    note: 'Nota',
    complete: 'Trabajo realizado',
    close: 'Nota de cierre',
    reopen: 'Nota de reapertura',
    cancel: 'Motivo de cancelación',
  },
  photos_one: '{{count}} foto',
  photos_other: '{{count}} fotos',
  leaveTitle: '¿Conservar lo que ingresó?',
  leaveMessage: 'El borrador se queda en este teléfono. No se avisa a nadie hasta que lo termine.',
  keep: 'Guardar borrador',
  kept: 'Su borrador está en la pantalla de Inicio.',
};
