import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/phone/unsentWork';

export const unsentWork: Translation<typeof english.unsentWork> = {
  types: {
    inspection: 'Inspección',
    workOrder: 'Orden de trabajo',
    draft: 'Borrador de inspección',
    formDraft: 'Borrador de orden de trabajo',
    unsavedDraft: 'Borrador de inspección. Sus últimos cambios no se guardaron y se perderán.',
  },
  pendingCount_one: '{{count, number}} elemento sin sincronizar',
  pendingCount_other: '{{count, number}} elementos sin sincronizar',
  draftCount_one: '{{count}} borrador',
  draftCount_other: '{{count}} borradores',
  hiddenCount_one: 'y {{count}} más',
  hiddenCount_other: 'y {{count}} más',
  signOutTitle: '¿Cerrar sesión con {{counts}}?',
  signOutMessage:
    'Este trabajo queda en este teléfono. Nadie lo recibe hasta que usted vuelva a iniciar sesión aquí.',
  switchUserTitle: '¿Iniciar sesión como otra persona?',
  switchUserMessage:
    'Este trabajo queda en este teléfono. Nadie lo recibe hasta que {{userName}} vuelva a iniciar sesión aquí.',
  deactivatedDrafts: 'Los borradores que no haya enviado para entonces quedan en este teléfono.',
  deactivatedCounts: 'Sin enviar: {{counts}}.',
  deactivatedMessage:
    'Este trabajo no se envió. Queda en este teléfono y podrá enviarlo si su administrador reactiva su cuenta.',
  retainedTitle: 'Trabajo sin enviar en este teléfono',
  retainedMessage: 'Solo quien lo hizo puede abrirlo o enviarlo, si inicia sesión aquí.',
  uncounted: '{{userName}} puede tener trabajo sin enviar. Este teléfono no pudo comprobarlo.',
  unknownUser: 'Un usuario anterior',
  ownDrafts_one: 'Tiene {{count}} borrador. Un borrador no se envía hasta que lo termine.',
  ownDrafts_other: 'Tiene {{count}} borradores. Un borrador no se envía hasta que lo termine.',
};
