import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/scoreEmails';

export const scoreEmails: Translation<typeof english.scoreEmails> = {
  title: 'Correos de la puntuación',
  withheld: {
    title: 'Esta puntuación espera a un administrador',
    text: 'La inspección es posterior a la desactivación o al cambio de rol de su inspector, así que no se envió por correo. Sí cuenta en los informes.',
  },
  notSent: 'Esta puntuación no se ha enviado a nadie',
  noRecipients: 'Este sitio no tiene destinatarios',
  logLink: 'El motivo está en el registro de correos',
  send: 'Enviar la puntuación',
  dialog: {
    title: '¿Enviar la puntuación?',
    text: 'Se envía a quienes están en la lista de este sitio y reciben este tipo de puntuación, aunque ya la tengan.',
    submit: 'Enviar',
  },
  alreadyQueued: 'La puntuación ya está en espera de envío',
  queued_one: 'Enviando la puntuación a {{count, number}} destinatario',
  queued_other: 'Enviando la puntuación a {{count, number}} destinatarios',
};
